package tracking

import (
	"bytes"
	"cmp"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"gorm.io/gorm"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/delivery"
	"kilopost/server/internal/geo"
)

const (
	centimetersPerMeter = 100
	maxAccuracyM        = 100
	maxSpeedKmh         = 500
	maxHeading          = 360
	maxClockLead        = 5 * time.Minute
	// An older date comes from an unset clock, or from a GPS week rollover, which is 19 years.
	maxFixAge = 15 * 365 * 24 * time.Hour
)

// Fix is a row of the position_fixes table.
type Fix struct {
	ClientID  uuid.UUID
	At        time.Time
	Lat       float64
	Lon       float64
	SpeedKmh  *float64
	Heading   *float64
	AccuracyM *float64
	// SegmentCm is the distance from the preceding fix. It is an integer, so that sums do not depend on their order.
	SegmentCm int64
}

// TableName implements GORM's Tabler.
func (Fix) TableName() string {
	return "position_fixes"
}

// SelectFixes returns a query for the fixes of a delivery in track order.
func SelectFixes(db *gorm.DB, deliveryID uuid.UUID) *gorm.DB {
	return db.Model(&Fix{}).Where("delivery_id = ?", deliveryID).Order("at, client_id")
}

// compareFixes is the order of SelectFixes.
func compareFixes(first, second Fix) int {
	return cmp.Or(first.At.Compare(second.At), bytes.Compare(first.ClientID[:], second.ClientID[:]))
}

func (f Fix) measureDistanceCm(lat, lon float64) int64 {
	return int64(math.Round(geo.CalculateDistanceM(orb.Point{lon, lat}, orb.Point{f.Lon, f.Lat}) * centimetersPerMeter))
}

// parseFix reports false for a fix that must be skipped. An optional measurement out of range becomes unknown.
func parseFix(input apitypes.FixInput, now time.Time) (Fix, bool) {
	if input.ClientID == nil || input.At == nil || input.Lat == nil || input.Lon == nil {
		return Fix{}, false
	}
	clientID, clientIDErr := uuid.Parse(*input.ClientID)
	at, atErr := time.Parse(time.RFC3339, *input.At)
	fix := Fix{
		ClientID: clientID, At: delivery.ToStoredTime(at), Lat: *input.Lat, Lon: *input.Lon,
		SpeedKmh:  keepInRange(input.SpeedKmh, maxSpeedKmh),
		Heading:   keepInRange(input.Heading, maxHeading),
		AccuracyM: keepInRange(input.AccuracyM, maxAccuracyM),
	}
	hasValidTime := atErr == nil && at.Sub(now) <= maxClockLead && now.Sub(at) <= maxFixAge
	isAccurate := input.AccuracyM == nil || *input.AccuracyM <= maxAccuracyM
	return fix, clientIDErr == nil && hasValidTime && isAccurate && geo.IsValidPosition(orb.Point{fix.Lon, fix.Lat})
}

func keepInRange(value *float64, maximum float64) *float64 {
	if value == nil || *value < 0 || *value > maximum {
		return nil
	}
	return value
}
