package problem

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/delivery"
)

// Acknowledge records that an operator has seen a problem. The first acknowledgement stands.
func (s *Service) Acknowledge(ctx context.Context, principal account.Principal, problemID uuid.UUID) (apitypes.Problem, error) {
	row, err := loadProblem(s.db.WithContext(ctx), problemID)
	if err != nil {
		return apitypes.Problem{}, err
	}
	err = s.deliveries.ApplyChange(ctx, principal, row.DeliveryID, func(change *delivery.Change) (err error) {
		if row, err = loadProblem(change.Tx, problemID); err != nil || row.AcknowledgedAt != nil {
			return err
		}
		if row.AcknowledgedByName, err = change.LoadPrincipalName(); err != nil {
			return err
		}
		row.AcknowledgedAt = &change.Now
		return saveProblem(change, row)
	})
	return row.toAPI(), err
}

func loadProblem(db *gorm.DB, problemID uuid.UUID) (problem, error) {
	var row problem
	if err := db.Take(&row, "id = ?", problemID).Error; err != nil {
		return row, apperror.WrapLookupError(err, "problem", problemID)
	}
	return row, nil
}
