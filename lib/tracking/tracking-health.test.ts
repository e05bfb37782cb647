import { MINUTE_MS } from "@/constants/time";
import { startFakeTrip } from "@/tests/fixtures/fake-api-trip";

it.each([
  { elapsedMs: 5 * MINUTE_MS - 1, expected: "ok" },
  { elapsedMs: 5 * MINUTE_MS, expected: "warning" },
  { elapsedMs: 15 * MINUTE_MS - 1, expected: "warning" },
  { elapsedMs: 15 * MINUTE_MS, expected: "critical" },
])("is $expected after $elapsedMs ms without a sent position", async ({ elapsedMs, expected }) => {
  const { phone } = await startFakeTrip();

  phone.device.clock.advanceTime(elapsedMs);

  expect(phone.health.level).toBe(expected);
});

it("names the connection when recorded fixes cannot be sent", async () => {
  const { phone } = await startFakeTrip();

  await phone.parkFor(3 * MINUTE_MS);

  expect(phone.health).toMatchObject({ cause: "no_connection", queuedFixCount: 7, queuedCommandCount: 1 });
});

it("names location access when a permission is lost", async () => {
  const { phone } = await startFakeTrip();

  phone.device.permissions.setGrants({ preciseLocation: false });
  await phone.parkFor(0);

  expect(phone.health.cause).toBe("location_off");
});
