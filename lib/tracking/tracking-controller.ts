import { Mutex } from "async-mutex";
import { shallow } from "zustand/vanilla/shallow";

import { WATCHDOG_DELAY_MS } from "@/constants/tracking";
import { selectIsTracking } from "@/lib/delivery/delivery-selectors";
import type { Unsubscribe } from "@/lib/device/unsubscribe";
import { getNotificationTranslator } from "@/lib/notifications/notifier";
import { createTrackingNotification } from "@/lib/notifications/tracking-notification";
import { logFailure } from "@/lib/runtime/log-failure";
import type { Runtime } from "@/lib/runtime/runtime";
import { selectAppLanguage } from "@/lib/settings/localization";

import { findLocationOffReason } from "./location-access";

export interface TrackingController {
  /** Starts and stops location updates as the delivery requires, and restarts them at each foreground. */
  watchTracking(): Unsubscribe;
  /** Moves the "Tracking has stopped" notification ahead, so that it appears only when locations stop arriving. */
  postponeWatchdog(): Promise<void>;
  /** Covers a location task that outlives its delivery, as after a crash or a failed stop. */
  stopIfEnded(): Promise<void>;
}

export function createTrackingController(runtime: Runtime): TrackingController {
  const { device, store } = runtime;
  const mutex = new Mutex();

  /** Serialized, and conditional on the state at its turn, so that a late cycle cannot undo a stop. */
  function runWhen(
    isTracking: boolean,
    operationName: string,
    operation: () => Promise<unknown>,
  ): Promise<void> {
    return mutex
      .runExclusive(async () => {
        if (selectIsTracking(store.getState()) === isTracking) await operation();
      })
      .catch(logFailure(operationName));
  }

  function scheduleWatchdog(): Promise<void> {
    const notification = createTrackingNotification(runtime, "trackingStopped");
    return device.notifications.scheduleNotification(notification, WATCHDOG_DELAY_MS);
  }

  function cancelWatchdog(): Promise<void> {
    return device.notifications.cancelNotification(createTrackingNotification(runtime, "trackingStopped").id);
  }

  async function startUpdates(): Promise<void> {
    // Android refuses to start a foreground service from the background.
    const { isForeground, grants } = store.getState();
    if (!isForeground || !grants.foregroundLocation) return;
    const t = getNotificationTranslator(runtime);
    await device.location.startUpdates({ title: t("trackingActive.title"), body: t("trackingActive.body") });
  }

  function stopIfEnded(): Promise<void> {
    return runWhen(false, "stop tracking", () =>
      Promise.all([device.location.stopUpdates(), cancelWatchdog()]),
    );
  }

  function reconcileTracking(): void {
    void runWhen(true, "start location updates", startUpdates);
    void runWhen(true, "restart the watchdog", () => cancelWatchdog().then(scheduleWatchdog));
    void stopIfEnded();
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
    postponeWatchdog: () => runWhen(true, "postpone the watchdog", scheduleWatchdog),
    stopIfEnded,
  };
}
