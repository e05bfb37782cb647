import { sendTestFixes } from "@/tests/support/api";

import { expect, test } from "./fixtures";
import { getPastTime, MARKUP } from "./samples";

test.use({
  hasWebGl: true,
  viewport: { width: 800, height: 600 },
  contextOptions: { reducedMotion: "reduce" },
});

const LEIPZIG = { lat: 51.34, lon: 12.37, heading: 90 };

// The map fits its subject, so a single truck or point lies at the centre, where Playwright points.
test("clicking a truck opens its delivery", async ({ page, desk, startTrip }) => {
  const { driver, delivery } = await startTrip();
  await sendTestFixes(driver, delivery.id, [LEIPZIG]);
  await desk.openPath("/deliveries");

  await desk.hoverMapTarget();
  await desk.getMap().click();

  await expect(page).toHaveURL(new RegExp(delivery.id));
});

test("trucks at one position form a cluster, which names none of them", async ({ page, desk, startTrip }) => {
  for (const { driver, delivery } of [await startTrip(), await startTrip()])
    await sendTestFixes(driver, delivery.id, [LEIPZIG]);
  await desk.openPath("/deliveries");

  await desk.hoverMapTarget();

  await expect(page.locator(".maplibregl-popup")).toHaveCount(0);
});

test("a truck's popup shows markup as text", async ({ page, desk, startTrip }) => {
  const { driver, delivery } = await startTrip({ title: MARKUP });
  await sendTestFixes(driver, delivery.id, [LEIPZIG]);
  await desk.openPath("/deliveries");

  await desk.hoverMapTarget();

  await expect(page.locator(".maplibregl-popup")).toContainText(MARKUP);
});

test("a stop's popup shows markup as text", async ({ page, desk, startTrip }) => {
  const { delivery } = await startTrip({ points: [{ name: MARKUP, type: "task", lat: 51.34, lon: 12.37 }] });
  await desk.openPath(`/deliveries/${delivery.id}`);

  await desk.hoverMapTarget();

  await expect(page.locator(".maplibregl-popup")).toHaveText(MARKUP);
});

test("the selected truck moves, and its track is extended incrementally", async ({
  page,
  desk,
  startTrip,
}) => {
  const { driver, delivery } = await startTrip();
  await sendTestFixes(driver, delivery.id, [{ ...LEIPZIG, at: getPastTime(10) }]);
  await desk.openPath(`/deliveries/${delivery.id}`);
  const getMarkerX = async () => (await page.locator(".maplibregl-marker").boundingBox())!.x;
  await expect(page.locator(".maplibregl-marker")).toBeVisible();
  await desk.waitUntilIdle();
  const initialX = await getMarkerX();

  await sendTestFixes(driver, delivery.id, [{ ...LEIPZIG, lon: 12.55 }]);
  const response = await page.waitForResponse(/track\?cursor=/);

  expect(await response.json()).toMatchObject({ replacesPrevious: false });
  await expect.poll(getMarkerX).toBeGreaterThan(initialX + 10);
});

test("the built-in base map loads from this server and credits its sources", async ({ page, desk }) => {
  const tileResponse = page.context().waitForEvent("response", (response) => response.url().endsWith(".pbf"));

  await desk.openPath("/deliveries");

  expect((await tileResponse).ok()).toBe(true);
  await expect(page.getByText("Natural Earth · GeoNames")).toBeVisible();
});

test("a click on the editor's map adds a stop and asks for its name", async ({ desk }) => {
  await desk.openPath("/deliveries/new");

  await desk.getMap().click();

  await expect(desk.getField("Coordinates or map link")).toHaveValue(/^50\.\d+, 1[12]/);
  await expect(desk.getField("Stop name")).toBeFocused();
});
