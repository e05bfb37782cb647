package report

import (
	"bytes"
	"fmt"
	"slices"

	"codeberg.org/go-pdf/fpdf"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/i18n"
	"kilopost/server/internal/usertext"
)

const (
	photosPerRow   = 2
	photoGap       = 6.0
	photoWidth     = (contentWidth - photoGap) / photosPerRow
	minPhotoHeight = 30.0
	// maxPhotoHeight fits two rows of portrait photos on a page.
	maxPhotoHeight = 100.0
	captionGap     = 2.0
)

var jpegOptions = fpdf.ImageOptions{ImageType: "jpg"}

// photoTile is a photo scaled to its column. width is 0 when the photo's file is missing.
type photoTile struct {
	url           string
	width, height float64
	captionLines  []span
}

// formatPhotoNumber returns the name by which tables refer to a photo, or an empty string if it is omitted.
func (r *tripReport) formatPhotoNumber(url string) string {
	index := slices.IndexFunc(r.photos.entries, func(entry photoEntry) bool { return entry.url == url })
	if index < 0 {
		return ""
	}
	return r.Translate("photos.number", i18n.Params{"Number": index + 1})
}

func (r *tripReport) drawPhotos(reader PhotoReader) error {
	tiles := make([]photoTile, len(r.photos.entries))
	for index, entry := range r.photos.entries {
		var err error
		if tiles[index], err = r.loadTile(reader, entry); err != nil {
			return err
		}
	}
	for index, row := range slices.Collect(slices.Chunk(tiles, photosPerRow)) {
		frameHeight, rowHeight := measureTileRow(row)
		if index == 0 {
			r.drawHeading(r.getLabel("photos.heading"), rowHeight)
		}
		r.reserveHeight(rowHeight)
		for columnIndex, tile := range row {
			r.drawTile(tile, pageMargin+float64(columnIndex)*(photoWidth+photoGap), frameHeight)
		}
		r.cursorY += rowHeight + photoGap
	}
	if r.photos.omittedCount > 0 {
		r.drawParagraph(span{r.TranslatePlural("photos.omitted", r.photos.omittedCount, nil), styleBody})
	}
	return nil
}

func (r *tripReport) loadTile(reader PhotoReader, entry photoEntry) (photoTile, error) {
	tile := photoTile{url: entry.url, captionLines: r.wrapCaption(entry)}
	data, err := reader.ReadByURL(entry.url)
	if apperror.HasCode(err, apitypes.ErrorCodeNotFound) {
		return tile, nil
	}
	if err != nil {
		return tile, err
	}
	image := r.RegisterImageOptionsReader(entry.url, jpegOptions, bytes.NewReader(data))
	if r.Err() {
		return tile, fmt.Errorf("embed photo %s: %w", entry.url, r.Error())
	}
	scale := min(photoWidth/image.Width(), maxPhotoHeight/image.Height())
	tile.width, tile.height = image.Width()*scale, image.Height()*scale
	return tile, nil
}

func (r *tripReport) wrapCaption(entry photoEntry) []span {
	reference := r.formatPhotoNumber(entry.url)
	if entry.takenAt != nil {
		reference += textSeparator + r.formatDateTime(*entry.takenAt)
	}
	// A caption cannot break across pages, so line breaks in a checklist label are ignored.
	caption := usertext.CollapseWhitespace(entry.caption)
	return r.wrapText([]span{{caption, styleStrong}, {reference, styleSecondary}}, photoWidth)
}

func measureTileRow(row []photoTile) (frameHeight, rowHeight float64) {
	var captionLineCount int
	for _, tile := range row {
		frameHeight = max(frameHeight, tile.height, minPhotoHeight)
		captionLineCount = max(captionLineCount, len(tile.captionLines))
	}
	return frameHeight, frameHeight + captionGap + float64(captionLineCount)*lineHeight
}

func (r *tripReport) drawTile(tile photoTile, x, frameHeight float64) {
	centerX, centerY := x+photoWidth/2, r.cursorY+frameHeight/2
	r.fillRoundedRect(x, r.cursorY, photoWidth, frameHeight, cornerRadius/2, colorBackground)
	if tile.width == 0 {
		r.drawCenteredText(span{r.getLabel("photos.missing"), styleSecondary}, centerX, centerY)
	} else {
		r.ClipRoundedRect(x, r.cursorY, photoWidth, frameHeight, cornerRadius/2, false)
		r.ImageOptions(tile.url, centerX-tile.width/2, centerY-tile.height/2, tile.width, tile.height, false, jpegOptions, 0, "")
		r.ClipEnd()
	}
	r.drawLines(tile.captionLines, x, r.cursorY+frameHeight+captionGap)
}
