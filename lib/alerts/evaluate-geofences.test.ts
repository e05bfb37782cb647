import type { Position } from "@/common/api";
import { buildPoint } from "@/tests/fixtures/api-fixtures";
import { buildFix } from "@/tests/fixtures/build-fix";

import { evaluateGeofences } from "./evaluate-geofences";

function listTransitions(radiusM: number, positions: Position[]): string[] {
  const input = { points: [buildPoint({ radiusM })], enteredPointIds: [], previousPosition: null, positions };
  return evaluateGeofences(input).transitions.map((transition) => transition.type);
}

it("does not fire outside the radius", () => {
  expect(listTransitions(200, [buildFix(0, -500), buildFix(30, -205)])).toEqual([]);
});

it("fires once while the truck stays inside", () => {
  expect(listTransitions(200, [buildFix(0, -500), buildFix(30, -195), buildFix(60, 0)])).toEqual(["entry"]);
});

it("fires for a 120 m radius crossed at 100 km/h between two fixes", () => {
  expect(listTransitions(120, [buildFix(0, -139), buildFix(10, 139)])).toEqual(["entry"]);
});

it("ignores the line across a gap of over 2 minutes", () => {
  expect(listTransitions(120, [buildFix(0, -1_000), buildFix(121, 1_000)])).toEqual([]);
});

it("fires once for a truck parked on the edge overnight", () => {
  const positions = Array.from({ length: 1_320 }, (_item, index) =>
    buildFix(index * 30, index % 2 ? 190 : 215),
  );

  expect(listTransitions(200, positions)).toEqual(["entry"]);
});

it("does not fire again after leaving by 1.5 times the radius", () => {
  expect(listTransitions(200, [buildFix(0, 0), buildFix(30, 300), buildFix(60, 0)])).toEqual(["entry"]);
});

it("fires again after leaving by twice the radius", () => {
  const positions = [buildFix(0, 0), buildFix(30, 405), buildFix(60, 0)];

  expect(listTransitions(200, positions)).toEqual(["entry", "exit", "entry"]);
});

it("fires at 30 km from a border", () => {
  expect(listTransitions(30_000, [buildFix(0, -30_100), buildFix(10, -29_900)])).toEqual(["entry"]);
});
