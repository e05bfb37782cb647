import { startTrip } from "./support/test-trip";

async function unloadWithoutSignal() {
  const trip = await startTrip();
  const { phone } = trip;
  phone.device.network.setInterceptor(() => Promise.reject(new Error("no signal")));
  await phone.driveTo(2_000);
  await phone.services.delivery.changeStatus({ to: "UNLOADED" });
  await phone.services.sync.sendNow();
  await phone.restartApp();
  phone.device.network.setInterceptor(null);
  return trip;
}

it("sends an offline UNLOADED and its fixes without the app being opened", async () => {
  const { phone, desk } = await unloadWithoutSignal();

  await phone.device.backgroundSync.runTaskIfEnabled();

  expect((await desk.fetchDelivery()).status).toBe("UNLOADED");
  expect(await desk.fetchFixes()).toHaveLength(9);
});

it("ends the background task once the queues are empty", async () => {
  const { phone } = await unloadWithoutSignal();
  expect(phone.device.backgroundSync.isEnabled).toBe(true);

  await phone.device.backgroundSync.runTaskIfEnabled();

  expect(phone.device.backgroundSync.isEnabled).toBe(false);
});
