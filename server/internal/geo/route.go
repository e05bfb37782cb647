package geo

import (
	"slices"

	"github.com/paulmach/orb"
)

// Route is a line with the distance from its start to each vertex.
type Route struct {
	line     orb.LineString
	offsetsM []float64
}

// NewRoute measures line, which may be empty or repeat vertices.
func NewRoute(line orb.LineString) *Route {
	offsetsM := make([]float64, len(line))
	for index := 1; index < len(line); index++ {
		offsetsM[index] = offsetsM[index-1] + CalculateDistanceM(line[index-1], line[index])
	}
	return &Route{line: line, offsetsM: offsetsM}
}

// LengthM returns the sum of the segment lengths.
func (r *Route) LengthM() float64 {
	if len(r.offsetsM) == 0 {
		return 0
	}
	return r.offsetsM[len(r.offsetsM)-1]
}

// FindSegment returns the index of the first vertex of the segment that contains offsetM, and the
// fraction of that segment before offsetM. offsetM is clamped to the route, which needs two vertices.
func (r *Route) FindSegment(offsetM float64) (index int, fraction float64) {
	endIndex, _ := slices.BinarySearch(r.offsetsM, min(offsetM, r.LengthM()))
	if endIndex == 0 {
		return 0, 0
	}
	startM, endM := r.offsetsM[endIndex-1], r.offsetsM[endIndex]
	return endIndex - 1, min((offsetM-startM)/(endM-startM), 1)
}

// InterpolatePosition returns the position offsetM along a route of at least two vertices.
func (r *Route) InterpolatePosition(offsetM float64) orb.Point {
	return r.interpolateSegment(r.FindSegment(offsetM))
}

// interpolateSegment is linear in degrees, because maps draw a long segment straight and not as a
// great circle.
func (r *Route) interpolateSegment(index int, fraction float64) orb.Point {
	start, end := r.line[index], r.line[index+1]
	return orb.Point{
		WrapDegrees(start.Lon() + fraction*WrapDegrees(end.Lon()-start.Lon())),
		start.Lat() + fraction*(end.Lat()-start.Lat()),
	}
}
