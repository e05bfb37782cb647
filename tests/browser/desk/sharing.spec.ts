import { createTrackingLink } from "@/common/api";
import { createTestDelivery, sendTestFixes } from "@/tests/support/api";

import { expect, test } from "./fixtures";

test("the code can be copied", async ({ page, desk, operator }) => {
  const { id, code } = await createTestDelivery(operator);
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await desk.openPath(`/deliveries/${id}/code`);

  await desk.getButton("Copy").click();

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(code);
});

test("the code can be sent by e-mail", async ({ desk, server, operator }) => {
  const { id, code } = await createTestDelivery(operator);
  await desk.openPath(`/deliveries/${id}/code`);

  await desk.getField("Driver’s e-mail").fill("marek@kilopost.test");
  await desk.getButton("Send by e-mail").click();

  await expect.poll(() => server.receivedMail).toMatchObject([{ text: expect.stringContaining(code) }]);
});

test("a revoked customer link stops working", async ({ page, desk, startTrip }) => {
  await desk.openPath(`/deliveries/${(await startTrip()).delivery.id}`);
  await desk.getButton("Share").click();
  await desk.getButton("Create link").click();
  const url = await page.getByRole("dialog").getByRole("link").innerText();

  await desk.getButton("Revoke link").click();
  await desk.confirmQuestion("Revoke link");
  await expect(page.getByText("Not shared yet")).toBeVisible();
  await page.goto(url);

  await expect(page.getByRole("heading", { name: "This link is no longer valid" })).toBeVisible();
});

test.describe("the customer page", () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test.beforeEach(async ({ page, operator, startTrip }) => {
    const { driver, delivery } = await startTrip({
      points: [{ name: "Harbour", type: "task", lat: 53, lon: 13 }],
    });
    await sendTestFixes(driver, delivery.id, [{ lat: 52, lon: 13, speedKmh: 80 }]);
    await page.goto(
      (await createTrackingLink({ client: operator.client, path: { id: delivery.id } })).data.url,
    );
    await expect(page.getByText("Estimated arrival")).toBeVisible();
  });

  test("fits a small phone", async ({ page }) => {
    await expect(page.locator("html")).toHaveJSProperty("scrollWidth", 360);
  });

  test("loads neither the desk's screens nor a session", async ({ page }) => {
    const urls = await page.evaluate(() => performance.getEntriesByType("resource").map(({ name }) => name));

    expect(urls.filter((url) => /desk-routes|\/auth\//.test(url))).toEqual([]);
  });
});
