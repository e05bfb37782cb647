import {
  Accuracy,
  ActivityType,
  hasStartedLocationUpdatesAsync,
  type LocationObject,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
} from "expo-location";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";

import { LOCATION_INTERVAL_MS } from "@/constants/tracking";

import type { DeviceLocation, LocationService } from "../location";

/** The system stores this name. Changing it would stop the tracking of a trip that spans an app update. */
const LOCATION_TASK_NAME = "kilopost-location";
const KMH_PER_METER_PER_SECOND = 3.6;

/** iOS marks a location whose coordinates are invalid with a negative accuracy. */
function hasValidCoordinates({ coords }: LocationObject): boolean {
  return coords.accuracy === null || coords.accuracy >= 0;
}

/** An unknown speed or heading is -1 on iOS. On Android an unknown speed, heading or accuracy is 0. */
function convertLocation({ coords, timestamp }: LocationObject): DeviceLocation {
  const { speed, heading } = coords;
  const isHeadingKnown = heading !== null && heading >= 0 && !(heading === 0 && speed === 0);
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    speedKmh: speed !== null && speed >= 0 ? speed * KMH_PER_METER_PER_SECOND : null,
    heading: isHeadingKnown ? heading : null,
    accuracyM: coords.accuracy || null,
    timestampMs: Math.round(timestamp),
  };
}

export const locationService: LocationService = {
  setLocationHandler(handler) {
    defineTask<{ locations: LocationObject[] }>(LOCATION_TASK_NAME, ({ data, error }) =>
      // An error is how iOS reports a revoked permission; an empty batch makes the handler check permissions.
      handler(error ? [] : data.locations.filter(hasValidCoordinates).map(convertLocation)),
    );
  },

  startUpdates: (notice) =>
    startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      accuracy: Accuracy.High,
      timeInterval: LOCATION_INTERVAL_MS,
      distanceInterval: 0,
      // iOS ignores timeInterval and measures every second; this batches its updates in the background.
      deferredUpdatesInterval: Platform.OS === "ios" ? LOCATION_INTERVAL_MS : 0,
      activityType: ActivityType.AutomotiveNavigation,
      // The native default is true, and iOS does not resume paused updates in the background.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: notice.title,
        notificationBody: notice.body,
        killServiceOnDestroy: false,
      },
    }),

  async stopUpdates() {
    if (await hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME))
      await stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  },
};
