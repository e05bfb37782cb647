import type { Map as MapLibreMap } from "maplibre-gl";

/** An arrow that points north, in a 24 × 24 view box. */
export const HEADING_ARROW_PATH = "M12 3l7 16-7-3.6L5 19z";

/** Icons, sources and layers share their IDs' namespace with a configured style, hence the prefix. */
const ICON_PATHS = new Map([
  ["kilopost-heading", HEADING_ARROW_PATH],
  ["kilopost-dot", "M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20z"],
  ["kilopost-flag", "M5 3h15l-3.5 5.5L20 14H7v8H5z"],
  ["kilopost-pause", "M6.5 5h4v14h-4zM13.5 5h4v14h-4z"],
  ["kilopost-exclamation", "M10 3h4v11h-4zM10 17h4v4h-4z"],
]);
const ICON_SIZE_PX = 24;
const PIXEL_RATIO = 2;

/** Adds the icon named `iconId`, if there is one, as an image that a layer can colour. */
export function addMapIcon(map: MapLibreMap, iconId: string): void {
  const path = ICON_PATHS.get(iconId);
  const size = ICON_SIZE_PX * PIXEL_RATIO;
  const context = new OffscreenCanvas(size, size).getContext("2d", { willReadFrequently: true });
  if (!path || !context || map.hasImage(iconId)) return;
  // The blur approximates a signed distance field, which MapLibre needs to draw smooth edges.
  context.filter = "blur(2px)";
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.fill(new Path2D(path));
  context.stroke(new Path2D(path));
  map.addImage(iconId, context.getImageData(0, 0, size, size), { sdf: true, pixelRatio: PIXEL_RATIO });
}
