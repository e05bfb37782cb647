import type { Delivery } from "@/common/api";
import { HOUR_MS, MINUTE_MS } from "@/constants/time";
import { buildPoint, NOW_MS } from "@/tests/fixtures/api-fixtures";
import { buildFix, buildRouteLine } from "@/tests/fixtures/build-fix";
import { startFakeTrip } from "@/tests/fixtures/fake-api-trip";

import { SimulatedTruck } from "./simulated-truck";

/** The phone's clock is one hour behind the present. */
async function createTruck(delivery: Partial<Delivery> = { routeLine: buildRouteLine(0, 200_000) }) {
  jest.spyOn(Date, "now").mockReturnValue(NOW_MS + HOUR_MS);
  const { device, services } = (await startFakeTrip(delivery)).phone;
  return { truck: new SimulatedTruck(device, services.store), device, getState: services.store.getState };
}

it("skips no further than the present", async () => {
  const { truck, getState } = await createTruck();

  await truck.skipDistance(150, 80);

  expect(truck.clockLagMs).toBe(0);
  expect(getState().recording.distanceKm).toBeCloseTo(80, 0);
});

it("stops at the end of the route", async () => {
  const { truck, getState } = await createTruck({ routeLine: buildRouteLine(0, 5_000) });

  await truck.skipDistance(10);

  expect(truck.hasArrived).toBe(true);
  expect(getState().recording.lastFix?.speedKmh).toBe(0);
});

it("drives into the only point of a delivery without a route line", async () => {
  const point = buildPoint();
  const { truck, getState } = await createTruck({ points: [point] });

  await truck.skipDistance(5);

  expect(getState().enteredPointIds).toEqual([point.id]);
});

it("continues from a last position that is far from the route", async () => {
  const lastPosition = buildFix(-60, 500_000);
  const { truck, getState } = await createTruck({ routeLine: buildRouteLine(0, 5_000), lastPosition });

  await truck.skipTime(MINUTE_MS);

  expect(getState().recording.lastFix?.lon).toBeCloseTo(lastPosition.lon, 4);
});

it("reports no location while location services are off", async () => {
  const { truck, device, getState } = await createTruck();
  device.permissions.setGrants({ locationServices: false });

  await truck.skipTime(10 * MINUTE_MS);

  expect(getState().recording.lastFix).toBeNull();
});
