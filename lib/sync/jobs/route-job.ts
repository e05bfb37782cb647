import { getDelivery } from "@/common/api";
import { SNAPSHOT_TIMEOUT_MS } from "@/constants/sync";
import { selectHasActiveDelivery } from "@/lib/delivery/delivery-selectors";
import { extractRoute, restrictToDelivery } from "@/lib/delivery/delivery-state";
import type { Runtime } from "@/lib/runtime/runtime";
import { getBackoffDelayMs, type SyncJob } from "@/lib/sync/sync-job";

/** Fetches a changed route line, which is too large for an event. */
export function createRouteJob({ store }: Runtime): SyncJob {
  return {
    hasWork: (state) =>
      selectHasActiveDelivery(state) && state.route.version !== state.snapshot?.routeVersion,
    getDelayMs: (_state, failureCount) => getBackoffDelayMs(failureCount),
    async run({ client }) {
      const { snapshot } = store.getState();
      if (!snapshot) return;
      const { data } = await getDelivery({ client, path: { id: snapshot.id }, timeout: SNAPSHOT_TIMEOUT_MS });
      // The response can have another version than the snapshot, which would keep this job due.
      const route = { ...extractRoute(data), version: snapshot.routeVersion };
      await store.applyChange(restrictToDelivery(snapshot.id, () => ({ route })));
    },
  };
}
