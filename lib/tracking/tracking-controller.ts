import { Mutex } from "async-mutex";
import { shallow } from "zustand/vanilla/shallow";

import { DEVICE_CHECK_INTERVAL_MS, WATCHDOG_DELAY_MS } from "@/constants/tracking";
import { selectIsTracking } from "@/lib/delivery/delivery-selectors";
import type { Unsubscribe } from "@/lib/device/unsubscribe";
import { getNotificationTranslator } from "@/lib/notifications/notifier";
import { createTrackingNotification } from "@/lib/notifications/tracking-notification";
import { logFailure } from "@/lib/runtime/log-failure";
import type { Runtime } from "@/lib/runtime/runtime";
import { throttleOperation } from "@/lib/runtime/throttle";
import { selectAppLanguage } from "@/lib/settings/localization";

import { findLocationOffReason } from "./location-access";

export interface TrackingController {
  /** Starts and stops location updates as the delivery requires, and restarts them at each foreground. */
  watchTracking(): Unsubscribe;
  /** The system can refuse a start, as while the app is still entering the foreground. */
  retryFailedStart(): Promise<void>;
  /** Moves the "Tracking has stopped" notification ahead, so that it appears only when locations stop arriving. */
  postponeWatchdog(): Promise<void>;
  /** Covers a location task that outlives its delivery, as after a crash or a failed stop. */
  stopTrackingIfEnded(): Promise<void>;
}

const WATCHDOG_TOPIC = "trackingStopped";

export function createTrackingController(runtime: Runtime): TrackingController {
  const { device, store } = runtime;
  const mutex = new Mutex();
  let isStartPending = false;

  /** Serialized, and conditional on the state when the lock is acquired, so that a late cycle cannot undo a stop. */
  function runInState(
    requiredState: "tracking" | "idle",
    operationName: string,
    operation: () => Promise<unknown>,
  ): Promise<void> {
    return mutex
      .runExclusive(async () => {
        const currentState = selectIsTracking(store.getState()) ? "tracking" : "idle";
        if (currentState === requiredState) await operation();
      })
      .catch(logFailure(operationName));
  }

  function cancelWatchdog(): Promise<void> {
    return device.notifications.cancelNotification(WATCHDOG_TOPIC);
  }

  /** Scheduling alone would leave a displayed notification in place. */
  function restartWatchdog(): Promise<void> {
    return runInState("tracking", "restart the watchdog", async () => {
      await cancelWatchdog();
      const notification = createTrackingNotification(runtime, WATCHDOG_TOPIC);
      await device.notifications.scheduleNotification(notification, WATCHDOG_DELAY_MS);
    });
  }

  function startTracking(): Promise<void> {
    return runInState("tracking", "start location updates", async () => {
      isStartPending = true;
      await startLocationUpdates(runtime);
      isStartPending = false;
    });
  }

  function stopTrackingIfEnded(): Promise<void> {
    return runInState("idle", "stop tracking", () =>
      Promise.all([device.location.stopUpdates(), cancelWatchdog()]),
    );
  }

  function reconcileTracking(): void {
    void startTracking();
    void restartWatchdog();
    void stopTrackingIfEnded();
  }

  return {
    watchTracking: () =>
      store.subscribe(
        (state) => [
          selectIsTracking(state),
          state.isForeground,
          findLocationOffReason(state.grants),
          selectAppLanguage(state),
        ],
        reconcileTracking,
        { equalityFn: shallow, fireImmediately: true },
      ),
    async retryFailedStart() {
      await mutex.waitForUnlock();
      if (isStartPending) await startTracking();
    },
    postponeWatchdog: throttleOperation(device.clock, DEVICE_CHECK_INTERVAL_MS, restartWatchdog),
    stopTrackingIfEnded,
  };
}

async function startLocationUpdates(runtime: Runtime): Promise<void> {
  const { device, store } = runtime;
  // Android refuses to start a foreground service from the background.
  if (!store.getState().isForeground) return;
  // With location services off, a restart on Android removes the running request and registers no new one.
  const grants = await device.permissions.getGrants();
  if (!grants.foregroundLocation || !grants.locationServices) return;
  const t = getNotificationTranslator(runtime);
  await device.location.startUpdates({ title: t("trackingActive.title"), body: t("trackingActive.body") });
}
