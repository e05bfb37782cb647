import { cancelDelivery, joinDelivery } from "@/common/api";
import { createJoinLink } from "@/common/delivery/delivery-code";
import { createTestDelivery, createTestDriver } from "@/tests/support/api";

import { test } from "./fixtures";
import { LONG_NAME } from "./scenario";

test("code entry", async ({ phone, scenario, operator, server }) => {
  const usedDelivery = await createTestDelivery(operator, { code: "MUC3T8R5WWMM" });
  const otherDriver = await createTestDriver(server.url);
  await joinDelivery({ client: otherDriver.client, body: { code: usedDelivery.code } });
  await scenario.signInDriver();
  await phone.captureState("code-entry");

  for (const { state, code, errorKey } of [
    { state: "malformed", code: "WAW", errorKey: "common:error.code_invalid" },
    { state: "not-found", code: "WAW7 K4M9", errorKey: "common:error.code_not_found" },
    { state: "in-use", code: usedDelivery.code, errorKey: "common:error.code_in_use" },
    { state: "offline", code: "WAW7K4M9", errorKey: "codeEntry.offline" },
  ]) {
    await phone.setOnline(state !== "offline");
    await phone.fillField("codeEntry.field", code);
    await phone.tapControl("codeEntry.join");
    await phone.waitForText(errorKey);
    await phone.captureState(`code-entry-${state}`);
  }

  await phone.preview.evaluate(
    ({ device }, link) => device.links.receiveLink(link),
    createJoinLink("WAW7K4M9"),
  );
  await phone.captureState("code-entry-join-link");
});

test("QR scanner", async ({ phone, scenario }) => {
  await scenario.signInDriver();
  await phone.tapControl("codeEntry.scan");
  await phone.captureState("scanner");
  await phone.preview.evaluate((preview) => preview.scanQrCode("any other text"));
  await phone.captureState("scanner-other-code");
  await phone.preview.evaluate((preview) => preview.setCamera({ failure: "failed" }));
  await phone.captureState("scanner-failed");
});

test("checklist and camera", async ({ phone, scenario, page }) => {
  await scenario.joinDelivery();
  await page.getByRole("checkbox").first().click();
  await phone.captureState("checklist");

  await phone.preview.evaluate((preview) => preview.setCamera({ subject: "cargo" }));
  await phone.tapControl("checklist.takePhoto");
  await phone.tapControl("camera.torchOn");
  await phone.captureState("camera");
  await phone.tapControl("camera.shutter");
  await phone.captureState("camera-review");
  await phone.tapControl("camera.accept");
  await page.getByRole("checkbox").nth(2).click();
  await page.getByRole("checkbox").nth(3).click();
  await phone.waitForText("checklist.photoAdded");
  await phone.captureState("checklist-done");

  await phone.preview.evaluate((preview) => preview.setCamera({ failure: "permission_denied" }));
  await page.getByRole("checkbox").nth(1).click();
  await phone.captureState("camera-denied");
});

test("checklist with long text", async ({ phone, scenario }) => {
  await scenario.joinDelivery({
    title: LONG_NAME,
    checklist: [{ label: LONG_NAME, requiresPhoto: true }, { label: LONG_NAME }],
  });
  await phone.setOnline(false);
  await phone.captureState("checklist-long-offline");
  await phone.tapControl("general.back");
  await phone.captureState("checklist-leave");
});

test("empty checklist and cancellation", async ({ phone, scenario, operator }) => {
  const delivery = await scenario.joinDelivery({});
  await scenario.sendOperatorMessage(delivery, { phraseKey: "drive_safely" });
  await phone.captureState("checklist-empty");
  await cancelDelivery({ client: operator.client, path: { id: delivery.id } });
  await phone.waitForText("assignmentEnded.cancelled.title");
  await phone.captureState("assignment-cancelled");
});

test("permissions check", async ({ phone, scenario }) => {
  await scenario.joinDelivery({});
  await phone.tapControl("checklist.start");
  await phone.captureState("permissions-ready");
  await phone.setGrants({ batteryExemption: false });
  await phone.captureState("permissions-battery-saving");

  await phone.preview.evaluate(({ device }) => device.battery.setState({ charging: false }));
  await phone.setGrants({ backgroundLocation: false, batteryExemption: true });
  await phone.captureState("permissions-foreground-only");
  await phone.tapControl("permissions.fix");
  await phone.captureState("permissions-disclosure");
  // The preview shows the iOS instruction, so the Android text replaces it.
  await phone.preview.evaluate(({ services: { i18n } }) => {
    for (const language of ["en", "de"]) {
      const instruction = i18n.getResource(language, "app", "disclosure.androidInstruction");
      i18n.addResource(language, "app", "disclosure.iosInstruction", instruction);
    }
  });
  await phone.captureState("permissions-disclosure-android");
  await phone.tapControl("disclosure.decline");

  await phone.setGrants({
    foregroundLocation: false,
    preciseLocation: false,
    notifications: false,
    batteryExemption: false,
  });
  await phone.captureState("permissions-denied");
});
