package httpapi

import (
	"log/slog"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// requestObserver logs and measures requests. It records the route's pattern and never the URL or a header,
// which can hold a token.
type requestObserver struct {
	logger    *slog.Logger
	durations *prometheus.HistogramVec
}

func newRequestObserver(logger *slog.Logger, registry prometheus.Registerer) requestObserver {
	return requestObserver{logger: logger, durations: promauto.With(registry).NewHistogramVec(prometheus.HistogramOpts{
		Name: "kilopost_http_request_duration_seconds",
		Help: "Duration of HTTP requests.",
	}, []string{"method", "route", "status"})}
}

func (o requestObserver) observeRequest(c fiber.Ctx) error {
	startedAt := time.Now()
	setCommonHeaders(c)
	err := c.Next()
	duration := time.Since(startedAt)

	status, level := c.Response().StatusCode(), slog.LevelDebug
	var outcome slog.Attr
	if err != nil {
		details := convertToDetails(err)
		status, level, outcome = details.Status, slog.LevelInfo, slog.Any("code", details.Code)
		if status >= fiber.StatusInternalServerError {
			level, outcome = slog.LevelError, slog.Any("error", err)
		}
	}

	method, route := c.Method(), c.Route().Path
	o.durations.WithLabelValues(method, route, strconv.Itoa(status)).Observe(duration.Seconds())
	o.logger.LogAttrs(c.Context(), level, "request", slog.String("method", method), slog.String("route", route),
		slog.Int("status", status), slog.Int64("durationMs", duration.Milliseconds()), outcome)
	return err
}

func (o requestObserver) logPanic(c fiber.Ctx, value any) {
	o.logger.Error("handler panicked", "route", c.Route().Path, "value", value, "stack", string(debug.Stack()))
}
