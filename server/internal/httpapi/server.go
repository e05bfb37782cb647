package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/compress"
	"github.com/gofiber/fiber/v3/middleware/cors"
	recoverer "github.com/gofiber/fiber/v3/middleware/recover"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/segmentio/encoding/json"

	"kilopost/server/api"
)

const (
	apiVersionHeader = "Kilopost-Api"
	apiVersion       = "1"

	readTimeout = 30 * time.Second
	// transferTimeout covers a photo or a report on a slow mobile connection.
	transferTimeout = 5 * time.Minute
	// idleTimeout exceeds the phone's 60 s sending interval, so that one connection serves a whole trip.
	idleTimeout       = 90 * time.Second
	shutdownTimeout   = 10 * time.Second
	maxHeaderBytes    = 8 << 10
	preflightLifetime = 2 * time.Hour
)

// Server is the HTTP server of the API, the socket and the desk.
type Server struct {
	app    *fiber.App
	logger *slog.Logger
}

// NewServer registers the middleware and every route.
func NewServer(handlers *Handlers, logger *slog.Logger, registry prometheus.Registerer) (*Server, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	observer := newRequestObserver(logger, registry)
	app := fiber.New(fiber.Config{
		Immutable:     true,
		CaseSensitive: true,
		ErrorHandler:  writeError,
		JSONDecoder:   decodeJSON,

		ReadTimeout:    readTimeout,
		WriteTimeout:   transferTimeout,
		IdleTimeout:    idleTimeout,
		ReadBufferSize: maxHeaderBytes,
		// Each truck keeps a connection open and idle, which then holds no buffers.
		ReduceMemoryUsage: true,
		// Streaming defers a body until its sender is authorized and the operation's own limit is known.
		StreamRequestBody: true,
		BodyLimit:         defaultBodyLimit.maxBytes,

		TrustProxy:         true,
		TrustProxyConfig:   fiber.TrustProxyConfig{Proxies: handlers.Config.TrustedProxies},
		ProxyHeader:        fiber.HeaderXForwardedFor,
		EnableIPValidation: true,
	})

	app.Use(observer.observeRequest, discardUnreadBody)
	app.Use(recoverer.New(recoverer.Config{EnableStackTrace: true, StackTraceHandler: observer.logPanic}))
	if origins := handlers.Config.AllowedOrigins; len(origins) > 0 {
		app.Use(cors.New(cors.Config{
			AllowOrigins:     origins,
			AllowCredentials: true,
			ExposeHeaders:    []string{fiber.HeaderDate, apiVersionHeader, fiber.HeaderContentDisposition},
			MaxAge:           int(preflightLifetime.Seconds()),
		}))
	}
	app.Get("/ws", handlers.Hub.NewHandler())
	app.Use(compress.New(compress.Config{Level: compress.LevelBestSpeed, Next: isPDFRequest}))

	router := contractRouter{Router: app, contract: contract, handlers: handlers, bodyBudget: newBodyBudget()}
	RegisterHandlers(router, NewStrictHandler(handlers, nil))
	return &Server{app: app, logger: logger}, mountDesk(app, handlers.Config)
}

// Serve answers requests until ctx ends, and then gives running requests shutdownTimeout to finish.
func (s *Server) Serve(ctx context.Context, listener net.Listener) error {
	serveResult := make(chan error, 1)
	go func() { serveResult <- s.app.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) }()
	select {
	case err := <-serveResult:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	if err := s.app.ShutdownWithTimeout(shutdownTimeout); err != nil {
		s.logger.Warn("shutdown left connections open", "error", err)
	}
	return nil
}

// decodeJSON matches member names case-sensitively, as the contract's validator does and encoding/json does not.
func decodeJSON(body []byte, target any) error {
	remainder, err := json.Parse(body, target, json.DontMatchCaseInsensitiveStructFields)
	if err == nil && len(remainder) > 0 {
		return fmt.Errorf("body has %d bytes after its JSON value", len(remainder))
	}
	return err
}

// isPDFRequest exempts reports from compression, because their content is already compressed.
func isPDFRequest(c fiber.Ctx) bool {
	return strings.HasSuffix(c.Path(), ".pdf")
}

func setCommonHeaders(c fiber.Ctx) {
	c.Set(apiVersionHeader, apiVersion)
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
}
