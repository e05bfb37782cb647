package delivery

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/database"
)

// Change is a write to one delivery, whose row Tx has locked.
type Change struct {
	Tx       *gorm.DB
	Delivery *Delivery
	// Now is read after the lock is acquired, so that it follows the order of the changes.
	Now time.Time
	// Principal is nil when a job makes the change.
	Principal *account.Principal
	// FormerAssignment is set when Principal is a driver whose assignment has ended.
	FormerAssignment *Assignment

	events        []apitypes.DeliveryEvent
	hasTransition bool
}

// ApplyChange locks a delivery, calls apply and stores its events, in one transaction. It admits operators and the
// delivery's current and former drivers; apply decides what a former driver may do.
func (s *Service) ApplyChange(
	ctx context.Context, principal account.Principal, deliveryID uuid.UUID, apply func(*Change) error,
) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		change, err := s.beginChange(tx, principal, deliveryID)
		if err != nil {
			return err
		}
		if change.FormerAssignment, err = findFormerAssignment(tx, change.Delivery, principal); err != nil {
			return err
		}
		if err := apply(change); err != nil {
			return err
		}
		return s.finishChange(change)
	})
}

func (s *Service) beginChange(tx *gorm.DB, principal account.Principal, deliveryID uuid.UUID) (*Change, error) {
	row, err := loadDelivery(database.WithRowLock(tx), deliveryID)
	if err != nil {
		return nil, err
	}
	return &Change{Tx: tx, Delivery: row, Now: database.GetCurrentTime(s.clock), Principal: &principal}, nil
}

func (s *Service) finishChange(change *Change) error {
	if change.hasTransition {
		for _, hook := range s.transitionHooks {
			if err := hook(change); err != nil {
				return err
			}
		}
	}
	return storeEvents(change.Tx, change)
}

// SaveColumns writes the named columns of Delivery.
func (c *Change) SaveColumns(columns ...string) error {
	if err := c.Tx.Select(columns).Updates(c.Delivery).Error; err != nil {
		return fmt.Errorf("update %v of delivery %s: %w", columns, c.Delivery.ID, err)
	}
	return nil
}

// LoadPrincipalName returns the display name of Principal, or nil for a deleted account.
func (c *Change) LoadPrincipalName() (*string, error) {
	contacts, err := account.FindContacts(c.Tx, c.Principal.UserID)
	if contact := contacts[c.Principal.UserID]; contact != nil {
		return &contact.DisplayName, nil
	}
	return nil, err
}

// ResolveTime returns the time at which the user acted: occurredAt, unless it is absent, implausibly old or ahead of
// the server's clock.
func (c *Change) ResolveTime(occurredAt *time.Time) time.Time {
	if occurredAt == nil || occurredAt.Year() < minYear || occurredAt.After(c.Now) {
		return c.Now
	}
	return ToStoredTime(*occurredAt)
}
