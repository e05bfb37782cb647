package fleet

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/database"
)

const countsQuery = `
	SELECT * FROM
		(SELECT count(*) FILTER (WHERE list_view = 'active') AS active,
			count(*) FILTER (WHERE list_view = 'not_started') AS not_started,
			count(*) FILTER (WHERE list_view = 'unloaded') AS unloaded,
			count(*) FILTER (WHERE list_view = 'cancelled') AS cancelled
			FROM (?) AS matches) AS view_counts,
		(SELECT count(*) AS needs_attention FROM (?) AS matches) AS attention_count,
		(SELECT count(*) AS open_problems, count(*) FILTER (WHERE acknowledged_at IS NULL) AS unacknowledged_problems
			FROM problems WHERE resolved_at IS NULL) AS problem_counts,
		(SELECT coalesce(sum(unread_message_count), 0) AS unread_messages,
			coalesce(sum(unread_message_count) FILTER (WHERE list_view = 'not_started'), 0) AS unread_not_started,
			coalesce(sum(unread_message_count) FILTER (WHERE list_view = 'unloaded'), 0) AS unread_unloaded,
			coalesce(sum(unread_message_count) FILTER (WHERE list_view = 'cancelled'), 0) AS unread_cancelled
			FROM deliveries WHERE unread_message_count > 0) AS message_count`

// CountDeliveries counts the deliveries that match searchText, and all open problems and unread messages.
func (s *Service) CountDeliveries(ctx context.Context, searchText *string) (apitypes.FleetCounts, error) {
	var counts apitypes.FleetCounts
	err := s.readSnapshot(ctx, func(tx *gorm.DB) error {
		matches, err := Filter{Query: searchText}.selectDeliveries(tx)
		if err != nil {
			return err
		}
		attentionMatches := matches.Select("id").Where("list_view = 'active'").
			Where(buildAttentionCondition(database.GetCurrentTime(s.clock)))
		if err := tx.Raw(countsQuery, matches.Select("list_view"), attentionMatches).Scan(&counts).Error; err != nil {
			return fmt.Errorf("count deliveries: %w", err)
		}
		return nil
	})
	return counts, err
}
