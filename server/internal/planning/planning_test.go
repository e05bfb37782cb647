package planning_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

const (
	templatesPath = "/checklist-templates"
	locationsPath = "/saved-locations"
)

func buildTemplate(name, label string) apitypes.ChecklistTemplateInput {
	return apitypes.ChecklistTemplateInput{Name: name, Items: []apitypes.ChecklistTemplateItem{{Label: label, RequiresPhoto: true}}}
}

func TestSavingATemplateReplacesTheOneOfThatName(t *testing.T) {
	t.Parallel()
	operator := apitest.NewServer(t).MustCreateOperator(t)
	original := apitest.Decode[apitypes.ChecklistTemplate](t, operator.Post(t, templatesPath, buildTemplate("Рефрижератор", "Seal")))

	replaced := apitest.Decode[apitypes.ChecklistTemplate](t, operator.Post(t, templatesPath, buildTemplate(" рефрижератор ", " Tyres ")))

	expected := apitypes.ChecklistTemplate{ID: original.ID, Name: "рефрижератор", Items: buildTemplate("", "Tyres").Items}
	assert.Equal(t, expected, replaced)
	page := apitest.Decode[apitypes.ChecklistTemplatePage](t, operator.Get(t, templatesPath))
	assert.Equal(t, []apitypes.ChecklistTemplate{expected}, page.Items)
}

func TestBlankTemplateLabelIsRejected(t *testing.T) {
	t.Parallel()
	operator := apitest.NewServer(t).MustCreateOperator(t)

	details := apitest.RequireError(t, operator.Post(t, templatesPath, buildTemplate("Reefer", " ")), apitypes.ErrorCodeInvalidRequest)

	assert.Equal(t, new("/items/0/label"), details.Field)
}

func TestSavingALocationAgainResetsOmittedFields(t *testing.T) {
	t.Parallel()
	operator := apitest.NewServer(t).MustCreateOperator(t)
	input := apitypes.SavedLocationInput{Name: "Depot", Lat: 1, Lon: 2, RadiusM: new(500), Note: new("Gate 4")}
	original := apitest.Decode[apitypes.SavedLocation](t, operator.Post(t, locationsPath, input))

	apitest.RequireSuccess(t, operator.Post(t, locationsPath, apitypes.SavedLocationInput{Name: "Depot", Lat: 52}))

	page := apitest.Decode[apitypes.SavedLocationPage](t, operator.Get(t, locationsPath))
	assert.Equal(t, []apitypes.SavedLocation{{ID: original.ID, Name: "Depot", Lat: 52, RadiusM: 200}}, page.Items)
}

func TestLocationsAreSortedAlphabetically(t *testing.T) {
	t.Parallel()
	operator := apitest.NewServer(t).MustCreateOperator(t)
	for _, name := range []string{"Zwolle", "Łódź", "aarhus"} {
		apitest.RequireSuccess(t, operator.Post(t, locationsPath, apitypes.SavedLocationInput{Name: name}))
	}

	items := apitest.Decode[apitypes.SavedLocationPage](t, operator.Get(t, locationsPath)).Items

	require.Len(t, items, 3)
	assert.Equal(t, []string{"aarhus", "Łódź", "Zwolle"}, []string{items[0].Name, items[1].Name, items[2].Name})
}

func TestDeletedResourceIsNotFound(t *testing.T) {
	t.Parallel()
	operator := apitest.NewServer(t).MustCreateOperator(t)
	inputsByPath := map[string]any{templatesPath: buildTemplate("Reefer", "Seal"), locationsPath: apitypes.SavedLocationInput{Name: "Depot"}}
	for path, input := range inputsByPath {
		created := apitest.Decode[struct{ ID string }](t, operator.Post(t, path, input))

		apitest.RequireSuccess(t, operator.Delete(t, path+"/"+created.ID))

		apitest.RequireError(t, operator.Delete(t, path+"/"+created.ID), apitypes.ErrorCodeNotFound)
	}
}

func TestPreviewListsThePointsThatADeliveryGets(t *testing.T) {
	t.Parallel()
	routeLine := apitypes.RouteLine{{17.5, 52.35}, {14, 52.32}}
	delivery := apitest.NewServer(t).MustCreateDelivery(t, apitest.WithRouteLine(routeLine))

	response := delivery.Operator.Post(t, "/route-previews", apitypes.RoutePreviewRequest{RouteLine: routeLine})

	preview := apitest.Decode[apitypes.RoutePreview](t, response)
	assert.InDelta(t, 238, preview.LengthKm, 1)
	require.Len(t, preview.Points, 2)
	for index, point := range preview.Points {
		assert.Equal(t, delivery.Points[index].Name, point.Name)
		assert.Equal(t, delivery.Points[index].RouteOffsetKm, &point.RouteOffsetKm)
	}
}

func TestPreviewRejectsACoordinateOutOfRange(t *testing.T) {
	t.Parallel()
	operator := apitest.NewServer(t).MustCreateOperator(t)

	response := operator.Post(t, "/route-previews", apitypes.RoutePreviewRequest{RouteLine: apitypes.RouteLine{{21, 52}, {21, 95}}})

	assert.Equal(t, new("/routeLine"), apitest.RequireError(t, response, apitypes.ErrorCodeInvalidRequest).Field)
}
