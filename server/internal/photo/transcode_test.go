package photo

import (
	"bytes"
	"encoding/base64"
	"encoding/binary"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
)

const losslessWebPPixel = "UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA=="

// clockwiseEXIFSegment is an APP1 segment with the one tag Orientation = 6: rotate 90° clockwise for display.
const clockwiseEXIFSegment = "\xFF\xE1\x00\x22Exif\x00\x00MM\x00\x2A\x00\x00\x00\x08" +
	"\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"

// encodeImage returns an image whose left half is white and whose right half is transparent, or black in a JPEG.
func encodeImage(t testing.TB, format imaging.Format, width, height int) []byte {
	t.Helper()
	source := image.NewRGBA(image.Rect(0, 0, width, height))
	draw.Draw(source, image.Rect(0, 0, width/2, height), image.White, image.Point{}, draw.Src)
	var encoded bytes.Buffer
	require.NoError(t, imaging.Encode(&encoded, source, format))
	return encoded.Bytes()
}

func encodeRotatedJPEG(t testing.TB) []byte {
	t.Helper()
	return slices.Insert(encodeImage(t, imaging.JPEG, 64, 32), 2, []byte(clockwiseEXIFSegment)...)
}

// encodeJPEGHeader returns a small file whose frame header declares width and height.
func encodeJPEGHeader(t testing.TB, width, height uint16) []byte {
	t.Helper()
	file := encodeImage(t, imaging.JPEG, 8, 8)
	_, frameHeader, _ := bytes.Cut(file, []byte{0xFF, 0xC0})
	binary.BigEndian.PutUint16(frameHeader[3:], height)
	binary.BigEndian.PutUint16(frameHeader[5:], width)
	return file
}

func decodeWebPSample(t testing.TB) []byte {
	t.Helper()
	file, err := base64.StdEncoding.DecodeString(losslessWebPPixel)
	require.NoError(t, err)
	return file
}

func mustTranscode(t testing.TB, upload []byte) map[Variant][]byte {
	t.Helper()
	files, err := newTranscoder().createVariants(t.Context(), upload)
	require.NoError(t, err)
	return files
}

func mustDecodeJPEG(t testing.TB, file []byte) image.Image {
	t.Helper()
	decoded, err := jpeg.Decode(bytes.NewReader(file))
	require.NoError(t, err)
	return decoded
}

func TestLargePhotoIsScaledToBothSizes(t *testing.T) {
	files := mustTranscode(t, encodeImage(t, imaging.JPEG, 2000, 1500))

	assert.Equal(t, image.Pt(1600, 1200), mustDecodeJPEG(t, files[VariantFull]).Bounds().Size())
	assert.Equal(t, image.Pt(480, 360), mustDecodeJPEG(t, files[VariantThumbnail]).Bounds().Size())
}

func TestSmallWebPIsConvertedWithoutUpscaling(t *testing.T) {
	files := mustTranscode(t, decodeWebPSample(t))

	assert.Equal(t, image.Pt(1, 1), mustDecodeJPEG(t, files[VariantFull]).Bounds().Size())
}

func TestEXIFOrientationIsApplied(t *testing.T) {
	full := mustDecodeJPEG(t, mustTranscode(t, encodeRotatedJPEG(t))[VariantFull])

	assert.Equal(t, image.Pt(32, 64), full.Bounds().Size())
	assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(full.At(31, 0)))
	assert.Equal(t, color.Gray{Y: 0}, color.GrayModel.Convert(full.At(0, 63)))
}

func TestMetadataIsRemoved(t *testing.T) {
	for _, file := range mustTranscode(t, encodeRotatedJPEG(t)) {
		assert.NotContains(t, string(file), "Exif")
	}
}

func TestTransparencyBecomesWhite(t *testing.T) {
	full := mustDecodeJPEG(t, mustTranscode(t, encodeImage(t, imaging.PNG, 64, 32))[VariantFull])

	assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(full.At(63, 0)))
}

func TestInvalidUploadIsRefusedWithItsCause(t *testing.T) {
	validJPEG := encodeImage(t, imaging.JPEG, 256, 256)
	for name, testCase := range map[string]struct {
		upload       []byte
		expectedCode apitypes.ErrorCode
	}{
		"empty file":       {nil, apitypes.ErrorCodePhotoNotImage},
		"SVG":              {[]byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`), apitypes.ErrorCodePhotoNotImage},
		"TIFF":             {encodeImage(t, imaging.TIFF, 8, 8), apitypes.ErrorCodePhotoNotImage},
		"truncated JPEG":   {validJPEG[:len(validJPEG)/2], apitypes.ErrorCodePhotoNotImage},
		"too many scans":   {slices.Concat(validJPEG, bytes.Repeat(jpegScanMarker, 300)), apitypes.ErrorCodePhotoNotImage},
		"too many bytes":   {slices.Concat(validJPEG, make([]byte, MaxFileBytes)), apitypes.ErrorCodePhotoTooLarge},
		"too many pixels":  {encodeJPEGHeader(t, 5001, 5000), apitypes.ErrorCodePhotoTooManyPixels},
		"too long an edge": {encodeJPEGHeader(t, 60_000, 8), apitypes.ErrorCodePhotoTooManyPixels},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := newTranscoder().createVariants(t.Context(), testCase.upload)

			assert.Equal(t, testCase.expectedCode, apperror.ToDetails(err).Code)
		})
	}
}

func FuzzUploadGivesAJPEGOrAClientError(f *testing.F) {
	f.Add(encodeRotatedJPEG(f))
	f.Add(encodeImage(f, imaging.PNG, 8, 8))
	f.Add(decodeWebPSample(f))

	f.Fuzz(func(t *testing.T, upload []byte) {
		files, err := newTranscoder().createVariants(t.Context(), upload)
		if err != nil {
			require.Less(t, apperror.ToDetails(err).Status, 500, err)
			return
		}
		size := mustDecodeJPEG(t, files[VariantFull]).Bounds().Size()
		require.Positive(t, min(size.X, size.Y))
		require.LessOrEqual(t, max(size.X, size.Y), fullEdgePixels)
	})
}

func BenchmarkTranscodePhoneUpload(b *testing.B) {
	upload := encodeImage(b, imaging.JPEG, 1600, 1200)
	for b.Loop() {
		mustTranscode(b, upload)
	}
}
