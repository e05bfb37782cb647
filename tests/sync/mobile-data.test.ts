import { HOUR_MS } from "@/constants/time";
import { buildPosition, buildRouteLine } from "@/tests/fixtures/build-fix";
import { TestPhone } from "@/tests/fixtures/test-phone";
import { createTestDriver } from "@/tests/support/api";
import { getTestServer } from "@/tests/support/jest/get-test-server";
import { startTcpProxy, type TcpProxy } from "@/tests/support/tcp-proxy";

import { createTestDesk } from "./support/test-trip";

let proxy: TcpProxy;

beforeAll(async () => {
  proxy = await startTcpProxy(() => getTestServer().url);
});
afterAll(() => proxy.stop());

it("transfers under 300 KB in a motorway hour", async () => {
  const desk = await createTestDesk({
    routeLine: buildRouteLine(0, 200_000),
    points: [{ ...buildPosition(45_000), name: "Depot", type: "task" }],
  });
  const phone = new TestPhone({ serverUrl: proxy.url, startTimeMs: Date.now() - HOUR_MS });
  await phone.signIn((await createTestDriver(getTestServer().url)).account);
  await phone.startDelivery(desk.delivery.code);
  phone.device.appState.setForeground(false);
  const bytesBeforeDrive = proxy.countTransferredBytes();

  await phone.driveTo(90_000);

  expect((await desk.fetchDelivery()).distanceKm).toBeGreaterThan(88);
  expect(proxy.countTransferredBytes() - bytesBeforeDrive).toBeLessThan(300_000);
});
