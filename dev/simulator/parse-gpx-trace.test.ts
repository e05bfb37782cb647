import { parseGpxTrace } from "./parse-gpx-trace";

function buildTrackPoint(lat: number, second?: number): string {
  const time = second === undefined ? "" : `<time>${new Date(second * 1_000).toISOString()}</time>`;
  return `<trkpt lat="${lat}" lon="21">${time}</trkpt>`;
}

function buildGpx(...segments: string[][]): string {
  return `<gpx><trk>${segments.map((points) => `<trkseg>${points.join("")}</trkseg>`).join("")}</trk></gpx>`;
}

it("reads the points of every segment", () => {
  const text = buildGpx(
    [buildTrackPoint(50, 1), buildTrackPoint(51, 2)],
    [buildTrackPoint(52, 3), buildTrackPoint(53, 4)],
  );

  expect(parseGpxTrace(text)).toMatchObject(
    [50, 51, 52, 53].map((lat, index) => ({ lat, lon: 21, timestampMs: (index + 1) * 1_000 })),
  );
});

it("rejects a track in which a point has no time", () => {
  const text = buildGpx([buildTrackPoint(50), buildTrackPoint(51, 2)]);

  expect(() => parseGpxTrace(text)).toThrow("only 1 of 2 track points have a valid <time>");
});
