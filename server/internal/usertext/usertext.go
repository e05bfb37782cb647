// Package usertext normalizes text that users type or paste.
package usertext

import (
	"strings"
	"unicode"

	"kilopost/server/internal/apperror"
)

// TrimOptional removes surrounding white space, and returns nil when nothing remains.
func TrimOptional(text *string) *string {
	if text == nil || strings.TrimSpace(*text) == "" {
		return nil
	}
	return new(strings.TrimSpace(*text))
}

// TrimRequired removes surrounding white space, and refuses a blank value of the JSON pointer field.
func TrimRequired(text, field string) (string, error) {
	trimmed := strings.TrimSpace(text)
	if trimmed == "" {
		return "", apperror.NewInvalidField(field, "is blank")
	}
	return trimmed, nil
}

// CollapseWhitespace trims text, and replaces each run of white space or line breaks with one space.
func CollapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

// RemoveSeparators removes the spaces and hyphens of a code, including the typographic dashes, no-break spaces and
// invisible marks that mail and messaging apps add.
func RemoveSeparators(code string) string {
	isSeparator := func(character rune) bool { return unicode.In(character, unicode.White_Space, unicode.Pd, unicode.Cf) }
	return strings.Join(strings.FieldsFunc(code, isSeparator), "")
}
