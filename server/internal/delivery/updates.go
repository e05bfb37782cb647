package delivery

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/database"
)

const updatePageSize = 100

const listEventsSQL = `
SELECT event.payload
FROM unnest(?::uuid[], ?::bigint[], ?::bigint[]) WITH ORDINALITY AS ranges (delivery_id, first_sequence, last_sequence)
JOIN delivery_events AS event
	ON event.delivery_id = ranges.delivery_id AND event.sequence BETWEEN first_sequence AND last_sequence
ORDER BY ranges.ordinality, event.sequence`

// ListUpdates returns a page of the events after the sequence since.
func (s *Service) ListUpdates(
	ctx context.Context, principal account.Principal, deliveryID uuid.UUID, since int64,
) (apitypes.DeliveryUpdates, error) {
	row, err := s.Find(ctx, principal, deliveryID)
	if err != nil {
		return apitypes.DeliveryUpdates{}, err
	}
	if since >= row.EventSequence {
		return apitypes.DeliveryUpdates{Events: []apitypes.DeliveryEvent{}, NextCursor: row.EventSequence}, nil
	}
	// The row that granted access also ends the page, so a driver who is being released reads no later event.
	lastSequence := min(since+updatePageSize, row.EventSequence)
	events, err := s.ListEvents(ctx, EventRange{DeliveryID: deliveryID, FirstSequence: since + 1, LastSequence: lastSequence})
	if !principal.IsOperator() {
		removeOtherDriversPhones(events, principal.UserID)
	}
	return apitypes.DeliveryUpdates{Events: events, NextCursor: lastSequence, HasMore: lastSequence < row.EventSequence}, err
}

// removeOtherDriversPhones redacts the headers from before a driver change, which have the former driver's contact.
func removeOtherDriversPhones(events []apitypes.DeliveryEvent, driverID uuid.UUID) {
	for _, event := range events {
		if header := event.Delivery; header != nil && header.Driver != nil && header.Driver.ID != driverID {
			header.Driver.Phone = nil
		}
	}
}

// ListEvents returns the events of ranges, in that order. It checks no access.
func (s *Service) ListEvents(ctx context.Context, ranges ...EventRange) ([]apitypes.DeliveryEvent, error) {
	var rows []eventRow
	err := s.db.WithContext(ctx).Raw(listEventsSQL,
		database.ToColumn(ranges, func(eventRange EventRange) uuid.UUID { return eventRange.DeliveryID }),
		database.ToColumn(ranges, func(eventRange EventRange) int64 { return eventRange.FirstSequence }),
		database.ToColumn(ranges, func(eventRange EventRange) int64 { return eventRange.LastSequence }),
	).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load events of %d ranges: %w", len(ranges), err)
	}
	events := make([]apitypes.DeliveryEvent, len(rows))
	for index, row := range rows {
		events[index] = row.Payload
	}
	return events, nil
}
