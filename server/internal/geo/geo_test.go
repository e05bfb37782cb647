package geo_test

import (
	"math"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/geo"
)

func TestCalculateDistanceM(t *testing.T) {
	testCases := map[string]struct {
		from, to  orb.Point
		expectedM float64
	}{
		"one degree of latitude":  {orb.Point{21, 52}, orb.Point{21, 53}, 111_195},
		"across the antimeridian": {orb.Point{179.5, 0}, orb.Point{-179.5, 0}, 111_195},
		"identical positions":     {orb.Point{21, 52}, orb.Point{21, 52}, 0},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.InDelta(t, testCase.expectedM, geo.CalculateDistanceM(testCase.from, testCase.to), 1)
		})
	}
}

func TestDistanceBetweenAntipodesIsHalfTheCircumference(t *testing.T) {
	for lat := 0.0; lat < 90; lat += 0.1 {
		require.InDelta(t, 20_015_114, geo.CalculateDistanceM(orb.Point{0, lat}, orb.Point{180, -lat}), 2)
	}
}

func TestWestwardBearingIsPositive(t *testing.T) {
	assert.InDelta(t, 270, geo.CalculateBearing(orb.Point{1, 0}, orb.Point{0, 0}), 1e-9)
}

func TestCalculateDestinationWrapsAtTheAntimeridian(t *testing.T) {
	destination := geo.CalculateDestination(orb.Point{179.5, 0}, 90, geo.MetersPerDegree)

	assert.InDelta(t, -179.5, destination.Lon(), 1e-9)
}

func TestParseRouteLineKeepsVertexOrder(t *testing.T) {
	line, err := geo.ParseRouteLine([][]float64{{21, 52}, {4, 51}})

	require.NoError(t, err)
	assert.Equal(t, orb.LineString{{21, 52}, {4, 51}}, line)
}

func TestParseRouteLineRejectsInvalidInput(t *testing.T) {
	testCases := map[string][][]float64{
		"one vertex":             {{21, 52}},
		"latitude out of range":  {{21, 52}, {21, 91}},
		"longitude out of range": {{-181, 52}, {21, 52}},
		"not a number":           {{21, 52}, {math.NaN(), 52}},
		"missing latitude":       {{21, 52}, {21}},
	}
	for name, coordinates := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := geo.ParseRouteLine(coordinates)

			assert.ErrorContains(t, err, "vertex")
		})
	}
}
