import { randomUUID } from "node:crypto";

import * as api from "@/common/api";
import { HOUR_MS } from "@/constants/time";
import { TestPhone } from "@/tests/fixtures/test-phone";
import {
  createTestDelivery,
  createTestDriver,
  fetchDelivery,
  logInOperator,
  setTestStatus,
  type SignedInUser,
} from "@/tests/support/api";
import { getTestServer } from "@/tests/support/jest/get-test-server";

/** The server skips fixes from the future, so a phone's clock starts far enough back for the longest drive. */
const SIMULATED_PERIOD_MS = 24 * HOUR_MS;

let operatorSession: Promise<SignedInUser> | undefined;

/** One delivery as its operator sees and changes it. */
export class TestDesk {
  /** The options of any generated operation on this delivery. */
  readonly request: { client: SignedInUser["client"]; path: { id: string } };

  constructor(
    readonly operator: SignedInUser,
    readonly delivery: api.Delivery,
  ) {
    this.request = { client: operator.client, path: { id: delivery.id } };
  }

  fetchDelivery(): Promise<api.Delivery> {
    return fetchDelivery(this.operator, this.delivery.id);
  }

  async fetchFixes(cursor?: string): Promise<api.PositionFix[]> {
    const { items, nextCursor } = (await api.listFixes({ ...this.request, query: { cursor } })).data;
    return nextCursor ? [...items, ...(await this.fetchFixes(nextCursor))] : items;
  }

  /** Oldest first. */
  async fetchMessages(): Promise<api.ChatMessage[]> {
    return (await api.listMessages({ ...this.request, query: { limit: 200 } })).data.items.reverse();
  }

  /** Oldest first. */
  async fetchAlerts(type: api.AlertType): Promise<api.AlertEvent[]> {
    const { data } = await api.listAlerts({ ...this.request, query: { limit: 200 } });
    return data.items.filter((alert) => alert.type === type).reverse();
  }

  setStatus(to: api.DeliveryStatus): Promise<void> {
    return setTestStatus(this.operator, this.delivery.id, to);
  }

  async sendMessage(content: Omit<api.MessageCommand, "clientId">): Promise<void> {
    await api.sendMessage({ ...this.request, body: { clientId: randomUUID(), ...content } });
  }
}

export interface TestTrip {
  phone: TestPhone;
  desk: TestDesk;
  driver: SignedInUser;
}

export async function createTestDesk(input: Partial<api.DeliveryInput> = {}): Promise<TestDesk> {
  const operator = await (operatorSession ??= logInOperator(getTestServer().url));
  return new TestDesk(operator, await createTestDelivery(operator, input));
}

export async function signInOnNewPhone({ account }: SignedInUser, startTimeMs?: number): Promise<TestPhone> {
  const phone = new TestPhone({
    serverUrl: getTestServer().url,
    startTimeMs: startTimeMs ?? Date.now() - SIMULATED_PERIOD_MS,
  });
  await phone.signIn(account);
  return phone;
}

/** A new delivery, and a signed-in phone that has not joined it. */
export async function prepareTrip(
  input?: Partial<api.DeliveryInput>,
  startTimeMs?: number,
): Promise<TestTrip> {
  const [desk, driver] = await Promise.all([createTestDesk(input), createTestDriver(getTestServer().url)]);
  return { desk, driver, phone: await signInOnNewPhone(driver, startTimeMs) };
}

/** The app is in the background, where each location task completes its sync cycle before the next begins. */
export async function startTrip(input?: Partial<api.DeliveryInput>, startTimeMs?: number): Promise<TestTrip> {
  const trip = await prepareTrip(input, startTimeMs);
  await trip.phone.startDelivery(trip.desk.delivery.code);
  trip.phone.device.appState.setForeground(false);
  return trip;
}

/** Restores the network and sends everything. */
export async function reconnectPhone({ device, services }: TestPhone): Promise<void> {
  device.network.setInterceptor(null);
  device.network.setOnline(true);
  await services.sync.sendNow();
}
