package delivery

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kilopost/server/internal/apitypes"
)

// statusChange is an entry of a delivery's timeline.
type statusChange struct {
	DeliveryID uuid.UUID
	// Sequence is that of the entry's status:changed event.
	Sequence   int64
	ID         uuid.UUID
	ClientID   uuid.UUID
	FromStatus apitypes.DeliveryStatus
	ToStatus   apitypes.DeliveryStatus
	Actor      apitypes.Actor
	ActorID    *uuid.UUID
	ActorName  *string `gorm:"->"`
	Outcome    apitypes.StatusOutcome
	Note       *string
	PhotoURL   *string
	StopReason *apitypes.StopReason
	StopUntil  *time.Time
	At         time.Time
	OccurredAt time.Time
}

// LoadStatusChanges returns the timeline of a delivery, oldest first.
func LoadStatusChanges(db *gorm.DB, deliveryID uuid.UUID) ([]apitypes.StatusChange, error) {
	var entries []statusChange
	err := db.Select("status_changes.*, users.display_name AS actor_name").
		Joins("LEFT JOIN users ON users.id = actor_id").
		Order("sequence").Find(&entries, "delivery_id = ?", deliveryID).Error
	if err != nil {
		return nil, fmt.Errorf("load status changes of delivery %s: %w", deliveryID, err)
	}
	timeline := make([]apitypes.StatusChange, len(entries))
	for index, entry := range entries {
		timeline[index] = entry.toAPI()
	}
	return timeline, nil
}

// newStatusChange returns an applied transition by the system.
func (c *Change) newStatusChange(to apitypes.DeliveryStatus, occurredAt time.Time) statusChange {
	return statusChange{
		DeliveryID: c.Delivery.ID, ID: uuid.New(), ClientID: uuid.New(), FromStatus: c.Delivery.Status, ToStatus: to,
		Actor: apitypes.ActorSystem, Outcome: apitypes.StatusOutcomeApplied, At: c.Now, OccurredAt: occurredAt,
	}
}

func (c *Change) recordStatusChange(entry statusChange) error {
	c.AppendEvent(apitypes.DeliveryEvent{Event: apitypes.DeliveryEventNameStatusChanged, StatusChange: new(entry.toAPI())})
	entry.Sequence = c.Delivery.EventSequence
	if err := c.Tx.Create(&entry).Error; err != nil {
		return fmt.Errorf("insert change to status %s of delivery %s: %w", entry.ToStatus, entry.DeliveryID, err)
	}
	return nil
}

func (s statusChange) hasAttachment() bool {
	return s.Note != nil || s.PhotoURL != nil
}

// allowsAutoResume reports whether the status returns to IN_TRANSIT by itself once the truck drives on.
func (s statusChange) allowsAutoResume() bool {
	return s.Actor == apitypes.ActorDriver &&
		(s.ToStatus == apitypes.DeliveryStatusStopped || s.ToStatus == apitypes.DeliveryStatusBorderCrossing)
}

func (s statusChange) toAPI() apitypes.StatusChange {
	return apitypes.StatusChange{
		ID: s.ID, ClientID: s.ClientID, DeliveryID: s.DeliveryID, From: s.FromStatus, To: s.ToStatus,
		By: s.Actor, ActorName: s.ActorName, Outcome: s.Outcome, Note: s.Note, PhotoURL: s.PhotoURL,
		StopReason: s.StopReason, StopUntil: s.StopUntil, At: s.At, OccurredAt: s.OccurredAt,
	}
}
