import type { Coordinate } from "@/common/api";

import {
  calculateDistanceM,
  convertToLatLon,
  interpolatePosition,
  type LatLon,
  projectOntoSegment,
} from "./geometry";

interface RouteSegment {
  index: number;
  start: LatLon;
  end: LatLon;
  startOffsetKm: number;
  lengthKm: number;
}

export interface MeasuredRoute {
  segments: RouteSegment[];
  lengthKm: number;
}

export interface RouteProjection {
  position: LatLon;
  offsetKm: number;
  segmentIndex: number;
}

export interface RouteSection {
  fromKm: number;
  toKm: number;
}

const MAX_ROUTE_DEVIATION_M = 10_000;
/** More than the distance between two carriageways, and less than that between different roads. */
const OUTSIDE_SECTION_PENALTY_M = 500;

export function measureRoute(line: Coordinate[]): MeasuredRoute {
  const route: MeasuredRoute = { segments: [], lengthKm: 0 };
  let start: LatLon | undefined;
  for (const end of line.map(convertToLatLon)) {
    if (start) {
      const lengthKm = calculateDistanceM(start, end) / 1_000;
      route.segments.push({
        index: route.segments.length,
        start,
        end,
        startOffsetKm: route.lengthKm,
        lengthKm,
      });
      route.lengthKm += lengthKm;
    }
    start = end;
  }
  return route;
}

/**
 * Returns null when `position` is off the route. Where the route uses a road twice, as on a round trip,
 * the pass within `expectedSection` is chosen.
 */
export function projectOntoRoute(
  route: MeasuredRoute,
  position: LatLon,
  expectedSection: RouteSection,
): RouteProjection | null {
  let closest: RouteProjection | null = null;
  let lowestCostM = MAX_ROUTE_DEVIATION_M;
  for (const segment of route.segments) {
    const { distanceM, fraction } = projectOntoSegment(position, segment.start, segment.end);
    const offsetKm = segment.startOffsetKm + fraction * segment.lengthKm;
    const isExpected = offsetKm >= expectedSection.fromKm && offsetKm <= expectedSection.toKm;
    const costM = isExpected ? distanceM : distanceM + OUTSIDE_SECTION_PENALTY_M;
    if (costM >= lowestCostM) continue;
    lowestCostM = costM;
    closest = {
      position: interpolatePosition(segment.start, segment.end, fraction),
      offsetKm,
      segmentIndex: segment.index,
    };
  }
  return closest;
}

/** Returns null when `offsetKm` is beyond the route's end. */
export function findPositionAtOffset(route: MeasuredRoute, offsetKm: number): LatLon | null {
  const segment = route.segments.find(
    ({ startOffsetKm, lengthKm }) => lengthKm > 0 && startOffsetKm + lengthKm >= offsetKm,
  );
  if (!segment) return null;
  return interpolatePosition(
    segment.start,
    segment.end,
    (offsetKm - segment.startOffsetKm) / segment.lengthKm,
  );
}
