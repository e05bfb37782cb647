package report

import (
	"slices"
	"strconv"

	"github.com/paulmach/orb"

	"kilopost/server/internal/apitypes"
)

const (
	mapHeight    = 88.0
	legendHeight = 7.0
	markerRadius = 2.6
	mapCredit    = "Natural Earth · GeoNames (CC BY 4.0)"
)

// lineLayer is a set of lines with one style and one legend entry.
type lineLayer struct {
	labelID     string
	color       color
	width       float64
	dashPattern []float64
	lines       []orb.LineString
}

func (r *tripReport) drawMap() {
	layers := r.buildLineLayers()
	var positions orb.MultiPoint
	for _, stop := range r.stops {
		positions = append(positions, orb.Point{stop.Lon, stop.Lat})
	}
	for _, layer := range layers {
		positions = append(positions, slices.Concat(layer.lines...)...)
	}
	if len(positions) == 0 {
		return
	}

	r.cursorY += cardGap
	r.reserveHeight(mapHeight + legendHeight)
	frame := orb.Bound{Min: orb.Point{pageMargin, r.cursorY}, Max: orb.Point{contentRight, r.cursorY + mapHeight}}
	r.ClipRoundedRect(pageMargin, r.cursorY, contentWidth, mapHeight, cornerRadius, false)
	r.drawMapContent(fitViewport(positions.Bound(), frame), layers)
	r.ClipEnd()
	r.cursorY += mapHeight
	r.drawLegend(layers)
}

// buildLineLayers returns the layers that have lines, from bottom to top.
func (r *tripReport) buildLineLayers() []lineLayer {
	planned := lineLayer{labelID: "map.planned", color: colorInfo, width: 0.4}
	gaps := lineLayer{labelID: "map.gap", color: colorBrand, width: 0.7, dashPattern: []float64{0.5, 1.3}}
	driven := lineLayer{labelID: "map.driven", color: colorBrand, width: 1}
	if len(r.routeLine) > 0 {
		planned.lines = []orb.LineString{r.routeLine}
	}
	for _, segment := range r.track {
		if segment.IsGap {
			gaps.lines = append(gaps.lines, convertToLine(segment))
		} else {
			driven.lines = append(driven.lines, convertToLine(segment))
		}
	}
	return slices.DeleteFunc([]lineLayer{planned, gaps, driven}, func(layer lineLayer) bool { return len(layer.lines) == 0 })
}

func (r *tripReport) drawMapContent(view viewport, layers []lineLayer) {
	r.drawCountries(view)
	layout := labelLayout{frame: view.frame.Pad(-1)}
	for _, layer := range layers {
		for _, line := range layer.lines {
			points := view.projectLine(line)
			r.drawLayerLine(layer, points)
			layout.lines = append(layout.lines, points)
		}
	}
	layout.occupied = append(r.drawStopMarkers(view, r.stops), r.drawScaleBar(view).Pad(1))
	r.drawCities(view, layout)
}

func (d *document) drawLayerLine(layer lineLayer, points orb.LineString) {
	d.setStroke(layer.color, layer.width)
	d.SetDashPattern(layer.dashPattern, 0)
	d.tracePath(points)
	d.DrawPath("D")
	d.SetDashPattern(nil, 0)
}

func (d *document) tracePath(points orb.LineString) {
	d.MoveTo(points[0].X(), points[0].Y())
	for _, point := range points {
		d.LineTo(point.X(), point.Y())
	}
}

// drawStopMarkers numbers the stops as the table does, and returns the areas that they cover.
func (d *document) drawStopMarkers(view viewport, stops []apitypes.Point) []orb.Bound {
	areas := make([]orb.Bound, len(stops))
	for index, stop := range stops {
		center := view.projectPosition(orb.Point{stop.Lon, stop.Lat})
		d.fillCircle(center.X(), center.Y(), markerRadius+0.4, colorSurface)
		d.fillCircle(center.X(), center.Y(), markerRadius, colorOnBrand)
		d.drawCenteredText(span{strconv.Itoa(index + 1), styleLabel.withColor(colorSurface)}, center.X(), center.Y())
		areas[index] = center.Bound().Pad(markerRadius)
	}
	return areas
}

func (r *tripReport) drawLegend(layers []lineLayer) {
	const sampleWidth, labelGap, entryGap = 6.0, 2.0, 6.0
	x, centerY := pageMargin+1, r.cursorY+legendHeight/2
	for _, layer := range slices.Backward(layers) {
		label := span{r.getLabel(layer.labelID), styleCaption}
		r.drawLayerLine(layer, orb.LineString{{x, centerY}, {x + sampleWidth, centerY}})
		r.drawText(label, x+sampleWidth+labelGap, centerY)
		x += sampleWidth + labelGap + r.measureText(label) + entryGap
	}
	r.drawRightAlignedText(span{mapCredit, styleCaption}, centerY)
	r.cursorY += legendHeight
}
