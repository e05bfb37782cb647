package routepoint

import (
	"slices"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/geo"
)

// warsawToRotterdam follows the motorways A2, A12, A10, A2, A30 and A1.
var warsawToRotterdam = orb.LineString{
	{21.01, 52.23}, {19.63, 51.90}, {18.25, 52.15}, {16.90, 52.35}, {15.55, 52.32}, {14.58, 52.315},
	{13.30, 52.30}, {11.62, 52.19}, {10.52, 52.31}, {9.73, 52.42}, {8.80, 52.20}, {8.05, 52.25},
	{7.04, 52.31}, {5.97, 52.17}, {5.12, 52.06}, {4.48, 51.92},
}

func listNames(points []Point, pointTypes ...apitypes.PointType) []string {
	var names []string
	for _, point := range points {
		if slices.Contains(pointTypes, point.Type) {
			names = append(names, point.Name)
		}
	}
	return names
}

func listAllNames(points []Point) []string {
	return listNames(points, apitypes.PointTypeCity, apitypes.PointTypeBorder)
}

func resampleLine(line orb.LineString, vertexCount int) orb.LineString {
	route := geo.NewRoute(line)
	resampled := make(orb.LineString, vertexCount)
	for index := range resampled {
		resampled[index] = route.InterpolatePosition(route.LengthM() * float64(index) / float64(vertexCount-1))
	}
	return resampled
}

func createGlobalZigzag() orb.LineString {
	line := make(orb.LineString, 20_000)
	for index := range line {
		line[index] = orb.Point{geo.WrapDegrees(float64(index) * 97.3), float64(index%2)*110 - 45}
	}
	return line
}

func TestWarsawToRotterdamYieldsCitiesAndBordersInRouteOrder(t *testing.T) {
	expected := []string{"Warsaw", "Poznań", "Poland → Germany", "Hannover", "Germany → Netherlands", "Rotterdam"}

	names := listAllNames(FindAlongRoute(warsawToRotterdam))

	actual := slices.DeleteFunc(names, func(name string) bool { return !slices.Contains(expected, name) })
	assert.Equal(t, expected, actual)
}

func TestCityOver20KmFromTheRouteIsOmitted(t *testing.T) {
	assert.NotContains(t, listAllNames(FindAlongRoute(warsawToRotterdam)), "Berlin")
}

func TestDenseLineYieldsTheSamePointsAsSparseLine(t *testing.T) {
	expected := listAllNames(FindAlongRoute(warsawToRotterdam))

	assert.Equal(t, expected, listAllNames(FindAlongRoute(resampleLine(warsawToRotterdam, 20_000))))
}

func TestCityPointLiesAtTheCityCenterWithTheOffsetOfTheClosestApproach(t *testing.T) {
	points := FindAlongRoute(orb.LineString{{17.93, 52.35}, {16, 52.35}})

	require.Len(t, points, 1)
	assert.Equal(t, 20_000, points[0].RadiusM)
	assert.Less(t, geo.CalculateDistanceM(orb.Point{16.93, 52.41}, points[0].Position), 1000.0)
	assert.InDelta(t, 68_000, points[0].RouteOffsetM, 1000)
}

func TestRoundTripYieldsEachPointOnceAtItsFirstPass(t *testing.T) {
	points := FindAlongRoute(orb.LineString{{17.5, 52.30}, {14, 52.32}, {17.5, 52.40}})

	assert.Equal(t, []string{"Poznań", "Poland → Germany"}, listAllNames(points))
}

func TestLineWithoutLengthYieldsNoPoints(t *testing.T) {
	assert.Empty(t, FindAlongRoute(nil))
	assert.Empty(t, FindAlongRoute(orb.LineString{{21, 52}, {21, 52}}))
}

func TestPointCountIsLimited(t *testing.T) {
	assert.Len(t, FindAlongRoute(createGlobalZigzag()), MaxPointCount)
}

func TestFindAhead(t *testing.T) {
	testCases := map[string]struct {
		position orb.Point
		heading  float64
		expected []string
	}{
		"border 45 km ahead":  {orb.Point{15.25, 52.32}, 270, []string{"Poland → Germany"}},
		"border 45 km behind": {orb.Point{15.25, 52.32}, 90, nil},
		"border 80 km ahead":  {orb.Point{15.75, 52.32}, 270, nil},
		"city 40 km ahead":    {orb.Point{17.5, 52.35}, 270, []string{"Poznań"}},
		"city 10 km behind":   {orb.Point{16.8, 52.35}, 270, nil},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, listAllNames(FindAhead(testCase.position, testCase.heading)))
		})
	}
}

func BenchmarkFindAlongRoute(b *testing.B) {
	warsawToSeville := append(slices.Clone(warsawToRotterdam), orb.Point{2.35, 48.86}, orb.Point{-1.5, 43.4}, orb.Point{-5.99, 37.39})
	lines := map[string]orb.LineString{
		"3000 km":       resampleLine(warsawToSeville, 20_000),
		"global zigzag": createGlobalZigzag(),
		"border zigzag": slices.Repeat(orb.LineString{{14.56, 52.315}, {14.60, 52.315}}, 10_000),
	}
	FindAlongRoute(warsawToRotterdam)
	for name, line := range lines {
		b.Run(name, func(b *testing.B) {
			for b.Loop() {
				FindAlongRoute(line)
			}
		})
	}
}
