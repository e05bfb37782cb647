import { type DeliveryListItem, joinDelivery, listDeliveries } from "@/common/api";
import { MINUTE_MS } from "@/constants/time";
import { seedDeliveries } from "@/dev/seed/seed-deliveries";
import { createTestDriver, logInOperator } from "@/tests/support/api";
import { getTestServer } from "@/tests/support/jest/get-test-server";

const { url } = getTestServer();
let seededDeliveries: DeliveryListItem[];

async function fetchDeliveries(): Promise<DeliveryListItem[]> {
  return (await listDeliveries({ client: (await logInOperator(url)).client })).data.items;
}

beforeAll(async () => {
  await seedDeliveries(url);
  seededDeliveries = await fetchDeliveries();
}, 5 * MINUTE_MS);

it("creates deliveries in different statuses", () => {
  expect(new Set(seededDeliveries.map((delivery) => delivery.status))).toEqual(
    new Set(["ASSIGNED", "IN_TRANSIT", "STOPPED", "DELAYED", "PROBLEM", "BORDER_CROSSING", "UNLOADED"]),
  );
});

it("records the whole distance that a simulated truck skips", () => {
  const delivery = seededDeliveries.find(({ title }) => title === "Madrid → Valencia");

  expect(delivery?.distanceKm).toBeCloseTo(70, 0);
});

it("adds nothing on a second run", async () => {
  const deliveryCount = (await fetchDeliveries()).length;

  await seedDeliveries(url);

  expect(await fetchDeliveries()).toHaveLength(deliveryCount);
});

it("provides a new code once the last one is used", async () => {
  const { unusedCode: firstCode } = await seedDeliveries(url);
  await joinDelivery({ client: (await createTestDriver(url)).client, body: { code: firstCode } });

  const { unusedCode } = await seedDeliveries(url);

  expect(await fetchDeliveries()).toContainEqual(
    expect.objectContaining({ code: unusedCode, driverId: null }),
  );
});
