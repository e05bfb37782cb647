package account_test

import (
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
)

func postUserAction(t *testing.T, operator *apitest.Client, target apitypes.User, action string) apitest.Response {
	t.Helper()
	return operator.Post(t, "/users/"+target.ID.String()+"/"+action, nil)
}

func mustCreateNamedDrivers(t *testing.T, server *apitest.Server, names ...string) {
	t.Helper()
	for _, name := range names {
		server.MustCreateDriver(t, func(request *apitypes.RegisterRequest) { request.DisplayName = name })
	}
}

func listDriverNames(t *testing.T, operator *apitest.Client, query url.Values) (names []string, nextCursor *string) {
	t.Helper()
	page := apitest.Decode[apitypes.UserPage](t, operator.Get(t, "/users?role=driver&"+query.Encode()))
	for _, driver := range page.Items {
		names = append(names, driver.DisplayName)
	}
	return names, page.NextCursor
}

func TestUsersArePagedInNameOrder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator := server.MustCreateOperator(t)
	mustCreateNamedDrivers(t, server, "Zofia", "Łukasz", "anna")

	firstPage, cursor := listDriverNames(t, operator, url.Values{"limit": {"2"}})
	require.NotNil(t, cursor)
	secondPage, lastCursor := listDriverNames(t, operator, url.Values{"limit": {"2"}, "cursor": {*cursor}})

	assert.Equal(t, []string{"anna", "Łukasz"}, firstPage)
	assert.Equal(t, []string{"Zofia"}, secondPage)
	assert.Nil(t, lastCursor)
}

func TestUserSearchIgnoresCaseAndAccents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator := server.MustCreateOperator(t)
	allNames := []string{"100% Cargo", "Łukasz Żółć", "Søren Weiß", "Андрій"}
	mustCreateNamedDrivers(t, server, allNames...)

	for query, expectedNames := range map[string][]string{
		" lukasz ZOLC ": {"Łukasz Żółć"},
		"soren weiss":   {"Søren Weiß"},
		"АНДРІИ\u0306":  {"Андрій"},
		"%":             {"100% Cargo"},
		"_":             nil,
		`\`:             nil,
		"@EXAMPLE.com":  allNames,
		"":              allNames,
	} {
		names, _ := listDriverNames(t, operator, url.Values{"query": {query}})
		assert.Equal(t, expectedNames, names, "query %q", query)
	}
}

func TestDeactivationEndsAccessAtOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver := server.MustCreateDriver(t)

	apitest.RequireSuccess(t, postUserAction(t, server.MustCreateOperator(t), driver.User, "deactivate"))

	requireSessionRevoked(t, server, driver)
	apitest.RequireError(t, postLogin(t, server, driver.User.Email, apitest.Password), apitypes.ErrorCodeAccountDeactivated)
}

func TestDeactivationReachesAnotherReplica(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	replica := server.NewReplica(t)
	driver := replica.MustCreateDriver(t)
	isRevoked := mustWatchAccess(t, replica, driver)

	apitest.RequireSuccess(t, postUserAction(t, server.MustCreateOperator(t), driver.User, "deactivate"))

	require.Eventually(t, isRevoked, apitest.WaitTimeout, apitest.PollInterval)
	requireSessionRevoked(t, replica, driver)
}

func TestReactivationAllowsLoginWithoutRestoringSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator, driver := server.MustCreateOperator(t), server.MustCreateDriver(t)
	apitest.RequireSuccess(t, postUserAction(t, operator, driver.User, "deactivate"))

	apitest.RequireSuccess(t, postUserAction(t, operator, driver.User, "reactivate"))

	apitest.RequireSuccess(t, postLogin(t, server, driver.User.Email, apitest.Password))
	requireSessionRevoked(t, server, driver)
}

func TestLastOperatorCannotBeDeactivated(t *testing.T) {
	t.Parallel()
	operator := apitest.NewServer(t).MustCreateOperator(t)

	apitest.RequireError(t, postUserAction(t, operator, operator.User, "deactivate"), apitypes.ErrorCodeLastOperator)
}

func TestConcurrentDeactivationsLeaveOneOperator(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operators := []*apitest.Client{server.MustCreateOperator(t), server.MustCreateOperator(t)}

	wasRefused := make([]bool, len(operators))
	var deactivations sync.WaitGroup
	for index, operator := range operators {
		deactivations.Go(func() {
			_, err := server.Accounts.DeactivateUser(t.Context(), operator.User.ID)
			wasRefused[index] = apperror.HasCode(err, apitypes.ErrorCodeLastOperator)
		})
	}
	deactivations.Wait()

	assert.ElementsMatch(t, []bool{false, true}, wasRefused)
}
