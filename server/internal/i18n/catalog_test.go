package i18n_test

import (
	"fmt"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/i18n"
)

func buildLocaleFiles(polishContent string) fstest.MapFS {
	files := fstest.MapFS{}
	for _, language := range i18n.Languages {
		files[fmt.Sprintf("locales/%s.json", language)] = &fstest.MapFile{Data: []byte(`{"photos": "photos"}`)}
	}
	files["locales/pl.json"].Data = []byte(polishContent)
	return files
}

func TestPluralFormFollowsTheLanguagesRules(t *testing.T) {
	translator := i18n.MustLoadCatalog(buildLocaleFiles(
		`{"photos": {"one": "{{.Count}} zdjęcie", "few": "{{.Count}} zdjęcia", "many": "{{.Count}} zdjęć"}}`,
	)).NewTranslator(apitypes.LanguagePl)

	for count, expected := range map[int]string{1: "1 zdjęcie", 12: "12 zdjęć", 22: "22 zdjęcia"} {
		assert.Equal(t, expected, translator.TranslatePlural("photos", count, nil))
	}
}

func TestLoadingFailsWhenALocaleLacksAMessage(t *testing.T) {
	assert.PanicsWithError(t, `message "photos" exists only in locales [en de es uk]`, func() {
		i18n.MustLoadCatalog(buildLocaleFiles(`{}`))
	})
}
