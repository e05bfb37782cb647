import { setTestStatus } from "@/tests/support/api";

import { test } from "./fixtures";
import { LONG_NAME, LONG_NOTE } from "./scenario";

test("alerts and their details", async ({ phone, scenario, operator, page }) => {
  const delivery = await scenario.driveToBorder();
  await phone.openTab("alerts");
  await phone.preview.evaluate(({ device }) =>
    device.battery.setState({ charging: false, batteryPercent: 9 }),
  );
  await phone.sendNow();
  await phone.waitForText("common:problem.kind.low_battery");
  await phone.tapControl("alerts.markAllRead");
  await setTestStatus(operator, delivery.id, "DELAYED", { note: "The depot opens an hour later today." });
  await phone.waitForText("common:alert.statusSet");
  await phone.captureState("alerts");

  for (const [type, title] of Object.entries({
    status: "Status set to",
    problem: "Low battery",
    weather: "Ice risk",
    border: "Border in",
    city: "Poznań",
    task: "Pruszków warehouse",
  })) {
    await page.getByRole("button", { name: title }).click();
    await phone.captureState(`alert-${type}`);
    await phone.tapControl("general.back");
  }
});

test("alerts with long text and without notifications", async ({ phone, scenario, page }) => {
  const point = {
    type: "poi",
    name: LONG_NAME,
    note: LONG_NOTE,
    lat: 52.33,
    lon: 15.55,
    radiusM: 1_000,
  } as const;
  await scenario.startDelivery({ points: [point] }, { distanceKm: 2 });
  await scenario.driveDistance(2);
  await phone.setGrants({ notifications: false, backgroundLocation: false });
  await phone.openTab("alerts");
  await phone.waitForText("common:problem.kind.location_off");
  await phone.captureState("alerts-long-notifications-off");

  await page.getByRole("button", { name: LONG_NAME }).click();
  await phone.captureState("alert-poi-long");
  await phone.tapControl("general.back");
  await phone.tapControl("common:problem.kind.location_off");
  await phone.captureState("alert-location-off");
  await phone.setGrants({ backgroundLocation: true });
  await phone.waitForText("alerts.resolved");
  await phone.captureState("alert-problem-resolved");
  await phone.tapControl("general.back");

  await phone.tapControl("alerts.filter.weather", "radio");
  await phone.captureState("alerts-no-match");
  await phone.preview.evaluate(({ device }) =>
    device.notifications.tapNotification({ target: { subject: "alert", alertClientId: "unknown" } }),
  );
  await phone.captureState("alert-missing");
});
