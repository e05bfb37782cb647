package account

import (
	"time"

	"github.com/google/uuid"

	"kilopost/server/internal/apitypes"
)

// Principal is the user that a verified access token identifies.
type Principal struct {
	UserID    uuid.UUID
	Role      apitypes.Role
	SessionID uuid.UUID
	// ExpiresAt is the expiry of the access token.
	ExpiresAt time.Time
}

// IsOperator reports whether the user has the operator role.
func (p Principal) IsOperator() bool {
	return p.Role == apitypes.RoleOperator
}
