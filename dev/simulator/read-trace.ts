import { readFile } from "node:fs/promises";

import type { DeviceLocation } from "@/lib/device/location";

import { parseCsvTrace } from "./parse-csv-trace";
import { parseGpxTrace } from "./parse-gpx-trace";

/** Returns the locations of a CSV or GPX file in time order. */
export async function readTrace(filePath: string): Promise<DeviceLocation[]> {
  const text = new TextDecoder().decode(await readFile(filePath));
  if (text.includes("\0")) throw new Error(`${filePath} is not UTF-8 text; save it as UTF-8`);
  const locations = text.trimStart().startsWith("<") ? parseGpxTrace(text) : parseCsvTrace(text);
  if (locations.length < 2) {
    throw new Error(`${filePath} has ${locations.length} timed track locations, expected at least 2`);
  }
  return locations.sort((first, second) => first.timestampMs - second.timestampMs);
}

/** Shifts the trace so that it ends when its replay does: at `nowMs`, or later with a `speedFactor`. */
export function shiftTrace(
  locations: DeviceLocation[],
  nowMs: number,
  speedFactor = Infinity,
): DeviceLocation[] {
  const firstMs = locations[0]?.timestampMs ?? nowMs;
  const lastMs = locations.at(-1)?.timestampMs ?? nowMs;
  const shiftMs = Math.round(nowMs + (lastMs - firstMs) / speedFactor - lastMs);
  return locations.map((location) => ({ ...location, timestampMs: location.timestampMs + shiftMs }));
}
