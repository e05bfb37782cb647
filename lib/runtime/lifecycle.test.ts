import { MINUTE_MS, SECOND_MS } from "@/constants/time";
import { signInToFakeApi, startFakeTrip } from "@/tests/fixtures/fake-api-trip";
import { silenceWarnings } from "@/tests/fixtures/silence-warnings";

silenceWarnings();

it("overwrites nothing while the storage is unreadable", async () => {
  const { phone } = await startFakeTrip();
  const storedRows = new Map(phone.device.storage.rows);

  phone.device.storage.isUnreadable = true;
  await phone.restartApp();
  await phone.parkFor(MINUTE_MS);

  expect(phone.stage).toBe("loadFailed");
  expect(phone.device.storage.rows).toEqual(storedRows);
});

it("loads at the first location task after the storage becomes readable", async () => {
  const { phone } = await startFakeTrip();
  phone.device.storage.isUnreadable = true;
  await phone.restartApp();

  phone.device.storage.isUnreadable = false;
  await phone.parkFor(MINUTE_MS);

  expect(phone.health.queuedFixCount).toBe(3);
});

it("ends a location task within 15 s when the server does not respond", async () => {
  const { phone } = await startFakeTrip();
  phone.device.appState.setForeground(false);
  phone.device.network.setInterceptor(() => new Promise(jest.fn()));
  const onTaskEnd = jest.fn();

  void phone.parkFor(0).then(onTaskEnd);
  await phone.flushPromises();
  expect(onTaskEnd).not.toHaveBeenCalled();
  phone.device.clock.advanceTime(14 * SECOND_MS);
  await phone.flushPromises();

  expect(onTaskEnd).toHaveBeenCalled();
});

it.each([
  { url: "kilopost://join/waw7-k4m9", expected: "WAW7K4M9" },
  { url: "kilopost://settings", expected: null },
])("offers the code $expected for the link $url", async ({ url, expected }) => {
  const { phone } = await signInToFakeApi();

  phone.device.links.receiveLink(url);

  expect(phone.state.joinCode).toBe(expected);
});

it("keeps a background location task open while an earlier request is in flight", async () => {
  const { phone } = await startFakeTrip();
  phone.device.network.setInterceptor(() => new Promise(jest.fn()));
  void phone.services.sync.sendNow();
  await phone.flushPromises();
  phone.device.appState.setForeground(false);
  const onTaskEnd = jest.fn();

  void phone.parkFor(0).then(onTaskEnd);
  await phone.flushPromises();

  expect(onTaskEnd).not.toHaveBeenCalled();
});

it("reads the permissions every 30 s in the background", async () => {
  const { phone } = await startFakeTrip();
  phone.device.appState.setForeground(false);
  const getGrants = jest.spyOn(phone.device.permissions, "getGrants");

  await phone.parkFor(2 * MINUTE_MS);

  expect(getGrants).toHaveBeenCalledTimes(5);
});
