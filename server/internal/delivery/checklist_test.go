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
	tyreItem = apitypes.ChecklistItemInput{Label: "Check tyres"}
	sealItem = apitypes.ChecklistItemInput{Label: "Photograph the seal", RequiresPhoto: new(true)}
)

func TestJoinWithAnEmptyChecklistSetsChecklistDone(t *testing.T) {
	t.Parallel()
	assert.Equal(t, apitypes.DeliveryStatusChecklistDone, apitest.NewServer(t).MustCreateDelivery(t).MustJoin(t).Status)
}

func TestStatusFollowsTheLastChecklistItem(t *testing.T) {
	t.Parallel()
	trip := mustJoinWithChecklist(t, tyreItem)

	apitest.RequireSuccess(t, setFirstItem(t, trip, apitypes.ChecklistItemCommand{Done: true}))
	assert.Equal(t, apitypes.DeliveryStatusChecklistDone, trip.Reload(t).Status)

	apitest.RequireSuccess(t, setFirstItem(t, trip, apitypes.ChecklistItemCommand{Done: false}))
	assert.Equal(t, apitypes.DeliveryStatusAssigned, trip.Reload(t).Status)
}

func TestPhotoItemNeedsAPhoto(t *testing.T) {
	t.Parallel()
	trip := mustJoinWithChecklist(t, sealItem)

	apitest.RequireError(t, setFirstItem(t, trip, apitypes.ChecklistItemCommand{Done: true}), apitypes.ErrorCodePhotoRequired)
}

func TestOpenItemBlocksEvenABackdatedStart(t *testing.T) {
	t.Parallel()
	trip := mustJoinWithChecklist(t, tyreItem, sealItem)
	apitest.RequireSuccess(t, setFirstItem(t, trip, apitypes.ChecklistItemCommand{Done: true}))

	response := trip.ChangeStatus(t, trip.Driver, apitypes.DeliveryStatusInTransit,
		apitest.WithOccurredAt(trip.CreatedAt.Add(-time.Hour)))

	apitest.RequireError(t, response, apitypes.ErrorCodeChecklistIncomplete)
}

func TestQueuedStartIgnoresAnItemAddedAfterIt(t *testing.T) {
	t.Parallel()
	trip := mustJoinWithChecklist(t, tyreItem)
	startedAt := trip.AdvanceClock(time.Minute)
	mustAddSealItem(t, trip)

	apitest.RequireSuccess(t, checkFirstItemAndStart(t, trip, startedAt))

	assert.Equal(t, &startedAt, trip.Reload(t).StartedAt)
}

func TestQueuedStartIgnoresAnItemAddedWhileThePhoneWasOffline(t *testing.T) {
	t.Parallel()
	trip := mustJoinWithChecklist(t, tyreItem)
	mustAddSealItem(t, trip)
	startedAt := trip.AdvanceClock(time.Minute)
	trip.AdvanceClock(time.Hour)

	apitest.RequireSuccess(t, checkFirstItemAndStart(t, trip, startedAt))

	assert.Equal(t, &startedAt, trip.Reload(t).StartedAt)
}

func TestAddedItemBlocksTheStartOfAnOnlinePhone(t *testing.T) {
	t.Parallel()
	trip := mustJoinWithChecklist(t, tyreItem)
	mustAddSealItem(t, trip)

	response := checkFirstItemAndStart(t, trip, trip.AdvanceClock(time.Minute))

	apitest.RequireError(t, response, apitypes.ErrorCodeChecklistIncomplete)
}

func TestNewPhotoRequirementReopensADoneItem(t *testing.T) {
	t.Parallel()
	trip := mustJoinWithChecklist(t, tyreItem)
	apitest.RequireSuccess(t, setFirstItem(t, trip, apitypes.ChecklistItemCommand{Done: true}))

	updated := mustUpdate(t, trip, apitypes.DeliveryUpdate{
		Checklist: &[]apitypes.ChecklistItemInput{{ID: &trip.Checklist[0].ID, Label: "Tyres", RequiresPhoto: new(true)}},
	})

	assert.Equal(t, apitypes.DeliveryStatusAssigned, updated.Status)
}

func TestChecklistIsFixedAfterStart(t *testing.T) {
	t.Parallel()
	trip := mustJoinWithChecklist(t, tyreItem)
	apitest.RequireSuccess(t, setFirstItem(t, trip, apitypes.ChecklistItemCommand{Done: true}))
	trip.MustChangeStatus(t, trip.Driver, apitypes.DeliveryStatusInTransit)

	uncheck := setFirstItem(t, trip, apitypes.ChecklistItemCommand{Done: false})
	edit := trip.Operator.Patch(t, trip.Path, apitypes.DeliveryUpdate{Checklist: &[]apitypes.ChecklistItemInput{sealItem}})

	apitest.RequireError(t, uncheck, apitypes.ErrorCodeDeliveryStarted)
	apitest.RequireError(t, edit, apitypes.ErrorCodeDeliveryStarted)
}

func TestQueuedChecklistPhotoArrivesAfterCancellation(t *testing.T) {
	t.Parallel()
	trip := mustJoinWithChecklist(t, sealItem)
	takenAt := trip.AdvanceClock(time.Minute)
	mustCancel(t, trip)
	trip.AdvanceClock(time.Hour)

	photoURL := trip.Driver.MustUploadPhoto(t, trip.ID).URL
	command := apitypes.ChecklistItemCommand{Done: true, PhotoURL: &photoURL, OccurredAt: &takenAt}
	apitest.RequireSuccess(t, setFirstItem(t, trip, command))

	item := trip.Reload(t).Checklist[0]
	assert.Equal(t, &photoURL, item.PhotoURL)
	assert.Equal(t, &takenAt, item.DoneAt)
}

func mustJoinWithChecklist(t *testing.T, items ...apitypes.ChecklistItemInput) *apitest.Delivery {
	t.Helper()
	return apitest.NewServer(t).MustCreateDelivery(t, apitest.WithChecklist(items...)).MustJoin(t)
}

func setFirstItem(t *testing.T, trip *apitest.Delivery, command apitypes.ChecklistItemCommand) apitest.Response {
	t.Helper()
	command.ClientID = uuid.New()
	return trip.Driver.Post(t, trip.Path+"/checklist/"+trip.Checklist[0].ID.String(), command)
}

// mustAddSealItem advances the clock by a minute, and appends sealItem to a checklist that has only tyreItem.
func mustAddSealItem(t *testing.T, trip *apitest.Delivery) {
	t.Helper()
	trip.AdvanceClock(time.Minute)
	mustUpdate(t, trip, apitypes.DeliveryUpdate{
		Checklist: &[]apitypes.ChecklistItemInput{{ID: &trip.Checklist[0].ID, Label: tyreItem.Label}, sealItem},
	})
}

func checkFirstItemAndStart(t *testing.T, trip *apitest.Delivery, occurredAt time.Time) apitest.Response {
	t.Helper()
	apitest.RequireSuccess(t, setFirstItem(t, trip, apitypes.ChecklistItemCommand{Done: true, OccurredAt: &occurredAt}))
	return trip.ChangeStatus(t, trip.Driver, apitypes.DeliveryStatusInTransit, apitest.WithOccurredAt(occurredAt))
}
