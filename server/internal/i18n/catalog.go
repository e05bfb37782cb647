// Package i18n translates the text that the server produces: mail and reports.
package i18n

import (
	"fmt"
	"io/fs"
	"maps"
	"slices"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"

	"kilopost/server/internal/apitypes"
)

// Languages lists every language of the product.
var Languages = []apitypes.Language{
	apitypes.LanguageEn, apitypes.LanguageDe, apitypes.LanguagePl, apitypes.LanguageEs, apitypes.LanguageUk,
}

// Params holds the values of a message's {{.Name}} placeholders.
type Params map[string]any

// Catalog holds one package's messages in every language.
type Catalog struct {
	bundle *goi18n.Bundle
}

// MustLoadCatalog reads locales/<language>.json from embedded files. It panics when a file is malformed or
// lacks a message that another has, so that every test of the embedding package fails.
func MustLoadCatalog(files fs.FS) *Catalog {
	bundle := goi18n.NewBundle(language.English)
	languagesByMessageID := map[string][]apitypes.Language{}
	for _, code := range Languages {
		file, err := bundle.LoadMessageFileFS(files, fmt.Sprintf("locales/%s.json", code))
		if err != nil {
			panic(fmt.Errorf("load locale %s: %w", code, err))
		}
		for _, message := range file.Messages {
			languagesByMessageID[message.ID] = append(languagesByMessageID[message.ID], code)
		}
	}
	for messageID, codes := range languagesByMessageID {
		if !slices.Equal(codes, Languages) {
			panic(fmt.Errorf("message %q exists only in locales %v", messageID, codes))
		}
	}
	return &Catalog{bundle: bundle}
}

// Translator renders a catalog's messages in one language. An unknown message ID panics.
type Translator struct {
	localizer *goi18n.Localizer
}

// NewTranslator returns the translator for the language code.
func (c *Catalog) NewTranslator(code apitypes.Language) Translator {
	return Translator{localizer: goi18n.NewLocalizer(c.bundle, string(code))}
}

// Translate renders a message. params can be nil.
func (t Translator) Translate(messageID string, params Params) string {
	return t.localizer.MustLocalize(&goi18n.LocalizeConfig{MessageID: messageID, TemplateData: params})
}

// TranslatePlural renders the plural form for count, which the message reads as {{.Count}}.
func (t Translator) TranslatePlural(messageID string, count int, params Params) string {
	templateData := Params{"Count": count}
	maps.Copy(templateData, params)
	return t.localizer.MustLocalize(&goi18n.LocalizeConfig{
		MessageID: messageID, PluralCount: count, TemplateData: templateData,
	})
}
