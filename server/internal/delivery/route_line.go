package delivery

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/wkb"
	"gorm.io/gorm"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/database"
	"kilopost/server/internal/geo"
)

const saveRouteLineSQL = `
INSERT INTO delivery_routes (delivery_id, line) VALUES (?, ?)
ON CONFLICT (delivery_id) DO UPDATE SET line = excluded.line`

// LoadRouteLine returns the planned route of a delivery, which is empty when it has none.
func LoadRouteLine(db *gorm.DB, deliveryID uuid.UUID) (orb.LineString, error) {
	lines, err := LoadRouteLines(db, []uuid.UUID{deliveryID})
	return lines[deliveryID], err
}

// LoadRouteLines returns the planned routes of deliveries by delivery ID.
func LoadRouteLines(db *gorm.DB, deliveryIDs []uuid.UUID) (map[uuid.UUID]orb.LineString, error) {
	var rows []struct {
		DeliveryID uuid.UUID
		Line       []byte
	}
	err := db.Table("delivery_routes").Find(&rows, "delivery_id = ANY(?)", database.ToArray(deliveryIDs)).Error
	if err != nil {
		return nil, fmt.Errorf("load route lines of %d deliveries: %w", len(deliveryIDs), err)
	}
	lines := make(map[uuid.UUID]orb.LineString, len(rows))
	for _, row := range rows {
		var line orb.LineString
		if err := wkb.Scanner(&line).Scan(row.Line); err != nil {
			return nil, fmt.Errorf("decode route line of delivery %s: %w", row.DeliveryID, err)
		}
		lines[row.DeliveryID] = line
	}
	return lines, nil
}

func (c *Change) replaceRouteLine(itinerary *itinerary, coordinates apitypes.RouteLine) error {
	line, err := geo.ParseRouteLine(coordinates)
	if err != nil {
		return apperror.NewInvalidField("/routeLine", "is invalid: %v", err)
	}
	if line.Equal(itinerary.line) {
		return nil
	}
	if err := c.Tx.Exec(saveRouteLineSQL, c.Delivery.ID, wkb.Value(line)).Error; err != nil {
		return fmt.Errorf("save route line of delivery %s: %w", c.Delivery.ID, err)
	}
	itinerary.replaceLine(line)
	c.Delivery.RouteVersion++
	c.Delivery.NextLookaheadCm = 0
	return c.SaveHeader("route_version", "next_lookahead_cm")
}
