import type { PositionFix } from "@/common/api";
import { HOUR_MS } from "@/constants/time";
import { NOW_MS } from "@/tests/fixtures/api-fixtures";
import { buildFix } from "@/tests/fixtures/build-fix";

import { EMPTY_FILTER, filterFixes } from "./filter-fixes";

function findAcceptedIndexes(fixes: PositionFix[], nowMs = NOW_MS + HOUR_MS): number[] {
  return filterFixes(EMPTY_FILTER, fixes, nowMs).acceptedFixes.map(({ measured }) => fixes.indexOf(measured));
}

it("holds the first fix until another arrives", () => {
  expect(findAcceptedIndexes([buildFix(0, 0)])).toEqual([]);
});

it("accepts the first fix once the next one agrees", () => {
  expect(findAcceptedIndexes([buildFix(0, 0), buildFix(5, 10)])).toEqual([0]);
});

it("accepts a fix after 30 s without movement", () => {
  expect(findAcceptedIndexes([buildFix(0, 0), buildFix(29, 0), buildFix(30, 0)])).toEqual([0, 2]);
});

it("accepts a fix after 200 m within 30 s", () => {
  expect(findAcceptedIndexes([buildFix(0, 0), buildFix(5, 199), buildFix(10, 201)])).toEqual([0, 2]);
});

it.each([
  { accuracyM: 100, expected: [0, 2] },
  { accuracyM: 101, expected: [0] },
  { accuracyM: null, expected: [0, 2] },
])("applies the accuracy limit to $accuracyM", ({ accuracyM, expected }) => {
  expect(findAcceptedIndexes([buildFix(0, 0), buildFix(5, 0), buildFix(30, 0, { accuracyM })])).toEqual(
    expected,
  );
});

it("discards a fix that is not newer than the last accepted one", () => {
  expect(
    findAcceptedIndexes([buildFix(0, 0), buildFix(30, 0), buildFix(30, 300), buildFix(10, 300)]),
  ).toEqual([0, 1]);
});

it("discards a fix that implies over 200 km/h", () => {
  expect(
    findAcceptedIndexes([buildFix(0, 0), buildFix(30, 0), buildFix(60, 9_000), buildFix(65, 0)]),
  ).toEqual([0, 1, 3]);
});

it("discards an outlier that is the first fix", () => {
  expect(findAcceptedIndexes([buildFix(0, 9_000), buildFix(5, 0), buildFix(10, 0)])).toEqual([1]);
});

it("discards an outlier after a gap", () => {
  const fixes = [buildFix(0, 0), buildFix(5, 0), buildFix(600, 9_000), buildFix(605, 0), buildFix(610, 0)];

  expect(findAcceptedIndexes(fixes)).toEqual([0, 3]);
});

it("discards an outlier between two gaps", () => {
  const fixes = [
    buildFix(0, 0),
    buildFix(5, 0),
    buildFix(600, 9_000),
    buildFix(1_200, 0),
    buildFix(1_205, 0),
  ];

  expect(findAcceptedIndexes(fixes)).toEqual([0, 3]);
});

it("accepts the sparse fixes of a parked phone", () => {
  expect(findAcceptedIndexes([buildFix(0, 0), buildFix(600, 20)])).toEqual([0, 1]);
});

it("discards a fix dated over 5 minutes ahead", () => {
  const fixes = [buildFix(-30, 0), buildFix(0, 0), buildFix(301, 0), buildFix(306, 0)];

  expect(findAcceptedIndexes(fixes, NOW_MS)).toEqual([0, 1]);
});

it("reports the previous coordinates for a fix within 100 m", () => {
  const [first, jittered] = [buildFix(0, 0), buildFix(30, 90)];

  const { acceptedFixes } = filterFixes(EMPTY_FILTER, [first, jittered], NOW_MS);

  expect(acceptedFixes[1]).toEqual({
    measured: jittered,
    reported: { ...jittered, lat: first.lat, lon: first.lon },
  });
});

it("reports new coordinates once slow movement adds up to 100 m", () => {
  const fixes = [buildFix(0, 0), buildFix(30, 60), buildFix(60, 120)];

  expect(filterFixes(EMPTY_FILTER, fixes, NOW_MS).acceptedFixes[2]?.reported).toEqual(fixes[2]);
});
