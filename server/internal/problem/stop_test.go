package problem_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/geo"
)

// minStopDuration yields fixes that span exactly 45 minutes.
const minStopDuration = 45*time.Minute + apitest.FixInterval

func TestUnplannedStopOpensOnceFixesSpan45Minutes(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)

	sendParkedFixes(t, trip, truck, minStopDuration-apitest.FixInterval)
	assertDetected(t, trip)

	sendParkedFixes(t, trip, truck, apitest.FixInterval)
	assertDetected(t, trip, apitypes.ProblemKindUnplannedStop)
}

func TestNightWithJitterAndUnreliableSpeedIsOneUnplannedStop(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)

	for batchIndex := range 11 * 12 {
		truck.Position = geo.CalculateDestination(apitest.RuralPosition, float64(batchIndex*97), 10)
		fixes := truck.Park(5 * time.Minute)
		fixes[0].SpeedKmh, fixes[1].SpeedKmh = nil, new(0.4)
		trip.MustSendFixes(t, fixes...)
		require.NoError(t, trip.Server.Problems.Detect(t.Context()))
	}

	assert.Equal(t, apitypes.ProblemKindUnplannedStop, getOnlyProblem(t, trip).Kind)
}

func TestStopIsUnplannedOnlyWhileTheTruckShouldMove(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for status, expectedKinds := range map[apitypes.DeliveryStatus][]apitypes.ProblemKind{
		apitypes.DeliveryStatusDelayed:        {apitypes.ProblemKindUnplannedStop},
		apitypes.DeliveryStatusStopped:        nil,
		apitypes.DeliveryStatusProblem:        nil,
		apitypes.DeliveryStatusBorderCrossing: nil,
	} {
		trip := server.MustStartDelivery(t)
		trip.MustChangeStatus(t, trip.Driver, status)

		sendParkedFixes(t, trip, server.NewTruck(), minStopDuration)

		assertDetected(t, trip, expectedKinds...)
	}
}

func TestStopInsideOnlyACityNamesThatCity(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t, apitest.WithPoints(
		newPointAtDistance(apitypes.PointTypeCity, 19_000, 20_000), newPointAtDistance(apitypes.PointTypeTask, 210, 200)))

	sendParkedFixes(t, trip, truck, minStopDuration)

	assertDetected(t, trip, apitypes.ProblemKindStopNearCityOrBorder)
	assert.Equal(t, &trip.Points[0].Name, getOnlyProblem(t, trip).PointName)
}

func TestStopAtATaskInACityIsNoProblem(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t, apitest.WithPoints(
		newPointAtDistance(apitypes.PointTypeCity, 100, 20_000), newPointAtDistance(apitypes.PointTypeTask, 190, 200)))

	sendParkedFixes(t, trip, truck, minStopDuration)

	assertDetected(t, trip)
}

func TestGapOver15MinutesRestartsTheStop(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)
	sendParkedFixes(t, trip, truck, 30*time.Minute)
	trip.AdvanceClock(15 * time.Minute)

	sendParkedFixes(t, trip, truck, 30*time.Minute)

	assertDetected(t, trip)
}

func TestOpenStopOutlastsAGapInWhichTheTruckDidNotMove(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)
	sendParkedFixes(t, trip, truck, minStopDuration)
	assertDetected(t, trip, apitypes.ProblemKindUnplannedStop)
	trip.AdvanceClock(24 * time.Minute)

	sendParkedFixes(t, trip, truck, time.Minute)

	assert.Nil(t, getOnlyProblem(t, trip).ResolvedAt)
}

func TestDeclaredRestDoesNotCountTowardsAnUnplannedStop(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)
	trip.MustChangeStatus(t, trip.Driver, apitypes.DeliveryStatusStopped)
	sendParkedFixes(t, trip, truck, time.Hour)

	trip.MustChangeStatus(t, trip.Driver, apitypes.DeliveryStatusInTransit)
	sendParkedFixes(t, trip, truck, 10*time.Minute)

	assertDetected(t, trip)
}

func TestDrivingOnResolvesTheStop(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)
	sendParkedFixes(t, trip, truck, minStopDuration)
	assertDetected(t, trip, apitypes.ProblemKindUnplannedStop)

	trip.MustSendFixes(t, truck.Drive(time.Minute, 15)...)

	assert.NotNil(t, getOnlyProblem(t, trip).ResolvedAt)
}

func TestSlowBacklogWithAPastStopCausesNoProblem(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)

	for batch := range slices.Chunk(slices.Concat(truck.Park(2*time.Hour), truck.Drive(time.Hour, 80)), 50) {
		trip.MustSendFixes(t, batch...)
		trip.AdvanceClock(2 * time.Minute)

		assertDetected(t, trip)
	}
}

func TestCurrentStopInABacklogWaitsAMinuteForAQueuedStatus(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)
	backlog := truck.Park(time.Hour)
	slices.Reverse(backlog)

	trip.MustSendFixes(t, backlog...)
	assertDetected(t, trip)

	trip.AdvanceClock(time.Minute)
	assertDetected(t, trip, apitypes.ProblemKindUnplannedStop)
}

// sendParkedFixes sends the fixes as they are recorded, so that they are no backlog.
func sendParkedFixes(t *testing.T, trip *apitest.Delivery, truck *apitest.Truck, duration time.Duration) {
	t.Helper()
	const sendInterval = 5 * time.Minute
	for ; duration > 0; duration -= sendInterval {
		trip.MustSendFixes(t, truck.Park(min(duration, sendInterval))...)
	}
}

func newPointAtDistance(pointType apitypes.PointType, distanceM float64, radiusM int) apitypes.PointInput {
	position := geo.CalculateDestination(apitest.RuralPosition, 45, distanceM)
	return apitypes.PointInput{Name: string(pointType), Type: pointType, Lat: position.Lat(), Lon: position.Lon(), RadiusM: &radiusM}
}
