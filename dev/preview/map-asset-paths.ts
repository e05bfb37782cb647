/** Relative to the preview's web root. */
export const MAP_ASSET_PATHS = { worker: "generated/maplibre-gl-worker.mjs", tiles: "generated/base-map" };
