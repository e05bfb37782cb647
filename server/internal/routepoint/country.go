package routepoint

import (
	"sync"

	"github.com/paulmach/orb"

	"kilopost/server/internal/geo"
)

const (
	stripsPerDegree = 8
	probeCount      = 8
	noCountry       = ""
)

// chain is a run of consecutive edges of one outline. It holds indexes, because slices would double the strip index.
type chain struct {
	outline               *outline
	firstIndex, lastIndex int32
}

// loadStripIndex groups the outline edges by strips of longitude, so that a point-in-polygon test
// reads a few hundred edges and not half a million.
var loadStripIndex = sync.OnceValue(func() map[int][]chain {
	strips := map[int][]chain{}
	for _, outline := range loadOutlines() {
		indexOutline(strips, &outline)
	}
	return strips
})

func indexOutline(strips map[int][]chain, outline *outline) {
	ring := outline.ring
	var startIndex int32
	for index := int32(0); int(index) < len(ring); index++ {
		startStrip, strip := calculateStripIndex(ring[startIndex]), calculateStripIndex(ring[index])
		if strip == startStrip && int(index) < len(ring)-1 {
			continue
		}
		for key := min(startStrip, strip); key <= max(startStrip, strip); key++ {
			strips[key] = append(strips[key], chain{outline: outline, firstIndex: startIndex, lastIndex: index})
		}
		startIndex = index
	}
}

func calculateStripIndex(position orb.Point) int {
	return int((position.Lon() + 180) * stripsPerDegree)
}

// findCountry returns the code of the country that contains position, or noCountry at sea. A ray
// from inside a country crosses its outline an odd number of times. The file is sorted by country,
// so the chains of one country are adjacent.
func findCountry(position orb.Point) string {
	country, intersectionCount := noCountry, 0
	for _, chain := range loadStripIndex()[calculateStripIndex(position)] {
		if !chain.outline.bound.Contains(position) {
			continue
		}
		if chain.outline.country != country && intersectionCount%2 == 1 {
			break
		}
		country = chain.outline.country
		intersectionCount += chain.countIntersectionsNorthOf(position)
	}
	if intersectionCount%2 == 0 {
		return noCountry
	}
	return country
}

func (c chain) countIntersectionsNorthOf(position orb.Point) int {
	count := 0
	for index := c.firstIndex; index < c.lastIndex; index++ {
		start, end := c.outline.ring[index], c.outline.ring[index+1]
		if (start.Lon() > position.Lon()) == (end.Lon() > position.Lon()) {
			continue
		}
		fraction := (position.Lon() - start.Lon()) / (end.Lon() - start.Lon())
		if start.Lat()+fraction*(end.Lat()-start.Lat()) > position.Lat() {
			count++
		}
	}
	return count
}

// probeCountries returns the first country on a circle of radiusM around center that satisfies
// predicate, or noCountry.
func probeCountries(center orb.Point, radiusM float64, predicate func(country string) bool) string {
	for index := range probeCount {
		probe := geo.CalculateDestination(center, float64(index)*360/probeCount, radiusM)
		if country := findCountry(probe); country != noCountry && predicate(country) {
			return country
		}
	}
	return noCountry
}
