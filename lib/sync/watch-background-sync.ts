import { selectIsTracking } from "@/lib/delivery/delivery-selectors";
import type { Unsubscribe } from "@/lib/device/unsubscribe";
import { logFailure } from "@/lib/runtime/log-failure";
import type { Runtime } from "@/lib/runtime/runtime";
import type { AppState } from "@/lib/state/app-state";
import { selectQueueCounts } from "@/lib/tracking/tracking-health";

/** True while data is queued and no location task runs to send it, as after UNLOADED without a signal. */
export function selectNeedsBackgroundSync(state: AppState): boolean {
  return !selectIsTracking(state) && selectQueueCounts(state).queuedCount > 0;
}

export function watchBackgroundSync({ device, store }: Runtime): Unsubscribe {
  return store.subscribe(
    selectNeedsBackgroundSync,
    (isNeeded) =>
      void device.backgroundSync.setEnabled(isNeeded).catch(logFailure("schedule background sync")),
    { fireImmediately: true },
  );
}
