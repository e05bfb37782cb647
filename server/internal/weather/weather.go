// Package weather reads current conditions from a service with Open-Meteo's API, and caches them by map cell.
package weather

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/hashicorp/golang-lru/v2/expirable"
	"github.com/jonboulle/clockwork"
	"github.com/paulmach/orb"
	"golang.org/x/sync/singleflight"
	"gorm.io/gorm"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/database"
	"kilopost/server/internal/geo"
)

const (
	cellsPerDegree     = 10
	maxCachedCellCount = 50_000
	maxSnapshotAge     = 15 * time.Minute
	requestTimeout     = 5 * time.Second
)

// Service returns weather snapshots. Each replica has its own cache.
type Service struct {
	db         *gorm.DB
	clock      clockwork.Clock
	serviceURL string
	// snapshots is keyed by cell center. Age is checked against clock, so the cache's own TTL is disabled.
	snapshots *expirable.LRU[orb.Point, apitypes.WeatherSnapshot]
	requests  singleflight.Group
}

// NewService returns a Service. With an empty serviceURL, weather is unavailable.
func NewService(db *gorm.DB, clock clockwork.Clock, serviceURL string) *Service {
	return &Service{
		db:         db,
		clock:      clock,
		serviceURL: serviceURL,
		snapshots:  expirable.NewLRU[orb.Point, apitypes.WeatherSnapshot](maxCachedCellCount, nil, 0),
	}
}

// GetSnapshot returns the conditions in the cell of position, or weather_unavailable.
func (s *Service) GetSnapshot(ctx context.Context, position orb.Point) (apitypes.WeatherSnapshot, error) {
	if !geo.IsValidPosition(position) {
		return apitypes.WeatherSnapshot{}, apperror.New(apitypes.ErrorCodeInvalidRequest,
			"lat %v or lon %v is out of range", position.Lat(), position.Lon())
	}
	if s.serviceURL == "" {
		return apitypes.WeatherSnapshot{}, apperror.New(apitypes.ErrorCodeWeatherUnavailable, "WEATHER_URL is not set")
	}
	snapshot, err := s.loadCell(ctx, calculateCellCenter(position), maxSnapshotAge)
	if err != nil {
		return snapshot, apperror.New(apitypes.ErrorCodeWeatherUnavailable, "the weather request failed").WithCause(err)
	}
	snapshot.Lat, snapshot.Lon = position.Lat(), position.Lon()
	return snapshot, nil
}

// loadCell returns the cached snapshot if it is younger than maxAge. Otherwise concurrent callers share one
// request, which the cancellation of one of them does not end.
func (s *Service) loadCell(ctx context.Context, center orb.Point, maxAge time.Duration) (apitypes.WeatherSnapshot, error) {
	if snapshot, isFresh := s.readCache(center, maxAge); isFresh {
		return snapshot, nil
	}
	result, err, _ := s.requests.Do(fmt.Sprint(center), func() (any, error) {
		// Another caller's request can have completed since the first check.
		if snapshot, isFresh := s.readCache(center, maxAge); isFresh {
			return snapshot, nil
		}
		return s.fetchCell(context.WithoutCancel(ctx), center)
	})
	snapshot, _ := result.(apitypes.WeatherSnapshot)
	return snapshot, err
}

func (s *Service) readCache(center orb.Point, maxAge time.Duration) (snapshot apitypes.WeatherSnapshot, isFresh bool) {
	snapshot, exists := s.snapshots.Get(center)
	return snapshot, exists && s.clock.Since(snapshot.FetchedAt) < maxAge
}

func (s *Service) fetchCell(ctx context.Context, center orb.Point) (apitypes.WeatherSnapshot, error) {
	ctx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)
	timeout := s.clock.AfterFunc(requestTimeout, func() { cancel(context.DeadlineExceeded) })
	defer timeout.Stop()

	conditions, err := fetchConditions(ctx, s.serviceURL, center)
	if err != nil {
		return apitypes.WeatherSnapshot{}, fmt.Errorf("fetch weather for cell %v: %w", center, err)
	}
	snapshot := conditions.toSnapshot()
	snapshot.FetchedAt = database.GetCurrentTime(s.clock)
	s.snapshots.Add(center, snapshot)
	return snapshot, nil
}

func calculateCellCenter(position orb.Point) orb.Point {
	return orb.Point{
		math.Round(position.Lon()*cellsPerDegree) / cellsPerDegree,
		math.Round(position.Lat()*cellsPerDegree) / cellsPerDegree,
	}
}
