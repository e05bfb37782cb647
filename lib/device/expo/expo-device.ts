import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import { createSocketPushGateway } from "@/lib/sync/socket-push-gateway";

import { systemClock } from "../clock";
import type { DeviceServices } from "../device-services";
import { appStateService } from "./app-state";
import { backgroundSyncService } from "./background-sync";
import { batteryService } from "./battery";
import { fileService } from "./files";
import { hapticsService } from "./haptics";
import { keepAwakeService } from "./keep-awake";
import { linkService } from "./links";
import { localizationService } from "./localization";
import { locationService } from "./location";
import { createNetworkService } from "./network";
import { createNotificationService } from "./notifications";
import { permissionService } from "./permissions";
import { photoService } from "./photos";
import { speechService } from "./speech";
import { tokenStorage } from "./token-storage";

export function createExpoDevice(serverUrl: string): DeviceServices {
  return {
    appState: appStateService,
    backgroundSync: backgroundSyncService,
    battery: batteryService,
    clock: systemClock,
    files: fileService,
    haptics: hapticsService,
    keepAwake: keepAwakeService,
    links: linkService,
    localization: localizationService,
    location: locationService,
    network: createNetworkService(serverUrl),
    notifications: createNotificationService(),
    permissions: permissionService,
    photos: photoService,
    push: createSocketPushGateway(serverUrl, (url) => new WebSocket(url)),
    speech: speechService,
    storage: AsyncStorage,
    tokenStorage,
    generateId: randomUUID,
  };
}
