package httpapi

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/gofiber/fiber/v3"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/photo"
)

const (
	multipartOverheadBytes = 16 << 10
	// maxDiscardedBytes is the size up to which the rest of a refused body is read.
	maxDiscardedBytes = 32 << 20
)

type bodyLimit struct {
	maxBytes  int
	errorCode apitypes.ErrorCode
}

var (
	defaultBodyLimit = bodyLimit{64 << 10, apitypes.ErrorCodeRequestTooLarge}
	// routeBodyLimit fits a route line of 20,000 vertices with 500 points.
	routeBodyLimit = bodyLimit{2 << 20, apitypes.ErrorCodeRequestTooLarge}

	// largeBodyLimits is keyed by operation ID. Each of these operations needs a token.
	largeBodyLimits = map[string]bodyLimit{
		"createDelivery": routeBodyLimit,
		"updateDelivery": routeBodyLimit,
		"previewRoute":   routeBodyLimit,
		"uploadPhoto":    {photo.MaxFileBytes + multipartOverheadBytes, apitypes.ErrorCodePhotoTooLarge},
	}
)

func (l bodyLimit) newExceededError() error {
	return apperror.New(l.errorCode, "request body exceeds %d bytes", l.maxBytes)
}

// countBudgetedBytes returns how much of the bodyBudget a request needs. A small body needs none, and a body
// of unknown length needs its limit.
func countBudgetedBytes(c fiber.Ctx, operationID string) int {
	limitBytes := largeBodyLimits[operationID].maxBytes
	switch declaredBytes := c.Request().Header.ContentLength(); {
	case declaredBytes < 0:
		return limitBytes
	case declaredBytes > defaultBodyLimit.maxBytes && declaredBytes <= limitBytes:
		return declaredBytes
	default:
		return 0
	}
}

// bufferBody replaces the request's body stream with its content, within the operation's limit.
func bufferBody(c fiber.Ctx, operationID string) ([]byte, error) {
	request := c.Request()
	limit, isLarge := largeBodyLimits[operationID]
	if !isLarge {
		limit = defaultBodyLimit
	} else if err := c.RequestCtx().Conn().SetReadDeadline(time.Now().Add(transferTimeout)); err != nil {
		return nil, fmt.Errorf("extend read deadline of %s: %w", operationID, err)
	}
	declaredBytes := request.Header.ContentLength()
	if declaredBytes > limit.maxBytes {
		return nil, limit.newExceededError()
	}
	if !request.IsBodyStream() {
		return request.Body(), nil
	}

	// Growing the buffer would allocate several times what the request has reserved.
	body := bytes.NewBuffer(make([]byte, 0, max(declaredBytes, countBudgetedBytes(c, operationID))+bytes.MinRead+1))
	_, err := body.ReadFrom(io.LimitReader(request.BodyStream(), int64(limit.maxBytes)+1))
	if err != nil || body.Len() < declaredBytes {
		// A 400 would be final, and the phone would drop the command.
		return nil, apperror.New(apitypes.ErrorCodeServiceUnavailable,
			"request body was interrupted after %d bytes", body.Len()).WithCause(err)
	}
	if body.Len() > limit.maxBytes {
		return nil, limit.newExceededError()
	}
	request.SetBodyRaw(body.Bytes())
	return body.Bytes(), nil
}

// discardUnreadBody reads the rest of a refused body without buffering it. Most clients read the response only
// after sending everything, and would otherwise see a connection reset instead of the 401 or 413.
func discardUnreadBody(c fiber.Ctx) error {
	err := c.Next()
	if request := c.Request(); request.IsBodyStream() {
		if request.Header.ContentLength() > maxDiscardedBytes || !discardToEnd(request.BodyStream()) {
			c.Response().SetConnectionClose()
		}
	}
	return err
}

func discardToEnd(stream io.Reader) (hasEnded bool) {
	_, err := io.CopyN(io.Discard, stream, maxDiscardedBytes+1)
	return errors.Is(err, io.EOF)
}
