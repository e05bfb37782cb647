package report

import (
	"fmt"
	"regexp"
	"strings"
	"sync"
	"unicode"

	"codeberg.org/go-fonts/liberation/liberationsansregular"
	"golang.org/x/image/font/sfnt"
	"golang.org/x/text/unicode/norm"
)

const (
	missingGlyphSymbol = '□'
	noBreakSpace       = '\u00a0'
	// capHeightRatio is the height of a capital letter relative to the font size.
	capHeightRatio = 0.69
)

// wordPattern matches the text up to the next position at which a line may break.
var wordPattern = regexp.MustCompile(`[^ ][^ -]*-? *`)

// span is text in one style.
type span struct {
	text  string
	style textStyle
}

var loadFont = sync.OnceValue(func() *sfnt.Font {
	font, err := sfnt.Parse(liberationsansregular.TTF)
	if err != nil {
		panic(fmt.Errorf("parse embedded font: %w", err))
	}
	return font
})

// normalizeText composes accents and replaces what the font lacks, such as emoji, which fpdf cannot encode.
func normalizeText(text string) string {
	var buffer sfnt.Buffer
	return strings.Map(func(character rune) rune {
		switch {
		case character == '\n', character == noBreakSpace:
			return character
		case unicode.IsSpace(character):
			return ' '
		case unicode.In(character, unicode.Cc, unicode.Cf, unicode.Variation_Selector):
			return -1
		}
		if glyphIndex, err := loadFont().GlyphIndex(&buffer, character); err != nil || glyphIndex == 0 {
			return missingGlyphSymbol
		}
		return character
	}, norm.NFC.String(text))
}

func (d *document) setTextStyle(style textStyle) {
	weight := ""
	if style.isBold {
		weight = "B"
	}
	d.SetFont(fontFamily, weight, style.sizePt)
	// fpdf prints with the fill color if it equals the text color, but does not notice that ClipEnd restores it.
	d.SetFillColor(style.color.toRGB())
	d.SetTextColor(style.color.toRGB())
}

func (d *document) measureText(line span) float64 {
	d.setTextStyle(line.style)
	return d.GetStringWidth(normalizeText(line.text))
}

// drawText draws one line that starts at x and is vertically centered on centerY.
func (d *document) drawText(line span, x, centerY float64) {
	d.setTextStyle(line.style)
	d.Text(x, centerY+d.PointConvert(line.style.sizePt)*capHeightRatio/2, normalizeText(line.text))
}

func (d *document) drawCenteredText(line span, centerX, centerY float64) {
	d.drawText(line, centerX-d.measureText(line)/2, centerY)
}

func (d *document) drawRightAlignedText(line span, centerY float64) {
	d.drawText(line, contentRight-d.measureText(line), centerY)
}

// wrapText breaks each paragraph into lines of at most width. An empty paragraph has no lines.
func (d *document) wrapText(paragraphs []span, width float64) []span {
	var lines []span
	for _, paragraph := range paragraphs {
		d.setTextStyle(paragraph.style)
		for sourceLine := range strings.Lines(normalizeText(paragraph.text)) {
			for _, text := range d.breakLine(strings.TrimSpace(sourceLine), width) {
				lines = append(lines, span{strings.TrimSpace(text), paragraph.style})
			}
		}
	}
	return lines
}

// breakLine breaks after spaces and hyphens. fpdf's SplitText ignores hyphens, so it only splits overlong words.
func (d *document) breakLine(text string, width float64) []string {
	lines := []string{""}
	for _, word := range wordPattern.FindAllString(text, -1) {
		last := &lines[len(lines)-1]
		switch {
		case d.GetStringWidth(strings.TrimSpace(*last+word)) <= width:
			*last += word
		case *last == "":
			lines = d.splitWord(word, width)
		default:
			lines = append(lines, d.splitWord(word, width)...)
		}
	}
	return lines
}

// splitWord keeps the trailing spaces of word, which SplitText drops at the end of a full line.
func (d *document) splitWord(word string, width float64) []string {
	trimmed := strings.TrimRight(word, " ")
	parts := d.SplitText(trimmed, width)
	parts[len(parts)-1] += word[len(trimmed):]
	return parts
}

// drawLines draws lines downward from topY, and returns their height.
func (d *document) drawLines(lines []span, x, topY float64) float64 {
	for index, line := range lines {
		d.drawText(line, x, topY+(float64(index)+0.5)*lineHeight)
	}
	return float64(len(lines)) * lineHeight
}

// drawParagraph draws a short paragraph across the page at the cursor.
func (d *document) drawParagraph(paragraph span) {
	lines := d.wrapText([]span{paragraph}, contentWidth)
	d.reserveHeight(float64(len(lines)) * lineHeight)
	d.cursorY += d.drawLines(lines, pageMargin, d.cursorY)
}
