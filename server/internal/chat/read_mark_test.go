package chat_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

func TestReadMarkNeverMovesBack(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	first, second := trip.MustSendMessage(t, trip.Operator, "Gate 4"), trip.MustSendMessage(t, trip.Operator, "Gate 5")

	mustMarkRead(t, trip, trip.Driver, second.Sequence)
	mustMarkRead(t, trip, trip.Driver, first.Sequence)

	assert.Equal(t, second.Sequence, trip.Reload(t).DriverReadSequence)
}

func TestReadMarkCoversNoFutureMessage(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)

	mustMarkRead(t, trip, trip.Operator, 1_000_000)

	assert.Equal(t, trip.EventCursor, trip.Reload(t).OperatorReadSequence)
}

func TestUnreadCountIsTheDriversMessagesAfterTheOperatorsMark(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	read := trip.MustSendMessage(t, trip.Driver, "Loaded")
	trip.MustSendMessage(t, trip.Driver, "Leaving")
	trip.MustSendMessage(t, trip.Operator, "Thanks")

	mustMarkRead(t, trip, trip.Operator, read.Sequence)
	trip.MustSendMessage(t, trip.Driver, "On the motorway")

	row, err := trip.Server.Deliveries.Find(t.Context(), trip.Operator.Principal, trip.ID)
	require.NoError(t, err)
	assert.Equal(t, 2, row.UnreadMessageCount)
}

func TestFormerDriversReadMarkEndsAtTheRelease(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	seen := trip.MustSendMessage(t, trip.Operator, "A colleague takes over")
	trip.MustRelease(t)
	trip.AdvanceClock(time.Minute)

	mustMarkRead(t, trip, trip.Driver, trip.MustSendMessage(t, trip.Operator, "Welcome").Sequence)

	assert.Equal(t, seen.Sequence, trip.Reload(t).DriverReadSequence)
}

func mustMarkRead(t *testing.T, trip *apitest.Delivery, client *apitest.Client, sequence int64) {
	t.Helper()
	apitest.RequireSuccess(t, client.Post(t, trip.Path+"/read-marks", apitypes.ReadMarkCommand{Sequence: sequence}))
}
