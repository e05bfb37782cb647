import type { DeviceServices } from "@/lib/device/device-services";
import type { PushGateway } from "@/lib/device/push-gateway";
import { createSocketPushGateway } from "@/lib/sync/socket-push-gateway";

import { FakeAppStateService } from "./app-state-fake";
import { FakeBackgroundSyncService } from "./background-sync-fake";
import { FakeBatteryService } from "./battery-fake";
import { FakeClock } from "./clock-fake";
import { FakeHapticsService, FakeKeepAwakeService, FakeSpeechService } from "./feedback-fake";
import { FakeFileService } from "./files-fake";
import { FakeLinkService } from "./links-fake";
import { FakeLocationService } from "./location-fake";
import { type FakeNetworkOptions, FakeNetworkService } from "./network-fake";
import { FakeNotificationService } from "./notifications-fake";
import { FakePermissionService } from "./permissions-fake";
import { FakePhotoService } from "./photos-fake";
import { FakeKeyValueStorage, FakeTokenStorage } from "./storage-fake";

export interface FakeDeviceOptions extends FakeNetworkOptions {
  serverUrl: string;
  /** Freezes the clock at this time until it is advanced. */
  startTimeMs?: number;
  locales?: string[];
  /** The server's WebSocket when omitted. */
  push?: PushGateway;
}

export interface FakeDevice extends DeviceServices {
  appState: FakeAppStateService;
  backgroundSync: FakeBackgroundSyncService;
  battery: FakeBatteryService;
  clock: FakeClock;
  files: FakeFileService;
  haptics: FakeHapticsService;
  keepAwake: FakeKeepAwakeService;
  links: FakeLinkService;
  location: FakeLocationService;
  network: FakeNetworkService;
  notifications: FakeNotificationService;
  permissions: FakePermissionService;
  photos: FakePhotoService;
  speech: FakeSpeechService;
  storage: FakeKeyValueStorage;
  tokenStorage: FakeTokenStorage;
}

/** A phone that is online, charging and in the foreground, with every permission granted. */
export function createFakeDevice(options: FakeDeviceOptions): FakeDevice {
  const { serverUrl, startTimeMs, locales = ["en-GB"], push } = options;
  const clock = new FakeClock(startTimeMs);
  const network = new FakeNetworkService(clock, options);
  return {
    appState: new FakeAppStateService(),
    backgroundSync: new FakeBackgroundSyncService(),
    battery: new FakeBatteryService(),
    clock,
    files: new FakeFileService(network.httpAdapter),
    haptics: new FakeHapticsService(),
    keepAwake: new FakeKeepAwakeService(),
    links: new FakeLinkService(),
    localization: {
      getLocales: () => locales,
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    location: new FakeLocationService(),
    network,
    notifications: new FakeNotificationService(clock),
    permissions: new FakePermissionService(),
    photos: new FakePhotoService(),
    push: push ?? createSocketPushGateway(serverUrl, (url) => network.createWebSocket(url)),
    speech: new FakeSpeechService(),
    storage: new FakeKeyValueStorage(),
    tokenStorage: new FakeTokenStorage(),
    generateId: () => crypto.randomUUID(),
  };
}
