import { readFileSync } from "node:fs";

import type { FeatureCollection, Geometry, MultiPolygon, Polygon } from "geojson";
import { feature, mesh } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";

import cities from "../../common/geodata/generated/cities.json";
import { isInCrimea, unwrapLongitudes } from "../geodata/countries";

type Line = [lon: number, lat: number][];
type WorldTopology = Topology<{ countries: GeometryCollection }>;

/** Antarctica encloses a pole, which no planar polygon can represent. */
const ANTARCTICA_MAX_LATITUDE = -60;

/** Returns the base map's features by the name of their vector tile layer. */
export function readBaseMapLayers(): Record<"land" | "borders" | "cities", FeatureCollection> {
  const topologyPath = require.resolve("world-atlas/countries-10m.json");
  const topology = JSON.parse(readFileSync(topologyPath, "utf8")) as WorldTopology;
  return {
    land: createFeatureCollection(extractLand(topology)),
    borders: createFeatureCollection(extractBorders(topology)),
    cities: {
      type: "FeatureCollection",
      features: cities.map(({ lon, lat, ...properties }) => ({
        type: "Feature",
        properties,
        geometry: { type: "Point", coordinates: [lon, lat] },
      })),
    },
  };
}

/** Uses the countries, because the merged `land` object has self-intersecting rings. */
function extractLand(topology: WorldTopology): Geometry[] {
  const countries = feature(topology, topology.objects.countries) as FeatureCollection<
    Polygon | MultiPolygon
  >;
  return countries.features
    .flatMap(
      ({ geometry }) =>
        (geometry.type === "Polygon" ? [geometry.coordinates] : geometry.coordinates) as Line[][],
    )
    .filter((rings) => rings.flat().some(([, lat]) => lat > ANTARCTICA_MAX_LATITUDE))
    .map((rings) => ({ type: "Polygon", coordinates: rings.map(unwrapLongitudes) }));
}

/** Omits the line across Crimea, to match the countries from which the server generates border points. */
function extractBorders(topology: WorldTopology): Geometry[] {
  const borders = mesh(topology, topology.objects.countries, (first, second) => first !== second);
  return (borders.coordinates as Line[])
    .filter((line) => !line.every(isInCrimea))
    .map((coordinates) => ({ type: "LineString", coordinates }));
}

function createFeatureCollection(geometries: Geometry[]): FeatureCollection {
  return {
    type: "FeatureCollection",
    features: geometries.map((geometry) => ({ type: "Feature", properties: {}, geometry })),
  };
}
