package delivery_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

var interruptions = []apitypes.DeliveryStatus{
	apitypes.DeliveryStatusStopped, apitypes.DeliveryStatusDelayed,
	apitypes.DeliveryStatusProblem, apitypes.DeliveryStatusBorderCrossing,
}

func TestEachInterruptionLeadsToInTransitOrUnloaded(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, interruption := range interruptions {
		trip := server.MustStartDelivery(t)

		trip.MustChangeStatus(t, trip.Driver, interruption)
		trip.MustChangeStatus(t, trip.Operator, apitypes.DeliveryStatusInTransit)
		trip.MustChangeStatus(t, trip.Operator, interruption)
		unloading := trip.MustChangeStatus(t, trip.Driver, apitypes.DeliveryStatusUnloaded)

		assert.Equal(t, interruption, unloading.From)
	}
}

func TestOneInterruptionDoesNotLeadToAnother(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	trip.MustChangeStatus(t, trip.Driver, interruptions[0])

	for _, interruption := range interruptions[1:] {
		apitest.RequireError(t, trip.ChangeStatus(t, trip.Driver, interruption), apitypes.ErrorCodeStatusConflict)
	}
}

func TestUnloadedIsRefusedBeforeStart(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustCreateDelivery(t).MustJoin(t)

	response := trip.ChangeStatus(t, trip.Operator, apitypes.DeliveryStatusUnloaded)

	apitest.RequireError(t, response, apitypes.ErrorCodeStatusConflict)
}

func TestStartNeedsADriver(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustCreateDelivery(t)

	response := trip.ChangeStatus(t, trip.Operator, apitypes.DeliveryStatusInTransit)

	apitest.RequireError(t, response, apitypes.ErrorCodeDriverMissing)
}

func TestOnlyAnOperatorsChangeAlertsTheDriver(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)

	trip.MustChangeStatus(t, trip.Operator, apitypes.DeliveryStatusDelayed, withNote("Ramp is closed"))

	alerts := trip.ListAlerts(t)
	require.Len(t, alerts, 1)
	assert.Equal(t, apitypes.AlertParams{
		Status: new(apitypes.DeliveryStatusDelayed), By: new(apitypes.ActorOperator),
		ActorName: &trip.Operator.User.DisplayName, Note: new("Ramp is closed"),
	}, alerts[0].Params)
}

func TestRepeatedStatusSucceedsAndKeepsItsNote(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)

	repetition := trip.MustChangeStatus(t, trip.Driver, apitypes.DeliveryStatusInTransit, withNote("Refuelled"))

	assert.Equal(t, apitypes.StatusOutcomeRepeated, repetition.Outcome)
	assert.Equal(t, repetition, getLastStatusChange(t, trip))
}

func TestRepeatedStopReplacesItsReasonAndEndTime(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	trip.MustChangeStatus(t, trip.Driver, apitypes.DeliveryStatusStopped)
	restUntil := trip.CreatedAt.Add(9 * time.Hour)

	trip.MustChangeStatus(t, trip.Driver, apitypes.DeliveryStatusStopped, func(command *apitypes.StatusCommand) {
		command.StopReason, command.StopUntil = new(apitypes.StopReasonRest), &restUntil
	})

	resting := trip.Reload(t)
	assert.Equal(t, new(apitypes.StopReasonRest), resting.StopReason)
	assert.Equal(t, &restUntil, resting.StopUntil)
}

func TestRetryOfAnAppliedCommandReturnsTheFirstResult(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	command := apitypes.StatusCommand{ClientID: uuid.New(), To: apitypes.DeliveryStatusStopped}
	first := apitest.Decode[apitypes.StatusChange](t, trip.Driver.Post(t, trip.Path+"/status", command))
	trip.MustChangeStatus(t, trip.Operator, apitypes.DeliveryStatusInTransit)

	retry := apitest.Decode[apitypes.StatusChange](t, trip.Driver.Post(t, trip.Path+"/status", command))

	assert.Equal(t, first, retry)
	assert.Equal(t, apitypes.DeliveryStatusInTransit, trip.Reload(t).Status)
}

