package httpapi

import (
	"context"

	"kilopost/server/internal/delivery"
)

func (h *Handlers) GetProfile(ctx context.Context, _ GetProfileRequestObject) (GetProfileResponseObject, error) {
	user, err := h.Accounts.GetUser(ctx, getPrincipal(ctx).UserID)
	return GetProfile200JSONResponse(user), err
}

func (h *Handlers) UpdateProfile(
	ctx context.Context, request UpdateProfileRequestObject,
) (UpdateProfileResponseObject, error) {
	user, err := h.Accounts.UpdateProfile(ctx, getPrincipal(ctx).UserID, *request.Body)
	return UpdateProfile200JSONResponse(user), err
}

func (h *Handlers) ChangePassword(
	ctx context.Context, request ChangePasswordRequestObject,
) (ChangePasswordResponseObject, error) {
	return ChangePassword204Response{}, h.Accounts.ChangePassword(ctx, getPrincipal(ctx), *request.Body, getClientIP(ctx))
}

func (h *Handlers) DeleteAccount(
	ctx context.Context, request DeleteAccountRequestObject,
) (DeleteAccountResponseObject, error) {
	err := h.Accounts.DeleteAccount(
		ctx, getPrincipal(ctx).UserID, request.Body.Password, getClientIP(ctx), delivery.PrepareDriverDeletion)
	return DeleteAccount204Response{}, err
}
