import { randomUUID } from "node:crypto";

import { markMessagesRead, type MessageCommand, sendMessage } from "@/common/api";
import { isOpenTask } from "@/common/delivery/points";
import { HOUR_MS, MINUTE_MS } from "@/constants/time";
import { SimulatedTruck, TRUCK_SPEED_KMH } from "@/dev/simulated-truck";
import { createSimulatedDriver } from "@/dev/simulator/simulated-driver";
import type { AppServices } from "@/lib/create-app-services";
import { requireActiveDelivery } from "@/lib/delivery/delivery-selectors";
import type { Picture } from "@/lib/device/photos";

import { PHOTO_DRAWINGS, type PhotoSubject } from "./photo-drawings";
import { renderSamplePhoto } from "./render-photo";
import type { SampleTrip, TripStep } from "./sample-trips";
import type { SignedInUser } from "./sign-in";

interface ReplayContext {
  services: AppServices;
  truck: SimulatedTruck;
  operator: SignedInUser;
}

/** Works the trip's steps through the app's own logic, on a clock that reaches the present with the last step. */
export async function replayTrip(serverUrl: string, operator: SignedInUser, trip: SampleTrip): Promise<void> {
  const driver = createSimulatedDriver({ serverUrl });
  const { device, services } = driver;
  const truck = new SimulatedTruck(device, services.store);
  truck.rewindClock(trip.steps.reduce((totalMs, step) => totalMs + calculateStepDurationMs(step), 0));
  try {
    await driver.signIn(trip.driver);
    await driver.startDelivery(trip.delivery.code, await renderPicture("cargo"));
    for (const step of trip.steps) {
      await runStep({ services, truck, operator }, step);
      await services.sync.sendNow();
    }
    device.battery.setState(trip.battery ?? {});
    await truck.reportLocation();
    await services.sync.sendNow();
  } finally {
    await driver.dispose();
  }
}

function calculateStepDurationMs(step: TripStep): number {
  if (step.action === "drive") return Math.ceil((step.distanceKm / TRUCK_SPEED_KMH) * HOUR_MS);
  return step.action === "park" ? step.minutes * MINUTE_MS : 0;
}

async function renderPicture(subject: PhotoSubject): Promise<Picture> {
  const { width, height } = PHOTO_DRAWINGS[subject];
  const jpeg = Buffer.from(await (await renderSamplePhoto(subject)).arrayBuffer());
  return { uri: `data:image/jpeg;base64,${jpeg.toString("base64")}`, width, height };
}

async function runStep(context: ReplayContext, step: TripStep): Promise<void> {
  const { services, truck } = context;
  switch (step.action) {
    case "drive":
      return truck.skipDistance(step.distanceKm);
    case "park":
      return truck.skipTime(step.minutes * MINUTE_MS);
    case "completeTask":
      return completeNextTask(services);
    case "changeStatus":
      return services.delivery.changeStatus({
        ...step,
        picture: step.photo && (await renderPicture(step.photo)),
      });
    case "sendMessage":
      return services.chat.sendMessage({ ...step, picture: step.photo && (await renderPicture(step.photo)) });
    case "receiveMessage":
      return sendOperatorMessage(context, { text: step.text, phraseKey: step.phraseKey });
  }
}

async function completeNextTask({ store, delivery }: AppServices): Promise<void> {
  const task = requireActiveDelivery(store.getState()).points.find(isOpenTask);
  if (task) await delivery.setPointDone(task.id, true);
}

async function sendOperatorMessage(
  { services, operator: { client } }: ReplayContext,
  content: Pick<MessageCommand, "text" | "phraseKey">,
): Promise<void> {
  const path = { id: requireActiveDelivery(services.store.getState()).id };
  const occurredAt = new Date(services.device.clock.getNowMs()).toISOString();
  const { data: message } = await sendMessage({
    client,
    path,
    body: { ...content, clientId: randomUUID(), occurredAt },
  });
  await markMessagesRead({ client, path, body: { sequence: message.sequence } });
}
