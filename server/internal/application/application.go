// Package application wires the services together and runs them, for the binary and for the API tests alike.
package application

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"net"

	"github.com/jackc/pgxlisten"
	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"golang.org/x/sync/errgroup"

	"kilopost/server/internal/config"
	"kilopost/server/internal/database"
	"kilopost/server/internal/httpapi"
	"kilopost/server/internal/job"
	"kilopost/server/internal/mail"
)

// Application is one replica of the server.
type Application struct {
	Handlers *httpapi.Handlers

	pool     *sql.DB
	listener *pgxlisten.Listener
	logger   *slog.Logger
	registry *prometheus.Registry
}

// New connects to PostgreSQL and builds the services.
func New(settings config.Config, clock clockwork.Clock, logger *slog.Logger) (*Application, error) {
	db, err := database.Open(settings.DatabaseURL, settings.DatabasePoolSize, clock)
	if err != nil {
		return nil, fmt.Errorf("open DATABASE_URL: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	listener := database.NewListener(settings.DatabaseURL, logger)
	handlers, err := buildHandlers(settings, db, clock, listener, logger)
	if err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	registry := newMetricsRegistry(pool, handlers.Hub)
	return &Application{Handlers: handlers, pool: pool, listener: listener, logger: logger, registry: registry}, nil
}

// Migrate applies the pending migrations.
func (a *Application) Migrate(ctx context.Context) error {
	appliedCount, err := database.Migrate(ctx, a.pool)
	if err != nil {
		return err
	}
	a.logger.Info("database is up to date", "appliedMigrationCount", appliedCount)
	return nil
}

// Serve answers requests on httpListener and sends mail until ctx ends. It then lets running requests finish.
func (a *Application) Serve(ctx context.Context, httpListener net.Listener) error {
	if err := a.Handlers.Photos.CreateDirectory(); err != nil {
		return fmt.Errorf("create PHOTO_DIRECTORY: %w", err)
	}
	server, err := httpapi.NewServer(a.Handlers, a.logger, a.registry)
	if err != nil {
		return err
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.Serve(ctx, httpListener) })
	group.Go(func() error { return a.listener.Listen(ctx) })
	group.Go(func() error {
		a.Handlers.Hub.Run(ctx)
		return nil
	})
	if a.Handlers.Config.SMTPURL != "" {
		group.Go(func() error { return a.runMailQueue(ctx) })
	}
	if err := group.Wait(); !errors.Is(err, context.Canceled) {
		return err
	}
	return nil
}

func (a *Application) runMailQueue(ctx context.Context) error {
	settings := a.Handlers.Config
	sender, err := mail.NewSender(a.Handlers.Mail, settings.SMTPURL, settings.MailFrom, a.logger)
	if err != nil {
		return err
	}
	queue, err := job.NewMailQueue(ctx, settings.RedisURL, a.Handlers.Mail, sender, a.logger)
	if err != nil {
		return err
	}
	return queue.Run(ctx)
}

// RunPeriodicJobs runs the cron jobs until ctx ends.
func (a *Application) RunPeriodicJobs(ctx context.Context) {
	job.NewScheduler(listPeriodicJobs(a.Handlers), a.logger, a.registry).Run(ctx)
}

// Close closes the database connections.
func (a *Application) Close() error {
	return a.pool.Close()
}
