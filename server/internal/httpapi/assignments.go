package httpapi

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"kilopost/server/internal/account"
	"kilopost/server/internal/delivery"
)

func (h *Handlers) JoinDelivery(
	ctx context.Context, request JoinDeliveryRequestObject,
) (JoinDeliveryResponseObject, error) {
	principal := getPrincipal(ctx)
	var deliveryID uuid.UUID
	attempt := account.Attempt{Action: account.ActionJoin, Subject: principal.UserID.String(), ClientIP: getClientIP(ctx)}
	err := h.Limiter.Guard(ctx, attempt, func() (err error) {
		deliveryID, err = h.Deliveries.FindJoinableID(ctx, principal.UserID, request.Body.Code)
		return err
	})
	if err != nil {
		return nil, err
	}
	if err := h.Deliveries.Join(ctx, principal, deliveryID); err != nil {
		return nil, err
	}
	snapshot, err := h.getSnapshot(ctx, deliveryID)
	return JoinDelivery200JSONResponse(snapshot), err
}

func (h *Handlers) LeaveDelivery(
	ctx context.Context, request LeaveDeliveryRequestObject,
) (LeaveDeliveryResponseObject, error) {
	return LeaveDelivery204Response{}, h.Deliveries.Leave(ctx, getPrincipal(ctx), request.ID, request.Body.ClientID)
}

func (h *Handlers) ReleaseDelivery(
	ctx context.Context, request ReleaseDeliveryRequestObject,
) (ReleaseDeliveryResponseObject, error) {
	return ReleaseDelivery204Response{}, h.Deliveries.Release(ctx, getPrincipal(ctx), request.ID)
}

func (h *Handlers) EmailDeliveryCode(
	ctx context.Context, request EmailDeliveryCodeRequestObject,
) (EmailDeliveryCodeResponseObject, error) {
	sender, err := h.Accounts.GetUser(ctx, getPrincipal(ctx).UserID)
	if err != nil {
		return nil, err
	}
	language := cmp.Or(request.Body.Language, &sender.Language)
	return EmailDeliveryCode204Response{}, h.Deliveries.EmailCode(ctx, request.ID, request.Body.Email, *language)
}

func (h *Handlers) GetActiveDelivery(
	ctx context.Context, _ GetActiveDeliveryRequestObject,
) (GetActiveDeliveryResponseObject, error) {
	deliveryID, err := delivery.FindActiveID(h.DB.WithContext(ctx), getPrincipal(ctx).UserID)
	if err != nil || deliveryID == nil {
		return GetActiveDelivery200JSONResponse{}, err
	}
	snapshot, err := h.getSnapshot(ctx, *deliveryID)
	return GetActiveDelivery200JSONResponse{Delivery: &snapshot}, err
}

func (h *Handlers) ListPastDeliveries(
	ctx context.Context, request ListPastDeliveriesRequestObject,
) (ListPastDeliveriesResponseObject, error) {
	page, err := h.Deliveries.ListPast(ctx, getPrincipal(ctx).UserID, request.Params)
	return ListPastDeliveries200JSONResponse(page), err
}
