package httpapi

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func mustReserveUserBudget(t *testing.T, budget *bodyBudget, userID uuid.UUID) (release func()) {
	t.Helper()
	release, err := budget.reserveBytes(t.Context(), userID, userBodyBudgetBytes)
	require.NoError(t, err)
	return release
}

func TestExhaustedUserBudgetBlocksOnlyThatUser(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		budget := newBodyBudget()
		mustReserveUserBudget(t, budget, uuid.UUID{1})

		_, err := budget.reserveBytes(t.Context(), uuid.UUID{1}, 1)

		assert.ErrorIs(t, err, context.DeadlineExceeded)
		mustReserveUserBudget(t, budget, uuid.UUID{2})
	})
}

func TestReservationBeyondTheTotalBudgetWaitsForARelease(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		budget, startedAt := newBodyBudget(), time.Now()
		mustReserveUserBudget(t, budget, uuid.UUID{1})
		time.AfterFunc(time.Second, mustReserveUserBudget(t, budget, uuid.UUID{2}))

		mustReserveUserBudget(t, budget, uuid.UUID{3})

		assert.Equal(t, time.Second, time.Since(startedAt))
	})
}
