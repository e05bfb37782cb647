import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";

import { HOUR_MS } from "@/constants/time";
import { buildPosition, buildRouteLine } from "@/tests/fixtures/build-fix";
import { TestPhone } from "@/tests/fixtures/test-phone";
import { createTestDriver } from "@/tests/support/api";
import { getTestServer } from "@/tests/support/jest/get-test-server";

import { createTestDesk } from "./support/test-trip";

const phoneSockets: Socket[] = [];
const proxy = createServer((phoneSocket) => {
  const { hostname, port } = new URL(getTestServer().url);
  phoneSockets.push(phoneSocket);
  pipeline(phoneSocket, connect(Number(port), hostname), phoneSocket, () => phoneSocket.destroy());
});

beforeAll(() => once(proxy.listen(0, "127.0.0.1"), "listening"));
afterAll(() => {
  for (const socket of phoneSockets) socket.destroy();
  proxy.close();
});

function countTransferredBytes(): number {
  return phoneSockets.reduce((byteCount, socket) => byteCount + socket.bytesRead + socket.bytesWritten, 0);
}

it("transfers under 300 KB in a motorway hour", async () => {
  const desk = await createTestDesk({
    routeLine: buildRouteLine(0, 200_000),
    points: [{ ...buildPosition(45_000), name: "Depot", type: "task" }],
  });
  const serverUrl = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  const phone = new TestPhone({ serverUrl, startTimeMs: Date.now() - HOUR_MS });
  await phone.signIn((await createTestDriver(getTestServer().url)).account);
  await phone.startDelivery(desk.delivery.code);
  phone.device.appState.setForeground(false);
  const bytesBeforeDrive = countTransferredBytes();

  await phone.driveTo(90_000);

  expect((await desk.fetchDelivery()).distanceKm).toBeGreaterThan(88);
  expect(countTransferredBytes() - bytesBeforeDrive).toBeLessThan(300_000);
});
