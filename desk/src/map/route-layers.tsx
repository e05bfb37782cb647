import { Layer, Source } from "@vis.gl/react-maplibre";
import { createContext, type ReactElement, use, useMemo } from "react";

import type { RouteLine, TrackSegment } from "@/common/api";

import { createFeature, createFeatureCollection } from "./geometry";
import { useMapPalette } from "./map-palette";

export interface RouteLayersProps {
  routeLine?: RouteLine;
  trackSegments?: readonly Pick<TrackSegment, "coordinates" | "isGap">[];
}

/** The base map's label layer, below which lines are drawn. Unknown for a custom style. */
export const LabelLayerContext = createContext<string | undefined>(undefined);

const ROUND_LINE = { "line-cap": "round", "line-join": "round" } as const;

/** The planned route, and above it the driven track with its gaps dashed. */
export function RouteLayers({ routeLine, trackSegments }: RouteLayersProps): ReactElement {
  const palette = useMapPalette();
  const labelLayerId = use(LabelLayerContext);
  const route = useMemo(
    () =>
      createFeatureCollection(
        routeLine?.length ? [createFeature({ type: "LineString", coordinates: routeLine })] : [],
      ),
    [routeLine],
  );
  const track = useMemo(
    () =>
      createFeatureCollection(
        (trackSegments ?? []).map(({ coordinates, isGap }) =>
          createFeature({ type: "LineString", coordinates }, { isGap }),
        ),
      ),
    [trackSegments],
  );
  return (
    <>
      <Source id="kilopost-route" type="geojson" data={route}>
        <Layer
          id="kilopost-route"
          type="line"
          beforeId={labelLayerId}
          layout={ROUND_LINE}
          paint={{ "line-color": palette.brand, "line-width": 4 }}
        />
      </Source>
      <Source id="kilopost-track" type="geojson" data={track}>
        <Layer
          id="kilopost-track-casing"
          type="line"
          beforeId={labelLayerId}
          layout={ROUND_LINE}
          paint={{ "line-color": palette.mapLand, "line-width": 6 }}
        />
        <Layer
          id="kilopost-track"
          type="line"
          beforeId={labelLayerId}
          filter={["!", ["get", "isGap"]]}
          layout={ROUND_LINE}
          paint={{ "line-color": palette.textSecondary, "line-width": 4 }}
        />
        <Layer
          id="kilopost-track-gaps"
          type="line"
          beforeId={labelLayerId}
          filter={["get", "isGap"]}
          paint={{ "line-color": palette.textSecondary, "line-width": 3, "line-dasharray": [1.5, 1.5] }}
        />
      </Source>
    </>
  );
}
