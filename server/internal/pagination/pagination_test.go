package pagination_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/pagination"
)

func TestCursorHoldsTheKeyOfThePagesLastRow(t *testing.T) {
	rows, cursor := pagination.SplitPage([]string{"a", "b", "c"}, 2, strings.ToUpper)

	key, err := pagination.DecodeCursor[string](cursor)
	require.NoError(t, err)
	assert.Equal(t, []string{"a", "b"}, rows)
	assert.Equal(t, new("B"), key)
}

func TestFullLastPageHasNoCursor(t *testing.T) {
	_, cursor := pagination.SplitPage([]string{"a", "b"}, 2, strings.ToUpper)

	assert.Nil(t, cursor)
}

func TestEmptyPageIsNotNil(t *testing.T) {
	rows, _ := pagination.SplitPage(nil, 2, strings.ToUpper)

	assert.Equal(t, []string{}, rows)
}

func TestMalformedCursorIsAnInvalidRequest(t *testing.T) {
	for _, cursor := range []string{"not base64", pagination.EncodeCursor("not a number")} {
		_, err := pagination.DecodeCursor[int](&cursor)

		assert.True(t, apperror.HasCode(err, apitypes.ErrorCodeInvalidRequest), "cursor %q", cursor)
	}
}
