package account

import (
	"context"
	"crypto/rand"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/database"
	"kilopost/server/internal/mail"
)

// InvitationLifetime is how long an invitation link is valid.
const InvitationLifetime = 72 * time.Hour

type invitation struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	TokenHash []byte
	ExpiresAt time.Time
}

// InviteOperator e-mails a link with which a new operator sets a password. Inviting an address that has not
// accepted yet replaces its name, language and link.
func (s *Service) InviteOperator(
	ctx context.Context, inviterID uuid.UUID, request apitypes.InvitationRequest,
) (apitypes.User, error) {
	if err := s.outbox.RequireEnabled(); err != nil {
		return apitypes.User{}, err
	}
	invitee, err := buildUser(apitypes.RoleOperator, request.Email, request.DisplayName, request.Language)
	if err != nil {
		return apitypes.User{}, err
	}
	invitee.State = apitypes.UserStateInvited

	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		inviter, err := getUser(tx, inviterID)
		if err != nil {
			return err
		}
		if err := upsertInvitee(tx, &invitee); err != nil {
			return err
		}
		return s.issueInvitation(tx, inviter, invitee)
	})
	return invitee.toAPI(), err
}

func upsertInvitee(tx *gorm.DB, invitee *user) error {
	existing, err := findUser(database.WithRowLock(tx), "email = ? AND password_hash IS NULL", invitee.Email)
	if err != nil {
		return err
	}
	if existing == nil {
		return insertUser(tx, invitee)
	}
	*invitee, err = updateUser(tx, existing.ID, map[string]any{
		"state": invitee.State, "display_name": invitee.DisplayName, "language": invitee.Language,
	})
	return err
}

func (s *Service) issueInvitation(tx *gorm.DB, inviter, invitee user) error {
	token := rand.Text()
	issued := invitation{invitee.ID, hashToken(token), s.clock.Now().Add(InvitationLifetime)}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&issued).Error; err != nil {
		return fmt.Errorf("store invitation of user %s: %w", invitee.ID, err)
	}
	// Browsers do not send the fragment, so the token stays out of proxy logs.
	link := s.publicURL + "/desk/invitation#" + token
	return s.outbox.Enqueue(tx,
		mail.NewInvitationMessage(invitee.toRecipient(), inviter.DisplayName, link, InvitationLifetime))
}

// AcceptInvitation consumes the token, sets the password and activates the operator.
func (s *Service) AcceptInvitation(ctx context.Context, acceptance apitypes.InvitationAcceptance) (apitypes.User, error) {
	passwordHash, err := s.passwords.hashPassword(ctx, acceptance.Password, "/password")
	if err != nil {
		return apitypes.User{}, err
	}
	var activated user
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		invitee, err := findUser(database.WithRowLock(tx),
			"state = ? AND id IN (SELECT user_id FROM invitations WHERE token_hash = ? AND expires_at > ?)",
			apitypes.UserStateInvited, hashToken(acceptance.Token), s.clock.Now())
		if err != nil {
			return err
		}
		if invitee == nil {
			return apperror.New(apitypes.ErrorCodeInvitationInvalid, "token is unknown, used or expired").WithField("/token")
		}
		columns := map[string]any{"state": apitypes.UserStateActive, "password_hash": passwordHash}
		if activated, err = updateUser(tx, invitee.ID, columns); err != nil {
			return err
		}
		return deleteMailedCredentials(tx, invitee.ID)
	})
	return activated.toAPI(), err
}
