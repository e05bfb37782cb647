package routepoint

import (
	"slices"

	"github.com/paulmach/orb"
	"golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/geo"
)

// The outlines can be kilometers off, so a road beside a border appears to cross it repeatedly.
// A visit to a country counts only if it gets a minimum distance from the adjacent visits' countries.
const (
	minVisitDepthM = 2_000
	// minExcursionDepthM applies when the route returns to the country that it came from.
	minExcursionDepthM = 4_000
)

// A quay can lie outside the outlines, so an end of the route takes the country of nearby land.
const (
	coastSearchStepM      = 1_000
	maxCoastSearchRadiusM = 5_000
)

// Crossing is where a route leaves FromCountry for ToCountry: on a ferry or a long bridge, the coast
// that it departs from.
type Crossing struct {
	FromCountry, ToCountry string
	Position               orb.Point
	RouteOffsetM           float64
}

// countryVisit is a run of samples in one country, without the samples at sea.
type countryVisit struct {
	country string
	samples []sample
}

// FindCrossings returns every border crossing of route in route order, repeated ones included.
func FindCrossings(route *geo.Route) []Crossing {
	return detectCrossings(sampleRoute(route))
}

// FormatName returns both country names in the language of tag, such as "Poland → Germany".
func (c Crossing) FormatName(tag language.Tag) string {
	namer := display.Regions(tag)
	return namer.Name(language.MustParseRegion(c.FromCountry)) + " → " + namer.Name(language.MustParseRegion(c.ToCountry))
}

func (c Crossing) toPoint() Point {
	return Point{
		Type:         apitypes.PointTypeBorder,
		Name:         c.FormatName(language.English),
		Position:     c.Position,
		RadiusM:      borderRadiusM,
		RouteOffsetM: c.RouteOffsetM,
		FromCountry:  &c.FromCountry,
		ToCountry:    &c.ToCountry,
	}
}

func detectCrossings(samples []sample) []Crossing {
	var crossings []Crossing
	visits := removeShallowVisits(groupByCountry(samples))
	for index := 1; index < len(visits); index++ {
		from, to := visits[index-1], visits[index]
		if from.country == to.country {
			continue
		}
		exit := from.samples[len(from.samples)-1]
		crossings = append(crossings, Crossing{
			FromCountry:  from.country,
			ToCountry:    to.country,
			Position:     exit.position,
			RouteOffsetM: exit.offsetM,
		})
	}
	return crossings
}

func groupByCountry(samples []sample) []countryVisit {
	var visits []countryVisit
	for index, sample := range samples {
		country := findCountry(sample.position)
		if country == noCountry && (index == 0 || index == len(samples)-1) {
			country = findCoastCountry(sample.position)
		}
		if country == noCountry {
			continue
		}
		if len(visits) == 0 || visits[len(visits)-1].country != country {
			visits = append(visits, countryVisit{country: country})
		}
		visit := &visits[len(visits)-1]
		visit.samples = append(visit.samples, sample)
	}
	return visits
}

func findCoastCountry(position orb.Point) string {
	for radiusM := coastSearchStepM; radiusM <= maxCoastSearchRadiusM; radiusM += coastSearchStepM {
		if country := probeCountries(position, float64(radiusM), func(string) bool { return true }); country != noCountry {
			return country
		}
	}
	return noCountry
}

func removeShallowVisits(visits []countryVisit) []countryVisit {
	var confirmed []countryVisit
	for index, visit := range visits {
		previousCountry, nextCountry := noCountry, noCountry
		if index > 0 {
			previousCountry = visits[index-1].country
		}
		if index < len(visits)-1 {
			nextCountry = visits[index+1].country
		}
		if visit.reachesMinDepth(previousCountry, nextCountry) {
			confirmed = append(confirmed, visit)
		}
	}
	return confirmed
}

func (v countryVisit) reachesMinDepth(previousCountry, nextCountry string) bool {
	var depthM float64 = minVisitDepthM
	if previousCountry == nextCountry {
		depthM = minExcursionDepthM
	}
	isAdjacent := func(country string) bool { return country == previousCountry || country == nextCountry }
	return slices.ContainsFunc(v.samples, func(sample sample) bool {
		return probeCountries(sample.position, depthM, isAdjacent) == noCountry
	})
}
