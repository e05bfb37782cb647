// Package chat stores the messages between a delivery's driver and the operators.
package chat

import (
	"context"
	"fmt"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/delivery"
	"kilopost/server/internal/pagination"
	"kilopost/server/internal/photo"
	"kilopost/server/internal/usertext"
)

// maxTextLength counts Unicode code points, as the app and the desk do.
const maxTextLength = 2000

// Service sends and lists messages.
type Service struct {
	db         *gorm.DB
	deliveries *delivery.Service
}

type chatMessage struct {
	apitypes.ChatMessage
	SenderID uuid.UUID
}

// NewService returns a Service.
func NewService(db *gorm.DB, deliveries *delivery.Service) *Service {
	return &Service{db: db, deliveries: deliveries}
}

// SendMessage appends a message to a delivery's thread. The HTTP route and the socket both call it.
func (s *Service) SendMessage(
	ctx context.Context, principal account.Principal, deliveryID uuid.UUID, input apitypes.MessageCommand,
) (apitypes.ChatMessage, error) {
	input.Text = usertext.TrimOptional(input.Text)
	command := delivery.Command{Principal: principal, DeliveryID: deliveryID, ClientID: input.ClientID, Operation: "message"}
	return delivery.RunCommand(ctx, s.deliveries, command, func(change *delivery.Change) (apitypes.ChatMessage, error) {
		if err := admitMessage(change, input); err != nil {
			return apitypes.ChatMessage{}, err
		}
		return insertMessage(change, input)
	})
}

// ListMessages returns a page of a delivery's messages, newest first.
func (s *Service) ListMessages(
	ctx context.Context, principal account.Principal, deliveryID uuid.UUID, params apitypes.ListMessagesParams,
) (apitypes.ChatMessagePage, error) {
	if _, err := s.deliveries.Find(ctx, principal, deliveryID); err != nil {
		return apitypes.ChatMessagePage{}, err
	}
	query := s.db.WithContext(ctx).Select("chat_messages.*, users.display_name AS sender_name").
		Joins("JOIN users ON users.id = sender_id").Where("delivery_id = ?", deliveryID)
	messages, nextCursor, err := pagination.LoadSequencePage(query, params.Cursor, params.Limit,
		func(message apitypes.ChatMessage) int64 { return message.Sequence })
	return apitypes.ChatMessagePage{Items: messages, NextCursor: nextCursor}, err
}

func admitMessage(change *delivery.Change, input apitypes.MessageCommand) error {
	if err := change.AdmitRecord(input.OccurredAt); err != nil {
		return err
	}
	if input.Text == nil && input.PhraseKey == nil && input.ImageURL == nil {
		return apperror.New(apitypes.ErrorCodeMessageEmpty, "a message needs text, phraseKey or imageUrl").WithField("/text")
	}
	if input.Text != nil && utf8.RuneCountInString(*input.Text) > maxTextLength {
		return apperror.New(apitypes.ErrorCodeMessageTooLong, "text exceeds %d code points", maxTextLength).WithField("/text")
	}
	return photo.Reference(change.Tx, change.Delivery.ID, input.ImageURL)
}

func insertMessage(change *delivery.Change, input apitypes.MessageCommand) (apitypes.ChatMessage, error) {
	senderName, err := change.LoadPrincipalName()
	if err != nil {
		return apitypes.ChatMessage{}, err
	}
	row := change.Delivery
	message := apitypes.ChatMessage{
		ID: uuid.New(), ClientID: input.ClientID, DeliveryID: row.ID, Sequence: row.EventSequence + 1,
		SenderRole: change.Principal.Role, SenderName: senderName,
		Text: input.Text, PhraseKey: input.PhraseKey, ImageURL: input.ImageURL,
		SentAt: change.Now, OccurredAt: change.ResolveTime(input.OccurredAt), Late: change.IsLate(),
	}
	change.AppendEvent(apitypes.DeliveryEvent{Event: apitypes.DeliveryEventNameMessageNew, Message: &message})
	err = change.Tx.Omit("sender_name").Create(&chatMessage{ChatMessage: message, SenderID: change.Principal.UserID}).Error
	if err != nil {
		return message, fmt.Errorf("insert message %s of delivery %s: %w", input.ClientID, row.ID, err)
	}
	if change.Principal.IsOperator() {
		return message, nil
	}
	row.UnreadMessageCount++
	return message, change.SaveColumns("unread_message_count")
}
