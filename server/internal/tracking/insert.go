package tracking

import (
	"fmt"
	"time"

	"kilopost/server/internal/database"
	"kilopost/server/internal/delivery"
)

const fixKeyConstraint = "position_fixes_pkey"

// insertFixesTemplate also saves the tracking state, which spares the hot path a round trip.
const insertFixesTemplate = `
WITH inserted AS (
	INSERT INTO position_fixes (delivery_id, driver_id, client_id, at, lat, lon, speed_kmh, heading, accuracy_m, segment_cm)
	SELECT ?, ?, * FROM unnest(
		?::uuid[], ?::timestamptz[], ?::float8[], ?::float8[], ?::float8[], ?::float8[], ?::float8[], ?::integer[])
	%s
	RETURNING at, segment_cm
), saved AS (` + saveStateSQL + `)
SELECT count(*), coalesce(sum(segment_cm), 0), min(at), max(at) FROM inserted`

var (
	// insertAllFixesSQL violates fixKeyConstraint if a fix is already stored.
	insertAllFixesSQL = fmt.Sprintf(insertFixesTemplate, "")
	insertNewFixesSQL = fmt.Sprintf(insertFixesTemplate, "ON CONFLICT (delivery_id, client_id) DO NOTHING")
)

// insertResult describes the fixes of a batch that were not yet stored.
type insertResult struct {
	count           int
	distanceCm      int64
	firstAt, lastAt *time.Time
}

func (r insertResult) followsLastPosition(state delivery.TrackingState) bool {
	return state.LastPositionAt == nil || r.firstAt.After(*state.LastPositionAt)
}

func insertFixes(change *delivery.Change, fixes []Fix, insertSQL string) (insertResult, error) {
	params := []any{
		change.Delivery.ID, change.Principal.UserID,
		database.ToColumn(fixes, func(fix Fix) [16]byte { return fix.ClientID }),
		database.ToColumn(fixes, func(fix Fix) time.Time { return fix.At }),
		database.ToColumn(fixes, func(fix Fix) float64 { return fix.Lat }),
		database.ToColumn(fixes, func(fix Fix) float64 { return fix.Lon }),
		database.ToColumn(fixes, func(fix Fix) *float64 { return fix.SpeedKmh }),
		database.ToColumn(fixes, func(fix Fix) *float64 { return fix.Heading }),
		database.ToColumn(fixes, func(fix Fix) *float64 { return fix.AccuracyM }),
		database.ToColumn(fixes, func(fix Fix) int64 { return fix.SegmentCm }),
	}
	var result insertResult
	err := change.Tx.Raw(insertSQL, append(params, listStateParams(change.Delivery)...)...).
		Row().Scan(&result.count, &result.distanceCm, &result.firstAt, &result.lastAt)
	if err != nil {
		return result, fmt.Errorf("insert %d fixes for delivery %s: %w", len(fixes), change.Delivery.ID, err)
	}
	return result, nil
}
