package delivery

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/geo"
)

// ProblemLoader returns the problems of a delivery. The problem package, which imports this one, implements it.
type ProblemLoader func(db *gorm.DB, deliveryID uuid.UUID) ([]apitypes.Problem, error)

// GetSnapshot returns a delivery as it was after the event at its EventCursor.
func (s *Service) GetSnapshot(
	ctx context.Context, principal account.Principal, deliveryID uuid.UUID, loadProblems ProblemLoader,
) (apitypes.Delivery, error) {
	var snapshot apitypes.Delivery
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		row, err := loadReadableDelivery(tx, principal, deliveryID)
		if err != nil {
			return err
		}
		headers, err := BuildHeaders(tx, []Delivery{*row})
		if err != nil {
			return err
		}
		snapshot = newSnapshot(row, headers[0])
		if snapshot.Problems, err = loadProblems(tx, deliveryID); err != nil {
			return err
		}
		return loadSnapshotLists(tx, &snapshot)
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return snapshot, err
}

// FindActiveID returns the ID of the delivery that a driver has joined and not unloaded, or nil.
func FindActiveID(db *gorm.DB, driverID uuid.UUID) (*uuid.UUID, error) {
	var ids []uuid.UUID
	err := db.Model(&Delivery{}).Where("driver_id = ? AND ended_at IS NULL", driverID).Pluck("id", &ids).Error
	if err != nil {
		return nil, fmt.Errorf("find active delivery of driver %s: %w", driverID, err)
	}
	if len(ids) == 0 {
		return nil, nil
	}
	return &ids[0], nil
}

func newSnapshot(row *Delivery, header apitypes.DeliveryHeader) apitypes.Delivery {
	return apitypes.Delivery{
		ID: header.ID, Code: header.Code, Title: header.Title, VehiclePlate: header.VehiclePlate,
		Status: header.Status, StatusSince: header.StatusSince, StopReason: header.StopReason, StopUntil: header.StopUntil,
		DriverID: header.DriverID, Driver: header.Driver, Operator: header.Operator, Device: row.DeviceState(),
		CreatedAt: header.CreatedAt, StartedAt: header.StartedAt, EndedAt: header.EndedAt, CancelledAt: header.CancelledAt,
		DistanceKm: header.DistanceKm, LastPositionAt: header.LastPositionAt, LastPosition: row.LastPosition(),
		DriverReadSequence: header.DriverReadSequence, OperatorReadSequence: header.OperatorReadSequence,
		RouteVersion: header.RouteVersion, EventCursor: row.EventSequence,
	}
}

func loadSnapshotLists(tx *gorm.DB, snapshot *apitypes.Delivery) error {
	line, err := LoadRouteLine(tx, snapshot.ID)
	if err != nil {
		return err
	}
	snapshot.RouteLine = geo.ConvertToCoordinates(line)
	if snapshot.Checklist, err = LoadChecklist(tx, snapshot.ID); err != nil {
		return err
	}
	if snapshot.Points, err = LoadPoints(tx, snapshot.ID); err != nil {
		return err
	}
	snapshot.StatusChanges, err = LoadStatusChanges(tx, snapshot.ID)
	return err
}
