package weather

import (
	"context"
	"fmt"
	"time"

	"github.com/paulmach/orb"
	"golang.org/x/sync/errgroup"

	"kilopost/server/internal/database"
)

const (
	// RefreshInterval is the period of RefreshActiveCells.
	RefreshInterval = 5 * time.Minute

	maxPositionAge        = time.Hour
	maxConcurrentRequests = 4
)

// RefreshActiveCells fetches each cell with an active truck whose snapshot would expire before the next run.
// It stops at the first failure, so that a failing service does not get a request for every cell.
func (s *Service) RefreshActiveCells(ctx context.Context) error {
	if s.serviceURL == "" {
		return nil
	}
	var positions []struct{ LastLon, LastLat float64 }
	err := s.db.WithContext(ctx).Table("deliveries").Select("last_lon, last_lat").
		Where("list_view = 'active' AND last_position_at > ?", database.GetCurrentTime(s.clock).Add(-maxPositionAge)).
		Scan(&positions).Error
	if err != nil {
		return fmt.Errorf("list positions for the weather refresh: %w", err)
	}

	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(maxConcurrentRequests)
	for _, position := range positions {
		center := calculateCellCenter(orb.Point{position.LastLon, position.LastLat})
		group.Go(func() error {
			if err := ctx.Err(); err != nil {
				return err
			}
			_, err := s.loadCell(ctx, center, maxSnapshotAge-RefreshInterval)
			return err
		})
	}
	return group.Wait()
}
