import { MINUTE_MS, SECOND_MS } from "@/constants/time";
import { generateDrive } from "@/dev/simulator/generate-trace";
import { selectAlerts } from "@/lib/alerts/alert-selectors";
import { selectThread } from "@/lib/chat/chat-selectors";
import { buildPoint, NOW_MS } from "@/tests/fixtures/api-fixtures";
import { buildPosition, buildRouteLine } from "@/tests/fixtures/build-fix";
import { joinFakeDelivery, startFakeTrip } from "@/tests/fixtures/fake-api-trip";

it("records nothing before Start", async () => {
  const { phone } = await joinFakeDelivery();

  await phone.driveTo(1_000);

  expect(phone.health.queuedFixCount).toBe(0);
});

it("records nothing after UNLOADED", async () => {
  const { phone } = await startFakeTrip();
  await phone.services.delivery.changeStatus({ to: "UNLOADED" });

  await phone.driveTo(1_000);

  expect(phone.health.queuedFixCount).toBe(0);
});

it("discards cached locations from before Start", async () => {
  const { phone } = await startFakeTrip();
  const route = buildRouteLine(0, 1_000);

  await phone.device.location.emitLocations(
    generateDrive({ route, speedKmh: 90, startTimeMs: NOW_MS - MINUTE_MS }),
  );

  expect(phone.health.queuedFixCount).toBe(0);
});

it("skips invalid locations and records the others", async () => {
  const { phone } = await startFakeTrip();
  const locations = phone.generateParking(30 * SECOND_MS);
  const invalidLocations = [{ lat: NaN }, { lon: 181 }, { timestampMs: NaN }].map((fault) => ({
    ...locations[0]!,
    ...fault,
  }));

  await phone.device.location.emitLocations([...invalidLocations, ...locations]);

  expect(phone.health.queuedFixCount).toBe(2);
});

it("sums the distance driven", async () => {
  const { phone } = await startFakeTrip();

  await phone.driveTo(10_000);

  expect(phone.state.recording.distanceKm).toBeCloseTo(10, 1);
});

it("changes neither the chat nor the alert list with a new fix", async () => {
  const { phone } = await startFakeTrip({ points: [buildPoint()] });
  await phone.services.chat.sendMessage({ text: "Loaded" });
  await phone.driveTo(1_000);
  const [thread, alerts] = [selectThread(phone.state), selectAlerts(phone.state)];

  await phone.driveTo(1_250);

  expect(selectThread(phone.state)).toBe(thread);
  expect(selectAlerts(phone.state)).toBe(alerts);
});

it("writes under 20 KB for each fix while the queue passes 5,000 with 500 points", async () => {
  const points = Array.from({ length: 500 }, (_item, index) =>
    buildPoint(buildPosition(-1_000 * (index + 1))),
  );
  const { phone } = await startFakeTrip({ points });
  const { storage } = phone.device;
  await phone.replayInOneTask(phone.generateDriveTo(4_950 * 250));
  expect(phone.health.queuedFixCount).toBeGreaterThan(4_900);

  const writtenSizes: number[] = [];
  for (const nextLocation of phone.generateDriveTo(5_150 * 250)) {
    storage.writtenCharacterCount = 0;
    await phone.replayTrace([nextLocation]);
    writtenSizes.push(storage.writtenCharacterCount);
  }

  expect(Math.max(...writtenSizes)).toBeLessThan(20_000);
});
