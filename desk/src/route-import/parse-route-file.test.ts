/** @jest-environment jsdom */
import { zipSync } from "fflate";

import { POINTS_MAX_COUNT, ROUTE_MAX_VERTICES } from "@/common/api/input-limits";

import { parseRouteFile } from "./parse-route-file";
import { ROUTE_FILE_MAX_BYTES } from "./route-file-error";

const LINE = [
  [6.96, 50.94],
  [8.68, 50.11],
];
const EXPECTED_ROUTE = { routeLine: LINE, stops: [{ name: "Köln", lat: 50.94, lon: 6.96 }] };

const WAYPOINT = `<wpt lat="50.94" lon="6.96"><name>Köln</name></wpt>`;
const TRACK = `<trk><trkseg><trkpt lat="50.94" lon="6.96"><ele>53</ele></trkpt><trkpt lat="50.11" lon="8.68"/></trkseg></trk>`;
const GPX = `<gpx xmlns="http://www.topografix.com/GPX/1/1">\n${WAYPOINT}\n${TRACK}\n</gpx>`;
const KML = `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>
  <Placemark><name>Köln</name><Point><coordinates>6.96,50.94</coordinates></Point></Placemark>
  <Placemark><LineString><coordinates>6.96,50.94,53 8.68,50.11,112</coordinates></LineString></Placemark>
</Document></kml>`;
const GEOJSON = JSON.stringify({
  type: "FeatureCollection",
  features: [
    { type: "Feature", properties: null, geometry: { type: "LineString", coordinates: LINE } },
    { type: "Feature", properties: { label: "Köln" }, geometry: { type: "Point", coordinates: LINE[0] } },
  ],
});

function parseContent(content: string | Uint8Array) {
  const bytes = new Uint8Array(Buffer.from(content));
  return parseRouteFile({ size: bytes.length, arrayBuffer: async () => bytes.buffer });
}

function createArchive(name: string, content: string) {
  return zipSync({ [name]: new Uint8Array(Buffer.from(content)) }, { level: 1 });
}

function createGpxRoute(firstName: string, secondName: string) {
  return `<rte><rtept lat="50.94" lon="6.96"><name>${firstName}</name></rtept><rtept lat="50.11" lon="8.68"><name>${secondName}</name></rtept></rte>`;
}

describe("parseRouteFile", () => {
  it.each([
    ["a GPX track", GPX],
    ["a GPX route with one named point", `<gpx>${createGpxRoute("Köln", "RPT002")}</gpx>`],
    ["a GPX file with both a route and its track", `<gpx>${WAYPOINT}${createGpxRoute("", "")}${TRACK}</gpx>`],
    [
      "a label in a GPX description",
      GPX.replace("<name>Köln</name>", "<name/><desc>id=1\nlabel=Köln</desc>"),
    ],
    ["decimal commas in GPX", GPX.replace(/"(\d+)\.(\d+)"/g, '"$1,$2"')],
    ["KML", KML],
    ["spaces after the commas of KML", KML.replaceAll(",", ", ")],
    ["KMZ", createArchive("files/ROUTE.KML", KML)],
    ["GeoJSON", GEOJSON],
    ["GeoJSON numbers written as text", GEOJSON.replace(/\d+\.\d+/g, '"$&"')],
    ["a control character in a name", GEOJSON.replace("Köln", "Köln\\u0000")],
    ["XML with a byte-order mark", `\uFEFF<?xml version="1.0"?>${GPX}`],
    ["JSON with a byte-order mark", `\uFEFF${GEOJSON}`],
    ["Windows line ends", `\n<?xml version="1.0"?>${GPX}`.replaceAll("\n", "\r\n")],
    ["declared Latin-1", Buffer.from(`<?xml version="1.0" encoding='ISO-8859-1'?>${GPX}`, "latin1")],
    ["UTF-16", Buffer.from(`\uFEFF<?xml version="1.0" encoding="UTF-16"?>${GPX}`, "utf16le")],
  ])("reads %s", async (_description, content) => {
    expect(await parseContent(content)).toEqual(EXPECTED_ROUTE);
  });

  it("reads waypoints without a line", async () => {
    expect(await parseContent(`<gpx>${WAYPOINT}</gpx>`)).toEqual({ ...EXPECTED_ROUTE, routeLine: [] });
  });

  it("makes no stops of numbered route points", async () => {
    expect(await parseContent(`<gpx>${createGpxRoute("#001", "#002")}</gpx>`)).toEqual({
      routeLine: LINE,
      stops: [],
    });
  });

  it("simplifies a line that exceeds the vertex limit, keeping its ends", async () => {
    const coordinates = Array.from({ length: ROUTE_MAX_VERTICES + 1 }, (_, index) => [index / 10_000, 50]);

    const { routeLine } = await parseContent(JSON.stringify({ type: "LineString", coordinates }));

    expect(routeLine).toEqual([coordinates[0], coordinates.at(-1)]);
  });

  it.each([
    ["an empty file", "noGeometry", ""],
    [
      "KML that only links to another file",
      "noGeometry",
      "<kml><NetworkLink><Link><href>route.kml</href></Link></NetworkLink></kml>",
    ],
    ["a latitude over 90", "invalidCoordinate", GPX.replace('lat="50.11"', 'lat="150.11"')],
    ["a latitude that is no number", "invalidCoordinate", GPX.replace('lat="50.11"', 'lat="north"')],
    ["projected coordinates", "invalidCoordinate", '{"type":"Point","coordinates":[774783,6610687]}'],
    ["a null coordinate", "invalidCoordinate", '{"type":"Point","coordinates":[6.96,null]}'],
    ["truncated XML", "malformed", GPX.slice(0, -20)],
    ["truncated JSON", "malformed", GEOJSON.slice(0, -20)],
    ["a spreadsheet", "unknownFormat", "name,lat,lon"],
    ["an archive without KML", "unknownFormat", createArchive("notes.txt", KML)],
    ["undeclared Latin-1", "unknownEncoding", Buffer.from(GPX, "latin1")],
    ["too many waypoints", "tooManyStops", `<gpx>${WAYPOINT.repeat(POINTS_MAX_COUNT + 1)}</gpx>`],
    ["an oversized file", "tooLarge", GPX.padEnd(ROUTE_FILE_MAX_BYTES + 1)],
    [
      "an archive that unpacks beyond the limit",
      "tooLargeUnpacked",
      createArchive("doc.kml", KML.padEnd(ROUTE_FILE_MAX_BYTES + 1)),
    ],
  ])("refuses %s as %s", async (_description, code, content) => {
    await expect(parseContent(content)).rejects.toMatchObject({ code });
  });
});
