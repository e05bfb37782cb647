package httpapi

import (
	"errors"
	"io"

	"github.com/gofiber/fiber/v3"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
)

func writeError(c fiber.Ctx, err error) error {
	details := convertToDetails(err)
	setCommonHeaders(c)
	return c.Status(details.Status).JSON(details, "application/problem+json")
}

// convertToDetails also gives a code to the errors of Fiber and of the generated parameter binding.
func convertToDetails(err error) apitypes.ErrorDetails {
	if fiberErr, ok := errors.AsType[*fiber.Error](err); ok {
		err = apperror.New(classifyFiberError(fiberErr), "%s", fiberErr.Message)
	}
	return apperror.ToDetails(err)
}

func classifyFiberError(err *fiber.Error) apitypes.ErrorCode {
	switch {
	case err.Code == fiber.StatusNotFound, err.Code == fiber.StatusMethodNotAllowed:
		return apitypes.ErrorCodeNotFound
	case err.Code == fiber.StatusRequestEntityTooLarge, err.Code == fiber.StatusRequestHeaderFieldsTooLarge:
		return apitypes.ErrorCodeRequestTooLarge
	case err.Code == fiber.StatusRequestTimeout, err.Code == fiber.StatusBadGateway,
		err.Message == io.ErrUnexpectedEOF.Error():
		// The connection stalled or broke during the request, so the client must retry.
		return apitypes.ErrorCodeServiceUnavailable
	default:
		return apitypes.ErrorCodeInvalidRequest
	}
}
