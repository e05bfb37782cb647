package trackinglink

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/arrival"
	"kilopost/server/internal/delivery"
	"kilopost/server/internal/geo"
)

// GetPublicView returns what the holder of token may see. Fields are copied one by one, so that a new field of
// a delivery or point is private by default.
func (s *Service) GetPublicView(ctx context.Context, token string) (apitypes.PublicTracking, error) {
	row, err := s.findDelivery(ctx, token)
	if err != nil {
		return apitypes.PublicTracking{}, err
	}
	line, err := delivery.LoadRouteLine(s.db.WithContext(ctx), row.ID)
	if err != nil {
		return apitypes.PublicTracking{}, err
	}
	points, err := delivery.LoadPoints(s.db.WithContext(ctx), row.ID)
	if err != nil {
		return apitypes.PublicTracking{}, err
	}
	estimate, err := s.arrivals.EstimateArrivals(ctx, row)
	if err != nil {
		return apitypes.PublicTracking{}, err
	}
	return apitypes.PublicTracking{
		Title:         row.Title,
		Status:        row.Status,
		StartedAt:     row.StartedAt,
		EndedAt:       row.EndedAt,
		ExpiresAt:     calculateExpiry(row),
		Position:      selectPublicPosition(row),
		RouteLine:     geo.ConvertToCoordinates(line),
		EstimateState: estimate.State,
		Destination:   findDestination(points, estimate.Arrivals),
	}, nil
}

// findDelivery returns one error for every invalid token, which reveals nothing about the delivery.
func (s *Service) findDelivery(ctx context.Context, token string) (*delivery.Delivery, error) {
	var row delivery.Delivery
	result := s.db.WithContext(ctx).Find(&row, "id = (SELECT delivery_id FROM tracking_links WHERE token = ?)", token)
	if result.Error != nil {
		return nil, fmt.Errorf("find delivery by tracking token: %w", result.Error)
	}
	if result.RowsAffected == 0 || !s.isTrackable(&row) {
		return nil, apperror.New(apitypes.ErrorCodeNotFound, "token is unknown, revoked or expired")
	}
	return &row, nil
}

func selectPublicPosition(row *delivery.Delivery) *apitypes.PublicPosition {
	position := row.LastPosition()
	if position == nil || row.StartedAt == nil || row.EndedAt != nil {
		return nil
	}
	return &apitypes.PublicPosition{Lat: position.Lat, Lon: position.Lon, Heading: position.Heading, At: position.At}
}

func findDestination(points []apitypes.Point, arrivals []apitypes.PointArrival) *apitypes.PublicDestination {
	for _, point := range slices.Backward(points) {
		if point.Type == apitypes.PointTypeTask {
			return convertDestination(point, arrivals)
		}
	}
	return nil
}

func convertDestination(task apitypes.Point, arrivals []apitypes.PointArrival) *apitypes.PublicDestination {
	destination := apitypes.PublicDestination{Name: task.Name, Lat: task.Lat, Lon: task.Lon, DueAt: task.DueAt}
	if arrivedAt := cmp.Or(task.ArrivedAt, task.DoneAt); arrivedAt != nil && task.State != apitypes.PointStatePending {
		destination.ArrivedAt = arrivedAt
		destination.LateByMinutes = arrival.CalculateLateMinutes(*arrivedAt, task.DueAt)
	}
	for _, estimate := range arrivals {
		if estimate.PointID == task.ID {
			destination.ArrivesAt = &estimate.ArrivesAt
			destination.DistanceKm = &estimate.DistanceKm
			destination.LateByMinutes = estimate.LateByMinutes
		}
	}
	return &destination
}
