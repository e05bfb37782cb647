import type { AssignmentEndReason, Delivery, DeliveryEvent } from "@/common/api";
import { applyDeliveryEvent } from "@/common/delivery/apply-delivery-event";
import { mergeAlerts } from "@/lib/alerts/merge-alerts";
import { mergeMessages } from "@/lib/chat/merge-messages";
import type { StateChange } from "@/lib/state/app-store";

/** Applies only the event that directly follows the cursor, so none is applied twice or across a gap. */
export function applyEvents(events: DeliveryEvent[]): StateChange {
  return (state) => {
    let { snapshot, messages, alerts } = state;
    if (!snapshot) return {};
    for (const event of events) {
      if (event.deliveryId !== snapshot.id || event.sequence !== snapshot.eventCursor + 1) continue;
      snapshot = applyDeliveryEvent(snapshot, event);
      if (event.message) messages = mergeMessages(messages, [event.message]);
      if (event.alert) alerts = mergeAlerts(alerts, [event.alert]);
    }
    const assignmentEndReason = state.assignmentEndReason ?? findAssignmentEnd(snapshot, state.user?.id);
    return { snapshot, messages, alerts, assignmentEndReason };
  };
}

function findAssignmentEnd(delivery: Delivery, accountId: string | undefined): AssignmentEndReason | null {
  if (delivery.cancelledAt) return "cancelled";
  return delivery.driverId === accountId ? null : "released";
}
