package fleet

import (
	"context"
	"fmt"

	"kilopost/server/internal/apitypes"
)

const positionsQuery = `
	SELECT id AS delivery_id, title, vehicle_plate, status, open_problem_count > 0 AS has_open_problem,
		last_lat AS lat, last_lon AS lon, last_heading AS heading, last_position_at AS at
	FROM deliveries
	WHERE list_view = 'active' AND last_position_at IS NOT NULL
	ORDER BY created_at, id`

// ListPositions returns the last position of each active delivery that has one.
func (s *Service) ListPositions(ctx context.Context) ([]apitypes.FleetPosition, error) {
	positions := []apitypes.FleetPosition{}
	if err := s.db.WithContext(ctx).Raw(positionsQuery).Scan(&positions).Error; err != nil {
		return nil, fmt.Errorf("list positions of active deliveries: %w", err)
	}
	return positions, nil
}
