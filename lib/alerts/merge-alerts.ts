import type { AlertEvent } from "@/common/api";
import { upsertItems } from "@/common/delivery/upsert-items";
import { MAX_STORED_ALERTS } from "@/constants/sync";

export function mergeAlerts(olderAlerts: AlertEvent[], newerAlerts: AlertEvent[]): AlertEvent[] {
  return upsertItems(olderAlerts, newerAlerts, "clientId").slice(-MAX_STORED_ALERTS);
}
