// Package mail queues translated messages in PostgreSQL and sends them over SMTP.
package mail

import (
	"embed"
	netmail "net/mail"
	"strings"
	"time"
	"unicode"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/i18n"
)

const (
	maxAddressBytes = 254
	// defaultLifetime is how long sending is retried for a message whose content does not expire.
	defaultLifetime = 72 * time.Hour
)

//go:embed locales/*.json
var localeFiles embed.FS

var catalog = i18n.MustLoadCatalog(localeFiles)

// Recipient is a normalized address with the language of its reader.
type Recipient struct {
	Address  string
	Language apitypes.Language
}

// Message is a template with its parameters. It is rendered when it is sent.
type Message struct {
	recipient Recipient
	template  string
	params    i18n.Params
	lifetime  time.Duration
}

// NewWelcomeMessage greets a driver who has registered. It has no parameters, because anyone can cause it to be
// sent to any address.
func NewWelcomeMessage(recipient Recipient) Message {
	return Message{recipient, "welcome", i18n.Params{}, defaultLifetime}
}

// NewPasswordResetMessage carries a reset code that expires after lifetime.
func NewPasswordResetMessage(recipient Recipient, code string, lifetime time.Duration) Message {
	return Message{recipient, "passwordReset", i18n.Params{"Code": code, "Minutes": lifetime.Minutes()}, lifetime}
}

// NewInvitationMessage carries an operator's invitation link, which expires after lifetime.
func NewInvitationMessage(recipient Recipient, inviterName, link string, lifetime time.Duration) Message {
	params := i18n.Params{"InviterName": inviterName, "Link": link, "Hours": lifetime.Hours()}
	return Message{recipient, "invitation", params, lifetime}
}

// NewDeliveryCodeMessage gives a driver the code of a delivery.
func NewDeliveryCodeMessage(recipient Recipient, title, code string) Message {
	return Message{recipient, "deliveryCode", i18n.Params{"Title": title, "Code": code}, defaultLifetime}
}

// NewDriverJoinedMessage tells an operator that a driver has joined their delivery.
func NewDriverJoinedMessage(recipient Recipient, driverName, title, code string) Message {
	params := i18n.Params{"DriverName": driverName, "Title": title, "Code": code}
	return Message{recipient, "driverJoined", params, defaultLifetime}
}

// NormalizeAddress trims and lowers rawAddress. It fails with email_invalid unless that gives one bare address.
func NormalizeAddress(rawAddress string) (string, error) {
	address := strings.ToLower(strings.TrimFunc(rawAddress, isInvisible))
	parsed, err := netmail.ParseAddress(address)
	if err != nil || parsed.Address != address || len(address) > maxAddressBytes {
		return "", apperror.New(apitypes.ErrorCodeEmailInvalid, "email %q is not an address", rawAddress).
			WithField("/email")
	}
	return address, nil
}

// isInvisible also matches the zero-width and direction marks that surround text pasted from a contact list.
func isInvisible(character rune) bool {
	return unicode.IsSpace(character) || unicode.Is(unicode.Cf, character)
}
