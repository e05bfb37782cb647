import { isBatteryOptimizationEnabledAsync } from "expo-battery";
import { openSettings } from "expo-linking";
import * as Location from "expo-location";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import { emitAppState } from "@/tests/support/jest/app-state";

import { permissionService } from "./permissions";

jest.mock("expo-battery");
jest.mock("expo-linking");
jest.mock("expo-location");
jest.mock("expo-notifications", () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const location = jest.mocked(Location);
const GRANTED = { granted: true, canAskAgain: true } as Location.PermissionResponse;
const ASKABLE = { ...GRANTED, granted: false };
const BLOCKED = { ...ASKABLE, canAskAgain: false };

function createLocationGrant(isPrecise: boolean): Location.LocationPermissionResponse {
  if (Platform.OS === "android") return { ...GRANTED, android: { accuracy: isPrecise ? "fine" : "coarse" } };
  return { ...GRANTED, ios: { scope: "whenInUse", accuracy: isPrecise ? "full" : "reduced" } };
}

beforeEach(() => {
  location.getForegroundPermissionsAsync.mockResolvedValue(createLocationGrant(true));
  location.getBackgroundPermissionsAsync.mockResolvedValue(ASKABLE);
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(BLOCKED);
  jest.mocked(isBatteryOptimizationEnabledAsync).mockResolvedValue(true);
});

describe("getGrants", () => {
  it("reports each permission separately", async () => {
    expect(await permissionService.getGrants()).toEqual({
      foregroundLocation: true,
      backgroundLocation: false,
      preciseLocation: true,
      locationServices: true,
      notifications: false,
      batteryExemption: false,
    });
  });

  it("does not count approximate location as precise", async () => {
    location.getForegroundPermissionsAsync.mockResolvedValue(createLocationGrant(false));

    expect(await permissionService.getGrants()).toMatchObject({
      foregroundLocation: true,
      preciseLocation: false,
    });
  });
});

describe("requestPermission", () => {
  it("shows only the prompt when the user grants the permission", async () => {
    location.getForegroundPermissionsAsync.mockResolvedValue(ASKABLE);
    location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);

    await permissionService.requestPermission("foregroundLocation");

    expect(location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(openSettings).not.toHaveBeenCalled();
  });

  it("stays in the app when the user declines the prompt", async () => {
    location.requestBackgroundPermissionsAsync.mockImplementation(async () => {
      emitAppState("inactive");
      return BLOCKED;
    });

    await permissionService.requestPermission("backgroundLocation");

    expect(openSettings).not.toHaveBeenCalled();
  });

  it("opens the settings when the system skips the prompt", async () => {
    location.requestBackgroundPermissionsAsync.mockResolvedValue(BLOCKED);

    await permissionService.requestPermission("backgroundLocation");

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it("opens the settings for a permission that cannot be asked again", async () => {
    await permissionService.requestPermission("notifications");

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it("opens the settings when location stays approximate", async () => {
    location.requestForegroundPermissionsAsync.mockResolvedValue(createLocationGrant(false));

    await permissionService.requestPermission("preciseLocation");

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it("opens the location settings on Android and the app's settings on iOS", async () => {
    await permissionService.requestPermission("locationServices");

    expect(jest.mocked(Linking.sendIntent).mock.calls).toEqual(
      Platform.OS === "android" ? [["android.settings.LOCATION_SOURCE_SETTINGS"]] : [],
    );
    expect(openSettings).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
  });

  it("opens the app's settings for the battery exemption", async () => {
    await permissionService.requestPermission("batteryExemption");

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
