package httpapi

import "context"

func (h *Handlers) GetProgress(ctx context.Context, request GetProgressRequestObject) (GetProgressResponseObject, error) {
	row, err := h.Deliveries.Find(ctx, getPrincipal(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	estimate, err := h.Arrivals.EstimateArrivals(ctx, row)
	return GetProgress200JSONResponse{
		DistanceKm:      row.DistanceKm(),
		LastPosition:    row.LastPosition(),
		Device:          row.DeviceState(),
		ArrivalEstimate: estimate,
	}, err
}
