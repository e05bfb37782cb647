package delivery

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
)

// Assignment binds a driver to a delivery, from the join until a leave, release or cancellation.
type Assignment struct {
	ID         int64
	DeliveryID uuid.UUID
	DriverID   uuid.UUID
	JoinedAt   time.Time
	EndedAt    *time.Time
	EndReason  *apitypes.AssignmentEndReason
}

// RecordingPeriod is the part of a delivery's track that one driver records. Periods do not overlap.
type RecordingPeriod struct {
	after time.Time
	until *time.Time
}

// Contains reports whether a fix dated at belongs to the period.
func (p RecordingPeriod) Contains(at time.Time) bool {
	return at.After(p.after) && (p.until == nil || !at.After(*p.until))
}

// LoadRecordingPeriods returns the periods of Principal. Each runs from the preceding release, if any, to the end
// of the assignment or the delivery.
func (c *Change) LoadRecordingPeriods() ([]RecordingPeriod, error) {
	row := c.Delivery
	if c.FormerAssignment == nil && row.ReleasedAt == nil {
		return []RecordingPeriod{{until: row.EndedAt}}, nil
	}
	var assignments []Assignment
	if err := c.Tx.Order("id").Find(&assignments, "delivery_id = ?", row.ID).Error; err != nil {
		return nil, fmt.Errorf("load assignments of delivery %s: %w", row.ID, err)
	}
	var periods []RecordingPeriod
	var releasedAt time.Time
	for _, assignment := range assignments {
		if assignment.DriverID == c.Principal.UserID {
			until := cmp.Or(assignment.EndedAt, row.EndedAt)
			if row.EndedAt != nil && row.EndedAt.Before(*until) {
				until = row.EndedAt
			}
			periods = append(periods, RecordingPeriod{after: releasedAt, until: until})
		}
		if getValueOrZero(assignment.EndReason) == apitypes.AssignmentEndReasonReleased {
			releasedAt = *assignment.EndedAt
		}
	}
	return periods, nil
}

// Cancel closes a delivery before Start. Cancelling it again changes nothing.
func (s *Service) Cancel(ctx context.Context, principal account.Principal, deliveryID uuid.UUID) error {
	return s.ApplyChange(ctx, principal, deliveryID, func(change *Change) error {
		if err := change.Delivery.requireNotStarted(); err != nil || change.Delivery.CancelledAt != nil {
			return err
		}
		change.Delivery.CancelledAt = &change.Now
		return change.endAssignment(apitypes.AssignmentEndReasonCancelled)
	})
}

// Release frees a delivery's code, so that a relief driver can join and continue.
func (s *Service) Release(ctx context.Context, principal account.Principal, deliveryID uuid.UUID) error {
	return s.ApplyChange(ctx, principal, deliveryID, func(change *Change) error {
		if err := cmp.Or(change.Delivery.requireOpen(), change.Delivery.requireDriver()); err != nil {
			return err
		}
		change.Delivery.ReleasedAt = &change.Now
		return change.endAssignment(apitypes.AssignmentEndReasonReleased)
	})
}

// Leave ends the assignment of principal before Start, and clears the checklist for the next driver.
func (s *Service) Leave(ctx context.Context, principal account.Principal, deliveryID, clientID uuid.UUID) error {
	command := Command{Principal: principal, DeliveryID: deliveryID, ClientID: clientID, Operation: "leave"}
	_, err := RunCommand(ctx, s, command, func(change *Change) (struct{}, error) {
		return struct{}{}, change.leaveDelivery()
	})
	return err
}

func (d *Delivery) requireDriver() error {
	if d.DriverID == nil {
		return apperror.New(apitypes.ErrorCodeDriverMissing, "delivery %s has no driver", d.ID)
	}
	return nil
}

func (c *Change) leaveDelivery() error {
	if c.FormerAssignment != nil {
		return nil
	}
	if err := c.Delivery.requireNotStarted(); err != nil {
		return err
	}
	if err := c.resetChecklist(); err != nil {
		return err
	}
	return c.endAssignment(apitypes.AssignmentEndReasonLeft)
}

func (c *Change) endAssignment(reason apitypes.AssignmentEndReason) error {
	err := c.Tx.Where("delivery_id = ? AND ended_at IS NULL", c.Delivery.ID).
		Updates(&Assignment{EndedAt: &c.Now, EndReason: &reason}).Error
	if err != nil {
		return fmt.Errorf("end assignment of delivery %s: %w", c.Delivery.ID, err)
	}
	c.Delivery.DriverID = nil
	c.hasTransition = true
	if err := c.SaveHeader("driver_id", "cancelled_at", "released_at"); err != nil {
		return err
	}
	return c.syncChecklistStatus(c.Now)
}
