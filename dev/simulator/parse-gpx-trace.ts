import { gpx } from "@tmcw/togeojson";
import { DOMParser } from "@xmldom/xmldom";
import type { Feature, Geometry, Position } from "geojson";

import type { DeviceLocation } from "@/lib/device/location";

/** Reads the points of every track. Each needs a time. */
export function parseGpxTrace(text: string): DeviceLocation[] {
  const document = new DOMParser().parseFromString(text.trim(), "text/xml");
  const tracks = gpx(document).features.filter(({ properties }) => properties?._gpxType === "trk");
  return tracks.flatMap(parseTrack);
}

function parseTrack({ geometry, properties }: Feature): DeviceLocation[] {
  const positions = listPositions(geometry);
  const times: string[] = properties?.coordinateProperties?.times?.flat() ?? [];
  const timestampsMs = times
    .map((time) => Date.parse(time))
    .filter((timestampMs) => !Number.isNaN(timestampMs));
  return positions.map(([lon = NaN, lat = NaN], index) => {
    const timestampMs = timestampsMs[index];
    if (timestampMs === undefined) {
      throw new Error(`only ${timestampsMs.length} of ${positions.length} track points have a valid <time>`);
    }
    return { lat, lon, timestampMs, speedKmh: null, heading: null, accuracyM: null };
  });
}

function listPositions(geometry: Geometry): Position[] {
  if (geometry.type === "MultiLineString") return geometry.coordinates.flat();
  return geometry.type === "LineString" ? geometry.coordinates : [];
}
