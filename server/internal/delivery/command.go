package delivery

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apperror"
)

const commandResultTable = "command_results"

// Command identifies a request that its client repeats until it gets a response.
type Command struct {
	Principal  account.Principal
	DeliveryID uuid.UUID
	ClientID   uuid.UUID
	// Operation separates commands of different result types that share a ClientID.
	Operation string
}

type commandResult[Value any] struct {
	Value    Value           `json:"value"`
	Conflict *apperror.Error `json:"conflict,omitempty"`
}

type commandRow[Value any] struct {
	DeliveryID uuid.UUID
	ClientID   uuid.UUID
	UserID     uuid.UUID
	Operation  string
	Result     commandResult[Value] `gorm:"serializer:json"`
}

// RunCommand is ApplyChange for a command: it calls apply once, and answers each repetition with the first result.
// A 409 error of apply is a result too, so what apply wrote before it is committed.
func RunCommand[Value any](
	ctx context.Context, service *Service, command Command, apply func(*Change) (Value, error),
) (Value, error) {
	row := commandRow[Value]{
		DeliveryID: command.DeliveryID, ClientID: command.ClientID,
		UserID: command.Principal.UserID, Operation: command.Operation,
	}
	err := service.ApplyChange(ctx, command.Principal, command.DeliveryID, func(change *Change) error {
		return loadOrCreateResult(change, &row, apply)
	})
	if err == nil && row.Result.Conflict != nil {
		err = row.Result.Conflict
	}
	return row.Result.Value, err
}

func loadOrCreateResult[Value any](change *Change, row *commandRow[Value], apply func(*Change) (Value, error)) error {
	lookup := change.Tx.Table(commandResultTable).Find(row,
		"delivery_id = ? AND client_id = ? AND user_id = ? AND operation = ?",
		row.DeliveryID, row.ClientID, row.UserID, row.Operation)
	if lookup.Error != nil {
		return fmt.Errorf("load result of %s command %s: %w", row.Operation, row.ClientID, lookup.Error)
	}
	if lookup.RowsAffected > 0 {
		return nil
	}

	value, err := apply(change)
	if err != nil && apperror.ToDetails(err).Status != http.StatusConflict {
		return err
	}
	conflict, _ := errors.AsType[*apperror.Error](err)
	row.Result = commandResult[Value]{Value: value, Conflict: conflict}
	if err := change.Tx.Table(commandResultTable).Create(row).Error; err != nil {
		return fmt.Errorf("insert result of %s command %s: %w", row.Operation, row.ClientID, err)
	}
	return nil
}
