package delivery

import (
	"cmp"
	"time"

	"kilopost/server/internal/apitypes"
)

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
