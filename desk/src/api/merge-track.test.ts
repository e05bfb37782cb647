import type { Track, TrackSegment } from "@/common/api";
import { NOW } from "@/tests/fixtures/api-fixtures";

import { mergeTrack } from "./merge-track";

function buildSegment(longitudes: number[], isGap = false): TrackSegment {
  return { coordinates: longitudes.map((lon) => [lon, 50]), isGap, startedAt: NOW, endedAt: NOW };
}

function buildTrack(segments: TrackSegment[], replacesPrevious = false): Track {
  return { segments, cursor: "cursor", replacesPrevious };
}

const PREVIOUS_TRACK = buildTrack([buildSegment([1, 2])], true);

describe("mergeTrack", () => {
  it("extends the last segment without repeating its end", () => {
    const { segments } = mergeTrack(PREVIOUS_TRACK, buildTrack([buildSegment([2, 3])]));

    expect(segments).toEqual([buildSegment([1, 2, 3])]);
  });

  it("keeps a gap as a segment of its own", () => {
    const gap = buildSegment([2, 5], true);

    expect(mergeTrack(PREVIOUS_TRACK, buildTrack([gap])).segments).toEqual([...PREVIOUS_TRACK.segments, gap]);
  });

  it("replaces the track when the server says so", () => {
    const update = buildTrack([buildSegment([0, 1, 2])], true);

    expect(mergeTrack(PREVIOUS_TRACK, update)).toEqual(update);
  });

  it("keeps the segments' identity when nothing was added", () => {
    expect(mergeTrack(PREVIOUS_TRACK, buildTrack([])).segments).toBe(PREVIOUS_TRACK.segments);
  });
});
