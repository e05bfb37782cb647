package arrival

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	// typicalSpeedKmh is a truck's average moving speed over a long distance.
	typicalSpeedKmh = 70
	// typicalSpeedWeight counts as driving at typicalSpeedKmh, so that a few fixes do not set the speed alone.
	typicalSpeedWeight = 5 * time.Minute

	speedWindow = 30 * time.Minute
	// slowdownDuration is how long a speed below typicalSpeedKmh is assumed to last.
	slowdownDuration = time.Hour
)

// A segment counts as movement if it spans at most 5 minutes, at 5 to 200 km/h.
const movementQuery = `
	SELECT coalesce(sum(km), 0) AS distance_km, coalesce(sum(hours), 0) AS hours
	FROM (
		SELECT segment_cm / 1e5::float8 AS km, date_part('epoch', at - lag(at) OVER (ORDER BY at)) / 3600 AS hours
		FROM position_fixes
		WHERE delivery_id = ? AND at >= ?
	) AS segments
	WHERE hours <= 5 / 60.0 AND km BETWEEN 5 * hours AND 200 * hours`

// loadRecentSpeedKmh returns the average moving speed in the speedWindow before lastPositionAt.
func loadRecentSpeedKmh(db *gorm.DB, deliveryID uuid.UUID, lastPositionAt time.Time) (float64, error) {
	var movement struct{ DistanceKm, Hours float64 }
	if err := db.Raw(movementQuery, deliveryID, lastPositionAt.Add(-speedWindow)).Scan(&movement).Error; err != nil {
		return 0, fmt.Errorf("load recent movement of delivery %s: %w", deliveryID, err)
	}
	weightHours := typicalSpeedWeight.Hours()
	return (movement.DistanceKm + typicalSpeedKmh*weightHours) / (movement.Hours + weightHours), nil
}

// calculateDrivingTime limits a low recentSpeedKmh to slowdownDuration: city traffic does not predict the next
// 1,000 km.
func calculateDrivingTime(distanceKm, recentSpeedKmh float64) time.Duration {
	nearKm := min(distanceKm, recentSpeedKmh*slowdownDuration.Hours())
	hours := nearKm/recentSpeedKmh + (distanceKm-nearKm)/max(recentSpeedKmh, typicalSpeedKmh)
	return time.Duration(hours * float64(time.Hour))
}
