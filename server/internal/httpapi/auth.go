package httpapi

import "context"

func (h *Handlers) RegisterDriver(
	ctx context.Context, request RegisterDriverRequestObject,
) (RegisterDriverResponseObject, error) {
	session, err := h.Accounts.RegisterDriver(ctx, *request.Body)
	return RegisterDriver201JSONResponse(session), err
}

func (h *Handlers) LogIn(ctx context.Context, request LogInRequestObject) (LogInResponseObject, error) {
	session, err := h.Accounts.LogIn(ctx, *request.Body, getClientIP(ctx))
	return LogIn200JSONResponse(session), err
}

func (h *Handlers) RefreshSession(
	ctx context.Context, request RefreshSessionRequestObject,
) (RefreshSessionResponseObject, error) {
	session, err := h.Accounts.RefreshSession(ctx, request.Body.RefreshToken)
	return RefreshSession200JSONResponse(session), err
}

func (h *Handlers) LogOut(ctx context.Context, request LogOutRequestObject) (LogOutResponseObject, error) {
	return LogOut204Response{}, h.Accounts.LogOut(ctx, request.Body.RefreshToken)
}

func (h *Handlers) RequestPasswordReset(
	ctx context.Context, request RequestPasswordResetRequestObject,
) (RequestPasswordResetResponseObject, error) {
	return RequestPasswordReset204Response{}, h.Accounts.RequestPasswordReset(ctx, request.Body.Email, getClientIP(ctx))
}

func (h *Handlers) ConfirmPasswordReset(
	ctx context.Context, request ConfirmPasswordResetRequestObject,
) (ConfirmPasswordResetResponseObject, error) {
	return ConfirmPasswordReset204Response{}, h.Accounts.ConfirmPasswordReset(ctx, *request.Body, getClientIP(ctx))
}

func (h *Handlers) AcceptInvitation(
	ctx context.Context, request AcceptInvitationRequestObject,
) (AcceptInvitationResponseObject, error) {
	user, err := h.Accounts.AcceptInvitation(ctx, *request.Body)
	return AcceptInvitation200JSONResponse(user), err
}
