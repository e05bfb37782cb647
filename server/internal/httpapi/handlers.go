package httpapi

import (
	"context"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kilopost/server/internal/account"
	"kilopost/server/internal/config"
	"kilopost/server/internal/mail"
	"kilopost/server/internal/photo"
)

// Handlers implements the contract's operations, in one file for each resource.
type Handlers struct {
	StrictServerInterface

	Config config.Config
	DB     *gorm.DB
	Clock  clockwork.Clock

	Accounts *account.Service
	Limiter  *account.Limiter
	Mail     *mail.Outbox
	Photos   *photo.Service
}

var _ StrictServerInterface = (*Handlers)(nil)

type (
	principalKey struct{}
	clientIPKey  struct{}
)

// getPrincipal returns the caller. It panics in an operation that needs no token.
func getPrincipal(ctx context.Context) account.Principal {
	return ctx.Value(principalKey{}).(account.Principal)
}

func getClientIP(ctx context.Context) string {
	return ctx.Value(clientIPKey{}).(string)
}
