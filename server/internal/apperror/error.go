// Package apperror defines the errors that clients see, and maps them to problem details.
package apperror

import (
	"errors"
	"fmt"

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
