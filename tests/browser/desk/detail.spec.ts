import { readFile } from "node:fs/promises";

import { recordAlert } from "@/common/api";
import { createTestDelivery, fetchDelivery, sendTestFixes, setTestStatus } from "@/tests/support/api";

import { expect, test } from "./fixtures";
import { getPastTime, MARKUP, sendDriverMessage } from "./samples";

test("the figures follow the truck", async ({ page, desk, startTrip }) => {
  const { driver, delivery } = await startTrip();
  await desk.openPath(`/deliveries/${delivery.id}`);

  const fixes = [
    { lat: 52, lon: 13, at: getPastTime(8) },
    { lat: 52.1, lon: 13, speedKmh: 84 },
  ];
  await sendTestFixes(driver, delivery.id, fixes, { batteryPercent: 78, charging: false });

  await expect(page.getByRole("definition")).toHaveText(["–", "84 km/h", "11 km", "78%"]);
});

test("positions that arrive after unloading add to the distance", async ({
  page,
  desk,
  operator,
  startTrip,
}) => {
  const { driver, delivery } = await startTrip();
  await setTestStatus(operator, delivery.id, "UNLOADED");
  await desk.openPath(`/deliveries/${delivery.id}`);
  await sendTestFixes(driver, delivery.id, [{ lat: 52, lon: 13, at: getPastTime(30) }]);

  await sendTestFixes(driver, delivery.id, [{ lat: 52.1, lon: 13, at: getPastTime(20) }]);
  await expect(page.getByRole("definition").first()).toHaveText("11 km");
  await sendTestFixes(driver, delivery.id, [{ lat: 52.2, lon: 13, at: getPastTime(10) }]);

  await expect(page.getByRole("definition").first()).toHaveText("22 km");
});

test("the timeline shows an alert as the driver gets it", async ({ page, desk, startTrip }) => {
  const { driver, delivery } = await startTrip();
  await desk.openPath(`/deliveries/${delivery.id}`);
  await expect(page.getByText("Delivery started")).toBeVisible();

  const params = { warning: "strong_wind", windKmh: 64 } as const;
  await recordAlert({
    client: driver.client,
    path: { id: delivery.id },
    body: { clientId: crypto.randomUUID(), type: "weather", params },
  });

  await expect(page.getByRole("tabpanel").getByRole("listitem").first()).toContainText("Strong wind");
});

test("a checklist photo opens in a viewer that zooms", async ({ page, desk, startTrip }) => {
  const { delivery } = await startTrip({ checklist: [{ label: "Cargo secured", requiresPhoto: true }] });
  await desk.openPath(`/deliveries/${delivery.id}/checklist`);
  await desk.getButton("Enlarge: Cargo secured").click();
  const getPhotoWidth = async () =>
    (await page.getByRole("img", { name: "Cargo secured" }).boundingBox())!.width;
  const initialWidth = await getPhotoWidth();

  await page.getByRole("dialog").getByRole("button", { name: "Zoom in" }).click();

  await expect.poll(getPhotoWidth).toBeGreaterThan(initialWidth * 1.5);
});

test("Change status offers only the allowed statuses", async ({ page, desk, startTrip }) => {
  const { driver, delivery } = await startTrip();
  await setTestStatus(driver, delivery.id, "DELAYED");
  await desk.openPath(`/deliveries/${delivery.id}`);

  await desk.getButton("Change status").click();

  await expect(page.getByRole("radio")).toHaveText([/In transit/, /Unloaded/]);
});

test("a stop's end time is read in the browser's time zone", async ({ desk, operator, startTrip }) => {
  const { delivery } = await startTrip();
  await desk.openPath(`/deliveries/${delivery.id}`);
  const stopUntil = new Date(`${getPastTime(-600).slice(0, 16)}Z`);

  await desk.getButton("Change status").click();
  await desk
    .getField("Until (optional)")
    .fill(stopUntil.toLocaleString("sv", { timeZone: "Europe/Berlin" }).slice(0, 16).replace(" ", "T"));
  await desk.getButton("Confirm: Stopped").click();

  await expect(desk.getRows()).toContainText("Stopped until");
  expect(new Date((await fetchDelivery(operator, delivery.id)).stopUntil!)).toEqual(stopUntil);
});

