package delivery

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitypes"
)

// maxFirstFixDelay is the time after Start within which a phone tests its first fix against the geofences.
const maxFirstFixDelay = 2 * time.Minute

// SetPointState sets the state of a point, and records the time of its arrival or completion.
func (s *Service) SetPointState(
	ctx context.Context, principal account.Principal, pointID uuid.UUID, input apitypes.PointStateCommand,
) (apitypes.Point, error) {
	command := Command{Principal: principal, ClientID: input.ClientID, Operation: "point_state"}
	return s.runPointCommand(ctx, command, pointID, input.OccurredAt, func(point *apitypes.Point, at time.Time) {
		if !getValueOrZero(input.ByGeofence) {
			setState(point, input.State, at)
		} else if input.State == apitypes.PointStateArrived {
			recordEntry(point, at)
		}
	})
}

// RecordPointDeparture records that the truck left a point.
func (s *Service) RecordPointDeparture(
	ctx context.Context, principal account.Principal, pointID uuid.UUID, input apitypes.PointDepartureCommand,
) (apitypes.Point, error) {
	command := Command{Principal: principal, ClientID: input.ClientID, Operation: "point_departure"}
	return s.runPointCommand(ctx, command, pointID, input.OccurredAt, recordDeparture)
}

func (s *Service) runPointCommand(
	ctx context.Context, command Command, pointID uuid.UUID, occurredAt *time.Time, apply func(*apitypes.Point, time.Time),
) (apitypes.Point, error) {
	unlocked, err := loadPoint(s.db.WithContext(ctx), pointID)
	if err != nil {
		return apitypes.Point{}, err
	}
	command.DeliveryID = unlocked.DeliveryID
	return RunCommand(ctx, s, command, func(change *Change) (apitypes.Point, error) {
		if err := change.admitStateChange(occurredAt); err != nil {
			return apitypes.Point{}, err
		}
		previous, err := loadPoint(change.Tx, pointID)
		if err != nil {
			return apitypes.Point{}, err
		}
		point := previous
		apply(&point, change.ResolveTime(occurredAt))
		if err := change.discardVisitAtStart(&point); err != nil {
			return apitypes.Point{}, err
		}
		if point.State != previous.State {
			point.Late = change.IsLate()
		}
		return change.saveVisit(previous, point)
	})
}

// saveVisit stores point, and returns it for the response. A former driver neither erases nor reads the times that
// were recorded after their assignment.
func (c *Change) saveVisit(previous, point apitypes.Point) (apitypes.Point, error) {
	response := point
	if former := c.FormerAssignment; former != nil {
		response = truncateVisit(point, *former.EndedAt)
		erasesArrival := point.ArrivedAt == nil && isAfter(previous.ArrivedAt, *former.EndedAt)
		erasesCompletion := point.DoneAt == nil && isAfter(previous.DoneAt, *former.EndedAt)
		if erasesArrival || erasesCompletion {
			return response, nil
		}
	}
	return response, c.savePoints([]apitypes.Point{previous}, []apitypes.Point{point})
}

// discardVisitAtStart returns a task to pending when the truck has left it only because the trip started there,
// with earlier tasks still to come. The last task of a round trip then gets the time of the real arrival.
func (c *Change) discardVisitAtStart(point *apitypes.Point) error {
	startedAt := c.Delivery.StartedAt
	isLeftUndone := point.Type == apitypes.PointTypeTask && point.State == apitypes.PointStateArrived && point.DepartedAt != nil
	if !isLeftUndone || startedAt == nil || point.ArrivedAt.Sub(*startedAt).Abs() > maxFirstFixDelay {
		return nil
	}
	points, err := LoadPoints(c.Tx, c.Delivery.ID)
	if slices.ContainsFunc(points, func(other apitypes.Point) bool {
		return other.SortIndex < point.SortIndex && other.Type == apitypes.PointTypeTask && other.State == apitypes.PointStatePending
	}) {
		setState(point, apitypes.PointStatePending, c.Now)
	}
	return err
}
