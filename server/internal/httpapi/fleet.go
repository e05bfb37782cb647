package httpapi

import "context"

func (h *Handlers) ListDeliveries(ctx context.Context, request ListDeliveriesRequestObject) (ListDeliveriesResponseObject, error) {
	page, err := h.Fleet.ListDeliveries(ctx, request.Params)
	return ListDeliveries200JSONResponse(page), err
}

func (h *Handlers) GetFleetCounts(ctx context.Context, request GetFleetCountsRequestObject) (GetFleetCountsResponseObject, error) {
	counts, err := h.Fleet.CountDeliveries(ctx, request.Params.Query)
	return GetFleetCounts200JSONResponse(counts), err
}

func (h *Handlers) ListFleetPositions(
	ctx context.Context, _ ListFleetPositionsRequestObject,
) (ListFleetPositionsResponseObject, error) {
	positions, err := h.Fleet.ListPositions(ctx)
	return ListFleetPositions200JSONResponse{Items: positions}, err
}
