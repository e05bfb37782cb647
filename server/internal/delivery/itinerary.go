package delivery

import (
	"fmt"
	"maps"
	"reflect"
	"slices"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"gorm.io/gorm"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/database"
	"kilopost/server/internal/geo"
)

// itinerary is the route line and the points of a delivery during an edit. A point is planned when an operator
// made it, and generated when the server did.
type itinerary struct {
	deliveryID uuid.UUID
	line       orb.LineString
	route      *geo.Route
	points     []apitypes.Point
}

// LoadPoints returns the points of a delivery in route order, never nil.
func LoadPoints(db *gorm.DB, deliveryID uuid.UUID) ([]apitypes.Point, error) {
	pointsByDelivery, err := LoadPointsByDelivery(db, []uuid.UUID{deliveryID})
	return append([]apitypes.Point{}, pointsByDelivery[deliveryID]...), err
}

// LoadPointsByDelivery returns the points of deliveries by delivery ID, each list in route order.
func LoadPointsByDelivery(db *gorm.DB, deliveryIDs []uuid.UUID) (map[uuid.UUID][]apitypes.Point, error) {
	var points []apitypes.Point
	if err := db.Order("sort_index").Find(&points, "delivery_id = ANY(?)", database.ToArray(deliveryIDs)).Error; err != nil {
		return nil, fmt.Errorf("load points of %d deliveries: %w", len(deliveryIDs), err)
	}
	pointsByDelivery := map[uuid.UUID][]apitypes.Point{}
	for _, point := range points {
		pointsByDelivery[point.DeliveryID] = append(pointsByDelivery[point.DeliveryID], point)
	}
	return pointsByDelivery, nil
}

// editItinerary calls edit, puts the points in route order, and stores those that changed.
func (c *Change) editItinerary(edit func(*itinerary) error) error {
	if err := c.Delivery.requireOpen(); err != nil {
		return err
	}
	line, err := LoadRouteLine(c.Tx, c.Delivery.ID)
	if err != nil {
		return err
	}
	previous, err := LoadPoints(c.Tx, c.Delivery.ID)
	if err != nil {
		return err
	}
	edited := &itinerary{deliveryID: c.Delivery.ID, line: line, route: geo.NewRoute(line), points: slices.Clone(previous)}
	if err := edit(edited); err != nil {
		return err
	}
	edited.sortPoints()
	return c.savePoints(previous, edited.points)
}

// savePoints stores the difference between two lists of points, and appends its event.
func (c *Change) savePoints(previous, current []apitypes.Point) error {
	changed, removed := []apitypes.Point{}, indexPointsByID(previous)
	for _, point := range current {
		if !reflect.DeepEqual(point, removed[point.ID]) {
			changed = append(changed, point)
		}
		delete(removed, point.ID)
	}
	removedIDs := slices.AppendSeq([]uuid.UUID{}, maps.Keys(removed))
	if len(removedIDs) > 0 {
		if err := c.Tx.Delete(&apitypes.Point{}, "id = ANY(?)", database.ToArray(removedIDs)).Error; err != nil {
			return fmt.Errorf("delete %d points of delivery %s: %w", len(removedIDs), c.Delivery.ID, err)
		}
	}
	if len(changed) > 0 {
		if err := c.Tx.Save(changed).Error; err != nil {
			return fmt.Errorf("save %d points of delivery %s: %w", len(changed), c.Delivery.ID, err)
		}
	}
	if len(changed) > 0 || len(removedIDs) > 0 {
		c.AppendEvent(apitypes.DeliveryEvent{
			Event: apitypes.DeliveryEventNamePointChanged, Points: &changed, RemovedPointIds: &removedIDs,
		})
	}
	return nil
}

func indexPointsByID(points []apitypes.Point) map[uuid.UUID]apitypes.Point {
	pointsByID := make(map[uuid.UUID]apitypes.Point, len(points))
	for _, point := range points {
		pointsByID[point.ID] = point
	}
	return pointsByID
}

// partitionPoints splits points by a predicate, and keeps their order.
func partitionPoints(points []apitypes.Point, isMatch func(apitypes.Point) bool) (matches, others []apitypes.Point) {
	for _, point := range points {
		if isMatch(point) {
			matches = append(matches, point)
		} else {
			others = append(others, point)
		}
	}
	return matches, others
}

func isPlanned(point apitypes.Point) bool {
	return !point.Generated
}

func getPosition(point apitypes.Point) orb.Point {
	return orb.Point{point.Lon, point.Lat}
}
