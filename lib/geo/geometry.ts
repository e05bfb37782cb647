import type { Coordinate } from "@/common/api";

export interface LatLon {
  lat: number;
  lon: number;
}

interface SegmentProjection {
  distanceM: number;
  /** 0 at the segment's start and 1 at its end. */
  fraction: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function convertToLatLon([lon, lat]: Coordinate): LatLon {
  return { lat, lon };
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}

/** The haversine distance. */
export function calculateDistanceM(from: LatLon, to: LatLon): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const haversine = latSine ** 2 + calculateLonScale(from) * calculateLonScale(to) * lonSine ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Finds the segment's closest point to `position`, on a plane centred on `position`. */
export function projectOntoSegment(position: LatLon, start: LatLon, end: LatLon): SegmentProjection {
  const lonScale = calculateLonScale(position);
  const startX = normalizeLon(start.lon - position.lon) * lonScale;
  const startY = start.lat - position.lat;
  const deltaX = normalizeLon(end.lon - start.lon) * lonScale;
  const deltaY = end.lat - start.lat;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const lineFraction = squaredLength === 0 ? 0 : -(startX * deltaX + startY * deltaY) / squaredLength;
  const fraction = Math.min(1, Math.max(0, lineFraction));
  const closestX = startX + fraction * deltaX;
  const closestY = startY + fraction * deltaY;
  return { fraction, distanceM: Math.sqrt(closestX * closestX + closestY * closestY) * METERS_PER_DEGREE };
}

export function interpolatePosition(start: LatLon, end: LatLon, fraction: number): LatLon {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: normalizeLon(start.lon + normalizeLon(end.lon - start.lon) * fraction),
  };
}

/** The length of a degree of longitude at `position`, relative to a degree of latitude. */
export function calculateLonScale(position: LatLon): number {
  return Math.cos(position.lat * RADIANS_PER_DEGREE);
}

function normalizeLon(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}
