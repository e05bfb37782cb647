package chat_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

func TestHistoryIsPagedNewestFirst(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	question := trip.MustSendMessage(t, trip.Operator, "When do you arrive?")
	answer := mustPostMessage(t, trip, apitypes.MessageCommand{PhraseKey: new(apitypes.PhraseKeyTrafficJam)})

	first := listMessages(t, trip, "?limit=1")
	second := listMessages(t, trip, "?limit=1&cursor="+*first.NextCursor)

	assert.Equal(t, []apitypes.ChatMessage{answer}, first.Items)
	assert.Equal(t, apitypes.ChatMessagePage{Items: []apitypes.ChatMessage{question}}, second)
}

func TestConcurrentRetriesStoreOneMessage(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	command := apitypes.MessageCommand{ClientID: uuid.New(), Text: new("Loaded")}

	var retries sync.WaitGroup
	for range 4 {
		retries.Go(func() { assert.Equal(t, http.StatusOK, trip.Driver.Post(t, trip.Path+"/messages", command).Status) })
	}
	retries.Wait()

	assert.Len(t, listMessages(t, trip, "").Items, 1)
}

func TestTextLimitCountsCodePoints(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	longestText := strings.Repeat("🚚", 2000)

	assert.Equal(t, &longestText, trip.MustSendMessage(t, trip.Driver, longestText).Text)
	apitest.RequireError(t, postMessage(t, trip, trip.Driver, apitypes.MessageCommand{Text: new(longestText + "!")}),
		apitypes.ErrorCodeMessageTooLong)
}

func TestBlankMessageIsRefused(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)

	response := postMessage(t, trip, trip.Driver, apitypes.MessageCommand{Text: new(" \n")})

	apitest.RequireError(t, response, apitypes.ErrorCodeMessageEmpty)
}

func TestImageOfAnotherDeliveryIsRefused(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	foreignURL := trip.Operator.MustUploadPhoto(t, trip.Server.MustCreateDelivery(t).ID).URL

	response := postMessage(t, trip, trip.Driver, apitypes.MessageCommand{ImageURL: &foreignURL})

	apitest.RequireError(t, response, apitypes.ErrorCodePhotoURLInvalid)
}

func TestChatIsReadOnlyAfterTheDriverUnloaded(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	trip.MustChangeStatus(t, trip.Driver, apitypes.DeliveryStatusUnloaded)
	command := apitypes.MessageCommand{Text: new("One more"), OccurredAt: new(trip.AdvanceClock(time.Minute))}

	for _, client := range []*apitest.Client{trip.Driver, trip.Operator} {
		apitest.RequireError(t, postMessage(t, trip, client, command), apitypes.ErrorCodeDeliveryEnded)
	}
}

func TestPhotoTakenWithoutSignalAfterTheOperatorUnloadedArrivesLate(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	trip.MustChangeStatus(t, trip.Operator, apitypes.DeliveryStatusUnloaded)
	takenAt := trip.AdvanceClock(10 * time.Minute)
	trip.AdvanceClock(2 * time.Hour)

	imageURL := trip.Driver.MustUploadPhoto(t, trip.ID).URL
	message := mustPostMessage(t, trip, apitypes.MessageCommand{ImageURL: &imageURL, OccurredAt: &takenAt})

	assert.True(t, message.Late)
	assert.Equal(t, takenAt, message.OccurredAt)
}

func TestFormerDriversQueuedMessageArrivesLate(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	trip.MustRelease(t)
	trip.AdvanceClock(10 * 24 * time.Hour)

	assert.True(t, mustPostMessage(t, trip, apitypes.MessageCommand{Text: new("Ill"), OccurredAt: trip.StartedAt}).Late)
}

func TestFormerDriverCannotWriteNewMessages(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	trip.MustRelease(t)

	for _, occurredAt := range []*time.Time{nil, new(trip.AdvanceClock(8 * 24 * time.Hour))} {
		response := postMessage(t, trip, trip.Driver, apitypes.MessageCommand{Text: new("Hello"), OccurredAt: occurredAt})

		apitest.RequireError(t, response, apitypes.ErrorCodeAssignmentEnded)
	}
}

func postMessage(t *testing.T, trip *apitest.Delivery, client *apitest.Client, command apitypes.MessageCommand) apitest.Response {
	t.Helper()
	command.ClientID = uuid.New()
	return client.Post(t, trip.Path+"/messages", command)
}

func mustPostMessage(t *testing.T, trip *apitest.Delivery, command apitypes.MessageCommand) apitypes.ChatMessage {
	t.Helper()
	return apitest.Decode[apitypes.ChatMessage](t, postMessage(t, trip, trip.Driver, command))
}

func listMessages(t *testing.T, trip *apitest.Delivery, query string) apitypes.ChatMessagePage {
	t.Helper()
	return apitest.Decode[apitypes.ChatMessagePage](t, trip.Operator.Get(t, trip.Path+"/messages"+query))
}
