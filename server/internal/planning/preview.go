package planning

import (
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/geo"
	"kilopost/server/internal/routepoint"
)

// PreviewRoute returns the length of routeLine and the points that a delivery with it would get.
func PreviewRoute(routeLine apitypes.RouteLine) (apitypes.RoutePreview, error) {
	line, err := geo.ParseRouteLine(routeLine)
	if err != nil {
		return apitypes.RoutePreview{}, apperror.NewInvalidField("/routeLine", "is invalid: %v", err)
	}
	preview := apitypes.RoutePreview{LengthKm: geo.NewRoute(line).LengthM() / geo.MetersPerKilometer, Points: []apitypes.RoutePreviewPoint{}}
	for _, point := range routepoint.FindAlongRoute(line) {
		preview.Points = append(preview.Points, apitypes.RoutePreviewPoint{
			Name:          point.Name,
			Type:          point.Type,
			Lat:           point.Position.Lat(),
			Lon:           point.Position.Lon(),
			RadiusM:       point.RadiusM,
			RouteOffsetKm: point.RouteOffsetM / geo.MetersPerKilometer,
			FromCountry:   point.FromCountry,
			ToCountry:     point.ToCountry,
		})
	}
	return preview, nil
}
