import {
  createChecklistTemplate,
  createDelivery,
  createSavedLocation,
  type DeliveryListItem,
  listDeliveries,
  updateProfile,
} from "@/common/api";
import { hasErrorCode } from "@/common/api/api-error";

import { type Account, DRIVER_ACCOUNT, OPERATOR_ACCOUNT } from "./accounts";
import { replayTrip } from "./replay-trip";
import { createDeliveryInput, SAMPLE_CHECKLIST, SAMPLE_DELIVERIES } from "./sample-deliveries";
import { SAMPLE_TRIPS } from "./sample-trips";
import { logInOperator, registerAccount, type SignedInUser } from "./sign-in";

/**
 * Creates, through the public API, each sample that the server does not have yet.
 * Returns the code of a delivery that no driver has joined.
 */
export async function seedDeliveries(serverUrl: string): Promise<{ unusedCode: string }> {
  const operator = await logInOperator(serverUrl);
  const isFirstRun = await registerIfMissing(serverUrl, DRIVER_ACCOUNT);
  if (isFirstRun) await createDeskData(operator);

  for (const trip of SAMPLE_TRIPS) {
    if ((await searchDeliveries(operator, trip.delivery.code)).length > 0) continue;
    await registerIfMissing(serverUrl, trip.driver);
    await createDelivery({ client: operator.client, body: createDeliveryInput(trip.delivery) });
    await replayTrip(serverUrl, operator, trip);
  }
  return { unusedCode: await provideUnusedCode(operator) };
}

/** Returns whether the account is new. */
async function registerIfMissing(serverUrl: string, account: Account): Promise<boolean> {
  try {
    await registerAccount(serverUrl, account);
    return true;
  } catch (error) {
    if (hasErrorCode(error, "email_taken")) return false;
    throw error;
  }
}

async function createDeskData({ client }: SignedInUser): Promise<void> {
  await updateProfile({ client, body: { phone: OPERATOR_ACCOUNT.phone } });
  await createChecklistTemplate({ client, body: { name: "Standard departure", items: SAMPLE_CHECKLIST } });
  for (const { name, lat, lon, radiusM, note } of SAMPLE_DELIVERIES.warsawRotterdam.points) {
    await createSavedLocation({ client, body: { name, lat, lon, radiusM, note } });
  }
}

async function searchDeliveries({ client }: SignedInUser, query: string): Promise<DeliveryListItem[]> {
  return (await listDeliveries({ client, query: { query } })).data.items;
}

async function provideUnusedCode(operator: SignedInUser): Promise<string> {
  const sample = SAMPLE_DELIVERIES.durenAntwerp;
  const copies = await searchDeliveries(operator, sample.vehiclePlate);
  const unusedCopy = copies.find(
    ({ driverId, startedAt, cancelledAt }) => !driverId && !startedAt && !cancelledAt,
  );
  if (unusedCopy) return unusedCopy.code;

  const isSampleCodeTaken = (await searchDeliveries(operator, sample.code)).length > 0;
  const body = { ...createDeliveryInput(sample), code: isSampleCodeTaken ? null : sample.code };
  return (await createDelivery({ client: operator.client, body })).data.code;
}
