package httpapi

import (
	"errors"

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
	fiberErr, ok := errors.AsType[*fiber.Error](err)
	if !ok {
		return apperror.ToDetails(err)
	}
	code := apitypes.ErrorCodeInvalidRequest
	switch fiberErr.Code {
	case fiber.StatusNotFound, fiber.StatusMethodNotAllowed:
		code = apitypes.ErrorCodeNotFound
	case fiber.StatusRequestEntityTooLarge, fiber.StatusRequestHeaderFieldsTooLarge:
		code = apitypes.ErrorCodeRequestTooLarge
	case fiber.StatusRequestTimeout, fiber.StatusBadGateway:
		// Fiber reports a connection that stalled or broke in these ways, and the client must retry.
		code = apitypes.ErrorCodeServiceUnavailable
	}
	return apperror.ToDetails(apperror.New(code, "%s", fiberErr.Message))
}
