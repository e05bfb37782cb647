package delivery

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
)

// AddPoint adds a planned point: in route order when it lies on the route line, and otherwise last.
func (s *Service) AddPoint(
	ctx context.Context, principal account.Principal, deliveryID uuid.UUID, input apitypes.PointInput,
) (apitypes.Point, error) {
	pointID := uuid.New()
	err := s.editPoints(ctx, principal, deliveryID, func(itinerary *itinerary) error {
		return itinerary.addPlannedPoint(pointID, input)
	})
	if err != nil {
		return apitypes.Point{}, err
	}
	return loadPoint(s.db.WithContext(ctx), pointID)
}

// UpdatePoint replaces the fields of a planned point, and keeps its state.
func (s *Service) UpdatePoint(
	ctx context.Context, principal account.Principal, pointID uuid.UUID, input apitypes.PointInput,
) (apitypes.Point, error) {
	err := s.editPoint(ctx, principal, pointID, func(itinerary *itinerary, index int) error {
		return applyPointInput(&itinerary.points[index], input, "")
	})
	if err != nil {
		return apitypes.Point{}, err
	}
	return loadPoint(s.db.WithContext(ctx), pointID)
}

// RemovePoint deletes a planned point.
func (s *Service) RemovePoint(ctx context.Context, principal account.Principal, pointID uuid.UUID) error {
	return s.editPoint(ctx, principal, pointID, func(itinerary *itinerary, index int) error {
		itinerary.points = slices.Delete(itinerary.points, index, index+1)
		return nil
	})
}

// ReorderPoints puts the planned points in the order of pointIDs, which must name each once.
func (s *Service) ReorderPoints(
	ctx context.Context, principal account.Principal, deliveryID uuid.UUID, pointIDs []uuid.UUID,
) error {
	return s.editPoints(ctx, principal, deliveryID, func(itinerary *itinerary) error {
		return itinerary.reorderPlannedPoints(pointIDs)
	})
}

func (s *Service) editPoints(
	ctx context.Context, principal account.Principal, deliveryID uuid.UUID, edit func(*itinerary) error,
) error {
	return s.ApplyChange(ctx, principal, deliveryID, func(change *Change) error { return change.editItinerary(edit) })
}

func (s *Service) editPoint(
	ctx context.Context, principal account.Principal, pointID uuid.UUID, edit func(itinerary *itinerary, index int) error,
) error {
	point, err := loadPoint(s.db.WithContext(ctx), pointID)
	if err != nil {
		return err
	}
	return s.editPoints(ctx, principal, point.DeliveryID, func(itinerary *itinerary) error {
		index, err := itinerary.findEditableIndex(pointID)
		if err != nil {
			return err
		}
		return edit(itinerary, index)
	})
}

func loadPoint(db *gorm.DB, pointID uuid.UUID) (apitypes.Point, error) {
	var point apitypes.Point
	if err := db.Take(&point, "id = ?", pointID).Error; err != nil {
		return point, apperror.WrapLookupError(err, "point", pointID)
	}
	return point, nil
}
