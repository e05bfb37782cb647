package delivery

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kilopost/server/internal/database"
)

// ApplySystemChanges is ApplyChange for a job that changes many deliveries, but not their status or driver. Each
// transaction passes apply from one to chunkSize changes. A delivery that a request or another replica has locked
// is omitted; the job's next run finds it again.
func (s *Service) ApplySystemChanges(
	ctx context.Context, deliveryIDs []uuid.UUID, chunkSize int, apply func(changes ...*Change) error,
) error {
	for chunk := range slices.Chunk(deliveryIDs, chunkSize) {
		err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			changes, err := s.beginSystemChanges(tx, chunk)
			if err != nil || len(changes) == 0 {
				return err
			}
			if err := apply(changes...); err != nil {
				return err
			}
			return storeEvents(tx, changes...)
		})
		if err != nil {
			return err
		}
	}
	return nil
}

// ListDeliveryIDs returns the delivery ID of each change.
func ListDeliveryIDs(changes []*Change) []uuid.UUID {
	deliveryIDs := make([]uuid.UUID, len(changes))
	for index, change := range changes {
		deliveryIDs[index] = change.Delivery.ID
	}
	return deliveryIDs
}

func (s *Service) beginSystemChanges(tx *gorm.DB, deliveryIDs []uuid.UUID) ([]*Change, error) {
	var rows []*Delivery
	err := database.WithNonBlockingRowLock(tx).Find(&rows, "id = ANY(?)", database.ToArray(deliveryIDs)).Error
	if err != nil {
		return nil, fmt.Errorf("lock %d deliveries: %w", len(deliveryIDs), err)
	}
	now := database.GetCurrentTime(s.clock)
	changes := make([]*Change, len(rows))
	for index, row := range rows {
		changes[index] = &Change{Tx: tx, Delivery: row, Now: now}
	}
	return changes, nil
}
