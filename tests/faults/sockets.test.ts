import { randomUUID } from "node:crypto";

import pMap from "p-map";

import { MESSAGE_MAX_LENGTH } from "@/common/api/input-limits";
import { waitUntil } from "@/dev/stack/wait-until";
import { type LoadClient, signInOperator } from "@/tests/support/installation/load-client";
import { seedTrucks } from "@/tests/support/installation/seed-fleet";
import type { Truck } from "@/tests/support/installation/truck";

import { openRawSocket, sendFrame } from "./support/raw-socket";
import { RECOVERY_TIMEOUT_MS } from "./support/retry";
import { addCleanup, MEMORY_LIMIT_BYTES, startTestInstallation } from "./support/test-installation";

const TRUCK_COUNT = 2_000;
/** One for each truck is 16 MB, several times what the kernel buffers for a socket. */
const LONGEST_TEXT = "🚚".repeat(MESSAGE_MAX_LENGTH);

/** Sends `text` in the chat of each truck, and returns the messages' client IDs in the order of `trucks`. */
function sendToEachTruck(operator: LoadClient, trucks: Truck[], text: string): Promise<string[]> {
  async function sendMessage(truck: Truck): Promise<string> {
    const clientId = randomUUID();
    await operator.postJson(`${truck.deliveryPath}/messages`, { clientId, text });
    return clientId;
  }
  return pMap(trucks, sendMessage, { concurrency: 8 });
}

it("drops a socket that never reads, and gives the others every event once", async () => {
  const installation = await startTestInstallation();
  const replica = await installation.startReplica();
  const trucks = await seedTrucks(installation, replica.url, { truckCount: TRUCK_COUNT, fixCount: 1 });
  const operator = await signInOperator(replica.url);
  const receivedIds: string[] = [];
  const readingSocket = operator.openSocket(
    "fleet",
    ({ message }) => message && receivedIds.push(message.clientId),
  );
  addCleanup(readingSocket.close);
  await waitUntil("the reading socket has joined", readingSocket.isConnected);
  const stalledSocket = await openRawSocket(operator);
  await sendFrame(stalledSocket, "room:join", { room: "fleet" });
  await replica.limitMemory(MEMORY_LIMIT_BYTES);

  stalledSocket.pause();
  const sentIds = await sendToEachTruck(operator, trucks, LONGEST_TEXT);

  await waitUntil("every message has arrived", () => receivedIds.length >= sentIds.length);
  await waitUntil(
    "one socket is left",
    async () => (await replica.readMetric("kilopost_open_sockets")) === 1,
  );
  expect(readingSocket.isConnected()).toBe(true);
  expect(receivedIds.sort()).toEqual(sentIds.sort());
});

it("replays what each socket missed when all reconnect at once", async () => {
  const installation = await startTestInstallation();
  const replica = await installation.startReplica();
  const operator = await signInOperator((await installation.startReplica()).url);
  const trucks = await seedTrucks(installation, replica.url, { truckCount: TRUCK_COUNT, fixCount: 1 });
  const phones = trucks.map((truck) => {
    const receivedIds: string[] = [];
    const socket = truck.openSocket(({ message }) => message && receivedIds.push(message.clientId));
    addCleanup(socket.close);
    return { socket, receivedIds };
  });
  const waitForMessages = (count: number): Promise<void> =>
    waitUntil(
      `each socket has ${count} messages`,
      () => phones.every((phone) => phone.receivedIds.length >= count),
      RECOVERY_TIMEOUT_MS,
    );
  const earlierIds = await sendToEachTruck(operator, trucks, "Before the outage");
  await waitForMessages(1);

  await replica.stop("SIGKILL");
  const missedIds = await sendToEachTruck(operator, trucks, "During the outage");
  await replica.start();
  // The client's jitter would spread the reconnections out.
  for (const { socket } of phones) socket.reconnectNow();

  await waitForMessages(2);
  expect(phones.map((phone) => phone.receivedIds)).toEqual(
    earlierIds.map((id, index) => [id, missedIds[index]]),
  );
});
