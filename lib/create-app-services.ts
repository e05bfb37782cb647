import { type AlertActions, createAlertActions } from "./alerts/alert-actions";
import { type AccountActions, createAccountActions } from "./auth/account-actions";
import { type ChatActions, createChatActions } from "./chat/chat-actions";
import { createInterruptedDraftActions, type InterruptedDraftActions } from "./chat/interrupted-drafts";
import { createDeliveryActions, type DeliveryActions } from "./delivery/delivery-actions";
import type { DeviceServices } from "./device/device-services";
import type { PermissionKind } from "./device/permissions";
import { loadPhotoUri, type PhotoSize } from "./files/load-photo";
import { createCommandSubmitter } from "./outbox/submit-command";
import { AppLifecycle } from "./runtime/lifecycle";
import { createRuntime } from "./runtime/runtime";
import type { Localization } from "./settings/localization";
import { createSettingsActions, type SettingsActions } from "./settings/settings-actions";
import type { AppStore } from "./state/app-store";
import { createSyncJobs } from "./sync/create-sync-jobs";
import { PushChannel } from "./sync/push-channel";
import { createSyncActions, type SyncActions } from "./sync/sync-actions";
import { SyncScheduler } from "./sync/sync-scheduler";
import { requestPermission } from "./tracking/device-status";
import { createReportActions, type ReportActions } from "./trip/report-actions";

interface AppConfig {
  serverUrl: string;
}

export interface AppServices extends Localization {
  device: DeviceServices;
  store: Pick<AppStore, "getState" | "getInitialState" | "subscribe">;
  /** Resolves when the first attempt to load the stored state has finished. */
  ready: Promise<void>;
  account: AccountActions;
  alerts: AlertActions;
  chat: ChatActions;
  delivery: DeliveryActions;
  interruptedDrafts: InterruptedDraftActions;
  reports: ReportActions;
  settings: SettingsActions;
  sync: SyncActions;
  navigation: { clearNotificationTarget(): void; clearJoinCode(): void };
  permissions: { requestPermission(kind: PermissionKind): Promise<void> };
  loadPhotoUri(photoUrl: string, size: PhotoSize): Promise<string>;
  retryLoad(): Promise<void>;
  /** Ends timers, subscriptions and the socket, and waits for the requests in flight. */
  dispose(): Promise<void>;
}

/** Call it while the entry point's module loads: a background launch runs the location task without any screen. */
export function createAppServices(device: DeviceServices, { serverUrl }: AppConfig): AppServices {
  const runtime = createRuntime(device, serverUrl);
  const { store } = runtime;
  const pushChannel = new PushChannel(runtime);
  const scheduler = new SyncScheduler(runtime, createSyncJobs(runtime, pushChannel));
  const submitCommand = createCommandSubmitter(runtime, scheduler);
  const lifecycle = new AppLifecycle(runtime, scheduler, pushChannel);
  device.location.setLocationHandler((locations) => lifecycle.handleLocations(locations));
  device.backgroundSync.setSyncHandler(() => lifecycle.handleBackgroundSync());

  return {
    device,
    store,
    i18n: runtime.i18n,
    selectFormatContext: runtime.selectFormatContext,
    ready: lifecycle.loadApp(),
    account: createAccountActions(runtime, scheduler),
    alerts: createAlertActions(runtime),
    chat: createChatActions(runtime, submitCommand),
    delivery: createDeliveryActions(runtime, scheduler, submitCommand),
    interruptedDrafts: createInterruptedDraftActions(runtime, submitCommand),
    reports: createReportActions(runtime, scheduler),
    settings: createSettingsActions(runtime),
    sync: createSyncActions(runtime, scheduler, pushChannel),
    navigation: {
      clearNotificationTarget: () => store.setState({ notificationTarget: null }),
      clearJoinCode: () => store.setState({ joinCode: null }),
    },
    permissions: { requestPermission: (kind) => requestPermission(runtime, kind) },
    loadPhotoUri: (photoUrl, size) => loadPhotoUri(runtime, photoUrl, size),
    retryLoad: () => lifecycle.loadApp(),
    dispose: () => lifecycle.stopApp(),
  };
}
