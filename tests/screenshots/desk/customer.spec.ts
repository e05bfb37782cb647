import { createTrackingLink } from "@/common/api";
import { createDeliveryInput, SAMPLE_DELIVERIES } from "@/dev/seed/sample-deliveries";
import { getPastTime } from "@/tests/browser/desk/samples";
import {
  createTestDelivery,
  createTestDriver,
  sendTestFixes,
  setTestStatus,
  startTestDelivery,
} from "@/tests/support/api";

import { describeEachVariant, test } from "./fixtures";

const PHONE_VIEWPORT = { width: 390, height: 844 };

describeEachVariant(() => {
  test("the customer page", async ({ page, viewport, server, operator, captureView }) => {
    if (viewport!.width < 1_000) await page.setViewportSize(PHONE_VIEWPORT);
    const delivery = await createTestDelivery(
      operator,
      createDeliveryInput(SAMPLE_DELIVERIES.warsawRotterdam),
    );
    const driver = await createTestDriver(server.url);
    const { data: link } = await createTrackingLink({ client: operator.client, path: { id: delivery.id } });
    await page.goto(link.url);
    await captureView("customer-not-started");

    await startTestDelivery(driver, delivery, getPastTime(300));
    await sendTestFixes(driver, delivery.id, [{ lat: 52.32, lon: 15.3, heading: 270, speedKmh: 84 }]);
    await page.reload();
    await captureView("customer-en-route");

    await setTestStatus(driver, delivery.id, "UNLOADED");
    await page.reload();
    await captureView("customer-unloaded");

    await page.goto("/desk/track/revoked");
    await captureView("customer-invalid-link");
  });
});
