package report

import (
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/clip"

	"kilopost/server/internal/routepoint"
)

const (
	maxCityLabelCount = 22
	cityLabelSpacing  = 4.0
	maxScaleBarWidth  = 30.0
)

func (d *document) drawCountries(view viewport) {
	d.fillRoundedRect(view.frame.Min.X(), view.frame.Min.Y(), contentWidth, mapHeight, cornerRadius, colorMapWater)
	d.SetFillColor(colorMapLand.toRGB())
	d.setStroke(colorMapBorder, 0.15)
	// The margin keeps the edges that clipping adds outside the frame.
	visible := view.calculateVisibleBound()
	clipBound := visible.Pad((visible.Right() - visible.Left()) / 100)
	for _, ring := range routepoint.ListOutlines(clipBound) {
		if points := view.projectLine(orb.LineString(clip.Ring(clipBound, ring))); len(points) > 3 {
			d.tracePath(points)
			d.DrawPath("FD")
		}
	}
}

// drawCities labels the largest cities for which layout has a free area.
func (d *document) drawCities(view viewport, layout labelLayout) {
	markers, labelCount := slices.Clone(layout.occupied), 0
	for _, city := range routepoint.ListCities(view.calculateVisibleBound()) {
		label, center := span{city.Name, styleCaption}, view.projectPosition(city.Point())
		area, found := layout.findLabelArea(center, d.measureText(label))
		if !found {
			continue
		}
		if !slices.ContainsFunc(markers, center.Bound().Intersects) {
			d.fillCircle(center.X(), center.Y(), 0.5, colorTextSecondary)
		}
		d.drawMapLabel(label, area.Center().X(), area.Center().Y())
		layout.occupied = append(layout.occupied, area.Extend(center).Pad(cityLabelSpacing))
		if labelCount++; labelCount == maxCityLabelCount {
			return
		}
	}
}

// labelLayout holds the frame of the map and what a label must not cover, in page coordinates.
type labelLayout struct {
	frame    orb.Bound
	occupied []orb.Bound
	lines    orb.MultiLineString
}

// findLabelArea tries the four sides of center, and then above and below a stop's marker there.
func (l labelLayout) findLabelArea(center orb.Point, width float64) (area orb.Bound, found bool) {
	const halfHeight = 1.3
	sideOffset := width/2 + 2.5
	for _, offset := range []orb.Point{{0, -2.4}, {0, 2.4}, {sideOffset, 0}, {-sideOffset, 0}, {0, -5}, {0, 5}} {
		x, y := center.X()+offset.X(), center.Y()+offset.Y()
		area = orb.Bound{Min: orb.Point{x - width/2, y - halfHeight}, Max: orb.Point{x + width/2, y + halfHeight}}
		if l.isFree(area) {
			return area, true
		}
	}
	return area, false
}

func (l labelLayout) isFree(area orb.Bound) bool {
	const halfLineWidth = 0.5
	return l.frame.Contains(area.Min) && l.frame.Contains(area.Max) && !slices.ContainsFunc(l.occupied, area.Intersects) &&
		len(clip.MultiLineString(area.Pad(halfLineWidth), l.lines)) == 0
}

// drawMapLabel outlines the text in the land color, so that it is legible over lines.
func (d *document) drawMapLabel(label span, centerX, centerY float64) {
	const fillMode, strokeMode = 0, 1
	d.setStroke(colorMapLand, 0.7)
	d.SetTextRenderingMode(strokeMode)
	d.drawCenteredText(label, centerX, centerY)
	d.SetTextRenderingMode(fillMode)
	d.drawCenteredText(label, centerX, centerY)
}

// drawScaleBar returns the area that the bar and its label cover.
func (r *tripReport) drawScaleBar(view viewport) orb.Bound {
	kmPerMillimeter := view.calculateKmPerMillimeter()
	lengthKm := roundDownToScaleStep(maxScaleBarWidth*kmPerMillimeter/r.getKmPerUnit()) * r.getKmPerUnit()
	leftX, y := view.frame.Min.X()+4, view.frame.Max.Y()-4
	rightX := leftX + lengthKm/kmPerMillimeter
	r.setStroke(colorTextSecondary, 0.25)
	r.tracePath(orb.LineString{{leftX, y - 1.2}, {leftX, y}, {rightX, y}, {rightX, y - 1.2}})
	r.DrawPath("D")
	r.drawMapLabel(span{r.formatDistance(lengthKm), styleCaption}, (leftX+rightX)/2, y-2)
	return orb.Bound{Min: orb.Point{leftX, y - lineHeight}, Max: orb.Point{rightX, y}}
}

// roundDownToScaleStep returns 1, 2 or 5 times a power of ten.
func roundDownToScaleStep(value float64) float64 {
	magnitude := math.Pow(10, math.Floor(math.Log10(value)))
	for _, factor := range []float64{5, 2} {
		if factor*magnitude <= value {
			return factor * magnitude
		}
	}
	return magnitude
}
