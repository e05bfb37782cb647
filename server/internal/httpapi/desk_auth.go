package httpapi

import (
	"context"
	"net/http"
	"strings"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
)

const refreshCookieName = "kilopost_refresh"

func (h *Handlers) LogInToDesk(ctx context.Context, request LogInToDeskRequestObject) (LogInToDeskResponseObject, error) {
	session, err := h.Accounts.LogInOperator(ctx, *request.Body, getClientIP(ctx))
	return LogInToDesk200JSONResponse{
		Body:    apitypes.DeskSession{AccessToken: session.AccessToken, User: session.User},
		Headers: LogInToDesk200ResponseHeaders{SetCookie: h.formatRefreshCookie(session.RefreshToken)},
	}, err
}

func (h *Handlers) RefreshDeskSession(
	ctx context.Context, request RefreshDeskSessionRequestObject,
) (RefreshDeskSessionResponseObject, error) {
	if request.Params.KilopostRefresh == nil {
		return nil, apperror.New(apitypes.ErrorCodeUnauthorized, "cookie %s is missing", refreshCookieName)
	}
	session, err := h.Accounts.RefreshSession(ctx, *request.Params.KilopostRefresh)
	return RefreshDeskSession200JSONResponse{
		Body:    apitypes.DeskSession{AccessToken: session.AccessToken, User: session.User},
		Headers: RefreshDeskSession200ResponseHeaders{SetCookie: h.formatRefreshCookie(session.RefreshToken)},
	}, err
}

func (h *Handlers) LogOutOfDesk(
	ctx context.Context, request LogOutOfDeskRequestObject,
) (LogOutOfDeskResponseObject, error) {
	if refreshToken := request.Params.KilopostRefresh; refreshToken != nil {
		if err := h.Accounts.LogOut(ctx, *refreshToken); err != nil {
			return nil, err
		}
	}
	return LogOutOfDesk204Response{Headers: LogOutOfDesk204ResponseHeaders{SetCookie: h.formatRefreshCookie("")}}, nil
}

// formatRefreshCookie returns a Set-Cookie value. An empty refreshToken deletes the cookie.
func (h *Handlers) formatRefreshCookie(refreshToken string) string {
	cookie := http.Cookie{
		Name:     refreshCookieName,
		Value:    refreshToken,
		Path:     "/auth/desk",
		MaxAge:   int(account.SessionLifetime.Seconds()),
		HttpOnly: true,
		Secure:   strings.HasPrefix(h.Config.PublicURL, "https://"),
		SameSite: http.SameSiteStrictMode,
	}
	if refreshToken == "" {
		cookie.MaxAge = -1
	}
	return cookie.String()
}
