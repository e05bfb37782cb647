package tracking

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/database"
	"kilopost/server/internal/delivery"
)

const maxBatchSize = 50

// insertFixesSQL also saves the tracking state, which spares the hot path a round trip.
const insertFixesSQL = `
WITH inserted AS (
	INSERT INTO position_fixes (delivery_id, driver_id, client_id, at, lat, lon, speed_kmh, heading, accuracy_m, segment_cm)
	SELECT ?, ?, * FROM unnest(
		?::uuid[], ?::timestamptz[], ?::float8[], ?::float8[], ?::float8[], ?::float8[], ?::float8[], ?::integer[])
	ON CONFLICT (delivery_id, client_id) DO NOTHING
	RETURNING at, segment_cm
), saved AS (` + saveStateSQL + `)
SELECT count(*), coalesce(sum(segment_cm), 0), min(at), max(at) FROM inserted`

// insertResult describes the fixes of a batch that were not yet stored.
type insertResult struct {
	count           int
	distanceCm      int64
	firstAt, lastAt *time.Time
}

func (r insertResult) followsLastPosition(state delivery.TrackingState) bool {
	return state.LastPositionAt == nil || r.firstAt.After(*state.LastPositionAt)
}

// StoreBatch stores a driver's fixes and device state. It skips each fix that is invalid, already stored, or dated
// outside the driver's part of the trip.
func (s *Service) StoreBatch(
	ctx context.Context, principal account.Principal, deliveryID uuid.UUID, batch apitypes.FixBatch,
) (apitypes.FixBatchResult, error) {
	var result apitypes.FixBatchResult
	if batch.Fixes == nil || len(batch.Fixes) > maxBatchSize {
		return result, apperror.New(apitypes.ErrorCodeInvalidRequest, "fixes must be an array of at most %d items", maxBatchSize).
			WithField("/fixes")
	}
	err := s.deliveries.ApplyChange(ctx, principal, deliveryID, func(change *delivery.Change) error {
		previousDistanceCm := change.Delivery.DistanceCm
		storedCount, err := applyBatch(change, batch)
		if err != nil {
			return err
		}
		result = apitypes.FixBatchResult{StoredCount: storedCount, SkippedCount: len(batch.Fixes) - storedCount}
		if result.DistanceKm, err = loadVisibleDistanceKm(change); err != nil {
			return err
		}
		if change.Delivery.DistanceCm != previousDistanceCm {
			if err := resumeIfDriving(change); err != nil {
				return err
			}
		}
		return s.problems.ReviewChange(change)
	})
	return result, err
}

func applyBatch(change *delivery.Change, batch apitypes.FixBatch) (storedCount int, err error) {
	if batch.Device != nil && !change.IsLate() {
		applyDeviceReport(&change.Delivery.TrackingState, *batch.Device, change.Now)
	}
	fixes, err := selectStorableFixes(change, batch.Fixes)
	if err != nil {
		return 0, err
	}
	if len(fixes) == 0 {
		return 0, saveState(change)
	}
	return extendTrack(change, fixes)
}

func selectStorableFixes(change *delivery.Change, inputs []apitypes.FixInput) ([]Fix, error) {
	periods, err := change.LoadRecordingPeriods()
	if err != nil {
		return nil, err
	}
	fixes := make([]Fix, 0, len(inputs))
	for _, input := range inputs {
		fix, isValid := parseFix(input, change.Now)
		if isValid && slices.ContainsFunc(periods, func(period delivery.RecordingPeriod) bool { return period.Contains(fix.At) }) {
			fixes = append(fixes, fix)
		}
	}
	slices.SortFunc(fixes, compareFixes)
	return fixes, nil
}

// extendTrack inserts sorted fixes. It measures them as if all were new and followed the last position, which is the
// usual case and needs no read, and repairs the affected range when that was wrong.
func extendTrack(change *delivery.Change, fixes []Fix) (storedCount int, err error) {
	state := &change.Delivery.TrackingState
	previous := *state
	for index := range fixes {
		fixes[index].SegmentCm = advanceState(state, &fixes[index])
		state.DistanceCm += fixes[index].SegmentCm
	}
	recordReception(change, fixes[0].At)
	inserted, err := insertFixes(change, fixes)
	if err != nil || (inserted.count == len(fixes) && inserted.followsLastPosition(previous)) {
		return inserted.count, err
	}

	*state = previous
	if inserted.count > 0 {
		recordReception(change, *inserted.firstAt)
		if err := repairTrack(change, inserted); err != nil {
			return 0, err
		}
	}
	return inserted.count, saveState(change)
}

func insertFixes(change *delivery.Change, fixes []Fix) (insertResult, error) {
	params := []any{
		change.Delivery.ID, change.Principal.UserID,
		database.ToColumn(fixes, func(fix Fix) [16]byte { return fix.ClientID }),
		database.ToColumn(fixes, func(fix Fix) time.Time { return fix.At }),
		database.ToColumn(fixes, func(fix Fix) float64 { return fix.Lat }),
		database.ToColumn(fixes, func(fix Fix) float64 { return fix.Lon }),
		database.ToColumn(fixes, func(fix Fix) *float64 { return fix.SpeedKmh }),
		database.ToColumn(fixes, func(fix Fix) *float64 { return fix.Heading }),
		database.ToColumn(fixes, func(fix Fix) *float64 { return fix.AccuracyM }),
		database.ToColumn(fixes, func(fix Fix) int64 { return fix.SegmentCm }),
	}
	var result insertResult
	err := change.Tx.Raw(insertFixesSQL, append(params, listStateParams(change.Delivery)...)...).
		Row().Scan(&result.count, &result.distanceCm, &result.firstAt, &result.lastAt)
	if err != nil {
		return result, fmt.Errorf("insert %d fixes for delivery %s: %w", len(fixes), change.Delivery.ID, err)
	}
	return result, nil
}

// loadVisibleDistanceKm returns the driven distance. A former driver does not learn of progress after their assignment.
func loadVisibleDistanceKm(change *delivery.Change) (float64, error) {
	visible := change.Delivery.TrackingState
	if former := change.FormerAssignment; former != nil {
		err := change.Tx.Model(&Fix{}).Select("coalesce(sum(segment_cm), 0)").
			Where("delivery_id = ? AND at <= ?", former.DeliveryID, former.EndedAt).Scan(&visible.DistanceCm).Error
		if err != nil {
			return 0, fmt.Errorf("sum distance of delivery %s: %w", former.DeliveryID, err)
		}
	}
	return visible.DistanceKm(), nil
}
