package report

import (
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitypes"
)

func TestChecklistItemRefersToItsPhoto(t *testing.T) {
	content := createTrip()
	content.checklist = []apitypes.ChecklistItem{{Label: "Seal", Done: true, DoneAt: &tripStart, PhotoURL: new("seal")}}

	text := renderText(t, content, fakePhotoReader{"seal": encodeNoiseJPEG(t, 40, 30, 0)}, englishLocale)

	assert.Contains(t, text, "|Seal|Photo 1|")
	assert.Contains(t, text, "|Checklist · Seal|Photo 1 · 4 Jan 2027, 06:00 UTC|")
}

func TestMissingPhotoFileIsReplacedByANotice(t *testing.T) {
	content := createTrip()
	content.photoMessages = createPhotoMessages(2)

	text := renderText(t, content, fakePhotoReader{"0": encodeNoiseJPEG(t, 40, 30, 0)}, englishLocale)

	assert.Equal(t, 1, strings.Count(text, "This photo is no longer available"))
}

func TestOldestPhotosBeyondTheLimitAreOmittedAndCounted(t *testing.T) {
	content := createTrip()
	content.photoMessages = createPhotoMessages(maxPhotoCount + 2)

	text := renderText(t, content, nil, englishLocale)

	assert.Contains(t, text, "Photo 1 · 4 Jan 2027, 06:02 UTC")
	assert.Contains(t, text, "2 earlier photos are not included")
}

func BenchmarkRenderTripReportWith30Photos(b *testing.B) {
	content, photos := createTrip(), fakePhotoReader{}
	content.photoMessages = createPhotoMessages(30)
	for index := range byte(30) {
		photos[strconv.Itoa(int(index))] = encodeNoiseJPEG(b, 1200, 1600, index)
	}
	for b.Loop() {
		_, err := renderTripReport(content, photos, englishLocale, tripStart)
		require.NoError(b, err)
	}
}
