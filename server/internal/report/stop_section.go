package report

import (
	"slices"
	"strconv"
	"strings"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/arrival"
	"kilopost/server/internal/i18n"
)

func (r *tripReport) buildStopTable() table {
	stops := table{heading: r.getLabel("stops.heading"), columns: []column{
		{"", 0.06},
		{r.getLabel("stops.name"), 0.30},
		{r.getLabel("stops.dueAt"), 0.14},
		{r.getLabel("stops.arrivedAt"), 0.19},
		{r.getLabel("stops.departedAt"), 0.14},
		{r.getLabel("stops.waitingTime"), 0.17},
	}}
	for index, stop := range r.stops {
		typeAndState := r.getLabel("pointType."+string(stop.Type)) + textSeparator + r.getLabel("pointState."+string(stop.State))
		stops.rows = append(stops.rows, []cell{
			{{strconv.Itoa(index + 1), styleStrong}},
			{{stop.Name, styleStrong}, {typeAndState, styleSecondary}, {formatOptional(stop.Note, strings.TrimSpace), styleSecondary}},
			r.buildTimeCell(stop.DueAt),
			r.buildArrivalCell(stop),
			r.buildTimeCell(stop.DepartedAt),
			r.buildWaitingCell(stop),
		})
	}
	return stops
}

func (r *tripReport) buildArrivalCell(stop apitypes.Point) cell {
	paragraphs := r.buildTimeCell(stop.ArrivedAt)
	if stop.ArrivedAt == nil || stop.DueAt == nil {
		return paragraphs
	}
	lateMinutes := *arrival.CalculateLateMinutes(*stop.ArrivedAt, stop.DueAt)
	if lateMinutes == 0 {
		return append(paragraphs, span{r.getLabel("stops.onTime"), styleLabel.withColor(colorSuccess)})
	}
	duration := strings.ReplaceAll(r.formatMinutes(lateMinutes), " ", string(noBreakSpace))
	lateness := r.Translate("stops.lateBy", i18n.Params{"Duration": duration})
	return append(paragraphs, span{lateness, styleLabel.withColor(colorWarning)})
}

// buildWaitingCell measures from arrival to departure. Tracking ends at UNLOADED, so the stop that was reached
// last has no departure and is measured until then.
func (r *tripReport) buildWaitingCell(stop apitypes.Point) cell {
	switch {
	case stop.ArrivedAt != nil && stop.DepartedAt != nil:
		return cell{{r.formatInterval(*stop.ArrivedAt, *stop.DepartedAt), styleStrong}}
	case r.header.EndedAt != nil && r.wasReachedLast(stop):
		return cell{
			{r.formatInterval(*stop.ArrivedAt, *r.header.EndedAt), styleStrong},
			{r.getLabel("stops.untilUnloaded"), styleSecondary},
		}
	default:
		return cell{{missingValue, styleSecondary}}
	}
}

func (r *tripReport) wasReachedLast(stop apitypes.Point) bool {
	return stop.ArrivedAt != nil && !slices.ContainsFunc(r.stops, func(other apitypes.Point) bool {
		return other.ArrivedAt != nil && other.ArrivedAt.After(*stop.ArrivedAt)
	})
}
