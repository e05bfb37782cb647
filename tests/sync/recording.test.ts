import { HOUR_MS, MINUTE_MS } from "@/constants/time";
import type { DeviceLocation } from "@/lib/device/location";
import { buildPosition } from "@/tests/fixtures/build-fix";
import type { TestPhone } from "@/tests/fixtures/test-phone";

import { reconnectPhone, startTrip } from "./support/test-trip";

const TASK = { ...buildPosition(500), name: "Depot", type: "task" } as const;

function insertOutlier(locations: DeviceLocation[], outlierIndex: number): DeviceLocation[] {
  return locations.map((location, index) =>
    index === outlierIndex ? { ...location, ...buildPosition(9_000), accuracyM: 28 } : location,
  );
}

it.each<[string, (locations: DeviceLocation[]) => DeviceLocation[]]>([
  ["in the middle", (locations) => insertOutlier(locations, 3_000)],
  ["as the first fix", (locations) => insertOutlier(locations, 0)],
  ["after a gap", (locations) => [...locations.slice(0, 3_000), ...insertOutlier(locations.slice(3_120), 0)]],
])("gains no distance in 11 parked hours with a 9 km outlier %s", async (_description, addOutlier) => {
  const { phone, desk } = await startTrip();
  phone.device.network.setOnline(false);

  await phone.replayInOneTask(addOutlier(phone.generateParking(11 * HOUR_MS)));
  await reconnectPhone(phone);

  expect((await desk.fetchFixes()).length).toBeGreaterThan(1_290);
  expect((await desk.fetchDelivery()).distanceKm).toBe(0);
});

it("keeps sending while parked, so that no signal is lost", async () => {
  const { phone, desk } = await startTrip({}, Date.now() - 20 * MINUTE_MS);

  await phone.parkFor(20 * MINUTE_MS);

  const { lastPositionAt, problems } = await desk.fetchDelivery();
  expect(phone.device.clock.getNowMs() - Date.parse(lastPositionAt!)).toBeLessThanOrEqual(1.5 * MINUTE_MS);
  expect(problems).toEqual([]);
});

describe("while every location is inaccurate", () => {
  function parkWithoutGps(phone: TestPhone): Promise<void> {
    const locations = phone.generateParking(7 * MINUTE_MS);
    return phone.replayTrace(locations.map((location) => ({ ...location, accuracyM: 900 })));
  }

  it("still reports the battery", async () => {
    const { phone, desk } = await startTrip();
    phone.device.battery.setState({ batteryPercent: 41 });

    await parkWithoutGps(phone);

    expect((await desk.fetchDelivery()).device?.batteryPercent).toBe(41);
  });

  it("does not count an empty batch as a sent position", async () => {
    const { phone } = await startTrip();
    await phone.parkFor(MINUTE_MS);

    await parkWithoutGps(phone);
    phone.device.appState.setForeground(true);

    expect(phone.health).toMatchObject({ level: "warning", cause: "no_gps", queuedCount: 0 });
  });
});

it("loses no fix when location tasks overlap", async () => {
  const { phone, desk } = await startTrip();
  const locations = phone.generateDriveTo(5_000);
  phone.device.clock.advanceTime(4 * MINUTE_MS);

  await Promise.all(locations.map((location) => phone.device.location.emitLocations([location])));
  await phone.services.sync.sendNow();

  expect(await desk.fetchFixes()).toHaveLength(21);
});

it.each([1, 2, 3, 4, 5, 6, 7, 8])(
  "loses and repeats nothing when the process is killed after storage write %d of a task",
  async (writeCount) => {
    const { phone, desk } = await startTrip({ points: [TASK] });
    const locations = phone.generateDriveTo(500);
    phone.device.clock.advanceTime(MINUTE_MS);

    const termination = phone.process.killAfterWrites(writeCount);
    void phone.device.location.emitLocations(locations);
    await termination;
    await phone.restartApp();
    await phone.parkFor(MINUTE_MS);
    await phone.services.sync.sendNow();

    expect(await desk.fetchFixes()).toHaveLength(6);
    expect(await desk.fetchAlerts("task")).toHaveLength(1);
  },
);
