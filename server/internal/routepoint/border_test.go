package routepoint

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/language"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/geo"
)

func TestRouteYieldsOneBorderPoint(t *testing.T) {
	testCases := map[string]struct {
		line     orb.LineString
		expected string
	}{
		"ferry":                         {orb.LineString{{12.13, 54.05}, {12.10, 54.20}, {12.9, 54.9}, {13.15, 55.37}, {13.1, 55.5}}, "Germany → Sweden"},
		"ferry from quay to quay":       {orb.LineString{{1.86, 50.975}, {1.34, 51.12}}, "France → United Kingdom"},
		"sea bridge":                    {orb.LineString{{12.55, 55.63}, {12.67, 55.63}, {12.78, 55.59}, {12.9, 55.565}, {13.05, 55.55}}, "Denmark → Sweden"},
		"river bridge":                  {orb.LineString{{7.75, 48.575}, {7.80, 48.574}, {7.90, 48.56}}, "France → Germany"},
		"three crossings in 30 km":      {orb.LineString{{15, 52.32}, {14.45, 52.32}, {14.75, 52.36}, {14.2, 52.4}}, "Poland → Germany"},
		"into an enclave":               {orb.LineString{{26.2, -29.1}, {27.9, -29.4}}, "South Africa → Lesotho"},
		"western hemisphere":            {orb.LineString{{-99.4, 28}, {-99.8, 27}}, "United States → Mexico"},
		"outline over the antimeridian": {orb.LineString{{27.3, 56.5}, {29, 56.3}}, "Latvia → Russia"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []string{testCase.expected}, listNames(FindAlongRoute(testCase.line), apitypes.PointTypeBorder))
		})
	}
}

func TestRouteYieldsNoBorderPoint(t *testing.T) {
	testCases := map[string]orb.LineString{
		"Swiss bank of the Rhine": {
			{9.50, 47.01}, {9.47, 47.06}, {9.51, 47.10}, {9.485, 47.18}, {9.52, 47.25}, {9.60, 47.35}, {9.655, 47.40}, {9.64, 47.45}, {9.50, 47.47},
		},
		"German bank of the Neisse": {
			{14.80, 50.90}, {14.89, 50.945}, {14.93, 51.015}, {14.96, 51.10}, {14.985, 51.155}, {15.00, 51.25}, {14.965, 51.335}, {14.72, 51.54}, {14.64, 51.74},
		},
		"Luxembourg bank of the Moselle": {
			{6.35, 49.50}, {6.365, 49.545}, {6.36, 49.575}, {6.42, 49.62}, {6.44, 49.68}, {6.495, 49.715}, {6.40, 49.72},
		},
		"domestic ferry": {{11.9, 42.1}, {9.4, 40.9}},
		"open sea":       {{-30, 40}, {-35, 45}},
	}
	for name, line := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Empty(t, listNames(FindAlongRoute(line), apitypes.PointTypeBorder))
		})
	}
}

func TestBorderPointLiesAtTheCrossingWithBothCountries(t *testing.T) {
	oderBridge := orb.Point{14.578, 52.315}

	points := FindAlongRoute(orb.LineString{{15, 52.32}, oderBridge, {14.2, 52.32}})

	require.Len(t, points, 1)
	assert.Equal(t, new("PL"), points[0].FromCountry)
	assert.Equal(t, new("DE"), points[0].ToCountry)
	assert.Equal(t, 30_000, points[0].RadiusM)
	assert.Less(t, geo.CalculateDistanceM(oderBridge, points[0].Position), 2000.0)
}

func TestFindCrossingsIncludesTheReturnCrossing(t *testing.T) {
	crossings := FindCrossings(geo.NewRoute(orb.LineString{{15, 52.32}, {14, 52.32}, {15, 52.32}}), nil)

	require.Len(t, crossings, 2)
	assert.Equal(t, "Niemcy → Polska", crossings[1].FormatName(language.Polish))
}

func TestTrackThatEndsJustBeyondABorderCrossesItOnlyAtAKnownPoint(t *testing.T) {
	track := geo.NewRoute(orb.LineString{{22.5, 50}, {23.05, 49.958}, {23.13, 49.955}})
	borderPoints := FindAlongRoute(orb.LineString{{22.5, 50}, {23.5, 49.93}})

	assert.Len(t, FindCrossings(track, borderPoints), 1)
	assert.Empty(t, FindCrossings(track, nil))
}

func TestTrackThatEndsOnTheNearBankDoesNotCrossAKnownBorder(t *testing.T) {
	goerlitz := orb.Point{14.985, 51.155}
	borderPoints := FindAlongRoute(orb.LineString{{14.5, 51.17}, goerlitz, {15.4, 51.15}})

	assert.Empty(t, FindCrossings(geo.NewRoute(orb.LineString{{14.5, 51.17}, goerlitz}), borderPoints))
}

func TestEveryEmbeddedCountryHasAName(t *testing.T) {
	for _, outline := range loadOutlines() {
		name := Crossing{FromCountry: outline.country, ToCountry: "PL"}.FormatName(language.English)

		require.Regexp(t, `^\S.* → Poland$`, name, "country %s", outline.country)
	}
}

func TestCountryCodesFollowISO3166(t *testing.T) {
	simferopol, kyrenia := orb.Point{34.1, 44.95}, orb.Point{33.32, 35.3}

	assert.Equal(t, "UA", findCountry(simferopol))
	assert.Equal(t, "CY", findCountry(kyrenia))
}
