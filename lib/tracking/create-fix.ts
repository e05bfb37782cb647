import type { PositionFix } from "@/common/api";
import type { DeviceLocation } from "@/lib/device/location";
import { roundToDecimals } from "@/lib/geo/geometry";

export function isValidLocation({ lat, lon, timestampMs }: DeviceLocation): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && !Number.isNaN(new Date(timestampMs).getTime());
}

/** Drops the digits beyond a GPS receiver's precision, which would double the size of a batch. */
export function createFix(location: DeviceLocation, clientId: string, clockOffsetMs: number): PositionFix {
  const { speedKmh, heading, accuracyM } = location;
  return {
    clientId,
    lat: roundToDecimals(location.lat, 6),
    lon: roundToDecimals(location.lon, 6),
    speedKmh: speedKmh === null ? null : roundToDecimals(speedKmh, 1),
    heading: heading === null ? null : Math.round(heading) % 360,
    accuracyM: accuracyM === null ? null : Math.ceil(accuracyM),
    at: new Date(location.timestampMs + clockOffsetMs).toISOString(),
  };
}
