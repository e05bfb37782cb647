package account

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/mail"
)

// GetUser returns a user who is not deleted.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (apitypes.User, error) {
	found, err := getUser(s.db.WithContext(ctx), userID)
	return found.toAPI(), err
}

// UpdateProfile changes the fields that update includes.
func (s *Service) UpdateProfile(
	ctx context.Context, userID uuid.UUID, update apitypes.ProfileUpdate,
) (apitypes.User, error) {
	columns, err := buildProfileColumns(update)
	if err != nil {
		return apitypes.User{}, err
	}
	if len(columns) == 0 {
		return s.GetUser(ctx, userID)
	}
	var updated user
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := LockActiveUser(tx, userID); err != nil {
			return err
		}
		updated, err = updateUser(tx, userID, columns)
		return err
	})
	return updated.toAPI(), err
}

func buildProfileColumns(update apitypes.ProfileUpdate) (columns map[string]any, err error) {
	columns = map[string]any{}
	if update.DisplayName != nil {
		if columns["display_name"], err = normalizeDisplayName(*update.DisplayName); err != nil {
			return nil, err
		}
	}
	if update.Phone != nil {
		if columns["phone"], err = normalizePhone(update.Phone); err != nil {
			return nil, err
		}
	}
	if update.Language != nil {
		columns["language"] = *update.Language
	}
	return columns, nil
}

// ChangePassword sets a new password and revokes every session but the caller's.
func (s *Service) ChangePassword(
	ctx context.Context, principal Principal, change apitypes.PasswordChange, clientIP string,
) error {
	verified, err := s.confirmPassword(ctx, principal.UserID, change.CurrentPassword, clientIP)
	if err != nil {
		return err
	}
	passwordHash, err := s.passwords.hashPassword(ctx, change.NewPassword, "/newPassword")
	if err != nil {
		return err
	}
	otherSessions := gorm.Expr("user_id = ? AND id <> ?", principal.UserID, principal.SessionID)
	return s.revokeSessionsAfter(ctx, otherSessions, func(tx *gorm.DB) error {
		if err := lockVerifiedUser(tx, verified); err != nil {
			return err
		}
		if _, err := updateUser(tx, verified.ID, map[string]any{"password_hash": passwordHash}); err != nil {
			return err
		}
		return deleteMailedCredentials(tx, verified.ID)
	})
}

// DeleteAccount erases a user's personal data and revokes their sessions. The row stays, because deliveries
// reference it. prepareDeletion runs in the same transaction, and can refuse.
func (s *Service) DeleteAccount(
	ctx context.Context, userID uuid.UUID, password, clientIP string, prepareDeletion func(*gorm.DB, uuid.UUID) error,
) error {
	verified, err := s.confirmPassword(ctx, userID, password, clientIP)
	if err != nil {
		return err
	}
	return s.revokeSessionsAfter(ctx, matchUserSessions(userID), func(tx *gorm.DB) error {
		if err := lockVerifiedUser(tx, verified); err != nil {
			return err
		}
		if err := prepareDeletion(tx, userID); err != nil {
			return err
		}
		if err := mail.DiscardForAddress(tx, verified.Email); err != nil {
			return err
		}
		_, err := updateUser(tx, userID, map[string]any{
			"state": stateDeleted, "email": nil, "password_hash": nil, "display_name": nil, "phone": nil,
		})
		return err
	})
}

// confirmPassword fails with wrong_password, because clients answer a 401 by refreshing their session.
func (s *Service) confirmPassword(ctx context.Context, userID uuid.UUID, password, clientIP string) (user, error) {
	current, err := getUser(s.db.WithContext(ctx), userID)
	if err != nil {
		return user{}, err
	}
	verified, err := s.verifyCredentials(ctx, apitypes.LoginRequest{Email: current.Email, Password: password}, clientIP)
	if apperror.HasCode(err, apitypes.ErrorCodeInvalidCredentials) {
		return user{}, apperror.New(apitypes.ErrorCodeWrongPassword, "the password of user %s is incorrect", userID)
	}
	return verified, err
}
