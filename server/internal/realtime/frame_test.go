package realtime_test

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"
	"testing"

	"github.com/coder/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

const clientIDField = `"clientId":"3f0e1c52-7d0b-4c55-9a39-0d6f1f3b8a11"`

func TestInvalidDataIsRefusedInTheAck(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	phone := mustSubscribe(t, trip, trip.Driver)

	for _, data := range []string{
		`null`,
		`{"text":"No client ID"}`,
		`{` + clientIDField + `,"phraseKey":"unknown"}`,
		`{` + clientIDField + `,"text":"\u0000"}`,
		`{` + clientIDField + `,"text":"Nested","extra":` + strings.Repeat("[", 5000) + strings.Repeat("]", 5000) + `}`,
	} {
		assertRefused(t, phone.sendRequest(t, "message:send", json.RawMessage(data)), apitypes.ErrorCodeInvalidRequest)
	}
}

func TestUnreadableFrameClosesTheSocket(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for content, expectedCode := range map[string]websocket.StatusCode{
		"<html>":                      websocket.StatusInvalidFramePayloadData,
		`{"data":{}}`:                 websocket.StatusInvalidFramePayloadData,
		strings.Repeat("a", 32<<10+1): websocket.StatusMessageTooBig,
	} {
		phone := mustDial(t, server)

		// The write can fail, because the server closes as soon as it has read an excessive length.
		_ = phone.conn.Write(t.Context(), websocket.MessageText, []byte(content))

		phone.assertClosed(t, expectedCode)
	}
}

// FuzzFrame checks that any frame leaves the socket usable, or closes it as unreadable, without a server error.
func FuzzFrame(f *testing.F) {
	for _, seed := range []string{
		`{"event":"ping","ackId":1}`,
		`{"event":"handshake","data":{"auth":{"token":""}},"ackId":"a"}`,
		`{"event":"room:join","data":{"room":"delivery:ID","since":0},"ackId":2}`,
		`{"event":"room:join","data":{"room":"delivery:ID","since":9223372036854775807}}`,
		`{"event":"room:leave","data":{"room":"fleet"},"ackId":null}`,
		`{"event":"message:send","data":{` + clientIDField + `,"text":"\ud83d","occurredAt":"1000-01-01T00:00:00+23:59"}}`,
		`{"event":"message:send","data":{` + clientIDField + `,"deliveryId":"ID","imageUrl":"/deliveries/ID/photos/1"}}`,
		"{\"event\":\"ping\",\"ackId\":\"\xff\"}",
		strings.Repeat(`{"data":`, 3000),
	} {
		f.Add(seed)
	}
	trip := apitest.NewServer(f).MustStartDelivery(f)

	f.Fuzz(func(t *testing.T, content string) {
		phone := mustConnect(t, trip.Server, trip.Driver)
		require.True(t, phone.joinRoom(t, getRoomName(trip), nil).Ok)
		replacer := strings.NewReplacer("ID", trip.ID.String(), clientIDField, fmt.Sprintf(`"clientId":%q`, uuid.NewString()))

		err := phone.conn.Write(t.Context(), websocket.MessageText, []byte(replacer.Replace(content)))
		if err == nil {
			_, err = phone.exchangeFrames(t.Context(), "ping", nil)
		}

		require.NotErrorIs(t, err, context.DeadlineExceeded)
		assert.NotContains(t, trip.Server.Log.String(), "level=ERROR")
	})
}
