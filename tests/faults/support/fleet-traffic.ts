import { randomUUID } from "node:crypto";

import type { Delivery, PositionFix } from "@/common/api";
import { waitUntil } from "@/dev/stack/wait-until";
import { measureRoute } from "@/lib/geo/route";
import type { Installation } from "@/tests/support/installation/installation";
import { seedTrucks } from "@/tests/support/installation/seed-fleet";
import type { Truck } from "@/tests/support/installation/truck";

import { RECOVERY_TIMEOUT_MS, retryUntilAcknowledged } from "./retry";
import { addCleanup } from "./test-installation";

interface TruckLog {
  truck: Truck;
  acknowledgedFixIds: string[];
  acknowledgedMessageIds: string[];
  /** The messages that came back through the truck's socket. */
  receivedMessageIds: string[];
}

const TRUCK_COUNT = 20;
const BATCH_SIZE = 7;
const ROUNDS_PER_PHASE = 10;
const MAX_ROUND_COUNT = 2_000;

/** Trucks that send fixes and chat messages without pause, and log what the server acknowledges. */
export class FleetTraffic {
  failedRequestCount = 0;
  private isStopped = false;
  private readonly logs: TruckLog[];
  private readonly completion: Promise<PromiseSettledResult<void>[]>;

  constructor(
    private readonly installation: Installation,
    trucks: Truck[],
  ) {
    this.logs = trucks.map((truck) => ({
      truck,
      acknowledgedFixIds: [],
      acknowledgedMessageIds: [],
      receivedMessageIds: [],
    }));
    this.completion = Promise.allSettled(
      this.logs.map((log) => this.runTruck(log).finally(() => (this.isStopped = true))),
    );
    addCleanup(() => (this.isStopped = true));
  }

  /** Resolves once the server has acknowledged several more rounds of every truck. */
  async waitForProgress(): Promise<void> {
    const initialCounts = this.logs.map((log) => log.acknowledgedMessageIds.length);
    const hasProgressed = (log: TruckLog, index: number): boolean =>
      log.acknowledgedMessageIds.length >= initialCounts[index]! + ROUNDS_PER_PHASE;
    await waitUntil(
      "every truck makes progress",
      () => this.isStopped || this.logs.every(hasProgressed),
      RECOVERY_TIMEOUT_MS,
    );
  }

  /** Ends the traffic once it flows again. Everything acknowledged must be stored, and relayed, once and in order. */
  async expectExactlyOnceDelivery(): Promise<void> {
    await this.waitForProgress();
    this.isStopped = true;
    expect((await this.completion).filter(({ status }) => status === "rejected")).toEqual([]);
    for (const log of this.logs) {
      await this.expectStoredFixes(log);
      await this.expectStoredMessages(log);
      await expectRelayedMessages(log);
    }
  }

  private async runTruck({ truck, ...log }: TruckLog): Promise<void> {
    addCleanup(
      truck.openSocket(({ message }) => message && log.receivedMessageIds.push(message.clientId)).close,
    );
    for (let round = 0; round < MAX_ROUND_COUNT && !this.isStopped; round++) {
      const batch = truck.generateBatch(BATCH_SIZE);
      await this.sendRequest(() => truck.sendBatch(batch));
      log.acknowledgedFixIds.push(...batch.fixes.map((fix) => fix.clientId));

      const message = { clientId: randomUUID(), text: `Round ${round}` };
      await this.sendRequest(() => truck.client.postJson(`${truck.deliveryPath}/messages`, message));
      log.acknowledgedMessageIds.push(message.clientId);
    }
  }

  private async sendRequest(request: () => Promise<unknown>): Promise<void> {
    const failureCount = await retryUntilAcknowledged(request);
    this.failedRequestCount += failureCount;
  }

  private async expectStoredFixes({ truck, acknowledgedFixIds }: TruckLog): Promise<void> {
    const fixes = await this.installation.runSql<PositionFix>(
      'SELECT client_id AS "clientId", lat, lon FROM position_fixes WHERE delivery_id = $1 ORDER BY at',
      [truck.deliveryId],
    );
    const [, ...sentFixes] = fixes;
    expect(sentFixes.map((fix) => fix.clientId)).toEqual(acknowledgedFixIds);

    const { distanceKm } = await truck.client.getJson<Delivery>(truck.deliveryPath);
    expect(distanceKm).toBeCloseTo(measureRoute(fixes.map(({ lat, lon }) => [lon, lat])).lengthKm, 1);
  }

  private async expectStoredMessages({ truck, acknowledgedMessageIds }: TruckLog): Promise<void> {
    const messages = await this.installation.runSql(
      "SELECT client_id FROM chat_messages WHERE delivery_id = $1 ORDER BY sequence",
      [truck.deliveryId],
    );
    expect(messages.map((message) => message.client_id)).toEqual(acknowledgedMessageIds);
  }
}

async function expectRelayedMessages({
  acknowledgedMessageIds,
  receivedMessageIds,
}: TruckLog): Promise<void> {
  const hasCaughtUp = (): boolean => receivedMessageIds.at(-1) === acknowledgedMessageIds.at(-1);
  await waitUntil("the socket has received the last message", hasCaughtUp, RECOVERY_TIMEOUT_MS);
  expect(receivedMessageIds).toEqual(acknowledgedMessageIds);
}

/** Resolves while the traffic is flowing. Each delivery begins with one seeded fix. */
export async function startFleetTraffic(
  installation: Installation,
  serverUrl: string,
): Promise<FleetTraffic> {
  const trucks = await seedTrucks(installation, serverUrl, { truckCount: TRUCK_COUNT, fixCount: 1 });
  const traffic = new FleetTraffic(installation, trucks);
  await traffic.waitForProgress();
  return traffic;
}
