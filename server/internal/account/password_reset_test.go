package account_test

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

const newPassword = "a new password"

type resetFixture struct {
	server *apitest.Server
	inbox  *apitest.SMTPServer
	driver *apitest.Client
}

func newResetFixture(t *testing.T) resetFixture {
	t.Helper()
	inbox := apitest.NewSMTPServer(t)
	server := apitest.NewServer(t, inbox.Configure)
	return resetFixture{server: server, inbox: inbox, driver: server.MustCreateDriver(t)}
}

func postResetRequest(t *testing.T, server *apitest.Server, email string) apitest.Response {
	t.Helper()
	return server.NewAnonymousClient().Post(t, "/auth/password-reset", apitypes.PasswordResetRequest{Email: email})
}

func (f resetFixture) mustRequestCode(t *testing.T) string {
	t.Helper()
	apitest.RequireSuccess(t, postResetRequest(t, f.server, f.driver.User.Email))
	code := regexp.MustCompile(`\d{8}`).FindString(f.inbox.WaitForMail(t, f.driver.User.Email, "reset code").Body)
	require.NotEmpty(t, code)
	return code
}

func (f resetFixture) postConfirmation(t *testing.T, code string) apitest.Response {
	t.Helper()
	return f.server.NewAnonymousClient().Post(t, "/auth/password-reset/confirm",
		apitypes.PasswordResetConfirmation{Email: f.driver.User.Email, Code: code, Password: newPassword})
}

func TestResetCodeWithSeparatorsReplacesThePasswordOfABlockedAccount(t *testing.T) {
	t.Parallel()
	fixture := newResetFixture(t)
	email := fixture.driver.User.Email
	exhaustLoginAttempts(t, fixture.server, email)
	code := fixture.mustRequestCode(t)

	apitest.RequireSuccess(t, fixture.postConfirmation(t, " "+code[:4]+"-"+code[4:]))

	apitest.RequireSuccess(t, postLogin(t, fixture.server, email, newPassword))
	apitest.RequireError(t, postLogin(t, fixture.server, email, apitest.Password), apitypes.ErrorCodeInvalidCredentials)
}

func TestResetRevokesEverySession(t *testing.T) {
	t.Parallel()
	fixture := newResetFixture(t)

	apitest.RequireSuccess(t, fixture.postConfirmation(t, fixture.mustRequestCode(t)))

	requireSessionRevoked(t, fixture.server, fixture.driver)
}

func TestResetCodeIsInvalid(t *testing.T) {
	t.Parallel()
	for name, invalidateCode := range map[string]func(t *testing.T, fixture *resetFixture, code string){
		"after its use": func(t *testing.T, fixture *resetFixture, code string) {
			apitest.RequireSuccess(t, fixture.postConfirmation(t, code))
		},
		"after its lifetime": func(_ *testing.T, fixture *resetFixture, _ string) {
			fixture.server.Clock.Advance(account.ResetCodeLifetime)
		},
		"after a newer request": func(t *testing.T, fixture *resetFixture, _ string) {
			fixture.mustRequestCode(t)
		},
		"for another account": func(t *testing.T, fixture *resetFixture, _ string) {
			fixture.driver = fixture.server.MustCreateDriver(t)
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := newResetFixture(t)
			code := fixture.mustRequestCode(t)

			invalidateCode(t, &fixture, code)

			apitest.RequireError(t, fixture.postConfirmation(t, code), apitypes.ErrorCodeResetCodeInvalid)
		})
	}
}

func TestTenWrongResetCodesBlockTheCorrectOne(t *testing.T) {
	t.Parallel()
	fixture := newResetFixture(t)
	code := fixture.mustRequestCode(t)

	for range 10 {
		apitest.RequireError(t, fixture.postConfirmation(t, "0"), apitypes.ErrorCodeResetCodeInvalid)
	}

	apitest.RequireError(t, fixture.postConfirmation(t, code), apitypes.ErrorCodeRateLimited)
}

func TestResetRequestsAreLimitedAlikeForKnownAndUnknownAddresses(t *testing.T) {
	t.Parallel()
	fixture := newResetFixture(t)

	for _, email := range []string{fixture.driver.User.Email, "unknown@example.com"} {
		for range 10 {
			apitest.RequireSuccess(t, postResetRequest(t, fixture.server, email))
		}
		apitest.RequireError(t, postResetRequest(t, fixture.server, email), apitypes.ErrorCodeRateLimited)
	}
}

func TestResetRequestFailsWithoutSMTP(t *testing.T) {
	t.Parallel()

	response := postResetRequest(t, apitest.NewServer(t), "jan@example.com")

	apitest.RequireError(t, response, apitypes.ErrorCodeMailUnavailable)
}
