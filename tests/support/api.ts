import { randomUUID } from "node:crypto";

import {
  changeStatus,
  createDelivery,
  type Delivery,
  type DeliveryInput,
  type DeliveryStatus,
  type DeviceReport,
  type FixInput,
  getDelivery,
  joinDelivery,
  sendFixes,
  setChecklistItem,
  type StatusCommand,
  uploadPhoto,
} from "@/common/api";
import { FIX_BATCH_SIZE } from "@/constants/tracking";
import { type Account, SAMPLE_PASSWORD } from "@/dev/seed/accounts";
import { renderSamplePhoto } from "@/dev/seed/render-photo";
import { registerAccount, type SignedInUser } from "@/dev/seed/sign-in";

export { logInOperator, type SignedInUser } from "@/dev/seed/sign-in";

export function createTestDriver(serverUrl: string, overrides: Partial<Account> = {}): Promise<SignedInUser> {
  return registerAccount(serverUrl, {
    email: `driver-${randomUUID()}@kilopost.test`,
    password: SAMPLE_PASSWORD,
    displayName: "Marek Kowalski",
    ...overrides,
  });
}

export async function createTestDelivery(
  { client }: SignedInUser,
  overrides: Partial<DeliveryInput> = {},
): Promise<Delivery> {
  return (await createDelivery({ client, body: { title: "Warsaw → Rotterdam", ...overrides } })).data;
}

export async function fetchDelivery({ client }: SignedInUser, deliveryId: string): Promise<Delivery> {
  return (await getDelivery({ client, path: { id: deliveryId } })).data;
}

/** Joins the delivery, completes its checklist and sets IN_TRANSIT. */
export async function startTestDelivery(
  driver: SignedInUser,
  delivery: Delivery,
  occurredAt?: string,
): Promise<void> {
  const { client } = driver;
  await joinDelivery({ client, body: { code: delivery.code } });
  for (const item of delivery.checklist) {
    const photoUrl = item.requiresPhoto ? await uploadTestPhoto(driver, delivery.id) : null;
    const body = { clientId: randomUUID(), done: true, photoUrl, occurredAt };
    await setChecklistItem({ client, path: { id: delivery.id, itemId: item.id }, body });
  }
  await setTestStatus(driver, delivery.id, "IN_TRANSIT", { occurredAt });
}

export async function setTestStatus(
  { client }: SignedInUser,
  deliveryId: string,
  to: DeliveryStatus,
  details: Partial<StatusCommand> = {},
): Promise<void> {
  await changeStatus({ client, path: { id: deliveryId }, body: { clientId: randomUUID(), to, ...details } });
}

/** Sends any number of fixes, or only `device`. A fix gets a `clientId`, and the current time if it has no `at`. */
export async function sendTestFixes(
  { client }: SignedInUser,
  deliveryId: string,
  fixes: FixInput[],
  device?: DeviceReport,
): Promise<void> {
  const unsentFixes = fixes.map((fix) => ({ clientId: randomUUID(), at: new Date().toISOString(), ...fix }));
  do {
    const body = { fixes: unsentFixes.splice(0, FIX_BATCH_SIZE), device };
    await sendFixes({ client, path: { id: deliveryId }, body });
  } while (unsentFixes.length > 0);
}

/** Uploads a drawn consignment note and returns its URL. */
export async function uploadTestPhoto({ client }: SignedInUser, deliveryId: string): Promise<string> {
  const file = await renderSamplePhoto("document");
  return (await uploadPhoto({ client, path: { id: deliveryId }, body: { clientId: randomUUID(), file } }))
    .data.url;
}
