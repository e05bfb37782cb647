import { isValidPosition, type LatLon, roundDegrees } from "@/desk/src/map/geometry";

const DEGREES = String.raw`-?\d+(?:\.\d+)?`;
const LATITUDE = `(?<lat>${DEGREES})`;
const LONGITUDE = `(?<lon>${DEGREES})`;

/** The position that a link marks, in order of precedence. Yandex writes the longitude first. */
const MARKER_PATTERNS = [
  String.raw`\byandex\..*[?&](?:pt|whatshere\[point\])=${LONGITUDE},${LATITUDE}`,
  `.*!3d${LATITUDE}!4d${LONGITUDE}`,
  `[?&]m?lat=${LATITUDE}&m?(?:lon|lng)=${LONGITUDE}`,
  String.raw`[?&](?:q|query|destination|daddr|coordinate|to)=(?:loc:|ll\.)?${LATITUDE},[+ ]*${LONGITUDE}`,
  `/(?:place|search|l)/${LATITUDE},[+ ]*${LONGITUDE}`,
].map((pattern) => new RegExp(pattern, "i"));

const VIEW_CENTER_PATTERNS = [
  String.raw`\byandex\..*[?&]ll=${LONGITUDE},${LATITUDE}`,
  `(?:^geo:|/@|[?&](?:ll|center|cp|map)=)${LATITUDE}[,~]${LONGITUDE}`,
  String.raw`#map=[\d.]+/${LATITUDE}/${LONGITUDE}`,
].map((pattern) => new RegExp(pattern, "i"));

/** Directions are centred between their ends, and `geo:0,0` precedes an address. */
const UNRELATED_CENTER_PATTERN = /\/dir(?:ections)?\b|[?&](?:daddr|rtp|rtext)=|^geo:0,0(?![.\d])/i;

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE_PATTERN = new RegExp(
  `^(?<prefix>[NSEW+-])? ?(?<degrees>${NUMBER})(?:(?: ?° ?| )(?<minutes>${NUMBER})(?:(?: ?' ?| )(?<seconds>${NUMBER}) ?"?| ?'?)| ?°?) ?(?<suffix>[NSEW])?$`,
);
const MAX_PAIR_LENGTH = 80;
const MAX_LINK_LENGTH = 4_000;

interface Angle {
  degrees: number;
  axis?: keyof LatLon;
  /** 1 for decimal degrees, 2 with minutes, 3 with seconds. */
  partCount: number;
}

export function formatCoordinates({ lat, lon }: LatLon): string {
  return `${roundDegrees(lat)}, ${roundDegrees(lon)}`;
}

/**
 * Reads decimal degrees (with a decimal point or comma), degrees with minutes and seconds, or a map link.
 * Returns null when the text has no valid reading, or more than one.
 */
export function parseCoordinates(input: string): LatLon | null {
  const text = input.trim();
  const position = /https?:\/\/|^geo:|^www\./i.test(text)
    ? parseLink(text)
    : parsePair(normalizeSymbols(text));
  if (!position || !isValidPosition(position)) return null;
  return { lat: roundDegrees(position.lat), lon: roundDegrees(position.lon) };
}

function parseLink(link: string): LatLon | undefined {
  if (link.length > MAX_LINK_LENGTH) return undefined;
  const decodedLink = link.replace(/%[2-7][\da-f]/gi, decodeURIComponent);
  const patterns = MARKER_PATTERNS.concat(UNRELATED_CENTER_PATTERN.test(link) ? [] : VIEW_CENTER_PATTERNS);
  const groups = patterns.map((pattern) => pattern.exec(decodedLink)?.groups).find(Boolean);
  return groups && { lat: Number(groups.lat), lon: Number(groups.lon) };
}

function normalizeSymbols(text: string): string {
  return text
    .replace(/[º˚]/g, "°")
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[−–]/g, "-")
    .replace(/[\s()]+/g, " ")
    .trim()
    .toUpperCase();
}

/** Tries each boundary between two angles, because commas and spaces also occur inside one. */
function parsePair(text: string): LatLon | undefined {
  const isSingleNumber = /^-?\d+,\d+$/.test(text);
  if (isSingleNumber || text.length > MAX_PAIR_LENGTH) return undefined;
  const readings = new Map<string, LatLon>();
  for (const { index, 0: separator } of text.matchAll(/[,;/ ]|(?<=[NSEW])|(?=[NSEW])/g)) {
    const position = combineAngles(
      parseAngle(text.slice(0, index)),
      parseAngle(text.slice(index + separator.length)),
    );
    if (position) readings.set(formatCoordinates(position), position);
  }
  return readings.size === 1 ? [...readings.values()][0] : undefined;
}

function parseAngle(text: string): Angle | undefined {
  const groups = ANGLE_PATTERN.exec(text.trim())?.groups;
  if (!groups || (groups.prefix && groups.suffix)) return undefined;
  const parts = [groups.degrees, groups.minutes, groups.seconds].flatMap((part) =>
    part ? [Number(part.replace(",", "."))] : [],
  );
  if (!parts.slice(0, -1).every(Number.isInteger) || parts.slice(1).some((part) => part >= 60))
    return undefined;

  const marker = groups.prefix ?? groups.suffix ?? "+";
  const magnitude = parts.reduce((sum, part, index) => sum + part / 60 ** index, 0);
  const axis = ({ N: "lat", S: "lat", E: "lon", W: "lon" } as const)[marker];
  return { degrees: "SW-".includes(marker) ? -magnitude : magnitude, axis, partCount: parts.length };
}

function combineAngles(first: Angle | undefined, second: Angle | undefined): LatLon | undefined {
  if (!first || !second) return undefined;
  if (first.axis === "lon" && second.axis === "lat") return { lat: second.degrees, lon: first.degrees };
  const isLabelledPair = first.axis === "lat" && second.axis === "lon";
  const isUnlabelledPair = !first.axis && !second.axis && first.partCount === second.partCount;
  return isLabelledPair || isUnlabelledPair ? { lat: first.degrees, lon: second.degrees } : undefined;
}
