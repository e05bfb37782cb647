package delivery

import (
	"cmp"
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
		if !getValue(input.ByGeofence) {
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

// truncateVisit returns point with the times and the state that it had at cutoff.
func truncateVisit(point apitypes.Point, cutoff time.Time) apitypes.Point {
	if isAfter(point.DepartedAt, cutoff) {
		point.DepartedAt = nil
	}
	if isAfter(point.DoneAt, cutoff) {
		point.DoneAt, point.State = nil, apitypes.PointStateArrived
	}
	if isAfter(point.ArrivedAt, cutoff) {
		point.ArrivedAt = nil
	}
	if point.ArrivedAt == nil && point.DoneAt == nil {
		point.State = apitypes.PointStatePending
	}
	return point
}

func isAfter(optionalTime *time.Time, cutoff time.Time) bool {
	return optionalTime != nil && optionalTime.After(cutoff)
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

func setState(point *apitypes.Point, state apitypes.PointState, at time.Time) {
	point.State = state
	switch state {
	case apitypes.PointStatePending:
		point.ArrivedAt, point.DepartedAt, point.DoneAt = nil, nil, nil
	case apitypes.PointStateArrived:
		point.ArrivedAt, point.DoneAt = cmp.Or(point.ArrivedAt, &at), nil
	case apitypes.PointStateDone:
		point.DoneAt = cmp.Or(point.DoneAt, &at)
	}
}

// recordEntry applies a geofence entry. A point that another user has already reached or completed keeps its state,
// and gets the time of an earlier entry that was still queued on the phone.
func recordEntry(point *apitypes.Point, at time.Time) {
	if point.State == apitypes.PointStatePending {
		setState(point, apitypes.PointStateArrived, at)
	} else if at.Before(*cmp.Or(point.ArrivedAt, point.DoneAt)) {
		point.ArrivedAt = &at
	}
}

// recordDeparture keeps the latest departure up to the first one after completion. A truck that waits outside and
// returns is still at the same visit; one that passes a completed point is not.
func recordDeparture(point *apitypes.Point, at time.Time) {
	latestAt := cmp.Or(point.DepartedAt, point.ArrivedAt)
	isVisitOver := point.DepartedAt != nil && point.DoneAt != nil && !point.DepartedAt.Before(*point.DoneAt)
	if latestAt != nil && !at.Before(*latestAt) && !isVisitOver {
		point.DepartedAt = &at
	}
}
