package httpapi

import (
	"context"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kilopost/server/internal/account"
	"kilopost/server/internal/arrival"
	"kilopost/server/internal/chat"
	"kilopost/server/internal/config"
	"kilopost/server/internal/delivery"
	"kilopost/server/internal/fleet"
	"kilopost/server/internal/mail"
	"kilopost/server/internal/photo"
	"kilopost/server/internal/planning"
	"kilopost/server/internal/problem"
	"kilopost/server/internal/realtime"
	"kilopost/server/internal/report"
	"kilopost/server/internal/tracking"
	"kilopost/server/internal/trackinglink"
	"kilopost/server/internal/weather"
)

// Handlers implements the contract's operations, in one file for each resource.
type Handlers struct {
	Config config.Config
	DB     *gorm.DB
	Clock  clockwork.Clock

	Accounts *account.Service
	Limiter  *account.Limiter
	Mail     *mail.Outbox
	Photos   *photo.Service

	Deliveries *delivery.Service
	Problems   *problem.Service
	Tracking   *tracking.Service
	Chat       *chat.Service
	Hub        *realtime.Hub

	Fleet         *fleet.Service
	Weather       *weather.Service
	Planning      *planning.Service
	Arrivals      *arrival.Service
	TrackingLinks *trackinglink.Service
	Reports       *report.Service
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
