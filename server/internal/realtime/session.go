package realtime

import (
	"context"
	"net/http"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
)

const (
	// handshakeTimeout lets a phone refresh its token after it has connected.
	handshakeTimeout = 15 * time.Second
	queryTimeout     = 10 * time.Second
)

// session is the state of one socket. Other goroutines use only cancel and staleRooms.
type session struct {
	hub        *Hub
	conn       *websocket.Conn
	cancel     context.CancelCauseFunc
	staleRooms *workQueue[uuid.UUID]

	// principal is nil before the handshake.
	principal *account.Principal
	// deadline closes the socket when the handshake is overdue and, after it, when the token expires.
	deadline     clockwork.Timer
	stopWatching func()
	// cursors holds the sequence of the last sent event for each joined delivery room.
	cursors     map[uuid.UUID]int64
	fleetFrames <-chan []fleetFrame
}

func newSession(hub *Hub, conn *websocket.Conn, cancel context.CancelCauseFunc) *session {
	return &session{
		hub: hub, conn: conn, cancel: cancel,
		staleRooms: newWorkQueue[uuid.UUID](), stopWatching: func() {}, cursors: map[uuid.UUID]int64{},
	}
}

// serve handles frames and sends events. It returns the reason to close the socket.
func (s *session) serve(ctx context.Context, frames <-chan []byte) (err error) {
	s.closeAfter(handshakeTimeout, errHandshakeTimeout)
	pings := s.hub.options.Clock.NewTicker(pingInterval)
	defer func() {
		pings.Stop()
		s.deadline.Stop()
		s.stopWatching()
	}()
	for err == nil && ctx.Err() == nil {
		select {
		case content := <-frames:
			err = s.handleFrame(ctx, content)
		case <-s.staleRooms.ready:
			err = s.sendRoomEvents(ctx)
		case batch := <-s.fleetFrames:
			err = s.sendFleetEvents(batch)
		case <-pings.Chan():
			err = writeMessage(s.conn, websocket.PingMessage, nil)
		case <-ctx.Done():
		}
	}
	return err
}

func (s *session) closeAfter(delay time.Duration, reason error) {
	s.deadline = s.hub.options.Clock.AfterFunc(delay, func() { s.cancel(reason) })
}

func (s *session) handleFrame(ctx context.Context, content []byte) error {
	frame, err := parseFrame(content)
	if err != nil {
		return err
	}
	ack := s.processRequest(ctx, frame)
	if frame.AckID != nil {
		if err := s.writeFrame(serverFrame{Event: eventAck, Data: ack, AckID: frame.AckID}); err != nil {
			return err
		}
	}
	if ack.Error != nil && ack.Error.Code == apitypes.ErrorCodeUnauthorized {
		return errUnauthorized
	}
	return nil
}

func (s *session) processRequest(ctx context.Context, frame clientFrame) apitypes.SocketAck {
	requestCtx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	message, err := s.dispatchRequest(requestCtx, frame)
	if err == nil {
		return apitypes.SocketAck{Ok: true, Message: message}
	}
	details := apperror.ToDetails(err)
	if details.Status >= http.StatusInternalServerError && ctx.Err() == nil {
		s.hub.options.Logger.Error("socket request failed", "event", frame.Event, "error", err)
	}
	return apitypes.SocketAck{Error: &details}
}

func (s *session) writeFrame(frame serverFrame) error {
	content, err := encodeFrame(frame)
	if err != nil {
		return err
	}
	return writeMessage(s.conn, websocket.TextMessage, content)
}
