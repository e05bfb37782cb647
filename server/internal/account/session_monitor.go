package account

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hashicorp/golang-lru/v2/simplelru"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
)

const (
	// revocationChannel carries the ID of each revoked session.
	revocationChannel = "session_revoked"
	sessionCacheSize  = 50_000
	// sessionCacheLifetime bounds the delay of a revocation while the LISTEN connection is down.
	sessionCacheLifetime = 30 * time.Second
)

type sessionWatcher struct {
	onRevoked func()
}

// sessionMonitor caches which sessions exist, so that a request needs no query, and notifies watchers of revocations.
type sessionMonitor struct {
	db    *gorm.DB
	clock clockwork.Clock

	mutex      sync.Mutex
	verifiedAt *simplelru.LRU[uuid.UUID, time.Time]
	// generation increases with each invalidation, so that a query that overlapped one is not cached.
	generation uint64
	watchers   map[uuid.UUID]map[*sessionWatcher]struct{}
}

func newSessionMonitor(db *gorm.DB, clock clockwork.Clock) (*sessionMonitor, error) {
	cache, err := simplelru.NewLRU[uuid.UUID, time.Time](sessionCacheSize, nil)
	if err != nil {
		return nil, fmt.Errorf("create session cache: %w", err)
	}
	return &sessionMonitor{
		db: db, clock: clock, verifiedAt: cache, watchers: map[uuid.UUID]map[*sessionWatcher]struct{}{},
	}, nil
}

func (m *sessionMonitor) requireActive(ctx context.Context, sessionID uuid.UUID) error {
	m.mutex.Lock()
	verifiedAt, isCached := m.verifiedAt.Get(sessionID)
	generation := m.generation
	m.mutex.Unlock()
	if isCached && m.clock.Since(verifiedAt) < sessionCacheLifetime {
		return nil
	}

	var exists bool
	err := m.db.WithContext(ctx).Raw("SELECT EXISTS (SELECT FROM sessions WHERE id = ?)", sessionID).Row().Scan(&exists)
	if err != nil {
		return fmt.Errorf("check session %s: %w", sessionID, err)
	}
	if !exists {
		return apperror.New(apitypes.ErrorCodeUnauthorized, "session %s is revoked", sessionID)
	}

	m.mutex.Lock()
	defer m.mutex.Unlock()
	if generation == m.generation {
		m.verifiedAt.Add(sessionID, m.clock.Now())
	}
	return nil
}

func (m *sessionMonitor) addWatcher(sessionID uuid.UUID, onRevoked func()) (remove func()) {
	watcher := &sessionWatcher{onRevoked}
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.watchers[sessionID] == nil {
		m.watchers[sessionID] = map[*sessionWatcher]struct{}{}
	}
	m.watchers[sessionID][watcher] = struct{}{}

	return func() {
		m.mutex.Lock()
		defer m.mutex.Unlock()
		delete(m.watchers[sessionID], watcher)
		if len(m.watchers[sessionID]) == 0 {
			delete(m.watchers, sessionID)
		}
	}
}

func (m *sessionMonitor) markRevoked(sessionIDs ...uuid.UUID) {
	var watchers []*sessionWatcher
	m.mutex.Lock()
	m.generation++
	for _, sessionID := range sessionIDs {
		m.verifiedAt.Remove(sessionID)
		watchers = slices.AppendSeq(watchers, maps.Keys(m.watchers[sessionID]))
		delete(m.watchers, sessionID)
	}
	m.mutex.Unlock()

	for _, watcher := range watchers {
		watcher.onRevoked()
	}
}

// HandleNotification applies a revocation from any replica.
func (m *sessionMonitor) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	sessionID, err := uuid.Parse(notification.Payload)
	if err != nil {
		return fmt.Errorf("parse session ID %q: %w", notification.Payload, err)
	}
	m.markRevoked(sessionID)
	return nil
}

// HandleBacklog applies the revocations that happened while the LISTEN connection was down.
func (m *sessionMonitor) HandleBacklog(ctx context.Context, _ string, conn *pgx.Conn) error {
	m.mutex.Lock()
	m.generation++
	m.verifiedAt.Purge()
	watchedIDs := slices.Collect(maps.Keys(m.watchers))
	m.mutex.Unlock()

	var revokedIDs []uuid.UUID
	err := conn.QueryRow(ctx, "SELECT ARRAY(SELECT unnest($1::uuid[]) EXCEPT SELECT id FROM sessions)", watchedIDs).
		Scan(&revokedIDs)
	if err != nil {
		return fmt.Errorf("check %d watched sessions: %w", len(watchedIDs), err)
	}
	m.markRevoked(revokedIDs...)
	return nil
}
