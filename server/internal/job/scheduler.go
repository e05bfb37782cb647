// Package job runs the server's background work: periodic jobs on cron and mail tasks on asynq.
package job

import (
	"context"
	"log/slog"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/robfig/cron/v3"
)

// runTimeout ends a stalled run, which would otherwise make cron skip every later one.
const runTimeout = 5 * time.Minute

// Periodic is work that repeats. Every replica runs it, so Run must be safe to run concurrently.
type Periodic struct {
	Name     string
	Interval time.Duration
	Run      func(context.Context) error
}

// Scheduler runs periodic jobs.
type Scheduler struct {
	jobs      []Periodic
	logger    *slog.Logger
	durations *prometheus.HistogramVec
}

// NewScheduler returns a scheduler that reports each run to registry.
func NewScheduler(jobs []Periodic, logger *slog.Logger, registry prometheus.Registerer) *Scheduler {
	durations := promauto.With(registry).NewHistogramVec(prometheus.HistogramOpts{
		Name: "kilopost_job_duration_seconds",
		Help: "Duration of the runs of periodic jobs.",
	}, []string{"name", "result"})
	return &Scheduler{jobs: jobs, logger: logger, durations: durations}
}

// Run schedules the jobs until ctx ends, and then waits for those that are running.
func (s *Scheduler) Run(ctx context.Context) {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(s.logger.Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	for _, periodic := range s.jobs {
		scheduler.Schedule(cron.Every(periodic.Interval), cron.FuncJob(func() { s.runJob(ctx, periodic) }))
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}

func (s *Scheduler) runJob(ctx context.Context, periodic Periodic) {
	runCtx, cancel := context.WithTimeout(ctx, runTimeout)
	defer cancel()

	startedAt := time.Now()
	result := "success"
	if err := periodic.Run(runCtx); err != nil && ctx.Err() == nil {
		result = "failure"
		s.logger.Error("job failed", "name", periodic.Name, "error", err)
	}
	s.durations.WithLabelValues(periodic.Name, result).Observe(time.Since(startedAt).Seconds())
}
