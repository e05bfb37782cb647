// Package geo measures distances on the globe and projects positions onto route lines.
// A position is an orb.Point: longitude, then latitude, in degrees.
package geo

import (
	"errors"
	"fmt"
	"math"

	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"
)

const (
	// MetersPerKilometer converts the meters of this package to the kilometers of the API.
	MetersPerKilometer = 1000
	// EarthRadiusM is the mean radius.
	EarthRadiusM = 6371008.8
	// MetersPerDegree is the length of one degree of latitude.
	MetersPerDegree = EarthRadiusM * math.Pi / 180

	// orb uses the equatorial radius, which makes every distance 0.11% longer.
	meanRadiusRatio = EarthRadiusM / orb.EarthRadius
)

// CalculateDistanceM returns the haversine distance between two positions.
func CalculateDistanceM(from, to orb.Point) float64 {
	distanceM := orbgeo.DistanceHaversine(from, to) * meanRadiusRatio
	if math.IsNaN(distanceM) {
		// Rounding takes the haversine of antipodal positions above 1.
		return math.Pi * EarthRadiusM
	}
	return distanceM
}

// CalculateBearing returns the initial bearing in degrees clockwise from north, in [0, 360).
func CalculateBearing(from, to orb.Point) float64 {
	return math.Mod(orbgeo.Bearing(from, to)+360, 360)
}

// CalculateDestination returns the position distanceM from origin on the initial bearing.
func CalculateDestination(origin orb.Point, bearing, distanceM float64) orb.Point {
	destination := orbgeo.PointAtBearingAndDistance(origin, bearing, distanceM/meanRadiusRatio)
	return orb.Point{WrapDegrees(destination.Lon()), destination.Lat()}
}

// WrapDegrees returns the equivalent angle in [-180, 180].
func WrapDegrees(degrees float64) float64 {
	return degrees - 360*math.RoundToEven(degrees/360)
}

// IsValidPosition reports whether both coordinates are numbers within their ranges.
func IsValidPosition(position orb.Point) bool {
	return math.Abs(position.Lon()) <= 180 && math.Abs(position.Lat()) <= 90
}

// ParseRouteLine converts [lon, lat] pairs to a line that is empty or has at least two vertices.
func ParseRouteLine(coordinates [][]float64) (orb.LineString, error) {
	if len(coordinates) == 1 {
		return nil, errors.New("route line has 1 vertex, expected 0 or at least 2")
	}
	line := make(orb.LineString, len(coordinates))
	for index, coordinate := range coordinates {
		if len(coordinate) != 2 || !IsValidPosition(orb.Point(coordinate)) {
			return nil, fmt.Errorf("route line vertex %d is %v, expected [lon, lat] within ±180 and ±90", index, coordinate)
		}
		line[index] = orb.Point(coordinate)
	}
	return line, nil
}

// ConvertToCoordinates returns the [lon, lat] pairs of line, never nil.
func ConvertToCoordinates(line orb.LineString) [][]float64 {
	coordinates := make([][]float64, len(line))
	for index := range line {
		coordinates[index] = line[index][:]
	}
	return coordinates
}
