// Package databasetest gives each test a migrated PostgreSQL database of its own.
package databasetest

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kilopost/server/internal/database"
	"kilopost/server/migrations"
)

// PoolSize is the number of connections of a pool under test.
const PoolSize = 4

const defaultServerURL = "postgres://postgres@127.0.0.1:5432/postgres?sslmode=disable"

// Create clones a migrated database on the server at TEST_DATABASE_URL and returns its URL.
// The database is dropped when the test passes.
func Create(t testing.TB) string {
	t.Helper()
	return createDatabase(t, gooseMigrator{})
}

// CreateEmpty is Create without the migrations.
func CreateEmpty(t testing.TB) string {
	t.Helper()
	return createDatabase(t, pgtestdb.NoopMigrator{})
}

func createDatabase(t testing.TB, migrator pgtestdb.Migrator) string {
	t.Helper()
	acquireSlot(t)
	serverURL, err := url.Parse(cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultServerURL))
	require.NoError(t, err, "parse TEST_DATABASE_URL")
	password, _ := serverURL.User.Password()
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      serverURL.Hostname(),
		Port:                      cmp.Or(serverURL.Port(), "5432"),
		User:                      serverURL.User.Username(),
		Password:                  password,
		Database:                  strings.TrimPrefix(serverURL.Path, "/"),
		Options:                   serverURL.RawQuery,
		ForceTerminateConnections: true,
	}, migrator).URL()
}

// Open creates a database and returns a pool that closes with the test.
func Open(t testing.TB, clock clockwork.Clock) *gorm.DB {
	t.Helper()
	db, err := database.Open(Create(t), PoolSize, clock)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

type gooseMigrator struct{}

func (gooseMigrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (gooseMigrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	_, err := database.Migrate(ctx, pool)
	return err
}
