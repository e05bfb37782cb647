import { type DeviceReport, sendFixes } from "@/common/api";
import { isFinalError } from "@/common/api/api-error";
import { FIX_SEND_INTERVAL_MS } from "@/constants/sync";
import { selectIsTracking, selectTrackedDelivery } from "@/lib/delivery/delivery-selectors";
import { restrictToDelivery } from "@/lib/delivery/delivery-state";
import { selectUnsentCommands } from "@/lib/outbox/outbox-selectors";
import { logFailure } from "@/lib/runtime/log-failure";
import type { Runtime } from "@/lib/runtime/runtime";
import type { AppState } from "@/lib/state/app-state";
import { getBackoffDelayMs, type SyncContext, type SyncJob } from "@/lib/sync/sync-job";
import { verifyClockAfterFailure } from "@/lib/sync/verify-clock";
import type { DeliveryFixes } from "@/lib/tracking/fix-queue";
import { findLocationOffReason } from "@/lib/tracking/location-access";
import { selectQueueCounts } from "@/lib/tracking/tracking-health";

/** Sends batches back to back until the account's queue is empty. */
export function createFixesJob(runtime: Runtime): SyncJob {
  const { store, fixQueue } = runtime;
  return {
    hasWork: (state) => hasQueuedFixes(state) || selectIsTracking(state),
    getDelayMs(state, failureCount) {
      if (failureCount > 0) return getBackoffDelayMs(failureCount);
      // The dispatcher is waiting for a trip's first fix, and no location task follows its last.
      const isUrgent = hasQueuedFixes(state) && (state.lastFixSentAtMs === null || !selectIsTracking(state));
      return isUrgent ? 0 : FIX_SEND_INTERVAL_MS;
    },
    async run(context) {
      await verifyClockAfterFailure(runtime, "fixes");
      const { accountId } = context;
      const deliveryId = selectTrackedDelivery(store.getState())?.id;
      // Without fixes, an empty batch still reports the battery and location state.
      let batch = fixQueue.peekBatch(accountId) ?? (deliveryId ? { accountId, deliveryId, fixes: [] } : null);
      while (batch) {
        await sendBatch(runtime, context, batch);
        await fixQueue.removeBatch(batch);
        context.reportProgress();
        batch = fixQueue.peekBatch(accountId);
      }
    },
  };
}

function hasQueuedFixes(state: AppState): boolean {
  return selectQueueCounts(state).queuedFixCount > 0;
}

async function sendBatch(
  runtime: Runtime,
  { client }: SyncContext,
  { deliveryId, fixes }: DeliveryFixes,
): Promise<void> {
  const isTracked = selectTrackedDelivery(runtime.store.getState())?.id === deliveryId;
  const device = isTracked ? await createDeviceReport(runtime) : undefined;
  try {
    await sendFixes({ client, path: { id: deliveryId }, body: { fixes, device } });
  } catch (error) {
    if (!isFinalError(error)) throw error;
    return logFailure(`send ${fixes.length} fixes of delivery ${deliveryId}`)(error);
  }
  if (fixes.length === 0) return;
  await runtime.store.applyChange(
    restrictToDelivery(deliveryId, () => ({ lastFixSentAtMs: runtime.clock.getNowMs() })),
  );
}

async function createDeviceReport({ device, store }: Runtime): Promise<DeviceReport> {
  const battery = await device.battery.getState().catch(logFailure("read battery state"));
  const state = store.getState();
  // A batch can overtake a queued location report, whose time is the accurate one.
  const isReportQueued = selectUnsentCommands(state).some((command) => command.kind === "locationReport");
  return {
    ...battery,
    locationEnabled: isReportQueued ? null : findLocationOffReason(state.grants) === null,
  };
}
