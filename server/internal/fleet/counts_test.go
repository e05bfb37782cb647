package fleet_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

func TestQueryFiltersOnlyTheDeliveryCounts(t *testing.T) {
	t.Parallel()
	active := createOneDeliveryPerView(t, apitest.NewServer(t))
	active.MustReportDevice(t, lowBatteryReport)
	active.MustSendMessage(t, active.Driver, "Charger is broken")
	expectedByQuery := map[string]apitypes.FleetCounts{
		"": {
			Active: 1, NeedsAttention: 1, NotStarted: 1, Unloaded: 1, Cancelled: 1,
			OpenProblems: 1, UnacknowledgedProblems: 1, UnreadMessages: 1,
		},
		"unloaded": {Unloaded: 1, OpenProblems: 1, UnacknowledgedProblems: 1, UnreadMessages: 1},
	}

	for query, expected := range expectedByQuery {
		assert.Equal(t, expected, apitest.Decode[apitypes.FleetCounts](t, active.Operator.Get(t, "/fleet/counts?query="+query)))
	}
}

func TestUnreadMessagesAreCountedPerView(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	notStarted, cancelled := server.MustCreateDelivery(t).MustJoin(t), server.MustCreateDelivery(t).MustJoin(t)
	unloaded := server.MustStartDelivery(t)
	for delivery, messageCount := range map[*apitest.Delivery]int{notStarted: 1, unloaded: 2, cancelled: 3} {
		for range messageCount {
			delivery.MustSendMessage(t, delivery.Driver, "Which gate?")
		}
	}
	unloaded.MustChangeStatus(t, unloaded.Driver, apitypes.DeliveryStatusUnloaded)
	apitest.RequireSuccess(t, cancelled.Operator.Post(t, cancelled.Path+"/cancel", nil))

	counts := apitest.Decode[apitypes.FleetCounts](t, unloaded.Operator.Get(t, "/fleet/counts"))

	assert.Equal(t, []int{1, 2, 3}, []int{counts.UnreadNotStarted, counts.UnreadUnloaded, counts.UnreadCancelled})
}
