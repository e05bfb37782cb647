import { readFile } from "node:fs/promises";

import {
  createTestDelivery,
  createTestDriver,
  sendTestFixes,
  setTestStatus,
  startTestDelivery,
} from "@/tests/support/api";

import { expect, test } from "./fixtures";
import { getPastTime, sendDriverMessage } from "./samples";

test("a delivery moves to the top when it needs attention", async ({ page, desk, startTrip }) => {
  const { driver, delivery } = await startTrip({ title: "Lyon → Prague" });
  await startTrip({ title: "Bremen → Metz" });
  await desk.openPath("/deliveries");
  await expect(desk.getRows()).toHaveText([/Bremen/, /Lyon/]);

  await setTestStatus(driver, delivery.id, "PROBLEM", { note: "Flat tyre" });

  await expect(desk.getRows()).toHaveText([/Lyon.*Flat tyre/, /Bremen/]);
  await expect(page.getByRole("heading", { name: "Needs attention · 1" })).toBeVisible();
});

test("a resting truck shows its last-seen age and the end of the rest", async ({ desk, startTrip }) => {
  const { driver, delivery } = await startTrip();
  await sendTestFixes(driver, delivery.id, [{ lat: 52, lon: 13, at: getPastTime(5) }]);
  await setTestStatus(driver, delivery.id, "STOPPED", { stopReason: "rest", stopUntil: getPastTime(-600) });

  await desk.openPath("/deliveries");

  await expect(desk.getRows()).toHaveText(/Seen \d\smin ago.*Resting until/);
});

test("the last-seen age is correct on a computer whose clock is 3 h slow", async ({
  page,
  desk,
  startTrip,
}) => {
  const { driver, delivery } = await startTrip();
  await sendTestFixes(driver, delivery.id, [{ lat: 52, lon: 13, at: getPastTime(12) }]);
  await page.clock.install({ time: getPastTime(180) });

  await desk.openPath("/deliveries");

  await expect(desk.getRows()).toContainText(/Seen 1\d\smin ago/);
});

test("a filter shows its count and has its own URL", async ({ page, desk, operator, startTrip }) => {
  await startTrip();
  await createTestDelivery(operator, { title: "Oslo → Bergen" });
  await desk.openPath("/deliveries");

  await desk.getButton("Not started 1").click();
  await page.reload();

  await expect(desk.getRows()).toHaveText([/Oslo/]);
});

test("a filter shows that its list has an unread message", async ({ desk, operator, startTrip }) => {
  const trip = await startTrip();
  await setTestStatus(operator, trip.delivery.id, "UNLOADED");
  await desk.openPath("/deliveries");

  await sendDriverMessage(trip, { text: "Signed with reservations", occurredAt: getPastTime(5) });

  await expect(desk.getButton(/^Unloaded/).getByTitle("1 unread message")).toBeVisible();
});

test("the list follows the open delivery when its driver starts", async ({ desk, server, operator }) => {
  const delivery = await createTestDelivery(operator);
  await desk.openPath(`/deliveries/${delivery.id}?view=not_started`);
  await expect(desk.getRows()).toContainText("No driver");

  await startTestDelivery(await createTestDriver(server.url), delivery);

  await expect(desk.getRows()).toContainText("In transit");
});

test("search ignores case and accents", async ({ page, desk, startTrip }) => {
  await startTrip({ title: "Łódź → Brno" });
  await startTrip({ title: "Bremen → Metz" });
  await desk.openPath("/deliveries");

  await page.getByRole("searchbox").fill("LODZ");

  await expect(desk.getRows()).toHaveText([/Łódź/]);
  await expect(page).toHaveURL(/query=LODZ/);
});

test("a long list loads page by page and renders only the rows in view", async ({ page, desk, operator }) => {
  for (let index = 0; index < 110; index++) await createTestDelivery(operator, { title: `Load ${index}.` });
  await desk.openPath("/deliveries?view=not_started");
  await desk.getRows().first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    await expect(page.getByText("Load 0.")).toBeVisible({ timeout: 500 });
  }).toPass();

  expect(await desk.getRows().count()).toBeLessThan(40);
});

test("the CSV export holds the filtered list", async ({ page, desk, startTrip }) => {
  await startTrip({ title: "Łódź → Brno" });
  await startTrip({ title: "Bremen → Metz" });
  await desk.openPath("/deliveries?query=brno");

  const download = page.waitForEvent("download");
  await desk.chooseMenuItem("Filter and export", "Export this list");
  const content = await readFile(await (await download).path(), "utf8");

  expect(content).toContain("Łódź → Brno");
  expect(content).not.toContain("Bremen");
});

for (const [deskPath, apiPath, emptyTitle] of [
  ["/deliveries", "/deliveries", "No trucks on the road"],
  ["/problems", "/problems", "No open problems"],
  ["/team?role=driver", "/users", "No drivers yet"],
] as const) {
  test(`${deskPath} passes through its loading, error and empty state`, async ({ page, desk }) => {
    await page.route(
      (url) => url.pathname === apiPath,
      async (route) => {
        await expect(page.getByRole("status", { name: "Loading…" })).toBeVisible();
        await route.abort();
      },
    );
    await desk.openPath(deskPath);
    await expect(page.getByRole("alert")).toContainText("No connection");
    await expect(desk.getButton("Try again")).toBeVisible();

    await page.unrouteAll({ behavior: "ignoreErrors" });
    await page.reload();

    await expect(page.getByRole("heading", { name: emptyTitle })).toBeVisible();
  });
}
