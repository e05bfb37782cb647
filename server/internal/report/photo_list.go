package report

import (
	"slices"
	"time"
)

// maxPhotoCount bounds the memory and size of a report. It exceeds the 50 items of a checklist.
const maxPhotoCount = 100

type photoEntry struct {
	url     string
	caption string
	takenAt *time.Time
}

type photoList struct {
	entries      []photoEntry
	omittedCount int
}

// collectPhotos lists the checklist's photos, then the others by time. Beyond maxPhotoCount it omits the oldest
// of the others, because the signed delivery note comes last.
func collectPhotos(content *trip, format *formatter) photoList {
	var checklistPhotos, tripPhotos []photoEntry
	for _, item := range content.checklist {
		if item.PhotoURL != nil {
			caption := format.getLabel("checklist.heading") + textSeparator + item.Label
			checklistPhotos = append(checklistPhotos, photoEntry{*item.PhotoURL, caption, item.DoneAt})
		}
	}
	for _, change := range content.statusChanges {
		if change.PhotoURL != nil {
			caption := format.getLabel("field.status") + textSeparator + format.formatStatus(change.To, nil)
			tripPhotos = append(tripPhotos, photoEntry{*change.PhotoURL, caption, &change.OccurredAt})
		}
	}
	for _, message := range content.photoMessages {
		caption := format.getLabel("photos.chat") + textSeparator + format.getLabel("actor."+string(message.SenderRole))
		tripPhotos = append(tripPhotos, photoEntry{*message.ImageURL, caption, &message.OccurredAt})
	}
	slices.SortStableFunc(tripPhotos, func(a, b photoEntry) int { return a.takenAt.Compare(*b.takenAt) })

	omittedCount := max(len(checklistPhotos)+len(tripPhotos)-maxPhotoCount, 0)
	return photoList{entries: slices.Concat(checklistPhotos, tripPhotos[omittedCount:]), omittedCount: omittedCount}
}
