import { calculateDistanceM, projectOntoSegment } from "./geometry";

it("measures Warsaw to Berlin as 517 km", () => {
  const distanceM = calculateDistanceM({ lat: 52.2297, lon: 21.0122 }, { lat: 52.52, lon: 13.405 });

  expect(distanceM / 1_000).toBeCloseTo(517, 0);
});

it("projects onto a segment across the antimeridian", () => {
  const projection = projectOntoSegment(
    { lat: 0.001, lon: 180 },
    { lat: 0, lon: 179.99 },
    { lat: 0, lon: -179.99 },
  );

  expect(projection).toEqual({ fraction: expect.closeTo(0.5), distanceM: expect.closeTo(111, 0) });
});

it("projects onto a segment without length", () => {
  const vertex = { lat: 0, lon: 0 };

  expect(projectOntoSegment({ lat: 0.001, lon: 0 }, vertex, vertex).distanceM).toBeCloseTo(111, 0);
});
