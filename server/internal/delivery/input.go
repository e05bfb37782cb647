package delivery

import (
	"time"

	"kilopost/server/internal/apperror"
)

// A time outside these years is a typing error or an unset clock.
const (
	minYear = 2000
	maxYear = 2199
)

// ToStoredTime returns value as PostgreSQL will return it: in UTC, with microsecond precision.
func ToStoredTime(value time.Time) time.Time {
	return value.UTC().Truncate(time.Microsecond)
}

func parsePlannedTime(value *time.Time, field string) (*time.Time, error) {
	if value == nil {
		return nil, nil
	}
	if value.Year() < minYear || value.Year() > maxYear {
		return nil, apperror.NewInvalidField(field, "has the year %d, outside %d to %d", value.Year(), minYear, maxYear)
	}
	return new(ToStoredTime(*value)), nil
}

// getValueOrZero returns the value of an optional field, or the zero value when it is absent.
func getValueOrZero[Value any](field *Value) Value {
	var value Value
	if field != nil {
		value = *field
	}
	return value
}

func isAfter(optionalTime *time.Time, cutoff time.Time) bool {
	return optionalTime != nil && optionalTime.After(cutoff)
}
