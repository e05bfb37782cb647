import type { Coordinate, Point } from "@/common/api";
import { MINUTE_MS } from "@/constants/time";
import { type AppState, INITIAL_STATE } from "@/lib/state/app-state";
import { buildDelivery, buildPoint, NOW, NOW_MS } from "@/tests/fixtures/api-fixtures";
import { buildFix, buildPosition, buildRouteLine } from "@/tests/fixtures/build-fix";

import { selectTripProgress } from "./trip-progress";

const ROUND_TRIP = buildRouteLine(0, 50_000, 0);

function buildRoutePoint(eastKm: number, overrides: Partial<Point> = {}): Point {
  return buildPoint({
    ...buildPosition(eastKm * 1_000),
    name: `km ${eastKm}`,
    routeOffsetKm: eastKm,
    ...overrides,
  });
}

function buildState(
  eastKm: number,
  points: Point[],
  line: Coordinate[] = buildRouteLine(0, 50_000, 100_000),
): AppState {
  return {
    ...INITIAL_STATE,
    nowMs: NOW_MS,
    snapshot: buildDelivery({ status: "IN_TRANSIT", points }),
    route: { version: 1, line },
    recording: { ...INITIAL_STATE.recording, lastFix: buildFix(0, eastKm * 1_000), distanceKm: eastKm },
  };
}

it("measures progress along the route", () => {
  const progress = selectTripProgress(buildState(25, [buildRoutePoint(80)]));

  expect(progress).toMatchObject({
    nextStop: { distanceKm: expect.closeTo(55, 1), isAlongRoute: true },
    remainingKm: expect.closeTo(75, 1),
    completedFraction: expect.closeTo(0.25),
  });
});

it("uses straight lines without a route", () => {
  const progress = selectTripProgress(buildState(20, [buildRoutePoint(80, { routeOffsetKm: null })], []));

  expect(progress).toMatchObject({
    nextStop: { distanceKm: expect.closeTo(60, 1), isAlongRoute: false },
    completedFraction: expect.closeTo(0.25),
  });
});

it("uses straight lines over 10 km off the route", () => {
  expect(selectTripProgress(buildState(-11, [buildRoutePoint(80)])).nextStop?.isAlongRoute).toBe(false);
});

it("splits the route at the truck", () => {
  const { route } = selectTripProgress(buildState(60, []));

  expect([route.driven.length, route.remaining.length]).toEqual([3, 2]);
  expect(route.remaining[0]?.[0]).toBeCloseTo(buildPosition(60_000).lon);
});

it.each<[string, Partial<Point>, string]>([
  ["a done task", { state: "done" }, "km 80"],
  ["a task that the truck has left", { state: "arrived", departedAt: NOW }, "km 80"],
  ["a point of interest behind the truck", { type: "poi" }, "km 80"],
  ["a task that was missed", {}, "km 10"],
])("selects the next stop after %s", (_description, firstStop, expected) => {
  const progress = selectTripProgress(buildState(25, [buildRoutePoint(10, firstStop), buildRoutePoint(80)]));

  expect(progress.nextStop?.point.name).toBe(expected);
});

it("keeps a border ahead while the truck is inside its radius", () => {
  const border = buildRoutePoint(40, { type: "border", radiusM: 30_000, state: "arrived" });

  expect(selectTripProgress(buildState(25, [border])).nextBorder?.distanceKm).toBeCloseTo(15, 1);
});

it("counts a border as passed once the truck has crossed it", () => {
  const border = buildRoutePoint(40, { type: "border", radiusM: 30_000, state: "arrived" });

  expect(selectTripProgress(buildState(41, [border])).nextBorder).toBeNull();
});

it.each([
  { turnState: "pending", expectedKm: 80 },
  { turnState: "done", expectedKm: 20 },
] as const)(
  "has $expectedKm km left on a round trip whose far stop is $turnState",
  ({ turnState, expectedKm }) => {
    const depot = buildRoutePoint(0, { routeOffsetKm: 100, state: "arrived", departedAt: NOW });

    const progress = selectTripProgress(
      buildState(20, [buildRoutePoint(50, { state: turnState }), depot], ROUND_TRIP),
    );

    expect(progress.remainingKm).toBeCloseTo(expectedKm, 1);
  },
);

it.each([
  { ageMinutes: 15, isShown: true },
  { ageMinutes: 16, isShown: false },
])("shows an arrival estimate aged $ageMinutes min: $isShown", ({ ageMinutes, isShown }) => {
  const stop = buildRoutePoint(80);
  const arrival = { pointId: stop.id, arrivesAt: NOW, distanceKm: 55, alongRoute: true, lateByMinutes: 0 };

  const progress = selectTripProgress({
    ...buildState(25, [stop]),
    nowMs: NOW_MS + ageMinutes * MINUTE_MS,
    arrivalEstimate: { state: "available", estimatedAt: NOW, arrivals: [arrival] },
  });

  expect(progress.nextStop?.arrival).toEqual(isShown ? arrival : null);
});
