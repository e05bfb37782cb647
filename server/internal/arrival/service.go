package arrival

import (
	"context"
	"slices"
	"time"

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

// NewService returns a Service.
func NewService(db *gorm.DB, clock clockwork.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// EstimateArrivals returns the arrival at each remaining stop of row, or the reason why there is none.
func (s *Service) EstimateArrivals(ctx context.Context, row *delivery.Delivery) (apitypes.ArrivalEstimate, error) {
	now := database.GetCurrentTime(s.clock)
	estimate := apitypes.ArrivalEstimate{
		State: determineState(row, now), EstimatedAt: now, Arrivals: []apitypes.PointArrival{},
	}
	if estimate.State != apitypes.ArrivalEstimateStateAvailable {
		return estimate, nil
	}
	trip, err := loadTrip(s.db.WithContext(ctx), row, now)
	if err != nil {
		return estimate, err
	}
	estimate.Arrivals = trip.estimateArrivals()
	return estimate, nil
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

func loadTrip(db *gorm.DB, row *delivery.Delivery, now time.Time) (trip, error) {
	position := *row.LastPosition()
	line, err := delivery.LoadRouteLine(db, row.ID)
	if err != nil {
		return trip{}, err
	}
	points, err := delivery.LoadPoints(db, row.ID)
	if err != nil {
		return trip{}, err
	}
	recentSpeedKmh, err := loadRecentSpeedKmh(db, row.ID, position.At)
	if err != nil {
		return trip{}, err
	}
	return trip{
		position:       position,
		route:          geo.NewRoute(line),
		stops:          slices.DeleteFunc(points, func(point apitypes.Point) bool { return point.Generated }),
		departsAt:      determineDeparture(row, now),
		recentSpeedKmh: recentSpeedKmh,
	}, nil
}

func determineDeparture(row *delivery.Delivery, now time.Time) time.Time {
	if row.Status == apitypes.DeliveryStatusStopped && row.StopUntil != nil && row.StopUntil.After(now) {
		return *row.StopUntil
	}
	return now
}
