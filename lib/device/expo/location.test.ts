import * as Location from "expo-location";
import { defineTask, type TaskManagerError } from "expo-task-manager";
import { Platform } from "react-native";

import type { DeviceLocation, LocationHandler } from "../location";
import { locationService } from "./location";

jest.mock("expo-location");
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

const COORDS = { latitude: 52.2, longitude: 21, speed: 25, heading: 270, accuracy: 8 };

async function startAndGetOptions(): Promise<Location.LocationTaskOptions> {
  await locationService.startUpdates({ title: "Tracking", body: "Delivery in transit" });
  return jest.mocked(Location.startLocationUpdatesAsync).mock.lastCall![1]!;
}

function runTask(
  handler: LocationHandler,
  data: unknown,
  error: TaskManagerError | null = null,
): Promise<void> {
  locationService.setLocationHandler(handler);
  const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall!;
  return executeTask({ data, error, executionInfo: { eventId: "1", taskName } });
}

async function receiveLocation(overrides: Partial<typeof COORDS>): Promise<DeviceLocation[]> {
  const handler = jest.fn();
  await runTask(handler, { locations: [{ coords: { ...COORDS, ...overrides }, timestamp: 1_000.4 }] });
  return handler.mock.lastCall[0];
}

describe("startUpdates", () => {
  it("requests an accurate location every 5 s with no distance filter", async () => {
    expect(await startAndGetOptions()).toMatchObject({
      accuracy: Location.Accuracy.High,
      timeInterval: 5_000,
      distanceInterval: 0,
      deferredUpdatesInterval: Platform.select({ ios: 5_000, android: 0 }),
    });
  });

  it("keeps iOS from pausing updates for a parked truck", async () => {
    expect((await startAndGetOptions()).pausesUpdatesAutomatically).toBe(false);
  });

  it("starts a foreground service that survives a swipe-away", async () => {
    expect((await startAndGetOptions()).foregroundService).toEqual({
      notificationTitle: "Tracking",
      notificationBody: "Delivery in transit",
      killServiceOnDestroy: false,
    });
  });

  it("starts the task that setLocationHandler defined", async () => {
    locationService.setLocationHandler(jest.fn());

    await startAndGetOptions();

    const definedTaskName = jest.mocked(defineTask).mock.lastCall![0];
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(definedTaskName, expect.anything());
  });
});

describe("stopUpdates", () => {
  it.each([
    [true, 1],
    [false, 0],
  ])("with updates running = %s, makes %d native calls", async (isRunning, expectedCallCount) => {
    jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(isRunning);

    await locationService.stopUpdates();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe("location task", () => {
  it("converts metres per second to km/h and rounds the timestamp", async () => {
    expect(await receiveLocation({})).toEqual([
      { lat: 52.2, lon: 21, speedKmh: 90, heading: 270, accuracyM: 8, timestampMs: 1_000 },
    ]);
  });

  it("maps the unknown speed and heading of iOS to null", async () => {
    expect(await receiveLocation({ speed: -1, heading: -1 })).toMatchObject([
      { speedKmh: null, heading: null },
    ]);
  });

  it("maps the unknown heading and accuracy of Android to null", async () => {
    const locations = await receiveLocation({ speed: 0, heading: 0, accuracy: 0 });

    expect(locations).toMatchObject([{ heading: null, accuracyM: null }]);
  });

  it("keeps the heading of a truck that drives due north", async () => {
    expect(await receiveLocation({ heading: 0 })).toMatchObject([{ heading: 0 }]);
  });

  it("drops a location whose coordinates iOS marks as invalid", async () => {
    expect(await receiveLocation({ accuracy: -1 })).toEqual([]);
  });

  it("passes an empty batch after an error", async () => {
    const handler = jest.fn();

    await runTask(handler, null, { code: 1, message: "denied" });

    expect(handler).toHaveBeenCalledWith([]);
  });

  it("ends only when the handler has finished", () => {
    const handlerResult = Promise.resolve();

    expect(runTask(() => handlerResult, { locations: [] })).toBe(handlerResult);
  });
});
