package database

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"kilopost/server/migrations"
)

const (
	lockRetrySeconds = 1
	maxLockAttempts  = 300
)

// NewMigrator returns the goose provider of the embedded migrations. An advisory lock lets replicas start together.
func NewMigrator(pool *sql.DB) (*goose.Provider, error) {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(lockRetrySeconds, maxLockAttempts))
	if err != nil {
		return nil, fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return nil, fmt.Errorf("load migrations: %w", err)
	}
	return provider, nil
}

// Migrate applies the pending migrations and returns their count.
func Migrate(ctx context.Context, pool *sql.DB) (int, error) {
	migrator, err := NewMigrator(pool)
	if err != nil {
		return 0, err
	}
	results, err := migrator.Up(ctx)
	if err != nil {
		return 0, fmt.Errorf("apply migrations: %w", err)
	}
	return len(results), nil
}
