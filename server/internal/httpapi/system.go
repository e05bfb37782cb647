package httpapi

import (
	"context"
	"time"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
)

const readinessTimeout = 2 * time.Second

func (h *Handlers) GetLiveness(context.Context, GetLivenessRequestObject) (GetLivenessResponseObject, error) {
	return GetLiveness200JSONResponse{Status: "ok"}, nil
}

// GetReadiness does not check Redis, because only mail waits while Redis is down.
func (h *Handlers) GetReadiness(ctx context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, apperror.New(apitypes.ErrorCodeServiceUnavailable, "PostgreSQL does not answer").WithCause(err)
	}
	return GetReadiness200JSONResponse{Status: "ok"}, nil
}

func (h *Handlers) GetPublicConfig(
	context.Context, GetPublicConfigRequestObject,
) (GetPublicConfigResponseObject, error) {
	response := GetPublicConfig200JSONResponse{
		MailEnabled:    h.Config.SMTPURL != "",
		WeatherEnabled: h.Config.WeatherURL != "",
	}
	if h.Config.MapStyleURL != "" {
		response.MapStyleURL = &h.Config.MapStyleURL
	}
	return response, nil
}
