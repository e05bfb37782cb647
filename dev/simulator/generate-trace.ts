import type { Coordinate } from "@/common/api";
import { HOUR_MS } from "@/constants/time";
import { LOCATION_INTERVAL_MS } from "@/constants/tracking";
import type { DeviceLocation } from "@/lib/device/location";
import { calculateLonScale, type LatLon, METERS_PER_DEGREE } from "@/lib/geo/geometry";
import { findPositionAtOffset, measureRoute } from "@/lib/geo/route";

interface TraceTiming {
  startTimeMs: number;
  intervalMs?: number;
}

interface DriveOptions extends TraceTiming {
  route: Coordinate[];
  speedKmh: number;
}

interface ParkingOptions extends TraceTiming {
  position: LatLon;
  durationMs: number;
  jitterM?: number;
}

const ACCURACY_M = 8;
/** Successive multiples of the golden angle never repeat a direction, which gives jitter without randomness. */
const GOLDEN_ANGLE_RADIANS = 2.399963;

/** From the route's first vertex to its last, at a constant speed. */
export function generateDrive(options: DriveOptions): DeviceLocation[] {
  const { startTimeMs, speedKmh, intervalMs = LOCATION_INTERVAL_MS } = options;
  const route = measureRoute(options.route);
  const stepKm = (speedKmh * intervalMs) / HOUR_MS;
  const positions = Array.from({ length: Math.ceil(route.lengthKm / stepKm) + 1 }, (_item, index) =>
    findPositionAtOffset(route, Math.min(index * stepKm, route.lengthKm)),
  ).filter((position) => position !== null);
  return positions.map((position, index) => ({
    ...position,
    speedKmh,
    heading: calculateHeading(positions[index - 1] ?? position, positions[index + 1] ?? position),
    accuracyM: ACCURACY_M,
    timestampMs: startTimeMs + index * intervalMs,
  }));
}

export function generateParking(options: ParkingOptions): DeviceLocation[] {
  const { position, startTimeMs, durationMs, jitterM = 10, intervalMs = LOCATION_INTERVAL_MS } = options;
  return Array.from({ length: Math.floor(durationMs / intervalMs) + 1 }, (_item, index) => {
    const angle = index * GOLDEN_ANGLE_RADIANS;
    return {
      ...offsetPosition(position, { eastM: jitterM * Math.sin(angle), northM: jitterM * Math.cos(angle) }),
      speedKmh: 0,
      heading: null,
      accuracyM: ACCURACY_M,
      timestampMs: startTimeMs + index * intervalMs,
    };
  });
}

export function offsetPosition(
  position: LatLon,
  { eastM = 0, northM = 0 }: { eastM?: number; northM?: number },
): LatLon {
  return {
    lat: position.lat + northM / METERS_PER_DEGREE,
    lon: position.lon + eastM / METERS_PER_DEGREE / calculateLonScale(position),
  };
}

function calculateHeading(from: LatLon, to: LatLon): number {
  const radians = Math.atan2((to.lon - from.lon) * calculateLonScale(from), to.lat - from.lat);
  return ((radians * 180) / Math.PI + 360) % 360;
}
