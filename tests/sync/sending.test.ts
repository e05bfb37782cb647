import { HOUR_MS, MINUTE_MS } from "@/constants/time";
import { SAMPLE_PICTURE } from "@/dev/photos-fake";
import { waitUntil } from "@/dev/stack/wait-until";
import { selectLocalTripSummary } from "@/lib/trip/trip-summary";

import {
  respondAsCaptivePortal,
  respondWithError,
  dropResponse,
  interceptPath,
} from "./support/interceptors";
import { createTestDesk, prepareTrip, reconnectPhone, startTrip } from "./support/test-trip";

it("keeps its queues and session behind a captive portal", async () => {
  const { phone } = await startTrip();
  phone.device.network.setInterceptor(respondAsCaptivePortal);

  await phone.services.delivery.changeStatus({ to: "DELAYED" });
  await phone.driveTo(5_000);
  await phone.services.sync.sendNow();

  expect(phone.health).toMatchObject({ queuedFixCount: 21, queuedCommandCount: 1 });
  expect([phone.stage, phone.state.clockOffsetMs]).toEqual(["trip", 0]);
});

it.each(["/fixes", "/photos", "/status", "/messages"])(
  "stores no duplicate when responses of %s are lost",
  async (path) => {
    const { phone, desk } = await startTrip();
    phone.device.network.setInterceptor(interceptPath(path, dropResponse));

    await phone.driveTo(2_000);
    await phone.services.delivery.changeStatus({ to: "PROBLEM", picture: SAMPLE_PICTURE });
    await phone.services.chat.sendMessage({ text: "Flat tyre" });
    await phone.services.sync.sendNow();
    await reconnectPhone(phone);

    const { statusChanges } = await desk.fetchDelivery();
    expect(statusChanges.filter((change) => change.to === "PROBLEM")).toHaveLength(1);
    expect(await desk.fetchMessages()).toHaveLength(1);
    expect(await desk.fetchFixes()).toHaveLength(9);
  },
);

it("sends 5,000 queued fixes as soon as the signal returns during the longest backoff", async () => {
  const { phone, desk } = await startTrip();
  phone.device.network.setOnline(false);
  const locations = phone.generateDriveTo(1_300_000);
  await phone.replayTrace(locations.slice(0, 100));
  await phone.replayInOneTask(locations.slice(100, 9_999));
  expect(phone.health.queuedFixCount).toBe(5_000);

  phone.device.network.setOnline(true);
  await waitUntil("the queue is empty", () => phone.health.queuedCount === 0);

  expect(await desk.fetchFixes()).toHaveLength(5_000);
});

it("cancels the backoff at the first successful poll after a server outage", async () => {
  const { phone } = await startTrip();
  phone.device.network.setInterceptor(respondWithError(503, "service_unavailable"));
  await phone.parkFor(5 * MINUTE_MS);

  phone.device.network.setInterceptor(null);
  await phone.parkFor(MINUTE_MS / 2);

  expect(phone.health.queuedFixCount).toBeLessThanOrEqual(1);
});

it.each([
  [408, "internal_error"],
  [429, "rate_limited"],
  [507, "storage_full"],
] as const)("keeps a command queued after status %d", async (status, code) => {
  const { phone } = await startTrip();
  phone.device.network.setInterceptor(respondWithError(status, code));

  await phone.services.delivery.changeStatus({ to: "PROBLEM", picture: SAMPLE_PICTURE });
  await phone.services.sync.sendNow();

  expect(phone.health).toMatchObject({ queuedCommandCount: 1, queuedPhotoCount: 1 });
});

it("shows why a command was refused and sends the later ones", async () => {
  const { phone, desk } = await startTrip();
  phone.device.network.setOnline(false);
  await phone.services.delivery.changeStatus({ to: "STOPPED", note: "Coffee" });
  await phone.services.chat.sendMessage({ text: "Back soon" });

  await desk.setStatus("DELAYED");
  await reconnectPhone(phone);

  expect(phone.state.rejections).toMatchObject([
    { errorCode: "status_conflict", status: "STOPPED", text: "Coffee" },
  ]);
  expect(await desk.fetchMessages()).toMatchObject([{ text: "Back soon" }]);
});

