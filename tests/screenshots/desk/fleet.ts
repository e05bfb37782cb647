import { type DeliveryListItem, listDeliveries } from "@/common/api";
import { getSampleWeather } from "@/dev/seed/sample-weather";
import { seedDeliveries } from "@/dev/seed/seed-deliveries";
import { createTrip, simulateSignalLoss } from "@/tests/browser/desk/samples";
import type { SignedInUser } from "@/tests/support/api";
import type { TestServer } from "@/tests/support/test-server";

import { expect } from "./fixtures";

export async function findDelivery({ client }: SignedInUser, query: string): Promise<DeliveryListItem> {
  return (await listDeliveries({ client, query: { query } })).data.items[0]!;
}

/** The development samples and a truck without signal, after the server has detected their problems. */
export async function seedFleet(server: TestServer, operator: SignedInUser): Promise<void> {
  server.setWeather(getSampleWeather);
  await seedDeliveries(server.url);
  await simulateSignalLoss(
    server,
    await createTrip(server, operator, { title: "Gdańsk → Leipzig", vehiclePlate: "GD 4821K" }),
  );
  await expect
    .poll(async () => (await findDelivery(operator, "Gdańsk")).needsAttention, { timeout: 60_000 })
    .toBe(true);
}
