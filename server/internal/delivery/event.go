package delivery

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/database"
)

// EventChannel is the NOTIFY channel of the event log. Each payload is an EventRange in JSON.
const EventChannel = "delivery_events"

// EventRange names the events that one change appended.
type EventRange struct {
	DeliveryID    uuid.UUID `json:"delivery_id"`
	FirstSequence int64     `json:"first_sequence"`
	LastSequence  int64     `json:"last_sequence"`
}

type eventRow struct {
	UserID  *uuid.UUID
	Payload apitypes.DeliveryEvent `gorm:"serializer:json"`
}

func (eventRow) TableName() string {
	return "delivery_events"
}

const storeEventsSQL = `
WITH inserted AS (
	INSERT INTO delivery_events (delivery_id, sequence, name, user_id, payload)
	SELECT (payload->>'deliveryId')::uuid, (payload->>'sequence')::bigint, payload->>'event', user_id, payload
	FROM unnest(?::uuid[], ?::jsonb[]) AS event (user_id, payload)
	RETURNING delivery_id, sequence
), ranges AS (
	SELECT delivery_id, min(sequence) AS first_sequence, max(sequence) AS last_sequence
	FROM inserted GROUP BY delivery_id
), updated AS (
	UPDATE deliveries SET event_sequence = last_sequence FROM ranges WHERE id = delivery_id
)
SELECT pg_notify(?, to_json(ranges)::text) FROM ranges`

// AppendEvent adds event to the delivery's log, and fills its DeliveryID, Sequence and At. An event that carries the
// delivery's header gets it when the change is complete.
func (c *Change) AppendEvent(event apitypes.DeliveryEvent) {
	c.Delivery.EventSequence++
	event.DeliveryID, event.Sequence, event.At = c.Delivery.ID, c.Delivery.EventSequence, c.Now
	c.events = append(c.events, event)
}

// SaveHeader writes the named columns of Delivery, and appends a delivery:changed event.
func (c *Change) SaveHeader(columns ...string) error {
	c.AppendEvent(apitypes.DeliveryEvent{Event: apitypes.DeliveryEventNameDeliveryChanged})
	return c.SaveColumns(columns...)
}

func storeEvents(tx *gorm.DB, changes ...*Change) error {
	var rows []eventRow
	for _, change := range changes {
		if err := change.fillEventHeaders(); err != nil {
			return err
		}
		for _, event := range change.events {
			row := eventRow{Payload: event}
			if change.Principal != nil {
				row.UserID = &change.Principal.UserID
			}
			rows = append(rows, row)
		}
	}
	if len(rows) == 0 {
		return nil
	}
	err := tx.Exec(storeEventsSQL,
		database.ToColumn(rows, func(row eventRow) *uuid.UUID { return row.UserID }),
		database.ToColumn(rows, func(row eventRow) apitypes.DeliveryEvent { return row.Payload }),
		EventChannel).Error
	if err != nil {
		return fmt.Errorf("insert %d events: %w", len(rows), err)
	}
	return nil
}

func (c *Change) fillEventHeaders() error {
	var header *apitypes.DeliveryHeader
	for index, event := range c.events {
		if event.Event != apitypes.DeliveryEventNameDeliveryChanged && event.Event != apitypes.DeliveryEventNameStatusChanged {
			continue
		}
		if header == nil {
			headers, err := BuildHeaders(c.Tx, []Delivery{*c.Delivery})
			if err != nil {
				return err
			}
			header = &headers[0]
		}
		c.events[index].Delivery = header
	}
	return nil
}
