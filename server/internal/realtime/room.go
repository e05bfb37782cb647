package realtime

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/google/uuid"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
)

const (
	fleetRoomName      = "fleet"
	deliveryRoomPrefix = "delivery:"
	maxRoomCount       = 1000
	loadRetryDelay     = 2 * time.Second
)

func (s *session) joinRoom(ctx context.Context, frame clientFrame) error {
	request, deliveryID, err := s.decodeRoomRequest(frame)
	switch {
	case err != nil:
		return err
	case request.Room != fleetRoomName:
		return s.joinDeliveryRoom(ctx, deliveryID, request.Since)
	case !s.principal.IsOperator():
		return apperror.New(apitypes.ErrorCodeForbidden, "room %s needs the operator role", fleetRoomName)
	default:
		s.fleetFrames, err = s.hub.fleet.addMember(ctx, s)
		return err
	}
}

func (s *session) joinDeliveryRoom(ctx context.Context, deliveryID uuid.UUID, since *int64) error {
	if len(s.cursors) >= maxRoomCount {
		return apperror.New(apitypes.ErrorCodeInvalidRequest, "a socket can be in at most %d rooms", maxRoomCount)
	}
	row, err := s.hub.options.Deliveries.Find(ctx, *s.principal, deliveryID)
	if err != nil {
		return err
	}
	s.cursors[deliveryID] = row.EventSequence
	if since != nil {
		s.cursors[deliveryID] = min(*since, row.EventSequence)
	}
	// The log is read after the membership begins, so that no event falls between the replay and the notifications.
	s.hub.addRoomMember(deliveryID, s)
	s.staleRooms.addItem(deliveryID)
	return nil
}

func (s *session) leaveRoom(frame clientFrame) error {
	request, deliveryID, err := s.decodeRoomRequest(frame)
	if err != nil {
		return err
	}
	if request.Room == fleetRoomName {
		s.hub.fleet.removeMember(s)
		s.fleetFrames = nil
	} else {
		s.leaveDeliveryRoom(deliveryID)
	}
	return nil
}

func (s *session) leaveDeliveryRoom(deliveryID uuid.UUID) {
	s.hub.removeRoomMember(deliveryID, s)
	delete(s.cursors, deliveryID)
}

// decodeRoomRequest also returns the delivery's ID, unless the room is the fleet room.
func (s *session) decodeRoomRequest(frame clientFrame) (apitypes.SocketRoomRequest, uuid.UUID, error) {
	request, err := decodeData[apitypes.SocketRoomRequest](frame, s.hub.schemas["SocketRoomRequest"])
	if err != nil || request.Room == fleetRoomName {
		return request, uuid.Nil, err
	}
	idText, hasPrefix := strings.CutPrefix(request.Room, deliveryRoomPrefix)
	deliveryID, err := uuid.Parse(idText)
	if err != nil || !hasPrefix {
		return request, uuid.Nil, apperror.New(apitypes.ErrorCodeNotFound, "room %q does not exist", request.Room)
	}
	return request, deliveryID, nil
}

// sendRoomEvents reads each stale room's log from the socket's cursor. Replay and live events take this one path,
// which checks access each time, and a slow client has nothing buffered for it.
func (s *session) sendRoomEvents(ctx context.Context) error {
	for _, deliveryID := range s.staleRooms.takeItems() {
		if _, isJoined := s.cursors[deliveryID]; isJoined {
			if err := s.sendEventPage(ctx, deliveryID); err != nil {
				return err
			}
		}
	}
	return nil
}

func (s *session) sendEventPage(ctx context.Context, deliveryID uuid.UUID) error {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	updates, err := s.hub.options.Deliveries.ListUpdates(ctx, *s.principal, deliveryID, s.cursors[deliveryID])
	if err != nil {
		return s.handleLoadError(deliveryID, err)
	}
	for _, event := range updates.Events {
		if err := s.writeFrame(serverFrame{Event: string(event.Event), Data: event}); err != nil {
			return err
		}
	}
	s.cursors[deliveryID] = updates.NextCursor
	if updates.HasMore {
		s.staleRooms.addItem(deliveryID)
	}
	return nil
}

func (s *session) handleLoadError(deliveryID uuid.UUID, err error) error {
	details := apperror.ToDetails(err)
	switch details.Status {
	case http.StatusServiceUnavailable:
		time.AfterFunc(loadRetryDelay, func() { s.staleRooms.addItem(deliveryID) })
		return nil
	case http.StatusInternalServerError:
		s.hub.options.Logger.Error("socket could not load events", "deliveryId", deliveryID, "error", err)
		return err
	default:
		s.leaveDeliveryRoom(deliveryID)
		closed := apitypes.SocketRoomClosed{Room: deliveryRoomPrefix + deliveryID.String(), Error: details}
		return s.writeFrame(serverFrame{Event: eventRoomClosed, Data: closed})
	}
}

// sendFleetEvents omits the events that the socket gets through a delivery room.
func (s *session) sendFleetEvents(batch []fleetFrame) error {
	for _, frame := range batch {
		if _, isJoined := s.cursors[frame.deliveryID]; !isJoined {
			if err := writeMessage(s.conn, websocket.TextMessage, frame.content); err != nil {
				return err
			}
		}
	}
	return nil
}
