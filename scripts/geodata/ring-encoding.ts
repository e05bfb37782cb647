import type { CountryRing } from "./countries";

/** Must equal gridUnitsPerDegree in server/internal/routepoint/outline.go. */
const GRID_UNITS_PER_DEGREE = 500;

/**
 * Encodes each ring as its two-letter country code, its vertex count, and each vertex as the
 * difference from the previous one in grid units. Numbers are signed varints of Go's encoding/binary.
 */
export function encodeRings(rings: CountryRing[]): Uint8Array {
  return Uint8Array.from(rings.flatMap(encodeRing));
}

function encodeRing({ countryCode, vertices }: CountryRing): number[] {
  const deltas = vertices.flatMap(([lon, lat], index) => {
    const [previousLon, previousLat] = vertices[index - 1] ?? [0, 0];
    return [snapToGrid(lon) - snapToGrid(previousLon), snapToGrid(lat) - snapToGrid(previousLat)];
  });
  return [
    ...Buffer.from(countryCode, "ascii"),
    ...encodeVarint(vertices.length),
    ...deltas.flatMap(encodeVarint),
  ];
}

function snapToGrid(degrees: number): number {
  return Math.round(degrees * GRID_UNITS_PER_DEGREE);
}

function encodeVarint(value: number): number[] {
  const bytes = [];
  let remainder = value < 0 ? -2 * value - 1 : 2 * value;
  for (; remainder >= 0x80; remainder >>= 7) bytes.push((remainder & 0x7f) | 0x80);
  return [...bytes, remainder];
}
