package arrival

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/geo"
)

// Every position lies on the equator, and is given in kilometers east of the prime meridian.
const degreesPerKm = 1000 / geo.MetersPerDegree

var departureTime = time.Date(2027, 1, 9, 12, 0, 0, 0, time.UTC)

func createStop(pointType apitypes.PointType, positionKm float64) apitypes.Point {
	return apitypes.Point{
		ID: uuid.New(), Type: pointType, State: apitypes.PointStatePending,
		Lon: positionKm * degreesPerKm, RadiusM: 200, RouteOffsetKm: &positionKm,
	}
}

func createTask(positionKm float64) apitypes.Point {
	return createStop(apitypes.PointTypeTask, positionKm)
}

func createTrip(truckKm float64, stops ...apitypes.Point) trip {
	return trip{
		position:       apitypes.Position{Lon: truckKm * degreesPerKm},
		route:          geo.NewRoute(orb.LineString{{0, 0}, {1000 * degreesPerKm, 0}}),
		stops:          stops,
		departsAt:      departureTime,
		recentSpeedKmh: 80,
	}
}

func assertDistancesKm(t *testing.T, expected []float64, arrivals []apitypes.PointArrival) {
	t.Helper()
	require.Len(t, arrivals, len(expected))
	for index, arrival := range arrivals {
		assert.InDelta(t, expected[index], arrival.DistanceKm, 0.01, "arrival %d", index)
	}
}

func TestArrivalFollowsTheRouteAtTheRecentSpeed(t *testing.T) {
	arrivals := createTrip(100, createTask(180), createTask(340)).estimateArrivals()

	assertDistancesKm(t, []float64{80, 240}, arrivals)
	assert.True(t, arrivals[1].AlongRoute)
	assert.Equal(t, departureTime.Add(3*time.Hour), arrivals[1].ArrivesAt)
}

func TestArrivalWithoutRouteLineAddsADetourToTheStraightLine(t *testing.T) {
	input := createTrip(100, createTask(180))
	input.route = geo.NewRoute(nil)

	arrivals := input.estimateArrivals()

	assertDistancesKm(t, []float64{80}, arrivals)
	assert.False(t, arrivals[0].AlongRoute)
	assert.Equal(t, departureTime.Add(78*time.Minute), arrivals[0].ArrivesAt)
}

func TestReachedStopHasNoArrival(t *testing.T) {
	reached := createTask(100)
	reached.State, reached.ArrivedAt = apitypes.PointStateArrived, &departureTime

	assertDistancesKm(t, []float64{80}, createTrip(100, reached, createTask(180)).estimateArrivals())
}

func TestPassedPointOfInterestHasNoArrival(t *testing.T) {
	input := createTrip(100, createStop(apitypes.PointTypePoi, 50), createTask(180))

	assertDistancesKm(t, []float64{80}, input.estimateArrivals())
}

func TestPointOfInterestOffTheRouteDelaysNoTask(t *testing.T) {
	parking := createStop(apitypes.PointTypePoi, 100)
	parking.Lat, parking.RouteOffsetKm = 30*degreesPerKm, nil

	assertDistancesKm(t, []float64{30, 80}, createTrip(100, parking, createTask(180)).estimateArrivals())
}

func TestMissedTaskDelaysNoOtherTask(t *testing.T) {
	assertDistancesKm(t, []float64{50, 80}, createTrip(100, createTask(50), createTask(180)).estimateArrivals())
}

func TestTruckIsOnTheReturnLegAfterTheTurnaroundStop(t *testing.T) {
	turnaround, depot := createTask(100), createTask(0)
	turnaround.State, turnaround.DoneAt = apitypes.PointStateDone, &departureTime
	depot.RouteOffsetKm = new(200.0)
	input := createTrip(30, turnaround, depot)
	input.route = geo.NewRoute(orb.LineString{{0, 0}, {100 * degreesPerKm, 0}, {0, 0}})

	assertDistancesKm(t, []float64{30}, input.estimateArrivals())
}

func TestLowSpeedIsAssumedToLastOneHour(t *testing.T) {
	assert.Equal(t, 3*time.Hour, calculateDrivingTime(20+2*typicalSpeedKmh, 20))
}

func TestCalculateLateMinutes(t *testing.T) {
	testCases := map[string]struct {
		dueAt    *time.Time
		expected *int
	}{
		"no due time":         {nil, nil},
		"early":               {new(departureTime.Add(time.Hour)), new(0)},
		"under a minute late": {new(departureTime.Add(-59 * time.Second)), new(0)},
		"late":                {new(departureTime.Add(-80 * time.Minute)), new(80)},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, CalculateLateMinutes(departureTime, testCase.dueAt))
		})
	}
}
