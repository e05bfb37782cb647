package tracking

import (
	"cmp"
	"fmt"
	"math"
	"time"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/delivery"
)

const (
	maxBatteryPercent = 100
	// A truck is stationary by displacement, not by speed: a parked phone often reports 0.4 km/h or none.
	stationaryRadiusCm = 200 * centimetersPerMeter
	maxStationaryGap   = 15 * time.Minute
	// backlogAge separates a backlog from the fixes of a phone that is online, which sends them every minute.
	backlogAge = 5 * time.Minute
)

const saveStateSQL = `
UPDATE deliveries SET distance_cm = ?, track_version = ?, last_signal_at = ?, backlog_received_at = ?,
	last_lat = ?, last_lon = ?, last_speed_kmh = ?, last_heading = ?, last_accuracy_m = ?, last_position_at = ?,
	stationary_lat = ?, stationary_lon = ?, stationary_since = ?,
	battery_percent = ?, charging = ?, location_enabled = ?, device_reported_at = ?
WHERE id = ?`

// advanceState makes fix the last position of state, and returns its distance from the previous one.
func advanceState(state *delivery.TrackingState, fix *Fix) (segmentCm int64) {
	if state.LastPositionAt != nil {
		segmentCm = fix.measureDistanceCm(*state.LastLat, *state.LastLon)
	}
	if !continuesStationaryPeriod(state, fix) {
		state.StationaryLat, state.StationaryLon, state.StationarySince = &fix.Lat, &fix.Lon, &fix.At
	}
	state.LastLat, state.LastLon, state.LastPositionAt = &fix.Lat, &fix.Lon, &fix.At
	state.LastSpeedKmh, state.LastHeading, state.LastAccuracyM = fix.SpeedKmh, fix.Heading, fix.AccuracyM
	return segmentCm
}

// continuesStationaryPeriod lets a gap end only a short period. A long one ends when the truck moves, so that a
// breakdown stays reported after a loss of signal.
func continuesStationaryPeriod(state *delivery.TrackingState, fix *Fix) bool {
	if state.StationarySince == nil || fix.measureDistanceCm(*state.StationaryLat, *state.StationaryLon) > stationaryRadiusCm {
		return false
	}
	isLongStop := state.LastPositionAt.Sub(*state.StationarySince) >= delivery.MinLongStopDuration
	return isLongStop || fix.At.Sub(*state.LastPositionAt) <= maxStationaryGap
}

// recordReception records that new fixes arrived, the oldest of them dated firstAt.
func recordReception(change *delivery.Change, firstAt time.Time) {
	if change.Now.Sub(firstAt) > backlogAge {
		change.Delivery.BacklogReceivedAt = &change.Now
	}
	if !change.IsLate() {
		change.Delivery.LastSignalAt = &change.Now
	}
}

func applyDeviceReport(state *delivery.TrackingState, report apitypes.DeviceReport, now time.Time) {
	state.BatteryPercent, state.Charging, state.DeviceReportedAt = nil, report.Charging, &now
	if percent := keepInRange(report.BatteryPercent, maxBatteryPercent); percent != nil {
		state.BatteryPercent = new(int(math.Round(*percent)))
	}
	// An unknown value must not undo a location report.
	state.LocationEnabled = cmp.Or(report.LocationEnabled, state.LocationEnabled)
}

// listStateParams returns the parameters of saveStateSQL.
func listStateParams(row *delivery.Delivery) []any {
	return []any{
		row.DistanceCm, row.TrackVersion, row.LastSignalAt, row.BacklogReceivedAt,
		row.LastLat, row.LastLon, row.LastSpeedKmh, row.LastHeading, row.LastAccuracyM, row.LastPositionAt,
		row.StationaryLat, row.StationaryLon, row.StationarySince,
		row.BatteryPercent, row.Charging, row.LocationEnabled, row.DeviceReportedAt, row.ID,
	}
}

func saveState(change *delivery.Change) error {
	if err := change.Tx.Exec(saveStateSQL, listStateParams(change.Delivery)...).Error; err != nil {
		return fmt.Errorf("update tracking state of delivery %s: %w", change.Delivery.ID, err)
	}
	return nil
}
