package delivery

import (
	"strings"
	"time"

	"kilopost/server/internal/apitypes"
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

// TrimOptionalText removes surrounding white space, and returns nil when nothing remains.
func TrimOptionalText(text *string) *string {
	if trimmed := strings.TrimSpace(getValue(text)); trimmed != "" {
		return &trimmed
	}
	return nil
}

// TrimRequiredText removes surrounding white space, and refuses a blank value of the JSON pointer field.
func TrimRequiredText(text, field string) (string, error) {
	trimmed := strings.TrimSpace(text)
	if trimmed == "" {
		return "", newInvalidFieldError(field, "is blank")
	}
	return trimmed, nil
}

func parsePlannedTime(value *time.Time, field string) (*time.Time, error) {
	if value == nil {
		return nil, nil
	}
	if value.Year() < minYear || value.Year() > maxYear {
		return nil, newInvalidFieldError(field, "has the year %d, outside %d to %d", value.Year(), minYear, maxYear)
	}
	return new(ToStoredTime(*value)), nil
}

func newInvalidFieldError(field, format string, args ...any) error {
	return apperror.New(apitypes.ErrorCodeInvalidRequest, field+" "+format, args...).WithField(field)
}

// getValue returns the value of an optional field, or the zero value when it is absent.
func getValue[Value any](field *Value) Value {
	var value Value
	if field != nil {
		value = *field
	}
	return value
}
