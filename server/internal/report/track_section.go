package report

import (
	"cmp"
	"time"

	"github.com/paulmach/orb"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/geo"
	"kilopost/server/internal/i18n"
	"kilopost/server/internal/tracking"
)

func (r *tripReport) buildCrossingTable() table {
	crossings := table{heading: r.getLabel("crossings.heading"), columns: []column{
		{r.getLabel("pointType.border"), 0.50},
		{r.getLabel("field.time"), 0.33},
		{r.getLabel("crossings.distance"), 0.17},
	}}
	for _, crossing := range r.crossings {
		crossings.rows = append(crossings.rows, []cell{
			{{crossing.FormatName(r.languageTag), styleStrong}},
			r.buildCrossingTimeCell(crossing),
			{{r.formatDistance(crossing.RouteOffsetM / geo.MetersPerKilometer), styleBody}},
		})
	}
	return crossings
}

func (r *tripReport) buildCrossingTimeCell(crossing timedCrossing) cell {
	if crossing.latestAt.Sub(crossing.earliestAt) <= tracking.MinGapDuration {
		return r.buildTimeCell(&crossing.latestAt)
	}
	return cell{
		{r.Translate("crossings.after", i18n.Params{"Time": r.formatDateTime(crossing.earliestAt)}), styleBody},
		{r.Translate("crossings.before", i18n.Params{"Time": r.formatDateTime(crossing.latestAt)}), styleBody},
	}
}

// drawGaps also states that a track has no gaps, because a reader relies on that in a dispute.
func (r *tripReport) drawGaps() {
	gaps := r.buildGapTable()
	if len(gaps.rows) == 0 && len(r.track) > 0 {
		r.drawHeading(gaps.heading, lineHeight)
		r.drawParagraph(span{r.getLabel("gaps.empty"), styleBody})
	}
	r.drawTable(gaps)
}

func (r *tripReport) buildGapTable() table {
	gaps := table{heading: r.getLabel("gaps.heading"), columns: []column{
		{r.getLabel("gaps.from"), 0.25},
		{r.getLabel("gaps.to"), 0.25},
		{r.getLabel("gaps.duration"), 0.33},
		{r.getLabel("gaps.distance"), 0.17},
	}}
	for _, segment := range r.listGaps() {
		distance := span{missingValue, styleSecondary}
		if len(segment.Coordinates) > 0 {
			distance = span{r.formatDistance(geo.NewRoute(convertToLine(segment)).LengthM() / geo.MetersPerKilometer), styleBody}
		}
		gaps.rows = append(gaps.rows, []cell{
			r.buildTimeCell(&segment.StartedAt),
			r.buildTimeCell(&segment.EndedAt),
			{{r.formatInterval(segment.StartedAt, segment.EndedAt), styleStrong}},
			{distance},
		})
	}
	return gaps
}

// listGaps returns the track's gaps, and without coordinates those before its first fix and after its last.
func (r *tripReport) listGaps() []apitypes.TrackSegment {
	if r.header.StartedAt == nil {
		return nil
	}
	var gaps []apitypes.TrackSegment
	trackedUntil := *r.header.StartedAt
	appendUntrackedPeriod := func(endedAt time.Time) {
		if endedAt.Sub(trackedUntil) > tracking.MinGapDuration {
			gaps = append(gaps, apitypes.TrackSegment{StartedAt: trackedUntil, EndedAt: endedAt})
		}
	}
	for _, segment := range r.track {
		appendUntrackedPeriod(segment.StartedAt)
		if segment.IsGap {
			gaps = append(gaps, segment)
		}
		trackedUntil = segment.EndedAt
	}
	appendUntrackedPeriod(*cmp.Or(r.header.EndedAt, &r.createdAt))
	return gaps
}

func convertToLine(segment apitypes.TrackSegment) orb.LineString {
	line := make(orb.LineString, len(segment.Coordinates))
	for index, coordinate := range segment.Coordinates {
		line[index] = orb.Point(coordinate)
	}
	return line
}
