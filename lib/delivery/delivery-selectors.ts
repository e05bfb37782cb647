import type { Delivery } from "@/common/api";
import { hasEnded, isEnRoute } from "@/common/delivery/status";
import { createCommandSelector } from "@/lib/outbox/outbox-selectors";
import { createLocalError } from "@/lib/runtime/local-error";
import type { AppState } from "@/lib/state/app-state";
import { createSelector } from "@/lib/state/create-selector";

import { applyCommand } from "./apply-command";

/** The server's state with the pending commands applied on top. */
export const selectDelivery = createSelector(
  [
    (state) => state.snapshot,
    (state) => state.route.line,
    createCommandSelector(["checklist", "status", "pointState", "pointArrival", "pointDeparture"]),
  ],
  (snapshot, routeLine, commands): Delivery | null =>
    snapshot && commands.reduce<Delivery>(applyCommand, { ...snapshot, routeLine }),
);

/** The delivery that the server still lets this driver read, also after UNLOADED. */
export function selectAssignedDeliveryId({ snapshot, assignmentEndReason }: AppState): string | null {
  return snapshot && !assignmentEndReason ? snapshot.id : null;
}

function selectActiveDelivery(state: AppState): Delivery | null {
  const delivery = selectDelivery(state);
  return delivery && !state.assignmentEndReason && !hasEnded(delivery) ? delivery : null;
}

export function selectHasActiveDelivery(state: AppState): boolean {
  return selectActiveDelivery(state) !== null;
}

export function requireActiveDelivery(state: AppState): Delivery {
  const delivery = selectActiveDelivery(state);
  if (!delivery) throw createLocalError("delivery_ended", `delivery ${state.snapshot?.id} is not active`);
  return delivery;
}

/** The delivery that locations are recorded for: from Start until UNLOADED or the assignment's end. */
export function selectTrackedDelivery(state: AppState): Delivery | null {
  const delivery = selectActiveDelivery(state);
  return delivery && isEnRoute(delivery.status) ? delivery : null;
}

export function selectIsTracking(state: AppState): boolean {
  return selectTrackedDelivery(state) !== null;
}
