import { sendTestFixes, setTestStatus } from "@/tests/support/api";

import { expect, test } from "./fixtures";
import { sendDriverMessage, simulateSignalLoss, type Trip } from "./samples";

const DETECTION_TIMEOUT_MS = 60_000;

function reportBattery({ driver, delivery }: Trip, batteryPercent: number): Promise<void> {
  return sendTestFixes(driver, delivery.id, [], { batteryPercent, charging: false });
}

test("a lost signal appears with its probable cause", async ({ desk, server, startTrip }) => {
  await simulateSignalLoss(server, await startTrip());

  await desk.openPath("/deliveries");

  await expect(desk.getRows()).toContainText(/Signal lost for 2\d\smin · Battery was 4%/, {
    timeout: DETECTION_TIMEOUT_MS,
  });
});

test("an acknowledged problem names the dispatcher", async ({ page, desk, startTrip }) => {
  await reportBattery(await startTrip(), 9);
  await desk.openPath("/problems");

  await desk.getButton("Acknowledge").click();

  await expect(page.getByRole("listitem")).toContainText("Acknowledged by Anna Weber");
});

test("a problem that ends moves to the resolved ones", async ({ page, desk, startTrip }) => {
  const trip = await startTrip();
  await reportBattery(trip, 9);
  await desk.openPath("/problems");

  await reportBattery(trip, 80);
  await expect(page.getByRole("heading", { name: "No open problems" })).toBeVisible();
  await desk.getButton("Resolved").click();

  await expect(page.getByRole("listitem")).toContainText("Low battery");
});

test("the tab title counts new problems and messages", async ({ page, desk, startTrip }) => {
  const trip = await startTrip();
  await desk.openPath("/team");
  await expect(page).toHaveTitle("Team · Kilopost");

  await reportBattery(trip, 9);
  await sendDriverMessage(trip, { text: "Which gate?" });

  await expect(page).toHaveTitle("(2) Team · Kilopost");
});

test("new problems and messages raise browser notifications", async ({ page, desk, startTrip }) => {
  const notifications: string[] = [];
  await page.exposeFunction("recordNotification", (text: string) => notifications.push(text));
  await page.addInitScript(`window.Notification = class {
    static permission = "granted";
    constructor(title, { body }) { recordNotification(title + ": " + body); }
  }`);
  const trip = await startTrip({ title: "Bremen → Metz" });
  await desk.openPath("/team");
  await expect(page.getByText("Live", { exact: true })).toBeVisible();

  await reportBattery(trip, 9);
  await sendDriverMessage(trip, { phraseKey: "call_me" });

  await expect
    .poll(() => notifications)
    .toEqual([expect.stringContaining("Bremen → Metz: Low battery"), "Bremen → Metz: Please call me"]);
});

test("a lost connection is visible, and what it missed appears when it returns", async ({
  page,
  desk,
  startTrip,
}) => {
  const { driver, delivery } = await startTrip();
  await desk.openPath(`/deliveries/${delivery.id}`);
  await expect(page.getByText("Delivery started")).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText("No connection to the server.")).toBeVisible();
  await setTestStatus(driver, delivery.id, "DELAYED", { note: "Roadworks" });
  await page.context().setOffline(false);

  await expect(page.getByText("Live", { exact: true })).toBeVisible();
  await expect(page.getByRole("tabpanel")).toContainText("Roadworks");
});
