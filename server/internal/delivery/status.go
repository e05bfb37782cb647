package delivery

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"kilopost/server/internal/account"
	"kilopost/server/internal/apitypes"
	"kilopost/server/internal/apperror"
	"kilopost/server/internal/photo"
	"kilopost/server/internal/usertext"
)

// nextStatuses holds the transitions that a user can request. Only the server enters CHECKLIST_DONE.
var nextStatuses = map[apitypes.DeliveryStatus][]apitypes.DeliveryStatus{
	apitypes.DeliveryStatusChecklistDone: {apitypes.DeliveryStatusInTransit},
	apitypes.DeliveryStatusInTransit: {
		apitypes.DeliveryStatusStopped, apitypes.DeliveryStatusDelayed, apitypes.DeliveryStatusProblem,
		apitypes.DeliveryStatusBorderCrossing, apitypes.DeliveryStatusUnloaded,
	},
	apitypes.DeliveryStatusStopped:        {apitypes.DeliveryStatusInTransit, apitypes.DeliveryStatusUnloaded},
	apitypes.DeliveryStatusDelayed:        {apitypes.DeliveryStatusInTransit, apitypes.DeliveryStatusUnloaded},
	apitypes.DeliveryStatusProblem:        {apitypes.DeliveryStatusInTransit, apitypes.DeliveryStatusUnloaded},
	apitypes.DeliveryStatusBorderCrossing: {apitypes.DeliveryStatusInTransit, apitypes.DeliveryStatusUnloaded},
}

// ChangeStatus applies a user's status command. The note and photo of a command that repeats the status, or that is
// rejected, stay in the timeline.
func (s *Service) ChangeStatus(
	ctx context.Context, principal account.Principal, deliveryID uuid.UUID, input apitypes.StatusCommand,
) (apitypes.StatusChange, error) {
	command := Command{Principal: principal, DeliveryID: deliveryID, ClientID: input.ClientID, Operation: "status"}
	return RunCommand(ctx, s, command, func(change *Change) (apitypes.StatusChange, error) {
		row := change.Delivery
		isDriverStart := row.hasDriver(principal.UserID) && input.To == apitypes.DeliveryStatusInTransit
		if isDriverStart && row.Status == apitypes.DeliveryStatusAssigned {
			if err := change.waiveUnreceivedItems(change.ResolveTime(input.OccurredAt)); err != nil {
				return apitypes.StatusChange{}, err
			}
		}
		entry, err := change.buildStatusChange(input)
		if err != nil {
			return apitypes.StatusChange{}, err
		}
		err = change.decideStatusChange(&entry)
		return entry.toAPI(), err
	})
}

func (c *Change) buildStatusChange(input apitypes.StatusCommand) (statusChange, error) {
	entry := c.newStatusChange(input.To, c.ResolveTime(input.OccurredAt))
	entry.ClientID, entry.Note, entry.PhotoURL = input.ClientID, usertext.TrimOptional(input.Note), input.PhotoURL
	entry.Actor, entry.ActorID = apitypes.Actor(c.Principal.Role), &c.Principal.UserID
	var err error
	if input.To == apitypes.DeliveryStatusStopped {
		entry.StopReason = input.StopReason
		if entry.StopUntil, err = parsePlannedTime(input.StopUntil, "/stopUntil"); err != nil {
			return entry, err
		}
	}
	if entry.ActorName, err = c.LoadPrincipalName(); err != nil {
		return entry, err
	}
	return entry, photo.Reference(c.Tx, c.Delivery.ID, input.PhotoURL)
}

// decideStatusChange sets the outcome of entry, and applies it. It returns the reason of a rejection.
func (c *Change) decideStatusChange(entry *statusChange) error {
	if rejection := c.validateTransition(entry.ToStatus); rejection != nil {
		entry.Outcome = apitypes.StatusOutcomeRejected
		isAdmitted := c.FormerAssignment == nil || c.AdmitRecord(&entry.OccurredAt) == nil
		if entry.hasAttachment() && isAdmitted {
			if err := c.recordStatusChange(*entry); err != nil {
				return err
			}
		}
		return rejection
	}
	if entry.ToStatus == entry.FromStatus {
		entry.Outcome = apitypes.StatusOutcomeRepeated
		return c.repeatStatus(*entry)
	}
	return c.applyTransition(*entry)
}

func (c *Change) validateTransition(to apitypes.DeliveryStatus) error {
	row := c.Delivery
	needsChecklist := to == apitypes.DeliveryStatusChecklistDone || to == apitypes.DeliveryStatusInTransit
	switch {
	case c.FormerAssignment != nil:
		return newAssignmentEndedError(c.FormerAssignment)
	case row.CancelledAt != nil:
		return row.requireOpen()
	case to == row.Status || slices.Contains(nextStatuses[row.Status], to):
		return nil
	case row.Status != apitypes.DeliveryStatusAssigned || !needsChecklist:
		return apperror.New(apitypes.ErrorCodeStatusConflict, "status %s cannot change to %s", row.Status, to)
	case row.DriverID == nil:
		return row.requireDriver()
	default:
		return apperror.New(apitypes.ErrorCodeChecklistIncomplete, "delivery %s has open checklist items", row.ID)
	}
}
