package application

import (
	"context"
	"database/sql"
	"fmt"
	"net"
	"net/http"
	"net/http/pprof"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"kilopost/server/internal/realtime"
)

const metricsReadTimeout = 10 * time.Second

func newMetricsRegistry(pool *sql.DB, hub *realtime.Hub) *prometheus.Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "kilopost"),
		prometheus.NewGaugeFunc(
			prometheus.GaugeOpts{Name: "kilopost_open_sockets", Help: "Number of open WebSocket connections."},
			func() float64 { return float64(hub.CountConnections()) }),
	)
	return registry
}

// ServeMetrics serves Prometheus metrics and Go profiles, without authentication, until ctx ends.
func (a *Application) ServeMetrics(ctx context.Context, listener net.Listener) error {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(a.registry, promhttp.HandlerOpts{}))
	mux.HandleFunc("GET /debug/pprof/", pprof.Index)
	mux.HandleFunc("GET /debug/pprof/profile", pprof.Profile)
	server := &http.Server{Handler: mux, ReadHeaderTimeout: metricsReadTimeout}

	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	select {
	case err := <-serveResult:
		return fmt.Errorf("serve metrics: %w", err)
	case <-ctx.Done():
		return server.Close()
	}
}
