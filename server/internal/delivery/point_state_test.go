package delivery_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

var (
	geofenceEntry = apitypes.PointStateCommand{State: apitypes.PointStateArrived, ByGeofence: new(true)}
	completion    = apitypes.PointStateCommand{State: apitypes.PointStateDone}
)

func TestVisitRecordsArrivalCompletionAndDeparture(t *testing.T) {
	t.Parallel()
	trip, task := mustStartWithTask(t)

	arrivedAt := trip.AdvanceClock(time.Minute)
	mustSetState(t, trip.Driver, task, geofenceEntry)
	doneAt := trip.AdvanceClock(time.Minute)
	mustSetState(t, trip.Driver, task, completion)
	departedAt := trip.AdvanceClock(time.Minute)
	visited := mustDepart(t, trip.Driver, task)

	assert.Equal(t, []*time.Time{&arrivedAt, &doneAt, &departedAt},
		[]*time.Time{visited.ArrivedAt, visited.DoneAt, visited.DepartedAt})
}

func TestPassingACompletedPointAgainChangesNothing(t *testing.T) {
	t.Parallel()
	trip, task := mustStartWithTask(t)
	mustSetState(t, trip.Driver, task, geofenceEntry)
	mustSetState(t, trip.Driver, task, completion)
	expected := mustDepart(t, trip.Driver, task)
	trip.AdvanceClock(time.Minute)

	mustSetState(t, trip.Driver, task, geofenceEntry)

	assert.Equal(t, expected, mustDepart(t, trip.Driver, task))
}

func TestUndoKeepsTheArrival(t *testing.T) {
	t.Parallel()
	trip, task := mustStartWithTask(t)
	expected := mustSetState(t, trip.Driver, task, geofenceEntry)
	trip.AdvanceClock(time.Minute)
	mustSetState(t, trip.Driver, task, completion)

	actual := mustSetState(t, trip.Driver, task, apitypes.PointStateCommand{State: apitypes.PointStateArrived})

	assert.Equal(t, expected, actual)
}

func TestQueuedArrivalDatesAPointThatTheOperatorCompleted(t *testing.T) {
	t.Parallel()
	trip, task := mustStartWithTask(t)
	queuedEntry := queueCommand(trip, geofenceEntry)
	mustSetState(t, trip.Operator, task, completion)

	actual := mustSetState(t, trip.Driver, task, queuedEntry)

	assert.Equal(t, apitypes.PointStateDone, actual.State)
	assert.Equal(t, queuedEntry.OccurredAt, actual.ArrivedAt)
}

func TestQueuedCompletionArrivesAfterTheOperatorUnloaded(t *testing.T) {
	t.Parallel()
	trip, task := mustStartWithTask(t)
	trip.MustChangeStatus(t, trip.Operator, apitypes.DeliveryStatusUnloaded)

	queuedCompletion := queueCommand(trip, completion)

	assert.Equal(t, queuedCompletion.OccurredAt, mustSetState(t, trip.Driver, task, queuedCompletion).DoneAt)
}

func TestCompletionAfterUnloadingIsMarkedLate(t *testing.T) {
	t.Parallel()
	trip, task := mustStartWithTask(t)
	trip.MustChangeStatus(t, trip.Operator, apitypes.DeliveryStatusUnloaded)

	assert.True(t, mustSetState(t, trip.Driver, task, queueCommand(trip, completion)).Late)
}

func TestCompletionEnRouteIsNotMarkedLate(t *testing.T) {
	t.Parallel()
	trip, task := mustStartWithTask(t)

	assert.False(t, mustSetState(t, trip.Driver, task, queueCommand(trip, completion)).Late)
}

func TestFormerDriversVisitBeforeTheReleaseArrives(t *testing.T) {
	t.Parallel()
	trip, task := mustStartWithTask(t)
	queuedEntry := queueCommand(trip, geofenceEntry)
	departure := apitypes.PointDepartureCommand{ClientID: uuid.New(), OccurredAt: new(trip.AdvanceClock(time.Minute))}
	trip.MustRelease(t)

	mustSetState(t, trip.Driver, task, queuedEntry)
	visited := apitest.Decode[apitypes.Point](t, trip.Driver.Post(t, getPointPath(task)+"/departure", departure))

	assert.Equal(t, departure.OccurredAt, visited.DepartedAt)
}

func TestFormerDriverCannotChangeAPointAfterTheRelease(t *testing.T) {
	t.Parallel()
	trip, task := mustStartWithTask(t)
	trip.MustRelease(t)

	response := trip.Driver.Post(t, getPointPath(task)+"/state", queueCommand(trip, completion))

	apitest.RequireError(t, response, apitypes.ErrorCodeAssignmentEnded)
}

func TestLastTaskOfARoundTripIsPendingOnceTheTruckHasLeft(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t, apitest.WithPoints(kutnoTask, koninTask, kutnoTask))
	loading, unloading := trip.Points[0], trip.Points[2]
	mustSetState(t, trip.Driver, loading, geofenceEntry)
	mustSetState(t, trip.Driver, unloading, geofenceEntry)

	trip.AdvanceClock(time.Hour)

	assert.Equal(t, apitypes.PointStateArrived, mustDepart(t, trip.Driver, loading).State)
	assert.Equal(t, unloading, mustDepart(t, trip.Driver, unloading))
}

func mustStartWithTask(t *testing.T) (*apitest.Delivery, apitypes.Point) {
	t.Helper()
	trip := apitest.NewServer(t).MustStartDelivery(t, apitest.WithPoints(koninTask))
	return trip, trip.Points[0]
}

// queueCommand dates command a minute ahead, and advances the clock another minute beyond it.
func queueCommand(trip *apitest.Delivery, command apitypes.PointStateCommand) apitypes.PointStateCommand {
	command.OccurredAt = new(trip.AdvanceClock(time.Minute))
	trip.AdvanceClock(time.Minute)
	return command
}

func mustSetState(t *testing.T, client *apitest.Client, point apitypes.Point, command apitypes.PointStateCommand) apitypes.Point {
	t.Helper()
	command.ClientID = uuid.New()
	return apitest.Decode[apitypes.Point](t, client.Post(t, getPointPath(point)+"/state", command))
}

func mustDepart(t *testing.T, client *apitest.Client, point apitypes.Point) apitypes.Point {
	t.Helper()
	command := apitypes.PointDepartureCommand{ClientID: uuid.New()}
	return apitest.Decode[apitypes.Point](t, client.Post(t, getPointPath(point)+"/departure", command))
}
