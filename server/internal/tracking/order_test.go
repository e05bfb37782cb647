package tracking_test

import (
	"slices"
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

const arrivalOrderSeedCount = 25

// batchPlan is a track, and the batches in which its fixes arrive.
type batchPlan struct {
	orderedFixes []apitypes.FixInput
	batches      [][]apitypes.FixInput
}

func TestAnyArrivalOrderGivesTheTrackOfOrderedBatches(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for seed := range arrivalOrderSeedCount {
		plan := newBatchPlanGenerator(server.Clock.Now().Add(-time.Hour)).Example(seed)
		ordered, unordered := server.MustStartDelivery(t), server.MustStartDelivery(t)

		ordered.MustSendFixes(t, plan.orderedFixes...)
		for _, batch := range plan.batches {
			unordered.MustSendFixes(t, batch...)
		}

		expected, actual := ordered.Reload(t), unordered.Reload(t)
		require.Equal(t, listAllFixes(t, ordered), listAllFixes(t, unordered), "seed %d", seed)
		require.InDelta(t, expected.DistanceKm, actual.DistanceKm, 0, "seed %d", seed)
		require.Equal(t, expected.LastPosition, actual.LastPosition, "seed %d", seed)
	}
}

func TestLateBatchDoesNotMoveTheLastPositionBack(t *testing.T) {
	t.Parallel()
	trip, truck := apitest.MustStartDriving(t)
	late := truck.Drive(5*time.Minute, 80)
	trip.MustSendFixes(t, truck.Drive(time.Minute, 80)...)
	expected := trip.Reload(t).LastPosition

	trip.MustSendFixes(t, late...)

	assert.Equal(t, expected, trip.Reload(t).LastPosition)
}

// newBatchPlanGenerator yields late, repeated, overlapping and unordered batches. Some fixes share a time.
func newBatchPlanGenerator(startAt time.Time) *rapid.Generator[batchPlan] {
	return rapid.Custom(func(t *rapid.T) batchPlan {
		fixes, at := make([]apitypes.FixInput, rapid.IntRange(10, 50).Draw(t, "fixCount")), startAt
		for index := range fixes {
			at = at.Add(rapid.SampledFrom([]time.Duration{0, time.Second, time.Minute}).Draw(t, "interval"))
			position := orb.Point{rapid.Float64Range(19, 19.1).Draw(t, "lon"), rapid.Float64Range(52, 52.1).Draw(t, "lat")}
			fixes[index] = apitest.NewFix(position, at)
		}
		arriving := fixes
		if rapid.Bool().Draw(t, "isShuffled") {
			arriving = rapid.Permutation(fixes).Draw(t, "fixOrder")
		}
		batches := rapid.SliceOfN(rapid.SliceOfN(rapid.SampledFrom(fixes), 1, 10), 0, 4).Draw(t, "repeatedBatches")
		batches = slices.AppendSeq(batches, slices.Chunk(arriving, rapid.IntRange(3, 12).Draw(t, "batchSize")))
		return batchPlan{orderedFixes: fixes, batches: rapid.Permutation(batches).Draw(t, "batchOrder")}
	})
}
