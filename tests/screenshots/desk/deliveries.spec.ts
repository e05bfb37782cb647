import { createTrip } from "@/tests/browser/desk/samples";
import { sendTestFixes } from "@/tests/support/api";

import { describeEachVariant, expect, test } from "./fixtures";
import { findDelivery, seedFleet } from "./fleet";

describeEachVariant(() => {
  test("a working fleet", async ({
    page,
    desk,
    server,
    operator,
    localization: { t, format },
    captureView,
  }) => {
    async function openDelivery(query: string, section = ""): Promise<void> {
      await desk.openPath(`/deliveries/${(await findDelivery(operator, query)).id}${section}`);
      await expect(page.getByRole("tab").first()).toBeVisible();
    }
    await seedFleet(server, operator);

    await test.step("list", async () => {
      await desk.openPath("/deliveries");
      await expect(desk.getRows().first()).toBeVisible();
      await captureView("list");
      await desk.getButton(t("list.filterMenu")).click();
      await captureView("list-filter-menu");
    });

    await test.step("tabs", async () => {
      await openDelivery("Warsaw");
      for (const tab of ["timeline", "chat", "stops", "checklist"] as const) {
        await page.getByRole("tab", { name: t(`detail.tab.${tab}`) }).click();
        await captureView(`detail-${tab}`);
      }
      await page.getByRole("tabpanel").getByRole("button").last().click();
      await expect(page.getByRole("dialog").locator("img")).toBeVisible();
      await captureView("photo-viewer");
      await page.keyboard.press("Escape");
    });

    await test.step("dialogs", async () => {
      await desk.getButton(t("detail.moreActions")).click();
      await captureView("detail-menu");
      await page.keyboard.press("Escape");
      await desk.getButton(t("detail.share")).click();
      await captureView("share-empty");
      await desk.getButton(t("share.create")).click();
      await expect(desk.getButton(t("action.copy"))).toBeVisible();
      await captureView("share");
      await page.keyboard.press("Escape");
      await desk.getButton(t("status.title")).click();
      await captureView("status");
      await page.getByRole("radio", { name: format.t("status.UNLOADED") }).click();
      await desk.getButton(t("status.confirm", { status: format.t("status.UNLOADED") })).click();
      await captureView("status-unloaded-question");
      await openDelivery("Warsaw", "/stops");
      await desk.getButton(t("stop.add")).click();
      await captureView("stop-dialog");
    });

    await test.step("other states of a delivery", async () => {
      const queries = {
        "signal-lost": "Gdańsk",
        problem: "Hamburg",
        "not-started": "Düren",
        unloaded: "Prague",
      };
      for (const [name, query] of Object.entries(queries)) {
        await openDelivery(query);
        await captureView(`detail-${name}`);
      }
      await openDelivery("Prague", "/chat?view=unloaded");
      await captureView("detail-chat-read-only");
    });

    await test.step("problems and team", async () => {
      const { driver, delivery } = await createTrip(server, operator);
      await sendTestFixes(driver, delivery.id, [], { batteryPercent: 9, charging: false });
      await sendTestFixes(driver, delivery.id, [], { batteryPercent: 40, charging: true });
      await desk.openPath("/problems");
      await desk.getButton(t("problems.acknowledge")).last().click();
      await captureView("problems");
      await desk.getButton(t("problems.resolved")).click();
      await captureView("problems-resolved");
      await desk.openPath("/team?role=driver");
      await expect(page.getByRole("listitem").first()).toBeVisible();
      await captureView("team-drivers");
    });
  });
});
