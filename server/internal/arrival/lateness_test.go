package arrival_test

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

func getListItem(t *testing.T, delivery *apitest.Delivery) apitypes.DeliveryListItem {
	t.Helper()
	return apitest.Decode[apitypes.DeliveryListPage](t, delivery.Operator.Get(t, "/deliveries")).Items[0]
}

func mustUpdateLateness(t *testing.T, delivery *apitest.Delivery) {
	t.Helper()
	require.NoError(t, delivery.Server.Arrivals.UpdateLateness(t.Context()))
}

// startLateDelivery parks the truck for an hour, after which 154 minutes of driving end 34 minutes late.
func startLateDelivery(t *testing.T) *apitest.Delivery {
	t.Helper()
	delivery, truck := startDelivery(t)
	delivery.MustSendFixes(t, apitest.NewFix(truck.Position, delivery.AdvanceClock(time.Hour)))
	return delivery
}

func TestLateDeliveryNeedsAttention(t *testing.T) {
	t.Parallel()
	delivery := startLateDelivery(t)

	mustUpdateLateness(t, delivery)

	item := getListItem(t, delivery)
	assert.True(t, item.NeedsAttention)
	assert.Equal(t, new(34), item.LateByMinutes)
}

func TestPunctualDeliveryNeedsNoAttention(t *testing.T) {
	t.Parallel()
	delivery, truck := startDelivery(t)
	delivery.MustSendFixes(t, truck.Drive(10*time.Minute, 80)...)

	mustUpdateLateness(t, delivery)

	item := getListItem(t, delivery)
	assert.False(t, item.NeedsAttention)
	assert.Equal(t, new(0), item.LateByMinutes)
}

func TestLatenessIsClearedWhenTheTaskIsDone(t *testing.T) {
	t.Parallel()
	delivery := startLateDelivery(t)
	mustUpdateLateness(t, delivery)
	command := apitypes.PointStateCommand{ClientID: uuid.New(), State: apitypes.PointStateDone}
	taskID := getEstimate(t, delivery).Arrivals[0].PointID
	apitest.RequireSuccess(t, delivery.Driver.Post(t, "/points/"+taskID.String()+"/state", command))

	mustUpdateLateness(t, delivery)

	assert.Nil(t, getListItem(t, delivery).LateByMinutes)
}

func TestUnloadedDeliveryHasNoLateness(t *testing.T) {
	t.Parallel()
	delivery := startLateDelivery(t)
	mustUpdateLateness(t, delivery)

	delivery.MustChangeStatus(t, delivery.Driver, apitypes.DeliveryStatusUnloaded)

	item := getListItem(t, delivery)
	assert.False(t, item.NeedsAttention)
	assert.Nil(t, item.LateByMinutes)
}

func TestOverdueTaskIsLateWithoutAPosition(t *testing.T) {
	t.Parallel()
	delivery, _ := startDelivery(t)
	delivery.AdvanceClock(3*time.Hour + 20*time.Minute)

	mustUpdateLateness(t, delivery)

	assert.Equal(t, new(20), getListItem(t, delivery).LateByMinutes)
}

func TestTwoReplicasStoreTheSameLateness(t *testing.T) {
	t.Parallel()
	delivery := startLateDelivery(t)

	var runs sync.WaitGroup
	for _, replica := range []*apitest.Server{delivery.Server, delivery.Server.NewReplica(t)} {
		runs.Go(func() { assert.NoError(t, replica.Arrivals.UpdateLateness(t.Context())) })
	}
	runs.Wait()

	assert.Equal(t, new(34), getListItem(t, delivery).LateByMinutes)
}
