package apitest

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net/mail"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/config"
)

// ReceivedMail is a decoded message.
type ReceivedMail struct {
	Recipient string
	Header    mail.Header
	Subject   string
	Body      string
}

// SMTPServer is a real SMTP server on loopback that keeps what it receives.
type SMTPServer struct {
	URL string

	mutex          sync.Mutex
	received       []ReceivedMail
	rejectionCodes []int
}

// NewSMTPServer starts a server that stops with the test.
func NewSMTPServer(t testing.TB) *SMTPServer {
	t.Helper()
	listener := ListenOnLoopback(t)
	inbox := &SMTPServer{URL: "smtp://" + listener.Addr().String()}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{inbox: inbox}, nil
	}))
	go func() { assert.NoError(t, server.Serve(listener)) }()
	t.Cleanup(func() { assert.NoError(t, server.Close()) })
	return inbox
}

// Configure is the NewServer option that sends mail to this server.
func (s *SMTPServer) Configure(settings *config.Config) {
	settings.SMTPURL = s.URL
}

// RejectNextRecipient answers one RCPT command with replyCode.
func (s *SMTPServer) RejectNextRecipient(replyCode int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.rejectionCodes = append(s.rejectionCodes, replyCode)
}

// ListMail returns the received messages that WaitForMail has not returned.
func (s *SMTPServer) ListMail() []ReceivedMail {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.received)
}

// WaitForMail removes and returns the first message to address whose subject contains subjectPart.
func (s *SMTPServer) WaitForMail(t testing.TB, address, subjectPart string) ReceivedMail {
	t.Helper()
	var found ReceivedMail
	require.Eventually(t, func() bool {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		index := slices.IndexFunc(s.received, func(received ReceivedMail) bool {
			return received.Recipient == address && strings.Contains(received.Subject, subjectPart)
		})
		if index < 0 {
			return false
		}
		found = s.received[index]
		s.received = slices.Delete(s.received, index, index+1)
		return true
	}, WaitTimeout, PollInterval, "no mail to %s with %q in its subject", address, subjectPart)
	return found
}

type smtpSession struct {
	inbox     *SMTPServer
	recipient string
}

func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.inbox.mutex.Lock()
	defer s.inbox.mutex.Unlock()
	if codes := s.inbox.rejectionCodes; len(codes) > 0 {
		s.inbox.rejectionCodes = codes[1:]
		return &smtp.SMTPError{Code: codes[0], Message: "recipient rejected"}
	}
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(data io.Reader) error {
	message, err := mail.ReadMessage(data)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	s.inbox.mutex.Lock()
	defer s.inbox.mutex.Unlock()
	s.inbox.received = append(s.inbox.received, ReceivedMail{s.recipient, message.Header, subject, string(body)})
	return nil
}
