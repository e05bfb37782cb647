package mail

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"strconv"

	"github.com/google/uuid"
	gomail "github.com/wneessen/go-mail"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kilopost/server/internal/usertext"
)

const minPermanentReplyCode = 500

// Sender sends the outbox's messages over SMTP.
type Sender struct {
	outbox  *Outbox
	smtpURL *url.URL
	from    string
	logger  *slog.Logger
}

// NewSender returns a sender for an smtp:// or smtps:// URL. from is the From header.
func NewSender(outbox *Outbox, rawSMTPURL, from string, logger *slog.Logger) (*Sender, error) {
	smtpURL, err := url.Parse(rawSMTPURL)
	if err != nil {
		// The parser's error quotes the URL with its password.
		return nil, errors.New("SMTP_URL is not a URL")
	}
	return &Sender{outbox: outbox, smtpURL: smtpURL, from: from, logger: logger}, nil
}

// Send sends and deletes one message. The row stays locked during the transfer, so that a duplicate task sends
// nothing. After an error the message is still queued.
func (s *Sender) Send(ctx context.Context, mailID uuid.UUID) error {
	// Cancellation must not roll back the deletion of a message that the SMTP server has accepted.
	return s.outbox.db.WithContext(context.WithoutCancel(ctx)).Transaction(func(tx *gorm.DB) error {
		var queued queuedMail
		result := tx.Clauses(clause.Returning{}).Delete(&queued, "id = ?", mailID)
		if result.Error != nil {
			return fmt.Errorf("dequeue mail %s: %w", mailID, result.Error)
		}
		if result.RowsAffected == 0 {
			return nil
		}
		if queued.ExpiresAt.Before(s.outbox.clock.Now()) {
			s.logger.Warn("mail expired unsent", "mailId", mailID, "template", queued.Template)
			return nil
		}
		err := s.transferMail(ctx, queued)
		if isRecipientRejection(err) {
			s.logger.Warn("SMTP server rejected the recipient", "mailId", mailID, "error", err)
			return nil
		}
		return err
	})
}

func (s *Sender) transferMail(ctx context.Context, queued queuedMail) error {
	translator := catalog.NewTranslator(queued.Language)
	subject := translator.Translate(queued.Template+".subject", queued.Params)

	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := errors.Join(message.From(s.from), message.To(queued.Recipient)); err != nil {
		return fmt.Errorf("set addresses of mail %s: %w", queued.ID, err)
	}
	message.Subject(usertext.CollapseWhitespace(subject))
	message.SetBodyString(gomail.TypeTextPlain, translator.Translate(queued.Template+".body", queued.Params))

	client, err := gomail.NewClient(s.smtpURL.Hostname(), buildClientOptions(s.smtpURL)...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	// A failure after delivery, such as on QUIT, must not cause a second copy.
	if err := client.DialAndSendWithContext(ctx, message); err != nil && !message.IsDelivered() {
		return fmt.Errorf("send mail %s: %w", queued.ID, err)
	}
	return nil
}

// buildClientOptions makes STARTTLS mandatory when smtpURL has credentials, so that they never travel unencrypted.
func buildClientOptions(smtpURL *url.URL) []gomail.Option {
	options := []gomail.Option{gomail.WithTLSPolicy(gomail.TLSOpportunistic)}
	if password, hasPassword := smtpURL.User.Password(); hasPassword {
		options = []gomail.Option{
			gomail.WithTLSPolicy(gomail.TLSMandatory),
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(smtpURL.User.Username()),
			gomail.WithPassword(password),
		}
	}
	if smtpURL.Scheme == "smtps" {
		options = append(options, gomail.WithSSLPort(false))
	}
	if port, err := strconv.Atoi(smtpURL.Port()); err == nil {
		options = append(options, gomail.WithPort(port))
	}
	return options
}

func isRecipientRejection(err error) bool {
	sendErr, ok := errors.AsType[*gomail.SendError](err)
	return ok && sendErr.Reason == gomail.ErrSMTPRcptTo && sendErr.ErrorCode() >= minPermanentReplyCode
}
