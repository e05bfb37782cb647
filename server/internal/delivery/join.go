package delivery

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/mail"
)

// FindJoinableID returns the ID of the delivery with code, unless it has ended or has a driver other than driverID.
func (s *Service) FindJoinableID(ctx context.Context, driverID uuid.UUID, code string) (uuid.UUID, error) {
	var row Delivery
	err := s.db.WithContext(ctx).Take(&row, "code = ?", normalizeCode(code)).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return uuid.Nil, apperror.New(apitypes.ErrorCodeCodeNotFound, "no delivery has code %q", code).WithField("/code")
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("load delivery by code: %w", err)
	}
	return row.ID, row.requireJoinable(driverID)
}

// Join makes principal the driver of a delivery. Joining one's own delivery again changes nothing.
func (s *Service) Join(ctx context.Context, principal account.Principal, deliveryID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := account.LockActiveUser(tx, principal.UserID); err != nil {
			return err
		}
		change, err := s.beginChange(tx, principal, deliveryID)
		if err != nil {
			return err
		}
		if err := change.Delivery.requireJoinable(principal.UserID); err != nil {
			return err
		}
		if change.Delivery.hasDriver(principal.UserID) {
			return nil
		}
		if err := change.beginAssignment(); err != nil {
			return err
		}
		if err := s.enqueueDriverJoinedMail(change); err != nil {
			return err
		}
		return s.finishChange(change)
	})
}

func (d *Delivery) requireJoinable(driverID uuid.UUID) error {
	if !d.isClosed() && d.DriverID != nil && *d.DriverID != driverID {
		return apperror.New(apitypes.ErrorCodeCodeInUse, "another driver has joined with code %s", d.Code)
	}
	return d.requireOpen()
}

func requireNoActiveDelivery(tx *gorm.DB, driverID uuid.UUID) error {
	activeID, err := FindActiveID(tx, driverID)
	if activeID != nil {
		return apperror.New(apitypes.ErrorCodeActiveDeliveryExists, "driver %s has the active delivery %s", driverID, activeID)
	}
	return err
}

func (c *Change) beginAssignment() error {
	row, driverID := c.Delivery, c.Principal.UserID
	if err := requireNoActiveDelivery(c.Tx, driverID); err != nil {
		return err
	}
	if err := c.Tx.Create(&Assignment{DeliveryID: row.ID, DriverID: driverID, JoinedAt: c.Now}).Error; err != nil {
		return fmt.Errorf("assign driver %s to delivery %s: %w", driverID, row.ID, err)
	}
	// The previous driver's device state and the time without a driver must cause no problem for this one.
	row.DriverID, row.LastSignalAt = &driverID, &c.Now
	row.BatteryPercent, row.Charging, row.LocationEnabled, row.DeviceReportedAt = nil, nil, nil, nil
	if row.IsEnRoute() {
		row.ResumedAt = &c.Now
	}
	c.hasTransition = true
	err := c.SaveHeader(
		"driver_id", "last_signal_at", "resumed_at", "battery_percent", "charging", "location_enabled", "device_reported_at")
	if err != nil {
		return err
	}
	return c.syncChecklistStatus(c.Now)
}

func (s *Service) enqueueDriverJoinedMail(change *Change) error {
	row := change.Delivery
	recipient, err := account.FindRecipient(change.Tx, row.OperatorID)
	if err != nil || recipient == nil {
		return err
	}
	driverName, err := change.LoadPrincipalName()
	if err != nil {
		return err
	}
	return s.outbox.Enqueue(change.Tx, mail.NewDriverJoinedMessage(*recipient, getValueOrZero(driverName), row.Title, row.Code))
}
