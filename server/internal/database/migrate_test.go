package database_test

import (
	"database/sql"
	"io/fs"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/database"
	"kilopost/server/internal/database/databasetest"
	"kilopost/server/migrations"
)

func mustOpenPool(t *testing.T, databaseURL string) *sql.DB {
	t.Helper()
	pool, err := sql.Open("pgx", databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, pool.Close()) })
	return pool
}

func countMigrations(t *testing.T) int {
	t.Helper()
	files, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)
	return len(files)
}

func TestReplicasThatStartTogetherApplyEachMigrationOnce(t *testing.T) {
	t.Parallel()
	pool := mustOpenPool(t, databasetest.CreateEmpty(t))

	var totalCount atomic.Int64
	var replicas sync.WaitGroup
	for range 2 {
		replicas.Go(func() {
			appliedCount, err := database.Migrate(t.Context(), pool)
			assert.NoError(t, err)
			totalCount.Add(int64(appliedCount))
		})
	}
	replicas.Wait()

	assert.EqualValues(t, countMigrations(t), totalCount.Load())
}

func TestEveryMigrationCanBeRevertedAndAppliedAgain(t *testing.T) {
	t.Parallel()
	pool := mustOpenPool(t, databasetest.Create(t))
	migrator, err := database.NewMigrator(pool)
	require.NoError(t, err)
	_, err = migrator.DownTo(t.Context(), 0)
	require.NoError(t, err)

	appliedCount, err := database.Migrate(t.Context(), pool)

	require.NoError(t, err)
	assert.Equal(t, countMigrations(t), appliedCount)
}
