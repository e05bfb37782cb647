package httpapi

import "context"

func (h *Handlers) AddPoint(ctx context.Context, request AddPointRequestObject) (AddPointResponseObject, error) {
	point, err := h.Deliveries.AddPoint(ctx, getPrincipal(ctx), request.ID, *request.Body)
	return AddPoint201JSONResponse(point), err
}

func (h *Handlers) UpdatePoint(
	ctx context.Context, request UpdatePointRequestObject,
) (UpdatePointResponseObject, error) {
	point, err := h.Deliveries.UpdatePoint(ctx, getPrincipal(ctx), request.ID, *request.Body)
	return UpdatePoint200JSONResponse(point), err
}

func (h *Handlers) RemovePoint(
	ctx context.Context, request RemovePointRequestObject,
) (RemovePointResponseObject, error) {
	return RemovePoint204Response{}, h.Deliveries.RemovePoint(ctx, getPrincipal(ctx), request.ID)
}

func (h *Handlers) ReorderPoints(
	ctx context.Context, request ReorderPointsRequestObject,
) (ReorderPointsResponseObject, error) {
	return ReorderPoints204Response{}, h.Deliveries.ReorderPoints(ctx, getPrincipal(ctx), request.ID, request.Body.PointIds)
}

func (h *Handlers) SetPointState(
	ctx context.Context, request SetPointStateRequestObject,
) (SetPointStateResponseObject, error) {
	point, err := h.Deliveries.SetPointState(ctx, getPrincipal(ctx), request.ID, *request.Body)
	return SetPointState200JSONResponse(point), err
}

func (h *Handlers) RecordPointDeparture(
	ctx context.Context, request RecordPointDepartureRequestObject,
) (RecordPointDepartureResponseObject, error) {
	point, err := h.Deliveries.RecordPointDeparture(ctx, getPrincipal(ctx), request.ID, *request.Body)
	return RecordPointDeparture200JSONResponse(point), err
}