it("never shows the previous status while a change is being confirmed", async () => {
  const { phone } = await startTrip();
  const shownStatuses: unknown[] = [];
  phone.services.store.subscribe(
    () => phone.delivery?.status,
    (status) => shownStatuses.push(status),
  );

  await phone.services.delivery.changeStatus({ to: "DELAYED" });
  await phone.services.sync.sendNow();

  expect([shownStatuses, phone.state.outbox]).toEqual([["DELAYED"], []]);
});

it("keeps the true times and the full track of a trip made offline", async () => {
  const { phone, desk } = await prepareTrip({ checklist: [{ label: "Seal", requiresPhoto: true }] });
  await phone.services.delivery.joinDelivery(desk.delivery.code);
  phone.device.network.setOnline(false);
  const itemId = desk.delivery.checklist[0]!.id;

  await phone.services.delivery.setChecklistItem({ itemId, done: true, picture: SAMPLE_PICTURE });
  await phone.services.delivery.startDelivery();
  const startedAtMs = phone.device.clock.getNowMs();
  await phone.driveTo(90_000);
  await phone.services.delivery.changeStatus({ to: "UNLOADED" });
  const endedAtMs = phone.device.clock.getNowMs();
  await phone.restartApp();
  expect([phone.stage, selectLocalTripSummary(phone.state).distanceKm]).toEqual([
    "summary",
    expect.closeTo(90, 0),
  ]);
  phone.device.clock.advanceTime(HOUR_MS);
  await reconnectPhone(phone);

  const { startedAt, endedAt, distanceKm } = await desk.fetchDelivery();
  expect([Date.parse(startedAt!), Date.parse(endedAt!)]).toEqual([startedAtMs, endedAtMs]);
  expect(distanceKm).toBeCloseTo(90, 0);
});

it("sends a closed delivery's data when the next one is joined", async () => {
  const { phone, desk } = await startTrip();
  phone.device.network.setInterceptor(respondAsCaptivePortal);
  await phone.driveTo(5_000);
  await phone.services.delivery.changeStatus({ to: "UNLOADED" });
  await phone.services.delivery.closeDelivery();
  const nextDesk = await createTestDesk();

  phone.device.network.setInterceptor(null);
  await phone.startDelivery(nextDesk.delivery.code);

  expect(await desk.fetchDelivery()).toMatchObject({ status: "UNLOADED", distanceKm: expect.closeTo(5, 1) });
  expect(await nextDesk.fetchDelivery()).toMatchObject({ status: "IN_TRANSIT", distanceKm: 0 });
});

it("reports with their times that location was turned off and on while offline", async () => {
  const { phone, desk } = await startTrip();
  const { permissions, clock, network, location } = phone.device;
  network.setOnline(false);
  const turnedOffAtMs = clock.getNowMs();

  permissions.setGrants({ locationServices: false });
  await location.emitLocations([]);
  clock.advanceTime(20 * MINUTE_MS);
  permissions.setGrants({ locationServices: true });
  await location.emitLocations([]);
  await reconnectPhone(phone);

  const { problems } = await desk.fetchDelivery();
  expect(problems).toMatchObject([{ kind: "location_off", locationOffReason: "services_off" }]);
  expect(Date.parse(problems[0]!.startedAt)).toBe(turnedOffAtMs);
  expect(Date.parse(problems[0]!.resolvedAt!)).toBe(turnedOffAtMs + 20 * MINUTE_MS);
});

it("reports a low battery with the next batch, and gets the alert", async () => {
  const { phone, desk } = await startTrip();

  phone.device.battery.setState({ batteryPercent: 15, charging: false });
  await phone.parkFor(2 * MINUTE_MS);

  expect((await desk.fetchDelivery()).problems).toMatchObject([{ kind: "low_battery" }]);
  expect(phone.notificationTitles).toEqual(["Low battery"]);
});
