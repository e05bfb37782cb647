import type { Coordinate, PositionFix } from "@/common/api";
import { FIX_DISTANCE_M, STATIONARY_RADIUS_M } from "@/constants/tracking";
import { calculateDistanceM, convertToLatLon, roundToDecimals } from "@/lib/geo/geometry";

import { dropAlternateItems } from "./drop-alternate-items";
import { EMPTY_FILTER, type FilterResult, type FilterState } from "./filter-fixes";

/** A coarse track of bounded size, for the Summary's map while offline. */
interface TrackOutline {
  coordinates: Coordinate[];
  spacingM: number;
}

export interface Recording {
  filter: FilterState;
  /** The clock offset that the timestamps in `filter` include. */
  clockOffsetMs: number;
  lastFix: PositionFix | null;
  /** The first fix of the current stationary period. */
  stationaryAnchor: PositionFix | null;
  distanceKm: number;
  outline: TrackOutline;
}

const MAX_OUTLINE_VERTICES = 200;
const OUTLINE_DECIMAL_COUNT = 4;

export const EMPTY_RECORDING: Recording = {
  filter: EMPTY_FILTER,
  clockOffsetMs: 0,
  lastFix: null,
  stationaryAnchor: null,
  distanceKm: 0,
  outline: { coordinates: [], spacingM: FIX_DISTANCE_M },
};

/** Timestamps with different offsets cannot be compared, so a changed offset resets the filter. */
export function applyClockOffset(recording: Recording, clockOffsetMs: number): Recording {
  if (recording.clockOffsetMs === clockOffsetMs) return recording;
  return { ...recording, clockOffsetMs, filter: EMPTY_FILTER, stationaryAnchor: null };
}

export function extendRecording(recording: Recording, { filter, acceptedFixes }: FilterResult): Recording {
  return acceptedFixes.map((fix) => fix.reported).reduce(appendFix, { ...recording, filter });
}

function appendFix(recording: Recording, fix: PositionFix): Recording {
  const { lastFix, stationaryAnchor } = recording;
  const isStationary = stationaryAnchor && calculateDistanceM(stationaryAnchor, fix) <= STATIONARY_RADIUS_M;
  return {
    ...recording,
    lastFix: fix,
    stationaryAnchor: isStationary ? stationaryAnchor : fix,
    distanceKm: recording.distanceKm + (lastFix ? calculateDistanceM(lastFix, fix) / 1_000 : 0),
    outline: extendOutline(recording.outline, fix),
  };
}

function extendOutline(outline: TrackOutline, fix: PositionFix): TrackOutline {
  const lastVertex = outline.coordinates.at(-1);
  if (lastVertex && calculateDistanceM(convertToLatLon(lastVertex), fix) < outline.spacingM) return outline;
  const coordinates: Coordinate[] = [
    ...outline.coordinates,
    [roundToDecimals(fix.lon, OUTLINE_DECIMAL_COUNT), roundToDecimals(fix.lat, OUTLINE_DECIMAL_COUNT)],
  ];
  if (coordinates.length <= MAX_OUTLINE_VERTICES) return { ...outline, coordinates };
  return { coordinates: dropAlternateItems(coordinates), spacingM: outline.spacingM * 2 };
}
