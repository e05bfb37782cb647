package delivery

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/wkb"
	"gorm.io/gorm"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/geo"
)

const saveRouteLineSQL = `
INSERT INTO delivery_routes (delivery_id, line) VALUES (?, ?)
ON CONFLICT (delivery_id) DO UPDATE SET line = excluded.line`

// LoadRouteLine returns the planned route of a delivery, which is empty when it has none.
func LoadRouteLine(db *gorm.DB, deliveryID uuid.UUID) (orb.LineString, error) {
	var row struct{ Line []byte }
	if err := db.Table("delivery_routes").Find(&row, "delivery_id = ?", deliveryID).Error; err != nil {
		return nil, fmt.Errorf("load route line of delivery %s: %w", deliveryID, err)
	}
	line := orb.LineString{}
	if row.Line != nil {
		if err := wkb.Scanner(&line).Scan(row.Line); err != nil {
			return nil, fmt.Errorf("decode route line of delivery %s: %w", deliveryID, err)
		}
	}
	return line, nil
}

func (c *Change) replaceRouteLine(itinerary *itinerary, coordinates apitypes.RouteLine) error {
	line, err := geo.ParseRouteLine(coordinates)
	if err != nil {
		return newInvalidFieldError("/routeLine", "is invalid: %v", err)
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
