package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/delivery"
)

// MarkRead records that the role of principal has read the messages up to sequence. The mark never moves back.
func (s *Service) MarkRead(ctx context.Context, principal account.Principal, deliveryID uuid.UUID, sequence int64) error {
	return s.deliveries.ApplyChange(ctx, principal, deliveryID, func(change *delivery.Change) error {
		visibleSequence, err := findLastVisibleSequence(change)
		if err != nil {
			return err
		}
		if principal.IsOperator() {
			return advanceOperatorMark(change, min(sequence, visibleSequence))
		}
		return advanceDriverMark(change, min(sequence, visibleSequence))
	})
}

// findLastVisibleSequence returns the highest mark that covers no message which the user cannot have seen.
func findLastVisibleSequence(change *delivery.Change) (int64, error) {
	sequence := change.Delivery.EventSequence
	if former := change.FormerAssignment; former != nil {
		err := change.Tx.Model(&chatMessage{}).Select("coalesce(max(sequence), 0)").
			Where("delivery_id = ? AND sent_at <= ?", former.DeliveryID, former.EndedAt).Scan(&sequence).Error
		if err != nil {
			return 0, fmt.Errorf("find last message of assignment %d: %w", former.ID, err)
		}
	}
	return sequence, nil
}

func advanceDriverMark(change *delivery.Change, sequence int64) error {
	if sequence <= change.Delivery.DriverReadSequence {
		return nil
	}
	change.Delivery.DriverReadSequence = sequence
	return change.SaveHeader("driver_read_sequence")
}

func advanceOperatorMark(change *delivery.Change, sequence int64) error {
	row := change.Delivery
	if sequence <= row.OperatorReadSequence {
		return nil
	}
	err := change.Tx.Model(&chatMessage{}).Select("count(*)").
		Where("delivery_id = ? AND sequence > ? AND sender_role = ?", row.ID, sequence, apitypes.RoleDriver).
		Scan(&row.UnreadMessageCount).Error
	if err != nil {
		return fmt.Errorf("count unread messages of delivery %s: %w", row.ID, err)
	}
	row.OperatorReadSequence = sequence
	return change.SaveHeader("operator_read_sequence", "unread_message_count")
}
