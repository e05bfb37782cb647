package account

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/database"
	"kilopost/server/internal/pagination"
)

// ListUsers returns a page of one role's users in name order. params.Query matches the name or the address.
func (s *Service) ListUsers(ctx context.Context, params apitypes.ListUsersParams) (apitypes.UserPage, error) {
	// The cursor holds only an ID, because a name can exceed the cursor's length limit.
	previousID, err := pagination.DecodeCursor[uuid.UUID](params.Cursor)
	if err != nil {
		return apitypes.UserPage{}, err
	}
	query := selectUsers(s.db.WithContext(ctx)).Where("role = ?", params.Role)
	if params.Query != nil {
		query = query.Where("(search_name LIKE build_search_pattern(?) OR search_email LIKE build_search_pattern(?))",
			*params.Query, *params.Query)
	}
	if previousID != nil {
		query = query.Where("(search_name, id) > (SELECT search_name, id FROM users WHERE id = ?)", *previousID)
	}

	limit := pagination.ResolveLimit(params.Limit)
	var users []user
	if err := query.Order("search_name, id").Limit(limit + 1).Find(&users).Error; err != nil {
		return apitypes.UserPage{}, fmt.Errorf("list users with role %s: %w", params.Role, err)
	}
	users, nextCursor := pagination.SplitPage(users, limit, func(last user) uuid.UUID { return last.ID })
	page := apitypes.UserPage{Items: make([]apitypes.User, len(users)), NextCursor: nextCursor}
	for index, listed := range users {
		page.Items[index] = listed.toAPI()
	}
	return page, nil
}

// DeactivateUser ends a user's access. It fails with last_operator for the only active operator.
func (s *Service) DeactivateUser(ctx context.Context, userID uuid.UUID) (apitypes.User, error) {
	var deactivated user
	err := s.revokeSessionsAfter(ctx, matchUserSessions(userID), func(tx *gorm.DB) error {
		if err := rejectLastOperator(tx, userID); err != nil {
			return err
		}
		_, err := getUser(database.WithRowLock(tx), userID)
		if err != nil {
			return err
		}
		if deactivated, err = updateUser(tx, userID, map[string]any{"state": apitypes.UserStateDeactivated}); err != nil {
			return err
		}
		return deleteMailedCredentials(tx, userID)
	})
	return deactivated.toAPI(), err
}

// rejectLastOperator locks every active operator, so that two of them cannot deactivate each other.
func rejectLastOperator(tx *gorm.DB, userID uuid.UUID) error {
	var operatorIDs []uuid.UUID
	err := selectUsers(database.WithRowLock(tx)).Where("role = ? AND state = ?", apitypes.RoleOperator, apitypes.UserStateActive).
		Order("id").Pluck("id", &operatorIDs).Error
	if err != nil {
		return fmt.Errorf("lock active operators: %w", err)
	}
	if slices.Equal(operatorIDs, []uuid.UUID{userID}) {
		return apperror.New(apitypes.ErrorCodeLastOperator, "user %s is the only active operator", userID)
	}
	return nil
}

// ReactivateUser restores a user's access. An operator who never accepted their invitation needs a new one.
func (s *Service) ReactivateUser(ctx context.Context, userID uuid.UUID) (apitypes.User, error) {
	var reactivated user
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		current, err := getUser(database.WithRowLock(tx), userID)
		if err != nil {
			return err
		}
		state := apitypes.UserStateActive
		if current.PasswordHash == nil {
			state = apitypes.UserStateInvited
		}
		reactivated, err = updateUser(tx, userID, map[string]any{"state": state})
		return err
	})
	return reactivated.toAPI(), err
}
