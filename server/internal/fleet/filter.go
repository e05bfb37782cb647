package fleet

import (
	"fmt"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kilopost/server/internal/apitypes"
)

// Filter selects deliveries. A nil field matches all of them.
type Filter struct {
	Query  *string
	Status *apitypes.DeliveryStatus
	View   *apitypes.DeliveryView
}

// selectDeliveries returns a reusable query for the deliveries that match the filter.
func (f Filter) selectDeliveries(tx *gorm.DB) (*gorm.DB, error) {
	query := tx.Table("deliveries")
	if f.Status != nil {
		query = query.Where("status = ? AND list_view IN ?", *f.Status, listViewsOfStatus(*f.Status))
	}
	if f.View != nil {
		query = query.Where("list_view = ?", *f.View)
	}
	if f.Query != nil && strings.TrimSpace(*f.Query) != "" {
		condition, err := buildSearchCondition(tx, *f.Query)
		if err != nil {
			return nil, err
		}
		query = query.Where(condition)
	}
	return query.Session(&gorm.Session{}), nil
}

// listViewsOfStatus lets a status filter use the index on list_view.
func listViewsOfStatus(status apitypes.DeliveryStatus) []apitypes.DeliveryView {
	switch status {
	case apitypes.DeliveryStatusAssigned, apitypes.DeliveryStatusChecklistDone:
		return []apitypes.DeliveryView{apitypes.DeliveryViewNotStarted, apitypes.DeliveryViewCancelled}
	case apitypes.DeliveryStatusUnloaded:
		return []apitypes.DeliveryView{apitypes.DeliveryViewUnloaded}
	default:
		return []apitypes.DeliveryView{apitypes.DeliveryViewActive}
	}
}

// buildSearchCondition matches a title or driver name that contains every word of searchText, and a code
// or plate that contains searchText without its spaces and hyphens.
func buildSearchCondition(tx *gorm.DB, searchText string) (clause.Expr, error) {
	// PostgreSQL combines the indexes of an OR with a constant array, but not with a subquery.
	var driverIDArray string
	err := tx.Table("users").Select("coalesce(array_agg(id), '{}')::text").
		Where(buildWordsCondition("search_name", searchText)).Scan(&driverIDArray).Error
	if err != nil {
		return clause.Expr{}, fmt.Errorf("search drivers by name: %w", err)
	}
	return gorm.Expr(
		"(? OR driver_id = ANY(?::uuid[]) OR search_identifiers LIKE build_search_pattern(nullif(normalize_identifier(?), '')))",
		buildWordsCondition("search_title", searchText), driverIDArray, searchText,
	), nil
}

func buildWordsCondition(columnName, searchText string) clause.Expression {
	var conditions []clause.Expression
	for word := range strings.FieldsSeq(searchText) {
		conditions = append(conditions, gorm.Expr("? LIKE build_search_pattern(?)", clause.Column{Name: columnName}, word))
	}
	return clause.And(conditions...)
}
