import { HOUR_MS, MINUTE_MS } from "@/constants/time";
import { SAMPLE_PICTURE } from "@/dev/photos-fake";
import { calculateDistanceM } from "@/lib/geo/geometry";
import { buildPosition } from "@/tests/fixtures/build-fix";

import { prepareTrip, reconnectPhone, startTrip } from "./support/test-trip";

function calculateErrorMs(timestamp: string | null | undefined, expectedMs: number): number {
  return Math.abs(Date.parse(timestamp!) - expectedMs);
}

it.each([3, -3])("dates fixes correctly with a phone clock %d h off", async (skewHours) => {
  const { phone, desk } = await prepareTrip({}, Date.now() - 5 * MINUTE_MS);
  phone.device.clock.skewMs = skewHours * HOUR_MS;
  await phone.startDelivery(desk.delivery.code);

  await phone.driveTo(5_000);
  await phone.services.sync.sendNow();

  const { lastPosition, problems } = await desk.fetchDelivery();
  expect(calculateDistanceM(lastPosition!, buildPosition(5_000))).toBeLessThan(250);
  expect(calculateErrorMs(lastPosition?.at, phone.device.clock.getTrueTimeMs())).toBeLessThan(MINUTE_MS);
  expect(problems).toEqual([]);
});

it.each([3, -3])("keeps tracking when the phone clock jumps by %d h en route", async (skewHours) => {
  const { phone, desk } = await startTrip({}, Date.now() - 10 * MINUTE_MS);
  await phone.driveTo(5_000);

  phone.device.clock.skewMs = skewHours * HOUR_MS;
  await phone.driveTo(10_000);
  await phone.services.sync.sendNow();

  expect((await desk.fetchDelivery()).distanceKm).toBeCloseTo(10, 0);
});

it("keeps tracking after a location dated next year", async () => {
  const { phone, desk } = await startTrip();
  const [location] = phone.generateParking(0);

  await phone.device.location.emitLocations([{ ...location!, timestampMs: Date.now() + 365 * 24 * HOUR_MS }]);
  await phone.driveTo(5_000);
  await phone.services.sync.sendNow();

  expect((await desk.fetchDelivery()).distanceKm).toBeCloseTo(5, 1);
});

it.each([3, -3])("records locations in satellite time with a phone clock %d h off", async (skewHours) => {
  const { phone, desk } = await prepareTrip();
  phone.device.clock.skewMs = skewHours * HOUR_MS;
  await phone.startDelivery(desk.delivery.code);

  await phone.replayInOneTask(phone.generateDriveTo(5_000));
  await phone.services.sync.sendNow();

  expect((await desk.fetchDelivery()).distanceKm).toBeCloseTo(5, 1);
});

it("keeps the track in order when a 3 min clock error is corrected", async () => {
  const { phone, desk } = await startTrip();
  await phone.driveTo(5_000);

  phone.device.clock.skewMs = 3 * MINUTE_MS;
  await phone.driveTo(15_000);
  await phone.services.sync.sendNow();

  expect((await desk.fetchDelivery()).distanceKm).toBeCloseTo(15, 0);
});

it.each([{ skewsHours: [1] }, { skewsHours: [-1] }, { skewsHours: [1, 0] }, { skewsHours: [-1, 0] }])(
  "dates each fix correctly when the clock error changes offline to $skewsHours h",
  async ({ skewsHours }) => {
    const { phone, desk } = await startTrip();
    const { clock, network } = phone.device;
    const startedAtMs = clock.getTrueTimeMs();
    network.setOnline(false);
    await phone.driveTo(2_000);

    for (const skewHours of skewsHours) {
      clock.skewMs = skewHours * HOUR_MS;
      await phone.driveTo(phone.eastM + 5_000);
    }
    await reconnectPhone(phone);

    const fixes = await desk.fetchFixes();
    const errorsMs = fixes.map((fix) => {
      const drivenHours = calculateDistanceM(buildPosition(0), fix) / 90_000;
      return calculateErrorMs(fix.at, startedAtMs + drivenHours * HOUR_MS);
    });
    expect(fixes.length).toBeGreaterThanOrEqual(phone.eastM / 250);
    expect(Math.max(...errorsMs)).toBeLessThan(MINUTE_MS);
  },
);

it("corrects the times of a stop that was queued after the clock was set forward", async () => {
  const { phone, desk } = await startTrip();
  const { clock, network } = phone.device;
  network.setOnline(false);
  await phone.driveTo(2_000);

  clock.skewMs = HOUR_MS;
  await phone.services.delivery.changeStatus({
    to: "STOPPED",
    stopDurationMinutes: 45,
    picture: SAMPLE_PICTURE,
  });
  await phone.flushPromises();
  await reconnectPhone(phone);

  const { statusChanges, stopUntil } = await desk.fetchDelivery();
  expect(calculateErrorMs(statusChanges.at(-1)?.occurredAt, clock.getTrueTimeMs())).toBeLessThan(MINUTE_MS);
  expect(calculateErrorMs(stopUntil, clock.getTrueTimeMs() + 45 * MINUTE_MS)).toBeLessThan(MINUTE_MS);
});

it("keeps the time of a command that was queued before the clock was set forward", async () => {
  const { phone, desk } = await startTrip();
  const { clock, network } = phone.device;
  await phone.driveTo(2_000);
  network.setOnline(false);
  await phone.services.delivery.changeStatus({ to: "UNLOADED" });
  await phone.flushPromises();

  clock.skewMs = HOUR_MS;
  await reconnectPhone(phone);

  expect(Date.parse((await desk.fetchDelivery()).endedAt!)).toBe(clock.getTrueTimeMs());
});
