package report

import (
	"strings"

	"kilopost/server/internal/apitypes"
)

func (r *tripReport) buildStatusTable() table {
	history := table{heading: r.getLabel("history.heading"), columns: []column{
		{r.getLabel("field.time"), 0.15},
		{r.getLabel("field.status"), 0.21},
		{r.getLabel("history.actor"), 0.24},
		{r.getLabel("history.note"), 0.40},
	}}
	for _, change := range r.statusChanges {
		history.rows = append(history.rows, []cell{
			r.buildTimeCell(&change.OccurredAt),
			r.buildStatusCell(change),
			{{formatOptional(change.ActorName, strings.TrimSpace), styleBody}, {r.getLabel("actor." + string(change.By)), styleSecondary}},
			{{formatOptional(change.Note, strings.TrimSpace), styleBody}, {formatOptional(change.PhotoURL, r.formatPhotoNumber), styleSecondary}},
		})
	}
	return history
}

func (r *tripReport) buildStatusCell(change apitypes.StatusChange) cell {
	label := r.formatStatus(change.To, nil)
	if change.Outcome == apitypes.StatusOutcomeRejected {
		return cell{{label, styleBody.withColor(colorTextSecondary)}, {r.getLabel("history.rejected"), styleSecondary}}
	}
	paragraphs := cell{{label, styleStrong.withColor(statusColors[change.To])}}
	if change.StopReason != nil {
		paragraphs = append(paragraphs, span{r.getLabel("stopReason." + string(*change.StopReason)), styleSecondary})
	}
	return paragraphs
}

func (r *tripReport) buildChecklistTable() table {
	checklist := table{heading: r.getLabel("checklist.heading"), columns: []column{
		{r.getLabel("checklist.item"), 0.60},
		{r.getLabel("field.status"), 0.23},
		{r.getLabel("field.time"), 0.17},
	}}
	for _, item := range r.checklist {
		state := span{r.getLabel("checklist.unchecked"), styleStrong.withColor(colorWarning)}
		if item.Done {
			state = span{r.getLabel("checklist.checked"), styleStrong.withColor(colorSuccess)}
		}
		checklist.rows = append(checklist.rows, []cell{
			{{item.Label, styleBody}, {formatOptional(item.PhotoURL, r.formatPhotoNumber), styleSecondary}},
			{state},
			r.buildTimeCell(item.DoneAt),
		})
	}
	return checklist
}
