import { HOUR_MS, MINUTE_MS } from "@/constants/time";
import { startFakeTrip } from "@/tests/fixtures/fake-api-trip";

it("offers no break before 30 stationary minutes", async () => {
  const { phone } = await startFakeTrip();

  await phone.parkFor(29 * MINUTE_MS);

  expect(phone.notificationTitles).toEqual([]);
});

it("offers a break once for a stationary period, across a restart", async () => {
  const { phone } = await startFakeTrip();

  await phone.parkFor(31 * MINUTE_MS);
  await phone.restartApp();
  await phone.parkFor(HOUR_MS);

  expect(phone.device.notifications.shown).toMatchObject([
    { title: "Taking a break?", target: { subject: "break" } },
  ]);
});

it("does not count the time in STOPPED towards the break prompt", async () => {
  const { phone } = await startFakeTrip();
  await phone.services.delivery.changeStatus({ to: "STOPPED" });
  await phone.parkFor(45 * MINUTE_MS);

  await phone.services.delivery.changeStatus({ to: "IN_TRANSIT" });
  await phone.parkFor(5 * MINUTE_MS);

  expect(phone.notificationTitles).toEqual([]);
});

it("schedules a reminder when the app is left with unsent data after UNLOADED", async () => {
  const { phone } = await startFakeTrip();
  await phone.services.delivery.changeStatus({ to: "UNLOADED" });

  phone.device.appState.setForeground(false);
  await phone.flushPromises();

  expect([...phone.device.notifications.scheduled.values()]).toMatchObject([
    { id: "unsentData", dueAtMs: phone.device.clock.getNowMs() + 5 * MINUTE_MS },
  ]);
});
