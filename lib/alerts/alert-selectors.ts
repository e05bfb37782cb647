import type { AlertEvent } from "@/common/api";
import { upsertItems } from "@/common/delivery/upsert-items";
import { createCommandSelector } from "@/lib/outbox/outbox-selectors";
import { createSelector } from "@/lib/state/create-selector";

type AlertContent = Pick<AlertEvent, "clientId" | "type" | "params" | "occurredAt">;

export interface DriverAlert extends AlertContent {
  isRead: boolean;
}

/** The server's alerts and those still queued on the phone, newest first. */
export const selectAlerts = createSelector(
  [(state) => state.alerts, createCommandSelector(["alert"]), (state) => state.readAlertClientIds],
  (serverAlerts, queuedAlerts, readAlertClientIds): DriverAlert[] => {
    const readClientIds = new Set(readAlertClientIds);
    return upsertItems<AlertContent>(serverAlerts, queuedAlerts, "clientId")
      .map(({ clientId, type, params, occurredAt }) => ({
        clientId,
        type,
        params,
        occurredAt,
        isRead: readClientIds.has(clientId),
      }))
      .sort((first, second) => Date.parse(second.occurredAt) - Date.parse(first.occurredAt));
  },
);

export const selectUnreadAlertCount = createSelector(
  [selectAlerts],
  (alerts) => alerts.filter((alert) => !alert.isRead).length,
);
