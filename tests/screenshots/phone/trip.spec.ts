import { expect } from "@playwright/test";

import { releaseDelivery } from "@/common/api";
import { HOUR_MS } from "@/constants/time";
import { setTestStatus } from "@/tests/support/api";

import { test } from "./fixtures";
import { SMALL_VIEWPORT } from "./phone";
import { LONG_NAME, LONG_NOTE, SAMPLE_DELIVERY } from "./scenario";

test("trip and tasks", async ({ phone, scenario }) => {
  await scenario.driveToBorder();
  await phone.captureState("trip");
  await phone.tapControl("weather.title");
  await phone.captureState("trip-weather-sheet");
  await phone.tapControl("general.close");
  await phone.tapControl("health.lastSent");
  await phone.captureState("trip-health-sheet");
  await phone.tapControl("general.close");

  await phone.openTab("tasks");
  await phone.captureState("tasks");
  await phone.setOnline(false);
  await phone.tapControl("tasks.markDone");
  await phone.captureState("tasks-marked-done-offline", async () =>
    (await phone.findControl("tasks.undo")).evaluate((button) => button.scrollIntoView({ block: "end" })),
  );
});

test("trip without signal", async ({ phone, scenario }) => {
  const delivery = await scenario.startDelivery(SAMPLE_DELIVERY, { distanceKm: 42, parkedMinutes: 35 });
  await scenario.markFirstTaskDone(delivery);
  await scenario.driveDistance(30);
  await phone.preview.evaluate((preview) => preview.setWeather("ice_risk"));
  await phone.setOnline(false);
  await phone.preview.evaluate(({ device }) => device.battery.setState({ charging: false }));
  await scenario.driveDistance(12);
  await phone.captureState("trip-offline-unplugged");

  await phone.setGrants({ batteryExemption: false });
  await phone.tapControl("health.lastSent");
  await phone.tapControl("health.sendNow");
  await phone.captureState("trip-health-sheet-offline");
  await phone.tapControl("general.close");

  await scenario.parkTruck(35);
  await phone.captureState("trip-break-prompt");
  await phone.setGrants({ locationServices: false, notifications: false });
  await phone.captureState("trip-all-banners");
  await phone.page.setViewportSize(SMALL_VIEWPORT);
  const details = phone.page.getByTestId("trip-details");
  await expect.poll(() => details.evaluate((element) => element.scrollHeight - element.clientHeight)).toBe(0);
  await phone.tapControl("trip.moreNotices");
  await phone.captureState("trip-more-notices");
});

test("trip at a stop", async ({ phone, scenario }) => {
  const delivery = await scenario.startDelivery(SAMPLE_DELIVERY, { parkedMinutes: 2 });
  await scenario.parkTruck(2);
  await phone.preview.evaluate(({ services }) =>
    services.delivery.changeStatus({ to: "STOPPED", stopReason: "rest", stopDurationMinutes: 660 }),
  );
  await phone.captureState("trip-arrived-resting");
  await phone.tapControl("changeStatus.title");
  await phone.captureState("change-status-resume");
  await phone.tapControl("general.close");

  await phone.captureState("trip-undo-toast", async () => {
    await scenario.markFirstTaskDone(delivery, false);
    await phone.tapControl("tasks.markDone");
  });
});

test("trip without stops or weather", async ({ phone, scenario, server, operator }) => {
  server.setWeather(null);
  const delivery = await scenario.startDelivery({});
  await phone.openTab("tasks");
  await phone.setOnline(false);
  await phone.captureState("tasks-empty");
  await phone.openTab("alerts");
  await phone.captureState("alerts-empty");
  await phone.setOnline(true);
  await phone.openTab("trip");
  await phone.captureState("trip-no-stops");

  await releaseDelivery({ client: operator.client, path: { id: delivery.id } });
  await phone.waitForText("assignmentEnded.released.title");
  await phone.captureState("assignment-released");
});

test("trip before the first fix", async ({ phone, scenario }) => {
  await phone.preview.evaluate(({ truck }) => {
    truck.reportLocation = async () => undefined;
  });
  await scenario.startDelivery(SAMPLE_DELIVERY);
  await phone.captureState("trip-waiting-for-gps");
  await phone.openTab("tasks");
  await phone.captureState("tasks-waiting-for-gps");
});

test("late trip with long text and no route line", async ({ phone, scenario }) => {
  const dueAt = new Date(Date.now() + HOUR_MS).toISOString();
  const delivery = await scenario.startDelivery(
    {
      title: LONG_NAME,
      points: [
        { type: "task", name: "Pruszków warehouse", lat: 52.175, lon: 20.79 },
        { type: "task", name: LONG_NAME, note: LONG_NOTE, lat: 51.878, lon: 4.43, dueAt },
      ],
    },
    { distanceKm: 10 },
  );
  await scenario.markFirstTaskDone(delivery);
  await scenario.driveDistance(10);
  await phone.captureState("trip-long-late");
  await phone.openTab("tasks");
  await phone.captureState("tasks-long-late");
});

test("change status", async ({ phone, scenario }) => {
  await scenario.startDelivery(SAMPLE_DELIVERY);
  await phone.tapControl("changeStatus.title");
  await phone.captureState("change-status");
  await phone.tapControl("common:status.STOPPED", "radio");
  await phone.tapControl("common:stopReason.break", "radio");
  await phone.captureState("change-status-stopped");

  await phone.tapControl("common:status.UNLOADED", "radio");
  await phone.fillField("changeStatus.note", "Two pallets arrived with torn wrapping.");
  await phone.tapControl("photo.add");
  await phone.takePhoto();
  await phone.setOnline(false);
  await phone.captureState("change-status-note-photo-offline");
  await phone.tapControl("changeStatus.confirm");
  await phone.captureState("change-status-unload");
});

test("unsaved status change", async ({ phone, scenario, operator }) => {
  const delivery = await scenario.startDelivery(SAMPLE_DELIVERY);
  await phone.tapControl("changeStatus.title");
  await phone.tapControl("common:status.PROBLEM", "radio");
  await phone.fillField("changeStatus.note", "Flat tyre on the trailer.");
  await phone.tapControl("photo.add");
  await phone.takePhoto();
  await phone.page.evaluate(() => {
    const setItem = localStorage.setItem.bind(localStorage);
    Storage.prototype.setItem = (key, value) => {
      if (key === "outbox" && value.includes("PROBLEM")) throw new Error("localStorage is full");
      setItem(key, value);
    };
  });
  await phone.tapControl("changeStatus.confirm");
  await phone.waitForText("general.saveFailed");
  await phone.captureState("change-status-save-failed");

  await releaseDelivery({ client: operator.client, path: { id: delivery.id } });
  await phone.waitForText("draft.title");
  await phone.captureState("assignment-released-draft");
});

test("refused command", async ({ phone, scenario, operator }) => {
  const delivery = await scenario.startDelivery(SAMPLE_DELIVERY);
  await phone.setOnline(false);
  await phone.preview.evaluate(({ services }) =>
    services.delivery.changeStatus({ to: "PROBLEM", note: "Flat tyre on the trailer." }),
  );
  await setTestStatus(operator, delivery.id, "DELAYED");
  await phone.setOnline(true);
  await phone.waitForText("common:error.status_conflict");
  await phone.captureState("refused-command");
});
