package mail_test

import (
	"log/slog"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kilopost/server/internal/apitest"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/database/databasetest"
	"kilopost/server/internal/i18n"
	"kilopost/server/internal/mail"
)

var recipient = mail.Recipient{Address: "jan@example.com", Language: apitypes.LanguageEn}

type senderFixture struct {
	db     *gorm.DB
	clock  *clockwork.FakeClock
	outbox *mail.Outbox
	inbox  *apitest.SMTPServer
}

func newSenderFixture(t *testing.T) senderFixture {
	t.Helper()
	clock := clockwork.NewFakeClock()
	db := databasetest.Open(t, clock)
	return senderFixture{db: db, clock: clock, outbox: mail.NewOutbox(db, clock, true), inbox: apitest.NewSMTPServer(t)}
}

func (f senderFixture) mustClaimDue(t *testing.T) []uuid.UUID {
	t.Helper()
	mailIDs, err := f.outbox.ClaimDue(t.Context())
	require.NoError(t, err)
	return mailIDs
}

func (f senderFixture) mustEnqueue(t *testing.T, message mail.Message) uuid.UUID {
	t.Helper()
	require.NoError(t, f.outbox.Enqueue(f.db, message))
	mailIDs := f.mustClaimDue(t)
	require.Len(t, mailIDs, 1)
	return mailIDs[0]
}

func (f senderFixture) sendMail(t *testing.T, mailID uuid.UUID) error {
	t.Helper()
	sender, err := mail.NewSender(f.outbox, f.inbox.URL, "kilopost@example.com", slog.New(slog.DiscardHandler))
	if err != nil {
		return err
	}
	return sender.Send(t.Context(), mailID)
}

func (f senderFixture) mustDeliver(t *testing.T, message mail.Message) apitest.ReceivedMail {
	t.Helper()
	require.NoError(t, f.sendMail(t, f.mustEnqueue(t, message)))
	return f.inbox.WaitForMail(t, recipient.Address, "")
}

func TestEveryMessageHasItsParametersInEveryLanguage(t *testing.T) {
	t.Parallel()
	fixture := newSenderFixture(t)

	var subjects []string
	for _, language := range i18n.Languages {
		reader := mail.Recipient{Address: recipient.Address, Language: language}
		for expectedPattern, message := range map[string]mail.Message{
			"Kilopost":                       mail.NewWelcomeMessage(reader),
			"01234567.* 30 ":                 mail.NewPasswordResetMessage(reader, "01234567", 30*time.Minute),
			"Олена.*https://link.* 72 ":      mail.NewInvitationMessage(reader, "Олена", "https://link", 72*time.Hour),
			"Łódź.*kilopost://join/K7M2PX4Q": mail.NewDeliveryCodeMessage(reader, "Łódź", "K7M2PX4Q"),
			"Jürgen.*Łódź.*K7M2PX4Q":         mail.NewDriverJoinedMessage(reader, "Jürgen", "Łódź", "K7M2PX4Q"),
		} {
			received := fixture.mustDeliver(t, message)

			assert.Regexp(t, "(?s)"+expectedPattern, received.Body)
			assert.NotContains(t, received.Subject+received.Body, "<no value>")
			assert.NotContains(t, subjects, received.Subject, "subject is untranslated")
			subjects = append(subjects, received.Subject)
		}
	}
}

func TestTitleStaysTextInTheSubject(t *testing.T) {
	t.Parallel()
	message := mail.NewDeliveryCodeMessage(recipient, "{{.Code}}\r\nBcc: other@example.com", "K7M2PX4Q")

	received := newSenderFixture(t).mustDeliver(t, message)

	assert.Equal(t, "Your delivery code: {{.Code}} Bcc: other@example.com", received.Subject)
	assert.NotContains(t, received.Header, "Bcc")
}

func TestDuplicateTasksSendOneMessage(t *testing.T) {
	t.Parallel()
	fixture := newSenderFixture(t)
	mailID := fixture.mustEnqueue(t, mail.NewWelcomeMessage(recipient))

	var tasks sync.WaitGroup
	for range 3 {
		tasks.Go(func() { assert.NoError(t, fixture.sendMail(t, mailID)) })
	}
	tasks.Wait()

	assert.Len(t, fixture.inbox.ListMail(), 1)
}

func TestMessageStaysQueuedAfterATemporaryRejection(t *testing.T) {
	t.Parallel()
	fixture := newSenderFixture(t)
	mailID := fixture.mustEnqueue(t, mail.NewWelcomeMessage(recipient))
	fixture.inbox.RejectNextRecipient(451)

	require.Error(t, fixture.sendMail(t, mailID))

	fixture.clock.Advance(mail.RedispatchInterval)
	assert.Equal(t, []uuid.UUID{mailID}, fixture.mustClaimDue(t))
}

func TestMessageIsDiscardedAfterAPermanentRejection(t *testing.T) {
	t.Parallel()
	fixture := newSenderFixture(t)
	mailID := fixture.mustEnqueue(t, mail.NewWelcomeMessage(recipient))
	fixture.inbox.RejectNextRecipient(550)

	require.NoError(t, fixture.sendMail(t, mailID))

	fixture.clock.Advance(mail.RedispatchInterval)
	assert.Empty(t, fixture.mustClaimDue(t))
}

func TestExpiredResetCodeIsNotSent(t *testing.T) {
	t.Parallel()
	fixture := newSenderFixture(t)
	mailID := fixture.mustEnqueue(t, mail.NewPasswordResetMessage(recipient, "01234567", time.Minute))
	fixture.clock.Advance(2 * time.Minute)

	require.NoError(t, fixture.sendMail(t, mailID))

	assert.Empty(t, fixture.inbox.ListMail())
}

func TestCredentialsAreNotSentWithoutTLS(t *testing.T) {
	t.Parallel()
	fixture := newSenderFixture(t)
	fixture.inbox.URL = strings.Replace(fixture.inbox.URL, "//", "//user:password@", 1)

	err := fixture.sendMail(t, fixture.mustEnqueue(t, mail.NewWelcomeMessage(recipient)))

	assert.ErrorContains(t, err, "STARTTLS")
}
