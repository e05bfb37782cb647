package problem_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

func TestLowBatteryIsAtMost15PercentAndUnplugged(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	for _, healthyReport := range []apitypes.DeviceReport{
		{BatteryPercent: new(16.0), Charging: new(false)},
		{BatteryPercent: new(4.0), Charging: new(true)},
		{BatteryPercent: new(-1.0), Charging: new(false)},
		{Charging: new(false)},
	} {
		trip.MustReportDevice(t, apitypes.DeviceReport{BatteryPercent: new(15.0), Charging: new(false)})
		assertDetected(t, trip, apitypes.ProblemKindLowBattery)

		trip.MustReportDevice(t, healthyReport)
		assertDetected(t, trip)
	}
}

func TestLocationOffOutlastsABatchThatDoesNotKnowIt(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	mustReportLocation(t, trip, false, trip.CreatedAt)

	trip.MustReportDevice(t, apitypes.DeviceReport{BatteryPercent: new(80.0)})

	assertDetected(t, trip, apitypes.ProblemKindLocationOff)
}

func TestQueuedLocationReportsKeepTheirTimes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for name, applyInterimChange := range map[string]func(*apitest.Delivery){
		"nothing":  func(*apitest.Delivery) {},
		"release":  func(trip *apitest.Delivery) { trip.MustRelease(t) },
		"unloaded": func(trip *apitest.Delivery) { trip.MustChangeStatus(t, trip.Operator, apitypes.DeliveryStatusUnloaded) },
		"batch": func(trip *apitest.Delivery) {
			trip.MustReportDevice(t, apitypes.DeviceReport{LocationEnabled: new(false)})
		},
	} {
		trip := server.MustStartDelivery(t)
		offAt, onAt := trip.AdvanceClock(time.Minute), trip.AdvanceClock(5*time.Minute)
		trip.AdvanceClock(5 * time.Minute)
		applyInterimChange(trip)

		mustReportLocation(t, trip, false, offAt)
		mustReportLocation(t, trip, true, onAt)

		actual := getOnlyProblem(t, trip)
		assert.Equal(t, []*time.Time{&offAt, &onAt}, []*time.Time{&actual.StartedAt, actual.ResolvedAt}, name)
		assert.Equal(t, new(apitypes.LocationOffReasonServicesOff), actual.LocationOffReason, name)
	}
}

func TestLocationReportCorrectsTheResolutionByABatchThatOvertookIt(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	mustReportLocation(t, trip, false, trip.CreatedAt)
	onAt := trip.AdvanceClock(5 * time.Minute)
	trip.AdvanceClock(5 * time.Minute)
	trip.MustReportDevice(t, apitypes.DeviceReport{LocationEnabled: new(true)})

	mustReportLocation(t, trip, true, onAt)

	assert.Equal(t, &onAt, getOnlyProblem(t, trip).ResolvedAt)
}

func mustReportLocation(t *testing.T, trip *apitest.Delivery, isEnabled bool, occurredAt time.Time) {
	t.Helper()
	report := apitypes.LocationReportCommand{ClientID: uuid.New(), Enabled: isEnabled, OccurredAt: &occurredAt}
	if !isEnabled {
		report.Reason = new(apitypes.LocationOffReasonServicesOff)
	}
	apitest.RequireSuccess(t, trip.Driver.Post(t, trip.Path+"/location-reports", report))
}
