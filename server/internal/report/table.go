package report

const (
	cellPaddingX = 2.5
	cellPaddingY = 1.8
	headerHeight = 7.0
	// maxUnbrokenLineCount is the height up to which a row moves to the next page as a whole.
	maxUnbrokenLineCount = 8
)

type column struct {
	title string
	// widthRatio is the column's share of contentWidth.
	widthRatio float64
}

// cell is a sequence of paragraphs, or of lines once it is wrapped.
type cell []span

type table struct {
	heading string
	columns []column
	rows    [][]cell
}

// drawTable draws nothing for a table without rows. The column titles repeat on each page.
func (d *document) drawTable(content table) {
	for index, row := range content.rows {
		cells, lineCount := d.wrapRow(content.columns, row)
		if index == 0 {
			d.drawHeading(content.heading, headerHeight+calculateUnbrokenHeight(lineCount))
			d.drawColumnTitles(content.columns)
		}
		d.drawRow(content.columns, cells, lineCount)
	}
}

func (d *document) wrapRow(columns []column, row []cell) (cells []cell, lineCount int) {
	for index, paragraphs := range row {
		lines := d.wrapText(paragraphs, columns[index].widthRatio*contentWidth-2*cellPaddingX)
		cells = append(cells, lines)
		lineCount = max(lineCount, len(lines))
	}
	return cells, lineCount
}

func calculateUnbrokenHeight(lineCount int) float64 {
	return float64(min(lineCount, maxUnbrokenLineCount))*lineHeight + 2*cellPaddingY
}

func (d *document) drawColumnTitles(columns []column) {
	d.fillRoundedRect(pageMargin, d.cursorY, contentWidth, headerHeight, cornerRadius/2, colorBackground)
	x := pageMargin + cellPaddingX
	for _, column := range columns {
		d.drawText(span{column.title, styleLabel}, x, d.cursorY+headerHeight/2)
		x += column.widthRatio * contentWidth
	}
	d.cursorY += headerHeight
}

// drawRow draws cell by cell, so that text copied from the PDF keeps its order.
func (d *document) drawRow(columns []column, cells []cell, lineCount int) {
	for startLine := 0; startLine < lineCount; {
		if d.reserveHeight(calculateUnbrokenHeight(lineCount - startLine)) {
			d.drawColumnTitles(columns)
		}
		fittingLineCount := max(int((contentBottom-d.cursorY-2*cellPaddingY)/lineHeight), 1)
		endLine := min(startLine+fittingLineCount, lineCount)
		x := pageMargin + cellPaddingX
		for index, lines := range cells {
			d.drawLines(lines[min(startLine, len(lines)):min(endLine, len(lines))], x, d.cursorY+cellPaddingY)
			x += columns[index].widthRatio * contentWidth
		}
		d.cursorY += float64(endLine-startLine)*lineHeight + 2*cellPaddingY
		startLine = endLine
	}
	d.drawRule(d.cursorY)
}
