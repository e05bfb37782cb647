package planning

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/delivery"
	"kilopost/server/internal/usertext"
)

// ListSavedLocations returns every location, by name.
func (s *Service) ListSavedLocations(ctx context.Context) ([]apitypes.SavedLocation, error) {
	locations := []apitypes.SavedLocation{}
	if err := s.db.WithContext(ctx).Order("name_key").Find(&locations).Error; err != nil {
		return nil, fmt.Errorf("list saved locations: %w", err)
	}
	return locations, nil
}

// SaveLocation creates a location, or replaces the one of the same name.
func (s *Service) SaveLocation(ctx context.Context, input apitypes.SavedLocationInput) (apitypes.SavedLocation, error) {
	name, err := usertext.TrimRequired(input.Name, "/name")
	if err != nil {
		return apitypes.SavedLocation{}, err
	}
	location := apitypes.SavedLocation{
		ID:      uuid.New(),
		Name:    name,
		Lat:     input.Lat,
		Lon:     input.Lon,
		RadiusM: *cmp.Or(input.RadiusM, new(delivery.DefaultRadiusM)),
		Note:    usertext.TrimOptional(input.Note),
	}
	err = s.upsertByName(ctx, &location)
	return location, err
}

// DeleteSavedLocation deletes a location. Points created from it remain.
func (s *Service) DeleteSavedLocation(ctx context.Context, id uuid.UUID) error {
	return s.deleteByID(ctx, &apitypes.SavedLocation{}, id)
}
