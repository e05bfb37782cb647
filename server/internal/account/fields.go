package account

import (
	"regexp"
	"strings"
	"unicode"

	"github.com/google/uuid"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/mail"
	"kilopost/server/internal/usertext"
)

// phonePattern matches 5 to 17 digits with the separators that people type: "+49 (0)30 / 123-456".
var phonePattern = regexp.MustCompile(`^\(?\+?([ ()./-]*\d){5,17}\)?$`)

// buildUser validates the fields that every new user has, and returns an active user without a password.
func buildUser(role apitypes.Role, rawEmail, rawName string, language *apitypes.Language) (user, error) {
	email, err := mail.NormalizeAddress(rawEmail)
	if err != nil {
		return user{}, err
	}
	displayName, err := normalizeDisplayName(rawName)
	if err != nil {
		return user{}, err
	}
	if language == nil {
		language = new(apitypes.LanguageEn)
	}
	return user{
		ID: uuid.New(), Role: role, State: apitypes.UserStateActive, Email: email, DisplayName: displayName,
		Language: *language,
	}, nil
}

func normalizeDisplayName(rawName string) (string, error) {
	return usertext.TrimRequired(usertext.CollapseWhitespace(rawName), "/displayName")
}

// normalizePhone keeps the grouping of rawPhone, and returns nil for a missing or blank number.
func normalizePhone(rawPhone *string) (*string, error) {
	if rawPhone == nil {
		return nil, nil
	}
	phone := usertext.CollapseWhitespace(strings.Map(normalizePhoneCharacter, *rawPhone))
	if phone == "" {
		return nil, nil
	}
	if !phonePattern.MatchString(phone) {
		return nil, apperror.New(apitypes.ErrorCodePhoneInvalid, "phone %q is not a number of 5 to 17 digits", *rawPhone).
			WithField("/phone")
	}
	return &phone, nil
}

// normalizePhoneCharacter handles the direction marks and non-breaking hyphens of a number pasted from contacts.
func normalizePhoneCharacter(character rune) rune {
	switch {
	case unicode.Is(unicode.Cf, character):
		return -1
	case unicode.Is(unicode.Pd, character):
		return '-'
	default:
		return character
	}
}