func TestRetryOfARejectedCommandStaysRejected(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	trip.MustChangeStatus(t, trip.Operator, apitypes.DeliveryStatusDelayed)
	command := apitypes.StatusCommand{ClientID: uuid.New(), To: apitypes.DeliveryStatusStopped}
	apitest.RequireError(t, trip.Driver.Post(t, trip.Path+"/status", command), apitypes.ErrorCodeStatusConflict)

	trip.MustChangeStatus(t, trip.Operator, apitypes.DeliveryStatusInTransit)

	apitest.RequireError(t, trip.Driver.Post(t, trip.Path+"/status", command), apitypes.ErrorCodeStatusConflict)
}

func TestQueuedProblemKeepsItsPhotoAfterTheOperatorUnloaded(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	trip.MustChangeStatus(t, trip.Operator, apitypes.DeliveryStatusUnloaded)
	photoURL := trip.Driver.MustUploadPhoto(t, trip.ID).URL

	response := trip.ChangeStatus(t, trip.Driver, apitypes.DeliveryStatusProblem,
		func(command *apitypes.StatusCommand) { command.PhotoURL = &photoURL })

	apitest.RequireError(t, response, apitypes.ErrorCodeStatusConflict)
	assert.Equal(t, apitypes.DeliveryStatusUnloaded, trip.Reload(t).Status)
	assert.Equal(t, &photoURL, getLastStatusChange(t, trip).PhotoURL)
}

func TestFormerDriversCommandKeepsItsNoteWithoutChangingTheStatus(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	trip.MustRelease(t)

	response := trip.ChangeStatus(t, trip.Driver, apitypes.DeliveryStatusProblem, withNote("Flat tyre"))

	apitest.RequireError(t, response, apitypes.ErrorCodeAssignmentEnded)
	assert.Equal(t, apitypes.DeliveryStatusInTransit, trip.Reload(t).Status)
	assert.Equal(t, apitypes.StatusOutcomeRejected, getLastStatusChange(t, trip).Outcome)
}

func TestDriverWhoLeftCannotAddANoteToTheTimeline(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustCreateDelivery(t).MustJoin(t)
	apitest.RequireSuccess(t, leaveDelivery(t, trip, uuid.New()))
	trip.AdvanceClock(time.Minute)

	response := trip.ChangeStatus(t, trip.Driver, apitypes.DeliveryStatusProblem, withNote("Flat tyre"))

	apitest.RequireError(t, response, apitypes.ErrorCodeAssignmentEnded)
	assert.Nil(t, getLastStatusChange(t, trip).Note)
}

func TestOccurredAtIsCappedAtTheServersTime(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	now := trip.AdvanceClock(time.Minute)

	trip.MustChangeStatus(t, trip.Driver, apitypes.DeliveryStatusUnloaded, apitest.WithOccurredAt(now.Add(3*time.Hour)))

	assert.Equal(t, &now, trip.Reload(t).EndedAt)
}

func TestQueuedStartCorrectsAnOperatorsLaterStart(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustCreateDelivery(t).MustJoin(t)
	startedAt := trip.AdvanceClock(time.Minute)
	trip.AdvanceClock(time.Hour)
	trip.MustChangeStatus(t, trip.Operator, apitypes.DeliveryStatusInTransit)
	cursor := trip.Reload(t).EventCursor

	trip.MustChangeStatus(t, trip.Driver, apitypes.DeliveryStatusInTransit, apitest.WithOccurredAt(startedAt))

	events := trip.ListUpdates(t, cursor).Events
	require.Len(t, events, 1)
	assert.Equal(t, &startedAt, events[0].Delivery.StartedAt)
}

func withNote(note string) func(*apitypes.StatusCommand) {
	return func(command *apitypes.StatusCommand) { command.Note = &note }
}

func getLastStatusChange(t *testing.T, trip *apitest.Delivery) apitypes.StatusChange {
	t.Helper()
	timeline := trip.Reload(t).StatusChanges
	return timeline[len(timeline)-1]
}
