package delivery_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

func TestReliefDriverCannotReadTheFormerDriversPhoneNumber(t *testing.T) {
	t.Parallel()
	const phone = "+48 600 700 800"
	trip := apitest.NewServer(t).MustCreateDelivery(t)
	former := trip.Server.MustCreateDriver(t, func(request *apitypes.RegisterRequest) { request.Phone = new(phone) })
	apitest.RequireSuccess(t, former.JoinDelivery(t, trip.Code))
	relief := mustAssignReliefDriver(t, trip)

	response := relief.Driver.Get(t, trip.Path+"/updates?since=0")

	apitest.RequireSuccess(t, response)
	assert.NotContains(t, string(response.Body), phone)
}

func TestFormerDriversQueuedUndoKeepsTheReliefDriversVisit(t *testing.T) {
	t.Parallel()
	trip, task := mustStartWithTask(t)
	queuedUndo := queueCommand(trip, apitypes.PointStateCommand{State: apitypes.PointStatePending})
	relief := mustAssignReliefDriver(t, trip)
	mustSetState(t, relief.Driver, task, geofenceEntry)
	expected := mustSetState(t, relief.Driver, task, completion)

	mustSetState(t, trip.Driver, task, queuedUndo)

	assert.Equal(t, expected, trip.Reload(t).Points[0])
}

func TestFormerDriversQueuedArrivalReplacesTheReliefDriversLaterOne(t *testing.T) {
	t.Parallel()
	trip, task := mustStartWithTask(t)
	queuedEntry := queueCommand(trip, geofenceEntry)
	mustSetState(t, mustAssignReliefDriver(t, trip).Driver, task, geofenceEntry)

	mustSetState(t, trip.Driver, task, queuedEntry)

	assert.Equal(t, queuedEntry.OccurredAt, trip.Reload(t).Points[0].ArrivedAt)
}

func TestResponseToAFormerDriverOmitsTheReliefDriversVisit(t *testing.T) {
	t.Parallel()
	trip, task := mustStartWithTask(t)
	queuedEntry := queueCommand(trip, geofenceEntry)
	mustSetState(t, mustAssignReliefDriver(t, trip).Driver, task, completion)

	actual := mustSetState(t, trip.Driver, task, queuedEntry)

	assert.Equal(t, apitypes.PointStateArrived, actual.State)
	assert.Nil(t, actual.DoneAt)
}

func TestFormerDriversQueuedCheckKeepsTheReliefDriversPhoto(t *testing.T) {
	t.Parallel()
	trip := mustJoinWithChecklist(t, sealItem)
	queuedCheck := apitypes.ChecklistItemCommand{
		Done: true, PhotoURL: new(trip.Driver.MustUploadPhoto(t, trip.ID).URL), OccurredAt: &trip.CreatedAt,
	}
	relief := mustAssignReliefDriver(t, trip)
	expectedURL := relief.Driver.MustUploadPhoto(t, trip.ID).URL
	apitest.RequireSuccess(t, setFirstItem(t, relief, apitypes.ChecklistItemCommand{Done: true, PhotoURL: &expectedURL}))

	apitest.RequireError(t, setFirstItem(t, trip, queuedCheck), apitypes.ErrorCodeAssignmentEnded)

	assert.Equal(t, &expectedURL, trip.Reload(t).Checklist[0].PhotoURL)
}

// mustAssignReliefDriver releases trip, and returns a copy whose Driver has joined a minute later.
func mustAssignReliefDriver(t *testing.T, trip *apitest.Delivery) *apitest.Delivery {
	t.Helper()
	trip.MustRelease(t)
	trip.AdvanceClock(time.Minute)
	return new(*trip).MustJoin(t)
}
