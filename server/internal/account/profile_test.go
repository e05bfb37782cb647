package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

func mustUpdateProfile(t *testing.T, client *apitest.Client, update apitypes.ProfileUpdate) apitypes.User {
	t.Helper()
	return apitest.Decode[apitypes.User](t, client.Patch(t, "/me", update))
}

func TestProfileUpdateKeepsOmittedFields(t *testing.T) {
	t.Parallel()
	driver := apitest.NewServer(t).MustCreateDriver(t)
	expected := driver.User
	expected.DisplayName, expected.Phone, expected.Language = "Jan", new("+49 (0)30 / 123-456"), apitypes.LanguagePl

	mustUpdateProfile(t, driver, apitypes.ProfileUpdate{Phone: expected.Phone, Language: &expected.Language})
	mustUpdateProfile(t, driver, apitypes.ProfileUpdate{DisplayName: &expected.DisplayName})

	assert.Equal(t, expected, mustUpdateProfile(t, driver, apitypes.ProfileUpdate{}))
}

func TestEmptyPhoneRemovesTheNumber(t *testing.T) {
	t.Parallel()
	driver := apitest.NewServer(t).MustCreateDriver(t)
	mustUpdateProfile(t, driver, apitypes.ProfileUpdate{Phone: new("600100200")})

	updated := mustUpdateProfile(t, driver, apitypes.ProfileUpdate{Phone: new("")})

	assert.Nil(t, updated.Phone)
}

func TestPasswordChangeRevokesOnlyTheOtherSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver := server.MustCreateDriver(t)
	otherSession := server.MustLogIn(t, driver.User)

	change := apitypes.PasswordChange{CurrentPassword: apitest.Password, NewPassword: newPassword}
	apitest.RequireSuccess(t, driver.Post(t, "/me/password", change))

	requireSessionRevoked(t, server, otherSession)
	apitest.RequireSuccess(t, postRefresh(t, server, driver.RefreshToken))
	apitest.RequireSuccess(t, postLogin(t, server, driver.User.Email, newPassword))
}

func TestPasswordChangeNeedsTheCurrentPassword(t *testing.T) {
	t.Parallel()
	driver := apitest.NewServer(t).MustCreateDriver(t)

	response := driver.Post(t, "/me/password", apitypes.PasswordChange{CurrentPassword: "wrong", NewPassword: newPassword})

	apitest.RequireError(t, response, apitypes.ErrorCodeWrongPassword)
}
