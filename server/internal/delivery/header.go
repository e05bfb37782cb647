package delivery

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/pagination"
)

type pastDeliveryKey struct {
	EndedAt time.Time
	ID      uuid.UUID
}

// ListPast returns a page of the deliveries that a driver unloaded, newest first.
func (s *Service) ListPast(
	ctx context.Context, driverID uuid.UUID, params apitypes.ListPastDeliveriesParams,
) (apitypes.DeliveryHeaderPage, error) {
	key, err := pagination.DecodeCursor[pastDeliveryKey](params.Cursor)
	if err != nil {
		return apitypes.DeliveryHeaderPage{}, err
	}
	db, limit := s.db.WithContext(ctx), pagination.ResolveLimit(params.Limit)
	query := db.Where("driver_id = ? AND ended_at IS NOT NULL", driverID)
	if key != nil {
		query = query.Where("(ended_at, id) < (?, ?)", key.EndedAt, key.ID)
	}
	var rows []Delivery
	if err := query.Order("ended_at DESC, id DESC").Limit(limit + 1).Find(&rows).Error; err != nil {
		return apitypes.DeliveryHeaderPage{}, fmt.Errorf("list past deliveries of driver %s: %w", driverID, err)
	}
	rows, nextCursor := pagination.SplitPage(rows, limit, func(row Delivery) pastDeliveryKey {
		return pastDeliveryKey{EndedAt: *row.EndedAt, ID: row.ID}
	})
	headers, err := BuildHeaders(db, rows)
	return apitypes.DeliveryHeaderPage{Items: headers, NextCursor: nextCursor}, err
}

// BuildHeaders returns the header of each row, with one query for all contacts.
func BuildHeaders(db *gorm.DB, rows []Delivery) ([]apitypes.DeliveryHeader, error) {
	userIDs := make([]uuid.UUID, 0, 2*len(rows))
	for _, row := range rows {
		userIDs = append(userIDs, row.OperatorID, getValueOrZero(row.DriverID))
	}
	contacts, err := account.FindContacts(db, userIDs...)
	if err != nil {
		return nil, err
	}
	headers := make([]apitypes.DeliveryHeader, len(rows))
	for index, row := range rows {
		headers[index] = apitypes.DeliveryHeader{
			ID: row.ID, Code: row.Code, Title: row.Title, VehiclePlate: row.VehiclePlate,
			Status: row.Status, StatusSince: row.StatusSince, StopReason: row.StopReason, StopUntil: row.StopUntil,
			DriverID: row.DriverID, Driver: contacts[getValueOrZero(row.DriverID)], Operator: contacts[row.OperatorID],
			CreatedAt: row.CreatedAt, StartedAt: row.StartedAt, EndedAt: row.EndedAt, CancelledAt: row.CancelledAt,
			DistanceKm: row.DistanceKm(), LastPositionAt: row.LastPositionAt, RouteVersion: row.RouteVersion,
			DriverReadSequence: row.DriverReadSequence, OperatorReadSequence: row.OperatorReadSequence,
		}
	}
	return headers, nil
}
