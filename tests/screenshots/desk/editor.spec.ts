import { createChecklistTemplate, createSavedLocation } from "@/common/api";
import { createDeliveryInput, SAMPLE_CHECKLIST, SAMPLE_DELIVERIES } from "@/dev/seed/sample-deliveries";
import { createGpx } from "@/tests/browser/desk/samples";

import { describeEachVariant, expect, test } from "./fixtures";

const { title, routeLine, points } = createDeliveryInput(SAMPLE_DELIVERIES.warsawRotterdam);

describeEachVariant(() => {
  test("a new delivery", async ({ page, desk, operator: { client }, localization: { t }, captureView }) => {
    await createChecklistTemplate({ client, body: { name: "Standard departure", items: SAMPLE_CHECKLIST } });
    for (const { name, lat, lon } of points!) await createSavedLocation({ client, body: { name, lat, lon } });
    await desk.openPath("/deliveries/new");
    await expect(desk.getButton("Standard departure")).toBeVisible();
    await captureView("editor-empty");

    await desk.dragFile(desk.getMap(), "route.gpx", "", ["dragenter"]);
    await captureView("editor-dragging");
    await desk.dragFile(
      desk.getMap(),
      "route.gpx",
      createGpx([
        [21, 52],
        [21, 152],
      ]),
      ["drop"],
    );
    await desk.getField(t("code.title")).fill("AB");
    await desk.getButton(t("editor.create")).click();
    await captureView("editor-errors");

    await desk.getField(t("code.title")).clear();
    await desk.getField(t("editor.title")).fill(title);
    await desk.pickFile("route.gpx", createGpx(routeLine!, points));
    await expect(page.getByText("Hannover")).toBeVisible();
    await captureView("editor-route");

    await page.getByRole("button", { expanded: false, name: /^2/ }).click();
    await desk.getField(t("field.driverNote")).fill("Drop 6 pallets at gate 4.");
    await captureView("editor-stop");
    await desk.getButton("Standard departure").click();
    await desk.getButton(t("checklist.addItem")).scrollIntoViewIfNeeded();
    await captureView("editor-checklist");

    await page.getByRole("link", { name: t("action.cancel") }).click();
    await captureView("editor-discard-question");
    await desk.confirmQuestion(t("action.goBack"));
    await desk.getButton(t("editor.create")).click();
    await expect(desk.getButton(t("code.send"))).toBeVisible();
    await captureView("code");

    await page.keyboard.press("Escape");
    await desk.chooseMenuItem(t("detail.moreActions"), t("action.edit"));
    await expect(page.getByText("Hannover")).toBeVisible();
    await captureView("editor-edit");
  });
});
