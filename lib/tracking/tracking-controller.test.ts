import { MINUTE_MS } from "@/constants/time";
import { joinFakeDelivery, startFakeTrip } from "@/tests/fixtures/fake-api-trip";

it("requests no location before Start", async () => {
  const { phone } = await joinFakeDelivery();

  expect(phone.device.location.isRunning).toBe(false);
});

it("starts location updates at Start, before the server has confirmed it", async () => {
  const { phone } = await startFakeTrip();

  expect(phone.device.location.isRunning).toBe(true);
});

it("resumes tracking at launch", async () => {
  const { phone } = await startFakeTrip();
  phone.device.location.isRunning = false;

  await phone.restartApp();
  await phone.flushPromises();

  expect(phone.device.location.isRunning).toBe(true);
});

it("resumes tracking after a background launch only at the next foreground", async () => {
  const { phone } = await startFakeTrip();
  phone.device.appState.setForeground(false);
  phone.device.location.isRunning = false;
  await phone.restartApp();
  await phone.flushPromises();
  expect(phone.device.location.isRunning).toBe(false);

  phone.device.appState.setForeground(true);
  await phone.flushPromises();

  expect(phone.device.location.isRunning).toBe(true);
});

it("keeps the watchdog notification 15 minutes ahead of the last location", async () => {
  const { phone } = await startFakeTrip();

  await phone.parkFor(20 * MINUTE_MS);

  expect([...phone.device.notifications.scheduled.values()]).toMatchObject([
    { title: "Tracking has stopped", dueAtMs: phone.device.clock.getNowMs() + 15 * MINUTE_MS },
  ]);
});

it("stops location updates and the watchdog at UNLOADED", async () => {
  const { phone } = await startFakeTrip();

  await phone.services.delivery.changeStatus({ to: "UNLOADED" });
  await phone.flushPromises();

  expect(phone.device.location.isRunning).toBe(false);
  expect(phone.device.notifications.scheduled.size).toBe(0);
});

it("asks for foreground location before background location", async () => {
  const { phone } = await joinFakeDelivery();
  phone.device.permissions.setGrants({ foregroundLocation: false, backgroundLocation: false });
  await phone.restartApp();

  await phone.services.permissions.requestPermission("backgroundLocation");

  expect(phone.device.permissions.requestedKinds).toEqual(["foregroundLocation", "backgroundLocation"]);
});
