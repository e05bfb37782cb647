package photo

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/draw"
	"image/jpeg"
	_ "image/png" // Registers the PNG decoder.
	"net/http"
	"slices"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.
	"golang.org/x/sync/semaphore"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
)

// MaxFileBytes is the size limit of an upload.
const MaxFileBytes = 5 << 20

const (
	maxPixelCount      = 25_000_000
	maxInputEdgePixels = 16_384
	// maxJPEGScanCount bounds decoding time, since each scan of a progressive JPEG visits every pixel.
	maxJPEGScanCount     = 256
	maxConcurrentDecodes = 4

	fullEdgePixels      = 1600
	thumbnailEdgePixels = 480
	jpegQuality         = 80
)

var (
	acceptedContentTypes = []string{"image/jpeg", "image/png", "image/webp"}
	jpegScanMarker       = []byte{0xFF, 0xDA}
)

// transcoder turns uploads into upright JPEG files without metadata.
type transcoder struct {
	// pixelBudget bounds the memory of all concurrent decodes.
	pixelBudget *semaphore.Weighted
}

func newTranscoder() transcoder {
	return transcoder{pixelBudget: semaphore.NewWeighted(maxPixelCount)}
}

func (t transcoder) createVariants(ctx context.Context, upload []byte) (map[Variant][]byte, error) {
	pixelCount, err := validateUpload(upload)
	if err != nil {
		return nil, err
	}
	weight := max(pixelCount, maxPixelCount/maxConcurrentDecodes)
	if err := t.pixelBudget.Acquire(ctx, weight); err != nil {
		return nil, fmt.Errorf("wait to decode %d pixels: %w", pixelCount, err)
	}
	defer t.pixelBudget.Release(weight)

	decoded, err := imaging.Decode(bytes.NewReader(upload), imaging.AutoOrientation(true))
	if err != nil {
		return nil, newNotImageError("file cannot be decoded: %v", err)
	}
	full := imaging.Fit(decoded, fullEdgePixels, fullEdgePixels, imaging.CatmullRom)
	thumbnail := imaging.Fit(full, thumbnailEdgePixels, thumbnailEdgePixels, imaging.Linear)

	files := map[Variant][]byte{}
	for variant, resized := range map[Variant]image.Image{VariantFull: full, VariantThumbnail: thumbnail} {
		if files[variant], err = encodeJPEG(resized); err != nil {
			return nil, err
		}
	}
	return files, nil
}

// validateUpload applies every limit without decoding pixels.
func validateUpload(upload []byte) (pixelCount int64, err error) {
	if len(upload) > MaxFileBytes {
		return 0, apperror.New(apitypes.ErrorCodePhotoTooLarge,
			"file has %d bytes; the maximum is %d", len(upload), MaxFileBytes).WithField("file")
	}
	if contentType := http.DetectContentType(upload); !slices.Contains(acceptedContentTypes, contentType) {
		return 0, newNotImageError("file content is %s; expected one of %v", contentType, acceptedContentTypes)
	}
	header, format, err := image.DecodeConfig(bytes.NewReader(upload))
	if err != nil {
		return 0, newNotImageError("file header cannot be decoded: %v", err)
	}
	pixelCount = int64(header.Width) * int64(header.Height)
	switch {
	case pixelCount == 0:
		return 0, newNotImageError("image has %d x %d pixels", header.Width, header.Height)
	case pixelCount > maxPixelCount || max(header.Width, header.Height) > maxInputEdgePixels:
		return 0, apperror.New(apitypes.ErrorCodePhotoTooManyPixels,
			"image has %d x %d pixels; the maximum is %d in total and %d on an edge",
			header.Width, header.Height, maxPixelCount, maxInputEdgePixels).WithField("file")
	case format == "jpeg" && bytes.Count(upload, jpegScanMarker) > maxJPEGScanCount:
		return 0, newNotImageError("JPEG has more than %d scans", maxJPEGScanCount)
	default:
		return pixelCount, nil
	}
}

// encodeJPEG draws source over white, because transparent pixels would otherwise turn black.
func encodeJPEG(source image.Image) ([]byte, error) {
	bounds := source.Bounds()
	opaque := image.NewRGBA(bounds)
	draw.Draw(opaque, bounds, image.White, image.Point{}, draw.Src)
	draw.Draw(opaque, bounds, source, bounds.Min, draw.Over)

	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, opaque, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode JPEG of size %v: %w", bounds.Size(), err)
	}
	return encoded.Bytes(), nil
}

func newNotImageError(format string, args ...any) error {
	return apperror.New(apitypes.ErrorCodePhotoNotImage, format, args...).WithField("file")
}
