import type { Feature, FeatureCollection, GeoJsonProperties, Geometry } from "geojson";

import type { Coordinate } from "@/common/api";

export interface LatLon {
  lat: number;
  lon: number;
}

export type Bounds = [west: number, south: number, east: number, north: number];

export function toCoordinate({ lon, lat }: LatLon): Coordinate {
  return [lon, lat];
}

export function calculateBounds(coordinates: readonly Coordinate[]): Bounds | undefined {
  if (coordinates.length === 0) return undefined;
  return coordinates.reduce<Bounds>(
    ([west, south, east, north], [lon, lat]) => [
      Math.min(west, lon),
      Math.min(south, lat),
      Math.max(east, lon),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}

export function createFeature(geometry: Geometry, properties: GeoJsonProperties = {}): Feature {
  return { type: "Feature", geometry, properties };
}

export function createFeatureCollection(features: Feature[]): FeatureCollection {
  return { type: "FeatureCollection", features };
}

export function isValidPosition({ lat, lon }: LatLon): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** Six decimals resolve about 10 cm. */
export function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}
