package tracking

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"gorm.io/gorm"

	"kilopost/server/internal/database"
	"kilopost/server/internal/delivery"
	"kilopost/server/internal/geo"
	"kilopost/server/internal/routepoint"
)

const (
	// A search covers 60 km and the largest radius is 30 km, so a point is found several searches before its alert.
	lookaheadIntervalCm = 5_000 * centimetersPerMeter
	// A chunk is small, because the fix batches of its deliveries wait for its locks.
	lookaheadChunkSize = 10
	// A shorter displacement gives no reliable heading.
	minHeadingBaselineM = 300
)

// The recent heading is that from the oldest of the last 15 fixes, about 3 km back on a motorway.
const selectMovementsSQL = `
SELECT deliveries.id AS delivery_id, origin.lat AS origin_lat, origin.lon AS origin_lon, last_lat, last_lon
FROM deliveries, LATERAL (
	SELECT lat, lon FROM (
		SELECT lat, lon, at FROM position_fixes WHERE delivery_id = deliveries.id ORDER BY at DESC LIMIT 15
	) AS recent ORDER BY at LIMIT 1
) AS origin
WHERE started_at IS NOT NULL AND ended_at IS NULL AND distance_cm > next_lookahead_cm`

type movement struct {
	DeliveryID           uuid.UUID
	OriginLat, OriginLon float64
	LastLat, LastLon     float64
}

// AddPointsAhead adds the cities and borders ahead of each truck that has no route line or has left it. It is a
// periodic job that searches once per 5 km driven, and is safe to run on several replicas.
func (s *Service) AddPointsAhead(ctx context.Context) error {
	var movements []movement
	if err := s.db.WithContext(ctx).Raw(selectMovementsSQL).Scan(&movements).Error; err != nil {
		return fmt.Errorf("select deliveries due for a lookahead: %w", err)
	}
	var deliveryIDs []uuid.UUID
	candidates := map[uuid.UUID][]routepoint.Point{}
	for _, truck := range movements {
		origin, position := orb.Point{truck.OriginLon, truck.OriginLat}, orb.Point{truck.LastLon, truck.LastLat}
		if geo.CalculateDistanceM(origin, position) >= minHeadingBaselineM {
			deliveryIDs = append(deliveryIDs, truck.DeliveryID)
			candidates[truck.DeliveryID] = routepoint.FindAhead(position, geo.CalculateBearing(origin, position))
		}
	}
	return s.deliveries.ApplySystemChanges(ctx, deliveryIDs, lookaheadChunkSize, func(changes ...*delivery.Change) error {
		return addCandidates(changes, candidates)
	})
}

func addCandidates(changes []*delivery.Change, candidates map[uuid.UUID][]routepoint.Point) error {
	tx, deliveryIDs := changes[0].Tx, delivery.ListDeliveryIDs(changes)
	pointsByDelivery, err := delivery.LoadPointsByDelivery(tx.Where("generated = true"), deliveryIDs)
	if err != nil {
		return err
	}
	for _, change := range changes {
		missing := delivery.SelectMissingPoints(candidates[change.Delivery.ID], pointsByDelivery[change.Delivery.ID])
		if err := change.AddPointsAhead(missing); err != nil {
			return err
		}
	}
	err = tx.Model(&delivery.Delivery{}).Where("id = ANY(?)", database.ToArray(deliveryIDs)).
		Update("next_lookahead_cm", gorm.Expr("distance_cm + ?", lookaheadIntervalCm)).Error
	if err != nil {
		return fmt.Errorf("schedule next lookahead of %d deliveries: %w", len(changes), err)
	}
	return nil
}
