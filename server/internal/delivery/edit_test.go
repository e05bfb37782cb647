package delivery_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

func TestCreateGeneratesACodeWithoutLookalikes(t *testing.T) {
	t.Parallel()
	operator := apitest.NewServer(t).MustCreateOperator(t)

	for range 20 {
		created := apitest.Decode[apitypes.Delivery](t, operator.Post(t, "/deliveries", apitypes.DeliveryInput{Title: "Coils"}))

		assert.Regexp(t, `^[ACDEFGHJKMNPQRTVWXY2-7]{8}$`, created.Code)
	}
}

func TestCreateRefusesACodeThatDiffersOnlyInCaseAndHyphens(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustCreateDelivery(t, func(input *apitypes.DeliveryInput) { input.Code = new("ab-12 cd") })

	response := trip.Operator.Post(t, "/deliveries", apitypes.DeliveryInput{Title: "Coils", Code: new("AB12CD")})

	apitest.RequireError(t, response, apitypes.ErrorCodeCodeTaken)
}

func TestCreateNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	operator := apitest.NewServer(t).MustCreateOperator(t)
	mistypedYear := time.Date(1026, time.March, 2, 0, 0, 0, 0, time.UTC)
	inputs := map[string]apitypes.DeliveryInput{
		"/title":             {Title: "  "},
		"/code":              {Title: "Coils", Code: new("ABC12")},
		"/routeLine":         {Title: "Coils", RouteLine: &apitypes.RouteLine{{21, 52}, {21, 91}}},
		"/checklist/0/label": {Title: "Coils", Checklist: &[]apitypes.ChecklistItemInput{{Label: " "}}},
		"/points/0/name":     {Title: "Coils", Points: &[]apitypes.PointInput{{Name: " ", Type: apitypes.PointTypeTask}}},
		"/points/0/dueAt": {
			Title: "Coils", Points: &[]apitypes.PointInput{{Name: "Dock", Type: apitypes.PointTypeTask, DueAt: &mistypedYear}},
		},
	}

	for expectedField, input := range inputs {
		response := operator.Post(t, "/deliveries", input)

		assert.Equal(t, http.StatusBadRequest, response.Status, expectedField)
		assert.Contains(t, string(response.Body), fmt.Sprintf(`"field":%q`, expectedField))
	}
}

func TestUpdateKeepsOmittedFields(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustCreateDelivery(t, apitest.WithChecklist(tyreItem), apitest.WithRouteLine(warsawToHannover))

	response := trip.Operator.Patch(t, trip.Path, apitypes.DeliveryUpdate{Title: new("Paper")})

	expected := trip.Delivery
	expected.Title, expected.EventCursor = "Paper", trip.EventCursor+1
	assert.Equal(t, expected, apitest.Decode[apitypes.Delivery](t, response))
}

func TestUpdateRemovesAnEmptyPlateAndRouteLine(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustCreateDelivery(t, apitest.WithRouteLine(warsawToHannover),
		func(input *apitypes.DeliveryInput) { input.VehiclePlate = new("WX 1234") })

	updated := mustUpdate(t, trip, apitypes.DeliveryUpdate{VehiclePlate: new(""), RouteLine: &apitypes.RouteLine{}})

	assert.Nil(t, updated.VehiclePlate)
	assert.Empty(t, updated.RouteLine)
	assert.Empty(t, updated.Points)
}

func TestUpdateWithAnUnchangedPlanAppendsNoEvent(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t, apitest.WithRouteLine(warsawToHannover), apitest.WithPoints(koninTask))
	point := koninTask
	point.ID = new(findPoint(t, trip.Points, point.Name).ID)

	updated := mustUpdate(t, trip, apitypes.DeliveryUpdate{
		Checklist: &[]apitypes.ChecklistItemInput{}, RouteLine: &warsawToHannover, Points: &[]apitypes.PointInput{point},
	})

	assert.Equal(t, trip.Delivery, updated)
}

func TestUpdateRefusesAnUnloadedDelivery(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	trip.MustChangeStatus(t, trip.Driver, apitypes.DeliveryStatusUnloaded)

	response := trip.Operator.Patch(t, trip.Path, apitypes.DeliveryUpdate{Title: new("Paper")})

	apitest.RequireError(t, response, apitypes.ErrorCodeDeliveryEnded)
}

func mustUpdate(t *testing.T, trip *apitest.Delivery, update apitypes.DeliveryUpdate) apitypes.Delivery {
	t.Helper()
	return apitest.Decode[apitypes.Delivery](t, trip.Operator.Patch(t, trip.Path, update))
}
