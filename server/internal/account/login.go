package account

import (
	"context"

	"gorm.io/gorm"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/database"
	"kilopost/server/internal/mail"
)

// RegisterDriver creates a driver's account and signs it in.
func (s *Service) RegisterDriver(ctx context.Context, request apitypes.RegisterRequest) (apitypes.Session, error) {
	driver, err := buildUser(apitypes.RoleDriver, request.Email, request.DisplayName, request.Language)
	if err != nil {
		return apitypes.Session{}, err
	}
	if driver.Phone, err = normalizePhone(request.Phone); err != nil {
		return apitypes.Session{}, err
	}
	if driver.PasswordHash, err = s.passwords.hashPassword(ctx, request.Password, "/password"); err != nil {
		return apitypes.Session{}, err
	}

	var created apitypes.Session
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := insertUser(tx, &driver); err != nil {
			return err
		}
		if created, err = s.createSession(tx, driver); err != nil {
			return err
		}
		return s.outbox.Enqueue(tx, mail.NewWelcomeMessage(driver.toRecipient()))
	})
	return created, err
}

// CreateOperator creates an active operator without an invitation.
func (s *Service) CreateOperator(ctx context.Context, email, displayName, password string) (apitypes.User, error) {
	operator, err := buildUser(apitypes.RoleOperator, email, displayName, nil)
	if err != nil {
		return apitypes.User{}, err
	}
	if operator.PasswordHash, err = s.passwords.hashPassword(ctx, password, "/password"); err != nil {
		return apitypes.User{}, err
	}
	if err := insertUser(s.db.WithContext(ctx), &operator); err != nil {
		return apitypes.User{}, err
	}
	return operator.toAPI(), nil
}

// LogIn signs in a user of either role.
func (s *Service) LogIn(ctx context.Context, request apitypes.LoginRequest, clientIP string) (apitypes.Session, error) {
	verified, err := s.verifyCredentials(ctx, request, clientIP)
	if err != nil {
		return apitypes.Session{}, err
	}
	return s.startVerifiedSession(ctx, verified)
}

// LogInOperator signs in an operator. It fails with forbidden for a driver's valid credentials.
func (s *Service) LogInOperator(
	ctx context.Context, request apitypes.LoginRequest, clientIP string,
) (apitypes.Session, error) {
	verified, err := s.verifyCredentials(ctx, request, clientIP)
	if err != nil {
		return apitypes.Session{}, err
	}
	if verified.Role != apitypes.RoleOperator {
		return apitypes.Session{}, apperror.New(apitypes.ErrorCodeForbidden, "role %s cannot use the desk", verified.Role)
	}
	return s.startVerifiedSession(ctx, verified)
}

func (s *Service) verifyCredentials(ctx context.Context, request apitypes.LoginRequest, clientIP string) (user, error) {
	email, err := mail.NormalizeAddress(request.Email)
	if err != nil {
		return user{}, newInvalidCredentialsError()
	}
	var found *user
	err = s.limiter.Guard(ctx, Attempt{actionPasswordCheck, email, clientIP}, func() error {
		if found, err = findUser(s.db.WithContext(ctx), "email = ?", email); err != nil {
			return err
		}
		isCorrect, err := s.passwords.verifyPassword(ctx, found, request.Password)
		if err == nil && !isCorrect {
			return newInvalidCredentialsError()
		}
		return err
	})
	if err != nil {
		return user{}, err
	}
	return *found, nil
}

func (s *Service) startVerifiedSession(ctx context.Context, verified user) (created apitypes.Session, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockVerifiedUser(tx, verified); err != nil {
			return err
		}
		created, err = s.createSession(tx, verified)
		return err
	})
	return created, err
}

// lockVerifiedUser fails unless the user is active and still has the password that was verified. bcrypt runs
// outside the transaction, so a reset or deactivation can commit in between.
func lockVerifiedUser(tx *gorm.DB, verified user) error {
	locked, err := findUser(database.WithRowLock(tx), "id = ? AND password_hash = ?", verified.ID, verified.PasswordHash)
	switch {
	case err != nil:
		return err
	case locked == nil:
		return newInvalidCredentialsError()
	case locked.State != apitypes.UserStateActive:
		return apperror.New(apitypes.ErrorCodeAccountDeactivated, "user %s is %s", locked.ID, locked.State)
	default:
		return nil
	}
}

func newInvalidCredentialsError() error {
	return apperror.New(apitypes.ErrorCodeInvalidCredentials, "email or password is incorrect")
}
