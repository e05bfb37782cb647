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
