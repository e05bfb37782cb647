package tracking_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

func TestOnlyRealDrivingEndsADriversStop(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for name, testCase := range map[string]struct {
		status, expected apitypes.DeliveryStatus
		duration         time.Duration
		speedKmh         float64
	}{
		"stop":            {apitypes.DeliveryStatusStopped, apitypes.DeliveryStatusInTransit, 6 * time.Minute, 60},
		"border crossing": {apitypes.DeliveryStatusBorderCrossing, apitypes.DeliveryStatusInTransit, 6 * time.Minute, 60},
		"under 5 km":      {apitypes.DeliveryStatusStopped, apitypes.DeliveryStatusStopped, 5 * time.Minute, 60},
		"at 40 km/h":      {apitypes.DeliveryStatusStopped, apitypes.DeliveryStatusStopped, 20 * time.Minute, 40},
		"delay":           {apitypes.DeliveryStatusDelayed, apitypes.DeliveryStatusDelayed, 20 * time.Minute, 60},
	} {
		trip := server.MustStartDelivery(t)
		trip.MustChangeStatus(t, trip.Driver, testCase.status)

		trip.MustSendFixes(t, server.NewTruck().Drive(testCase.duration, testCase.speedKmh)...)

		assert.Equal(t, testCase.expected, trip.Reload(t).Status, name)
	}
}

func TestDrivingDoesNotEndAnOperatorsStop(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)
	trip.MustChangeStatus(t, trip.Operator, apitypes.DeliveryStatusStopped)

	trip.MustSendFixes(t, truck.Drive(20*time.Minute, 80)...)

	assert.Equal(t, apitypes.DeliveryStatusStopped, trip.Reload(t).Status)
}

func TestDrivingWithUnknownSpeedEndsAStop(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)
	trip.MustChangeStatus(t, trip.Driver, apitypes.DeliveryStatusStopped)
	fixes := truck.Drive(10*time.Minute, 45)
	for index := range fixes {
		fixes[index].SpeedKmh = nil
	}

	trip.MustSendFixes(t, fixes...)

	assert.Equal(t, apitypes.DeliveryStatusInTransit, trip.Reload(t).Status)
}

func TestBacklogFromBeforeTheLatestStopDoesNotEndIt(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)
	trip.MustChangeStatus(t, trip.Driver, apitypes.DeliveryStatusStopped)
	backlog := truck.Drive(time.Hour, 80)
	trip.MustChangeStatus(t, trip.Driver, apitypes.DeliveryStatusStopped)

	trip.MustSendFixes(t, slices.Concat(backlog, truck.Park(5*time.Minute))...)

	assert.Equal(t, apitypes.DeliveryStatusStopped, trip.Reload(t).Status)
}

func TestFixesThatOvertookAStopEndItAtTheTimeOfDriving(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)
	stoppedAt := trip.AdvanceClock(time.Minute)
	trip.MustSendFixes(t, truck.Drive(time.Hour, 66)...)

	trip.MustChangeStatus(t, trip.Driver, apitypes.DeliveryStatusStopped, apitest.WithOccurredAt(stoppedAt))

	timeline := trip.Reload(t).StatusChanges
	resumption := timeline[len(timeline)-1]
	assert.Equal(t, apitypes.ActorSystem, resumption.By)
	assert.Equal(t, stoppedAt.Add(11*apitest.FixInterval), resumption.OccurredAt)
}
