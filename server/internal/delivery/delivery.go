// Package delivery owns deliveries with their assignments, checklist, status, points, alerts and event log.
// Every write to a delivery, also from another package, is a Change.
package delivery

import (
	"time"

	"github.com/google/uuid"

	"kilopost/server/internal/apitypes"
)

const centimetersPerKilometer = 100_000

// MinLongStopDuration is the length from which a stationary period is a problem, unless the status or a point
// explains it.
const MinLongStopDuration = 45 * time.Minute

// Delivery is a row of the deliveries table.
type Delivery struct {
	ID           uuid.UUID
	Code         string
	Title        string
	VehiclePlate *string
	OperatorID   uuid.UUID
	// DriverID is nil before a join, and after a leave, release or cancellation.
	DriverID    *uuid.UUID
	CreatedAt   time.Time
	StartedAt   *time.Time
	EndedAt     *time.Time
	CancelledAt *time.Time
	// ReleasedAt is the time of the latest release.
	ReleasedAt *time.Time

	Status      apitypes.DeliveryStatus
	StatusSince time.Time
	StatusNote  *string
	StopReason  *apitypes.StopReason
	StopUntil   *time.Time
	// AutoResumeAfter is set while driving would end the status. Only later fixes count as driving.
	AutoResumeAfter *time.Time
	// ResumedAt is the end of the latest declared stop or driver change. Earlier fixes are no unplanned stop.
	ResumedAt     *time.Time
	EndedByDriver bool

	RouteVersion         int
	EventSequence        int64
	DriverReadSequence   int64
	OperatorReadSequence int64
	// UnreadMessageCount counts the driver's messages after OperatorReadSequence.
	UnreadMessageCount int
	OpenProblemCount   int

	TrackingState
}

// TrackingState holds the columns of a delivery that fix batches update.
type TrackingState struct {
	DistanceCm int64
	// TrackVersion increases when the track changes anywhere but at its end.
	TrackVersion   int
	LastLat        *float64
	LastLon        *float64
	LastSpeedKmh   *float64
	LastHeading    *float64
	LastAccuracyM  *float64
	LastPositionAt *time.Time
	// LastSignalAt is the server's time of the latest new fix, entry into IN_TRANSIT or join.
	LastSignalAt *time.Time
	// BacklogReceivedAt is the server's time of the latest batch with fixes that had waited on the phone.
	BacklogReceivedAt *time.Time
	// The stationary fields describe the first fix of the period that the truck has spent at its last position.
	StationaryLat    *float64
	StationaryLon    *float64
	StationarySince  *time.Time
	BatteryPercent   *int
	Charging         *bool
	LocationEnabled  *bool
	DeviceReportedAt *time.Time
	// NextLookaheadCm is the DistanceCm beyond which the cities and borders ahead are searched again.
	NextLookaheadCm int64
}

// IsEnRoute reports whether the delivery has started and is not unloaded.
func (d *Delivery) IsEnRoute() bool {
	return d.StartedAt != nil && d.EndedAt == nil
}

// DistanceKm returns the length of the driven track.
func (s *TrackingState) DistanceKm() float64 {
	return float64(s.DistanceCm) / centimetersPerKilometer
}

// LastPosition returns the newest fix, or nil before the first.
func (s *TrackingState) LastPosition() *apitypes.Position {
	if s.LastPositionAt == nil {
		return nil
	}
	return &apitypes.Position{
		Lat: *s.LastLat, Lon: *s.LastLon, At: *s.LastPositionAt,
		SpeedKmh: s.LastSpeedKmh, Heading: s.LastHeading, AccuracyM: s.LastAccuracyM,
	}
}

// DeviceState returns the phone's last report, or nil before the first.
func (s *TrackingState) DeviceState() *apitypes.DeviceState {
	if s.DeviceReportedAt == nil {
		return nil
	}
	return &apitypes.DeviceState{
		BatteryPercent: s.BatteryPercent, Charging: s.Charging,
		LocationEnabled: s.LocationEnabled, ReportedAt: *s.DeviceReportedAt,
	}
}
