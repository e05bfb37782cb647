package delivery_test

import (
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

func TestJoinIgnoresCaseSpacesAndDashes(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustCreateDelivery(t, func(input *apitypes.DeliveryInput) { input.Code = new("AB12CD34") })

	response := trip.Server.MustCreateDriver(t).JoinDelivery(t, " ab-12\u00a0cd\u201334\u200b\n")

	assert.Equal(t, trip.ID, apitest.Decode[apitypes.Delivery](t, response).ID)
}

func TestJoinAgainResumesTheDelivery(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)

	resumed := apitest.Decode[apitypes.Delivery](t, trip.Driver.JoinDelivery(t, trip.Code))

	assert.Equal(t, trip.Delivery, resumed)
}

func TestJoinRefusesAnotherDriversCode(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustCreateDelivery(t).MustJoin(t)

	apitest.RequireError(t, trip.Server.MustCreateDriver(t).JoinDelivery(t, trip.Code), apitypes.ErrorCodeCodeInUse)
}

func TestJoinRefusesASecondActiveDelivery(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)

	response := trip.Driver.JoinDelivery(t, trip.Server.MustCreateDelivery(t).Code)

	apitest.RequireError(t, response, apitypes.ErrorCodeActiveDeliveryExists)
}

func TestJoinRefusesAnUnloadedDelivery(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	trip.MustChangeStatus(t, trip.Driver, apitypes.DeliveryStatusUnloaded)

	apitest.RequireError(t, trip.Driver.JoinDelivery(t, trip.Code), apitypes.ErrorCodeDeliveryEnded)
}

func TestJoinIsRateLimitedAfterTenUnknownCodes(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustCreateDelivery(t)
	driver := trip.Server.MustCreateDriver(t)
	for range 10 {
		apitest.RequireError(t, driver.JoinDelivery(t, "UNKNOWN1"), apitypes.ErrorCodeCodeNotFound)
	}

	apitest.RequireError(t, driver.JoinDelivery(t, trip.Code), apitypes.ErrorCodeRateLimited)
}

func TestConcurrentJoinsAdmitOneDriver(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustCreateDelivery(t)
	var joinedCount atomic.Int32
	var joins sync.WaitGroup

	for range 8 {
		joins.Go(func() {
			if trip.Server.MustCreateDriver(t).JoinDelivery(t, trip.Code).Status == http.StatusOK {
				joinedCount.Add(1)
			}
		})
	}
	joins.Wait()

	assert.EqualValues(t, 1, joinedCount.Load())
}

func TestJoinEmailsTheOperator(t *testing.T) {
	t.Parallel()
	inbox := apitest.NewSMTPServer(t)

	trip := apitest.NewServer(t, inbox.Configure).MustCreateDelivery(t).MustJoin(t)

	assert.Contains(t, inbox.WaitForMail(t, trip.Operator.User.Email, "joined").Body, trip.Driver.User.DisplayName)
}

func TestOperatorEmailsTheCode(t *testing.T) {
	t.Parallel()
	inbox := apitest.NewSMTPServer(t)
	trip := apitest.NewServer(t, inbox.Configure).MustCreateDelivery(t)

	apitest.RequireSuccess(t, trip.Operator.Post(t, trip.Path+"/code-emails", apitypes.CodeEmailRequest{Email: " Jan@Example.com"}))

	assert.Contains(t, inbox.WaitForMail(t, "jan@example.com", "").Body, trip.Code)
}

func TestActiveDeliveryLastsFromJoinToUnloaded(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)

	during := apitest.Decode[apitypes.ActiveDelivery](t, trip.Driver.Get(t, "/me/active-delivery"))
	trip.MustChangeStatus(t, trip.Driver, apitypes.DeliveryStatusUnloaded)
	after := apitest.Decode[apitypes.ActiveDelivery](t, trip.Driver.Get(t, "/me/active-delivery"))

	assert.Equal(t, &trip.Delivery, during.Delivery)
	assert.Nil(t, after.Delivery)
}

func TestPastDeliveriesArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	older := apitest.NewServer(t).MustStartDelivery(t)
	driver, newer := older.Driver, older.Server.MustCreateDelivery(t)
	older.MustChangeStatus(t, driver, apitypes.DeliveryStatusUnloaded)
	older.AdvanceClock(time.Minute)
	apitest.RequireSuccess(t, driver.JoinDelivery(t, newer.Code))
	newer.MustChangeStatus(t, driver, apitypes.DeliveryStatusInTransit)
	newer.MustChangeStatus(t, driver, apitypes.DeliveryStatusUnloaded)

	first := apitest.Decode[apitypes.DeliveryHeaderPage](t, driver.Get(t, "/me/past-deliveries?limit=1"))
	second := apitest.Decode[apitypes.DeliveryHeaderPage](t, driver.Get(t, "/me/past-deliveries?cursor="+*first.NextCursor))

	assert.Equal(t, []uuid.UUID{newer.ID, older.ID}, []uuid.UUID{first.Items[0].ID, second.Items[0].ID})
	assert.Nil(t, second.NextCursor)
}
