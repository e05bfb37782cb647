import { MINUTE_MS } from "@/constants/time";
import { selectAlerts, selectUnreadAlertCount } from "@/lib/alerts/alert-selectors";
import { buildAlert, buildPoint } from "@/tests/fixtures/api-fixtures";
import { buildPosition } from "@/tests/fixtures/build-fix";
import { startFakeTrip } from "@/tests/fixtures/fake-api-trip";

const DEPOT = buildPoint({ name: "Depot" });
const BORDER = buildPoint({
  ...buildPosition(29_000),
  type: "border",
  radiusM: 30_000,
  fromCountry: "PL",
  toCountry: "DE",
});

it("shows one notification that opens the alert", async () => {
  const { phone } = await startFakeTrip({ points: [DEPOT] });

  await phone.parkFor(MINUTE_MS);

  const alertClientId = selectAlerts(phone.state)[0]?.clientId;
  expect(phone.device.notifications.shown).toMatchObject([
    { title: "Depot", channel: "task", target: { subject: "alert", alertClientId } },
  ]);
});

it("does not repeat a geofence alert after a restart", async () => {
  const { phone } = await startFakeTrip({ points: [DEPOT] });
  await phone.parkFor(MINUTE_MS);

  await phone.restartApp();
  await phone.parkFor(MINUTE_MS);

  expect(phone.notificationTitles).toEqual(["Depot"]);
});

it("announces an alert that the server raised", async () => {
  const { phone, push } = await startFakeTrip();

  push.emitEvent({ event: "alert:new", alert: buildAlert() });
  await phone.flushPromises();

  expect(phone.notificationTitles).toEqual(["Status set to Delayed"]);
});

it("lists an alert whose toggle is off without announcing it", async () => {
  const { phone } = await startFakeTrip({ points: [DEPOT] });
  await phone.services.settings.setAlertToggle("task", false);

  await phone.parkFor(MINUTE_MS);

  expect(selectAlerts(phone.state)).toHaveLength(1);
  expect([phone.notificationTitles, phone.device.speech.spoken]).toEqual([[], []]);
});

it("silences a border alert, but not a task alert, during a rest", async () => {
  const { phone } = await startFakeTrip({ points: [DEPOT, BORDER] });
  await phone.services.delivery.changeStatus({ to: "STOPPED", stopReason: "rest" });

  await phone.parkFor(MINUTE_MS);

  expect(phone.notificationTitles).toEqual(["Depot"]);
});

it("announces a border when the truck drives on offline without ending its rest", async () => {
  const { phone } = await startFakeTrip({ points: [{ ...BORDER, ...buildPosition(36_000) }] });
  await phone.services.delivery.changeStatus({ to: "STOPPED", stopReason: "rest" });

  await phone.driveTo(7_000);

  expect(phone.device.notifications.shown).toMatchObject([{ channel: "border" }]);
});

it("speaks an alert in the selected language while the app is open", async () => {
  const { phone } = await startFakeTrip({ points: [BORDER] });
  await phone.services.settings.updateSettings({ language: "de" });

  await phone.parkFor(MINUTE_MS);

  expect(phone.device.speech.spoken).toEqual([
    { locale: "de-DE", text: expect.stringContaining("Polen, Deutschland") },
  ]);
});

it("does not speak in the background", async () => {
  const { phone } = await startFakeTrip({ points: [DEPOT] });
  phone.device.appState.setForeground(false);

  await phone.parkFor(MINUTE_MS);

  expect(phone.device.speech.spoken).toEqual([]);
});

it("does not speak when the setting is off", async () => {
  const { phone } = await startFakeTrip({ points: [DEPOT] });
  await phone.services.settings.updateSettings({ speakAlerts: false });

  await phone.parkFor(MINUTE_MS);

  expect(phone.device.speech.spoken).toEqual([]);
});

it("gives the distance in the selected units", async () => {
  const { phone } = await startFakeTrip({ points: [BORDER] });
  await phone.services.settings.updateSettings({ units: "mi" });

  await phone.parkFor(MINUTE_MS);

  expect(phone.notificationTitles).toEqual(["Border in 18\u00A0mi"]);
});

it("keeps an alert read after a restart", async () => {
  const { phone } = await startFakeTrip({ points: [DEPOT, BORDER] });
  await phone.parkFor(MINUTE_MS);

  await phone.services.alerts.markAlertsRead([selectAlerts(phone.state)[0]!.clientId]);
  await phone.restartApp();

  expect(selectUnreadAlertCount(phone.state)).toBe(1);
});
