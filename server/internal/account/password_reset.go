package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/database"
	"kilopost/server/internal/mail"
	"kilopost/server/internal/usertext"
)

const (
	// ResetCodeLifetime is how long an e-mailed reset code is valid.
	ResetCodeLifetime = 30 * time.Minute
	// resetCodeCount is the number of 8-digit codes.
	resetCodeCount = 100_000_000
)

type passwordReset struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	CodeHash  []byte
	ExpiresAt time.Time
}

// RequestPasswordReset e-mails a code that replaces any earlier one. The result is the same for an address
// without an active account. Every request counts towards the limits, so that no mailbox can be flooded.
func (s *Service) RequestPasswordReset(ctx context.Context, rawEmail, clientIP string) error {
	if err := s.outbox.RequireEnabled(); err != nil {
		return err
	}
	email, err := mail.NormalizeAddress(rawEmail)
	if err != nil {
		return err
	}
	if err := s.limiter.admitAttempt(ctx, Attempt{actionResetRequest, email, clientIP}, true); err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		owner, err := findUser(database.WithRowLock(tx), "email = ? AND state = ?", email, apitypes.UserStateActive)
		if err != nil || owner == nil {
			return err
		}
		return s.issueResetCode(tx, *owner)
	})
}

func (s *Service) issueResetCode(tx *gorm.DB, owner user) error {
	number, err := rand.Int(rand.Reader, big.NewInt(resetCodeCount))
	if err != nil {
		return fmt.Errorf("generate reset code: %w", err)
	}
	code := fmt.Sprintf("%08d", number)
	reset := passwordReset{owner.ID, s.hashResetCode(code), s.clock.Now().Add(ResetCodeLifetime)}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&reset).Error; err != nil {
		return fmt.Errorf("store reset code of user %s: %w", owner.ID, err)
	}
	return s.outbox.Enqueue(tx, mail.NewPasswordResetMessage(owner.toRecipient(), code, ResetCodeLifetime))
}

// ConfirmPasswordReset consumes the code, sets the password, revokes every session and resets the sign-in limit.
func (s *Service) ConfirmPasswordReset(
	ctx context.Context, confirmation apitypes.PasswordResetConfirmation, clientIP string,
) error {
	email, err := mail.NormalizeAddress(confirmation.Email)
	if err != nil {
		return err
	}
	var ownerID uuid.UUID
	err = s.limiter.Guard(ctx, Attempt{actionResetCode, email, clientIP}, func() error {
		ownerID, err = s.findResetCodeOwner(s.db.WithContext(ctx), email, confirmation.Code)
		return err
	})
	if err != nil {
		return err
	}
	passwordHash, err := s.passwords.hashPassword(ctx, confirmation.Password, "/password")
	if err != nil {
		return err
	}
	return s.revokeSessionsAfter(ctx, matchUserSessions(ownerID), func(tx *gorm.DB) error {
		if _, err := updateUser(tx, ownerID, map[string]any{"password_hash": passwordHash}); err != nil {
			return err
		}
		// The update has locked the user, so only one of several concurrent confirmations still finds the code.
		if _, err := s.findResetCodeOwner(tx, email, confirmation.Code); err != nil {
			return err
		}
		if err := deleteMailedCredentials(tx, ownerID); err != nil {
			return err
		}
		return clearSubjectAttempts(tx, Attempt{actionPasswordCheck, email, clientIP})
	})
}

func (s *Service) findResetCodeOwner(db *gorm.DB, email, code string) (uuid.UUID, error) {
	owner, err := findUser(db,
		"email = ? AND id IN (SELECT user_id FROM password_resets WHERE code_hash = ? AND expires_at > ?)",
		email, s.hashResetCode(code), s.clock.Now())
	if err != nil {
		return uuid.Nil, err
	}
	if owner == nil {
		return uuid.Nil, apperror.New(apitypes.ErrorCodeResetCodeInvalid, "code is incorrect, used or expired").
			WithField("/code")
	}
	return owner.ID, nil
}

// hashResetCode ignores spaces and hyphens. The hash is keyed, because 8 digits are easy to enumerate.
func (s *Service) hashResetCode(code string) []byte {
	digest := hmac.New(sha256.New, s.secret)
	digest.Write([]byte("reset code " + usertext.RemoveSeparators(code)))
	return digest.Sum(nil)
}

// deleteMailedCredentials invalidates the user's reset code and invitation link.
func deleteMailedCredentials(tx *gorm.DB, userID uuid.UUID) error {
	for _, model := range []any{&passwordReset{}, &invitation{}} {
		if err := tx.Delete(model, "user_id = ?", userID).Error; err != nil {
			return fmt.Errorf("delete %T of user %s: %w", model, userID, err)
		}
	}
	return nil
}
