package geo

import (
	"cmp"
	"math"
	"slices"

	"github.com/paulmach/orb"
)

const (
	// MaxRouteDeviationM is the distance beyond which a position is not on a route.
	MaxRouteDeviationM = 10_000

	// A pass is chosen by its distance from the position plus these penalties.
	backtrackPenaltyM       = 2_000
	oppositeHeadingPenaltyM = 500
)

// sequenceMatch is the minimum-cost assignment of passes that ends with pass for positions[index].
type sequenceMatch struct {
	index    int
	pass     Projection
	cost     float64
	previous *sequenceMatch
}

// ProjectSequence projects positions that are visited in the given order. Where the route passes a
// position several times, it chooses the passes that keep that order. An element is nil when its
// position is over MaxRouteDeviationM from the route.
func (r *Route) ProjectSequence(positions []orb.Point) []*Projection {
	matches := []*sequenceMatch{{}}
	for index, position := range positions {
		var extended []*sequenceMatch
		for _, pass := range r.FindPasses(position, MaxRouteDeviationM) {
			extended = append(extended, extendMinCostMatch(matches, index, pass))
		}
		if len(extended) > 0 {
			matches = extended
		}
	}

	projections := make([]*Projection, len(positions))
	match := selectMinCost(matches, func(match *sequenceMatch) float64 { return match.cost })
	for ; match.previous != nil; match = match.previous {
		projections[match.index] = &match.pass
	}
	return projections
}

// ProjectVehicle projects a vehicle that is known to have reached minOffsetM. Its heading, which may
// be nil, distinguishes the two directions of one road. The result is nil when position is over
// MaxRouteDeviationM from the route.
func (r *Route) ProjectVehicle(position orb.Point, heading *float64, minOffsetM float64) *Projection {
	passes := r.FindPasses(position, MaxRouteDeviationM)
	if len(passes) == 0 {
		return nil
	}
	return new(selectMinCost(passes, func(pass Projection) float64 {
		cost := calculatePassCost(pass, minOffsetM)
		if heading != nil && math.Abs(WrapDegrees(*heading-pass.Bearing)) > 90 {
			cost += oppositeHeadingPenaltyM
		}
		return cost
	}))
}

func extendMinCostMatch(matches []*sequenceMatch, index int, pass Projection) *sequenceMatch {
	calculateCost := func(match *sequenceMatch) float64 {
		return match.cost + calculatePassCost(pass, match.pass.OffsetM)
	}
	previous := selectMinCost(matches, calculateCost)
	return &sequenceMatch{index: index, pass: pass, cost: calculateCost(previous), previous: previous}
}

// calculatePassCost rounds to meters, so that passes over the same road tie and the first is chosen.
func calculatePassCost(pass Projection, minOffsetM float64) float64 {
	cost := math.Round(pass.DistanceM)
	if math.Round(pass.OffsetM-minOffsetM) < 0 {
		cost += backtrackPenaltyM
	}
	return cost
}

func selectMinCost[T any](candidates []T, calculateCost func(T) float64) T {
	return slices.MinFunc(candidates, func(a, b T) int { return cmp.Compare(calculateCost(a), calculateCost(b)) })
}
