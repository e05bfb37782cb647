package fleet_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

func TestPositionsListOnlyActiveDeliveriesWithAFix(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.MustStartDelivery(t)
	unloaded, active, truck := server.MustStartDelivery(t), server.MustStartDelivery(t), server.NewTruck()
	unloaded.MustSendFixes(t, truck.Drive(time.Minute, 80)...)
	unloaded.MustChangeStatus(t, unloaded.Driver, apitypes.DeliveryStatusUnloaded)
	active.MustSendFixes(t, truck.Drive(time.Minute, 80)...)

	page := apitest.Decode[apitypes.FleetPositionPage](t, active.Operator.Get(t, "/fleet/positions"))

	assert.Equal(t, []apitypes.FleetPosition{{
		DeliveryID: active.ID, Title: active.Title, Status: apitypes.DeliveryStatusInTransit,
		Lat: truck.Position.Lat(), Lon: truck.Position.Lon(), Heading: &truck.Heading, At: server.Clock.Now(),
	}}, page.Items)
}
