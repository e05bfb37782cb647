import { getActiveDelivery } from "@/common/api";
import { SNAPSHOT_TIMEOUT_MS } from "@/constants/sync";
import { openDelivery } from "@/lib/delivery/delivery-state";
import { selectHasUnsentEnding } from "@/lib/outbox/outbox-selectors";
import type { Runtime } from "@/lib/runtime/runtime";
import { getBackoffDelayMs, type SyncJob } from "@/lib/sync/sync-job";

/**
 * Opens the delivery that the account joined on another phone, or before a reinstall. It follows a sign-in or a join
 * attempt and is not periodic, because a signed-in phone left at home would start to report its position.
 */
export function createResumeJob({ store, clock }: Runtime): SyncJob {
  return {
    hasWork: (state) => state.snapshot === null && !selectHasUnsentEnding(state),
    getDelayMs: (_state, failureCount) => (failureCount > 0 ? getBackoffDelayMs(failureCount) : Infinity),
    async run({ client }) {
      const { delivery } = (await getActiveDelivery({ client, timeout: SNAPSHOT_TIMEOUT_MS })).data;
      if (delivery) await store.applyChange(openDelivery(delivery, clock.getNowMs()));
    },
  };
}
