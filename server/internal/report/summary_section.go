package report

import (
	"cmp"
	"strings"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/i18n"
)

const (
	cardGap            = 2.5
	summaryColumnWidth = (contentWidth + cardGap) / 4
	summaryPadding     = 4.0
	tintOpacity        = 0.12
)

// summaryField is a labelled value. An empty value is printed as missingValue.
type summaryField struct {
	labelID, value, detail string
}

func (r *tripReport) drawSummary() {
	r.drawTitle()
	r.drawParties()
	r.drawFigures()
}

func (r *tripReport) drawTitle() {
	const titleLineHeight, chipHeight = 9.0, 7.0
	statusColor := statusColors[r.header.Status]
	status := span{r.formatStatus(r.header.Status, r.header.CancelledAt), styleStrong.withColor(statusColor)}
	chipWidth := r.measureText(status) + 2*summaryPadding
	r.SetAlpha(tintOpacity, "Normal")
	r.fillRoundedRect(contentRight-chipWidth, r.cursorY+(titleLineHeight-chipHeight)/2, chipWidth, chipHeight, 2, statusColor)
	r.SetAlpha(1, "Normal")
	r.drawCenteredText(status, contentRight-chipWidth/2, r.cursorY+titleLineHeight/2)

	for _, line := range r.wrapText([]span{{r.header.Title, styleTitle}}, contentWidth-chipWidth-summaryPadding) {
		r.drawText(line, pageMargin, r.cursorY+titleLineHeight/2)
		r.cursorY += titleLineHeight
	}
	r.cursorY += summaryPadding
}

func (r *tripReport) drawParties() {
	fields := []summaryField{
		{labelID: "field.code", value: r.header.Code},
		{labelID: "field.vehicle", value: formatOptional(r.header.VehiclePlate, strings.TrimSpace)},
		{labelID: "actor.driver", value: formatOptional(r.header.Driver, getDisplayName)},
		{labelID: "actor.operator", value: formatOptional(r.header.Operator, getDisplayName)},
	}
	var height float64
	for index, field := range fields {
		paragraphs := []span{{r.getLabel(field.labelID), styleSecondary}, {cmp.Or(field.value, missingValue), styleStrong}}
		lines := r.wrapText(paragraphs, summaryColumnWidth-summaryPadding)
		height = max(height, r.drawLines(lines, pageMargin+float64(index)*summaryColumnWidth, r.cursorY))
	}
	r.cursorY += height + summaryPadding
}

func (r *tripReport) drawFigures() {
	const cardHeight = 21.0
	for index, field := range r.buildFigures() {
		x := pageMargin + float64(index)*summaryColumnWidth
		r.fillRoundedRect(x, r.cursorY, summaryColumnWidth-cardGap, cardHeight, cornerRadius, colorBackground)
		r.drawText(span{r.getLabel(field.labelID), styleSecondary}, x+summaryPadding, r.cursorY+4.7)
		r.drawText(span{cmp.Or(field.value, missingValue), styleFigure}, x+summaryPadding, r.cursorY+cardHeight/2)
		r.drawText(span{field.detail, styleSecondary}, x+summaryPadding, r.cursorY+cardHeight-4.7)
	}
	r.cursorY += cardHeight
}

func (r *tripReport) buildFigures() []summaryField {
	startedAt, endedAt := r.header.StartedAt, r.header.EndedAt
	var duration string
	if startedAt != nil && endedAt != nil {
		duration = r.Translate("duration.total", i18n.Params{"Duration": r.formatInterval(*startedAt, *endedAt)})
	}
	return []summaryField{
		{"field.startedAt", formatOptional(startedAt, r.formatTime), formatOptional(startedAt, r.formatDate)},
		{"field.endedAt", formatOptional(endedAt, r.formatTime), formatOptional(endedAt, r.formatDate)},
		{"field.distance", r.formatDistance(r.header.DistanceKm), duration},
		r.buildTaskFigure(),
	}
}

func (r *tripReport) buildTaskFigure() summaryField {
	var taskCount, doneCount int
	for _, stop := range r.stops {
		if stop.Type != apitypes.PointTypeTask {
			continue
		}
		taskCount++
		if stop.State == apitypes.PointStateDone {
			doneCount++
		}
	}
	if taskCount == 0 {
		return summaryField{labelID: "tasks.heading"}
	}
	ratio := r.Translate("tasks.ratio", i18n.Params{"DoneCount": doneCount, "TaskCount": taskCount})
	return summaryField{"tasks.heading", ratio, r.getLabel("tasks.done")}
}
