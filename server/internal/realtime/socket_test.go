package realtime_test

import (
	"context"
	"encoding/json"
	"net/http"
	"testing"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

const closeCodeUnauthorized websocket.StatusCode = 4401

type frame struct {
	Event string          `json:"event"`
	Data  json.RawMessage `json:"data"`
	AckID any             `json:"ackId,omitempty"`
}

// socket is a test's end of a WebSocket.
type socket struct {
	conn *websocket.Conn
	// unread holds the frames that arrived while an ack was awaited.
	unread []frame
}

func dialSocket(t testing.TB, server *apitest.Server, header http.Header) (*socket, error) {
	t.Helper()
	conn, response, err := websocket.Dial(t.Context(), server.URL+"/ws", &websocket.DialOptions{HTTPHeader: header})
	if response != nil && response.Body != nil {
		require.NoError(t, response.Body.Close())
	}
	if err == nil {
		t.Cleanup(func() { _ = conn.CloseNow() })
	}
	return &socket{conn: conn}, err
}

func mustDial(t testing.TB, server *apitest.Server) *socket {
	t.Helper()
	opened, err := dialSocket(t, server, nil)
	require.NoError(t, err)
	return opened
}

func mustConnect(t testing.TB, server *apitest.Server, client *apitest.Client) *socket {
	t.Helper()
	opened := mustDial(t, server)
	require.Nil(t, opened.sendHandshake(t, client.GetAccessToken(t)).Error)
	return opened
}

// mustSubscribe connects client, and joins the delivery's room from the end of its set-up.
func mustSubscribe(t testing.TB, trip *apitest.Delivery, client *apitest.Client) *socket {
	t.Helper()
	opened := mustConnect(t, trip.Server, client)
	require.Nil(t, opened.joinRoom(t, getRoomName(trip), &trip.EventCursor).Error)
	return opened
}

func mustSubscribeToFleet(t testing.TB, server *apitest.Server) *socket {
	t.Helper()
	opened := mustConnect(t, server, server.MustCreateOperator(t))
	require.Nil(t, opened.joinRoom(t, "fleet", nil).Error)
	return opened
}

func getRoomName(trip *apitest.Delivery) string {
	return "delivery:" + trip.ID.String()
}

func (s *socket) sendHandshake(t testing.TB, token string) apitypes.SocketAck {
	t.Helper()
	var handshake apitypes.SocketHandshake
	handshake.Auth.Token = token
	return s.sendRequest(t, "handshake", handshake)
}

func (s *socket) joinRoom(t testing.TB, room string, since *int64) apitypes.SocketAck {
	t.Helper()
	return s.sendRequest(t, "room:join", apitypes.SocketRoomRequest{Room: room, Since: since})
}

func (s *socket) sendRequest(t testing.TB, event string, data any) apitypes.SocketAck {
	t.Helper()
	ack, err := s.exchangeFrames(t.Context(), event, data)
	require.NoError(t, err)
	return decodeData[apitypes.SocketAck](t, ack)
}

// exchangeFrames sends a request, and returns the frame that acknowledges it.
func (s *socket) exchangeFrames(ctx context.Context, event string, data any) (frame, error) {
	ackID := uuid.NewString()
	if err := wsjson.Write(ctx, s.conn, map[string]any{"event": event, "data": data, "ackId": ackID}); err != nil {
		return frame{}, err
	}
	for {
		received, err := s.receiveFrame(ctx)
		if err != nil || received.AckID == ackID {
			return received, err
		}
		s.unread = append(s.unread, received)
	}
}

func (s *socket) receiveFrame(ctx context.Context) (frame, error) {
	ctx, cancel := context.WithTimeout(ctx, apitest.WaitTimeout)
	defer cancel()
	var received frame
	err := wsjson.Read(ctx, s.conn, &received)
	return received, err
}

func (s *socket) readFrame(t testing.TB) frame {
	t.Helper()
	if len(s.unread) == 0 {
		received, err := s.receiveFrame(t.Context())
		require.NoError(t, err)
		return received
	}
	received := s.unread[0]
	s.unread = s.unread[1:]
	return received
}

func (s *socket) readEvent(t testing.TB) apitypes.DeliveryEvent {
	t.Helper()
	received := s.readFrame(t)
	event := decodeData[apitypes.DeliveryEvent](t, received)
	require.Equal(t, received.Event, string(event.Event))
	return event
}

// assertClosed expects the close frame next.
func (s *socket) assertClosed(t testing.TB, expectedCode websocket.StatusCode) {
	t.Helper()
	_, err := s.receiveFrame(t.Context())
	assert.Equal(t, expectedCode, websocket.CloseStatus(err), "read error: %v", err)
}

func assertRefused(t testing.TB, ack apitypes.SocketAck, expectedCode apitypes.ErrorCode) {
	t.Helper()
	require.NotNil(t, ack.Error)
	assert.Equal(t, expectedCode, ack.Error.Code, ack.Error.Detail)
}

func decodeData[Data any](t testing.TB, received frame) Data {
	t.Helper()
	var data Data
	require.NoError(t, json.Unmarshal(received.Data, &data))
	return data
}
