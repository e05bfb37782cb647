import { parseJoinLink } from "@/common/delivery/delivery-code";
import { FOREGROUND_CYCLE_INTERVAL_MS, LOCATION_TASK_TIMEOUT_MS } from "@/constants/sync";
import { DEVICE_CHECK_INTERVAL_MS } from "@/constants/tracking";
import type { DeviceLocation, LocationHandler } from "@/lib/device/location";
import type { Unsubscribe } from "@/lib/device/unsubscribe";
import { watchAlerts } from "@/lib/notifications/watch-alerts";
import { watchMessages } from "@/lib/notifications/watch-messages";
import {
  watchAssignmentEnd,
  watchBreakPrompt,
  watchRejections,
  watchSessionExpiry,
  watchUnsentData,
} from "@/lib/notifications/watch-trip-notices";
import { deleteOrphanedPhotos, watchOutboxPhotos } from "@/lib/outbox/photo-cleanup";
import { refreshRegionalSettings } from "@/lib/settings/regional-settings";
import { watchLanguage } from "@/lib/settings/watch-language";
import type { PushChannel } from "@/lib/sync/push-channel";
import type { SyncScheduler } from "@/lib/sync/sync-scheduler";
import { watchBackgroundSync } from "@/lib/sync/watch-background-sync";
import { refreshDeviceStatus } from "@/lib/tracking/device-status";
import { createLocationRecorder } from "@/lib/tracking/record-locations";
import { createTrackingController, type TrackingController } from "@/lib/tracking/tracking-controller";

import { logFailure } from "./log-failure";
import type { Runtime } from "./runtime";
import { throttleOperation } from "./throttle";
import { waitWithTimeout } from "./wait-with-timeout";

const STATE_WATCHERS = [
  watchLanguage,
  watchAlerts,
  watchMessages,
  watchBreakPrompt,
  watchAssignmentEnd,
  watchRejections,
  watchSessionExpiry,
  watchUnsentData,
  watchBackgroundSync,
  watchOutboxPhotos,
];

/** Connects the device's events to the app's work. None of it needs a mounted screen. */
export class AppLifecycle {
  private readonly tracking: TrackingController;
  private readonly recordLocations: LocationHandler;
  private readonly refreshDeviceStatusIfDue: () => Promise<void>;
  private subscriptions: Unsubscribe[] = [];
  private loading: Promise<void> | undefined;

  constructor(
    private readonly runtime: Runtime,
    private readonly scheduler: SyncScheduler,
    private readonly pushChannel: PushChannel,
  ) {
    this.tracking = createTrackingController(runtime);
    this.recordLocations = createLocationRecorder(runtime);
    this.refreshDeviceStatusIfDue = throttleOperation(runtime.device.clock, DEVICE_CHECK_INTERVAL_MS, () =>
      refreshDeviceStatus(runtime),
    );
  }

  /** Loads the stored state once. Unreadable storage is not treated as empty: the next call tries again. */
  loadApp(): Promise<void> {
    this.loading ??= this.startApp().catch((error: unknown) => {
      logFailure("load app state")(error);
      this.loading = undefined;
      this.runtime.store.setState({ loadState: "failed" });
    });
    return this.loading;
  }

  /** The location task. */
  handleLocations(locations: DeviceLocation[]): Promise<void> {
    return waitWithTimeout(
      this.runtime.device.clock,
      this.runLocationTask(locations),
      LOCATION_TASK_TIMEOUT_MS,
    );
  }

  async handleBackgroundSync(): Promise<void> {
    await this.loadApp();
    if (this.runtime.store.getState().loadState === "loaded")
      await this.scheduler.forceJobs(["outbox", "fixes"]);
  }

  async stopApp(): Promise<void> {
    await this.loading;
    for (const unsubscribe of this.subscriptions) unsubscribe();
    await this.scheduler.stopJobs();
  }

  private async runLocationTask(locations: DeviceLocation[]): Promise<void> {
    await this.loadApp();
    if (this.runtime.store.getState().loadState !== "loaded") return;
    await this.recordLocations(locations);
    if (locations.length === 0) await refreshDeviceStatus(this.runtime);
    else await Promise.all([this.tracking.postponeWatchdog(), this.refreshDeviceStatusIfDue()]);
    await this.scheduler.runDueJobs();
    // Android destroys a headless app, and its requests, 2 s after its last task. Overlapping tasks prevent that.
    if (!this.runtime.store.getState().isForeground) await this.scheduler.waitUntilIdle();
    await this.tracking.stopTrackingIfEnded();
  }

  private async startApp(): Promise<void> {
    const { runtime } = this;
    await Promise.all([runtime.store.loadRows(), runtime.fixQueue.loadChunks()]);
    await refreshDeviceStatus(runtime);
    await deleteOrphanedPhotos(runtime).catch(logFailure("delete orphaned photos"));
    this.handleForegroundChange(runtime.device.appState.isForeground());
    this.subscriptions = [
      ...STATE_WATCHERS.map((watchState) => watchState(runtime)),
      this.tracking.watchTracking(),
      this.pushChannel.watchDelivery(this.scheduler),
      ...this.subscribeToDevice(),
    ];
    runtime.store.setState({ loadState: "loaded" });
  }

  private subscribeToDevice(): Unsubscribe[] {
    const { device, store } = this.runtime;
    return [
      device.appState.onForegroundChange((isForeground) => this.handleForegroundChange(isForeground)),
      device.network.onConnectivityChange((isOnline) => this.handleConnectivityChange(isOnline)),
      device.battery.onChange(() => void refreshDeviceStatus(this.runtime)),
      device.clock.startInterval(() => void this.runForegroundCycle(), FOREGROUND_CYCLE_INTERVAL_MS),
      device.notifications.onTap((notificationTarget) => store.setState({ notificationTarget })),
      device.links.onIncomingLink((url) => {
        const joinCode = parseJoinLink(url);
        if (joinCode) store.setState({ joinCode });
      }),
    ];
  }

  private handleForegroundChange(isForeground: boolean): void {
    this.runtime.store.setState({ isForeground, nowMs: this.runtime.clock.getNowMs() });
    if (!isForeground) return;
    void this.scheduler.cancelBackoff();
    void this.runForegroundCycle();
  }

  private handleConnectivityChange(isOnline: boolean): void {
    const wasOnline = this.runtime.store.getState().isOnline;
    this.runtime.store.setState({ isOnline });
    if (!isOnline || wasOnline) return;
    this.pushChannel.reconnectNow();
    void this.scheduler.cancelBackoff();
  }

  private async runForegroundCycle(): Promise<void> {
    const { store } = this.runtime;
    if (!store.getState().isForeground) return;
    store.setState({ nowMs: this.runtime.clock.getNowMs() });
    refreshRegionalSettings(this.runtime);
    await Promise.all([refreshDeviceStatus(this.runtime), this.tracking.retryFailedStart()]);
    await this.scheduler.runDueJobs();
  }
}
