package account

import (
	"errors"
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

// stateDeleted is not in the contract, because no response includes a deleted user.
const stateDeleted apitypes.UserState = "deleted"

type user struct {
	ID           uuid.UUID
	Role         apitypes.Role
	State        apitypes.UserState
	Email        string
	PasswordHash *string
	DisplayName  string
	Phone        *string
	Language     apitypes.Language
	CreatedAt    time.Time
}

func (u user) toAPI() apitypes.User {
	return apitypes.User{
		ID: u.ID, Role: u.Role, State: u.State, Email: u.Email, DisplayName: u.DisplayName, Phone: u.Phone,
		Language: u.Language, CreatedAt: u.CreatedAt,
	}
}

func (u user) toRecipient() mail.Recipient {
	return mail.Recipient{Address: u.Email, Language: u.Language}
}

// FindContacts returns the contacts of userIDs. A deleted user has no entry.
func FindContacts(db *gorm.DB, userIDs ...uuid.UUID) (map[uuid.UUID]*apitypes.Contact, error) {
	var contacts []*apitypes.Contact
	if err := selectUsers(db).Where("id IN ?", userIDs).Find(&contacts).Error; err != nil {
		return nil, fmt.Errorf("find contacts of %d users: %w", len(userIDs), err)
	}
	contactsByID := make(map[uuid.UUID]*apitypes.Contact, len(contacts))
	for _, contact := range contacts {
		contactsByID[contact.ID] = contact
	}
	return contactsByID, nil
}

// FindRecipient returns the address and language of a user, or nil unless the user is active.
func FindRecipient(db *gorm.DB, userID uuid.UUID) (*mail.Recipient, error) {
	found, err := findUser(db, "id = ? AND state = ?", userID, apitypes.UserStateActive)
	if err != nil || found == nil {
		return nil, err
	}
	return new(found.toRecipient()), nil
}

// LockActiveUser serializes tx with the user's other locking transactions, deactivation and deletion included.
// It fails with unauthorized unless the user is active.
func LockActiveUser(tx *gorm.DB, userID uuid.UUID) error {
	found, err := findUser(database.WithRowLock(tx), "id = ? AND state = ?", userID, apitypes.UserStateActive)
	if err == nil && found == nil {
		return apperror.New(apitypes.ErrorCodeUnauthorized, "user %s is not active", userID)
	}
	return err
}

func selectUsers(db *gorm.DB) *gorm.DB {
	return db.Model(&user{}).Where("state <> ?", stateDeleted)
}

// findUser returns the user that matches condition, or nil.
func findUser(db *gorm.DB, condition string, args ...any) (*user, error) {
	var found user
	err := selectUsers(db).Where(condition, args...).Take(&found).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("find user where %s: %w", condition, err)
	}
	return &found, nil
}

// getUser fails with not_found for an unknown or deleted user.
func getUser(db *gorm.DB, userID uuid.UUID) (user, error) {
	found, err := findUser(db, "id = ?", userID)
	if err != nil {
		return user{}, err
	}
	if found == nil {
		return user{}, apperror.NewNotFound("user", userID)
	}
	return *found, nil
}

func insertUser(tx *gorm.DB, created *user) error {
	err := tx.Create(created).Error
	if database.IsUniqueViolation(err, "users_email_key") {
		return apperror.New(apitypes.ErrorCodeEmailTaken, "email %q already has an account", created.Email).
			WithField("/email")
	}
	if err != nil {
		return fmt.Errorf("insert user %s: %w", created.ID, err)
	}
	return nil
}

// updateUser sets columns and returns the updated row.
func updateUser(tx *gorm.DB, userID uuid.UUID, columns map[string]any) (user, error) {
	updated := user{ID: userID}
	if err := tx.Model(&updated).Clauses(clause.Returning{}).Updates(columns).Error; err != nil {
		return user{}, fmt.Errorf("update user %s: %w", userID, err)
	}
	return updated, nil
}
