package report

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestEscapeSpreadsheetText(t *testing.T) {
	expectedByText := map[string]string{
		"=1+1":           "'=1+1",
		" =1+1":          " '=1+1",
		"+48 600":        "'+48 600",
		"-2+3":           "'-2+3",
		"@SUM(A1)":       "'@SUM(A1)",
		"Load;=1+1":      "Load;'=1+1",
		"001234":         "'001234",
		"12E345":         "'12E345",
		"3/4":            "'3/4",
		"1-KLM-204":      "1-KLM-204",
		"Frozen, -18 °C": "Frozen, -18 °C",
		"":               "",
	}
	for text, expected := range expectedByText {
		assert.Equal(t, expected, escapeSpreadsheetText(text))
	}
}
