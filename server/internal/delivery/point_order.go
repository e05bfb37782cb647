package delivery

import (
	"cmp"
	"math"
	"slices"

	"github.com/paulmach/orb"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/geo"
)

// sortPoints sets the route offsets of the planned points, and merges the cities and borders of the route line
// between them. Planned points and generated points that are not on the line keep their order.
func (i *itinerary) sortPoints() {
	i.projectPlannedPoints()
	alongRoute, others := partitionPoints(i.points, func(point apitypes.Point) bool {
		return point.Generated && point.RouteOffsetKm != nil
	})
	slices.SortStableFunc(alongRoute, func(first, second apitypes.Point) int {
		return cmp.Compare(*first.RouteOffsetKm, *second.RouteOffsetKm)
	})
	sorted := make([]apitypes.Point, 0, len(i.points))
	for _, point := range others {
		offsetKm := i.getMergeOffsetKm(point)
		for len(alongRoute) > 0 && *alongRoute[0].RouteOffsetKm <= offsetKm {
			sorted, alongRoute = append(sorted, alongRoute[0]), alongRoute[1:]
		}
		sorted = append(sorted, point)
	}
	i.points = slices.Concat(sorted, alongRoute)
	for index := range i.points {
		i.points[index].SortIndex = index
	}
}

func (i *itinerary) projectPlannedPoints() {
	var planned []*apitypes.Point
	var positions []orb.Point
	for index, point := range i.points {
		if isPlanned(point) {
			planned, positions = append(planned, &i.points[index]), append(positions, getPosition(point))
		}
	}
	for index, projection := range i.route.ProjectSequence(positions) {
		planned[index].RouteOffsetKm = nil
		if projection != nil {
			planned[index].RouteOffsetKm = new(projection.OffsetM / geo.MetersPerKilometer)
		}
	}
}

// getMergeOffsetKm returns the offset of point or, for a point off the line, of the line's nearest position.
func (i *itinerary) getMergeOffsetKm(point apitypes.Point) float64 {
	if point.RouteOffsetKm != nil {
		return *point.RouteOffsetKm
	}
	passes := i.route.FindPasses(getPosition(point), math.Inf(1))
	if len(passes) == 0 {
		return 0
	}
	nearest := slices.MinFunc(passes, func(first, second geo.Projection) int {
		return cmp.Compare(first.DistanceM, second.DistanceM)
	})
	return nearest.OffsetM / geo.MetersPerKilometer
}

// findPlannedIndex returns the index for a new planned point: where the rest of the route line first passes
// position, or else the end.
func (i *itinerary) findPlannedIndex(position orb.Point) int {
	passedCount, passedKm := i.countPassedPoints(), 0.0
	for _, point := range i.points[:passedCount] {
		passedKm = max(passedKm, getValueOrZero(point.RouteOffsetKm))
	}
	for _, pass := range i.route.FindPasses(position, geo.MaxRouteDeviationM) {
		if offsetKm := pass.OffsetM / geo.MetersPerKilometer; offsetKm >= passedKm {
			return i.findUpcomingIndex(func(point apitypes.Point) bool { return getValueOrZero(point.RouteOffsetKm) > offsetKm })
		}
	}
	return len(i.points)
}

// findUpcomingIndex returns the index of the first match among the points that the truck has not passed, or the end.
func (i *itinerary) findUpcomingIndex(isMatch func(apitypes.Point) bool) int {
	passedCount := i.countPassedPoints()
	if index := slices.IndexFunc(i.points[passedCount:], isMatch); index >= 0 {
		return passedCount + index
	}
	return len(i.points)
}

// countPassedPoints counts the points up to the last done one. An arrival proves less: on a round trip, the
// geofence of the last point fires at the start.
func (i *itinerary) countPassedPoints() int {
	for index, point := range slices.Backward(i.points) {
		if point.State == apitypes.PointStateDone {
			return index + 1
		}
	}
	return 0
}

// setPlannedPoints replaces the planned points in order, and leaves the generated points between them.
func (i *itinerary) setPlannedPoints(planned []apitypes.Point) {
	var points []apitypes.Point
	for _, point := range i.points {
		if point.Generated {
			points = append(points, point)
		} else if len(planned) > 0 {
			points, planned = append(points, planned[0]), planned[1:]
		}
	}
	i.points = slices.Concat(points, planned)
}
