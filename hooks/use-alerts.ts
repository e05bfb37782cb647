import { type DriverAlert, selectAlerts, selectUnreadAlertCount } from "@/lib/alerts/alert-selectors";

import { useAppState } from "./use-app-state";

/** Newest first. */
export function useAlerts(): DriverAlert[] {
  return useAppState(selectAlerts);
}

export function useAlert(clientId: string): DriverAlert | undefined {
  return useAppState((state) => selectAlerts(state).find((alert) => alert.clientId === clientId));
}

export function useUnreadAlertCount(): number {
  return useAppState(selectUnreadAlertCount);
}
