import type { Runtime } from "@/lib/runtime/runtime";

import { selectAlerts } from "./alert-selectors";

export interface AlertActions {
  markAlertsRead(clientIds: string[]): Promise<void>;
}

export function createAlertActions({ store }: Runtime): AlertActions {
  return {
    markAlertsRead: (clientIds) =>
      store.applyChange((state) => {
        const readAlerts = selectAlerts(state).filter(
          (alert) => alert.isRead || clientIds.includes(alert.clientId),
        );
        if (readAlerts.every((alert) => alert.isRead)) return {};
        return { readAlertClientIds: readAlerts.map((alert) => alert.clientId) };
      }),
  };
}
