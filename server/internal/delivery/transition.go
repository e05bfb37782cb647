package delivery

import (
	"time"

	"kilopost/server/internal/apitypes"
)

var statusColumns = []string{
	"status", "status_since", "status_note", "stop_reason", "stop_until", "auto_resume_after", "resumed_at",
	"started_at", "ended_at", "ended_by_driver", "last_signal_at",
}

// SetSystemStatus applies a transition that the server decided.
func (c *Change) SetSystemStatus(to apitypes.DeliveryStatus, occurredAt time.Time) error {
	return c.applyTransition(c.newStatusChange(to, occurredAt))
}

func (c *Change) applyTransition(entry statusChange) error {
	c.Delivery.enterStatus(entry)
	if err := c.saveStatus(); err != nil {
		return err
	}
	if err := c.recordStatusChange(entry); err != nil {
		return err
	}
	if entry.Actor != apitypes.ActorDriver && c.Delivery.StartedAt != nil {
		params := apitypes.AlertParams{Status: &entry.ToStatus, By: &entry.Actor, ActorName: entry.ActorName, Note: entry.Note}
		c.RaiseAlert(apitypes.AlertTypeStatus, params, entry.OccurredAt)
	}
	return nil
}

func (c *Change) repeatStatus(entry statusChange) error {
	row := c.Delivery
	// An operator can start a delivery whose driver started it earlier without signal.
	isEarlierStart := row.Status == apitypes.DeliveryStatusInTransit && entry.OccurredAt.Before(*row.StartedAt)
	if isEarlierStart {
		row.StartedAt = &entry.OccurredAt
	}
	if entry.allowsAutoResume() {
		row.AutoResumeAfter = &entry.OccurredAt
	}
	if entry.Note != nil {
		row.StatusNote = entry.Note
	}
	describesStop := entry.StopReason != nil || entry.StopUntil != nil
	if describesStop {
		row.StopReason, row.StopUntil = entry.StopReason, entry.StopUntil
	}
	if isEarlierStart || describesStop || entry.hasAttachment() {
		if err := c.recordStatusChange(entry); err != nil {
			return err
		}
	}
	return c.saveStatus()
}

func (c *Change) saveStatus() error {
	c.hasTransition = true
	return c.SaveColumns(statusColumns...)
}

func (d *Delivery) enterStatus(entry statusChange) {
	d.Status, d.StatusSince, d.StatusNote = entry.ToStatus, entry.OccurredAt, entry.Note
	d.StopReason, d.StopUntil, d.AutoResumeAfter = entry.StopReason, entry.StopUntil, nil
	switch {
	case entry.allowsAutoResume():
		d.AutoResumeAfter = &entry.OccurredAt
	case entry.ToStatus == apitypes.DeliveryStatusInTransit:
		d.LastSignalAt = &entry.At
		if d.StartedAt == nil {
			d.StartedAt = &entry.OccurredAt
		} else if entry.FromStatus != apitypes.DeliveryStatusDelayed {
			d.ResumedAt = &entry.OccurredAt
		}
	case entry.ToStatus == apitypes.DeliveryStatusUnloaded:
		d.EndedAt, d.EndedByDriver = &entry.OccurredAt, entry.Actor == apitypes.ActorDriver
		if d.EndedAt.Before(*d.StartedAt) {
			d.EndedAt = d.StartedAt
		}
	}
}
