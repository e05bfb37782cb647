package account

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
)

// SessionLifetime is how long a refresh token stays valid after its last use.
const SessionLifetime = 90 * 24 * time.Hour

type session struct {
	ID               uuid.UUID
	UserID           uuid.UUID
	RefreshTokenHash []byte
	ExpiresAt        time.Time
}

// RefreshSession extends the session of refreshToken and issues an access token. The refresh token does not
// change, so a lost response or concurrent calls never sign a driver out.
func (s *Service) RefreshSession(ctx context.Context, refreshToken string) (apitypes.Session, error) {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	var extended session
	result := db.Model(&extended).Clauses(clause.Returning{}).
		Where("refresh_token_hash = ? AND expires_at > ?", hashToken(refreshToken), now).
		Update("expires_at", now.Add(SessionLifetime))
	if result.Error != nil {
		return apitypes.Session{}, fmt.Errorf("extend session: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return apitypes.Session{}, apperror.New(apitypes.ErrorCodeUnauthorized, "refreshToken is unknown or expired")
	}
	owner, err := getUser(db, extended.UserID)
	if err != nil {
		return apitypes.Session{}, err
	}
	return s.issueTokens(owner, extended.ID, refreshToken)
}

// LogOut revokes the session of refreshToken. An unknown token is no error.
func (s *Service) LogOut(ctx context.Context, refreshToken string) error {
	condition := gorm.Expr("refresh_token_hash = ?", hashToken(refreshToken))
	return s.revokeSessionsAfter(ctx, condition, func(*gorm.DB) error { return nil })
}

func (s *Service) createSession(tx *gorm.DB, owner user) (apitypes.Session, error) {
	refreshToken := rand.Text()
	created := session{
		ID:               uuid.New(),
		UserID:           owner.ID,
		RefreshTokenHash: hashToken(refreshToken),
		ExpiresAt:        s.clock.Now().Add(SessionLifetime),
	}
	if err := tx.Create(&created).Error; err != nil {
		return apitypes.Session{}, fmt.Errorf("insert session of user %s: %w", owner.ID, err)
	}
	return s.issueTokens(owner, created.ID, refreshToken)
}

func (s *Service) issueTokens(owner user, sessionID uuid.UUID, refreshToken string) (apitypes.Session, error) {
	accessToken, err := s.signAccessToken(owner, sessionID)
	return apitypes.Session{AccessToken: accessToken, RefreshToken: refreshToken, User: owner.toAPI()}, err
}

// revokeSessionsAfter runs change and deletes the sessions that match condition, in one transaction. This replica
// refuses their tokens before the call returns, and the others when the notification arrives.
func (s *Service) revokeSessionsAfter(ctx context.Context, condition clause.Expr, change func(*gorm.DB) error) error {
	var revokedIDs []uuid.UUID
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := change(tx); err != nil {
			return err
		}
		err := tx.Raw(`
			WITH revoked AS (DELETE FROM sessions WHERE ? RETURNING id, pg_notify(?, id::text))
			SELECT id FROM revoked`, condition, revocationChannel).Scan(&revokedIDs).Error
		if err != nil {
			return fmt.Errorf("revoke sessions where %s: %w", condition.SQL, err)
		}
		return nil
	})
	if err != nil {
		return err
	}
	s.monitor.markRevoked(revokedIDs...)
	return nil
}

func matchUserSessions(userID uuid.UUID) clause.Expr {
	return gorm.Expr("user_id = ?", userID)
}

// hashToken needs no salt or key, because a token has 128 random bits.
func hashToken(token string) []byte {
	digest := sha256.Sum256([]byte(token))
	return digest[:]
}
