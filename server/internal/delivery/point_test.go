package delivery_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

const oderBorderName = "Poland → Germany"

var (
	warsawToHannover = apitypes.RouteLine{{21.01, 52.23}, {18.25, 52.2}, {16.93, 52.35}, {14.58, 52.31}, {13, 52.0}, {9.73, 52.37}}
	warsawToPoznan   = warsawToHannover[:3]

	kutnoTask   = apitypes.PointInput{Name: "Kutno", Type: apitypes.PointTypeTask, Lat: 52.22, Lon: 19.36}
	koninTask   = apitypes.PointInput{Name: "Konin", Type: apitypes.PointTypeTask, Lat: 52.2, Lon: 18.25}
	storkowTask = apitypes.PointInput{Name: "Storkow", Type: apitypes.PointTypeTask, Lat: 52.19, Lon: 13.93}
)

func TestRouteLineMergesGeneratedPointsBetweenPlannedOnes(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustCreateDelivery(t,
		apitest.WithRouteLine(warsawToHannover), apitest.WithPoints(koninTask, storkowTask))

	assertOrder(t, trip.Points, "Konin", "Poznań", oderBorderName, "Storkow", "Hannover")
}

func TestRoundTripPutsAPlannedPointOnTheLaterPass(t *testing.T) {
	t.Parallel()
	roundTrip := append(slices.Clone(warsawToPoznan), warsawToPoznan[1], warsawToPoznan[0])
	depot := apitypes.PointInput{Name: "Depot", Type: apitypes.PointTypeTask, Lat: 52.35, Lon: 16.93}

	trip := apitest.NewServer(t).MustCreateDelivery(t,
		apitest.WithRouteLine(roundTrip), apitest.WithPoints(koninTask, depot, kutnoTask))

	assertOrder(t, trip.Points, "Konin", "Poznań", "Kutno")
}

func TestPlannedPointOffTheRouteLineFollowsTheCitiesBeforeIt(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustCreateDelivery(t, apitest.WithRouteLine(warsawToPoznan), apitest.WithPoints(storkowTask))

	assertOrder(t, trip.Points, "Poznań", "Storkow")
	assert.Nil(t, findPoint(t, trip.Points, "Storkow").RouteOffsetKm)
}

func TestPointRadiusDefaultsTo200Meters(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustCreateDelivery(t, apitest.WithPoints(koninTask))

	assert.Equal(t, 200, trip.Points[0].RadiusM)
}

func TestNewRouteLineKeepsTheStateOfRemainingPoints(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t, apitest.WithRouteLine(warsawToPoznan))
	reached := mustSetState(t, trip.Driver, findPoint(t, trip.Points, "Poznań"), geofenceEntry)

	updated := mustUpdate(t, trip, apitypes.DeliveryUpdate{RouteLine: &warsawToHannover})

	actual := findPoint(t, updated.Points, "Poznań")
	assert.Equal(t, reached.ID, actual.ID)
	assert.Equal(t, reached.ArrivedAt, actual.ArrivedAt)
	assert.Equal(t, trip.RouteVersion+1, updated.RouteVersion)
}

func TestRemovedRouteLineKeepsOnlyTheReachedGeneratedPoints(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t, apitest.WithRouteLine(warsawToHannover))
	mustSetState(t, trip.Driver, findPoint(t, trip.Points, oderBorderName), geofenceEntry)

	updated := mustUpdate(t, trip, apitypes.DeliveryUpdate{RouteLine: &apitypes.RouteLine{}})

	require.Len(t, updated.Points, 1)
	assert.Equal(t, oderBorderName, updated.Points[0].Name)
}

func TestAddedPointTakesItsIndexOnTheRouteLine(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t,
		apitest.WithRouteLine(warsawToHannover), apitest.WithPoints(kutnoTask, storkowTask))

	apitest.RequireSuccess(t, trip.Operator.Post(t, trip.Path+"/points", koninTask))

	assertOrder(t, trip.Reload(t).Points, "Kutno", "Konin", "Poznań", "Storkow")
}

func TestAddedPointIsLastWithoutARouteLine(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t, apitest.WithPoints(storkowTask))

	added := apitest.Decode[apitypes.Point](t, trip.Operator.Post(t, trip.Path+"/points", koninTask))

	assert.Equal(t, 1, added.SortIndex)
}

func TestAddPointRefusesThe501st(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustCreateDelivery(t, apitest.WithPoints(slices.Repeat([]apitypes.PointInput{koninTask}, 500)...))

	apitest.RequireError(t, trip.Operator.Post(t, trip.Path+"/points", kutnoTask), apitypes.ErrorCodeTooManyPoints)
}

func TestPointEditAppendsAnEventWithOnlyThatPoint(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t, apitest.WithPoints(kutnoTask, koninTask))

	edited := apitest.Decode[apitypes.Point](t, trip.Operator.Put(t, getPointPath(trip.Points[1]), storkowTask))

	assert.Equal(t, "Storkow", edited.Name)
	assert.Equal(t, &[]apitypes.Point{edited}, trip.ListUpdates(t, trip.EventCursor).Events[0].Points)
}

func TestPointRemovalAppendsAnEventWithItsID(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t, apitest.WithPoints(kutnoTask))

	apitest.RequireSuccess(t, trip.Operator.Delete(t, getPointPath(trip.Points[0])))

	assert.Empty(t, trip.Reload(t).Points)
	assert.Equal(t, &[]uuid.UUID{trip.Points[0].ID}, trip.ListUpdates(t, trip.EventCursor).Events[0].RemovedPointIds)
}

func TestGeneratedPointCannotBeEdited(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustCreateDelivery(t, apitest.WithRouteLine(warsawToPoznan))

	apitest.RequireError(t, trip.Operator.Put(t, getPointPath(trip.Points[0]), koninTask), apitypes.ErrorCodePointGenerated)
}

func TestReorderSetsTheOrderOfPlannedPoints(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t, apitest.WithPoints(kutnoTask, koninTask))
	order := apitypes.PointOrder{PointIds: []uuid.UUID{trip.Points[1].ID, trip.Points[0].ID}}

	apitest.RequireSuccess(t, trip.Operator.Put(t, trip.Path+"/point-order", order))

	assertOrder(t, trip.Reload(t).Points, "Konin", "Kutno")
}

func TestReorderMustNameEachPlannedPointOnce(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustCreateDelivery(t, apitest.WithPoints(kutnoTask, koninTask))
	firstID := trip.Points[0].ID

	for _, pointIDs := range [][]uuid.UUID{{firstID}, {firstID, firstID}, {firstID, uuid.New()}} {
		response := trip.Operator.Put(t, trip.Path+"/point-order", apitypes.PointOrder{PointIds: pointIDs})

		apitest.RequireError(t, response, apitypes.ErrorCodeInvalidRequest)
	}
}

func getPointPath(point apitypes.Point) string {
	return "/points/" + point.ID.String()
}

func findPoint(t *testing.T, points []apitypes.Point, name string) apitypes.Point {
	t.Helper()
	index := slices.IndexFunc(points, func(point apitypes.Point) bool { return point.Name == name })
	require.GreaterOrEqual(t, index, 0, "point %s is missing", name)
	return points[index]
}

// assertOrder ignores the points that expectedNames omits.
func assertOrder(t *testing.T, points []apitypes.Point, expectedNames ...string) {
	t.Helper()
	var actualNames []string
	for _, point := range points {
		if slices.Contains(expectedNames, point.Name) {
			actualNames = append(actualNames, point.Name)
		}
	}
	assert.Equal(t, expectedNames, actualNames)
}
