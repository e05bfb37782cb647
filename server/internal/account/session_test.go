package account_test

import (
	"sync/atomic"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

func postRefresh(t *testing.T, server *apitest.Server, refreshToken string) apitest.Response {
	t.Helper()
	return server.NewAnonymousClient().Post(t, "/auth/refresh", apitypes.RefreshTokenRequest{RefreshToken: refreshToken})
}

func getProfileWithToken(t *testing.T, server *apitest.Server, accessToken string) apitest.Response {
	t.Helper()
	client := server.NewAnonymousClient()
	client.Header.Set("Authorization", "Bearer "+accessToken)
	return client.Get(t, "/me")
}

func requireSessionRevoked(t *testing.T, server *apitest.Server, client *apitest.Client) {
	t.Helper()
	apitest.RequireError(t, client.Get(t, "/me"), apitypes.ErrorCodeUnauthorized)
	apitest.RequireError(t, postRefresh(t, server, client.RefreshToken), apitypes.ErrorCodeUnauthorized)
}

// mustWatchAccess returns a function that reports whether the client's session has been revoked.
func mustWatchAccess(t *testing.T, server *apitest.Server, client *apitest.Client) func() bool {
	t.Helper()
	var isRevoked atomic.Bool
	_, stop, err := server.Accounts.WatchAccess(t.Context(), client.GetAccessToken(t), func() { isRevoked.Store(true) })
	require.NoError(t, err)
	t.Cleanup(stop)
	return isRevoked.Load
}

func TestRefreshCanBeRepeatedDaysAfterALostResponse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver := server.MustCreateDriver(t)
	apitest.RequireSuccess(t, postRefresh(t, server, driver.RefreshToken))
	server.Clock.Advance(72 * time.Hour)

	session := apitest.Decode[apitypes.Session](t, postRefresh(t, server, driver.RefreshToken))

	apitest.RequireSuccess(t, getProfileWithToken(t, server, session.AccessToken))
}

func TestSessionExpiresOnlyWhenUnused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	activeDriver, idleDriver := server.MustCreateDriver(t), server.MustCreateDriver(t)

	server.Clock.Advance(account.SessionLifetime - time.Hour)
	apitest.RequireSuccess(t, postRefresh(t, server, activeDriver.RefreshToken))
	server.Clock.Advance(time.Hour)

	apitest.RequireSuccess(t, postRefresh(t, server, activeDriver.RefreshToken))
	apitest.RequireError(t, postRefresh(t, server, idleDriver.RefreshToken), apitypes.ErrorCodeUnauthorized)
}

func TestAccessTokenExpires(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	accessToken := server.MustCreateDriver(t).GetAccessToken(t)

	server.Clock.Advance(account.AccessTokenLifetime)

	apitest.RequireError(t, getProfileWithToken(t, server, accessToken), apitypes.ErrorCodeUnauthorized)
}

func TestAccessTokenNeedsTheServersSignatureAndAnExpiry(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	principal, secret := server.MustCreateDriver(t).Principal, []byte(server.Config.JWTSecret)
	sendToken := func(method jwt.SigningMethod, key, expiry any) apitest.Response {
		claims := jwt.MapClaims{"sub": principal.UserID, "sid": principal.SessionID, "role": principal.Role, "exp": expiry}
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		return getProfileWithToken(t, server, token)
	}
	expiry := principal.ExpiresAt.Unix()

	apitest.RequireSuccess(t, sendToken(jwt.SigningMethodHS256, secret, expiry))
	for _, response := range []apitest.Response{
		sendToken(jwt.SigningMethodHS256, []byte("another secret of at least 32 bytes"), expiry),
		sendToken(jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, expiry),
		sendToken(jwt.SigningMethodHS512, secret, expiry),
		sendToken(jwt.SigningMethodHS256, secret, nil),
	} {
		apitest.RequireError(t, response, apitypes.ErrorCodeUnauthorized)
	}
}

func TestLogoutRevokesOnlyItsSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver := server.MustCreateDriver(t)
	otherSession := server.MustLogIn(t, driver.User)

	apitest.RequireSuccess(t, driver.Post(t, "/auth/logout", apitypes.RefreshTokenRequest{RefreshToken: driver.RefreshToken}))

	requireSessionRevoked(t, server, driver)
	apitest.RequireSuccess(t, otherSession.Get(t, "/me"))
}

func TestWatcherLearnsOfARevocationMissedByTheListener(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	revoked, retained := server.MustCreateDriver(t), server.MustCreateDriver(t)
	isRevoked, isRetainedRevoked := mustWatchAccess(t, server, revoked), mustWatchAccess(t, server, retained)

	require.NoError(t, server.DB.Exec("DELETE FROM sessions WHERE user_id = ?", revoked.User.ID).Error)
	require.NoError(t, server.DB.Exec(`
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`).Error)

	require.Eventually(t, isRevoked, apitest.WaitTimeout, apitest.PollInterval)
	assert.False(t, isRetainedRevoked())
}

func TestDeleteExpiredKeepsValidSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.MustCreateDriver(t)
	server.Clock.Advance(account.SessionLifetime)
	recentDriver := server.MustCreateDriver(t)

	require.NoError(t, server.Accounts.DeleteExpired(t.Context()))

	var userIDs []string
	require.NoError(t, server.DB.Table("sessions").Pluck("user_id", &userIDs).Error)
	assert.Equal(t, []string{recentDriver.User.ID.String()}, userIDs)
}
