package httpapi

import "context"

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
