package delivery

import (
	"context"
	"crypto/rand"
	"regexp"
	"strings"

	"github.com/google/uuid"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/mail"
	"kilopost/server/internal/usertext"
)

const generatedCodeLength = 8

var (
	codePattern = regexp.MustCompile(`^[A-Z0-9]{6,12}$`)
	// These letters are confused with 8, 1, 0, 5, V and 2.
	lookalikePattern = regexp.MustCompile(`[BILOSUZ]`)
)

// EmailCode queues a message with a delivery's code.
func (s *Service) EmailCode(ctx context.Context, deliveryID uuid.UUID, email string, language apitypes.Language) error {
	db := s.db.WithContext(ctx)
	row, err := loadDelivery(db, deliveryID)
	if err != nil {
		return err
	}
	if err := row.requireOpen(); err != nil {
		return err
	}
	address, err := mail.NormalizeAddress(email)
	if err != nil {
		return err
	}
	if err := s.outbox.RequireEnabled(); err != nil {
		return err
	}
	recipient := mail.Recipient{Address: address, Language: language}
	return s.outbox.Enqueue(db, mail.NewDeliveryCodeMessage(recipient, row.Title, row.Code))
}

func normalizeCode(code string) string {
	return strings.ToUpper(usertext.RemoveSeparators(code))
}

// resolveCode returns the normalized form of the operator's own code, or a generated code when input is blank.
func resolveCode(input *string) (string, error) {
	if usertext.TrimOptional(input) == nil {
		return generateCode(), nil
	}
	code := normalizeCode(*input)
	if !codePattern.MatchString(code) {
		return "", apperror.New(apitypes.ErrorCodeCodeInvalid, "code %q is not 6 to 12 letters and digits", *input).
			WithField("/code")
	}
	return code, nil
}

func generateCode() string {
	var code strings.Builder
	for code.Len() < generatedCodeLength {
		code.WriteString(lookalikePattern.ReplaceAllString(rand.Text(), ""))
	}
	return code.String()[:generatedCodeLength]
}
