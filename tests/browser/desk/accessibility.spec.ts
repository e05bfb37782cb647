import AxeBuilder from "@axe-core/playwright";
import type { Locator, Page } from "@playwright/test";

import { createTrackingLink } from "@/common/api";
import { createDeliveryInput, SAMPLE_DELIVERIES } from "@/dev/seed/sample-deliveries";
import { sendTestFixes } from "@/tests/support/api";

import { expect, test } from "./fixtures";
import { sendDriverMessage } from "./samples";

const MAX_TAB_COUNT = 40;

async function tabUntilFocused(page: Page, target: Locator): Promise<void> {
  for (let count = 0; count < MAX_TAB_COUNT; count++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press("Tab");
  }
  throw new Error(`${target} has no focus after ${MAX_TAB_COUNT} Tab presses`);
}

for (const colorScheme of ["light", "dark"] as const) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({
      colorScheme,
      hasWebGl: true,
      viewport: { width: 1200, height: 720 },
      contextOptions: { reducedMotion: "reduce" },
    });

    test("axe finds no serious violation", async ({ page, desk, operator, startTrip }) => {
      test.slow();
      async function checkView(readyText: string): Promise<void> {
        await expect(page.getByText(readyText).last()).toBeVisible();
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .options({ resultTypes: ["violations"] })
          .analyze();
        const findings = violations
          .filter(({ impact }) => impact === "serious" || impact === "critical")
          .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
        expect.soft(findings, `view with "${readyText}"`).toEqual([]);
      }
      const trip = await startTrip(createDeliveryInput(SAMPLE_DELIVERIES.warsawRotterdam));
      const path = { id: trip.delivery.id };
      await sendTestFixes(trip.driver, path.id, [{ lat: 52.3, lon: 15.3 }], {
        batteryPercent: 9,
        charging: false,
      });
      await sendDriverMessage(trip, { text: "Which gate?" });

      await page.goto("/desk/");
      await checkView("Forgot your password?");
      await desk.openPath(`/deliveries/${path.id}`);
      await checkView("Delivery started");
      await page.getByRole("tab", { name: "Chat" }).click();
      await desk.getButton("OK").click();
      await checkView("· Sent");
      await page.getByRole("tab", { name: "Stops" }).click();
      await checkView("Add stop");
      await desk.getButton("Change status").click();
      await checkView("Ends this delivery");
      await page.keyboard.press("Escape");
      await desk.chooseMenuItem("More actions", "Show code");
      await checkView("Send by e-mail");
      await page.keyboard.press("Escape");
      await desk.chooseMenuItem("More actions", "Duplicate");
      await checkView("Save as template");
      await page.getByRole("link", { name: "Problems" }).click();
      await checkView("not charging");
      await page.getByRole("link", { name: "Team" }).click();
      await checkView("(you)");
      await desk.chooseMenuItem("Account", "Account settings");
      await checkView("Browser notifications");
      await page.goto((await createTrackingLink({ client: operator.client, path })).data.url);
      await checkView("Estimated arrival");
    });
  });
}

test("a delivery is selected and its status changed from the keyboard", async ({ page, desk, startTrip }) => {
  await startTrip({ title: "Lyon → Prague" });
  await startTrip({ title: "Bremen → Metz" });
  await desk.openPath("/deliveries");

  await tabUntilFocused(page, desk.getRows().first());
  await page.keyboard.press("ArrowDown");
  await page.keyboard.press("Enter");
  await tabUntilFocused(page, desk.getButton("Change status"));
  await page.keyboard.press("Enter");
  await tabUntilFocused(page, desk.getButton("Confirm: Stopped"));
  await page.keyboard.press("Enter");

  await expect(desk.getRows().last()).toHaveText(/Lyon.*Stopped/);
});

test("a delivery is created from the keyboard", async ({ page, desk }) => {
  await desk.openPath("/deliveries/new");

  await expect(desk.getField("Title")).toBeFocused();
  await page.keyboard.type("Return load");
  await tabUntilFocused(page, page.getByRole("searchbox"));
  await page.keyboard.type("52.23, 21.01\n");
  await expect(desk.getField("Stop name")).toBeFocused();
  await page.keyboard.type("Gate 4\n");
  await tabUntilFocused(page, desk.getButton("Create delivery"));
  await page.keyboard.press("Enter");

  await expect(desk.getButton("Copy")).toBeFocused();
});

test("a dialog returns the focus to the menu button that opened it", async ({ page, desk, startTrip }) => {
  await desk.openPath(`/deliveries/${(await startTrip()).delivery.id}`);
  await desk.getButton("More actions").press("Enter");
  await page.getByRole("menuitem", { name: "Show code" }).press("Enter");

  await page.getByRole("dialog").press("Escape");

  await expect(desk.getButton("More actions")).toBeFocused();
});
