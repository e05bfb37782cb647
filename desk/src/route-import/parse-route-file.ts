import type { GeoJsonProperties, Geometry, Position } from "geojson";
import simplify from "simplify-js";

import type { Coordinate, RouteLine } from "@/common/api";
import { NAME_MAX_LENGTH, POINTS_MAX_COUNT, ROUTE_MAX_VERTICES } from "@/common/api/input-limits";
import { isValidPosition, type LatLon, roundDegrees } from "@/desk/src/map/geometry";

import { parseFeatures, type RouteFeature } from "./parse-features";
import { readRouteText } from "./read-route-text";
import { ROUTE_FILE_MAX_BYTES, RouteFileError } from "./route-file-error";

export interface ImportedRoute {
  routeLine: RouteLine;
  /** `name` is empty when the file gives none. */
  stops: (LatLon & { name: string })[];
}

/** About one metre. */
const INITIAL_TOLERANCE_DEGREES = 0.00001;

/** Reads a GPX, KML, KMZ or GeoJSON file. Rejects with a RouteFileError, and never fetches a link in the file. */
export async function parseRouteFile(file: Pick<Blob, "size" | "arrayBuffer">): Promise<ImportedRoute> {
  if (file.size > ROUTE_FILE_MAX_BYTES) throw new RouteFileError("tooLarge");
  try {
    return extractRoute(parseFeatures(readRouteText(new Uint8Array(await file.arrayBuffer()))));
  } catch (error) {
    throw error instanceof RouteFileError ? error : new RouteFileError("malformed", String(error));
  }
}

function extractRoute(features: RouteFeature[]): ImportedRoute {
  const vertices = features.flatMap(({ geometry }) => listPositions(geometry, "line")).map(parsePosition);
  const stops = features.flatMap(({ geometry, properties }) =>
    listPositions(geometry, "point")
      .map(parsePosition)
      .map(([lon, lat]) => ({ name: getStopName(properties), lat, lon })),
  );
  if (vertices.length < 2 && stops.length === 0) throw new RouteFileError("noGeometry");
  if (stops.length > POINTS_MAX_COUNT) throw new RouteFileError("tooManyStops", String(stops.length));
  return { routeLine: vertices.length < 2 ? [] : limitVertexCount(vertices), stops };
}

function listPositions(geometry: Geometry | null, kind: "line" | "point"): Position[] {
  switch (geometry?.type) {
    case "GeometryCollection":
      return geometry.geometries.flatMap((member) => listPositions(member, kind));
    case "Point":
      return kind === "point" ? [geometry.coordinates] : [];
    case "MultiPoint":
      return kind === "point" ? geometry.coordinates : [];
    case "LineString":
      return kind === "line" ? geometry.coordinates : [];
    case "MultiLineString":
      return kind === "line" ? geometry.coordinates.flat() : [];
    default:
      return [];
  }
}

function parsePosition([rawLon, rawLat]: unknown[]): Coordinate {
  // Some exporters write numbers as JSON strings. Going through text also makes null and "" NaN, not 0.
  const [lon = NaN, lat = NaN] = [rawLon, rawLat].map((value) => Number(String(value).trim() || NaN));
  if (!isValidPosition({ lat, lon })) throw new RouteFileError("invalidCoordinate", `${rawLat}, ${rawLon}`);
  return [roundDegrees(lon), roundDegrees(lat)];
}

/** GPX has no field for custom properties, so converters write them into `desc` as "key=value" lines. */
function getStopName(properties: GeoJsonProperties): string {
  const candidates: unknown[] = ["name", "Name", "NAME", "title", "label", "desc", "description"].map(
    (key) => properties?.[key],
  );
  const text =
    candidates.find((value): value is string => typeof value === "string" && value.trim() !== "") ?? "";
  const name = /^(?:label|name)=(.*)$/m.exec(text)?.[1] ?? text;
  return name
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim()
    .slice(0, NAME_MAX_LENGTH);
}

function limitVertexCount(vertices: Coordinate[]): RouteLine {
  let points = vertices.map(([x, y]) => ({ x, y }));
  for (let tolerance = INITIAL_TOLERANCE_DEGREES; points.length > ROUTE_MAX_VERTICES; tolerance *= 2) {
    points = simplify(points, tolerance);
  }
  return points.map(({ x, y }) => [x, y]);
}
