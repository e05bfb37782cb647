package delivery

import (
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Rows reference a user by ID. Only the JSON of events and command results holds copies of a name or phone number.
var erasureStatements = []string{
	`UPDATE delivery_events SET payload = jsonb_set(payload, '{delivery,driver}', 'null')
	WHERE payload #>> '{delivery,driver,id}' = @driver`,

	`UPDATE delivery_events
	SET payload = jsonb_set(jsonb_set(payload, '{statusChange,actorName}', 'null'), '{message,senderName}', 'null')
	WHERE user_id = @driver`,

	`DELETE FROM command_results WHERE user_id = @driver`,
}

const assignedDeliveriesCondition = ` AND delivery_id IN (SELECT delivery_id FROM assignments WHERE driver_id = @driver)`

// PrepareDriverDeletion runs in the transaction that deletes a driver's account. It refuses during an active
// delivery, and otherwise removes the driver's name and phone number from the history of their deliveries.
func PrepareDriverDeletion(tx *gorm.DB, driverID uuid.UUID) error {
	if err := requireNoActiveDelivery(tx, driverID); err != nil {
		return err
	}
	for _, statement := range erasureStatements {
		if err := tx.Exec(statement+assignedDeliveriesCondition, sql.Named("driver", driverID)).Error; err != nil {
			return fmt.Errorf("erase driver %s from delivery history: %w", driverID, err)
		}
	}
	return nil
}
