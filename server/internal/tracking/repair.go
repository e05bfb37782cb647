package tracking

import (
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kilopost/server/internal/database"
	"kilopost/server/internal/delivery"
)

// rangeWithNeighborsCondition selects a time range with the fix before it and the fix after it.
const rangeWithNeighborsCondition = `at BETWEEN
	coalesce((SELECT max(at) FROM position_fixes WHERE delivery_id = @delivery AND at < @first), @first) AND
	coalesce((SELECT min(at) FROM position_fixes WHERE delivery_id = @delivery AND at > @last), @last)`

// trackEndCondition selects the known stationary period, and at least enough fixes to show an unplanned stop.
const trackEndCondition = `at >= (SELECT least(max(at) - interval '1 hour', ?) FROM position_fixes WHERE delivery_id = ?)`

const updateSegmentsSQL = `
UPDATE position_fixes AS fix SET segment_cm = corrected.segment_cm
FROM unnest(?::uuid[], ?::integer[]) AS corrected (client_id, segment_cm)
WHERE fix.delivery_id = ? AND fix.client_id = corrected.client_id`

// repairTrack brings the tracking state from before a batch up to date with its late or partly repeated fixes.
func repairTrack(change *delivery.Change, inserted insertResult) error {
	state := &change.Delivery.TrackingState
	if !inserted.followsLastPosition(*state) {
		state.TrackVersion++
	}
	correctionCm, err := repairSegments(change, *inserted.firstAt, *inserted.lastAt)
	if err != nil {
		return err
	}
	state.DistanceCm += inserted.distanceCm + correctionCm
	return reloadLastPosition(change)
}

// repairSegments measures the segments that start or end within a time range again, and returns the change of their sum.
func repairSegments(change *delivery.Change, firstAt, lastAt time.Time) (correctionCm int64, err error) {
	deliveryID := change.Delivery.ID
	var fixes, corrected []Fix
	err = SelectFixes(change.Tx, deliveryID).Where(rangeWithNeighborsCondition,
		sql.Named("delivery", deliveryID), sql.Named("first", firstAt), sql.Named("last", lastAt)).Find(&fixes).Error
	if err != nil {
		return 0, fmt.Errorf("load fixes of delivery %s from %s to %s: %w", deliveryID, firstAt, lastAt, err)
	}
	for index, fix := range fixes {
		previous := fixes[max(index-1, 0)]
		segmentCm := fix.measureDistanceCm(previous.Lat, previous.Lon)
		if !fix.At.Before(firstAt) && segmentCm != fix.SegmentCm {
			correctionCm += segmentCm - fix.SegmentCm
			corrected = append(corrected, Fix{ClientID: fix.ClientID, SegmentCm: segmentCm})
		}
	}
	err = change.Tx.Exec(updateSegmentsSQL,
		database.ToColumn(corrected, func(fix Fix) uuid.UUID { return fix.ClientID }),
		database.ToColumn(corrected, func(fix Fix) int64 { return fix.SegmentCm }), deliveryID).Error
	if err != nil {
		return 0, fmt.Errorf("update %d segments of delivery %s: %w", len(corrected), deliveryID, err)
	}
	return correctionCm, nil
}

// reloadLastPosition derives the last position and the stationary period from the stored end of the track.
func reloadLastPosition(change *delivery.Change) error {
	row := change.Delivery
	var fixes []Fix
	if err := SelectFixes(change.Tx, row.ID).Find(&fixes, trackEndCondition, row.StationarySince, row.ID).Error; err != nil {
		return fmt.Errorf("load last fixes of delivery %s: %w", row.ID, err)
	}
	row.LastLat, row.LastLon, row.LastPositionAt = nil, nil, nil
	row.StationaryLat, row.StationaryLon, row.StationarySince = nil, nil, nil
	for index := range fixes {
		advanceState(&row.TrackingState, &fixes[index])
	}
	return nil
}
