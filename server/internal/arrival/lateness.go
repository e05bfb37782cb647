package arrival

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/database"
	"kilopost/server/internal/delivery"
)

const (
	// LatenessInterval is the period of UpdateLateness.
	LatenessInterval = 30 * time.Second

	// maxClaimCount bounds one run. One replica checks 10,000 deliveries in 2 minutes.
	maxClaimCount = 2_500
	// estimateChunkSize bounds the route lines that are in memory at once.
	estimateChunkSize = 50
)

// claimQuery marks the deliveries that were checked least recently, so that another replica takes other ones.
// It skips locked rows, and so never waits for a fix batch or deadlocks.
const claimQuery = `
	WITH claimed AS (
		SELECT id FROM deliveries
		WHERE list_view = 'active' AND (late_by_minutes IS NOT NULL OR EXISTS (
			SELECT FROM points WHERE delivery_id = deliveries.id AND due_at IS NOT NULL AND state = 'pending'))
		ORDER BY lateness_checked_at NULLS FIRST
		LIMIT ?
		FOR NO KEY UPDATE SKIP LOCKED
	)
	UPDATE deliveries SET lateness_checked_at = ? FROM claimed WHERE deliveries.id = claimed.id RETURNING deliveries.*`

// storeQuery skips a delivery whose value is unchanged, that another replica has claimed since, or that is locked.
const storeQuery = `
	WITH changed AS (
		SELECT id, results.minutes FROM deliveries JOIN unnest(?::uuid[], ?::integer[]) AS results (id, minutes) USING (id)
		WHERE lateness_checked_at = ? AND late_by_minutes IS DISTINCT FROM results.minutes
		FOR NO KEY UPDATE OF deliveries SKIP LOCKED
	)
	UPDATE deliveries SET late_by_minutes = changed.minutes FROM changed WHERE deliveries.id = changed.id`

// UpdateLateness stores the greatest lateness among the remaining stops of active deliveries, for the desk's list.
func (s *Service) UpdateLateness(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), database.GetCurrentTime(s.clock)
	var rows []*delivery.Delivery
	if err := db.Raw(claimQuery, maxClaimCount, now).Scan(&rows).Error; err != nil {
		return fmt.Errorf("claim deliveries for a lateness check: %w", err)
	}
	var deliveryIDs []uuid.UUID
	var lateMinutes []*int
	for chunk := range slices.Chunk(rows, estimateChunkSize) {
		estimates, err := estimateDeliveries(db, chunk, now)
		if err != nil {
			return err
		}
		for deliveryID, result := range estimates {
			deliveryIDs, lateMinutes = append(deliveryIDs, deliveryID), append(lateMinutes, result.calculateLateness())
		}
	}
	if err := db.Exec(storeQuery, database.ToArray(deliveryIDs), database.ToArray(lateMinutes), now).Error; err != nil {
		return fmt.Errorf("store lateness of %d deliveries: %w", len(rows), err)
	}
	return nil
}

// calculateLateness returns nil when lateness is unknown, or when no remaining stop has a due time.
func (e estimate) calculateLateness() *int {
	if e.State != apitypes.ArrivalEstimateStateAvailable {
		return e.calculateOverdueMinutes()
	}
	var maxMinutes *int
	for _, arrival := range e.Arrivals {
		maxMinutes = selectGreater(maxMinutes, arrival.LateByMinutes)
	}
	return maxMinutes
}

// calculateOverdueMinutes needs no position: a pending task is late once its due time has passed.
func (e estimate) calculateOverdueMinutes() *int {
	var maxMinutes *int
	for _, stop := range e.stops {
		isPendingTask := stop.Type == apitypes.PointTypeTask && stop.State == apitypes.PointStatePending
		if isPendingTask && stop.DueAt != nil && stop.DueAt.Before(e.EstimatedAt) {
			maxMinutes = selectGreater(maxMinutes, CalculateLateMinutes(e.EstimatedAt, stop.DueAt))
		}
	}
	return maxMinutes
}

func selectGreater(first, second *int) *int {
	if first == nil || (second != nil && *second > *first) {
		return second
	}
	return first
}
