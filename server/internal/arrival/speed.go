package arrival

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kilopost/server/internal/database"
	"kilopost/server/internal/delivery"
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
const movementsQuery = `
	SELECT truck.id AS delivery_id, movement.*
	FROM unnest(?::uuid[], ?::timestamptz[]) AS truck (id, last_position_at), LATERAL (
		SELECT coalesce(sum(km), 0) AS distance_km, coalesce(sum(hours), 0) AS hours
		FROM (
			SELECT segment_cm / 1e5::float8 AS km, date_part('epoch', at - lag(at) OVER (ORDER BY at)) / 3600 AS hours
			FROM position_fixes
			WHERE delivery_id = truck.id AND at >= truck.last_position_at - make_interval(secs => ?)
		) AS segments
		WHERE hours <= 5 / 60.0 AND km BETWEEN 5 * hours AND 200 * hours
	) AS movement`

type movement struct {
	DeliveryID        uuid.UUID
	DistanceKm, Hours float64
}

// loadRecentSpeedsKmh returns the average moving speed of each row in the speedWindow before its last position.
func loadRecentSpeedsKmh(db *gorm.DB, rows []*delivery.Delivery) (map[uuid.UUID]float64, error) {
	var movements []movement
	err := db.Raw(movementsQuery,
		database.ToColumn(rows, func(row *delivery.Delivery) uuid.UUID { return row.ID }),
		database.ToColumn(rows, func(row *delivery.Delivery) *time.Time { return row.LastPositionAt }),
		speedWindow.Seconds()).Scan(&movements).Error
	if err != nil {
		return nil, fmt.Errorf("load recent movement of %d deliveries: %w", len(rows), err)
	}
	weightHours := typicalSpeedWeight.Hours()
	speedsKmh := make(map[uuid.UUID]float64, len(rows))
	for _, truck := range movements {
		speedsKmh[truck.DeliveryID] = (truck.DistanceKm + typicalSpeedKmh*weightHours) / (truck.Hours + weightHours)
	}
	return speedsKmh, nil
}

// calculateDrivingTime limits a low recentSpeedKmh to slowdownDuration: city traffic does not predict the next
// 1,000 km.
func calculateDrivingTime(distanceKm, recentSpeedKmh float64) time.Duration {
	nearKm := min(distanceKm, recentSpeedKmh*slowdownDuration.Hours())
	hours := nearKm/recentSpeedKmh + (distanceKm-nearKm)/max(recentSpeedKmh, typicalSpeedKmh)
	return time.Duration(hours * float64(time.Hour))
}
