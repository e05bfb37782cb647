package problem

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/delivery"
)

// ReportLocationAccess opens or resolves location_off with the phone's own times, so that a period without location
// shows even when it ended before the phone had signal again.
func (s *Service) ReportLocationAccess(
	ctx context.Context, principal account.Principal, deliveryID uuid.UUID, report apitypes.LocationReportCommand,
) error {
	command := delivery.Command{Principal: principal, DeliveryID: deliveryID, ClientID: report.ClientID, Operation: "location"}
	_, err := delivery.RunCommand(ctx, s.deliveries, command, func(change *delivery.Change) (struct{}, error) {
		return struct{}{}, applyLocationReport(change, report)
	})
	return err
}

func applyLocationReport(change *delivery.Change, report apitypes.LocationReportCommand) error {
	row, at, endedAt := change.Delivery, change.ResolveTime(report.OccurredAt), getTrackingEnd(change)
	if endedAt == nil {
		row.LocationEnabled, row.DeviceReportedAt = &report.Enabled, cmp.Or(row.DeviceReportedAt, &change.Now)
		if err := change.SaveColumns("location_enabled", "device_reported_at"); err != nil {
			return err
		}
	}
	if row.StartedAt == nil || (endedAt != nil && at.After(*endedAt)) {
		return nil
	}
	current, err := findLocationProblem(change, at)
	if err != nil {
		return err
	}
	switch {
	case !report.Enabled:
		err = recordLocationOff(change, current, report.Reason, at)
	case current != nil && !current.StartedAt.After(at):
		current.ResolvedAt = &at
		err = saveProblem(change, *current)
	}
	if err != nil {
		return err
	}
	return updateOpenProblemCounts(change)
}

// recordLocationOff opens a problem, or completes current, which a fix batch that overtook the report has opened.
func recordLocationOff(change *delivery.Change, current *problem, reason *apitypes.LocationOffReason, at time.Time) error {
	if current != nil {
		current.LocationOffReason = cmp.Or(reason, current.LocationOffReason)
		if at.Before(current.StartedAt) {
			current.StartedAt = at
		}
		return saveProblem(change, *current)
	}
	row := change.Delivery
	opened := problem{
		ID: uuid.New(), DeliveryID: row.ID, Kind: apitypes.ProblemKindLocationOff, LocationOffReason: reason,
		StartedAt: at, OpenedAt: change.Now, ResolvedAt: getTrackingEnd(change),
	}
	if change.IsLate() {
		return saveProblem(change, opened)
	}
	opened.BatteryPercent, opened.Charging = row.BatteryPercent, row.Charging
	opened.LocationEnabled, opened.DeviceReportedAt = row.LocationEnabled, row.DeviceReportedAt
	if err := saveProblem(change, opened); err != nil {
		return err
	}
	raiseProblemAlert(change, opened, at)
	return nil
}

// findLocationProblem returns the reporting driver's first location_off that was not resolved at the time at, or nil.
func findLocationProblem(change *delivery.Change, at time.Time) (*problem, error) {
	var rows []problem
	err := change.Tx.Where("delivery_id = ? AND kind = ?", change.Delivery.ID, apitypes.ProblemKindLocationOff).
		Where("resolved_at IS NULL OR resolved_at > ?", at).
		Where("started_at <= ?", cmp.Or(getTrackingEnd(change), &change.Now)).
		Order("started_at").Limit(1).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("find location problem of delivery %s: %w", change.Delivery.ID, err)
	}
	if len(rows) == 0 {
		return nil, nil
	}
	return &rows[0], nil
}

// getTrackingEnd returns the time from which the reporting driver was no longer tracked, or nil while they are.
func getTrackingEnd(change *delivery.Change) *time.Time {
	if change.FormerAssignment != nil {
		return change.FormerAssignment.EndedAt
	}
	return change.Delivery.EndedAt
}
