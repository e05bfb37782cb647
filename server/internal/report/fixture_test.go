package report

import (
	"bytes"
	"compress/zlib"
	"image"
	"image/jpeg"
	"io"
	"math/rand/v2"
	"regexp"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
)

var (
	tripStart     = time.Date(2027, 1, 4, 6, 0, 0, 0, time.UTC)
	englishLocale = Locale{Language: apitypes.LanguageEn, Location: time.UTC, Units: apitypes.UnitsKm}

	streamPattern   = regexp.MustCompile(`(?s)FlateDecode[^>]*>>\nstream\n(.*?)\nendstream`)
	textPattern     = regexp.MustCompile(`(?s)BT (\S+) (\S+) Td \((.*?)\) Tj ET`)
	stringUnescaper = strings.NewReplacer(`\\`, `\`, `\(`, "(", `\)`, ")", `\r`, "\r")
)

// fakePhotoReader maps URLs to JPEG data.
type fakePhotoReader map[string][]byte

func (r fakePhotoReader) ReadByURL(url string) ([]byte, error) {
	if data, exists := r[url]; exists {
		return data, nil
	}
	return nil, apperror.New(apitypes.ErrorCodeNotFound, "photo %s does not exist", url)
}

func addMinutes(minuteCount int) *time.Time {
	return new(tripStart.Add(time.Duration(minuteCount) * time.Minute))
}

// createTrip returns a delivery that was unloaded 10 hours after tripStart.
func createTrip() *trip {
	return &trip{
		header: apitypes.DeliveryHeader{
			Code: "WAW7K4M9", Title: "Poznań → Berlin", Status: apitypes.DeliveryStatusUnloaded,
			StartedAt: &tripStart, EndedAt: addMinutes(600), DistanceKm: 1196.44,
		},
		track: []apitypes.TrackSegment{
			{Coordinates: [][]float64{{16.9, 52.35}, {13.3, 52.3}}, StartedAt: tripStart, EndedAt: *addMinutes(600)},
		},
	}
}

func createStop(name string) apitypes.Point {
	return apitypes.Point{Name: name, Type: apitypes.PointTypeTask, State: apitypes.PointStateDone, Lon: 13.3, Lat: 52.3}
}

func createStatusChange(status apitypes.DeliveryStatus) apitypes.StatusChange {
	return apitypes.StatusChange{To: status, By: apitypes.ActorDriver, Outcome: apitypes.StatusOutcomeApplied, OccurredAt: tripStart}
}

// createPhotoMessages returns messages a minute apart, whose image URLs are their indexes.
func createPhotoMessages(count int) []apitypes.ChatMessage {
	messages := make([]apitypes.ChatMessage, count)
	for index := range messages {
		messages[index] = apitypes.ChatMessage{
			SenderRole: apitypes.RoleDriver, ImageURL: new(strconv.Itoa(index)), OccurredAt: *addMinutes(index),
		}
	}
	return messages
}

func encodeNoiseJPEG(t testing.TB, width, height int, seed byte) []byte {
	t.Helper()
	picture := image.NewGray(image.Rect(0, 0, width, height))
	_, err := rand.NewChaCha8([32]byte{seed}).Read(picture.Pix)
	require.NoError(t, err)
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, picture, &jpeg.Options{Quality: 20}))
	return encoded.Bytes()
}

type renderedLine struct {
	text string
	// bottomOffsetPt is the distance from the lower edge of the page.
	bottomOffsetPt float64
}

// renderLines renders a report and reads its lines of text back from the PDF's content streams.
func renderLines(t *testing.T, content *trip, photos fakePhotoReader, locale Locale) []renderedLine {
	t.Helper()
	pdf, err := renderTripReport(content, photos, locale, tripStart)
	require.NoError(t, err)
	var lines []renderedLine
	for _, stream := range streamPattern.FindAllSubmatch(pdf, -1) {
		reader, err := zlib.NewReader(bytes.NewReader(stream[1]))
		require.NoError(t, err)
		operators, err := io.ReadAll(reader)
		require.NoError(t, err)
		for _, match := range textPattern.FindAllStringSubmatch(string(operators), -1) {
			bottomOffsetPt, err := strconv.ParseFloat(match[2], 64)
			require.NoError(t, err)
			text, err := unicode.UTF16(unicode.BigEndian, unicode.IgnoreBOM).NewDecoder().String(stringUnescaper.Replace(match[3]))
			require.NoError(t, err)
			lines = append(lines, renderedLine{text: text, bottomOffsetPt: bottomOffsetPt})
		}
	}
	return lines
}

// renderText returns the report's lines in drawing order, each followed by "|".
func renderText(t *testing.T, content *trip, photos fakePhotoReader, locale Locale) string {
	t.Helper()
	var text strings.Builder
	for _, line := range renderLines(t, content, photos, locale) {
		text.WriteString(line.text + "|")
	}
	return text.String()
}
