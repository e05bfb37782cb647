package arrival_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/geo"
)

// startDelivery starts a delivery whose only task lies 180 km along the truck's heading and is due in 3 hours.
func startDelivery(t *testing.T) (*apitest.Delivery, *apitest.Truck) {
	t.Helper()
	server := apitest.NewServer(t)
	truck := server.NewTruck()
	truck.Heading = 180
	destination := geo.CalculateDestination(truck.Position, truck.Heading, 180_000)
	task := apitypes.PointInput{
		Name: "Depot", Type: apitypes.PointTypeTask, Lat: destination.Lat(), Lon: destination.Lon(),
		DueAt: new(server.Clock.Now().Add(3 * time.Hour)),
	}
	routeLine := apitypes.RouteLine{truck.Position[:], destination[:]}
	return server.MustStartDelivery(t, apitest.WithPoints(task), apitest.WithRouteLine(routeLine)), truck
}

func getEstimate(t *testing.T, delivery *apitest.Delivery) apitypes.ArrivalEstimate {
	t.Helper()
	return apitest.Decode[apitypes.DeliveryProgress](t, delivery.Operator.Get(t, delivery.Path+"/progress")).ArrivalEstimate
}

func assertRemainingTime(t *testing.T, expected time.Duration, delivery *apitest.Delivery) {
	t.Helper()
	estimate := getEstimate(t, delivery)
	require.Len(t, estimate.Arrivals, 1)
	assert.WithinDuration(t, estimate.EstimatedAt.Add(expected), estimate.Arrivals[0].ArrivesAt, time.Minute)
}

// After 30 minutes at 90 km/h, 135 km remain and the weighted speed is 87.1 km/h.
const remainingDrivingTime = 93 * time.Minute

func TestEstimateUsesTheRecentSpeed(t *testing.T) {
	t.Parallel()
	delivery, truck := startDelivery(t)

	delivery.MustSendFixes(t, truck.Drive(30*time.Minute, 90)...)

	assertRemainingTime(t, remainingDrivingTime, delivery)
}

func TestParkedTruckIsEstimatedAtTheTypicalSpeed(t *testing.T) {
	t.Parallel()
	delivery, truck := startDelivery(t)

	delivery.MustSendFixes(t, truck.Park(20*time.Minute)...)

	assertRemainingTime(t, 180*time.Hour/70, delivery)
}

func TestDeclaredStopPostponesTheArrival(t *testing.T) {
	t.Parallel()
	delivery, truck := startDelivery(t)
	delivery.MustSendFixes(t, truck.Drive(30*time.Minute, 90)...)

	delivery.MustChangeStatus(t, delivery.Driver, apitypes.DeliveryStatusStopped, func(command *apitypes.StatusCommand) {
		command.StopUntil = new(delivery.Server.Clock.Now().Add(11 * time.Hour))
	})

	assertRemainingTime(t, 11*time.Hour+remainingDrivingTime, delivery)
}

func TestStalePositionGivesNoArrival(t *testing.T) {
	t.Parallel()
	delivery, truck := startDelivery(t)
	delivery.MustSendFixes(t, truck.Drive(time.Minute, 90)...)

	now := delivery.AdvanceClock(16 * time.Minute)

	assert.Equal(t, apitypes.ArrivalEstimate{
		State: apitypes.ArrivalEstimateStateStalePosition, EstimatedAt: now, Arrivals: []apitypes.PointArrival{},
	}, getEstimate(t, delivery))
}

func TestEstimateStateFollowsTheDeliveryLifecycle(t *testing.T) {
	t.Parallel()
	delivery := apitest.NewServer(t).MustCreateDelivery(t).MustJoin(t)
	assert.Equal(t, apitypes.ArrivalEstimateStateNotStarted, getEstimate(t, delivery).State)

	delivery.MustChangeStatus(t, delivery.Driver, apitypes.DeliveryStatusInTransit)
	assert.Equal(t, apitypes.ArrivalEstimateStateNoPosition, getEstimate(t, delivery).State)

	delivery.MustChangeStatus(t, delivery.Driver, apitypes.DeliveryStatusUnloaded)
	assert.Equal(t, apitypes.ArrivalEstimateStateEnded, getEstimate(t, delivery).State)
}
