package httpapi

import "context"

func (h *Handlers) ListUsers(ctx context.Context, request ListUsersRequestObject) (ListUsersResponseObject, error) {
	page, err := h.Accounts.ListUsers(ctx, request.Params)
	return ListUsers200JSONResponse(page), err
}

func (h *Handlers) InviteOperator(
	ctx context.Context, request InviteOperatorRequestObject,
) (InviteOperatorResponseObject, error) {
	user, err := h.Accounts.InviteOperator(ctx, getPrincipal(ctx).UserID, *request.Body)
	return InviteOperator201JSONResponse(user), err
}

func (h *Handlers) DeactivateUser(
	ctx context.Context, request DeactivateUserRequestObject,
) (DeactivateUserResponseObject, error) {
	user, err := h.Accounts.DeactivateUser(ctx, request.ID)
	return DeactivateUser200JSONResponse(user), err
}

func (h *Handlers) ReactivateUser(
	ctx context.Context, request ReactivateUserRequestObject,
) (ReactivateUserResponseObject, error) {
	user, err := h.Accounts.ReactivateUser(ctx, request.ID)
	return ReactivateUser200JSONResponse(user), err
}
