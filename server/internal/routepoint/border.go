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
	// minTerminalDepthM applies when a track starts or ends beside a border that its delivery has as a point.
	minTerminalDepthM = 750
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

// FindCrossings returns every border crossing of a driven track in order, repeated ones included.
// knownPoints are the generated points of its delivery.
func FindCrossings(track *geo.Route, knownPoints []Point) []Crossing {
	return detectCrossings(sampleRoute(track), knownPoints)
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

func detectCrossings(samples []sample, knownPoints []Point) []Crossing {
	var crossings []Crossing
	visits := removeShallowVisits(groupByCountry(samples), knownPoints)
	for index := 1; index < len(visits); index++ {
		if from, to := visits[index-1], visits[index]; from.country != to.country {
			crossings = append(crossings, newCrossing(from, to))
		}
	}
	return crossings
}

func newCrossing(from, to countryVisit) Crossing {
	exit := from.samples[len(from.samples)-1]
	return Crossing{FromCountry: from.country, ToCountry: to.country, Position: exit.position, RouteOffsetM: exit.offsetM}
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

func removeShallowVisits(visits []countryVisit, knownPoints []Point) []countryVisit {
	var confirmed []countryVisit
	for index, visit := range visits {
		var previous, next countryVisit
		if index > 0 {
			previous = visits[index-1]
		}
		if index < len(visits)-1 {
			next = visits[index+1]
		}
		if visit.reachesDepth(visit.selectMinDepthM(previous, next, knownPoints), previous.country, next.country) {
			confirmed = append(confirmed, visit)
		}
	}
	return confirmed
}

// selectMinDepthM takes the adjacent visits, which have noCountry at the ends of the route.
func (v countryVisit) selectMinDepthM(previous, next countryVisit, knownPoints []Point) float64 {
	isKnownCrossing := func(from, to countryVisit) bool {
		return slices.ContainsFunc(knownPoints, newCrossing(from, to).toPoint().IsSameAs)
	}
	switch {
	case previous.country == next.country:
		return minExcursionDepthM
	case previous.country == noCountry && isKnownCrossing(v, next), next.country == noCountry && isKnownCrossing(previous, v):
		return minTerminalDepthM
	default:
		return minVisitDepthM
	}
}

func (v countryVisit) reachesDepth(depthM float64, previousCountry, nextCountry string) bool {
	isAdjacent := func(country string) bool { return country == previousCountry || country == nextCountry }
	return slices.ContainsFunc(v.samples, func(sample sample) bool {
		return probeCountries(sample.position, depthM, isAdjacent) == noCountry
	})
}
