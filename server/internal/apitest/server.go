// Package apitest runs the whole server for a test: HTTP on loopback, a PostgreSQL database of its own and a fake
// clock. Periodic jobs do not run; a test calls them.
package apitest

import (
	"cmp"
	"context"
	"log/slog"
	"net"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"kilopost/server/internal/application"
	"kilopost/server/internal/config"
	"kilopost/server/internal/database/databasetest"
	"kilopost/server/internal/httpapi"
)

// Asynchronous results are awaited for WaitTimeout, which is long so that a loaded machine fails no test.
const (
	WaitTimeout  = 30 * time.Second
	PollInterval = 10 * time.Millisecond
)

// PublicURL is the default PUBLIC_URL of a test server.
const PublicURL = "https://kilopost.example"

var initialTime = time.Date(2026, time.March, 2, 8, 0, 0, 0, time.UTC)

// Server is a running replica. Its services and DB are those of the embedded handlers.
type Server struct {
	*httpapi.Handlers
	URL   string
	Clock *clockwork.FakeClock
	Log   *LogRecorder
	// StartShutdown has the effect of SIGTERM.
	StartShutdown func()

	httpClient *http.Client
}

// NewServer starts a server that stops with the test. Each of options can change its settings.
func NewServer(t testing.TB, options ...func(*config.Config)) *Server {
	t.Helper()
	settings := config.Config{
		DatabaseURL:      databasetest.Create(t),
		DatabasePoolSize: databasetest.PoolSize,
		RedisURL:         GetRedisURL(),
		JWTSecret:        "a test secret of at least 32 bytes",
		PasswordHashCost: bcrypt.MinCost,
		PublicURL:        PublicURL,
		PhotoDirectory:   t.TempDir(),
		MailFrom:         "Kilopost <kilopost@kilopost.example>",
	}
	for _, applyOption := range options {
		applyOption(&settings)
	}
	return startServer(t, settings, clockwork.NewFakeClockAt(initialTime))
}

// NewReplica starts another server with the same database, photo directory and clock.
func (s *Server) NewReplica(t testing.TB) *Server {
	t.Helper()
	return startServer(t, s.Config, s.Clock)
}

func startServer(t testing.TB, settings config.Config, clock *clockwork.FakeClock) *Server {
	t.Helper()
	log := newLogRecorder(t)
	logger := slog.New(slog.NewTextHandler(log, &slog.HandlerOptions{Level: settings.LogLevel}))
	app, err := application.New(settings, clock, logger)
	require.NoError(t, err)

	listener := ListenOnLoopback(t)
	ctx, stop := context.WithCancel(context.WithoutCancel(t.Context()))
	serveResult := make(chan error, 1)
	go func() { serveResult <- app.Serve(ctx, listener) }()

	server := &Server{
		Handlers: app.Handlers, URL: "http://" + listener.Addr().String(), Clock: clock, Log: log, StartShutdown: stop,
		httpClient: &http.Client{
			Transport:     &http.Transport{MaxIdleConnsPerHost: 32},
			Timeout:       WaitTimeout,
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
	}
	t.Cleanup(func() {
		server.httpClient.CloseIdleConnections()
		stop()
		assert.NoError(t, <-serveResult)
		assert.NoError(t, app.Close())
	})
	RequireSuccess(t, server.NewAnonymousClient().Get(t, "/healthz"))
	return server
}

// ListenOnLoopback opens a free TCP port.
func ListenOnLoopback(t testing.TB) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}

// GetRedisURL returns TEST_REDIS_URL, or the address of a local Redis.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("TEST_REDIS_URL"), "redis://127.0.0.1:6379/0")
}
