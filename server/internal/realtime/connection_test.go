package realtime_test

import (
	"context"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/config"
)

func TestInvalidTokenClosesTheSocket(t *testing.T) {
	t.Parallel()
	phone := mustDial(t, apitest.NewServer(t))

	assertRefused(t, phone.sendHandshake(t, "invalid"), apitypes.ErrorCodeUnauthorized)

	phone.assertClosed(t, closeCodeUnauthorized)
}

func TestRequestBeforeTheHandshakeClosesTheSocket(t *testing.T) {
	t.Parallel()
	phone := mustDial(t, apitest.NewServer(t))

	assertRefused(t, phone.joinRoom(t, "fleet", nil), apitypes.ErrorCodeUnauthorized)

	phone.assertClosed(t, closeCodeUnauthorized)
}

func TestSocketWithoutAHandshakeTimesOut(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone := mustDial(t, server)
	waitForConnectionCount(t, server, 1)

	require.Eventually(t, func() bool {
		server.Clock.Advance(15 * time.Second)
		return server.Hub.CountConnections() == 0
	}, apitest.WaitTimeout, apitest.PollInterval)

	_, err := phone.receiveFrame(t.Context())
	require.Error(t, err)
	assert.NotErrorIs(t, err, context.DeadlineExceeded)
}

func TestSocketClosesWhenItsTokenExpires(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver := server.MustCreateDriver(t)
	server.Clock.Advance(account.AccessTokenLifetime - time.Second)
	phone := mustConnect(t, server, driver)

	server.Clock.Advance(time.Second)

	phone.assertClosed(t, closeCodeUnauthorized)
}

func TestSocketAnswersPingsUntilItsTokenExpires(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone := mustConnect(t, server, server.MustCreateDriver(t))

	server.Clock.Advance(account.AccessTokenLifetime - time.Second)

	assert.True(t, phone.sendRequest(t, "ping", nil).Ok)
}

func TestDeactivationOnAnotherReplicaClosesTheSocket(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver := server.MustCreateDriver(t)
	phone := mustConnect(t, server.NewReplica(t), driver)

	apitest.RequireSuccess(t, server.MustCreateOperator(t).Post(t, "/users/"+driver.User.ID.String()+"/deactivate", nil))

	phone.assertClosed(t, closeCodeUnauthorized)
}

func TestOnlyKnownOriginsConnect(t *testing.T) {
	t.Parallel()
	const previewOrigin = "https://preview.example"
	server := apitest.NewServer(t, func(settings *config.Config) { settings.AllowedOrigins = []string{previewOrigin} })

	for _, origin := range []string{"", server.URL, apitest.PublicURL, previewOrigin} {
		_, err := dialSocket(t, server, http.Header{"Origin": {origin}})
		require.NoError(t, err, origin)
	}
	for _, origin := range []string{"null", "https://other.example", previewOrigin + ".org"} {
		_, err := dialSocket(t, server, http.Header{"Origin": {origin}})
		require.ErrorContains(t, err, "403", origin)
	}
}

func TestFrameRateAboveTheLimitClosesTheSocket(t *testing.T) {
	t.Parallel()
	const frameBurst = 200
	server := apitest.NewServer(t)
	phone := mustConnect(t, server, server.MustCreateDriver(t))
	for range frameBurst - 1 {
		require.True(t, phone.sendRequest(t, "ping", nil).Ok)
	}

	_, err := phone.exchangeFrames(t.Context(), "ping", nil)

	assert.Equal(t, websocket.StatusPolicyViolation, websocket.CloseStatus(err))
}

func TestClientThatNeverReadsIsDroppedWithoutBlockingOthers(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	// Each edit appends an event of 1.5 MB, so that their replay exceeds the buffers of a loopback connection.
	point := apitypes.PointInput{Name: "Dock", Type: apitypes.PointTypeTask, Note: new(strings.Repeat("€", 1000))}
	for range 8 {
		update := apitypes.DeliveryUpdate{Points: new(slices.Repeat([]apitypes.PointInput{point}, 500))}
		require.NoError(t, trip.Server.Deliveries.Update(t.Context(), trip.Operator.Principal, trip.ID, update))
	}
	desk := mustConnect(t, trip.Server, trip.Operator)
	require.True(t, desk.joinRoom(t, getRoomName(trip), nil).Ok)

	mustSubscribe(t, trip, trip.Driver)
	sendMessages(t, trip, 1, "Still delivered")

	assert.Equal(t, new("Still delivered"), desk.readEvent(t).Message.Text)
	waitForConnectionCount(t, trip.Server, 1)
}

func waitForConnectionCount(t *testing.T, server *apitest.Server, expectedCount int) {
	t.Helper()
	require.Eventually(t, func() bool { return server.Hub.CountConnections() == expectedCount },
		apitest.WaitTimeout, apitest.PollInterval)
}
