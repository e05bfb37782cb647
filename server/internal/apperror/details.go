package apperror

import (
	"errors"
	"net/http"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/database"
)

var httpStatusByCode = map[apitypes.ErrorCode]int{
	apitypes.ErrorCodeCodeInvalid:        http.StatusBadRequest,
	apitypes.ErrorCodeEmailInvalid:       http.StatusBadRequest,
	apitypes.ErrorCodeInvalidRequest:     http.StatusBadRequest,
	apitypes.ErrorCodeInvitationInvalid:  http.StatusBadRequest,
	apitypes.ErrorCodeMessageEmpty:       http.StatusBadRequest,
	apitypes.ErrorCodeMessageTooLong:     http.StatusBadRequest,
	apitypes.ErrorCodePasswordTooLong:    http.StatusBadRequest,
	apitypes.ErrorCodePhoneInvalid:       http.StatusBadRequest,
	apitypes.ErrorCodePhotoNotImage:      http.StatusBadRequest,
	apitypes.ErrorCodePhotoRequired:      http.StatusBadRequest,
	apitypes.ErrorCodePhotoTooManyPixels: http.StatusBadRequest,
	apitypes.ErrorCodePhotoURLInvalid:    http.StatusBadRequest,
	apitypes.ErrorCodeResetCodeInvalid:   http.StatusBadRequest,

	apitypes.ErrorCodeInvalidCredentials: http.StatusUnauthorized,
	apitypes.ErrorCodeUnauthorized:       http.StatusUnauthorized,

	apitypes.ErrorCodeAccountDeactivated: http.StatusForbidden,
	apitypes.ErrorCodeForbidden:          http.StatusForbidden,
	apitypes.ErrorCodeWrongPassword:      http.StatusForbidden,

	apitypes.ErrorCodeCodeNotFound: http.StatusNotFound,
	apitypes.ErrorCodeNotFound:     http.StatusNotFound,

	apitypes.ErrorCodeActiveDeliveryExists: http.StatusConflict,
	apitypes.ErrorCodeAssignmentEnded:      http.StatusConflict,
	apitypes.ErrorCodeChecklistIncomplete:  http.StatusConflict,
	apitypes.ErrorCodeCodeInUse:            http.StatusConflict,
	apitypes.ErrorCodeCodeTaken:            http.StatusConflict,
	apitypes.ErrorCodeDeliveryEnded:        http.StatusConflict,
	apitypes.ErrorCodeDeliveryStarted:      http.StatusConflict,
	apitypes.ErrorCodeDriverMissing:        http.StatusConflict,
	apitypes.ErrorCodeEmailTaken:           http.StatusConflict,
	apitypes.ErrorCodeLastOperator:         http.StatusConflict,
	apitypes.ErrorCodePointGenerated:       http.StatusConflict,
	apitypes.ErrorCodeStatusConflict:       http.StatusConflict,
	apitypes.ErrorCodeTooManyPoints:        http.StatusConflict,

	apitypes.ErrorCodePhotoTooLarge:   http.StatusRequestEntityTooLarge,
	apitypes.ErrorCodeRequestTooLarge: http.StatusRequestEntityTooLarge,

	apitypes.ErrorCodeRateLimited: http.StatusTooManyRequests,

	apitypes.ErrorCodeInternalError: http.StatusInternalServerError,

	apitypes.ErrorCodeMailUnavailable:    http.StatusServiceUnavailable,
	apitypes.ErrorCodeServiceUnavailable: http.StatusServiceUnavailable,
	apitypes.ErrorCodeWeatherUnavailable: http.StatusServiceUnavailable,

	apitypes.ErrorCodeStorageFull: http.StatusInsufficientStorage,
}

// ToDetails converts any error to the problem details of an HTTP response or a socket ack. The text of an
// error without a code is never included: the caller logs err when Status is 500 or above.
func ToDetails(err error) apitypes.ErrorDetails {
	coded := classifyError(err)
	status := httpStatusByCode[coded.Code]
	return apitypes.ErrorDetails{
		Type:                "about:blank",
		Title:               http.StatusText(status),
		Status:              status,
		Code:                coded.Code,
		Detail:              coded.Detail,
		Field:               coded.Field,
		AssignmentEndReason: coded.AssignmentEndReason,
	}
}

func classifyError(err error) *Error {
	if coded, ok := errors.AsType[*Error](err); ok {
		return coded
	}
	switch {
	case database.IsUnavailable(err):
		return New(apitypes.ErrorCodeServiceUnavailable, "the database is unreachable or the request timed out")
	case database.IsUnstorableValue(err):
		return New(apitypes.ErrorCodeInvalidRequest, "the request has a text or time value that cannot be stored")
	default:
		return New(apitypes.ErrorCodeInternalError, "unexpected server error")
	}
}
