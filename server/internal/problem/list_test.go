package problem_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
)

func TestProblemsArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	older, newer := mustOpenSignalLost(t, trip), mustOpenSignalLost(t, trip.Server.MustStartDelivery(t))

	first := listProblems(t, trip.Operator, "?limit=1")
	second := listProblems(t, trip.Operator, "?limit=1&cursor="+*first.NextCursor)

	assert.Equal(t, []apitypes.Problem{newer, older}, []apitypes.Problem{first.Items[0].Problem, second.Items[0].Problem})
	assert.Nil(t, second.NextCursor)
}

func TestStateFilterSeparatesResolvedProblems(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	mustOpenSignalLost(t, trip)

	trip.MustChangeStatus(t, trip.Operator, apitypes.DeliveryStatusStopped)

	assert.Empty(t, listProblems(t, trip.Operator, "?state=open").Items)
	assert.Len(t, listProblems(t, trip.Operator, "?state=resolved").Items, 1)
}

func TestFirstAcknowledgementStandsAndLeavesTheProblemOpen(t *testing.T) {
	t.Parallel()
	trip := apitest.NewServer(t).MustStartDelivery(t)
	expected := mustOpenSignalLost(t, trip)
	expected.AcknowledgedAt, expected.AcknowledgedByName = new(trip.Server.Clock.Now()), &trip.Operator.User.DisplayName

	for range 2 {
		apitest.RequireSuccess(t, trip.Operator.Post(t, "/problems/"+expected.ID.String()+"/acknowledge", nil))
		trip.AdvanceClock(time.Minute)
	}

	assert.Equal(t, expected, getOnlyProblem(t, trip))
}

func listProblems(t *testing.T, operator *apitest.Client, query string) apitypes.FleetProblemPage {
	t.Helper()
	return apitest.Decode[apitypes.FleetProblemPage](t, operator.Get(t, "/problems"+query))
}
