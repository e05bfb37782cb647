package delivery_test

import (
	"math"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

func TestPollerMissesNoEventOfConcurrentWriters(t *testing.T) {
	t.Parallel()
	const writerCount, messagesPerWriter = 8, 15
	trip := apitest.NewServer(t).MustStartDelivery(t)
	clients := []*apitest.Client{trip.Driver, trip.Server.NewReplica(t).MustLogIn(t, trip.Operator.User)}
	var writers sync.WaitGroup
	defer writers.Wait()
	for writerIndex := range writerCount {
		writers.Go(func() {
			for range messagesPerWriter {
				trip.MustSendMessage(t, clients[writerIndex%len(clients)], "Update")
			}
		})
	}

	receivedCount := int64(0)
	for cursor := trip.EventCursor; cursor < trip.EventCursor+writerCount*messagesPerWriter && !t.Failed(); {
		updates := trip.ListUpdates(t, cursor)
		for _, event := range updates.Events {
			receivedCount++
			require.Equal(t, trip.EventCursor+receivedCount, event.Sequence)
		}
		cursor = updates.NextCursor
	}

	assert.EqualValues(t, writerCount*messagesPerWriter, receivedCount)
}

func TestUpdatesArePaged(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	for range 101 {
		apitest.RequireSuccess(t, recordAlert(t, trip, apitypes.AlertCommand{Type: apitypes.AlertTypeWeather}))
	}

	first := trip.ListUpdates(t, trip.EventCursor)
	second := trip.ListUpdates(t, first.NextCursor)

	assert.Equal(t, []int{100, 1}, []int{len(first.Events), len(second.Events)})
	assert.Equal(t, []bool{true, false}, []bool{first.HasMore, second.HasMore})
}

func TestCursorAheadOfTheLogIsResetToItsEnd(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)

	assert.Equal(t, trip.EventCursor, trip.ListUpdates(t, math.MaxInt32).NextCursor)
}
