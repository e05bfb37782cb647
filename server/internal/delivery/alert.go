package delivery

import (
	"context"
	"time"

	"github.com/google/uuid"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/pagination"
)

// RaiseAlert sends the driver an alert from the server.
func (c *Change) RaiseAlert(alertType apitypes.AlertType, params apitypes.AlertParams, occurredAt time.Time) {
	c.appendAlert(apitypes.AlertCommand{ClientID: uuid.New(), Type: alertType, Params: params, OccurredAt: &occurredAt})
}

// RecordAlert stores an alert that the phone raised, so that the desk sees that the driver was warned.
func (s *Service) RecordAlert(
	ctx context.Context, principal account.Principal, deliveryID uuid.UUID, input apitypes.AlertCommand,
) (apitypes.AlertEvent, error) {
	command := Command{Principal: principal, DeliveryID: deliveryID, ClientID: input.ClientID, Operation: "alert"}
	return RunCommand(ctx, s, command, func(change *Change) (apitypes.AlertEvent, error) {
		if input.Type == apitypes.AlertTypeStatus || input.Type == apitypes.AlertTypeProblem {
			return apitypes.AlertEvent{}, apperror.NewInvalidField("/type", "is %s, which only the server raises", input.Type)
		}
		if err := change.AdmitRecord(input.OccurredAt); err != nil {
			return apitypes.AlertEvent{}, err
		}
		return change.appendAlert(input), nil
	})
}

// ListAlerts returns a page of a delivery's alerts, newest first.
func (s *Service) ListAlerts(
	ctx context.Context, principal account.Principal, deliveryID uuid.UUID, params apitypes.ListAlertsParams,
) (apitypes.AlertEventPage, error) {
	if _, err := s.Find(ctx, principal, deliveryID); err != nil {
		return apitypes.AlertEventPage{}, err
	}
	query := s.db.WithContext(ctx).Where("delivery_id = ? AND name = ?", deliveryID, apitypes.DeliveryEventNameAlertNew)
	rows, nextCursor, err := pagination.LoadSequencePage(query, params.Cursor, params.Limit, func(row eventRow) int64 {
		return row.Payload.Sequence
	})
	alerts := make([]apitypes.AlertEvent, len(rows))
	for index, row := range rows {
		alerts[index] = *row.Payload.Alert
	}
	return apitypes.AlertEventPage{Items: alerts, NextCursor: nextCursor}, err
}

func (c *Change) appendAlert(input apitypes.AlertCommand) apitypes.AlertEvent {
	alert := apitypes.AlertEvent{
		ID: uuid.New(), ClientID: input.ClientID, DeliveryID: c.Delivery.ID,
		Type: input.Type, Params: input.Params, At: c.Now, OccurredAt: c.ResolveTime(input.OccurredAt),
	}
	c.AppendEvent(apitypes.DeliveryEvent{Event: apitypes.DeliveryEventNameAlertNew, Alert: &alert})
	return alert
}
