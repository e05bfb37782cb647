package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

const deletedPhone = "+48 600 100 200"

func postDeletion(t *testing.T, driver *apitest.Client, password string) apitest.Response {
	t.Helper()
	return driver.Post(t, "/me/deletion", apitypes.AccountDeletion{Password: password})
}

// mustDeleteDriverAfterTrip returns an unloaded delivery whose driver has deleted their account.
func mustDeleteDriverAfterTrip(t *testing.T) *apitest.Delivery {
	t.Helper()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	mustUpdateProfile(t, trip.Driver, apitypes.ProfileUpdate{Phone: new(deletedPhone)})
	trip.MustSendMessage(t, trip.Driver, "At the gate")
	trip.MustChangeStatus(t, trip.Driver, apitypes.DeliveryStatusUnloaded)
	apitest.RequireSuccess(t, postDeletion(t, trip.Driver, apitest.Password))
	return trip
}

func TestDeletionNeedsThePassword(t *testing.T) {
	t.Parallel()
	driver := apitest.NewServer(t).MustCreateDriver(t)

	apitest.RequireError(t, postDeletion(t, driver, "wrong"), apitypes.ErrorCodeWrongPassword)
}

func TestDeletionIsRefusedDuringADelivery(t *testing.T) {
	t.Parallel()
	driver := apitest.NewServer(t).MustStartDelivery(t).Driver

	apitest.RequireError(t, postDeletion(t, driver, apitest.Password), apitypes.ErrorCodeActiveDeliveryExists)
}

func TestDeletionEndsAccess(t *testing.T) {
	t.Parallel()
	trip := mustDeleteDriverAfterTrip(t)

	response := postLogin(t, trip.Server, trip.Driver.User.Email, apitest.Password)

	apitest.RequireError(t, response, apitypes.ErrorCodeInvalidCredentials)
	requireSessionRevoked(t, trip.Server, trip.Driver)
}

func TestDeletedAddressCanRegisterAgain(t *testing.T) {
	t.Parallel()
	trip := mustDeleteDriverAfterTrip(t)

	driver := trip.Server.MustCreateDriver(t, func(request *apitypes.RegisterRequest) {
		request.Email = trip.Driver.User.Email
	})

	apitest.RequireError(t, driver.Get(t, trip.Path), apitypes.ErrorCodeNotFound)
}

func TestDeletionLeavesNoPersonalDataInAnyTable(t *testing.T) {
	t.Parallel()
	trip := mustDeleteDriverAfterTrip(t)
	tables, err := trip.Server.DB.Migrator().GetTables()
	require.NoError(t, err)
	require.Contains(t, tables, "users")

	for _, table := range tables {
		for _, value := range []string{trip.Driver.User.Email, trip.Driver.User.DisplayName, deletedPhone} {
			var rowCount int64
			query := trip.Server.DB.Table(table+" AS stored").Where("strpos(stored::text, ?) > 0", value)
			require.NoError(t, query.Count(&rowCount).Error)
			assert.Zero(t, rowCount, "rows of %s with %q", table, value)
		}
	}
}

func TestHistoryStaysReadableAfterDeletion(t *testing.T) {
	t.Parallel()
	trip := mustDeleteDriverAfterTrip(t)

	for _, path := range []string{
		"/deliveries", "/deliveries.csv", trip.Path, trip.Path + "/updates", trip.Path + "/messages", trip.Path + "/report.pdf",
	} {
		apitest.RequireSuccess(t, trip.Operator.Get(t, path))
	}
}
