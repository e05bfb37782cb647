// Package database connects to PostgreSQL, migrates it, and holds the query helpers that features share.
package database

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/jackc/pgxlisten"
	"github.com/jonboulle/clockwork"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	gormlogger "gorm.io/gorm/logger"
)

const (
	connectTimeout         = 5 * time.Second
	maxConnectionIdleTime  = time.Minute
	listenerReconnectDelay = 500 * time.Millisecond
)

// Open returns a pool of at most poolSize connections, after checking that PostgreSQL answers.
// Timestamps are read in UTC, and GORM fills CreatedAt from clock.
func Open(databaseURL string, poolSize int, clock clockwork.Clock) (*gorm.DB, error) {
	config, err := parseConfig(databaseURL)
	if err != nil {
		return nil, err
	}
	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(configureConnection))
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		SkipDefaultTransaction: true,
		// Callers log the errors that queries return. GORM's own log would repeat them with parameter values.
		Logger:  gormlogger.Discard,
		NowFunc: func() time.Time { return GetCurrentTime(clock) },
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return db, nil
}

// Close closes the pool behind db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	return pool.Close()
}

// GetCurrentTime returns the time of clock as PostgreSQL will return it: in UTC, with microsecond precision.
func GetCurrentTime(clock clockwork.Clock) time.Time {
	return clock.Now().UTC().Truncate(time.Microsecond)
}

// NewListener returns the process's LISTEN connection. It reconnects by itself, and calls HandleBacklog of
// its handlers after each connection.
func NewListener(databaseURL string, logger *slog.Logger) *pgxlisten.Listener {
	return &pgxlisten.Listener{
		Connect: func(ctx context.Context) (*pgx.Conn, error) {
			config, err := parseConfig(databaseURL)
			if err != nil {
				return nil, err
			}
			return pgx.ConnectConfig(ctx, config)
		},
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				logger.Warn("PostgreSQL listener failed", "error", err)
			}
		},
		ReconnectDelay: listenerReconnectDelay,
	}
}

func parseConfig(databaseURL string) (*pgx.ConnConfig, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	if config.ConnectTimeout == 0 {
		config.ConnectTimeout = connectTimeout
	}
	return config, nil
}

func configureConnection(ctx context.Context, conn *pgx.Conn) error {
	types := conn.TypeMap()
	types.TryWrapEncodePlanFuncs = slices.Insert(types.TryWrapEncodePlanFuncs, 0, planUUIDEncoding)
	types.RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	// The periodic jobs' queries are estimated to be costly enough for JIT, but are too short to gain from it.
	_, err := conn.Exec(ctx, "SET jit = off")
	return err
}
