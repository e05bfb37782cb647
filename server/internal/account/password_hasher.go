package account

import (
	"context"
	"fmt"
	"runtime"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"
	"golang.org/x/text/unicode/norm"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
)

const (
	minPasswordLength = 8
	// maxPasswordBytes is bcrypt's input limit.
	maxPasswordBytes = 72
)

// passwordHasher runs bcrypt on NFC-normalized passwords. It leaves one CPU core free, so that a burst of sign-ins
// does not delay fixes.
type passwordHasher struct {
	cost  int
	slots *semaphore.Weighted
}

func newPasswordHasher(cost int) *passwordHasher {
	return &passwordHasher{cost: cost, slots: semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)-1)))}
}

// hashPassword validates and hashes a new password. field is its JSON pointer.
func (h *passwordHasher) hashPassword(ctx context.Context, password, field string) (*string, error) {
	if length := utf8.RuneCountInString(password); length < minPasswordLength {
		return nil, apperror.New(apitypes.ErrorCodeInvalidRequest,
			"password has %d characters; the minimum is %d", length, minPasswordLength).WithField(field)
	}
	normalized := norm.NFC.Bytes([]byte(password))
	if len(normalized) > maxPasswordBytes {
		return nil, apperror.New(apitypes.ErrorCodePasswordTooLong,
			"password has %d bytes; the maximum is %d", len(normalized), maxPasswordBytes).WithField(field)
	}
	if err := h.slots.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait to hash password: %w", err)
	}
	defer h.slots.Release(1)
	hash, err := bcrypt.GenerateFromPassword(normalized, h.cost)
	if err != nil {
		return nil, fmt.Errorf("hash password: %w", err)
	}
	return new(string(hash)), nil
}

// verifyPassword reports whether password belongs to owner. It takes as long for a nil owner, so that the response
// time does not reveal which addresses have accounts.
func (h *passwordHasher) verifyPassword(ctx context.Context, owner *user, password string) (bool, error) {
	normalized := norm.NFC.Bytes([]byte(password))
	if len(normalized) > maxPasswordBytes {
		return false, nil
	}
	if err := h.slots.Acquire(ctx, 1); err != nil {
		return false, fmt.Errorf("wait to verify password: %w", err)
	}
	defer h.slots.Release(1)
	if owner == nil || owner.PasswordHash == nil {
		_, err := bcrypt.GenerateFromPassword(normalized, h.cost)
		return false, err
	}
	return bcrypt.CompareHashAndPassword([]byte(*owner.PasswordHash), normalized) == nil, nil
}
