package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

func postDeskLogin(t *testing.T, server *apitest.Server, user apitypes.User) apitest.Response {
	t.Helper()
	request := apitypes.LoginRequest{Email: user.Email, Password: apitest.Password}
	return server.NewAnonymousClient().Post(t, "/auth/desk/login", request)
}

// mustLogInToDesk returns a client that sends only the cookie, and the response that set it.
func mustLogInToDesk(t *testing.T) (*apitest.Client, apitest.Response) {
	t.Helper()
	server := apitest.NewServer(t)
	response := postDeskLogin(t, server, server.MustCreateOperator(t).User)
	cookie, err := http.ParseSetCookie(response.Header.Get("Set-Cookie"))
	require.NoError(t, err)
	client := server.NewAnonymousClient()
	client.Header.Set("Cookie", cookie.Name+"="+cookie.Value)
	return client, response
}

func TestDeskRefreshTokenIsHiddenFromScriptsAndOtherSites(t *testing.T) {
	t.Parallel()

	_, response := mustLogInToDesk(t)

	assert.Regexp(t, `^kilopost_refresh=\w+; Path=/auth/desk; Max-Age=\d+; HttpOnly; Secure; SameSite=Strict$`,
		response.Header.Get("Set-Cookie"))
	assert.NotContains(t, string(response.Body), "refreshToken")
}

func TestDeskCookieRefreshesTheSession(t *testing.T) {
	t.Parallel()
	client, _ := mustLogInToDesk(t)

	session := apitest.Decode[apitypes.DeskSession](t, client.Post(t, "/auth/desk/refresh", nil))

	client.Header.Set("Authorization", "Bearer "+session.AccessToken)
	assert.Equal(t, session.User, apitest.Decode[apitypes.User](t, client.Get(t, "/me")))
}

func TestDeskRefreshWithoutACookieGets401(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewAnonymousClient()

	apitest.RequireError(t, client.Post(t, "/auth/desk/refresh", nil), apitypes.ErrorCodeUnauthorized)
}

func TestDeskLogoutRevokesAndClearsTheCookie(t *testing.T) {
	t.Parallel()
	client, _ := mustLogInToDesk(t)

	response := client.Post(t, "/auth/desk/logout", nil)

	assert.Contains(t, response.Header.Get("Set-Cookie"), "kilopost_refresh=; Path=/auth/desk; Max-Age=0")
	apitest.RequireError(t, client.Post(t, "/auth/desk/refresh", nil), apitypes.ErrorCodeUnauthorized)
}

func TestDriverCannotLogInToTheDesk(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	apitest.RequireError(t, postDeskLogin(t, server, server.MustCreateDriver(t).User), apitypes.ErrorCodeForbidden)
}
