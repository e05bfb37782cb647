import type { LayerSpecification, StyleSpecification } from "maplibre-gl";

import { FONT_FAMILIES } from "@/desk/src/ui/font-families";

import type { Palette } from "./map-palette";

/** Equals MAX_ZOOM in scripts/base-map/build.mts. */
const TILE_MAX_ZOOM = 4;

export const CITY_LAYER_ID = "cities";

/** The built-in base map: land, country borders and city names. */
export function createBaseStyle(tileUrl: string, palette: Palette): StyleSpecification {
  return {
    version: 8,
    sources: {
      base: {
        type: "vector",
        tiles: [tileUrl],
        maxzoom: TILE_MAX_ZOOM,
        attribution: "Natural Earth · GeoNames (CC BY 4.0)",
      },
    },
    layers: [
      { id: "water", type: "background", paint: { "background-color": palette.mapWater } },
      {
        id: "land",
        type: "fill",
        source: "base",
        "source-layer": "land",
        paint: { "fill-color": palette.mapLand },
      },
      {
        id: "borders",
        type: "line",
        source: "base",
        "source-layer": "borders",
        layout: { "line-join": "round" },
        paint: {
          "line-color": palette.mapBorder,
          "line-width": ["interpolate", ["linear"], ["zoom"], 2, 0.5, 9, 1.4],
        },
      },
      createCityLayer(palette),
    ],
  };
}

function createCityLayer(palette: Palette): LayerSpecification {
  return {
    id: CITY_LAYER_ID,
    type: "symbol",
    source: "base",
    "source-layer": "cities",
    filter: [">=", ["get", "population"], ["step", ["zoom"], 5_000_000, 3, 1_000_000, 4, 450_000, 6, 0]],
    layout: {
      "icon-image": "kilopost-dot",
      "icon-size": 0.25,
      "symbol-sort-key": ["-", ["get", "population"]],
      "text-field": ["get", "name"],
      "text-font": FONT_FAMILIES,
      "text-size": 12,
      "text-anchor": "bottom",
      "text-offset": [0, -0.5],
      "text-padding": 10,
    },
    paint: {
      "icon-color": palette.textSecondary,
      "text-color": palette.textSecondary,
      "text-halo-color": palette.mapLand,
      "text-halo-width": 1.5,
    },
  };
}
