import type { Frame, Page } from "@playwright/test";

import { listAlerts } from "@/common/api";
import { createDeliveryInput, SAMPLE_DELIVERIES } from "@/dev/seed/sample-deliveries";
import { getSampleWeather } from "@/dev/seed/sample-weather";
import { createTestDelivery, createTestDriver, fetchDelivery } from "@/tests/support/api";
import { expect, test } from "@/tests/support/playwright/fixtures";

const SAMPLE = SAMPLE_DELIVERIES.durenAntwerp;
let deliveryId: string;

function getAppFrame(page: Page): Frame {
  return page.frame({ url: /\?app/ })!;
}

async function startSampleDelivery(page: Page): Promise<void> {
  await getAppFrame(page).evaluate((code) => window.kilopostPreview!.startDelivery(code), SAMPLE.code);
}

test.beforeEach(async ({ page, previewUrl, server, operator }) => {
  deliveryId = (await createTestDelivery(operator, createDeliveryInput(SAMPLE))).id;
  const driver = await createTestDriver(server.url);
  await page.goto(`${previewUrl}/?server=${server.url}`);
  await expect(page.getByRole("region", { name: "Drive" })).toBeVisible();
  await getAppFrame(page).evaluate((account) => window.kilopostPreview!.signIn(account), driver.account);
});

test("the first 10 km of the sample delivery raise task, city, border and ice alerts", async ({
  page,
  server,
  operator,
}) => {
  server.setWeather(getSampleWeather);
  await page.getByRole("button", { name: "Clock" }).click();
  await startSampleDelivery(page);

  await page.getByRole("button", { name: "+10 km" }).click();

  async function listAlertSubjects(): Promise<string[]> {
    const { data } = await listAlerts({ client: operator.client, path: { id: deliveryId } });
    return data.items.map((alert) => alert.params.warning ?? alert.type).sort();
  }
  await expect.poll(listAlertSubjects).toEqual(["border", "city", "ice_risk", "task"]);
});

test("a weather preset raises a notification that opens its alert", async ({ page }) => {
  await startSampleDelivery(page);

  await page.getByRole("button", { name: "Wind" }).click();
  await page.getByRole("button", { name: /Strong wind/ }).click();

  await expect(page.frameLocator("iframe").getByRole("heading", { name: "Strong wind" })).toBeVisible();
});

test("a revoked permission reaches the server as a problem", async ({ page, operator }) => {
  await startSampleDelivery(page);

  await page.getByLabel("Location services").click();

  await expect
    .poll(async () => (await fetchDelivery(operator, deliveryId)).problems.map((problem) => problem.kind))
    .toEqual(["location_off"]);
});

test("the panel sets the app's colour scheme", async ({ page }) => {
  await page.emulateMedia({ colorScheme: null });

  await page.getByRole("button", { name: "Dark" }).click();

  await expect
    .poll(() => getAppFrame(page).evaluate(() => matchMedia("(prefers-color-scheme: dark)").matches))
    .toBe(true);
});
