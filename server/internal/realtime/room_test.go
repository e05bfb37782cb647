package realtime_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/coder/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

func TestStatusChangeOnAnotherReplicaReachesTheDriver(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	phone := mustSubscribe(t, trip, trip.Driver)
	operator := trip.Server.NewReplica(t).MustLogIn(t, trip.Operator.User)

	trip.MustChangeStatus(t, operator, apitypes.DeliveryStatusDelayed)

	assert.Equal(t, trip.ListUpdates(t, trip.EventCursor).Events, []apitypes.DeliveryEvent{phone.readEvent(t), phone.readEvent(t)})
}

func TestReplayContinuesIntoLiveEventsWithoutGapOrDuplicate(t *testing.T) {
	t.Parallel()
	const storedCount, liveCount = 110, 30
	trip := apitest.NewServer(t).MustStartDelivery(t)
	sendMessages(t, trip, storedCount, "Stored")
	var writer sync.WaitGroup
	defer writer.Wait()

	writer.Go(func() { sendMessages(t, trip, liveCount, "Live") })
	phone := mustSubscribe(t, trip, trip.Driver)

	for offset := range int64(storedCount + liveCount) {
		require.Equal(t, trip.EventCursor+offset+1, phone.readEvent(t).Sequence)
	}
}

func TestSentMessageIsAcknowledgedAndReachesTheOtherSide(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	phone, desk := mustSubscribe(t, trip, trip.Driver), mustSubscribe(t, trip, trip.Operator)

	ack := phone.sendRequest(t, "message:send", apitypes.SocketMessageSend{ClientID: uuid.New(), Text: new("Loaded")})

	require.True(t, ack.Ok)
	assert.Equal(t, ack.Message, desk.readEvent(t).Message)
}

func TestMessageRetriedOverTheSocketIsNotStoredAgain(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	message := trip.MustSendMessage(t, trip.Driver, "Loaded")

	ack := mustConnect(t, trip.Server, trip.Driver).sendRequest(t, "message:send",
		apitypes.SocketMessageSend{DeliveryID: &trip.ID, ClientID: message.ClientID, Text: message.Text})

	assert.Equal(t, &message, ack.Message)
}

func TestDriverCanJoinOnlyTheirOwnRoom(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)

	phone := mustConnect(t, trip.Server, trip.Server.MustCreateDriver(t))

	assertRefused(t, phone.joinRoom(t, getRoomName(trip), nil), apitypes.ErrorCodeNotFound)
	assertRefused(t, phone.joinRoom(t, "fleet", nil), apitypes.ErrorCodeForbidden)
}

func TestReleaseClosesTheDriversRoom(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	phone := mustSubscribe(t, trip, trip.Driver)

	trip.MustRelease(t)

	received := phone.readFrame(t)
	assert.Equal(t, "room:closed", received.Event)
	closed := decodeData[apitypes.SocketRoomClosed](t, received)
	assert.Equal(t, new(apitypes.AssignmentEndReasonReleased), closed.Error.AssignmentEndReason)
}

func TestLeftRoomSendsNoMoreEvents(t *testing.T) {
	t.Parallel()
	left := apitest.NewServer(t).MustStartDelivery(t)
	joined, desk := left.Server.MustStartDelivery(t), mustSubscribe(t, left, left.Operator)
	require.True(t, desk.joinRoom(t, getRoomName(joined), nil).Ok)

	require.True(t, desk.sendRequest(t, "room:leave", apitypes.SocketRoomRequest{Room: getRoomName(left)}).Ok)
	sendMessages(t, left, 1, "Unseen")
	sendMessages(t, joined, 1, "Seen")

	assert.Equal(t, new("Seen"), desk.readEvent(t).Message.Text)
}

func TestFleetRoomAnnouncesANewDelivery(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	desk := mustSubscribeToFleet(t, server)

	created := server.MustCreateDelivery(t)

	assert.Equal(t, created.Code, desk.readEvent(t).Delivery.Code)
}

func TestSocketInBothRoomsGetsEachEventOnce(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	desk := mustSubscribe(t, trip, trip.Operator)
	require.True(t, desk.joinRoom(t, "fleet", nil).Ok)
	sendMessages(t, trip, 1, "Once")
	assert.Equal(t, trip.ID, desk.readEvent(t).DeliveryID)

	created := trip.Server.MustCreateDelivery(t)

	assert.Equal(t, created.ID, desk.readEvent(t).DeliveryID)
}

func TestRoomCatchesUpAfterTheListenerReconnects(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	phone := mustSubscribe(t, trip, trip.Driver)

	mustEndDatabaseConnections(t, trip.Server)
	require.Eventually(t, func() bool {
		return trip.ChangeStatus(t, trip.Operator, apitypes.DeliveryStatusDelayed).Status == http.StatusOK
	}, apitest.WaitTimeout, apitest.PollInterval)

	assert.Equal(t, trip.EventCursor+1, phone.readEvent(t).Sequence)
}

func TestFleetSocketClosesAfterTheListenerReconnects(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	desk := mustSubscribeToFleet(t, server)

	mustEndDatabaseConnections(t, server)

	desk.assertClosed(t, websocket.StatusTryAgainLater)
}

func sendMessages(t testing.TB, trip *apitest.Delivery, count int, text string) {
	t.Helper()
	for range count {
		trip.MustSendMessage(t, trip.Operator, text)
	}
}

// mustEndDatabaseConnections ends the other connections to the test's own database, as a PostgreSQL restart would.
func mustEndDatabaseConnections(t *testing.T, server *apitest.Server) {
	t.Helper()
	const statement = `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
		WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`
	require.NoError(t, server.DB.Exec(statement).Error)
}
