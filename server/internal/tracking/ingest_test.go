package tracking_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

func TestDistanceIsTheSumOfTheSegments(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)

	result := trip.MustSendFixes(t, truck.Drive(time.Hour+apitest.FixInterval, 80)...)

	assert.InDelta(t, 80, result.DistanceKm, 0.001)
	assert.InDelta(t, 80, trip.Reload(t).DistanceKm, 0.001)
}

func TestRetriedBatchStoresNothing(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)
	fixes := truck.Drive(5*time.Minute, 80)
	first := trip.MustSendFixes(t, fixes...)

	retry := trip.MustSendFixes(t, fixes...)

	assert.Equal(t, apitypes.FixBatchResult{SkippedCount: len(fixes), DistanceKm: first.DistanceKm}, retry)
}

func TestInvalidFixIsSkippedWithoutFailingItsBatch(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)
	setTime := func(offset time.Duration) func(*apitypes.FixInput) {
		return func(fix *apitypes.FixInput) { fix.At = new(trip.Server.Clock.Now().Add(offset).Format(time.RFC3339)) }
	}
	for name, invalidate := range map[string]func(*apitypes.FixInput){
		"missing latitude":      func(fix *apitypes.FixInput) { fix.Lat = nil },
		"latitude out of range": func(fix *apitypes.FixInput) { fix.Lat = new(90.1) },
		"malformed client ID":   func(fix *apitypes.FixInput) { fix.ClientID = new("17") },
		"malformed time":        func(fix *apitypes.FixInput) { fix.At = new("yesterday") },
		"accuracy over 100 m":   func(fix *apitypes.FixInput) { fix.AccuracyM = new(100.1) },
		"over 5 minutes ahead":  setTime(5*time.Minute + time.Second),
		"dated next year":       setTime(365 * 24 * time.Hour),
		"GPS week rollover":     setTime(-1024 * 7 * 24 * time.Hour),
	} {
		fixes := truck.Drive(time.Minute, 80)
		invalidate(&fixes[0])

		result := trip.MustSendFixes(t, fixes...)

		assert.Equal(t, 1, result.SkippedCount, name)
		assert.Equal(t, new(trip.Server.Clock.Now()), trip.Reload(t).LastPositionAt, name)
	}
}

func TestBatchNeedsAnArrayOfAtMost50Fixes(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)

	for _, fixes := range []any{nil, "none", truck.Park(51 * apitest.FixInterval)} {
		response := trip.Driver.Post(t, trip.Path+"/fixes", map[string]any{"fixes": fixes})

		apitest.RequireError(t, response, apitypes.ErrorCodeInvalidRequest)
	}
}

func TestClientIDAloneIdentifiesAFix(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)
	fixes := truck.Drive(time.Minute, 80)
	fixes[1].ClientID = fixes[0].ClientID

	result := trip.MustSendFixes(t, fixes...)

	assert.Equal(t, apitypes.FixBatchResult{StoredCount: 1, SkippedCount: 1}, result)
}

func TestNegativeMeasurementsAreUnknown(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)
	fix := apitest.NewFix(truck.Position, trip.CreatedAt)
	fix.SpeedKmh, fix.Heading, fix.AccuracyM = new(-1.0), new(-1.0), new(-1.0)

	trip.MustSendFixes(t, fix)

	assert.Equal(t, &apitypes.Position{Lat: *fix.Lat, Lon: *fix.Lon, At: trip.CreatedAt}, trip.Reload(t).LastPosition)
}

func TestOfflineTripKeepsItsTimesAndItsTrack(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustCreateDelivery(t).MustJoin(t)
	startedAt := trip.AdvanceClock(time.Minute)
	fixes := trip.Server.NewTruck().Drive(2*time.Hour, 80)
	endedAt := trip.Server.Clock.Now()
	trip.AdvanceClock(5 * time.Hour)

	trip.MustSendFixes(t, fixes[:100]...)
	trip.MustChangeStatus(t, trip.Driver, apitypes.DeliveryStatusInTransit, apitest.WithOccurredAt(startedAt))
	trip.MustChangeStatus(t, trip.Driver, apitypes.DeliveryStatusUnloaded, apitest.WithOccurredAt(endedAt))
	trip.MustSendFixes(t, fixes[100:]...)

	unloaded := trip.Reload(t)
	assert.Equal(t, []*time.Time{&startedAt, &endedAt}, []*time.Time{unloaded.StartedAt, unloaded.EndedAt})
	assertStoredFixes(t, trip, fixes)
}

