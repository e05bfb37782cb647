import type { Track } from "@/common/api";

/** Appends an incremental response. `segments` keeps its identity when nothing was added. */
export function mergeTrack(previous: Track | undefined, update: Track): Track {
  if (!previous || update.replacesPrevious) return update;
  const lastSegment = previous.segments.at(-1);
  const [firstAdded, ...otherAdded] = update.segments;
  if (!firstAdded) return { ...update, segments: previous.segments };
  if (!lastSegment || lastSegment.isGap || firstAdded.isGap) {
    return { ...update, segments: [...previous.segments, ...update.segments] };
  }
  // MapLibre omits lines that are shorter than a pixel, so short additions must extend the last segment.
  const extendedSegment = {
    ...lastSegment,
    coordinates: lastSegment.coordinates.concat(firstAdded.coordinates.slice(1)),
    endedAt: firstAdded.endedAt,
  };
  return { ...update, segments: [...previous.segments.slice(0, -1), extendedSegment, ...otherAdded] };
}
