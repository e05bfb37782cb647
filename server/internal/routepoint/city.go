package routepoint

import (
	"cmp"
	_ "embed"
	"encoding/json"
	"fmt"
	"slices"
	"sync"

	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/quadtree"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/geo"
)

//go:embed generated/cities.json
var citiesJSON []byte

// City has at least 100,000 inhabitants and no larger city within 20 km.
type City struct {
	Name       string  `json:"name"`
	Lon        float64 `json:"lon"`
	Lat        float64 `json:"lat"`
	Population int     `json:"population"`
}

// Point implements orb.Pointer.
func (c City) Point() orb.Point {
	return orb.Point{c.Lon, c.Lat}
}

var loadCityIndex = sync.OnceValue(func() *quadtree.Quadtree {
	var cities []City
	if err := json.Unmarshal(citiesJSON, &cities); err != nil {
		panic(fmt.Errorf("decode embedded cities.json: %w", err))
	}
	index := quadtree.New(orb.Bound{Min: orb.Point{-180, -90}, Max: orb.Point{180, 90}})
	for _, city := range cities {
		if err := index.Add(city); err != nil {
			panic(fmt.Errorf("index embedded city %q: %w", city.Name, err))
		}
	}
	return index
})

// ListCities returns the cities within bound, largest first.
func ListCities(bound orb.Bound) []City {
	var cities []City
	for _, pointer := range loadCityIndex().InBound(nil, bound) {
		if city, ok := pointer.(City); ok {
			cities = append(cities, city)
		}
	}
	slices.SortStableFunc(cities, func(a, b City) int { return cmp.Compare(b.Population, a.Population) })
	return cities
}

// cityPass is the first run of consecutive samples within cityRadiusM of a city.
type cityPass struct {
	pointIndex      int
	lastSampleIndex int
	minDistanceM    float64
}

// findCityPoints returns each city near samples, with the offset at which its first pass is closest.
func findCityPoints(samples []sample) []Point {
	var points []Point
	passes := map[City]*cityPass{}
	for sampleIndex, sample := range samples {
		for _, city := range ListCities(orbgeo.NewBoundAroundPoint(sample.position, cityRadiusM)) {
			distanceM := geo.CalculateDistanceM(sample.position, city.Point())
			if distanceM > cityRadiusM {
				continue
			}
			pass, exists := passes[city]
			if !exists {
				passes[city] = &cityPass{pointIndex: len(points), lastSampleIndex: sampleIndex, minDistanceM: distanceM}
				points = append(points, city.toPoint(sample.offsetM))
			} else if pass.addSample(sampleIndex, distanceM) {
				points[pass.pointIndex].RouteOffsetM = sample.offsetM
			}
		}
	}
	return points
}

// addSample extends the pass if sampleIndex is consecutive, and reports whether it is the closest.
func (p *cityPass) addSample(sampleIndex int, distanceM float64) bool {
	if sampleIndex != p.lastSampleIndex+1 {
		return false
	}
	isClosest := distanceM < p.minDistanceM
	p.lastSampleIndex, p.minDistanceM = sampleIndex, min(p.minDistanceM, distanceM)
	return isClosest
}

func (c City) toPoint(routeOffsetM float64) Point {
	return Point{
		Type:         apitypes.PointTypeCity,
		Name:         c.Name,
		Position:     c.Point(),
		RadiusM:      cityRadiusM,
		RouteOffsetM: routeOffsetM,
	}
}
