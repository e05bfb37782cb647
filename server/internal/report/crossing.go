package report

import (
	"time"

	"github.com/paulmach/orb"

	"kilopost/server/internal/geo"
	"kilopost/server/internal/routepoint"
	"kilopost/server/internal/tracking"
)

// timedCrossing is a border crossing of the driven track, with the times of the fixes around it.
type timedCrossing struct {
	routepoint.Crossing

	earliestAt, latestAt time.Time
}

// findTimedCrossings reads the track and not the border points, whose arrival is recorded 30 km before the border.
func findTimedCrossings(fixes []tracking.Vertex, generatedPoints []routepoint.Point) []timedCrossing {
	line := make(orb.LineString, len(fixes))
	for index, fix := range fixes {
		line[index] = orb.Point{fix.Lon, fix.Lat}
	}
	route := geo.NewRoute(line)

	var crossings []timedCrossing
	for _, crossing := range routepoint.FindCrossings(route, generatedPoints) {
		index, _ := route.FindSegment(crossing.RouteOffsetM)
		crossings = append(crossings, timedCrossing{Crossing: crossing, earliestAt: fixes[index].At, latestAt: fixes[index+1].At})
	}
	return crossings
}
