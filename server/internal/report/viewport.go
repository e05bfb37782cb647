package report

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/paulmach/orb/project"
	"github.com/paulmach/orb/simplify"

	"kilopost/server/internal/geo"
)

const (
	viewportPadding = 12.0
	// minViewportSpanM keeps the scale finite for a single position.
	minViewportSpanM = 2_000
	// simplifyTolerance is the distance below which two vertices look like one.
	simplifyTolerance = 0.2
)

// viewport maps positions to a frame on the page, in the Mercator projection.
type viewport struct {
	frame          orb.Bound
	mercatorCenter orb.Point
	// scale is the length on the page of one Mercator meter.
	scale float64
}

// fitViewport centers the positions within content in frame.
func fitViewport(content, frame orb.Bound) viewport {
	mercator := project.Bound(content, project.WGS84.ToMercator)
	inner := frame.Pad(-viewportPadding)
	return viewport{
		frame:          frame,
		mercatorCenter: mercator.Center(),
		scale: min(
			(inner.Right()-inner.Left())/max(mercator.Right()-mercator.Left(), minViewportSpanM),
			(inner.Top()-inner.Bottom())/max(mercator.Top()-mercator.Bottom(), minViewportSpanM),
		),
	}
}

func (v viewport) projectPosition(position orb.Point) orb.Point {
	mercator, center := project.WGS84.ToMercator(position), v.frame.Center()
	return orb.Point{
		center.X() + (mercator.X()-v.mercatorCenter.X())*v.scale,
		center.Y() - (mercator.Y()-v.mercatorCenter.Y())*v.scale,
	}
}

func (v viewport) unprojectPoint(point orb.Point) orb.Point {
	center := v.frame.Center()
	return project.Mercator.ToWGS84(orb.Point{
		v.mercatorCenter.X() + (point.X()-center.X())/v.scale,
		v.mercatorCenter.Y() - (point.Y()-center.Y())/v.scale,
	})
}

// projectLine returns a simplified copy of line in page coordinates.
func (v viewport) projectLine(line orb.LineString) orb.LineString {
	return simplify.Radial(planar.Distance, simplifyTolerance).LineString(project.LineString(line.Clone(), v.projectPosition))
}

// calculateVisibleBound returns the positions that the frame shows.
func (v viewport) calculateVisibleBound() orb.Bound {
	return orb.MultiPoint{v.unprojectPoint(v.frame.Min), v.unprojectPoint(v.frame.Max)}.Bound()
}

// calculateKmPerMillimeter returns the scale at the center of the frame.
func (v viewport) calculateKmPerMillimeter() float64 {
	centerLat := project.Mercator.ToWGS84(v.mercatorCenter).Lat()
	return math.Cos(centerLat*math.Pi/180) / v.scale / geo.MetersPerKilometer
}
