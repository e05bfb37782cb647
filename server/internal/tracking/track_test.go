package tracking_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

func TestTrackIsSimplifiedToItsCorners(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)
	trip.MustSendFixes(t, truck.Drive(5*time.Minute, 80)...)
	corner := truck.Position
	truck.Heading = 0

	trip.MustSendFixes(t, truck.Drive(5*time.Minute, 80)...)

	segments := getTrack(t, trip, "").Segments
	require.Len(t, segments, 1)
	assert.Equal(t, [][]float64{corner[:], truck.Position[:]}, segments[0].Coordinates[1:])
}

func TestGapConnectsTheSegmentsAroundIt(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)
	fixes := truck.Drive(20*time.Minute, 80)

	trip.MustSendFixes(t, slices.Delete(fixes, 10, 30)...)

	segments := getTrack(t, trip, "").Segments
	require.Len(t, segments, 3)
	assert.Equal(t, apitypes.TrackSegment{
		Coordinates: [][]float64{segments[0].Coordinates[1], segments[2].Coordinates[0]},
		IsGap:       true, StartedAt: segments[0].EndedAt, EndedAt: segments[2].StartedAt,
	}, segments[1])
}

func TestCursorReturnsOnlyTheExtension(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)
	trip.MustSendFixes(t, truck.Drive(5*time.Minute, 80)...)
	known := getTrack(t, trip, "")

	trip.MustSendFixes(t, truck.Drive(time.Minute, 80)...)

	extension := getTrack(t, trip, known.Cursor)
	assert.False(t, extension.ReplacesPrevious)
	assert.Equal(t, known.Segments[0].EndedAt, extension.Segments[0].StartedAt)
	assert.Empty(t, getTrack(t, trip, extension.Cursor).Segments)
}

func TestLateFixesReplaceTheKnownTrack(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)
	fixes := truck.Drive(5*time.Minute, 80)
	trip.MustSendFixes(t, fixes[5:]...)
	known := getTrack(t, trip, "")

	trip.MustSendFixes(t, fixes[:5]...)

	assert.Equal(t, getTrack(t, trip, ""), getTrack(t, trip, known.Cursor))
}

func getTrack(t testing.TB, trip *apitest.Delivery, cursor string) apitypes.Track {
	t.Helper()
	return apitest.Decode[apitypes.Track](t, trip.Operator.Get(t, trip.Path+"/track"+formatCursorQuery(cursor)))
}
