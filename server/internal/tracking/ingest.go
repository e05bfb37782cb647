package tracking

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/database"
	"kilopost/server/internal/delivery"
)

const maxBatchSize = 50

// StoreBatch stores a driver's fixes and device state. It skips each fix that is invalid, already stored, or dated
// outside the driver's part of the trip.
func (s *Service) StoreBatch(
	ctx context.Context, principal account.Principal, deliveryID uuid.UUID, batch apitypes.FixBatch,
) (apitypes.FixBatchResult, error) {
	if batch.Fixes == nil || len(batch.Fixes) > maxBatchSize {
		return apitypes.FixBatchResult{}, apperror.New(apitypes.ErrorCodeInvalidRequest,
			"fixes must be an array of at most %d items", maxBatchSize).WithField("/fixes")
	}
	// A repeated fix is rare, and ON CONFLICT would take a fifth of PostgreSQL's time for every full batch.
	result, err := s.commitBatch(ctx, principal, deliveryID, batch, insertAllFixesSQL)
	if database.IsUniqueViolation(err, fixKeyConstraint) {
		return s.commitBatch(ctx, principal, deliveryID, batch, insertNewFixesSQL)
	}
	return result, err
}

func (s *Service) commitBatch(
	ctx context.Context, principal account.Principal, deliveryID uuid.UUID, batch apitypes.FixBatch, insertSQL string,
) (apitypes.FixBatchResult, error) {
	var result apitypes.FixBatchResult
	err := s.deliveries.ApplyChange(ctx, principal, deliveryID, func(change *delivery.Change) error {
		previousDistanceCm := change.Delivery.DistanceCm
		storedCount, err := applyBatch(change, batch, insertSQL)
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

func applyBatch(change *delivery.Change, batch apitypes.FixBatch, insertSQL string) (storedCount int, err error) {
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
	return extendTrack(change, fixes, insertSQL)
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
func extendTrack(change *delivery.Change, fixes []Fix, insertSQL string) (storedCount int, err error) {
	state := &change.Delivery.TrackingState
	previous := *state
	for index := range fixes {
		fixes[index].SegmentCm = advanceState(state, &fixes[index])
		state.DistanceCm += fixes[index].SegmentCm
	}
	recordReception(change, fixes[0].At)
	if previous.LastPositionAt != nil && !fixes[0].At.After(*previous.LastPositionAt) {
		// This is probably a retry, whose violation would only add an error to PostgreSQL's log.
		insertSQL = insertNewFixesSQL
	}
	inserted, err := insertFixes(change, fixes, insertSQL)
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
