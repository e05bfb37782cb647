// Package planning holds what an operator uses to create a delivery: checklist templates, saved locations and
// the route preview.
package planning

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
)

// Service stores the templates and locations, which all operators share.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// upsertByName inserts row, or replaces the one whose name differs at most in case. row receives the stored ID.
func (s *Service) upsertByName(ctx context.Context, row any) error {
	err := s.db.WithContext(ctx).Clauses(
		clause.OnConflict{Columns: []clause.Column{{Name: "name_key"}}, UpdateAll: true},
		clause.Returning{Columns: []clause.Column{{Name: "id"}}},
	).Create(row).Error
	if err != nil {
		return fmt.Errorf("upsert %T: %w", row, err)
	}
	return nil
}

func (s *Service) deleteByID(ctx context.Context, model any, id uuid.UUID) error {
	result := s.db.WithContext(ctx).Delete(model, "id = ?", id)
	if result.Error != nil {
		return fmt.Errorf("delete %T %s: %w", model, id, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.New(apitypes.ErrorCodeNotFound, "id %s does not exist", id)
	}
	return nil
}
