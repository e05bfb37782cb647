package report

import (
	"bytes"
	"time"

	"kilopost/server/internal/i18n"
)

const (
	missingValue  = "–"
	textSeparator = " · "
)

// tripReport lays out one trip.
type tripReport struct {
	*document
	*formatter
	*trip

	photos    photoList
	createdAt time.Time
}

func renderTripReport(content *trip, photos PhotoReader, locale Locale, now time.Time) ([]byte, error) {
	report := newTripReport(content, locale, now)
	report.setMetadata()
	report.drawSummary()
	report.drawMap()
	report.drawTable(report.buildStopTable())
	report.drawTable(report.buildCrossingTable())
	report.drawTable(report.buildStatusTable())
	report.drawGaps()
	report.drawTable(report.buildChecklistTable())
	if err := report.drawPhotos(photos); err != nil {
		return nil, err
	}
	for page := 1; page <= report.PageCount(); page++ {
		report.SetPage(page)
		report.drawPageHeader()
		report.drawPageFooter(page)
	}

	var output bytes.Buffer
	err := report.Output(&output)
	return output.Bytes(), err
}

func newTripReport(content *trip, locale Locale, now time.Time) *tripReport {
	format := newFormatter(locale)
	return &tripReport{
		document: newDocument(), formatter: format, trip: content, photos: collectPhotos(content, format), createdAt: now,
	}
}

func (r *tripReport) setMetadata() {
	r.SetTitle(r.getLabel("report.title")+" "+r.header.Code, true)
	r.SetCreator(productName, false)
	r.SetLang(string(r.Language))
	r.SetCreationDate(r.createdAt)
	r.SetModificationDate(r.createdAt)
}

func (r *tripReport) drawPageHeader() {
	const topY, markSize = 12.0, 9.0
	r.drawBrandMark(pageMargin, topY, markSize)
	r.drawText(span{productName, styleFigure}, pageMargin+markSize+3, topY+markSize/2)
	r.drawRightAlignedText(span{r.getLabel("report.title"), styleStrong}, topY+(markSize-lineHeight)/2)
	r.drawRightAlignedText(span{r.header.Code, styleSecondary}, topY+(markSize+lineHeight)/2)
	r.drawRule(topY + markSize + 4)
}

func (r *tripReport) drawPageFooter(page int) {
	const centerY = contentBottom + 9
	origin := r.Translate("report.origin", i18n.Params{"CreatedAt": r.formatDateTime(r.createdAt), "TimeZone": r.Location.String()})
	pageNumber := r.Translate("report.page", i18n.Params{"Page": page, "PageCount": r.PageCount()})
	r.drawText(span{origin, styleCaption}, pageMargin, centerY)
	r.drawRightAlignedText(span{pageNumber, styleCaption}, centerY)
}

func (r *tripReport) buildTimeCell(instant *time.Time) cell {
	if instant == nil {
		return cell{{missingValue, styleSecondary}}
	}
	return cell{{r.formatTime(*instant), styleBody}, {r.formatDate(*instant), styleSecondary}}
}
