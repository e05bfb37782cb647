package delivery

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/database"
	"kilopost/server/internal/usertext"
)

// Create stores a delivery with its checklist, route line and points, and returns its ID.
func (s *Service) Create(ctx context.Context, principal account.Principal, input apitypes.DeliveryInput) (uuid.UUID, error) {
	title, err := usertext.TrimRequired(input.Title, "/title")
	if err != nil {
		return uuid.Nil, err
	}
	now := database.GetCurrentTime(s.clock)
	row := &Delivery{
		ID: uuid.New(), Title: title, VehiclePlate: usertext.TrimOptional(input.VehiclePlate), OperatorID: principal.UserID,
		CreatedAt: now, Status: apitypes.DeliveryStatusAssigned, StatusSince: now,
	}
	return row.ID, s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := insertDelivery(tx, row, input.Code); err != nil {
			return err
		}
		change := &Change{Tx: tx, Delivery: row, Now: now, Principal: &principal}
		change.AppendEvent(apitypes.DeliveryEvent{Event: apitypes.DeliveryEventNameDeliveryChanged})
		plan := apitypes.DeliveryUpdate{Checklist: input.Checklist, Points: input.Points, RouteLine: input.RouteLine}
		if err := change.updatePlan(plan); err != nil {
			return err
		}
		return s.finishChange(change)
	})
}

// Update changes the fields that update contains.
func (s *Service) Update(
	ctx context.Context, principal account.Principal, deliveryID uuid.UUID, update apitypes.DeliveryUpdate,
) error {
	return s.ApplyChange(ctx, principal, deliveryID, func(change *Change) error {
		if err := change.Delivery.requireOpen(); err != nil {
			return err
		}
		if err := change.updateTitleAndPlate(update); err != nil {
			return err
		}
		return change.updatePlan(update)
	})
}

func insertDelivery(tx *gorm.DB, row *Delivery, codeInput *string) error {
	for {
		code, err := resolveCode(codeInput)
		if err != nil {
			return err
		}
		row.Code = code
		insert := tx.Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "code"}}, DoNothing: true}).Create(row)
		switch {
		case insert.Error != nil:
			return fmt.Errorf("insert delivery %s: %w", row.ID, insert.Error)
		case insert.RowsAffected > 0:
			return nil
		case usertext.TrimOptional(codeInput) != nil:
			return apperror.New(apitypes.ErrorCodeCodeTaken, "another delivery has code %s", code).WithField("/code")
		}
	}
}

func (c *Change) updateTitleAndPlate(update apitypes.DeliveryUpdate) error {
	if update.Title == nil && update.VehiclePlate == nil {
		return nil
	}
	if update.Title != nil {
		title, err := usertext.TrimRequired(*update.Title, "/title")
		if err != nil {
			return err
		}
		c.Delivery.Title = title
	}
	if update.VehiclePlate != nil {
		c.Delivery.VehiclePlate = usertext.TrimOptional(update.VehiclePlate)
	}
	return c.SaveHeader("title", "vehicle_plate")
}

// updatePlan applies the checklist, route line and points of update.
func (c *Change) updatePlan(update apitypes.DeliveryUpdate) error {
	if update.Checklist != nil {
		if err := c.replaceChecklist(*update.Checklist); err != nil {
			return err
		}
	}
	if update.RouteLine == nil && update.Points == nil {
		return nil
	}
	return c.editItinerary(func(itinerary *itinerary) error {
		if update.RouteLine != nil {
			if err := c.replaceRouteLine(itinerary, *update.RouteLine); err != nil {
				return err
			}
		}
		if update.Points != nil {
			return itinerary.replacePlannedPoints(*update.Points)
		}
		return nil
	})
}
