package report

import (
	"strings"
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/i18n"
	"kilopost/server/internal/tracking"
)

func TestReportPrintsUserText(t *testing.T) {
	testCases := map[string]struct{ name, expected string }{
		"Polish":               {"Zażółć gęślą jaźń", "Zażółć gęślą jaźń"},
		"Ukrainian":            {"Ґанок Їжака Євгенія", "Ґанок Їжака Євгенія"},
		"decomposed accents":   {"Ko\u0308ln", "Köln"},
		"emoji":                {"Gate 🚚", "Gate □"},
		"PDF string syntax":    {`Gate (4) \`, `Gate (4) \`},
		"control characters":   {"Gate\t4\u200b", "Gate 4"},
		"break after a hyphen": {"Neustadt-Gleisweiler-Niederhochstadt Nord", "Neustadt-Gleisweiler-|Niederhochstadt Nord"},
		"break inside a word":  {strings.Repeat("W", 20) + " 4", strings.Repeat("W", 16) + "|WWWW 4"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			content := createTrip()
			content.stops = []apitypes.Point{createStop(testCase.name)}

			assert.Contains(t, renderText(t, content, nil, englishLocale), "|"+testCase.expected+"|")
		})
	}
}

func TestReportUsesTheTimeZoneAndNamesIt(t *testing.T) {
	locale := englishLocale
	var err error
	locale.Location, err = ParseTimeZone(new("Europe/Warsaw"))
	require.NoError(t, err)

	text := renderText(t, createTrip(), nil, locale)

	assert.Contains(t, text, "Started|07:00 CET|4 Jan 2027|")
	assert.Contains(t, text, "Time zone: Europe/Warsaw")
}

func TestReportFormatsTheDistanceForLanguageAndUnits(t *testing.T) {
	assert.Contains(t, renderText(t, createTrip(), nil, Locale{apitypes.LanguageDe, time.UTC, apitypes.UnitsKm}), "|1.196,4 km|")
	assert.Contains(t, renderText(t, createTrip(), nil, Locale{apitypes.LanguageEn, time.UTC, apitypes.UnitsMi}), "|743.4 mi|")
}

func TestReportTranslatesEveryStatus(t *testing.T) {
	content := createTrip()
	for status := range statusColors {
		content.statusChanges = append(content.statusChanges, createStatusChange(status))
	}
	for _, language := range i18n.Languages {
		assert.NotRegexp(t, `_|<no value>`, renderText(t, content, nil, Locale{language, time.UTC, apitypes.UnitsKm}))
	}
}

func TestStopShowsLatenessAndWaitingTime(t *testing.T) {
	content, stop := createTrip(), createStop("Depot")
	stop.DueAt, stop.ArrivedAt, stop.DepartedAt = addMinutes(60), addMinutes(140), addMinutes(185)
	content.stops = []apitypes.Point{stop}

	expected := "08:20 UTC|4 Jan 2027|Late by 1\u00a0h\u00a020\u00a0min|09:05 UTC|4 Jan 2027|45 min|"
	assert.Contains(t, renderText(t, content, nil, englishLocale), expected)
}

func TestWaitingTimeAtTheLastStopEndsAtUnloading(t *testing.T) {
	content, stop := createTrip(), createStop("Depot")
	stop.ArrivedAt = addMinutes(480)
	content.stops = []apitypes.Point{stop}

	assert.Contains(t, renderText(t, content, nil, englishLocale), "|2 h|until unloaded|")
}

func TestBorderCrossingHasTheTimeOfTheFixAtTheBorder(t *testing.T) {
	// The truck drives 0.02° west each minute, and so reaches the Oder at 14.58° in its 21st minute.
	fixes := make([]tracking.Vertex, 50)
	for minute := range fixes {
		fixes[minute] = tracking.Vertex{Lon: 15 - 0.02*float64(minute), Lat: 52.315, At: *addMinutes(minute)}
	}
	content := createTrip()
	content.crossings = findTimedCrossings(fixes, nil)

	assert.Regexp(t, `Poland → Germany\|06:2[0-3] UTC`, renderText(t, content, nil, englishLocale))
}

func TestBorderCrossingDuringAGapHasATimeRange(t *testing.T) {
	content := createTrip()
	content.crossings = findTimedCrossings([]tracking.Vertex{{Lon: 15, Lat: 52.3, At: tripStart}, {Lon: 14, Lat: 52.3, At: *addMinutes(50)}}, nil)

	expected := "After 4 Jan 2027, 06:00 UTC|and before 4 Jan 2027, 06:50 UTC"
	assert.Contains(t, renderText(t, content, nil, englishLocale), expected)
}

func TestTrackingGapShowsItsDurationAndDistance(t *testing.T) {
	content := createTrip()
	content.track = []apitypes.TrackSegment{
		{IsGap: true, Coordinates: [][]float64{{13, 52}, {13, 52.1}}, StartedAt: tripStart, EndedAt: *addMinutes(32)},
	}

	assert.Contains(t, renderText(t, content, nil, englishLocale), "06:32 UTC|4 Jan 2027|32 min|11.1 km|")
}

func TestTimeBeforeTheFirstFixAndAfterTheLastIsAGap(t *testing.T) {
	content := createTrip()
	content.track[0].StartedAt, content.track[0].EndedAt = *addMinutes(20), *addMinutes(420)

	assert.Regexp(t, `Tracking gaps\|.*\|20 min\|.*\|3 h\|`, renderText(t, content, nil, englishLocale))
}

func TestCompleteTrackIsStatedToHaveNoGaps(t *testing.T) {
	assert.Contains(t, renderText(t, createTrip(), nil, englishLocale), "recorded without gaps")
}

func TestRowTallerThanAPageContinuesWithinTheMargins(t *testing.T) {
	content, change := createTrip(), createStatusChange(apitypes.DeliveryStatusProblem)
	change.Note = new(strings.Repeat("x\n", 200))
	content.statusChanges = []apitypes.StatusChange{change}

	noteLineCount := 0
	for _, line := range renderLines(t, content, nil, englishLocale) {
		if line.text == "x" {
			noteLineCount++
			require.Greater(t, line.bottomOffsetPt, 56.0)
		}
	}

	assert.Equal(t, 200, noteLineCount)
}

func TestReportRendersAnyGeometry(t *testing.T) {
	testCases := map[string]orb.LineString{
		"nothing":      nil,
		"one position": {{21, 52}, {21, 52}},
		"open sea":     {{-30, 40}, {-31, 41}},
		"pole to pole": {{-180, -90}, {180, 90}},
	}
	for name, line := range testCases {
		t.Run(name, func(t *testing.T) {
			content := &trip{header: apitypes.DeliveryHeader{Status: apitypes.DeliveryStatusAssigned}, routeLine: line}

			assert.Contains(t, renderText(t, content, nil, englishLocale), "Page 1 of 1")
		})
	}
}
