package delivery

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
)

// maxOfflinePeriod is how long a driver can be unaware that an operator ended the delivery or the assignment.
const maxOfflinePeriod = 7 * 24 * time.Hour

// Find returns a delivery that principal may read. A former driver gets assignment_ended, and any other not_found.
func (s *Service) Find(ctx context.Context, principal account.Principal, deliveryID uuid.UUID) (*Delivery, error) {
	return loadReadableDelivery(s.db.WithContext(ctx), principal, deliveryID)
}

// AuthorizeUpload checks that principal may upload a photo. A former driver may, for the commands that they queued.
func (s *Service) AuthorizeUpload(ctx context.Context, principal account.Principal, deliveryID uuid.UUID) error {
	_, err := s.Find(ctx, principal, deliveryID)
	if apperror.HasCode(err, apitypes.ErrorCodeAssignmentEnded) {
		return nil
	}
	return err
}

// IsLate reports whether the delivery, or the assignment of Principal, has ended.
func (c *Change) IsLate() bool {
	return c.FormerAssignment != nil || c.Delivery.isClosed()
}

// AdmitRecord checks a command that adds to the delivery's history. Once the change is late, it admits only what a
// driver's phone can have queued before it learned of the end. A queued command has an occurredAt.
func (c *Change) AdmitRecord(occurredAt *time.Time) error {
	if former := c.FormerAssignment; former != nil {
		if c.wasQueued(occurredAt, *former.EndedAt, *former.EndReason == apitypes.AssignmentEndReasonLeft) {
			return nil
		}
		return newAssignmentEndedError(former)
	}
	row := c.Delivery
	if row.EndedAt != nil && !c.Principal.IsOperator() && c.wasQueued(occurredAt, *row.EndedAt, row.EndedByDriver) {
		return nil
	}
	return row.requireOpen()
}

// admitStateChange is AdmitRecord for a command that overwrites state. A former driver's must precede the end of
// their assignment, from which on the state belongs to the relief driver.
func (c *Change) admitStateChange(occurredAt *time.Time) error {
	if former := c.FormerAssignment; former != nil && c.ResolveTime(occurredAt).After(*former.EndedAt) {
		return newAssignmentEndedError(former)
	}
	return c.AdmitRecord(occurredAt)
}

func (c *Change) wasQueued(occurredAt *time.Time, endedAt time.Time, endedByDriver bool) bool {
	deadline := endedAt
	if !endedByDriver {
		deadline = endedAt.Add(maxOfflinePeriod)
	}
	return occurredAt != nil && !c.ResolveTime(occurredAt).After(deadline)
}

func (d *Delivery) isClosed() bool {
	return d.EndedAt != nil || d.CancelledAt != nil
}

func (d *Delivery) hasDriver(userID uuid.UUID) bool {
	return d.DriverID != nil && *d.DriverID == userID
}

func (d *Delivery) requireOpen() error {
	if d.isClosed() {
		return apperror.New(apitypes.ErrorCodeDeliveryEnded, "the delivery is unloaded or cancelled")
	}
	return nil
}

func (d *Delivery) requireNotStarted() error {
	if d.StartedAt != nil {
		return apperror.New(apitypes.ErrorCodeDeliveryStarted, "delivery %s has started", d.ID)
	}
	return nil
}

func loadDelivery(db *gorm.DB, deliveryID uuid.UUID) (*Delivery, error) {
	var row Delivery
	if err := db.Take(&row, "id = ?", deliveryID).Error; err != nil {
		return nil, apperror.WrapLookupError(err, "delivery", deliveryID)
	}
	return &row, nil
}

func loadReadableDelivery(db *gorm.DB, principal account.Principal, deliveryID uuid.UUID) (*Delivery, error) {
	row, err := loadDelivery(db, deliveryID)
	if err != nil {
		return nil, err
	}
	former, err := findFormerAssignment(db, row, principal)
	if err != nil {
		return nil, err
	}
	if former != nil {
		return nil, newAssignmentEndedError(former)
	}
	return row, nil
}

// findFormerAssignment returns nil for an operator or the current driver, and not_found for an unrelated driver.
func findFormerAssignment(db *gorm.DB, row *Delivery, principal account.Principal) (*Assignment, error) {
	if principal.IsOperator() || row.hasDriver(principal.UserID) {
		return nil, nil
	}
	var former Assignment
	err := db.Last(&former, "delivery_id = ? AND driver_id = ? AND ended_at IS NOT NULL", row.ID, principal.UserID).Error
	if err != nil {
		return nil, apperror.WrapLookupError(err, "delivery", row.ID)
	}
	return &former, nil
}

func newAssignmentEndedError(former *Assignment) error {
	return apperror.New(apitypes.ErrorCodeAssignmentEnded, "the assignment to delivery %s has ended", former.DeliveryID).
		WithAssignmentEndReason(*former.EndReason)
}
