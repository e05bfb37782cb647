package report

import "kilopost/server/internal/apitypes"

const productName = "Kilopost"

// color is 0xRRGGBB.
type color int

// The light tokens of theme.config.js.
const (
	colorBrand         color = 0xFF6A00
	colorOnBrand       color = 0x111315
	colorBackground    color = 0xF6F6F7
	colorSurface       color = 0xFFFFFF
	colorBorder        color = 0xDFE2E6
	colorText          color = 0x1A1A1A
	colorTextSecondary color = 0x565E6B
	colorSuccess       color = 0x137036
	colorWarning       color = 0x92500A
	colorDanger        color = 0xB91C1C
	colorInfo          color = 0x1D4ED8
	colorAccent        color = 0x6D28D9
	colorMapLand       color = 0xECEEE8
	colorMapWater      color = 0xCBDCEA
	colorMapBorder     color = 0x9AA1AA
)

var statusColors = map[apitypes.DeliveryStatus]color{
	apitypes.DeliveryStatusAssigned:       colorTextSecondary,
	apitypes.DeliveryStatusChecklistDone:  colorTextSecondary,
	apitypes.DeliveryStatusInTransit:      colorSuccess,
	apitypes.DeliveryStatusStopped:        colorInfo,
	apitypes.DeliveryStatusDelayed:        colorWarning,
	apitypes.DeliveryStatusProblem:        colorDanger,
	apitypes.DeliveryStatusBorderCrossing: colorAccent,
	apitypes.DeliveryStatusUnloaded:       colorSuccess,
}

func (c color) toRGB() (red, green, blue int) {
	return int(c) >> 16, int(c) >> 8 & 0xFF, int(c) & 0xFF
}

// An A4 page. Every length in this package is in millimeters unless its name has another unit.
const (
	pageMargin    = 16.0
	contentWidth  = 210 - 2*pageMargin
	contentRight  = pageMargin + contentWidth
	contentTop    = 31.0
	contentBottom = 277.0
	cornerRadius  = 3.0
	sectionGap    = 8.0
	lineHeight    = 4.2
)

type textStyle struct {
	sizePt float64
	isBold bool
	color  color
}

var (
	styleTitle     = textStyle{sizePt: 21, isBold: true, color: colorText}
	styleFigure    = textStyle{sizePt: 13, isBold: true, color: colorText}
	styleHeading   = textStyle{sizePt: 12, isBold: true, color: colorText}
	styleStrong    = textStyle{sizePt: 9, isBold: true, color: colorText}
	styleBody      = textStyle{sizePt: 9, color: colorText}
	styleSecondary = textStyle{sizePt: 8, color: colorTextSecondary}
	styleLabel     = textStyle{sizePt: 7.5, isBold: true, color: colorTextSecondary}
	styleCaption   = textStyle{sizePt: 7, color: colorTextSecondary}
)

func (s textStyle) withColor(textColor color) textStyle {
	s.color = textColor
	return s
}
