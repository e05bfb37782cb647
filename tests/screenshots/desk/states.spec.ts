import { cancelDelivery } from "@/common/api";
import { renderSamplePhoto } from "@/dev/seed/render-photo";
import { createTrip, getPastTime, sendDriverMessage } from "@/tests/browser/desk/samples";
import { createTestDelivery, sendTestFixes, setTestStatus } from "@/tests/support/api";

import { describeEachVariant, expect, test } from "./fixtures";

const LONG_NAME =
  "Zentrallager Bergisch Gladbach-Heidkamp, Tor 14 → Logistikzentrum Sankt Pölten-Spratzern, Kühlhaus Nord";

describeEachVariant(() => {
  test("empty views", async ({ page, desk, server, operator, localization: { t }, captureView }) => {
    async function captureEmptyView(name: string, path: string, heading: string): Promise<void> {
      await desk.openPath(path);
      await expect(page.getByRole("heading", { name: heading })).toBeVisible();
      await captureView(name);
    }
    await captureEmptyView("list-empty", "/deliveries", t("list.emptyTitle.active"));
    await captureEmptyView("list-no-match", "/deliveries?query=Oslo&status=DELAYED", t("list.noMatchTitle"));
    await captureEmptyView("problems-empty", "/problems", t("problems.emptyTitle.open"));
    await captureEmptyView("team-empty", "/team?role=driver", t("team.emptyTitle"));
    await captureEmptyView("page-not-found", "/unknown", t("state.notFoundTitle"));
    await captureEmptyView(
      "detail-not-found",
      `/deliveries/${crypto.randomUUID()}`,
      t("detail.notFoundTitle"),
    );

    const path = `/deliveries/${(await createTrip(server, operator)).delivery.id}`;
    await captureEmptyView("detail-chat-empty", `${path}/chat`, t("chat.emptyTitle"));
    await captureEmptyView("detail-stops-empty", `${path}/stops`, t("stop.emptyTitle"));

    const { id } = await createTestDelivery(operator);
    await cancelDelivery({ client: operator.client, path: { id } });
    await captureEmptyView(
      "detail-cancelled",
      `/deliveries/${id}/checklist?view=cancelled`,
      t("checklist.emptyTitle"),
    );
  });

  test("pending and failed requests", async ({ operator, captureRequestStates }) => {
    const deliveryPath = `/deliveries/${(await createTestDelivery(operator)).id}`;
    await captureRequestStates("list", "/deliveries", "/deliveries");
    await captureRequestStates("detail", deliveryPath, deliveryPath);
    await captureRequestStates("problems", "/problems", "/problems");
    await captureRequestStates("team", "/team", "/users");
  });

  test("a track with a gap", async ({ page, desk, server, operator, captureView }) => {
    const { driver, delivery } = await createTrip(server, operator, { title: "Berlin → Hannover" });
    const fixes = [100, 98, 96, 94, 92, 90, 10, 8, 6, 4, 2, 0].map((ageMinutes) => ({
      lat: 52.2 + ageMinutes / 800,
      lon: 11.2 + ageMinutes / 55,
      heading: 262,
      at: getPastTime(ageMinutes),
    }));
    await sendTestFixes(driver, delivery.id, fixes);
    await desk.openPath(`/deliveries/${delivery.id}`);
    await expect(page.locator(".maplibregl-marker")).toBeVisible();
    await captureView("detail-track-gap");
  });

  test("long text and a lost connection", async ({
    page,
    desk,
    server,
    operator,
    localization: { t },
    captureView,
  }) => {
    const points = [{ name: LONG_NAME, note: LONG_NAME, type: "task" as const, lat: 48.18, lon: 15.61 }];
    const driver = {
      displayName: "Maximilian-Alexander von Hohenzollern-Sigmaringen",
      phone: "+49 30 23125 110",
    };
    const trip = await createTrip(server, operator, {
      title: LONG_NAME,
      vehiclePlate: "GL-KP 1234 / GL-KP 9",
      points,
      driver,
    });
    await setTestStatus(trip.driver, trip.delivery.id, "PROBLEM", { note: LONG_NAME.repeat(3) });
    await sendDriverMessage(trip, { text: `${LONG_NAME} https://maps.example/${"x".repeat(90)}` });
    await desk.openPath(`/deliveries/${trip.delivery.id}/stops`);
    await expect(desk.getButton(t("stop.add"))).toBeVisible();
    await captureView("detail-long-text");

    await page.context().setOffline(true);
    await desk.getField(t("chat.placeholder")).fill("Please use gate 4.");
    await page.keyboard.press("Enter");
    await desk.pickFile("document.jpg", await (await renderSamplePhoto("document")).bytes());
    await expect(page.getByText(t("connection.lostDescription"))).toBeVisible();
    await captureView("detail-offline");
  });
});
