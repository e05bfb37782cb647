import "maplibre-gl/dist/maplibre-gl.css";

import { Map as MapView, type MapProps, type MapRef } from "@vis.gl/react-maplibre";
import { type ReactElement, useMemo } from "react";

import { type ColorScheme, getPalette } from "@/theme.config";

import { CITY_LAYER_ID, createBaseStyle } from "./base-style";
import { addMapIcon } from "./map-icons";
import { MapPaletteContext } from "./map-palette";
import { LabelLayerContext } from "./route-layers";

export interface MapAssets {
  workerUrl: string;
  /** The absolute URL template of the built-in base map's tiles. */
  tileUrl: string;
}

export interface BaseMapProps extends Pick<
  MapProps,
  | "children"
  | "cursor"
  | "interactiveLayerIds"
  | "locale"
  | "onClick"
  | "onDragStart"
  | "onError"
  | "onIdle"
  | "onMouseLeave"
  | "onMouseMove"
> {
  assets: MapAssets;
  colorScheme: ColorScheme;
  /** A MapLibre style that replaces the built-in base map. */
  styleUrl?: string | null;
  interactive?: boolean;
}

const EUROPE_VIEW = { longitude: 12, latitude: 50.5, zoom: 4 };

/** A north-up map that fills its parent. Children add sources, layers and markers. */
export function BaseMap({
  assets,
  colorScheme,
  styleUrl,
  interactive = true,
  ...props
}: BaseMapProps): ReactElement {
  const palette = useMemo(() => getPalette(colorScheme), [colorScheme]);
  const baseStyle = useMemo(() => createBaseStyle(assets.tileUrl, palette), [assets.tileUrl, palette]);
  return (
    <MapPaletteContext value={palette}>
      <LabelLayerContext value={styleUrl ? undefined : CITY_LAYER_ID}>
        <MapView
          ref={configureMap}
          workerUrl={assets.workerUrl}
          mapStyle={styleUrl ?? baseStyle}
          initialViewState={EUROPE_VIEW}
          attributionControl={{ compact: false }}
          interactive={interactive}
          dragRotate={false}
          maxPitch={0}
          maxZoom={18}
          {...props}
        />
      </LabelLayerContext>
    </MapPaletteContext>
  );
}

function configureMap(mapRef: MapRef | null): void {
  const map = mapRef?.getMap();
  if (!map) return;
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.setMissingStyleImageResolver((iconId) => addMapIcon(map, iconId));
}
