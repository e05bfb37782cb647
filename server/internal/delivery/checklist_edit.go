package delivery

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/usertext"
)

// replaceChecklist makes inputs the checklist. An input with the ID of an existing item keeps that item's state.
func (c *Change) replaceChecklist(inputs []apitypes.ChecklistItemInput) error {
	previous, err := loadChecklistItems(c.Tx, c.Delivery.ID)
	if err != nil {
		return err
	}
	items, err := c.buildChecklist(previous, inputs)
	if err != nil || slices.Equal(items, previous) {
		return err
	}
	if err := c.Delivery.requireNotStarted(); err != nil {
		return err
	}
	return c.saveChecklist(items, c.Now)
}

func (c *Change) buildChecklist(previous []checklistItem, inputs []apitypes.ChecklistItemInput) ([]checklistItem, error) {
	unmatched := make(map[uuid.UUID]checklistItem, len(previous))
	for _, item := range previous {
		unmatched[item.ID] = item
	}
	items := make([]checklistItem, len(inputs))
	for index, input := range inputs {
		label, err := usertext.TrimRequired(input.Label, fmt.Sprintf("/checklist/%d/label", index))
		if err != nil {
			return nil, err
		}
		item, exists := unmatched[getValueOrZero(input.ID)]
		if !exists {
			item = checklistItem{ID: uuid.New(), DeliveryID: c.Delivery.ID, RequiredSince: c.Now}
		}
		delete(unmatched, item.ID)
		requiresPhoto := getValueOrZero(input.RequiresPhoto)
		if requiresPhoto && !item.RequiresPhoto && item.PhotoURL == nil {
			item.RequiredSince, item.DoneAt = c.Now, nil
		}
		item.SortIndex, item.Label, item.RequiresPhoto = index, label, requiresPhoto
		items[index] = item
	}
	return items, nil
}

func (c *Change) resetChecklist() error {
	items, err := loadChecklistItems(c.Tx, c.Delivery.ID)
	if err != nil || len(items) == 0 {
		return err
	}
	for index := range items {
		items[index].DoneAt, items[index].PhotoURL = nil, nil
	}
	return c.saveChecklist(items, c.Now)
}
