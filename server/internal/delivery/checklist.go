package delivery

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/photo"
)

// maxOnlineCommandAge is the clock offset that the app leaves uncorrected. An older command was queued.
const maxOnlineCommandAge = 2 * time.Minute

type checklistItem struct {
	ID            uuid.UUID
	DeliveryID    uuid.UUID
	SortIndex     int
	Label         string
	RequiresPhoto bool
	// RequiredSince is the time at which an operator added the item or its photo requirement.
	RequiredSince time.Time
	PhotoURL      *string
	DoneAt        *time.Time
}

// LoadChecklist returns the checklist of a delivery.
func LoadChecklist(db *gorm.DB, deliveryID uuid.UUID) ([]apitypes.ChecklistItem, error) {
	items, err := loadChecklistItems(db, deliveryID)
	return toAPIChecklist(items), err
}

// SetChecklistItem checks or unchecks an item.
func (s *Service) SetChecklistItem(
	ctx context.Context, principal account.Principal, deliveryID, itemID uuid.UUID, input apitypes.ChecklistItemCommand,
) (apitypes.ChecklistItem, error) {
	command := Command{Principal: principal, DeliveryID: deliveryID, ClientID: input.ClientID, Operation: "checklist"}
	return RunCommand(ctx, s, command, func(change *Change) (apitypes.ChecklistItem, error) {
		items, err := loadChecklistItems(change.Tx, deliveryID)
		if err != nil {
			return apitypes.ChecklistItem{}, err
		}
		index := slices.IndexFunc(items, func(item checklistItem) bool { return item.ID == itemID })
		if index < 0 {
			return apitypes.ChecklistItem{}, apperror.NewNotFound("checklist item", itemID)
		}
		if err := change.applyChecklistCommand(&items[index], input); err != nil {
			return apitypes.ChecklistItem{}, err
		}
		return toAPIChecklist(items)[index], change.saveChecklist(items, change.ResolveTime(input.OccurredAt))
	})
}

func (c *Change) applyChecklistCommand(item *checklistItem, input apitypes.ChecklistItemCommand) error {
	if err := c.admitChecklistCommand(*item, input); err != nil {
		return err
	}
	if !input.Done {
		item.DoneAt, item.PhotoURL = nil, nil
		return nil
	}
	item.DoneAt, item.PhotoURL = new(c.ResolveTime(input.OccurredAt)), cmp.Or(input.PhotoURL, item.PhotoURL)
	if item.RequiresPhoto && item.PhotoURL == nil {
		return apperror.New(apitypes.ErrorCodePhotoRequired, "checklist item %s requires a photo", item.ID).
			WithField("/photoUrl")
	}
	return photo.Reference(c.Tx, c.Delivery.ID, input.PhotoURL)
}

// admitChecklistCommand admits a queued check and its photo at any time, unless a relief driver has checked item
// since. Any other command needs the current driver, before Start.
func (c *Change) admitChecklistCommand(item checklistItem, input apitypes.ChecklistItemCommand) error {
	if former := c.FormerAssignment; former != nil && isAfter(item.DoneAt, *former.EndedAt) {
		return newAssignmentEndedError(former)
	}
	if input.Done && input.OccurredAt != nil {
		return c.admitStateChange(input.OccurredAt)
	}
	return cmp.Or(c.admitStateChange(nil), c.Delivery.requireNotStarted())
}

// saveChecklist replaces the stored checklist with items, and sets the status that follows from them.
func (c *Change) saveChecklist(items []checklistItem, occurredAt time.Time) error {
	if err := c.Tx.Delete(&checklistItem{}, "delivery_id = ?", c.Delivery.ID).Error; err != nil {
		return fmt.Errorf("delete checklist of delivery %s: %w", c.Delivery.ID, err)
	}
	if len(items) > 0 {
		if err := c.Tx.Create(items).Error; err != nil {
			return fmt.Errorf("insert %d checklist items of delivery %s: %w", len(items), c.Delivery.ID, err)
		}
	}
	c.AppendEvent(apitypes.DeliveryEvent{
		Event: apitypes.DeliveryEventNameChecklistChanged, Checklist: new(toAPIChecklist(items)),
	})
	return c.syncChecklistStatus(occurredAt)
}

// syncChecklistStatus keeps a delivery that has not started at CHECKLIST_DONE exactly while it has a driver and no
// open item.
func (c *Change) syncChecklistStatus(occurredAt time.Time) error {
	row := c.Delivery
	if row.StartedAt != nil || row.CancelledAt != nil {
		return nil
	}
	openItemCount, err := countOpenItems(c.Tx, row.ID)
	if err != nil {
		return err
	}
	status := apitypes.DeliveryStatusAssigned
	if row.DriverID != nil && openItemCount == 0 {
		status = apitypes.DeliveryStatusChecklistDone
	}
	if status == row.Status {
		return nil
	}
	return c.SetSystemStatus(status, occurredAt)
}

// waiveUnreceivedItems sets CHECKLIST_DONE when the phone that started at startedAt can have received none of the
// open items. A phone that had to queue its Start can have been offline since the join, and its truck has left.
func (c *Change) waiveUnreceivedItems(startedAt time.Time) error {
	var lastOnlineAt *time.Time
	if c.Now.Sub(startedAt) <= maxOnlineCommandAge {
		lastOnlineAt = &startedAt
	}
	joinedAt := c.Tx.Model(&Assignment{}).Select("max(joined_at)").Where("delivery_id = ?", c.Delivery.ID)
	receivedItems := c.Tx.Where("required_since <= GREATEST(?, (?))", lastOnlineAt, joinedAt)
	openItemCount, err := countOpenItems(receivedItems, c.Delivery.ID)
	if err != nil || openItemCount > 0 {
		return err
	}
	return c.SetSystemStatus(apitypes.DeliveryStatusChecklistDone, startedAt)
}

func countOpenItems(db *gorm.DB, deliveryID uuid.UUID) (int64, error) {
	var count int64
	err := db.Model(&checklistItem{}).Where("delivery_id = ? AND done_at IS NULL", deliveryID).Count(&count).Error
	if err != nil {
		return 0, fmt.Errorf("count open checklist items of delivery %s: %w", deliveryID, err)
	}
	return count, nil
}

func loadChecklistItems(db *gorm.DB, deliveryID uuid.UUID) ([]checklistItem, error) {
	var items []checklistItem
	if err := db.Order("sort_index").Find(&items, "delivery_id = ?", deliveryID).Error; err != nil {
		return nil, fmt.Errorf("load checklist of delivery %s: %w", deliveryID, err)
	}
	return items, nil
}

func toAPIChecklist(items []checklistItem) []apitypes.ChecklistItem {
	checklist := make([]apitypes.ChecklistItem, len(items))
	for index, item := range items {
		checklist[index] = apitypes.ChecklistItem{
			ID: item.ID, Label: item.Label, RequiresPhoto: item.RequiresPhoto,
			Done: item.DoneAt != nil, DoneAt: item.DoneAt, PhotoURL: item.PhotoURL,
		}
	}
	return checklist
}
