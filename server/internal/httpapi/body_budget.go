package httpapi

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
)

const (
	totalBodyBudgetBytes = 32 << 20
	userBodyBudgetBytes  = 12 << 20
)

// bodyBudget bounds the size of the large bodies that are in memory at one time. A user gets only a part of the
// total, so that one user's stalled uploads do not block the others'.
type bodyBudget struct {
	total *semaphore.Weighted
	// byUser is indexed by the first byte of the user's ID, so that it never grows.
	byUser [256]*semaphore.Weighted
}

func newBodyBudget() *bodyBudget {
	budget := &bodyBudget{total: semaphore.NewWeighted(totalBodyBudgetBytes)}
	for index := range budget.byUser {
		budget.byUser[index] = semaphore.NewWeighted(userBodyBudgetBytes)
	}
	return budget
}

// reserveBytes waits up to handlerTimeout for byteCount to be available.
func (b *bodyBudget) reserveBytes(ctx context.Context, userID uuid.UUID, byteCount int64) (release func(), err error) {
	ctx, cancel := context.WithTimeout(ctx, handlerTimeout)
	defer cancel()

	userBudget := b.byUser[userID[0]]
	if err := userBudget.Acquire(ctx, byteCount); err != nil {
		return nil, fmt.Errorf("reserve %d bytes of the body budget of user %s: %w", byteCount, userID, err)
	}
	if err := b.total.Acquire(ctx, byteCount); err != nil {
		userBudget.Release(byteCount)
		return nil, fmt.Errorf("reserve %d bytes of the total body budget: %w", byteCount, err)
	}
	return func() {
		b.total.Release(byteCount)
		userBudget.Release(byteCount)
	}, nil
}
