import { getActiveDelivery } from "@/common/api";
import { RESUME_INTERVAL_MS, SNAPSHOT_TIMEOUT_MS } from "@/constants/sync";
import { openDelivery } from "@/lib/delivery/delivery-state";
import { selectHasUnsentEnding } from "@/lib/outbox/outbox-selectors";
import type { Runtime } from "@/lib/runtime/runtime";
import { getBackoffDelayMs, type SyncJob } from "@/lib/sync/sync-job";

/** Opens the delivery that the account joined on another phone, or before a reinstall. */
export function createResumeJob({ store, clock }: Runtime): SyncJob {
  return {
    hasWork: (state) => state.snapshot === null && !selectHasUnsentEnding(state),
    getDelayMs: (_state, failureCount) =>
      failureCount > 0 ? getBackoffDelayMs(failureCount) : RESUME_INTERVAL_MS,
    async run({ client }) {
      const { delivery } = (await getActiveDelivery({ client, timeout: SNAPSHOT_TIMEOUT_MS })).data;
      if (delivery) await store.applyChange(openDelivery(delivery, clock.getNowMs()));
    },
  };
}
