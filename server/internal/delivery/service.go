package delivery

import (
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kilopost/server/internal/mail"
)

// Service reads and changes deliveries.
type Service struct {
	db              *gorm.DB
	clock           clockwork.Clock
	outbox          *mail.Outbox
	transitionHooks []func(*Change) error
}

// NewService returns a Service that queues its e-mails in outbox.
func NewService(db *gorm.DB, clock clockwork.Clock, outbox *mail.Outbox) *Service {
	return &Service{db: db, clock: clock, outbox: outbox}
}

// AddTransitionHook registers hook to run at the end of each change of a delivery's status or driver, in its
// transaction. Packages that import this one call it from their constructors.
func (s *Service) AddTransitionHook(hook func(*Change) error) {
	s.transitionHooks = append(s.transitionHooks, hook)
}
