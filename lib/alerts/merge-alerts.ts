import type { AlertEvent } from "@/common/api";
import { MAX_STORED_ALERTS } from "@/constants/sync";
import { mergeByClientId } from "@/lib/state/merge-by-client-id";

export function mergeAlerts(olderAlerts: AlertEvent[], newerAlerts: AlertEvent[]): AlertEvent[] {
  return mergeByClientId(olderAlerts, newerAlerts).slice(-MAX_STORED_ALERTS);
}
