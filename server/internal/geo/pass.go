package geo

import (
	"cmp"
	"math"
	"slices"

	"github.com/paulmach/orb"
)

// maxPassCount bounds the cost of a line that passes one position thousands of times.
const maxPassCount = 32

// Projection is the point at which one pass of a route is closest to a position.
type Projection struct {
	// OffsetM is the distance along the route.
	OffsetM float64
	// DistanceM is the distance between the position and the route.
	DistanceM float64
	// Bearing is the direction of the route.
	Bearing float64
}

// segmentProjection is the point of one segment that is closest to a position.
type segmentProjection struct {
	index          int
	fraction       float64
	squaredDegrees float64
}

// FindPasses returns, in route order, the local minima of the distance between position and the
// route that are at most maxDistanceM. Of more than maxPassCount, it returns the closest.
func (r *Route) FindPasses(position orb.Point, maxDistanceM float64) []Projection {
	minima := r.findDistanceMinima(position, maxDistanceM/MetersPerDegree)
	slices.SortFunc(minima, func(a, b segmentProjection) int { return cmp.Compare(a.index, b.index) })

	passes := make([]Projection, len(minima))
	for passIndex, minimum := range minima {
		startM, endM := r.offsetsM[minimum.index], r.offsetsM[minimum.index+1]
		passes[passIndex] = Projection{
			OffsetM:   startM + minimum.fraction*(endM-startM),
			DistanceM: CalculateDistanceM(position, r.interpolateSegment(minimum.index, minimum.fraction)),
			Bearing:   CalculateBearing(r.line[minimum.index], r.line[minimum.index+1]),
		}
	}
	return passes
}

// findDistanceMinima returns at most maxPassCount local minima, closest first.
func (r *Route) findDistanceMinima(position orb.Point, maxDegrees float64) []segmentProjection {
	var minima []segmentProjection
	lonScale := math.Cos(position.Lat() * math.Pi / 180)
	wasApproaching := true
	for index := range len(r.line) - 1 {
		if r.offsetsM[index] == r.offsetsM[index+1] {
			continue
		}
		candidate := r.projectOntoSegment(position, index, lonScale)
		isApproaching := candidate.fraction == 1 && r.offsetsM[index+1] < r.LengthM()
		isMinimum := !isApproaching && (wasApproaching || candidate.fraction > 0)
		if isMinimum && candidate.squaredDegrees <= maxDegrees*maxDegrees {
			minima = insertByDistance(minima, candidate)
		}
		wasApproaching = isApproaching
	}
	return minima
}

func insertByDistance(minima []segmentProjection, candidate segmentProjection) []segmentProjection {
	index := len(minima)
	for index > 0 && minima[index-1].squaredDegrees > candidate.squaredDegrees {
		index--
	}
	minima = slices.Insert(minima, index, candidate)
	return minima[:min(len(minima), maxPassCount)]
}

// projectOntoSegment works in an equirectangular plane centered on position, which needs no
// trigonometry per segment.
func (r *Route) projectOntoSegment(position orb.Point, index int, lonScale float64) segmentProjection {
	start, end := r.line[index], r.line[index+1]
	startX, startY := WrapDegrees(start.Lon()-position.Lon())*lonScale, start.Lat()-position.Lat()
	deltaX, deltaY := WrapDegrees(end.Lon()-start.Lon())*lonScale, end.Lat()-start.Lat()
	fraction := min(max(-(startX*deltaX+startY*deltaY)/(deltaX*deltaX+deltaY*deltaY), 0), 1)
	x, y := startX+fraction*deltaX, startY+fraction*deltaY
	return segmentProjection{index: index, fraction: fraction, squaredDegrees: x*x + y*y}
}