test("Unloaded needs a confirmation that names the open tasks", async ({ page, desk, startTrip }) => {
  const { delivery } = await startTrip({ points: [{ name: "Gate 4", type: "task", lat: 52, lon: 13 }] });
  await desk.openPath(`/deliveries/${delivery.id}/chat`);

  await desk.getButton("Change status").click();
  await page.getByRole("radio", { name: "Unloaded" }).click();
  await desk.getButton("Confirm: Unloaded").click();
  await expect(page.getByRole("alertdialog")).toContainText("Still open: Gate 4.");
  await desk.confirmQuestion("End delivery");

  await expect(page.getByText("The chat is read-only because the cargo was unloaded.")).toBeVisible();
});

test("a typed note is not discarded without a question", async ({ page, desk, startTrip }) => {
  await desk.openPath(`/deliveries/${(await startTrip()).delivery.id}`);
  await desk.getButton("Change status").click();
  await desk.getField("Note for the driver (optional)").fill("Wait at the gate");

  await page.keyboard.press("Escape");
  await desk.confirmQuestion("Go back");

  await expect(desk.getField("Note for the driver (optional)")).toHaveValue("Wait at the gate");
});

test("a delivery can be cancelled before its start", async ({ page, desk, operator }) => {
  await desk.openPath(`/deliveries/${(await createTestDelivery(operator)).id}`);

  await desk.chooseMenuItem("More actions", "Cancel delivery");
  await desk.confirmQuestion("Cancel delivery");

  await expect(page.getByText("Delivery cancelled")).toBeVisible();
});

test("releasing the code removes the driver and shows the code", async ({
  page,
  desk,
  operator,
  startTrip,
}) => {
  const { delivery } = await startTrip();
  await desk.openPath(`/deliveries/${delivery.id}`);

  await desk.chooseMenuItem("More actions", "Release to a relief driver");
  await desk.confirmQuestion("Release code");

  await expect(page.getByRole("dialog", { name: "Delivery code" })).toContainText(delivery.code);
  expect(await fetchDelivery(operator, delivery.id)).toMatchObject({ driver: null });
});

for (const [menuItem, signature] of [
  ["Trip report (PDF)", "%PDF"],
  ["Driven track (GPX)", "<gpx"],
] as const) {
  test(`${menuItem} downloads`, async ({ page, desk, startTrip }) => {
    await desk.openPath(`/deliveries/${(await startTrip()).delivery.id}`);

    const download = page.waitForEvent("download");
    await desk.chooseMenuItem("More actions", menuItem);

    expect(await readFile(await (await download).path(), "latin1")).toContain(signature);
  });
}

test("markup in names, notes and messages shows as text", async ({ page, desk, startTrip }) => {
  const points = [{ name: MARKUP, note: MARKUP, type: "task" as const, lat: 52, lon: 13 }];
  const trip = await startTrip({
    title: MARKUP,
    points,
    checklist: [{ label: MARKUP }],
    driver: { displayName: MARKUP },
  });
  await setTestStatus(trip.driver, trip.delivery.id, "PROBLEM", { note: MARKUP });
  await sendDriverMessage(trip, { text: MARKUP });
  await desk.openPath(`/deliveries/${trip.delivery.id}`);

  for (const name of ["Timeline", "Chat", "Stops", "Checklist"]) {
    await page.getByRole("tab", { name }).click();
    await expect(page.getByRole("tabpanel", { name })).toContainText(MARKUP);
    await expect(page.locator("mark")).toHaveCount(0);
  }
});
