import type { Page } from "@playwright/test";

import { createChecklistTemplate, createSavedLocation, type Delivery } from "@/common/api";
import { createDeliveryInput, SAMPLE_DELIVERIES } from "@/dev/seed/sample-deliveries";
import { createTestDelivery, fetchDelivery, type SignedInUser } from "@/tests/support/api";

import { expect, test } from "./fixtures";
import { createGpx } from "./samples";

const STOP_SEARCH_LABEL = "Saved location, coordinates or map link";
const SAMPLE_INPUT = createDeliveryInput(SAMPLE_DELIVERIES.warsawRotterdam);

async function submitDelivery(page: Page, operator: SignedInUser): Promise<Delivery> {
  await page.getByRole("button", { name: "Create delivery" }).click();
  await expect(page.getByRole("img", { name: "QR code" })).toBeVisible();
  return fetchDelivery(operator, /deliveries\/([^/]+)\/code/.exec(page.url())![1]!);
}

test("a delivery is created from a template, a saved location and pasted coordinates", async ({
  page,
  desk,
  operator,
}) => {
  const { client } = operator;
  const items = [{ label: "Cargo secured", requiresPhoto: true }];
  await createChecklistTemplate({ client, body: { name: "Standard", items } });
  await createSavedLocation({
    client,
    body: { name: "Łódź warehouse", lat: 51.77, lon: 19.46, radiusM: 350 },
  });
  await desk.openPath("/deliveries/new");

  await desk.getField("Title").fill("Łódź → Warsaw");
  await desk.getField("Delivery code").fill("ldz-42 7k");
  await desk.getButton("Standard").click();
  await expect(desk.getButton("Łódź warehouse")).toBeVisible();
  for (const text of ["lodz", "52,23 21,01"]) {
    await desk.getField(STOP_SEARCH_LABEL).fill(text);
    await page.keyboard.press("Enter");
  }
  await desk.getField("Stop name").fill("Gate 4");
  await desk.getField("Radius (m)").fill("500");
  await desk.getField("Due (optional)").fill("2040-07-01T16:30");
  await desk.getField("Note for the driver (optional)").fill("Ring first");

  expect(await submitDelivery(page, operator)).toMatchObject({
    code: "LDZ427K",
    checklist: items,
    points: [
      { name: "Łódź warehouse", radiusM: 350 },
      {
        name: "Gate 4",
        lat: 52.23,
        lon: 21.01,
        radiusM: 500,
        note: "Ring first",
        dueAt: "2040-07-01T14:30:00Z",
      },
    ],
  });
});

test("a code that is taken is reported beside its field", async ({ desk, operator }) => {
  const { code } = await createTestDelivery(operator);
  await desk.openPath("/deliveries/new");

  await desk.getField("Title").fill("Bremen → Metz");
  await desk.getField("Delivery code").fill(code);
  await desk.getButton("Create delivery").click();

  await expect(desk.getField("Delivery code")).toHaveAccessibleDescription("Another delivery has this code.");
});

test("a dropped route file gives the route, its stops and a preview of cities and borders", async ({
  page,
  desk,
  operator,
}) => {
  await desk.openPath("/deliveries/new");
  await desk.getField("Title").fill(SAMPLE_INPUT.title);

  await desk.dragFile(
    desk.getField("Title"),
    "ROUTE.GPX",
    createGpx(SAMPLE_INPUT.routeLine!, SAMPLE_INPUT.points),
  );
  await expect(desk.getField("Cities and borders on the route")).toHaveText(
    /Poznań.*Poland → Germany.*Hannover/,
  );
  const { routeLine, points } = await submitDelivery(page, operator);

  expect(routeLine).toEqual(SAMPLE_INPUT.routeLine);
  expect(points.filter((point) => !point.generated)).toHaveLength(SAMPLE_INPUT.points!.length);
});

test("a refused route file names the cause, and the form keeps its content", async ({ page, desk }) => {
  await desk.openPath("/deliveries/new");
  await desk.getField("Title").fill("Bremen → Metz");

  await desk.pickFile("route.gpx", createGpx([], [{ name: "Depot", lat: 152.2, lon: 21 }]));

  await expect(page.getByRole("alert")).toContainText("route.gpx: The position 152.2, 21 is out of range.");
  await expect(desk.getField("Title")).toHaveValue("Bremen → Metz");
});

test("leaving a started form needs a confirmation", async ({ page, desk }) => {
  await desk.openPath("/deliveries/new");
  await desk.getField("Title").fill("Bremen → Metz");

  await page.getByRole("link", { name: "Team" }).click();
  await desk.confirmQuestion("Discard");

  await expect(page).toHaveURL(/team$/);
});

test("a checklist can be saved as a template", async ({ page, desk }) => {
  await desk.openPath("/deliveries/new");
  await desk.getButton("Add item").click();
  await desk.getField("Item 1").fill("Seal intact");

  await desk.getButton("Save as template").click();
  await desk.getField("Template name").fill("Container");
  await page.keyboard.press("Enter");

  await expect(desk.getButton("Container")).toBeVisible();
});

test("a duplicate has the same route and a new code", async ({ page, desk, operator }) => {
  const original = await createTestDelivery(operator, SAMPLE_INPUT);
  await desk.openPath(`/deliveries/${original.id}`);

  await desk.chooseMenuItem("More actions", "Duplicate");
  const copy = await submitDelivery(page, operator);

  expect(copy.code).not.toBe(original.code);
  expect(copy.routeLine).toEqual(original.routeLine);
});

for (const [menuItem, expectedNames] of [
  ["Remove", ["Harbour"]],
  ["Move down", ["Harbour", "Sawmill"]],
] as const) {
  test(`${menuItem} changes the editor's stops`, async ({ page, desk, operator }) => {
    const points = ["Sawmill", "Harbour"].map((name) => ({ name, type: "task" as const, lat: 64, lon: 16 }));
    await desk.openPath(`/deliveries/${(await createTestDelivery(operator, { points })).id}/duplicate`);

    await desk.chooseMenuItem("Actions for Sawmill", menuItem);

    expect((await submitDelivery(page, operator)).points.map(({ name }) => name)).toEqual(expectedNames);
  });
}

test("an edit shows in the list", async ({ desk, startTrip }) => {
  await desk.openPath(`/deliveries/${(await startTrip(SAMPLE_INPUT)).delivery.id}`);

  await desk.chooseMenuItem("More actions", "Edit");
  await desk.getField("Number plate").fill("HB-TR 640");
  await desk.getButton("Save").click();

  await expect(desk.getRows()).toContainText("HB-TR 640");
});
