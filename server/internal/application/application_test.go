package application_test

import (
	"net"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

func TestShutdownLetsARunningRequestFinish(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver := server.MustCreateDriver(t)
	isRequestBlocked := func() (isBlocked bool) {
		const query = "SELECT count(*) > 0 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
		return server.DB.Raw(query).Scan(&isBlocked).Error == nil && isBlocked
	}
	isPortClosed := func() bool {
		conn, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(server.URL, "http://"))
		return err != nil || conn.Close() != nil
	}
	blockingTx := server.DB.Begin()
	require.NoError(t, account.LockActiveUser(blockingTx, driver.User.ID))
	var response apitest.Response
	var request sync.WaitGroup
	request.Go(func() { response = driver.Patch(t, "/me", apitypes.ProfileUpdate{DisplayName: new("Jan")}) })
	require.Eventually(t, isRequestBlocked, apitest.WaitTimeout, apitest.PollInterval)

	server.StartShutdown()
	require.Eventually(t, isPortClosed, apitest.WaitTimeout, apitest.PollInterval)
	require.NoError(t, blockingTx.Commit().Error)
	request.Wait()

	require.Equal(t, "Jan", apitest.Decode[apitypes.User](t, response).DisplayName)
}
