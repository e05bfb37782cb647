import { listUpdates } from "@/common/api";
import type { ApiClient } from "@/common/api/api-client";
import { hasErrorCode } from "@/common/api/api-error";
import { POLL_INTERVAL_MS } from "@/constants/sync";
import { applyEvents } from "@/lib/delivery/apply-events";
import { selectAssignedDeliveryId } from "@/lib/delivery/delivery-selectors";
import { restrictToDelivery } from "@/lib/delivery/delivery-state";
import { removeCommands } from "@/lib/outbox/outbox-changes";
import type { Runtime } from "@/lib/runtime/runtime";
import type { AppStore, StateChange } from "@/lib/state/app-store";
import type { SyncJob } from "@/lib/sync/sync-job";

/** Polls the event log while the socket is down, and after each acknowledged command. */
export function createUpdatesJob({ store }: Runtime): SyncJob {
  return {
    hasWork: (state) => selectAssignedDeliveryId(state) !== null,
    getDelayMs({ outbox, isPushConnected }, failureCount) {
      if (failureCount > 0) return POLL_INTERVAL_MS;
      if (outbox.some((command) => command.isAcknowledged)) return 0;
      return isPushConnected ? Infinity : POLL_INTERVAL_MS;
    },
    async run({ client }) {
      const { snapshot, outbox } = store.getState();
      if (!snapshot) return;
      // Only the commands acknowledged before the request are certain to have their events in the response.
      const acknowledgedCommands = outbox.filter((command) => command.isAcknowledged);
      try {
        await fetchEvents(store, client, snapshot.id);
      } catch (error) {
        if (!hasErrorCode(error, "assignment_ended") && !hasErrorCode(error, "not_found")) throw error;
        const assignmentEndReason = error.details.assignmentEndReason ?? "released";
        await store.applyChange(restrictToDelivery(snapshot.id, () => ({ assignmentEndReason })));
      }
      if (acknowledgedCommands.length > 0) await store.applyChange(removeCommands(acknowledgedCommands));
    },
  };
}

async function fetchEvents(store: AppStore, client: ApiClient, deliveryId: string): Promise<void> {
  const { snapshot } = store.getState();
  if (snapshot?.id !== deliveryId) return;
  const { data } = await listUpdates({
    client,
    path: { id: deliveryId },
    query: { since: snapshot.eventCursor },
  });
  // After the server is restored from a backup, its log ends before the cursor and reuses the later sequences.
  const change =
    data.nextCursor < snapshot.eventCursor ? rewindCursor(data.nextCursor) : applyEvents(data.events);
  await store.applyChange(restrictToDelivery(deliveryId, change));
  if (data.hasMore) await fetchEvents(store, client, deliveryId);
}

function rewindCursor(eventCursor: number): StateChange {
  return ({ snapshot }) => ({ snapshot: snapshot && { ...snapshot, eventCursor } });
}
