package problem_test

import (
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

func TestSignalLostOpensAfter15MinutesWithoutAFix(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)
	trip.MustSendFixes(t, truck.Drive(5*time.Minute, 80)...)
	lastFixAt := trip.Server.Clock.Now()

	trip.AdvanceClock(15*time.Minute - time.Second)
	assertDetected(t, trip)
	trip.AdvanceClock(time.Second)
	assertDetected(t, trip, apitypes.ProblemKindSignalLost)
	assert.Equal(t, lastFixAt, getOnlyProblem(t, trip).StartedAt)
}

func TestSignalLostIsListedForTheOperator(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	expected := mustOpenSignalLost(t, trip)

	items := listProblems(t, trip.Operator, "?state=open").Items

	require.Len(t, items, 1)
	assert.Equal(t, trip.Code, items[0].DeliveryCode)
	assert.Equal(t, expected, items[0].Problem)
}

func TestProblemAlertsTheDriverWithoutChangingTheStatus(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)

	lost := mustOpenSignalLost(t, trip)

	assert.Equal(t, apitypes.AlertParams{ProblemID: &lost.ID, ProblemKind: &lost.Kind}, trip.ListAlerts(t)[0].Params)
	assert.Equal(t, apitypes.DeliveryStatusInTransit, trip.Reload(t).Status)
}

func TestProblemKeepsTheLastDeviceStateAsItsProbableCause(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	trip.MustReportDevice(t, apitypes.DeviceReport{BatteryPercent: new(4.0)})

	assert.Equal(t, new(4), mustOpenSignalLost(t, trip).Device.BatteryPercent)
}

func TestSignalLostCountsFromEnteringInTransit(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	trip.MustChangeStatus(t, trip.Driver, apitypes.DeliveryStatusStopped)
	resumedAt := trip.AdvanceClock(9 * time.Hour)
	trip.AdvanceClock(time.Hour)
	assertDetected(t, trip)

	trip.MustChangeStatus(t, trip.Driver, apitypes.DeliveryStatusInTransit, apitest.WithOccurredAt(resumedAt))
	trip.AdvanceClock(14 * time.Minute)

	assertDetected(t, trip)
}

func TestPhoneClockThreeHoursSlowCausesNoProblem(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)

	for range 3 {
		trip.MustSendFixes(t, apitest.NewFix(truck.Position, trip.AdvanceClock(10*time.Minute).Add(-3*time.Hour)))

		assertDetected(t, trip)
	}
}

func TestRepeatedFixDoesNotResolveSignalLost(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)
	fixes := truck.Drive(time.Minute, 80)
	trip.MustSendFixes(t, fixes...)
	mustOpenSignalLost(t, trip)

	trip.MustSendFixes(t, fixes...)

	assertDetected(t, trip, apitypes.ProblemKindSignalLost)
}

func TestProblemIsResolvedByTheRequestThatEndsIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for name, endCondition := range map[string]func(*apitest.Delivery){
		"new fix":  func(trip *apitest.Delivery) { trip.MustSendFixes(t, server.NewTruck().Park(time.Minute)...) },
		"unloaded": func(trip *apitest.Delivery) { trip.MustChangeStatus(t, trip.Operator, apitypes.DeliveryStatusUnloaded) },
		"release":  func(trip *apitest.Delivery) { trip.MustRelease(t) },
	} {
		trip := server.MustStartDelivery(t)
		mustOpenSignalLost(t, trip)

		endCondition(trip)

		assert.Equal(t, new(server.Clock.Now()), getOnlyProblem(t, trip).ResolvedAt, name)
	}
}

func TestResolvedSignalLostCountsTheFixesOfEveryLateBatch(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)
	backlog := truck.Drive(time.Hour, 80)
	mustOpenSignalLost(t, trip)

	trip.MustSendFixes(t, backlog...)

	assertDetected(t, trip)
	assert.Equal(t, new(len(backlog)), getOnlyProblem(t, trip).LateFixCount)
}

func TestReliefDriverStartsWithoutTheFormerDriversProblems(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	trip.MustReportDevice(t, apitypes.DeviceReport{BatteryPercent: new(4.0), Charging: new(false), LocationEnabled: new(false)})
	trip.MustRelease(t)
	trip.AdvanceClock(2 * time.Hour)

	trip.MustJoin(t)

	assertDetected(t, trip)
}

func TestTwoReplicasOpenAProblemOnce(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	trip.AdvanceClock(15 * time.Minute)

	var passes sync.WaitGroup
	for _, server := range slices.Repeat([]*apitest.Server{trip.Server, trip.Server.NewReplica(t)}, 4) {
		passes.Go(func() { assert.NoError(t, server.Problems.Detect(t.Context())) })
	}
	passes.Wait()

	assert.Len(t, trip.Reload(t).Problems, 1)
	assert.Len(t, trip.ListAlerts(t), 1)
}

// assertDetected runs a detection pass, and compares the kinds of the delivery's open problems.
func assertDetected(t *testing.T, trip *apitest.Delivery, expectedKinds ...apitypes.ProblemKind) {
	t.Helper()
	require.NoError(t, trip.Server.Problems.Detect(t.Context()))
	var actualKinds []apitypes.ProblemKind
	for _, detected := range trip.Reload(t).Problems {
		if detected.ResolvedAt == nil {
			actualKinds = append(actualKinds, detected.Kind)
		}
	}
	assert.ElementsMatch(t, expectedKinds, actualKinds)
}

func mustOpenSignalLost(t *testing.T, trip *apitest.Delivery) apitypes.Problem {
	t.Helper()
	trip.AdvanceClock(15 * time.Minute)
	assertDetected(t, trip, apitypes.ProblemKindSignalLost)
	return getOnlyProblem(t, trip)
}

func getOnlyProblem(t *testing.T, trip *apitest.Delivery) apitypes.Problem {
	t.Helper()
	problems := trip.Reload(t).Problems
	require.Len(t, problems, 1)
	return problems[0]
}
