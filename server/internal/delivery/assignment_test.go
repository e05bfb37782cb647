package delivery_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

func TestFormerDriversUpdatesStateWhyTheAssignmentEnded(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for expectedReason, endAssignment := range map[apitypes.AssignmentEndReason]func(*apitest.Delivery){
		apitypes.AssignmentEndReasonReleased:  func(trip *apitest.Delivery) { trip.MustRelease(t) },
		apitypes.AssignmentEndReasonCancelled: func(trip *apitest.Delivery) { mustCancel(t, trip) },
		apitypes.AssignmentEndReasonLeft:      func(trip *apitest.Delivery) { leaveDelivery(t, trip, uuid.New()) },
	} {
		trip := server.MustCreateDelivery(t).MustJoin(t)

		endAssignment(trip)

		details := apitest.RequireError(t, trip.Driver.Get(t, trip.Path+"/updates"), apitypes.ErrorCodeAssignmentEnded)
		assert.Equal(t, &expectedReason, details.AssignmentEndReason)
	}
}

func TestFormerDriverReadsNothingOfTheDelivery(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)

	trip.MustRelease(t)

	for _, suffix := range []string{"", "/updates", "/fixes", "/track", "/alerts", "/messages"} {
		apitest.RequireError(t, trip.Driver.Get(t, trip.Path+suffix), apitypes.ErrorCodeAssignmentEnded)
	}
}

func TestReliefDriverContinuesAReleasedDelivery(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	trip.MustRelease(t)

	trip.MustJoin(t)

	assert.Equal(t, apitypes.DeliveryStatusInTransit, trip.Status)
	assert.Equal(t, &trip.Driver.User.ID, trip.DriverID)
}

func TestReleaseNeedsADriver(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustCreateDelivery(t)

	apitest.RequireError(t, trip.Operator.Post(t, trip.Path+"/release", nil), apitypes.ErrorCodeDriverMissing)
}

func TestCancellationIsNoStatus(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustCreateDelivery(t).MustJoin(t)

	mustCancel(t, trip)

	cancelled := trip.Reload(t)
	assert.NotNil(t, cancelled.CancelledAt)
	assert.Equal(t, trip.Status, cancelled.Status)
}

func TestCancellationFreesTheDriver(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustCreateDelivery(t).MustJoin(t)

	mustCancel(t, trip)

	apitest.RequireSuccess(t, trip.Driver.JoinDelivery(t, trip.Server.MustCreateDelivery(t).Code))
}

func TestStartedDeliveryCannotBeCancelledOrLeft(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)

	apitest.RequireError(t, trip.Operator.Post(t, trip.Path+"/cancel", nil), apitypes.ErrorCodeDeliveryStarted)
	apitest.RequireError(t, leaveDelivery(t, trip, uuid.New()), apitypes.ErrorCodeDeliveryStarted)
}

func TestLeaveClearsTheChecklistForTheNextDriver(t *testing.T) {
	t.Parallel()
	trip := mustJoinWithChecklist(t, tyreItem)
	apitest.RequireSuccess(t, setFirstItem(t, trip, apitypes.ChecklistItemCommand{Done: true}))

	apitest.RequireSuccess(t, leaveDelivery(t, trip, uuid.New()))
	trip.MustJoin(t)

	assert.False(t, trip.Checklist[0].Done)
	assert.Equal(t, apitypes.DeliveryStatusAssigned, trip.Status)
}

func TestRepeatedLeaveDoesNotEndALaterAssignment(t *testing.T) {
	t.Parallel()
	trip, clientID := apitest.NewServer(t).MustCreateDelivery(t).MustJoin(t), uuid.New()
	apitest.RequireSuccess(t, leaveDelivery(t, trip, clientID))
	apitest.RequireSuccess(t, trip.Driver.JoinDelivery(t, trip.Code))

	apitest.RequireSuccess(t, leaveDelivery(t, trip, clientID))

	assert.NotNil(t, trip.Reload(t).DriverID)
}

func TestAccountDeletionErasesTheDriversNameFromTheHistory(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	trip.MustSendMessage(t, trip.Driver, "Loaded")
	trip.MustChangeStatus(t, trip.Operator, apitypes.DeliveryStatusUnloaded)

	apitest.RequireSuccess(t, trip.Driver.Post(t, "/me/deletion", apitypes.AccountDeletion{Password: apitest.Password}))

	for _, suffix := range []string{"", "/updates", "/messages"} {
		response := trip.Operator.Get(t, trip.Path+suffix)
		apitest.RequireSuccess(t, response)
		assert.NotContains(t, string(response.Body), trip.Driver.User.DisplayName)
	}
}

func mustCancel(t *testing.T, trip *apitest.Delivery) {
	t.Helper()
	apitest.RequireSuccess(t, trip.Operator.Post(t, trip.Path+"/cancel", nil))
}

func leaveDelivery(t *testing.T, trip *apitest.Delivery, clientID uuid.UUID) apitest.Response {
	t.Helper()
	return trip.Driver.Post(t, trip.Path+"/leave", apitypes.LeaveCommand{ClientID: clientID})
}
