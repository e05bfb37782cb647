package fleet

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/delivery"
	"kilopost/server/internal/problem"
)

// listRow adds the column that package arrival maintains.
type listRow struct {
	delivery.Delivery

	LateByMinutes *int
}

// buildItems converts rows, of which the first attentionCount need attention.
func buildItems(tx *gorm.DB, rows []listRow, attentionCount int) ([]apitypes.DeliveryListItem, error) {
	deliveries := make([]delivery.Delivery, len(rows))
	for index := range rows {
		deliveries[index] = rows[index].Delivery
	}
	headers, err := delivery.BuildHeaders(tx, deliveries)
	if err != nil {
		return nil, err
	}
	items := make([]apitypes.DeliveryListItem, len(rows))
	for index := range rows {
		items[index] = rows[index].toItem(headers[index], index < attentionCount)
	}
	return items, nil
}

func (r *listRow) toItem(header apitypes.DeliveryHeader, needsAttention bool) apitypes.DeliveryListItem {
	item := apitypes.DeliveryListItem{
		ID: header.ID, Code: header.Code, Title: header.Title, VehiclePlate: header.VehiclePlate,
		Status: header.Status, StatusSince: header.StatusSince, StatusNote: r.StatusNote,
		StopReason: header.StopReason, StopUntil: header.StopUntil,
		DriverID: header.DriverID, Driver: header.Driver, Operator: header.Operator,
		CreatedAt: header.CreatedAt, StartedAt: header.StartedAt, EndedAt: header.EndedAt, CancelledAt: header.CancelledAt,
		DistanceKm: header.DistanceKm, LastPositionAt: header.LastPositionAt, RouteVersion: header.RouteVersion,
		DriverReadSequence: header.DriverReadSequence, OperatorReadSequence: header.OperatorReadSequence,
		NeedsAttention: needsAttention, UnreadMessageCount: r.UnreadMessageCount, OpenProblems: []apitypes.Problem{},
	}
	if header.EndedAt == nil {
		item.LateByMinutes = r.LateByMinutes
	}
	return item
}

func attachOpenProblems(tx *gorm.DB, items []apitypes.DeliveryListItem) error {
	deliveryIDs := make([]uuid.UUID, len(items))
	for index, item := range items {
		deliveryIDs[index] = item.ID
	}
	problemsByDeliveryID, err := problem.LoadOpenProblems(tx, deliveryIDs)
	if err != nil {
		return err
	}
	for index := range items {
		items[index].OpenProblems = append(items[index].OpenProblems, problemsByDeliveryID[items[index].ID]...)
	}
	return nil
}
