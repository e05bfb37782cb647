package report

import (
	"bytes"

	"codeberg.org/go-fonts/liberation/liberationsansbold"
	"codeberg.org/go-fonts/liberation/liberationsansregular"
	"codeberg.org/go-pdf/fpdf"
)

const (
	fontFamily = "LiberationSans"
	ruleWidth  = 0.2
)

// document is a PDF that is filled from top to bottom.
type document struct {
	*fpdf.Fpdf

	// cursorY is the top of the next block on the current page.
	cursorY float64
}

func newDocument() *document {
	pdf := fpdf.New("P", "mm", "A4", "")
	// fpdf writes into the font data, so concurrent reports must not share it.
	pdf.AddUTF8FontFromBytes(fontFamily, "", bytes.Clone(liberationsansregular.TTF))
	pdf.AddUTF8FontFromBytes(fontFamily, "B", bytes.Clone(liberationsansbold.TTF))
	pdf.SetAutoPageBreak(false, 0)
	pdf.SetCellMargin(0)
	pdf.SetLineCapStyle("round")
	pdf.SetLineJoinStyle("round")
	pdf.AddPage()
	return &document{Fpdf: pdf, cursorY: contentTop}
}

// reserveHeight starts a new page unless height fits on the current one, and reports whether it did.
func (d *document) reserveHeight(height float64) bool {
	if d.cursorY+height <= contentBottom {
		return false
	}
	d.AddPage()
	d.cursorY = contentTop
	return true
}

func (d *document) setStroke(strokeColor color, width float64) {
	d.SetDrawColor(strokeColor.toRGB())
	d.SetLineWidth(width)
}

func (d *document) drawRule(y float64) {
	d.setStroke(colorBorder, ruleWidth)
	d.Line(pageMargin, y, contentRight, y)
}

func (d *document) fillRoundedRect(x, y, width, height, radius float64, fillColor color) {
	d.SetFillColor(fillColor.toRGB())
	d.RoundedRect(x, y, width, height, radius, "1234", "F")
}

func (d *document) fillCircle(x, y, radius float64, fillColor color) {
	d.SetFillColor(fillColor.toRGB())
	d.Circle(x, y, radius, "F")
}

// drawHeading keeps the heading on one page with the first followingHeight of its section.
func (d *document) drawHeading(text string, followingHeight float64) {
	const headingHeight = 8
	d.cursorY += sectionGap
	d.reserveHeight(headingHeight + followingHeight)
	d.drawText(span{text, styleHeading}, pageMargin, d.cursorY+2.5)
	d.cursorY += headingHeight
}

// drawBrandMark draws the 48-unit shapes of common/presentation/brand-mark.ts.
func (d *document) drawBrandMark(x, y, size float64) {
	d.TransformBegin()
	defer d.TransformEnd()
	d.TransformTranslate(x, y)
	d.TransformScaleXY(100*size/48, 0, 0)
	d.fillRoundedRect(0, 0, 48, 48, 14, colorBrand)
	d.SetFillColor(colorOnBrand.toRGB())
	d.RoundedRectExt(14, 10, 20, 28, 10, 10, 1.5, 1.5, "F")
	d.SetFillColor(colorBrand.toRGB())
	d.Polygon([]fpdf.PointType{{X: 24, Y: 18.5}, {X: 29.5, Y: 31}, {X: 24, Y: 28}, {X: 18.5, Y: 31}}, "F")
}
