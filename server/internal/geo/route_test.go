package geo_test

import (
	"math/rand/v2"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/geo"
)

// On the equator an offset in degrees equals the longitude traveled.
var (
	oneWayRoute    = geo.NewRoute(orb.LineString{{0, 0}, {0.5, 0}, {0.5, 0}, {1, 0}, {1, 0}})
	roundTripRoute = geo.NewRoute(orb.LineString{{0, 0}, {1, 0}, {0, 0}})
)

func assertOffsetDegrees(t *testing.T, expected float64, actual *geo.Projection) {
	t.Helper()
	require.NotNil(t, actual)
	assert.InDelta(t, expected, actual.OffsetM/geo.MetersPerDegree, 1e-6)
}

func TestInterpolatePositionClampsTheOffset(t *testing.T) {
	assert.Equal(t, orb.Point{0, 0}, oneWayRoute.InterpolatePosition(-1))
	assert.Equal(t, orb.Point{1, 0}, oneWayRoute.InterpolatePosition(1e9))
}

func TestFindPassesMeasuresOffsetDistanceAndBearing(t *testing.T) {
	passes := oneWayRoute.FindPasses(orb.Point{0.25, 0.01}, 5000)

	require.Len(t, passes, 1)
	assertOffsetDegrees(t, 0.25, &passes[0])
	assert.InDelta(t, 1112, passes[0].DistanceM, 1)
	assert.InDelta(t, 90, passes[0].Bearing, 1e-9)
}

func TestFindPassesCountsEachPassOnce(t *testing.T) {
	testCases := map[string]struct {
		route         *geo.Route
		position      orb.Point
		expectedCount int
	}{
		"beside a repeated vertex":    {oneWayRoute, orb.Point{0.5, 0.01}, 1},
		"before the start":            {oneWayRoute, orb.Point{-0.01, 0}, 1},
		"after the end":               {oneWayRoute, orb.Point{1.01, 0}, 1},
		"beyond maxDistanceM":         {oneWayRoute, orb.Point{0.5, 0.05}, 0},
		"just before a turnaround":    {roundTripRoute, orb.Point{0.99, 0}, 2},
		"empty route":                 {geo.NewRoute(nil), orb.Point{0, 0}, 0},
		"route over the antimeridian": {geo.NewRoute(orb.LineString{{179, 0}, {-179, 0}}), orb.Point{-179.5, 0}, 1},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Len(t, testCase.route.FindPasses(testCase.position, 5000), testCase.expectedCount)
		})
	}
}

func TestProjectSequenceKeepsTheOrderOnARoundTrip(t *testing.T) {
	projections := roundTripRoute.ProjectSequence([]orb.Point{{0, 0}, {0.6, 0}, {1, 0}, {0.3, 0}, {0, 0}})

	for index, expected := range []float64{0, 0.6, 1, 1.7, 2} {
		assertOffsetDegrees(t, expected, projections[index])
	}
}

func TestProjectSequenceSkipsAPositionOffTheRoute(t *testing.T) {
	projections := roundTripRoute.ProjectSequence([]orb.Point{{1, 0}, {0.5, 1}, {0.3, 0}})

	assert.Nil(t, projections[1])
	assertOffsetDegrees(t, 1.7, projections[2])
}

func TestProjectSequenceProjectsPositionsAgainstTheRouteOrder(t *testing.T) {
	projections := oneWayRoute.ProjectSequence([]orb.Point{{0.8, 0}, {0.2, 0}})

	assertOffsetDegrees(t, 0.8, projections[0])
	assertOffsetDegrees(t, 0.2, projections[1])
}

func TestProjectVehicleChoosesThePassByHeading(t *testing.T) {
	assertOffsetDegrees(t, 0.3, roundTripRoute.ProjectVehicle(orb.Point{0.3, 0}, new(80.0), 0))
	assertOffsetDegrees(t, 1.7, roundTripRoute.ProjectVehicle(orb.Point{0.3, 0}, new(280.0), 0))
}

func TestProjectVehicleChoosesThePassAfterMinOffset(t *testing.T) {
	assertOffsetDegrees(t, 1.7, roundTripRoute.ProjectVehicle(orb.Point{0.3, 0}, nil, geo.MetersPerDegree))
}

func TestProjectVehicleReturnsNilOffTheRoute(t *testing.T) {
	assert.Nil(t, oneWayRoute.ProjectVehicle(orb.Point{0.5, 0.1}, nil, 0))
}

func TestInterpolatedPositionProjectsOntoARandomRoute(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for range 200 {
		line := make(orb.LineString, 2+random.IntN(50))
		for index := range line {
			line[index] = orb.Point{20 + random.Float64(), 52 + random.Float64()}
		}
		route := geo.NewRoute(line)

		projection := route.ProjectVehicle(route.InterpolatePosition(random.Float64()*route.LengthM()), nil, 0)

		require.Less(t, projection.DistanceM, 1.0, "line %v", line)
	}
}

func BenchmarkProjectSequenceAtTheInputLimits(b *testing.B) {
	line := make(orb.LineString, 20_000)
	for index := range line {
		line[index] = orb.Point{float64(index%2) - 0.5, float64(index) * 1e-6}
	}
	route, positions := geo.NewRoute(line), make([]orb.Point, 500)
	for b.Loop() {
		route.ProjectSequence(positions)
	}
}
