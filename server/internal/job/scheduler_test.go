package job_test

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/assert"

	"kilopost/server/internal/job"
)

// countRuns schedules run each minute of virtual time until duration has passed.
func countRuns(t *testing.T, duration time.Duration, run func(context.Context) error) int {
	t.Helper()
	var runCount atomic.Int32
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithTimeout(t.Context(), duration+time.Second)
		defer cancel()
		periodic := job.Periodic{Name: "test", Interval: time.Minute, Run: func(ctx context.Context) error {
			runCount.Add(1)
			return run(ctx)
		}}
		job.NewScheduler([]job.Periodic{periodic}, slog.New(slog.DiscardHandler), prometheus.NewRegistry()).Run(ctx)
	})
	return int(runCount.Load())
}

func waitForCancellation(ctx context.Context) error {
	<-ctx.Done()
	return ctx.Err()
}

func TestJobRunsAgainAfterAnError(t *testing.T) {
	assert.Equal(t, 3, countRuns(t, 3*time.Minute, func(context.Context) error { return errors.New("job error") }))
}

func TestJobRunsAgainAfterAPanic(t *testing.T) {
	assert.Equal(t, 3, countRuns(t, 3*time.Minute, func(context.Context) error { panic("job panic") }))
}

func TestRunsOfOneJobDoNotOverlap(t *testing.T) {
	assert.Equal(t, 1, countRuns(t, 3*time.Minute, waitForCancellation))
}

func TestStalledRunTimesOut(t *testing.T) {
	assert.Equal(t, 2, countRuns(t, 8*time.Minute, waitForCancellation))
}
