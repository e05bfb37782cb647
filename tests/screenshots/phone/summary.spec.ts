import { test } from "./fixtures";
import { SAMPLE_DELIVERY } from "./scenario";

test("summary", async ({ phone, scenario }) => {
  await scenario.startDelivery(SAMPLE_DELIVERY, { distanceKm: 1_210 });
  await phone.setOnline(false);
  await phone.openTab("settings");
  await scenario.driveDistance(600);
  await phone.preview.evaluate(async ({ services }) => {
    await services.delivery.changeStatus({ to: "STOPPED", stopReason: "fuel" });
    await services.delivery.changeStatus({ to: "IN_TRANSIT" });
  });
  await scenario.driveDistance(610);
  await phone.preview.evaluate(({ services, createPicture }) =>
    services.delivery.changeStatus({
      to: "UNLOADED",
      note: "Signed by the warehouse.",
      picture: createPicture("document"),
    }),
  );
  await phone.captureState("summary-offline");
  await phone.captureState("summary-share-failed", () => phone.tapControl("summary.shareReport"));

  await phone.setOnline(true);
  await phone.sendNow();
  await (await phone.findControl("common:error.no_connection")).waitFor({ state: "hidden" });
  await phone.captureState("summary");
});
