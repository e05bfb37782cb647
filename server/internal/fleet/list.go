package fleet

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/database"
	"kilopost/server/internal/pagination"
)

const exportPageSize = 2_000

// sortKey orders the list: the deliveries that need attention, then the others, each newest first.
type sortKey struct {
	NeedsAttention bool      `json:"needsAttention"`
	CreatedAt      time.Time `json:"createdAt"`
	ID             uuid.UUID `json:"id"`
}

// ListDeliveries returns one page of the deliveries that match params.
func (s *Service) ListDeliveries(ctx context.Context, params apitypes.ListDeliveriesParams) (apitypes.DeliveryListPage, error) {
	var page apitypes.DeliveryListPage
	after, err := pagination.DecodeCursor[sortKey](params.Cursor)
	if err != nil {
		return page, err
	}
	limit := pagination.ResolveLimit(params.Limit)
	err = s.readSnapshot(ctx, func(tx *gorm.DB) error {
		matches, err := Filter{Query: params.Query, Status: params.Status, View: params.View}.selectDeliveries(tx)
		if err != nil {
			return err
		}
		items, err := loadItems(tx, matches, database.GetCurrentTime(s.clock), after, limit+1)
		if err != nil {
			return err
		}
		page.Items, page.NextCursor = pagination.SplitPage(items, limit, getSortKey)
		return attachOpenProblems(tx, page.Items)
	})
	return page, err
}

// VisitDeliveries calls visit for every delivery that matches filter, in list order and without OpenProblems.
func (s *Service) VisitDeliveries(ctx context.Context, filter Filter, visit func(apitypes.DeliveryListItem) error) error {
	now := database.GetCurrentTime(s.clock)
	return s.readSnapshot(ctx, func(tx *gorm.DB) error {
		matches, err := filter.selectDeliveries(tx)
		if err != nil {
			return err
		}
		var after *sortKey
		for {
			items, err := loadItems(tx, matches, now, after, exportPageSize)
			if err != nil || len(items) == 0 {
				return err
			}
			for _, item := range items {
				if err := visit(item); err != nil {
					return err
				}
			}
			after = new(getSortKey(items[len(items)-1]))
		}
	})
}

// loadItems queries each attention group separately, because an index can order a group but not the list.
func loadItems(tx, matches *gorm.DB, now time.Time, after *sortKey, limit int) ([]apitypes.DeliveryListItem, error) {
	var attentionRows []listRow
	attentionCondition := buildAttentionCondition(now)
	if after == nil || after.NeedsAttention {
		var err error
		if attentionRows, err = loadNewest(matches.Where(attentionCondition), after, limit); err != nil {
			return nil, err
		}
		after = nil
	}
	otherRows, err := loadNewest(matches.Where("NOT ?", attentionCondition), after, limit-len(attentionRows))
	if err != nil {
		return nil, err
	}
	return buildItems(tx, slices.Concat(attentionRows, otherRows), len(attentionRows))
}

func loadNewest(query *gorm.DB, after *sortKey, limit int) ([]listRow, error) {
	if after != nil {
		query = query.Where("(created_at, id) < (?, ?)", after.CreatedAt, after.ID)
	}
	var rows []listRow
	err := query.Order("created_at DESC, id DESC").Limit(limit).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list %d deliveries: %w", limit, err)
	}
	return rows, nil
}

func getSortKey(item apitypes.DeliveryListItem) sortKey {
	return sortKey{NeedsAttention: item.NeedsAttention, CreatedAt: item.CreatedAt, ID: item.ID}
}
