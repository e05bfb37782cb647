package httpapi

import (
	"context"

	"github.com/paulmach/orb"
)

func (h *Handlers) GetWeather(ctx context.Context, request GetWeatherRequestObject) (GetWeatherResponseObject, error) {
	snapshot, err := h.Weather.GetSnapshot(ctx, orb.Point{request.Params.Lon, request.Params.Lat})
	return GetWeather200JSONResponse(snapshot), err
}