func TestFixesDatedAfterUnloadedAreSkipped(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)
	before := truck.Drive(5*time.Minute, 80)
	trip.MustChangeStatus(t, trip.Operator, apitypes.DeliveryStatusUnloaded)

	trip.MustSendFixes(t, slices.Concat(before, truck.Drive(5*time.Minute, 80))...)

	assertStoredFixes(t, trip, before)
}

func TestUnloadedFromASlowClockKeepsTheStoredFixes(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)
	fixes := truck.Drive(10*time.Minute, 80)
	trip.MustSendFixes(t, fixes...)
	slowClockTime := trip.Server.Clock.Now().Add(-3 * time.Hour)

	trip.MustChangeStatus(t, trip.Driver, apitypes.DeliveryStatusUnloaded, apitest.WithOccurredAt(slowClockTime))

	assertStoredFixes(t, trip, fixes)
}

func TestReleaseDividesOverlappingTracksBetweenTheDrivers(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)
	before := truck.Drive(5*time.Minute, 80)
	trip.MustRelease(t)
	relief := new(*trip).MustJoin(t)
	after := truck.Drive(5*time.Minute, 80)

	relief.MustSendFixes(t, slices.Concat(copyToAnotherPhone(before), after)...)
	trip.MustSendFixes(t, slices.Concat(before, copyToAnotherPhone(after))...)

	assertStoredFixes(t, trip, slices.Concat(before, after))
}

func TestFormerDriverDoesNotLearnTheLaterDistance(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)
	fixes := truck.Drive(5*time.Minute, 80)
	expectedKm := trip.MustSendFixes(t, fixes...).DistanceKm
	trip.MustRelease(t)

	new(*trip).MustJoin(t).MustSendFixes(t, truck.Drive(5*time.Minute, 80)...)

	assert.InDelta(t, expectedKm, trip.MustSendFixes(t, fixes...).DistanceKm, 0)
}

func TestFormerDriversDeviceReportIsIgnored(t *testing.T) {
	t.Parallel()
	trip, _ := apitest.MustStartDriving(t)
	trip.MustRelease(t)

	trip.MustReportDevice(t, apitypes.DeviceReport{BatteryPercent: new(4.0)})

	assert.Nil(t, trip.Reload(t).Device)
}

func TestFullQueueIsListedInOrderAcrossPages(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)
	fixes := truck.Drive(5000*apitest.FixInterval, 20)

	trip.MustSendFixes(t, fixes...)

	assertStoredFixes(t, trip, fixes)
}

func copyToAnotherPhone(fixes []apitypes.FixInput) []apitypes.FixInput {
	copies := slices.Clone(fixes)
	for index, fix := range fixes {
		copies[index].ClientID, copies[index].Lat = new(uuid.NewString()), new(*fix.Lat+0.1)
	}
	return copies
}

func listAllFixes(t testing.TB, trip *apitest.Delivery) []apitypes.PositionFix {
	t.Helper()
	var fixes []apitypes.PositionFix
	for cursor := new(""); cursor != nil; {
		page := apitest.Decode[apitypes.PositionFixPage](t, trip.Operator.Get(t, trip.Path+"/fixes"+formatCursorQuery(*cursor)))
		fixes, cursor = append(fixes, page.Items...), page.NextCursor
	}
	return fixes
}

func formatCursorQuery(cursor string) string {
	if cursor == "" {
		return ""
	}
	return "?cursor=" + cursor
}

func assertStoredFixes(t *testing.T, trip *apitest.Delivery, expected []apitypes.FixInput) {
	t.Helper()
	actual := listAllFixes(t, trip)
	require.Len(t, actual, len(expected))
	for index, fix := range actual {
		require.Equal(t, *expected[index].ClientID, fix.ClientID.String(), "fix %d", index)
	}
}
