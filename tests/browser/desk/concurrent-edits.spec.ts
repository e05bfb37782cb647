import { addPoint, type PointInput, setPointState, updatePoint } from "@/common/api";
import {
  createTestDelivery,
  createTestDriver,
  fetchDelivery,
  setTestStatus,
  startTestDelivery,
} from "@/tests/support/api";

import { expect, test } from "./fixtures";

const SAWMILL: PointInput = { name: "Sawmill", type: "task", lat: 64, lon: 16 };

test("saving the editor keeps a stop's new state and a colleague's new stop", async ({
  page,
  desk,
  operator,
  startTrip,
}) => {
  const { driver, delivery } = await startTrip({ points: [SAWMILL] });
  await desk.openPath(`/deliveries/${delivery.id}/edit`);
  await desk.getButton(/^1\s*Sawmill/).click();
  await desk.getField("Stop name").fill("Sawmill, gate 4");
  await addPoint({
    client: operator.client,
    path: { id: delivery.id },
    body: { ...SAWMILL, name: "Harbour" },
  });
  await setPointState({
    client: driver.client,
    path: { id: delivery.points[0]!.id },
    body: { clientId: crypto.randomUUID(), state: "done" },
  });

  await desk.getButton("Save").click();
  await expect(page).not.toHaveURL(/edit/);

  expect((await fetchDelivery(operator, delivery.id)).points).toMatchObject([
    { name: "Sawmill, gate 4", state: "done" },
    { name: "Harbour" },
  ]);
});

test("saving a stop keeps a colleague's change to another field", async ({
  page,
  desk,
  operator,
  startTrip,
}) => {
  const { delivery } = await startTrip({ points: [SAWMILL] });
  await desk.openPath(`/deliveries/${delivery.id}/stops`);
  await desk.chooseMenuItem("Actions for Sawmill", "Edit");
  await desk.getField("Stop name").fill("Sawmill, gate 4");
  await updatePoint({
    client: operator.client,
    path: { id: delivery.points[0]!.id },
    body: { ...SAWMILL, note: "Ring first" },
  });

  await desk.getButton("Save").click();

  await expect(page.getByRole("tabpanel")).toContainText(/Sawmill, gate 4.*Ring first/);
});

test("the editor can be saved after the driver's start has locked its changed checklist", async ({
  page,
  desk,
  server,
  operator,
}) => {
  const delivery = await createTestDelivery(operator, { checklist: [{ label: "Cargo secured" }] });
  await desk.openPath(`/deliveries/${delivery.id}/edit`);
  await desk.getField("Number plate").fill("HB-TR 640");
  await desk.getField("Item 1").fill("Seal intact");
  await startTestDelivery(await createTestDriver(server.url), delivery);
  await expect(page.getByText("its checklist can no longer be changed")).toBeVisible();

  await desk.getButton("Save").click();

  await expect(desk.getRows()).toContainText("HB-TR 640");
});

test("a status that became impossible while its dialog was open is not sent", async ({
  page,
  desk,
  operator,
  startTrip,
}) => {
  const { driver, delivery } = await startTrip();
  await desk.openPath(`/deliveries/${delivery.id}`);
  await desk.getButton("Change status").click();
  await setTestStatus(driver, delivery.id, "DELAYED");
  await expect(page.getByRole("radio")).toHaveCount(2);

  await desk.getButton("Confirm: Stopped").click();

  await expect(page.getByRole("alert")).toContainText("The status changed in the meantime");
  expect((await fetchDelivery(operator, delivery.id)).statusChanges.at(-1)).toMatchObject({ to: "DELAYED" });
});
