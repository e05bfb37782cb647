package account

import (
	"context"
	"crypto/sha256"
	"encoding/binary"
	"errors"
	"fmt"
	"net/netip"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
)

const (
	attemptWindow         = 15 * time.Minute
	maxAttemptsPerSubject = 10
	maxAttemptsPerIP      = 100
	// ipv6SubscriberBits is the prefix length within which one subscriber can choose any address.
	ipv6SubscriberBits = 64
)

// Action names an operation whose attempts are counted separately from the others'.
type Action string

// ActionJoin is joining a delivery by its code.
const ActionJoin Action = "join"

const (
	actionPasswordCheck Action = "password_check"
	actionResetRequest  Action = "reset_request"
	actionResetCode     Action = "reset_code"
)

// Attempt identifies who attempts an action. Subject is the account's ID or address.
type Attempt struct {
	Action   Action
	Subject  string
	ClientIP string
}

type countedAttempt struct {
	Key       int64
	ExpiresAt time.Time
}

// Limiter limits failed attempts for each account and each IP address, across replicas.
type Limiter struct {
	db    *gorm.DB
	clock clockwork.Clock
}

// NewLimiter returns a limiter that keeps its counts in db.
func NewLimiter(db *gorm.DB, clock clockwork.Clock) *Limiter {
	return &Limiter{db: db, clock: clock}
}

// Guard returns the result of verify, or rate_limited. A coded error from verify counts as a failed attempt.
//
// verify must have no side effects: concurrent attempts all run it, and the limit is checked again under a lock
// before any result is revealed. Parallel guesses therefore learn no more than sequential ones.
func (l *Limiter) Guard(ctx context.Context, attempt Attempt, verify func() error) error {
	if err := l.checkLimits(l.db.WithContext(ctx), attempt); err != nil {
		return err
	}
	verifyErr := verify()
	if _, isCoded := errors.AsType[*apperror.Error](verifyErr); verifyErr != nil && !isCoded {
		return verifyErr
	}
	if err := l.admitAttempt(ctx, attempt, verifyErr != nil); err != nil {
		return err
	}
	return verifyErr
}

// admitAttempt checks the limits and, if isCounted, records the attempt, as one atomic step.
func (l *Limiter) admitAttempt(ctx context.Context, attempt Attempt, isCounted bool) error {
	subjectKey, ipKey := attempt.getSubjectKey(), attempt.getIPKey()
	return l.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Exec("SELECT pg_advisory_xact_lock(?), pg_advisory_xact_lock(?)", subjectKey, ipKey).Error
		if err != nil {
			return fmt.Errorf("lock %s attempts: %w", attempt.Action, err)
		}
		if err := l.checkLimits(tx, attempt); err != nil || !isCounted {
			return err
		}
		expiresAt := l.clock.Now().Add(attemptWindow)
		if err := tx.Create([]countedAttempt{{subjectKey, expiresAt}, {ipKey, expiresAt}}).Error; err != nil {
			return fmt.Errorf("record %s attempt: %w", attempt.Action, err)
		}
		return nil
	})
}

func (l *Limiter) checkLimits(db *gorm.DB, attempt Attempt) error {
	const countQuery = "(SELECT count(*) FROM counted_attempts WHERE key = ? AND expires_at > ?)"
	now := l.clock.Now()
	var counts struct{ SubjectCount, IPCount int }
	err := db.Raw("SELECT "+countQuery+" AS subject_count, "+countQuery+" AS ip_count",
		attempt.getSubjectKey(), now, attempt.getIPKey(), now).Scan(&counts).Error
	if err != nil {
		return fmt.Errorf("count %s attempts: %w", attempt.Action, err)
	}
	if counts.SubjectCount >= maxAttemptsPerSubject || counts.IPCount >= maxAttemptsPerIP {
		return apperror.New(apitypes.ErrorCodeRateLimited, "too many %s attempts in %s", attempt.Action, attemptWindow)
	}
	return nil
}

// clearSubjectAttempts resets the count of attempt's account, and not that of its IP address.
func clearSubjectAttempts(tx *gorm.DB, attempt Attempt) error {
	if err := tx.Delete(&countedAttempt{}, "key = ?", attempt.getSubjectKey()).Error; err != nil {
		return fmt.Errorf("clear %s attempts: %w", attempt.Action, err)
	}
	return nil
}

func (a Attempt) getSubjectKey() int64 {
	return hashAttemptKey(fmt.Sprintf("%s subject %s", a.Action, a.Subject))
}

func (a Attempt) getIPKey() int64 {
	network := a.ClientIP
	if address, err := netip.ParseAddr(a.ClientIP); err == nil && address.Unmap().Is6() {
		network = netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return hashAttemptKey(fmt.Sprintf("%s ip %s", a.Action, network))
}

// hashAttemptKey returns 63 bits, which serve as both the table's key and the advisory lock's.
func hashAttemptKey(name string) int64 {
	digest := sha256.Sum256([]byte(name))
	return int64(binary.BigEndian.Uint64(digest[:]) >> 1)
}
