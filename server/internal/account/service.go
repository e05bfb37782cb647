// Package account manages users, their credentials and their sessions.
package account

import (
	"context"
	"fmt"

	"github.com/jackc/pgxlisten"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kilopost/server/internal/mail"
)

// Options holds the dependencies and settings of a Service.
type Options struct {
	DB       *gorm.DB
	Clock    clockwork.Clock
	Listener *pgxlisten.Listener
	Outbox   *mail.Outbox
	Limiter  *Limiter
	// Secret signs access tokens and keys the hashes of reset codes.
	Secret           []byte
	PublicURL        string
	PasswordHashCost int
}

// Service implements the account operations.
type Service struct {
	db        *gorm.DB
	clock     clockwork.Clock
	outbox    *mail.Outbox
	limiter   *Limiter
	secret    []byte
	publicURL string
	passwords *passwordHasher
	monitor   *sessionMonitor
}

// NewService returns a service that receives other replicas' revocations through options.Listener.
func NewService(options Options) (*Service, error) {
	monitor, err := newSessionMonitor(options.DB, options.Clock)
	if err != nil {
		return nil, err
	}
	options.Listener.Handle(revocationChannel, monitor)
	return &Service{
		db:        options.DB,
		clock:     options.Clock,
		outbox:    options.Outbox,
		limiter:   options.Limiter,
		secret:    options.Secret,
		publicURL: options.PublicURL,
		passwords: newPasswordHasher(options.PasswordHashCost),
		monitor:   monitor,
	}, nil
}

// DeleteExpired removes the expired sessions, reset codes, invitations and counted attempts.
func (s *Service) DeleteExpired(ctx context.Context) error {
	for _, model := range []any{&session{}, &passwordReset{}, &invitation{}, &countedAttempt{}} {
		if err := s.db.WithContext(ctx).Delete(model, "expires_at <= ?", s.clock.Now()).Error; err != nil {
			return fmt.Errorf("delete expired %T rows: %w", model, err)
		}
	}
	return nil
}
