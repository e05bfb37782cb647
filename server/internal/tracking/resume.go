package tracking

import (
	"fmt"
	"time"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/delivery"
)

const (
	resumeDistanceCm = 5_000 * centimetersPerMeter
	resumeSpeedKmh   = 40
)

// The segment of the first fix was driven before the stop. An unknown speed is derived from the segment: 1 cm/s is
// 0.036 km/h.
const findResumeTimeSQL = `
SELECT min(at) FROM (
	SELECT at,
		sum(segment_cm) OVER track - first_value(segment_cm) OVER track AS moved_cm,
		coalesce(speed_kmh, 0.036 * segment_cm / nullif(extract(epoch FROM at - lag(at) OVER track), 0)) AS speed_kmh
	FROM position_fixes WHERE delivery_id = ? AND at >= ?
	WINDOW track AS (ORDER BY at, client_id)
) AS fix
WHERE moved_cm >= ? AND speed_kmh > ?`

// resumeIfDriving returns a stop that the driver forgot to end to IN_TRANSIT, as of the fix that shows driving.
func resumeIfDriving(change *delivery.Change) error {
	row := change.Delivery
	if row.AutoResumeAfter == nil {
		return nil
	}
	var resumedAt *time.Time
	err := change.Tx.Raw(findResumeTimeSQL, row.ID, row.AutoResumeAfter, resumeDistanceCm, resumeSpeedKmh).Row().Scan(&resumedAt)
	if err != nil {
		return fmt.Errorf("measure movement of delivery %s after %s: %w", row.ID, row.AutoResumeAfter, err)
	}
	if resumedAt == nil {
		return nil
	}
	return change.SetSystemStatus(apitypes.DeliveryStatusInTransit, change.ResolveTime(resumedAt))
}
