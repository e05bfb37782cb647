import { readFileSync } from "node:fs";

import type { Feature, MultiPolygon, Polygon } from "geojson";
import { numericToAlpha2 } from "i18n-iso-countries";
import { feature } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";

type Vertex = [lon: number, lat: number];
type CountryProperties = { name: string };
type CountryFeature = Feature<Polygon | MultiPolygon, CountryProperties>;
type CountryTopology = Topology<{ countries: GeometryCollection<CountryProperties> }>;

export interface CountryRing {
  countryCode: string;
  vertices: Vertex[];
}

/** Natural Earth areas that have roads but no ISO 3166-1 number. Other such areas are omitted. */
const COUNTRY_CODES_BY_AREA_NAME: Record<string, string> = {
  Akrotiri: "CY",
  Baikonur: "KZ",
  "Cyprus U.N. Buffer Zone": "CY",
  Dhekelia: "CY",
  Kosovo: "XK",
  "N. Cyprus": "CY",
  Somaliland: "SO",
  "USNB Guantanamo Bay": "CU",
};

/** Its ring encloses a pole, which no planar polygon can represent. */
const ANTARCTICA_CODE = "AQ";

/** ISO 3166-2 lists Crimea under UA, whereas Natural Earth follows de facto control. */
const CRIMEA_BOUNDS = { west: 32.3, south: 44.3, east: 36.7, north: 46.3 };

/** Returns every outer ring and hole of the 1:10m Natural Earth countries, sorted by country. */
export function readCountryRings(): CountryRing[] {
  const topologyPath = require.resolve("world-atlas/countries-10m.json");
  const topology = JSON.parse(readFileSync(topologyPath, "utf8")) as CountryTopology;
  const countries = feature(topology, topology.objects.countries).features as CountryFeature[];
  return countries
    .flatMap(extractRings)
    .sort((first, second) => first.countryCode.localeCompare(second.countryCode, "en"));
}

function extractRings({ id, properties, geometry }: CountryFeature): CountryRing[] {
  const countryCode = id ? numericToAlpha2(id) : COUNTRY_CODES_BY_AREA_NAME[properties.name];
  if (!countryCode || countryCode === ANTARCTICA_CODE) return [];
  const rings = geometry.type === "Polygon" ? geometry.coordinates : geometry.coordinates.flat();
  return (rings as Vertex[][]).map((vertices) => ({
    countryCode: vertices.every(isInCrimea) ? "UA" : countryCode,
    vertices: unwrapLongitudes(vertices),
  }));
}

/** Continues a ring that spans the antimeridian past longitude 180, so that it is a planar polygon. */
export function unwrapLongitudes(vertices: Vertex[]): Vertex[] {
  const spansAntimeridian = vertices.some(([lon]) => lon > 170) && vertices.some(([lon]) => lon < -170);
  if (!spansAntimeridian) return vertices;
  return vertices.map(([lon, lat]) => [lon < 0 ? lon + 360 : lon, lat]);
}

export function isInCrimea([lon, lat]: Vertex): boolean {
  const { west, south, east, north } = CRIMEA_BOUNDS;
  return lon >= west && lon <= east && lat >= south && lat <= north;
}
