package tracking_test

import (
	"sync"
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

const oderBorderName = "Poland → Germany"

// eastOfOder is about 50 km from the border.
var eastOfOder = orb.Point{15.3, 52.32}

func TestBorderAheadIsAddedOnceWithoutARouteLine(t *testing.T) {
	t.Parallel()
	trip, truck := mustApproachBorder(t)
	servers := []*apitest.Server{trip.Server, trip.Server.NewReplica(t)}

	for range 3 {
		var jobs sync.WaitGroup
		for _, server := range servers {
			jobs.Go(func() { assert.NoError(t, server.Tracking.AddPointsAhead(t.Context())) })
		}
		jobs.Wait()
		trip.MustSendFixes(t, truck.Drive(5*time.Minute, 80)...)
	}

	assert.Equal(t, []string{oderBorderName}, listPointNames(t, trip))
}

func TestBorderIsAddedOnceItComesWithinRange(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)
	truck.Position = orb.Point{15.7, 52.32}
	trip.MustSendFixes(t, truck.Drive(time.Minute, 80)...)
	assert.Empty(t, runLookahead(t, trip))

	trip.MustSendFixes(t, truck.Drive(20*time.Minute, 80)...)

	assert.Equal(t, []string{oderBorderName}, runLookahead(t, trip))
}

func TestPointAheadIsOrderedBetweenPlannedPoints(t *testing.T) {
	t.Parallel()
	trip, _ := mustApproachBorder(t, apitest.WithPoints(
		apitypes.PointInput{Name: "Rzepin", Type: apitypes.PointTypeTask, Lat: 52.34, Lon: 14.83},
		apitypes.PointInput{Name: "Storkow", Type: apitypes.PointTypeTask, Lat: 52.25, Lon: 13.93},
	))

	assert.Equal(t, []string{"Rzepin", oderBorderName, "Storkow"}, runLookahead(t, trip))
}

func TestNothingIsAddedAheadOfATruckOnItsRouteLine(t *testing.T) {
	t.Parallel()
	trip, _ := mustApproachBorder(t, apitest.WithRouteLine(apitypes.RouteLine{eastOfOder[:], {15.1, 52.32}}))

	assert.Empty(t, runLookahead(t, trip))
}

func TestBorderIsAddedAheadOfATruckOffItsRouteLine(t *testing.T) {
	t.Parallel()
	trip, _ := mustApproachBorder(t, apitest.WithRouteLine(apitypes.RouteLine{{15.6, 52.32}, {15.5, 52.32}}))

	assert.Equal(t, []string{oderBorderName}, runLookahead(t, trip))
}

func mustApproachBorder(t *testing.T, options ...func(*apitypes.DeliveryInput)) (*apitest.Delivery, *apitest.Truck) {
	t.Helper()
	trip, truck := apitest.MustStartDriving(t, options...)
	truck.Position = eastOfOder
	trip.MustSendFixes(t, truck.Drive(time.Minute, 80)...)
	return trip, truck
}

func runLookahead(t *testing.T, trip *apitest.Delivery) (pointNames []string) {
	t.Helper()
	require.NoError(t, trip.Server.Tracking.AddPointsAhead(t.Context()))
	return listPointNames(t, trip)
}

func listPointNames(t *testing.T, trip *apitest.Delivery) []string {
	t.Helper()
	var names []string
	for _, point := range trip.Reload(t).Points {
		names = append(names, point.Name)
	}
	return names
}
