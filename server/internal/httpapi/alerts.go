package httpapi

import "context"

func (h *Handlers) ListAlerts(ctx context.Context, request ListAlertsRequestObject) (ListAlertsResponseObject, error) {
	page, err := h.Deliveries.ListAlerts(ctx, getPrincipal(ctx), request.ID, request.Params)
	return ListAlerts200JSONResponse(page), err
}

func (h *Handlers) RecordAlert(
	ctx context.Context, request RecordAlertRequestObject,
) (RecordAlertResponseObject, error) {
	alert, err := h.Deliveries.RecordAlert(ctx, getPrincipal(ctx), request.ID, *request.Body)
	return RecordAlert200JSONResponse(alert), err
}
