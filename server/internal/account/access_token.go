package account

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
)

// AccessTokenLifetime does not delay revocation, because every request also checks the token's session.
const AccessTokenLifetime = time.Hour

type accessClaims struct {
	jwt.RegisteredClaims
	Role      apitypes.Role `json:"role"`
	SessionID uuid.UUID     `json:"sid"`
}

// Authenticate verifies accessToken. It fails with unauthorized when the token is invalid, expired or revoked.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (Principal, error) {
	principal, err := s.parseAccessToken(accessToken)
	if err != nil {
		return Principal{}, err
	}
	if err := s.monitor.requireActive(ctx, principal.SessionID); err != nil {
		return Principal{}, err
	}
	return principal, nil
}

// WatchAccess authenticates a long-lived connection. Until stop is called, onRevoked runs once if any replica
// revokes the token's session. onRevoked must not block.
func (s *Service) WatchAccess(
	ctx context.Context, accessToken string, onRevoked func(),
) (principal Principal, stop func(), err error) {
	principal, err = s.parseAccessToken(accessToken)
	if err != nil {
		return Principal{}, nil, err
	}
	// The watcher is added before the check, so that a revocation between the two is not missed.
	stop = s.monitor.addWatcher(principal.SessionID, onRevoked)
	if err := s.monitor.requireActive(ctx, principal.SessionID); err != nil {
		stop()
		return Principal{}, nil, err
	}
	return principal, stop, nil
}

func (s *Service) signAccessToken(owner user, sessionID uuid.UUID) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, accessClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   owner.ID.String(),
			ExpiresAt: jwt.NewNumericDate(s.clock.Now().Add(AccessTokenLifetime)),
		},
		Role:      owner.Role,
		SessionID: sessionID,
	}).SignedString(s.secret)
	if err != nil {
		return "", fmt.Errorf("sign access token of user %s: %w", owner.ID, err)
	}
	return token, nil
}

func (s *Service) parseAccessToken(accessToken string) (Principal, error) {
	var claims accessClaims
	_, err := jwt.ParseWithClaims(accessToken, &claims, func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.clock.Now))
	if err != nil {
		return Principal{}, apperror.New(apitypes.ErrorCodeUnauthorized, "access token is invalid: %v", err)
	}
	userID, err := uuid.Parse(claims.Subject)
	if err != nil {
		return Principal{}, apperror.New(apitypes.ErrorCodeUnauthorized, "access token subject is not a UUID")
	}
	return Principal{UserID: userID, Role: claims.Role, SessionID: claims.SessionID, ExpiresAt: claims.ExpiresAt.Time}, nil
}
