import { randomUUID } from "node:crypto";

import * as api from "@/common/api";
import { SAMPLE_PICTURE } from "@/dev/photos-fake";
import { ROUTES } from "@/dev/seed/routes";
import { generateDrive } from "@/dev/simulator/generate-trace";
import type { SimulatedDriver } from "@/dev/simulator/simulated-driver";
import { convertToLatLon } from "@/lib/geo/geometry";
import { createTestDelivery, type SignedInUser } from "@/tests/support/api";

const ROUTE_LINE = ROUTES.durenAntwerp;
const DEPOT = { ...convertToLatLon(ROUTE_LINE[2]!), name: "Depot Düren" };
const CHECKLIST = [{ label: "Cargo secured", requiresPhoto: true }];

/** Works one delivery to its end, and returns the paths at which the dispatcher reads the result. */
export async function completeDelivery(operator: SignedInUser, driver: SimulatedDriver): Promise<string[]> {
  const { client } = operator;
  await api.createChecklistTemplate({ client, body: { name: "Standard", items: CHECKLIST } });
  await api.createSavedLocation({ client, body: DEPOT });

  const { id } = await startDelivery(operator, driver, "Łódź → Львів");
  driver.device.battery.setState({ batteryPercent: 9, charging: false });
  await drivePastDepot(driver);
  await driver.services.chat.sendMessage({ text: "Signed", picture: SAMPLE_PICTURE });
  await driver.services.delivery.changeStatus({ to: "UNLOADED" });
  await driver.services.sync.sendNow();
  await driver.services.delivery.closeDelivery();

  const deliveryPaths = ["", "/fixes", "/messages", "/alerts", "/updates?since=0"].map(
    (path) => `/deliveries/${id}${path}`,
  );
  return [...deliveryPaths, "/checklist-templates", "/saved-locations", "/users?role=driver"];
}

/** Leaves the phone in the middle of a delivery, with fixes, commands and a photo in its queues. */
export async function driveOffline(operator: SignedInUser, driver: SimulatedDriver): Promise<void> {
  const { points } = await startDelivery(operator, driver, "Düren → Antwerp");
  const { chat, delivery, settings } = driver.services;
  driver.device.network.setOnline(false);
  await drivePastDepot(driver);
  await delivery.setPointDone(points.find(({ name }) => name === DEPOT.name)!.id, true);
  await delivery.changeStatus({ to: "STOPPED", stopReason: "rest", stopDurationMinutes: 45 });
  await chat.sendMessage({ text: "Written offline", picture: SAMPLE_PICTURE });
  await chat.saveDraft("Arriving at");
  await settings.updateSettings({ units: "mi" });
}

async function startDelivery(
  operator: SignedInUser,
  driver: SimulatedDriver,
  title: string,
): Promise<api.Delivery> {
  const points = [{ ...DEPOT, type: "task" as const }];
  const delivery = await createTestDelivery(operator, {
    title,
    checklist: CHECKLIST,
    points,
    routeLine: ROUTE_LINE,
  });
  const request = { client: operator.client, path: { id: delivery.id } };
  await api.createTrackingLink(request);
  await api.sendMessage({ ...request, body: { clientId: randomUUID(), text: "Use gate 4" } });
  await driver.startDelivery(delivery.code);
  return delivery;
}

function drivePastDepot(driver: SimulatedDriver): Promise<void> {
  const startTimeMs = driver.device.clock.getTrueTimeMs();
  return driver.replayTrace(generateDrive({ route: ROUTE_LINE.slice(0, 4), speedKmh: 60, startTimeMs }));
}
