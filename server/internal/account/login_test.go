package account_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

func postLogin(t *testing.T, server *apitest.Server, email, password string) apitest.Response {
	t.Helper()
	return server.NewAnonymousClient().Post(t, "/auth/login", apitypes.LoginRequest{Email: email, Password: password})
}

func TestRegistrationNormalizesTheProfile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	driver := server.MustCreateDriver(t, func(request *apitypes.RegisterRequest) {
		request.Email = "  Jan.Kowalski@Example.COM "
		request.DisplayName = " Jan \n Kowalski "
		request.Phone = new("\u202A+48\u00A0600\u2011100\u2011200\u202C")
	})

	assert.Equal(t, apitypes.User{
		ID: driver.User.ID, Role: apitypes.RoleDriver, State: apitypes.UserStateActive, Email: "jan.kowalski@example.com",
		DisplayName: "Jan Kowalski", Phone: new("+48 600-100-200"), Language: apitypes.LanguageEn,
		CreatedAt: server.Clock.Now(),
	}, apitest.Decode[apitypes.User](t, driver.Get(t, "/me")))
}

func TestRegistrationNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	existing := server.MustCreateDriver(t)

	for _, testCase := range []struct {
		field, value string
		expectedCode apitypes.ErrorCode
	}{
		{"email", "no-at-sign", apitypes.ErrorCodeEmailInvalid},
		{"email", "Jan <jan@example.com>", apitypes.ErrorCodeEmailInvalid},
		{"email", strings.ToUpper(existing.User.Email), apitypes.ErrorCodeEmailTaken},
		{"phone", "call me", apitypes.ErrorCodePhoneInvalid},
		{"displayName", "   ", apitypes.ErrorCodeInvalidRequest},
		{"password", "short", apitypes.ErrorCodeInvalidRequest},
		{"password", strings.Repeat("ż", 37), apitypes.ErrorCodePasswordTooLong},
	} {
		request := map[string]string{"email": "jan@example.com", "password": apitest.Password, "displayName": "Jan"}
		request[testCase.field] = testCase.value

		response := server.NewAnonymousClient().Post(t, "/auth/register", request)

		assert.Equal(t, new("/"+testCase.field), apitest.RequireError(t, response, testCase.expectedCode).Field)
	}
}

func TestLoginIgnoresCaseAndSurroundingSpacesOfTheAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver := server.MustCreateDriver(t)

	response := postLogin(t, server, " "+strings.ToUpper(driver.User.Email)+" ", apitest.Password)

	assert.Equal(t, driver.User, apitest.Decode[apitypes.Session](t, response).User)
}

func TestLoginAcceptsEitherUnicodeFormOfThePassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver := server.MustCreateDriver(t, func(request *apitypes.RegisterRequest) { request.Password = "contrase\u00F1a" })

	apitest.RequireSuccess(t, postLogin(t, server, driver.User.Email, "contrasen\u0303a"))
}

func TestLoginAnswersAlikeForWrongPasswordAndUnknownAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver := server.MustCreateDriver(t)

	wrongPassword := postLogin(t, server, driver.User.Email, "wrong password")
	unknownAddress := postLogin(t, server, "unknown@example.com", apitest.Password)

	apitest.RequireError(t, wrongPassword, apitypes.ErrorCodeInvalidCredentials)
	assert.Equal(t, wrongPassword.Body, unknownAddress.Body)
}

func TestLoginRefusesExtraBytesAfterA72BytePassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	password := strings.Repeat("x", 72)
	driver := server.MustCreateDriver(t, func(request *apitypes.RegisterRequest) { request.Password = password })

	response := postLogin(t, server, driver.User.Email, password+"y")

	apitest.RequireError(t, response, apitypes.ErrorCodeInvalidCredentials)
}
