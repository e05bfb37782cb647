// Package problem opens and resolves the problems that the server reports without the driver.
package problem

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/delivery"
)

// Service detects, lists and acknowledges problems.
type Service struct {
	db         *gorm.DB
	clock      clockwork.Clock
	deliveries *delivery.Service
}

// NewService returns a Service, and registers the hook that resolves the problems which a transition ends.
func NewService(db *gorm.DB, clock clockwork.Clock, deliveries *delivery.Service) *Service {
	service := &Service{db: db, clock: clock, deliveries: deliveries}
	deliveries.AddTransitionHook(service.ReviewChange)
	return service
}

type problem struct {
	ID                 uuid.UUID
	DeliveryID         uuid.UUID
	Kind               apitypes.ProblemKind
	StartedAt          time.Time
	OpenedAt           time.Time
	AcknowledgedAt     *time.Time
	AcknowledgedByName *string
	ResolvedAt         *time.Time
	BatteryPercent     *int
	Charging           *bool
	LocationEnabled    *bool
	DeviceReportedAt   *time.Time
	LocationOffReason  *apitypes.LocationOffReason
	PointName          *string
	LateFixCount       *int
}

func (p problem) toAPI() apitypes.Problem {
	device := delivery.TrackingState{
		BatteryPercent: p.BatteryPercent, Charging: p.Charging,
		LocationEnabled: p.LocationEnabled, DeviceReportedAt: p.DeviceReportedAt,
	}
	return apitypes.Problem{
		ID: p.ID, DeliveryID: p.DeliveryID, Kind: p.Kind, StartedAt: p.StartedAt, OpenedAt: p.OpenedAt,
		AcknowledgedAt: p.AcknowledgedAt, AcknowledgedByName: p.AcknowledgedByName, ResolvedAt: p.ResolvedAt,
		Device: device.DeviceState(), LocationOffReason: p.LocationOffReason, PointName: p.PointName,
		LateFixCount: p.LateFixCount,
	}
}

func saveProblem(change *delivery.Change, row problem) error {
	if err := change.Tx.Save(&row).Error; err != nil {
		return fmt.Errorf("save %s problem of delivery %s: %w", row.Kind, row.DeliveryID, err)
	}
	appendProblemEvent(change, row)
	return nil
}

func appendProblemEvent(change *delivery.Change, row problem) {
	change.AppendEvent(apitypes.DeliveryEvent{Event: apitypes.DeliveryEventNameProblemChanged, Problem: new(row.toAPI())})
}

func raiseProblemAlert(change *delivery.Change, row problem, occurredAt time.Time) {
	params := apitypes.AlertParams{
		ProblemID: &row.ID, ProblemKind: &row.Kind, BatteryPercent: row.BatteryPercent, PointName: row.PointName,
	}
	change.RaiseAlert(apitypes.AlertTypeProblem, params, occurredAt)
}
