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
	cityLabelSpacing  = 1.5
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

// drawCities labels the largest cities whose labels fit the frame and overlap neither each other nor occupied.
func (d *document) drawCities(view viewport, occupied []orb.Bound) {
	labelCount := 0
	for _, city := range routepoint.ListCities(view.calculateVisibleBound()) {
		label, center := span{city.Name, styleCaption}, view.projectPosition(city.Point())
		halfWidth := d.measureText(label) / 2
		area := orb.Bound{
			Min: orb.Point{center.X() - halfWidth, center.Y() - 3.5},
			Max: orb.Point{center.X() + halfWidth, center.Y()},
		}.Pad(cityLabelSpacing)
		if !view.frame.Contains(area.Min) || !view.frame.Contains(area.Max) || slices.ContainsFunc(occupied, area.Intersects) {
			continue
		}
		d.fillCircle(center.X(), center.Y(), 0.5, colorTextSecondary)
		d.drawCenteredText(label, center.X(), center.Y()-2.4)
		occupied = append(occupied, area)
		if labelCount++; labelCount == maxCityLabelCount {
			return
		}
	}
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
	r.drawCenteredText(span{r.formatDistance(lengthKm), styleCaption}, (leftX+rightX)/2, y-2)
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
