package realtime

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"runtime/debug"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"
	"golang.org/x/time/rate"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
)

const (
	// maxFrameBytes fits a message of 2,000 code points, each escaped as a surrogate pair.
	maxFrameBytes   = 32 << 10
	framesPerSecond = 50
	frameBurst      = 200

	// pingInterval is below the 60 s after which proxies commonly close an idle connection.
	pingInterval = 45 * time.Second
	readTimeout  = 2 * time.Minute
	writeTimeout = 10 * time.Second
	closeTimeout = time.Second

	closeCodeUnauthorized = 4401
)

// closeError is the code and reason of a close frame.
type closeError struct {
	code   int
	reason string
}

func (e *closeError) Error() string {
	return e.reason
}

var (
	errUnauthorized     = &closeError{closeCodeUnauthorized, "token is missing, invalid, expired or revoked"}
	errHandshakeTimeout = &closeError{websocket.ClosePolicyViolation, "handshake timed out"}
	errRateExceeded     = &closeError{websocket.ClosePolicyViolation, "frame rate limit exceeded"}
	errMalformedFrame   = &closeError{websocket.CloseInvalidFramePayloadData, "frame is not {event, data, ackId?}"}
	errEventsMissed     = &closeError{websocket.CloseTryAgainLater, "fleet events were missed"}
	errInternal         = &closeError{websocket.CloseInternalServerErr, "unexpected server error"}
	errServerStopping   = &closeError{websocket.CloseGoingAway, "server is stopping"}
)

// NewHandler returns the handler of GET /ws.
func (h *Hub) NewHandler() fiber.Handler {
	// Returning at once leaves the socket open, and frees the HTTP request that opened it.
	startConnection := func(conn *websocket.Conn) { go h.serveConnection(conn) }
	upgrade := websocket.New(startConnection, websocket.Config{WriteBufferPool: &sync.Pool{}})
	return func(c fiber.Ctx) error {
		if origin := c.Get(fiber.HeaderOrigin); !h.isAllowedOrigin(origin, c.Host()) {
			return apperror.New(apitypes.ErrorCodeForbidden, "origin %q is not in ALLOWED_ORIGINS", origin)
		}
		return upgrade(c)
	}
}

// isAllowedOrigin admits phones, which send no Origin or the server's own, the desk, and the configured origins.
func (h *Hub) isAllowedOrigin(origin, host string) bool {
	parsed, err := url.Parse(origin)
	return origin == "" || (err == nil && strings.EqualFold(parsed.Host, host)) ||
		slices.ContainsFunc(h.options.AllowedOrigins, func(allowed string) bool { return strings.EqualFold(allowed, origin) })
}

// serveConnection runs on the socket's only writing goroutine, and starts its only reading one.
func (h *Hub) serveConnection(conn *websocket.Conn) {
	ctx, cancel := context.WithCancelCause(context.Background())
	defer cancel(errServerStopping)
	defer h.recoverPanic(cancel)
	// Closing from another goroutine also interrupts a blocked read or write.
	context.AfterFunc(ctx, func() { h.closeConnection(conn, context.Cause(ctx)) })

	current := newSession(h, conn, cancel)
	if !h.addSession(current) {
		return
	}
	defer h.removeSession(current)

	frames := make(chan []byte)
	go func() { cancel(h.readFrames(ctx, conn, frames)) }()
	cancel(current.serve(ctx, frames))
}

func (h *Hub) recoverPanic(cancel context.CancelCauseFunc) {
	if value := recover(); value != nil {
		h.options.Logger.Error("socket panicked", "panic", value, "stack", string(debug.Stack()))
		cancel(errInternal)
	}
}

func (h *Hub) readFrames(ctx context.Context, conn *websocket.Conn, frames chan<- []byte) error {
	limiter := rate.NewLimiter(framesPerSecond, frameBurst)
	admitFrame := func(string) error {
		if !limiter.AllowN(h.options.Clock.Now(), 1) {
			return errRateExceeded
		}
		return conn.SetReadDeadline(time.Now().Add(readTimeout))
	}
	sendPong := conn.PingHandler()
	conn.SetPingHandler(func(payload string) error { return errors.Join(admitFrame(payload), sendPong(payload)) })
	conn.SetPongHandler(admitFrame)
	conn.SetReadLimit(maxFrameBytes)
	for {
		_, content, err := conn.ReadMessage()
		if err != nil {
			return fmt.Errorf("read frame: %w", err)
		}
		if err := admitFrame(""); err != nil {
			return err
		}
		select {
		case frames <- content:
		case <-ctx.Done():
			return ctx.Err()
		}
	}
}

func (h *Hub) closeConnection(conn *websocket.Conn, cause error) {
	var writeErr error
	if closing, ok := errors.AsType[*closeError](cause); ok {
		message := websocket.FormatCloseMessage(closing.code, closing.reason)
		writeErr = conn.WriteControl(websocket.CloseMessage, message, time.Now().Add(closeTimeout))
	}
	h.options.Logger.Debug("socket closed", "cause", cause, "error", errors.Join(writeErr, conn.Close()))
}

// writeMessage fails after writeTimeout, which drops a client that has stopped reading.
func writeMessage(conn *websocket.Conn, messageType int, content []byte) error {
	if err := conn.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return fmt.Errorf("set write deadline: %w", err)
	}
	if err := conn.WriteMessage(messageType, content); err != nil {
		return fmt.Errorf("write frame of %d bytes: %w", len(content), err)
	}
	return nil
}
