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
      selectHasActiveDelivery(state) && state.route.version < (state.snapshot?.routeVersion ?? 0),
    getDelayMs: (_state, failureCount) => getBackoffDelayMs(failureCount),
    async run({ client }) {
      const deliveryId = store.getState().snapshot?.id;
      if (!deliveryId) return;
      const { data } = await getDelivery({ client, path: { id: deliveryId }, timeout: SNAPSHOT_TIMEOUT_MS });
      await store.applyChange(restrictToDelivery(deliveryId, () => ({ route: extractRoute(data) })));
    },
  };
}
