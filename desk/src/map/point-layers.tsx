import { circle } from "@turf/circle";
import { Layer, Source } from "@vis.gl/react-maplibre";
import type { Feature } from "geojson";
import { type ReactElement, useMemo } from "react";

import type { Point } from "@/common/api";
import { isOperatorPoint } from "@/common/delivery/points";
import { POINT_APPEARANCE } from "@/common/presentation/appearance";
import { FONT_FAMILIES } from "@/desk/src/ui/font-families";

import { createFeature, createFeatureCollection, toCoordinate } from "./geometry";
import { type Palette, useMapPalette } from "./map-palette";

export type MapPoint = Pick<Point, "name" | "type" | "lat" | "lon" | "radiusM"> &
  Partial<Pick<Point, "state">>;

export const POINT_LAYER_ID = "kilopost-points";

/** Each point with its radius. Stops are numbered, or flagged if there is one; cities and borders are small rings. */
export function PointLayers({ points }: { points?: readonly MapPoint[] }): ReactElement {
  const palette = useMapPalette();
  const features = useMemo(
    () => createFeatureCollection(createPointFeatures(points ?? [], palette)),
    [points, palette],
  );
  return (
    <Source id="kilopost-points" type="geojson" data={features}>
      <Layer
        id="kilopost-point-radii"
        type="fill"
        filter={["==", ["geometry-type"], "Polygon"]}
        paint={{ "fill-color": ["get", "color"], "fill-opacity": 0.12 }}
      />
      <Layer
        id={POINT_LAYER_ID}
        type="circle"
        filter={["==", ["geometry-type"], "Point"]}
        layout={{ "circle-sort-key": ["case", ["has", "number"], 1, 0] }}
        paint={{
          "circle-radius": ["case", ["has", "number"], 10, 2.5],
          "circle-color": palette.surface,
          "circle-stroke-color": ["get", "color"],
          "circle-stroke-width": ["case", ["has", "number"], 2.5, 1.5],
        }}
      />
      <Layer
        id="kilopost-point-numbers"
        type="symbol"
        filter={["has", "number"]}
        layout={{
          "text-field": ["get", "number"],
          "text-font": FONT_FAMILIES,
          "text-size": 12,
          "text-allow-overlap": true,
        }}
        paint={{ "text-color": palette.text, "text-halo-color": palette.text, "text-halo-width": 0.25 }}
      />
      <Layer
        id="kilopost-point-flags"
        type="symbol"
        filter={["==", ["get", "number"], ""]}
        layout={{ "icon-image": "kilopost-flag", "icon-size": 0.55, "icon-allow-overlap": true }}
        paint={{ "icon-color": ["get", "color"] }}
      />
    </Source>
  );
}

function createPointFeatures(points: readonly MapPoint[], palette: Palette): Feature[] {
  const isNumbered = points.filter(isOperatorPoint).length > 1;
  let stopCount = 0;
  return points.flatMap((point) => {
    const coordinates = toCoordinate(point);
    const isStop = isOperatorPoint(point);
    const color = palette[isStop && point.state === "done" ? "success" : POINT_APPEARANCE[point.type].tone];
    return [
      circle(coordinates, point.radiusM, { units: "meters", properties: { color } }),
      createFeature(
        { type: "Point", coordinates },
        { color, title: point.name, ...(isStop && { number: isNumbered ? String(++stopCount) : "" }) },
      ),
    ];
  });
}
