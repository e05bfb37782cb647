// Package pagination implements keyset pagination with opaque cursors.
package pagination

import (
	"encoding/base64"
	"encoding/json"
	"fmt"

	"gorm.io/gorm"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
)

const defaultLimit = 50

// ResolveLimit returns the page size for the optional limit parameter.
func ResolveLimit(limit *int) int {
	if limit == nil {
		return defaultLimit
	}
	return *limit
}

// EncodeCursor returns the cursor for a sort key. The contract's 200 characters fit 150 bytes of JSON.
// It panics when the type of key has no JSON encoding.
func EncodeCursor[Key any](key Key) string {
	encoded, err := json.Marshal(key)
	if err != nil {
		panic(fmt.Errorf("encode cursor key of type %T: %w", key, err))
	}
	return base64.RawURLEncoding.EncodeToString(encoded)
}

// DecodeCursor returns the sort key in cursor, or nil for the first page.
func DecodeCursor[Key any](cursor *string) (*Key, error) {
	if cursor == nil || *cursor == "" {
		return nil, nil
	}
	var key Key
	encoded, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(encoded, &key) != nil {
		return nil, apperror.New(apitypes.ErrorCodeInvalidRequest, "cursor %q is malformed", *cursor).WithField("cursor")
	}
	return &key, nil
}

// SplitPage takes the result of a query with LIMIT limit+1. It returns the page's rows, never nil, and the
// cursor of the next page, nil on the last.
func SplitPage[Row, Key any](rows []Row, limit int, getKey func(Row) Key) ([]Row, *string) {
	if len(rows) > limit {
		return rows[:limit], new(EncodeCursor(getKey(rows[limit-1])))
	}
	if rows == nil {
		return []Row{}, nil
	}
	return rows, nil
}

// LoadSequencePage returns a page of the rows of query by descending event sequence, and the next page's cursor.
func LoadSequencePage[Row any](query *gorm.DB, cursor *string, limit *int, getSequence func(Row) int64) ([]Row, *string, error) {
	beforeSequence, err := DecodeCursor[int64](cursor)
	if err != nil {
		return nil, nil, err
	}
	if beforeSequence != nil {
		query = query.Where("sequence < ?", *beforeSequence)
	}
	var rows []Row
	pageSize := ResolveLimit(limit)
	if err := query.Order("sequence DESC").Limit(pageSize + 1).Find(&rows).Error; err != nil {
		return nil, nil, fmt.Errorf("load page of %T: %w", rows, err)
	}
	rows, nextCursor := SplitPage(rows, pageSize, getSequence)
	return rows, nextCursor, nil
}
