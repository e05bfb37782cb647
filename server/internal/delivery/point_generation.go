package delivery

import (
	"slices"

	"github.com/google/uuid"
	"github.com/paulmach/orb"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/geo"
	"kilopost/server/internal/routepoint"
)

// SelectMissingPoints returns the candidates that are not yet among the generated points of points.
func SelectMissingPoints(candidates []routepoint.Point, points []apitypes.Point) []routepoint.Point {
	return slices.DeleteFunc(slices.Clone(candidates), func(candidate routepoint.Point) bool {
		return findGeneratedIndex(points, candidate) >= 0
	})
}

// AddPointsAhead adds candidates, which lie ahead of the truck, unless the truck is on its route line.
func (c *Change) AddPointsAhead(candidates []routepoint.Point) error {
	position := c.Delivery.LastPosition()
	if len(candidates) == 0 || position == nil || !c.Delivery.IsEnRoute() {
		return nil
	}
	truck := orb.Point{position.Lon, position.Lat}
	return c.editItinerary(func(itinerary *itinerary) error {
		if len(itinerary.route.FindPasses(truck, geo.MaxRouteDeviationM)) == 0 {
			for _, candidate := range candidates {
				itinerary.insertPointAhead(truck, candidate)
			}
		}
		return nil
	})
}

// insertPointAhead puts candidate before the first upcoming planned point that is farther from the truck.
func (i *itinerary) insertPointAhead(truck orb.Point, candidate routepoint.Point) {
	if len(i.points) >= maxPlannedPointCount+routepoint.MaxPointCount {
		return
	}
	distanceM := geo.CalculateDistanceM(truck, candidate.Position)
	index := i.findUpcomingIndex(func(point apitypes.Point) bool {
		return isPlanned(point) && point.State == apitypes.PointStatePending &&
			geo.CalculateDistanceM(truck, getPosition(point)) > distanceM
	})
	i.points = slices.Insert(i.points, index, applyCandidate(i.newPoint(), candidate))
}

// replaceLine generates the cities and borders of line. A point that remains keeps its ID and state. One that the
// truck has reached stays in any case, because its times are part of the trip's record.
func (i *itinerary) replaceLine(line orb.LineString) {
	i.line, i.route = line, geo.NewRoute(line)
	candidates := routepoint.FindAlongRoute(line)
	alongRoute := make([]apitypes.Point, 0, len(candidates))
	for _, candidate := range candidates {
		point := i.newPoint()
		if index := findGeneratedIndex(i.points, candidate); index >= 0 {
			point = i.points[index]
			i.points = slices.Delete(i.points, index, index+1)
		}
		point.RouteOffsetKm = new(candidate.RouteOffsetM / geo.MetersPerKilometer)
		alongRoute = append(alongRoute, applyCandidate(point, candidate))
	}
	kept, _ := partitionPoints(i.points, func(point apitypes.Point) bool {
		return isPlanned(point) || point.State != apitypes.PointStatePending
	})
	for index := range kept {
		kept[index].RouteOffsetKm = nil
	}
	i.points = slices.Concat(kept, alongRoute)
}

func (i *itinerary) newPoint() apitypes.Point {
	return apitypes.Point{ID: uuid.New(), DeliveryID: i.deliveryID, State: apitypes.PointStatePending}
}

func applyCandidate(point apitypes.Point, candidate routepoint.Point) apitypes.Point {
	point.Generated, point.Type, point.Name = true, candidate.Type, candidate.Name
	point.Lat, point.Lon, point.RadiusM = candidate.Position.Lat(), candidate.Position.Lon(), candidate.RadiusM
	point.FromCountry, point.ToCountry = candidate.FromCountry, candidate.ToCountry
	return point
}

func findGeneratedIndex(points []apitypes.Point, candidate routepoint.Point) int {
	return slices.IndexFunc(points, func(point apitypes.Point) bool {
		return point.Generated && candidate.IsSameAs(ToRoutePoint(point))
	})
}

// ToRoutePoint returns the fields that identify a generated city or border.
func ToRoutePoint(point apitypes.Point) routepoint.Point {
	return routepoint.Point{
		Type: point.Type, Name: point.Name, Position: getPosition(point),
		FromCountry: point.FromCountry, ToCountry: point.ToCountry,
	}
}
