import polishTexts from "@/common/locales/pl/notifications.json";
import { FOREGROUND_CYCLE_INTERVAL_MS } from "@/constants/sync";
import { MINUTE_MS } from "@/constants/time";
import { joinFakeDelivery, startFakeTrip } from "@/tests/fixtures/fake-api-trip";
import { silenceWarnings } from "@/tests/fixtures/silence-warnings";

silenceWarnings();

it("requests no location before Start", async () => {
  const { phone } = await joinFakeDelivery();

  expect(phone.device.location.isRunning).toBe(false);
});

it("starts location updates at Start, before the server has confirmed it", async () => {
  const { phone } = await startFakeTrip();

  expect(phone.device.location.isRunning).toBe(true);
});

it("translates the foreground service's notification when the language changes", async () => {
  const { phone } = await startFakeTrip();

  await phone.services.settings.updateSettings({ language: "pl" });
  await phone.flushPromises();

  expect(phone.device.location.notice).toEqual(polishTexts.trackingActive);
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

it("repeats a start of location updates that the system refused", async () => {
  const { phone } = await joinFakeDelivery();
  jest.spyOn(phone.device.location, "startUpdates").mockRejectedValueOnce(new Error("start refused"));
  await phone.services.delivery.startDelivery();
  await phone.flushPromises();

  phone.device.clock.advanceTime(FOREGROUND_CYCLE_INTERVAL_MS);
  await phone.flushPromises();

  expect(phone.device.location.isRunning).toBe(true);
});

it("does not restart location updates while location services are off", async () => {
  const { phone } = await startFakeTrip();
  phone.device.appState.setForeground(false);
  phone.device.permissions.setGrants({ locationServices: false });
  const startUpdates = jest.spyOn(phone.device.location, "startUpdates");

  phone.device.appState.setForeground(true);
  await phone.flushPromises();

  expect(startUpdates).not.toHaveBeenCalled();
});

it("schedules the watchdog notification every 30 s", async () => {
  const { phone } = await startFakeTrip();
  const scheduleNotification = jest.spyOn(phone.device.notifications, "scheduleNotification");

  await phone.parkFor(2 * MINUTE_MS);

  expect(scheduleNotification).toHaveBeenCalledTimes(5);
});

it("removes a displayed watchdog notification when locations arrive again", async () => {
  const { phone } = await startFakeTrip();
  phone.device.clock.advanceTime(20 * MINUTE_MS);
  const cancelNotification = jest.spyOn(phone.device.notifications, "cancelNotification");

  await phone.parkFor(0);

  expect(cancelNotification).toHaveBeenCalledWith("trackingStopped");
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
