import type { Page } from "@playwright/test";

import { sendTestFixes } from "@/tests/support/api";

import { expect, test } from "./fixtures";
import { getPastTime } from "./samples";

function getStops(page: Page) {
  return page.getByRole("tabpanel").getByRole("listitem");
}

test.beforeEach(async ({ desk, startTrip }) => {
  const { driver, delivery } = await startTrip({
    points: [
      { name: "Sawmill", type: "task", lat: 64, lon: 16, dueAt: getPastTime(-300) },
      { name: "Harbour", type: "task", lat: 65, lon: 16, dueAt: getPastTime(0) },
    ],
  });
  await sendTestFixes(driver, delivery.id, [{ lat: 63.5, lon: 16, speedKmh: 80 }]);
  await desk.openPath(`/deliveries/${delivery.id}/stops`);
});

test("each stop has its arrival time and punctuality", async ({ page }) => {
  await expect(getStops(page)).toHaveText([/Sawmill.*Arrives.*On time/, /Harbour.*Arrives.*Late by/]);
});

test("a stop can be added en route", async ({ page, desk }) => {
  await desk.getButton("Add stop").click();
  await desk.getField("Stop name").fill("Fuel station");
  await desk.getField("Coordinates or map link").fill("65°30'N 16°E");
  await page.keyboard.press("Enter");

  await expect(getStops(page)).toHaveText([/Sawmill/, /Harbour/, /Fuel station/]);
});

test("a stop can be edited en route", async ({ page, desk }) => {
  await desk.chooseMenuItem("Actions for Harbour", "Edit");
  await desk.getField("Note for the driver (optional)").fill("Use gate 4");
  await desk.getButton("Save").click();

  await expect(getStops(page)).toHaveText([/Sawmill/, /Harbour.*due.*Use gate 4/]);
});

test("stops can be reordered en route", async ({ page, desk }) => {
  await desk.chooseMenuItem("Actions for Harbour", "Move up");

  await expect(getStops(page)).toHaveText([/Harbour/, /Sawmill/]);
});

test("a stop can be removed en route", async ({ page, desk }) => {
  await desk.chooseMenuItem("Actions for Sawmill", "Remove");
  await desk.confirmQuestion("Remove");

  await expect(getStops(page)).toHaveText([/Harbour/]);
});

test("a due date without a time is refused", async ({ page, desk }) => {
  await desk.getButton("Add stop").click();
  await desk.getField("Due (optional)").pressSequentially("0101");
  await page.keyboard.press("Enter");

  await expect(desk.getField("Due (optional)")).toHaveAccessibleDescription("Enter both date and time.");
});

test("a due time names the time zone in which it is read", async ({ desk }) => {
  await desk.getButton("Add stop").click();

  await expect(desk.getField("Due (optional)")).toHaveAccessibleDescription("Central European Time");
});

test("a due time with a two-digit year is refused", async ({ page, desk }) => {
  await desk.getButton("Add stop").click();
  await desk.getField("Due (optional)").fill("0040-07-01T16:30");
  await page.keyboard.press("Enter");

  await expect(desk.getField("Due (optional)")).toHaveAccessibleDescription(
    "Enter the year with four digits.",
  );
});
