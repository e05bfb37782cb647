import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { GeoJSONVT } from "@maplibre/geojson-vt";
import { fromGeojsonVt } from "@maplibre/vt-pbf";

import { readBaseMapLayers } from "./layers";

/** Equals `maxzoom` of the source in desk/src/map/base-style.ts. With TILE_EXTENT it resolves 300 m. */
const MAX_ZOOM = 4;
const TILE_EXTENT = 8192;

const outputDirectory = process.argv[2] ?? path.resolve(import.meta.dirname, "../../desk/public/base-map");
const layerIndexes = Object.entries(readBaseMapLayers()).map(([layerName, features]) => ({
  layerName,
  index: new GeoJSONVT(features, { maxZoom: MAX_ZOOM, extent: TILE_EXTENT, tolerance: 6, buffer: 128 }),
}));

function encodeTile(zoom: number, x: number, y: number): Uint8Array {
  const layers = layerIndexes.map(({ layerName, index }) => [
    layerName,
    index.getTile(zoom, x, y) ?? { features: [] },
  ]);
  return fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: TILE_EXTENT });
}

for (let zoom = 0; zoom <= MAX_ZOOM; zoom++) {
  for (let x = 0; x < 2 ** zoom; x++) {
    const columnDirectory = path.join(outputDirectory, String(zoom), String(x));
    mkdirSync(columnDirectory, { recursive: true });
    for (let y = 0; y < 2 ** zoom; y++) {
      writeFileSync(path.join(columnDirectory, `${y}.pbf`), encodeTile(zoom, x, y));
    }
  }
}
