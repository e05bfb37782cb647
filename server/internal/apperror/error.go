// Package apperror defines the errors that clients see, and maps them to problem details.
package apperror

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kilopost/server/internal/apitypes"
)

// Error is a failure with one of the contract's codes.
type Error struct {
	Code apitypes.ErrorCode
	// Detail is technical English, and is sent to the client.
	Detail string
	// Field is the JSON pointer or parameter name of the invalid value.
	Field               *string
	AssignmentEndReason *apitypes.AssignmentEndReason
	// Cause is logged, and is not sent to the client.
	Cause error
}

// New returns an error with code and a formatted detail.
func New(code apitypes.ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, args...)}
}

// NewInvalidField returns invalid_request for the JSON pointer or parameter name field, which starts the detail.
func NewInvalidField(field, format string, args ...any) *Error {
	return New(apitypes.ErrorCodeInvalidRequest, "%s %s", field, fmt.Sprintf(format, args...)).WithField(field)
}

// NewNotFound returns not_found for the resource with id.
func NewNotFound(resource string, id uuid.UUID) *Error {
	return New(apitypes.ErrorCodeNotFound, "%s %s does not exist", resource, id)
}

// WrapLookupError converts the error of a query for one resource: a missing row becomes not_found.
func WrapLookupError(err error, resource string, id uuid.UUID) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return NewNotFound(resource, id)
	}
	return fmt.Errorf("load %s %s: %w", resource, id, err)
}

// WithField names the invalid value.
func (e *Error) WithField(field string) *Error {
	e.Field = &field
	return e
}

// WithAssignmentEndReason states why the driver's assignment ended.
func (e *Error) WithAssignmentEndReason(reason apitypes.AssignmentEndReason) *Error {
	e.AssignmentEndReason = &reason
	return e
}

// WithCause records the underlying error for the log.
func (e *Error) WithCause(cause error) *Error {
	e.Cause = cause
	return e
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return fmt.Sprintf("%s: %s: %v", e.Code, e.Detail, e.Cause)
	}
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

func (e *Error) Unwrap() error {
	return e.Cause
}

// HasCode reports whether err is or wraps an Error with code.
func HasCode(err error, code apitypes.ErrorCode) bool {
	coded, ok := errors.AsType[*Error](err)
	return ok && coded.Code == code
}
