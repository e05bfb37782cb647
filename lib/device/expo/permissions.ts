import { isBatteryOptimizationEnabledAsync } from "expo-battery";
import { openSettings } from "expo-linking";
import * as Location from "expo-location";
import * as Notifications from "expo-notifications";
import { AppState, Linking, Platform } from "react-native";

import type { PermissionKind, PermissionService } from "../permissions";

type PermissionCall = () => Promise<{ granted: boolean; canAskAgain: boolean }>;

/** Both systems report approximate location as granted. */
function isPreciseLocation({ granted, android, ios }: Location.LocationPermissionResponse): boolean {
  return granted && (android?.accuracy === "fine" || ios?.accuracy === "full");
}

async function promptOrOpenSettings(getStatus: PermissionCall, showPrompt: PermissionCall): Promise<void> {
  const status = await getStatus();
  if (status.granted) return;
  if (!status.canAskAgain) return openSettings();

  // iOS can skip the prompt although `canAskAgain` is true, as after "Allow Once". A prompt deactivates the app.
  let wasPromptShown = false;
  const subscription = AppState.addEventListener("change", (state) => {
    if (state !== "active") wasPromptShown = true;
  });
  const { granted } = await showPrompt().finally(() => subscription.remove());
  if (!granted && !wasPromptShown) await openSettings();
}

/** Android offers the upgrade in a prompt; iOS only in the settings. */
async function requestPreciseLocation(): Promise<void> {
  if (!isPreciseLocation(await Location.requestForegroundPermissionsAsync())) await openSettings();
}

/** iOS lets an app open only its own settings page. */
function openLocationSettings(): Promise<void> {
  return Platform.OS === "android"
    ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
    : openSettings();
}

const PERMISSION_REQUESTS: Record<PermissionKind, () => Promise<void>> = {
  foregroundLocation: () =>
    promptOrOpenSettings(Location.getForegroundPermissionsAsync, Location.requestForegroundPermissionsAsync),
  backgroundLocation: () =>
    promptOrOpenSettings(Location.getBackgroundPermissionsAsync, Location.requestBackgroundPermissionsAsync),
  preciseLocation: requestPreciseLocation,
  locationServices: openLocationSettings,
  notifications: () =>
    promptOrOpenSettings(Notifications.getPermissionsAsync, Notifications.requestPermissionsAsync),
  // Android's battery optimisation list opens with a filter that hides every optimised app.
  batteryExemption: () => openSettings(),
};

export const permissionService: PermissionService = {
  async getGrants() {
    const [foreground, background, locationServices, notifications, isBatteryOptimized] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
      Notifications.getPermissionsAsync(),
      isBatteryOptimizationEnabledAsync(),
    ]);
    return {
      foregroundLocation: foreground.granted,
      backgroundLocation: background.granted,
      preciseLocation: isPreciseLocation(foreground),
      locationServices,
      notifications: notifications.granted,
      batteryExemption: !isBatteryOptimized,
    };
  },

  requestPermission: (kind) => PERMISSION_REQUESTS[kind](),
};
