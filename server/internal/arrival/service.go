package arrival

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/database"
	"kilopost/server/internal/delivery"
	"kilopost/server/internal/geo"
)

const maxPositionAge = 15 * time.Minute

// Service estimates arrivals from the stored position, route and stops.
type Service struct {
	db    *gorm.DB
	clock clockwork.Clock
}

// estimate adds the stops from which an ArrivalEstimate was made.
type estimate struct {
	apitypes.ArrivalEstimate

	stops []apitypes.Point
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clockwork.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// EstimateArrivals returns the arrival at each remaining stop of row, or the reason why there is none.
func (s *Service) EstimateArrivals(ctx context.Context, row *delivery.Delivery) (apitypes.ArrivalEstimate, error) {
	estimates, err := estimateDeliveries(s.db.WithContext(ctx), []*delivery.Delivery{row}, database.GetCurrentTime(s.clock))
	return estimates[row.ID].ArrivalEstimate, err
}

// estimateDeliveries runs the same three queries for any number of rows.
func estimateDeliveries(db *gorm.DB, rows []*delivery.Delivery, now time.Time) (map[uuid.UUID]estimate, error) {
	deliveryIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		deliveryIDs[index] = row.ID
	}
	lines, linesErr := delivery.LoadRouteLines(db, deliveryIDs)
	points, pointsErr := delivery.LoadPointsByDelivery(db, deliveryIDs)
	speedsKmh, speedsErr := loadRecentSpeedsKmh(db, rows)
	if err := errors.Join(linesErr, pointsErr, speedsErr); err != nil {
		return nil, err
	}

	estimates := make(map[uuid.UUID]estimate, len(rows))
	for _, row := range rows {
		stops := slices.DeleteFunc(points[row.ID], func(point apitypes.Point) bool { return point.Generated })
		result := apitypes.ArrivalEstimate{State: determineState(row, now), EstimatedAt: now, Arrivals: []apitypes.PointArrival{}}
		if result.State == apitypes.ArrivalEstimateStateAvailable {
			result.Arrivals = trip{
				position:       *row.LastPosition(),
				route:          geo.NewRoute(lines[row.ID]),
				stops:          stops,
				departsAt:      determineDeparture(row, now),
				recentSpeedKmh: speedsKmh[row.ID],
			}.estimateArrivals()
		}
		estimates[row.ID] = estimate{ArrivalEstimate: result, stops: stops}
	}
	return estimates, nil
}

func determineState(row *delivery.Delivery, now time.Time) apitypes.ArrivalEstimateState {
	position := row.LastPosition()
	switch {
	case row.EndedAt != nil || row.CancelledAt != nil:
		return apitypes.ArrivalEstimateStateEnded
	case row.StartedAt == nil:
		return apitypes.ArrivalEstimateStateNotStarted
	case position == nil:
		return apitypes.ArrivalEstimateStateNoPosition
	case now.Sub(position.At) > maxPositionAge:
		return apitypes.ArrivalEstimateStateStalePosition
	default:
		return apitypes.ArrivalEstimateStateAvailable
	}
}

func determineDeparture(row *delivery.Delivery, now time.Time) time.Time {
	if row.Status == apitypes.DeliveryStatusStopped && row.StopUntil != nil && row.StopUntil.After(now) {
		return *row.StopUntil
	}
	return now
}
