package databasetest

import (
	"fmt"
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/gofrs/flock"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	slotCount      = 10
	slotRetryDelay = 20 * time.Millisecond
)

var testsWithSlot sync.Map

// acquireSlot waits until fewer than slotCount tests use a database, so that a machine with many cores stays within
// PostgreSQL's default of 100 connections. The slots are file locks, because each package is a separate process.
func acquireSlot(t testing.TB) {
	t.Helper()
	if _, hasSlot := testsWithSlot.LoadOrStore(t, struct{}{}); hasSlot {
		return
	}
	for {
		for index := range slotCount {
			slot := flock.New(filepath.Join(os.TempDir(), fmt.Sprintf("kilopost-test-%d-%d.lock", os.Getuid(), index)))
			isAcquired, err := slot.TryLock()
			require.NoError(t, err)
			if isAcquired {
				t.Cleanup(func() { assert.NoError(t, slot.Unlock()) })
				return
			}
		}
		time.Sleep(slotRetryDelay)
	}
}
