package realtime

import (
	"context"

	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
)

// dispatchRequest performs what a frame asks for. Only message:send has a result.
func (s *session) dispatchRequest(ctx context.Context, frame clientFrame) (*apitypes.ChatMessage, error) {
	if s.principal == nil {
		return nil, s.acceptHandshake(ctx, frame)
	}
	switch frame.Event {
	case eventRoomJoin:
		return nil, s.joinRoom(ctx, frame)
	case eventRoomLeave:
		return nil, s.leaveRoom(frame)
	case eventMessageSend:
		return s.sendMessage(ctx, frame)
	case eventPing:
		return nil, nil
	default:
		return nil, apperror.New(apitypes.ErrorCodeInvalidRequest, "event %.60q is not expected", frame.Event)
	}
}

func (s *session) acceptHandshake(ctx context.Context, frame clientFrame) error {
	handshake, err := decodeData[apitypes.SocketHandshake](frame, s.hub.schemas["SocketHandshake"])
	if err != nil || frame.Event != eventHandshake {
		return apperror.New(apitypes.ErrorCodeUnauthorized, "the first frame must be handshake with data.auth.token")
	}
	principal, stop, err := s.hub.options.Accounts.WatchAccess(ctx, handshake.Auth.Token, func() { s.cancel(errUnauthorized) })
	if err != nil {
		return err
	}
	s.principal, s.stopWatching = &principal, stop
	s.deadline.Stop()
	s.closeAfter(s.hub.options.Clock.Until(principal.ExpiresAt), errUnauthorized)
	return nil
}

func (s *session) sendMessage(ctx context.Context, frame clientFrame) (*apitypes.ChatMessage, error) {
	data, err := decodeData[apitypes.SocketMessageSend](frame, s.hub.schemas["SocketMessageSend"])
	if err != nil {
		return nil, err
	}
	if data.DeliveryID == nil && len(s.cursors) == 1 {
		for deliveryID := range s.cursors {
			data.DeliveryID = &deliveryID
		}
	}
	if data.DeliveryID == nil {
		return nil, apperror.New(apitypes.ErrorCodeInvalidRequest,
			"deliveryId is required, because the socket is in %d delivery rooms", len(s.cursors)).WithField("/deliveryId")
	}
	message, err := s.hub.options.Chat.SendMessage(ctx, *s.principal, *data.DeliveryID, apitypes.MessageCommand{
		ClientID: data.ClientID, Text: data.Text, PhraseKey: data.PhraseKey, ImageURL: data.ImageURL, OccurredAt: data.OccurredAt,
	})
	return &message, err
}
