package problem

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/database"
	"kilopost/server/internal/delivery"
	"kilopost/server/internal/pagination"
)

var stateConditions = map[apitypes.ProblemState]string{
	apitypes.ProblemStateOpen:     "resolved_at IS NULL",
	apitypes.ProblemStateResolved: "resolved_at IS NOT NULL",
}

type problemKey struct {
	OpenedAt time.Time
	ID       uuid.UUID
}

// LoadProblems returns the open and resolved problems of a delivery, oldest first.
func LoadProblems(db *gorm.DB, deliveryID uuid.UUID) ([]apitypes.Problem, error) {
	return loadOldestFirst(db.Where("delivery_id = ?", deliveryID))
}

// LoadOpenProblems returns the open problems of deliveries by delivery ID, oldest first.
func LoadOpenProblems(db *gorm.DB, deliveryIDs []uuid.UUID) (map[uuid.UUID][]apitypes.Problem, error) {
	problems, err := loadOldestFirst(db.Where("delivery_id = ANY(?) AND resolved_at IS NULL", database.ToArray(deliveryIDs)))
	problemsByDelivery := map[uuid.UUID][]apitypes.Problem{}
	for _, open := range problems {
		problemsByDelivery[open.DeliveryID] = append(problemsByDelivery[open.DeliveryID], open)
	}
	return problemsByDelivery, err
}

// List returns a page of the problems of all deliveries, newest first.
func (s *Service) List(ctx context.Context, params apitypes.ListProblemsParams) (apitypes.FleetProblemPage, error) {
	key, err := pagination.DecodeCursor[problemKey](params.Cursor)
	if err != nil {
		return apitypes.FleetProblemPage{}, err
	}
	db, limit := s.db.WithContext(ctx), pagination.ResolveLimit(params.Limit)
	query := db.Order("opened_at DESC, id DESC").Limit(limit + 1)
	if key != nil {
		query = query.Where("(opened_at, id) < (?, ?)", key.OpenedAt, key.ID)
	}
	if params.State != nil {
		query = query.Where(stateConditions[*params.State])
	}
	var rows []problem
	if err := query.Find(&rows).Error; err != nil {
		return apitypes.FleetProblemPage{}, fmt.Errorf("list problems: %w", err)
	}
	rows, nextCursor := pagination.SplitPage(rows, limit, func(row problem) problemKey {
		return problemKey{OpenedAt: row.OpenedAt, ID: row.ID}
	})
	items, err := buildFleetProblems(db, rows)
	return apitypes.FleetProblemPage{Items: items, NextCursor: nextCursor}, err
}

func buildFleetProblems(db *gorm.DB, rows []problem) ([]apitypes.FleetProblem, error) {
	var deliveries []delivery.Delivery
	deliveryIDs := database.ToColumn(rows, func(row problem) uuid.UUID { return row.DeliveryID })
	if err := db.Find(&deliveries, "id = ANY(?)", deliveryIDs).Error; err != nil {
		return nil, fmt.Errorf("load deliveries of %d problems: %w", len(rows), err)
	}
	headers, err := delivery.BuildHeaders(db, deliveries)
	if err != nil {
		return nil, err
	}
	headersByID := make(map[uuid.UUID]apitypes.DeliveryHeader, len(headers))
	for _, header := range headers {
		headersByID[header.ID] = header
	}
	items := make([]apitypes.FleetProblem, len(rows))
	for index, row := range rows {
		header := headersByID[row.DeliveryID]
		items[index] = apitypes.FleetProblem{
			Problem: row.toAPI(), DeliveryTitle: header.Title, DeliveryCode: header.Code,
			VehiclePlate: header.VehiclePlate, Driver: header.Driver,
		}
	}
	return items, nil
}

func loadOldestFirst(query *gorm.DB) ([]apitypes.Problem, error) {
	var rows []problem
	if err := query.Order("opened_at, started_at, id").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("load problems: %w", err)
	}
	problems := make([]apitypes.Problem, len(rows))
	for index, row := range rows {
		problems[index] = row.toAPI()
	}
	return problems, nil
}
