package account_test

import (
	"context"
	"fmt"
	"strconv"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/database/databasetest"
)

var errWrongCode = apperror.New(apitypes.ErrorCodeCodeNotFound, "code is unknown")

func newLimiter(t *testing.T) *account.Limiter {
	t.Helper()
	clock := clockwork.NewFakeClock()
	return account.NewLimiter(databasetest.Open(t, clock), clock)
}

func guardAttempt(t *testing.T, limiter *account.Limiter, subject, clientIP string, verifyResult error) error {
	t.Helper()
	attempt := account.Attempt{Action: account.ActionJoin, Subject: subject, ClientIP: clientIP}
	return limiter.Guard(t.Context(), attempt, func() error { return verifyResult })
}

func exhaustLoginAttempts(t *testing.T, server *apitest.Server, email string) {
	t.Helper()
	for range 10 {
		apitest.RequireError(t, postLogin(t, server, email, "wrong password"), apitypes.ErrorCodeInvalidCredentials)
	}
}

func TestTenFailedLoginsBlockTheAccountOnEveryReplicaFor15Minutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	replica := server.NewReplica(t)
	email := server.MustCreateDriver(t).User.Email
	exhaustLoginAttempts(t, server, email)

	server.Clock.Advance(15*time.Minute - time.Second)
	apitest.RequireError(t, postLogin(t, replica, email, apitest.Password), apitypes.ErrorCodeRateLimited)
	server.Clock.Advance(time.Second)
	apitest.RequireSuccess(t, postLogin(t, replica, email, apitest.Password))
}

func TestHundredFailuresBlockAnIPv6SubscriberNetwork(t *testing.T) {
	t.Parallel()
	limiter := newLimiter(t)
	for index := range 100 {
		err := guardAttempt(t, limiter, strconv.Itoa(index), fmt.Sprintf("2001:db8::%x", index), errWrongCode)
		require.ErrorIs(t, err, errWrongCode)
	}

	sameNetworkErr := guardAttempt(t, limiter, "driver", "2001:db8::ffff", nil)
	otherNetworkErr := guardAttempt(t, limiter, "driver", "2001:db8:0:1::1", nil)

	assert.True(t, apperror.HasCode(sameNetworkErr, apitypes.ErrorCodeRateLimited))
	assert.NoError(t, otherNetworkErr)
}

func TestSuccessesAndOutagesAreNotCounted(t *testing.T) {
	t.Parallel()
	limiter := newLimiter(t)

	for range 11 {
		require.NoError(t, guardAttempt(t, limiter, "driver", "192.0.2.1", nil))
		require.ErrorIs(t, guardAttempt(t, limiter, "driver", "192.0.2.1", context.DeadlineExceeded), context.DeadlineExceeded)
	}
}

func TestConcurrentAttemptsRevealOnlyTenResults(t *testing.T) {
	t.Parallel()
	limiter := newLimiter(t)

	var revealedCount atomic.Int32
	var attempts sync.WaitGroup
	for index := range 40 {
		attempts.Go(func() {
			err := guardAttempt(t, limiter, "driver", fmt.Sprintf("192.0.2.%d", index), errWrongCode)
			if !apperror.HasCode(err, apitypes.ErrorCodeRateLimited) {
				revealedCount.Add(1)
			}
		})
	}
	attempts.Wait()

	assert.EqualValues(t, 10, revealedCount.Load())
}

func TestCorrectAttemptIsRefusedWhenTheLimitIsReachedDuringItsVerification(t *testing.T) {
	t.Parallel()
	limiter := newLimiter(t)

	err := limiter.Guard(t.Context(), account.Attempt{Action: account.ActionJoin, Subject: "driver"}, func() error {
		for range 10 {
			require.ErrorIs(t, guardAttempt(t, limiter, "driver", "192.0.2.1", errWrongCode), errWrongCode)
		}
		return nil
	})

	assert.True(t, apperror.HasCode(err, apitypes.ErrorCodeRateLimited))
}
