package account_test

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

var invitationLinkPattern = regexp.MustCompile(apitest.PublicURL + `/desk/invitation#(\w+)`)

type invitationFixture struct {
	server  *apitest.Server
	inbox   *apitest.SMTPServer
	inviter *apitest.Client
	invitee apitypes.User
	token   string
}

func newInvitationFixture(t *testing.T) invitationFixture {
	t.Helper()
	inbox := apitest.NewSMTPServer(t)
	server := apitest.NewServer(t, inbox.Configure)
	return invitationFixture{server: server, inbox: inbox, inviter: server.MustCreateOperator(t)}.mustInvite(t)
}

// mustInvite returns a copy of the fixture with the new invitation.
func (f invitationFixture) mustInvite(t *testing.T) invitationFixture {
	t.Helper()
	request := apitypes.InvitationRequest{Email: "ines@example.com", DisplayName: "Inés"}
	f.invitee = apitest.Decode[apitypes.User](t, f.inviter.Post(t, "/invitations", request))
	match := invitationLinkPattern.FindStringSubmatch(f.inbox.WaitForMail(t, request.Email, "Olga Operator").Body)
	require.NotNil(t, match)
	f.token = match[1]
	return f
}

func (f invitationFixture) postAcceptance(t *testing.T) apitest.Response {
	t.Helper()
	return f.server.NewAnonymousClient().Post(t, "/auth/invitation/accept",
		apitypes.InvitationAcceptance{Token: f.token, Password: apitest.Password})
}

func TestAcceptedInvitationGivesAnOperatorAccount(t *testing.T) {
	t.Parallel()
	fixture := newInvitationFixture(t)

	apitest.RequireSuccess(t, fixture.postAcceptance(t))

	operator := fixture.server.MustLogIn(t, fixture.invitee).User
	assert.Equal(t, apitypes.UserStateInvited, fixture.invitee.State)
	assert.Equal(t, apitypes.UserStateActive, operator.State)
	assert.Equal(t, apitypes.RoleOperator, operator.Role)
}

func TestRepeatedInvitationGivesTheSameUserAWorkingLink(t *testing.T) {
	t.Parallel()
	first := newInvitationFixture(t)

	second := first.mustInvite(t)

	assert.Equal(t, first.invitee.ID, apitest.Decode[apitypes.User](t, second.postAcceptance(t)).ID)
}

func TestInvitationIsInvalid(t *testing.T) {
	t.Parallel()
	for name, invalidateLink := range map[string]func(*testing.T, invitationFixture){
		"after its use": func(t *testing.T, fixture invitationFixture) {
			apitest.RequireSuccess(t, fixture.postAcceptance(t))
		},
		"after its lifetime": func(_ *testing.T, fixture invitationFixture) {
			fixture.server.Clock.Advance(account.InvitationLifetime)
		},
		"after a newer invitation": func(t *testing.T, fixture invitationFixture) {
			fixture.mustInvite(t)
		},
		"after deactivation and reactivation": func(t *testing.T, fixture invitationFixture) {
			apitest.RequireSuccess(t, postUserAction(t, fixture.inviter, fixture.invitee, "deactivate"))
			apitest.RequireSuccess(t, postUserAction(t, fixture.inviter, fixture.invitee, "reactivate"))
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := newInvitationFixture(t)

			invalidateLink(t, fixture)

			apitest.RequireError(t, fixture.postAcceptance(t), apitypes.ErrorCodeInvitationInvalid)
		})
	}
}

func TestInvitationCannotTakeOverAnExistingAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.NewSMTPServer(t).Configure)
	request := apitypes.InvitationRequest{Email: server.MustCreateDriver(t).User.Email, DisplayName: "Inés"}

	response := server.MustCreateOperator(t).Post(t, "/invitations", request)

	apitest.RequireError(t, response, apitypes.ErrorCodeEmailTaken)
}
