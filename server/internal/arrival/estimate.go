// Package arrival estimates when a truck reaches its remaining stops, and stores how late each delivery is.
package arrival

import (
	"cmp"
	"time"

	"github.com/paulmach/orb"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/geo"
)

// detourFactor is the usual ratio of road distance to straight-line distance.
const detourFactor = 1.3

// trip is the input of an estimate.
type trip struct {
	position apitypes.Position
	route    *geo.Route
	// stops are the operator's points in route order, whatever their state.
	stops          []apitypes.Point
	departsAt      time.Time
	recentSpeedKmh float64
}

// waypoint is a position on the truck's way, with the distances from the truck to it.
type waypoint struct {
	position      orb.Point
	routeOffsetKm *float64
	distanceKm    float64
	// roadDistanceKm is distanceKm with detourFactor applied to its straight lines.
	roadDistanceKm float64
	alongRoute     bool
}

// estimateArrivals returns an arrival for each pending stop. The truck is assumed to visit the tasks in order.
// It makes no detour to a point of interest or back to a missed task, so those delay no other stop.
func (t trip) estimateArrivals() []apitypes.PointArrival {
	arrivals := []apitypes.PointArrival{}
	reachedCount := t.countReachedStops()
	truck := t.locateTruck(t.stops[:reachedCount])
	previous := truck
	for index, stop := range t.stops {
		isMissed := index < reachedCount || truck.isPast(stop)
		isTask := stop.Type == apitypes.PointTypeTask
		switch {
		case stop.State != apitypes.PointStatePending, isMissed && !isTask:
			continue
		case isMissed:
			arrivals = append(arrivals, t.createArrival(stop, truck.advanceTo(stop)))
		case isTask:
			previous = previous.advanceTo(stop)
			arrivals = append(arrivals, t.createArrival(stop, previous))
		default:
			arrivals = append(arrivals, t.createArrival(stop, previous.advanceTo(stop)))
		}
	}
	return arrivals
}

// countReachedStops returns the number of stops up to the one that the truck reached most recently. The final
// stop does not count, because a round trip starts inside its radius.
func (t trip) countReachedStops() int {
	var count int
	var latestReachedAt time.Time
	for index := range len(t.stops) - 1 {
		stop := t.stops[index]
		if reachedAt := cmp.Or(stop.ArrivedAt, stop.DoneAt); reachedAt != nil && reachedAt.After(latestReachedAt) {
			count, latestReachedAt = index+1, *reachedAt
		}
	}
	return count
}

func (t trip) locateTruck(reachedStops []apitypes.Point) waypoint {
	var minOffsetM float64
	for _, stop := range reachedStops {
		if stop.RouteOffsetKm != nil {
			minOffsetM = *stop.RouteOffsetKm*geo.MetersPerKilometer - float64(stop.RadiusM)
		}
	}
	truck := waypoint{position: orb.Point{t.position.Lon, t.position.Lat}, alongRoute: true}
	if projection := t.route.ProjectVehicle(truck.position, t.position.Heading, minOffsetM); projection != nil {
		truck.routeOffsetKm = new(projection.OffsetM / geo.MetersPerKilometer)
	}
	return truck
}

func (t trip) createArrival(stop apitypes.Point, destination waypoint) apitypes.PointArrival {
	arrivesAt := t.departsAt.Add(calculateDrivingTime(destination.roadDistanceKm, t.recentSpeedKmh)).Round(time.Second)
	return apitypes.PointArrival{
		PointID:       stop.ID,
		ArrivesAt:     arrivesAt,
		DistanceKm:    destination.distanceKm,
		AlongRoute:    destination.alongRoute,
		LateByMinutes: CalculateLateMinutes(arrivesAt, stop.DueAt),
	}
}

// CalculateLateMinutes returns the whole minutes from dueAt to arrivesAt: 0 when on time, and nil without dueAt.
func CalculateLateMinutes(arrivesAt time.Time, dueAt *time.Time) *int {
	if dueAt == nil {
		return nil
	}
	return new(max(int(arrivesAt.Sub(*dueAt).Minutes()), 0))
}

func (w waypoint) isPast(stop apitypes.Point) bool {
	return w.routeOffsetKm != nil && stop.RouteOffsetKm != nil && *w.routeOffsetKm > *stop.RouteOffsetKm
}

// advanceTo follows the route line if w and stop are on it in that order, and a straight line otherwise.
func (w waypoint) advanceTo(stop apitypes.Point) waypoint {
	position := orb.Point{stop.Lon, stop.Lat}
	legKm := geo.CalculateDistanceM(w.position, position) / geo.MetersPerKilometer
	roadLegKm := legKm * detourFactor
	followsRoute := w.routeOffsetKm != nil && stop.RouteOffsetKm != nil && !w.isPast(stop)
	if followsRoute {
		// The offsets of a truck and a stop beside the route can be equal while they are kilometers apart.
		legKm = max(legKm, *stop.RouteOffsetKm-*w.routeOffsetKm)
		roadLegKm = legKm
	}
	return waypoint{
		position:       position,
		routeOffsetKm:  stop.RouteOffsetKm,
		distanceKm:     w.distanceKm + legKm,
		roadDistanceKm: w.roadDistanceKm + roadLegKm,
		alongRoute:     w.alongRoute && followsRoute,
	}
}
