import { gpx, kml } from "@tmcw/togeojson";
import type { Feature, GeoJSON, Geometry } from "geojson";

import { createFeature } from "@/desk/src/map/geometry";

import { RouteFileError } from "./route-file-error";

export type RouteFeature = Feature<Geometry | null>;

/** A longer GPX route lists turns or shape points, not places to visit. */
const MAX_VIA_POINT_COUNT = 25;
/** What GPS programs call an unnamed point: "#001", "RPT002", "WP 3". */
const AUTOMATIC_NAME_PATTERN = /^(#|rpt?|wpt?|pt|point)?[\s_-]?\d+$/i;

/** Recognises GeoJSON, GPX and KML by their content, whatever the file's name. */
export function parseFeatures(text: string): RouteFeature[] {
  if (text === "") return [];
  if (text.startsWith("{")) return parseGeoJson(text);
  if (!text.startsWith("<")) throw new RouteFileError("unknownFormat");

  const xml = new DOMParser().parseFromString(text, "application/xml");
  if (xml.querySelector("parsererror")) throw new RouteFileError("malformed");
  if (xml.documentElement.localName === "gpx") return parseGpx(xml);
  if (xml.documentElement.localName === "kml") return parseKml(xml);
  throw new RouteFileError("unknownFormat");
}

function parseGeoJson(text: string): RouteFeature[] {
  const root: GeoJSON = JSON.parse(text);
  if (root.type === "FeatureCollection") return root.features;
  return [root.type === "Feature" ? root : createFeature(root)];
}

function parseGpx(xml: Document): RouteFeature[] {
  xml.querySelectorAll("wpt, rtept, trkpt").forEach(normalizeGpxPosition);
  const { features } = gpx(xml);
  // A file with both describes one journey twice, and the track is the detailed form.
  const hasTrack = features.some(({ properties }) => properties?._gpxType === "trk");
  return features
    .filter(({ properties }) => !hasTrack || properties?._gpxType !== "rte")
    .concat(xml.querySelector("wpt") ? [] : extractViaPoints(xml));
}

/** The library would read "52,23" as 52, and skip a point that has no numeric position. */
function normalizeGpxPosition(point: Element): void {
  for (const attributeName of ["lat", "lon"]) {
    const value = point.getAttribute(attributeName)?.trim().replace(",", ".") ?? "";
    if (value === "" || Number.isNaN(Number(value)))
      throw new RouteFileError("invalidCoordinate", `${attributeName}="${value}"`);
    point.setAttribute(attributeName, value);
  }
}

function extractViaPoints(xml: Document): Feature[] {
  const routePoints = Array.from(xml.querySelectorAll("rtept"));
  if (routePoints.length > MAX_VIA_POINT_COUNT) return [];
  return routePoints.flatMap((point) => {
    const name = point.querySelector("name")?.textContent.trim();
    if (!name || AUTOMATIC_NAME_PATTERN.test(name)) return [];
    const coordinates = [Number(point.getAttribute("lon")), Number(point.getAttribute("lat"))];
    return [createFeature({ type: "Point", coordinates }, { name })];
  });
}

function parseKml(xml: Document): RouteFeature[] {
  // Whitespace separates positions, so the library would split "21.01, 52.23" and drop both halves.
  xml.querySelectorAll("coordinates").forEach((element) => {
    element.textContent = element.textContent
      .split(",")
      .map((part) => part.trim())
      .join(",");
  });
  return kml(xml).features;
}
