package httpapi

import (
	"context"

	"github.com/google/uuid"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/problem"
)

func (h *Handlers) CreateDelivery(
	ctx context.Context, request CreateDeliveryRequestObject,
) (CreateDeliveryResponseObject, error) {
	deliveryID, err := h.Deliveries.Create(ctx, getPrincipal(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	snapshot, err := h.getSnapshot(ctx, deliveryID)
	return CreateDelivery201JSONResponse(snapshot), err
}

func (h *Handlers) GetDelivery(
	ctx context.Context, request GetDeliveryRequestObject,
) (GetDeliveryResponseObject, error) {
	snapshot, err := h.getSnapshot(ctx, request.ID)
	return GetDelivery200JSONResponse(snapshot), err
}

func (h *Handlers) UpdateDelivery(
	ctx context.Context, request UpdateDeliveryRequestObject,
) (UpdateDeliveryResponseObject, error) {
	if err := h.Deliveries.Update(ctx, getPrincipal(ctx), request.ID, *request.Body); err != nil {
		return nil, err
	}
	snapshot, err := h.getSnapshot(ctx, request.ID)
	return UpdateDelivery200JSONResponse(snapshot), err
}

func (h *Handlers) CancelDelivery(
	ctx context.Context, request CancelDeliveryRequestObject,
) (CancelDeliveryResponseObject, error) {
	return CancelDelivery204Response{}, h.Deliveries.Cancel(ctx, getPrincipal(ctx), request.ID)
}

func (h *Handlers) SetChecklistItem(
	ctx context.Context, request SetChecklistItemRequestObject,
) (SetChecklistItemResponseObject, error) {
	item, err := h.Deliveries.SetChecklistItem(ctx, getPrincipal(ctx), request.ID, request.ItemID, *request.Body)
	return SetChecklistItem200JSONResponse(item), err
}

func (h *Handlers) ChangeStatus(
	ctx context.Context, request ChangeStatusRequestObject,
) (ChangeStatusResponseObject, error) {
	statusChange, err := h.Deliveries.ChangeStatus(ctx, getPrincipal(ctx), request.ID, *request.Body)
	return ChangeStatus200JSONResponse(statusChange), err
}

func (h *Handlers) ListUpdates(
	ctx context.Context, request ListUpdatesRequestObject,
) (ListUpdatesResponseObject, error) {
	var since int64
	if request.Params.Since != nil {
		since = *request.Params.Since
	}
	updates, err := h.Deliveries.ListUpdates(ctx, getPrincipal(ctx), request.ID, since)
	return ListUpdates200JSONResponse(updates), err
}

func (h *Handlers) getSnapshot(ctx context.Context, deliveryID uuid.UUID) (apitypes.Delivery, error) {
	return h.Deliveries.GetSnapshot(ctx, getPrincipal(ctx), deliveryID, problem.LoadProblems)
}
