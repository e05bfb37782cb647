import { listAlerts, listMessages } from "@/common/api";
import { mergeAlerts } from "@/lib/alerts/merge-alerts";
import { mergeMessages } from "@/lib/chat/merge-messages";
import { selectAssignedDeliveryId } from "@/lib/delivery/delivery-selectors";
import { restrictToDelivery } from "@/lib/delivery/delivery-state";
import type { Runtime } from "@/lib/runtime/runtime";
import { getBackoffDelayMs, type SyncJob } from "@/lib/sync/sync-job";

/** Fetches the messages and alerts from before joining, which the event cursor skips. */
export function createHistoryJob({ store }: Runtime): SyncJob {
  return {
    hasWork: (state) => selectAssignedDeliveryId(state) !== null && !state.isHistoryLoaded,
    getDelayMs: (_state, failureCount) => getBackoffDelayMs(failureCount),
    async run({ client }) {
      const { snapshot, joinedAtMs } = store.getState();
      if (!snapshot) return;
      const options = { client, path: { id: snapshot.id } };
      const [messagePage, alertPage] = await Promise.all([listMessages(options), listAlerts(options)]);
      const alerts = alertPage.data.items.reverse();
      // Alerts from before joining are outdated, and must not be announced.
      const earlierAlerts = alerts.filter((alert) => Date.parse(alert.occurredAt) <= joinedAtMs);
      await store.applyChange(
        restrictToDelivery(snapshot.id, (state) => ({
          messages: mergeMessages(state.messages, messagePage.data.items),
          hasOlderMessages: messagePage.data.nextCursor !== null,
          alerts: mergeAlerts(alerts, state.alerts),
          readAlertClientIds: [...state.readAlertClientIds, ...earlierAlerts.map((alert) => alert.clientId)],
          isHistoryLoaded: true,
        })),
      );
    },
  };
}
