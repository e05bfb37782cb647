// Package routepoint finds the major cities and country borders along a line, from embedded
// GeoNames and Natural Earth data that scripts/geodata generates.
package routepoint

import (
	"cmp"
	"math"
	"slices"

	"github.com/paulmach/orb"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/geo"
)

const (
	// MaxPointCount limits the points of one line. Those beyond it in route order are omitted.
	MaxPointCount = 500

	cityRadiusM   = 20_000
	borderRadiusM = 30_000
	lookaheadM    = 60_000

	sampleSpacingM = 500
	// maxSampleCount bounds the cost of any line: beyond 10,000 km the spacing grows instead.
	maxSampleCount = 20_000
)

// Point is a city or a border crossing.
type Point struct {
	Type         apitypes.PointType
	Name         string
	Position     orb.Point
	RadiusM      int
	RouteOffsetM float64
	// FromCountry and ToCountry are ISO 3166-1 alpha-2 codes, and nil for a city.
	FromCountry, ToCountry *string
}

// sample is one of the evenly spaced positions along a route.
type sample struct {
	position orb.Point
	offsetM  float64
}

// FindAlongRoute returns the cities and borders of line in route order. One that line passes again
// is returned once, because two geofences at one position would both fire on each pass.
func FindAlongRoute(line orb.LineString) []Point {
	samples := sampleRoute(geo.NewRoute(line))
	candidates := findCityPoints(samples)
	for _, crossing := range detectCrossings(samples, nil) {
		candidates = append(candidates, crossing.toPoint())
	}
	slices.SortStableFunc(candidates, func(a, b Point) int { return cmp.Compare(a.RouteOffsetM, b.RouteOffsetM) })

	var points []Point
	for _, candidate := range candidates {
		if len(points) < MaxPointCount && !slices.ContainsFunc(points, candidate.IsSameAs) {
			points = append(points, candidate)
		}
	}
	return points
}

// FindAhead returns the cities and borders on the next 60 km of heading. RouteOffsetM is the
// distance from position. A city that heading leads away from is omitted.
func FindAhead(position orb.Point, heading float64) []Point {
	points := FindAlongRoute(orb.LineString{position, geo.CalculateDestination(position, heading, lookaheadM)})
	return slices.DeleteFunc(points, func(point Point) bool {
		return point.Type == apitypes.PointTypeCity && point.RouteOffsetM == 0
	})
}

// IsSameAs reports whether both points are the same city, or crossings of one border, in either
// direction, within 30 km of each other.
func (p Point) IsSameAs(other Point) bool {
	if p.Type != other.Type {
		return false
	}
	if p.Type == apitypes.PointTypeCity {
		return p.Name == other.Name && geo.CalculateDistanceM(p.Position, other.Position) <= cityRadiusM
	}
	return p.sortCountries() == other.sortCountries() && geo.CalculateDistanceM(p.Position, other.Position) <= borderRadiusM
}

func (p Point) sortCountries() [2]string {
	if p.FromCountry == nil || p.ToCountry == nil {
		return [2]string{}
	}
	return [2]string{min(*p.FromCountry, *p.ToCountry), max(*p.FromCountry, *p.ToCountry)}
}

func sampleRoute(route *geo.Route) []sample {
	if route.LengthM() == 0 {
		return nil
	}
	intervalCount := min(int(math.Ceil(route.LengthM()/sampleSpacingM)), maxSampleCount)
	samples := make([]sample, intervalCount+1)
	for index := range samples {
		offsetM := route.LengthM() * float64(index) / float64(intervalCount)
		samples[index] = sample{position: route.InterpolatePosition(offsetM), offsetM: offsetM}
	}
	return samples
}
