import { addPoint, cancelDelivery, releaseDelivery, updateDelivery } from "@/common/api";
import { MINUTE_MS } from "@/constants/time";
import { SAMPLE_PICTURE } from "@/dev/photos-fake";
import { waitUntil } from "@/dev/stack/wait-until";
import { selectAlerts } from "@/lib/alerts/alert-selectors";
import { buildPosition, buildRouteLine } from "@/tests/fixtures/build-fix";
import { getTestServer } from "@/tests/support/jest/get-test-server";

import { prepareTrip, reconnectPhone, startTrip } from "./support/test-trip";

it("receives an operator's status change over the socket", async () => {
  const { phone, desk } = await startTrip();
  phone.device.appState.setForeground(true);
  await waitUntil("the socket is connected", () => phone.state.isPushConnected);

  await desk.setStatus("DELAYED");
  await waitUntil("the alert arrives", () => selectAlerts(phone.state).length > 0);

  expect(phone.delivery?.status).toBe("DELAYED");
  expect(selectAlerts(phone.state)).toMatchObject([{ params: { status: "DELAYED", by: "operator" } }]);
});

it("applies each event of an outage once, although both socket and poll deliver it", async () => {
  const { phone, desk } = await startTrip();
  phone.device.appState.setForeground(true);
  phone.device.network.setOnline(false);
  await desk.setStatus("DELAYED");
  await desk.setStatus("IN_TRANSIT");

  await reconnectPhone(phone);
  await waitUntil("the socket is connected", () => phone.state.isPushConnected);

  expect(phone.notificationTitles).toEqual(["Status set to Delayed", "Status set to In transit"]);
  expect(phone.delivery?.statusChanges).toEqual((await desk.fetchDelivery()).statusChanges);
});

it("stops tracking in the location task when the operator sets UNLOADED", async () => {
  const { phone, desk } = await startTrip();
  await phone.restartApp();

  await desk.setStatus("UNLOADED");
  await phone.parkFor(MINUTE_MS);

  expect([phone.stage, phone.device.location.isRunning]).toEqual(["summary", false]);
  expect(phone.notificationTitles).toEqual(["Status set to Unloaded"]);
  expect(phone.device.notifications.scheduled.size).toBe(0);
});

it("delivers a queued PROBLEM's photo and the earlier fixes after the operator's UNLOADED", async () => {
  const { phone, desk } = await startTrip();
  phone.device.network.setOnline(false);
  await phone.driveTo(5_000);
  await phone.services.delivery.changeStatus({ to: "PROBLEM", picture: SAMPLE_PICTURE });

  await desk.setStatus("UNLOADED");
  await reconnectPhone(phone);

  const { status, statusChanges } = await desk.fetchDelivery();
  expect([status, phone.delivery?.status]).toEqual(["UNLOADED", "UNLOADED"]);
  expect(statusChanges.at(-1)).toMatchObject({
    to: "PROBLEM",
    outcome: "rejected",
    photoUrl: expect.any(String),
  });
  expect(await desk.fetchFixes()).toHaveLength(21);
});

it("delivers the queued data and stops tracking when the code was released while offline", async () => {
  const { phone, desk } = await startTrip();
  phone.device.network.setOnline(false);
  await phone.driveTo(5_000);
  await phone.services.chat.sendMessage({ picture: SAMPLE_PICTURE });

  await releaseDelivery(desk.request);
  await reconnectPhone(phone);

  expect([phone.state.assignmentEndReason, phone.device.location.isRunning]).toEqual(["released", false]);
  expect(await desk.fetchFixes()).toHaveLength(21);
  expect(await desk.fetchMessages()).toMatchObject([{ late: true, imageUrl: expect.any(String) }]);
});

it("receives a cancellation over the socket", async () => {
  const { phone, desk } = await prepareTrip();
  await phone.services.delivery.joinDelivery(desk.delivery.code);
  await waitUntil("the socket is connected", () => phone.state.isPushConnected);

  await cancelDelivery(desk.request);
  await waitUntil("the assignment has ended", () => phone.stage === "assignmentEnded");

  expect(phone.state.assignmentEndReason).toBe("cancelled");
});

it("frees the code of a delivery that was left offline, and does not resume it", async () => {
  const { phone, desk } = await prepareTrip();
  await phone.services.delivery.joinDelivery(desk.delivery.code);
  phone.device.network.setOnline(false);

  await phone.services.delivery.leaveDelivery();
  await reconnectPhone(phone);

  expect([phone.stage, (await desk.fetchDelivery()).driverId]).toEqual(["codeEntry", null]);
});

it("fetches a changed route line", async () => {
  const { phone, desk } = await startTrip({ routeLine: buildRouteLine(0, 10_000) });

  await updateDelivery({ ...desk.request, body: { routeLine: buildRouteLine(0, 5_000, 20_000) } });
  await phone.parkFor(MINUTE_MS);

  expect(phone.delivery?.routeLine).toHaveLength(3);
});

it("fires the geofence of a point that was added en route", async () => {
  const { phone, desk } = await startTrip();

  await addPoint({ ...desk.request, body: { ...buildPosition(3_000), name: "Fuel station", type: "poi" } });
  await phone.driveTo(5_000);

  expect(phone.notificationTitles).toEqual(["Fuel station"]);
});

it("shows the automatic return to IN_TRANSIT after a stop", async () => {
  const { phone } = await startTrip();
  await phone.services.delivery.changeStatus({ to: "STOPPED", stopReason: "break" });

  await phone.driveTo(10_000);

  expect(phone.delivery?.statusChanges.at(-1)).toMatchObject({ to: "IN_TRANSIT", by: "system" });
});

it("misses no event after the server's log is restored to an earlier state", async () => {
  const { phone, desk } = await startTrip();
  const { runSql } = getTestServer();
  await runSql("DELETE FROM delivery_events WHERE delivery_id = $1", [desk.delivery.id]);
  await runSql("UPDATE deliveries SET event_sequence = 0 WHERE id = $1", [desk.delivery.id]);
  await phone.parkFor(MINUTE_MS);

  await desk.setStatus("DELAYED");
  await phone.parkFor(MINUTE_MS);

  expect(phone.delivery?.status).toBe("DELAYED");
});

it("fetches a changed route line after the server is restored to an earlier route version", async () => {
  const { phone, desk } = await startTrip({ routeLine: buildRouteLine(0, 10_000) });
  await updateDelivery({ ...desk.request, body: { routeLine: buildRouteLine(0, 15_000) } });
  await phone.parkFor(MINUTE_MS);
  await getTestServer().runSql("UPDATE deliveries SET route_version = 0 WHERE id = $1", [desk.delivery.id]);

  await updateDelivery({ ...desk.request, body: { routeLine: buildRouteLine(0, 5_000, 20_000) } });
  await phone.parkFor(MINUTE_MS);

  expect(phone.delivery?.routeLine).toHaveLength(3);
});
