package mail

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/i18n"
)

// RedispatchInterval is how soon an unsent message is handed to the task queue again, in case Redis lost it.
const RedispatchInterval = 15 * time.Second

type queuedMail struct {
	ID         uuid.UUID
	Recipient  string
	Language   apitypes.Language
	Template   string
	Params     i18n.Params `gorm:"serializer:json"`
	DispatchAt time.Time
	ExpiresAt  time.Time
}

// Outbox is the table of unsent messages.
type Outbox struct {
	db        *gorm.DB
	clock     clockwork.Clock
	isEnabled bool
}

// NewOutbox returns an outbox. isEnabled is false for an installation without an SMTP server.
func NewOutbox(db *gorm.DB, clock clockwork.Clock, isEnabled bool) *Outbox {
	return &Outbox{db: db, clock: clock, isEnabled: isEnabled}
}

// RequireEnabled fails with mail_unavailable when no message can be sent.
func (o *Outbox) RequireEnabled() error {
	if !o.isEnabled {
		return apperror.New(apitypes.ErrorCodeMailUnavailable, "SMTP_URL is not configured")
	}
	return nil
}

// Enqueue stores message in tx, so that it is sent only if tx commits. A disabled outbox discards it.
func (o *Outbox) Enqueue(tx *gorm.DB, message Message) error {
	if !o.isEnabled {
		return nil
	}
	now := o.clock.Now()
	err := tx.Create(&queuedMail{
		ID:         uuid.New(),
		Recipient:  message.recipient.Address,
		Language:   message.recipient.Language,
		Template:   message.template,
		Params:     message.params,
		DispatchAt: now,
		ExpiresAt:  now.Add(message.lifetime),
	}).Error
	if err != nil {
		return fmt.Errorf("enqueue %s mail: %w", message.template, err)
	}
	return nil
}

// DiscardForAddress deletes the unsent messages to address.
func DiscardForAddress(tx *gorm.DB, address string) error {
	if err := tx.Delete(&queuedMail{}, "recipient = ?", address).Error; err != nil {
		return fmt.Errorf("discard queued mail: %w", err)
	}
	return nil
}

// ClaimDue returns the IDs of the messages to hand to the task queue, and postpones them by RedispatchInterval.
func (o *Outbox) ClaimDue(ctx context.Context) ([]uuid.UUID, error) {
	now := o.clock.Now()
	var mailIDs []uuid.UUID
	err := o.db.WithContext(ctx).Raw(`
		UPDATE queued_mails SET dispatch_at = ?
		WHERE id IN (SELECT id FROM queued_mails WHERE dispatch_at <= ? FOR UPDATE SKIP LOCKED)
		RETURNING id`, now.Add(RedispatchInterval), now).Scan(&mailIDs).Error
	if err != nil {
		return nil, fmt.Errorf("claim due mail: %w", err)
	}
	return mailIDs, nil
}

// GetQueueName returns a task queue name that replicas share and other installations do not.
func (o *Outbox) GetQueueName(ctx context.Context) (string, error) {
	var installationID string
	err := o.db.WithContext(ctx).Raw(`
		INSERT INTO installation DEFAULT VALUES
		ON CONFLICT (is_singleton) DO UPDATE SET id = installation.id
		RETURNING id`).Scan(&installationID).Error
	if err != nil {
		return "", fmt.Errorf("get installation ID: %w", err)
	}
	return "kilopost-mail-" + installationID, nil
}
