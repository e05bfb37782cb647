import { useMap } from "@vis.gl/react-maplibre";
import { type ReactElement, useEffect, useMemo, useState } from "react";

import { listContentCoordinates } from "@/components/device/map-content";
import { BaseMap } from "@/desk/src/map/base-map";
import { DeliveryLayers } from "@/desk/src/map/delivery-layers";
import { calculateBounds, toCoordinate } from "@/desk/src/map/geometry";
import type { RouteLayersProps } from "@/desk/src/map/route-layers";
import type { MapProps } from "@/lib/device/map";

import { MAP_ASSET_PATHS } from "../map-asset-paths";

const MAP_ASSETS = {
  workerUrl: `${location.origin}/${MAP_ASSET_PATHS.worker}`,
  tileUrl: `${location.origin}/${MAP_ASSET_PATHS.tiles}/{z}/{x}/{y}.pbf`,
};

/** The base map has no roads, so a closer view would be empty. */
const FOLLOW_ZOOM = 7;
const MAX_FIT_ZOOM = 10;
const FIT_PADDING_PX = 24;

/** The desk draws `routeLine` in the brand colour, which the phone gives to the remaining route or else the track. */
function selectLines({ driven, remaining }: MapProps["route"], track: MapProps["track"]): RouteLayersProps {
  return {
    routeLine: remaining.length > 0 ? remaining : track.flatMap((segment) => segment.coordinates),
    trackSegments: driven.length > 1 ? [{ coordinates: driven, isGap: false }] : [],
  };
}

/** The desk's map behind the phone's MapProps. `aria-busy` stays true until the first complete frame. */
export function PreviewMap(props: MapProps): ReactElement {
  const { route, track, onDrag } = props;
  const [isDrawn, setIsDrawn] = useState(false);
  const lines = useMemo(() => selectLines(route, track), [route, track]);
  return (
    <div role="group" aria-label={props.accessibilityLabel} aria-busy={!isDrawn} className="absolute inset-0">
      <BaseMap
        assets={MAP_ASSETS}
        colorScheme={props.colorScheme}
        interactive={Boolean(onDrag)}
        onDragStart={() => onDrag?.()}
        onIdle={() => setIsDrawn(true)}
      >
        <DeliveryLayers {...lines} points={props.points} position={props.position} />
        <PreviewMapCamera {...props} />
      </BaseMap>
    </div>
  );
}

function PreviewMapCamera({ cameraMode, position, route, track, points, edgePadding }: MapProps): null {
  const map = useMap().current;
  const { top, right, bottom, left } = edgePadding;

  useEffect(() => {
    if (!map || cameraMode === "free") return;
    map.setPadding({ top, right, bottom, left });
    if (cameraMode === "follow" && position) {
      map.jumpTo({ center: toCoordinate(position), zoom: FOLLOW_ZOOM });
      return;
    }
    const bounds = calculateBounds(listContentCoordinates({ position, route, track, points }));
    if (bounds) map.fitBounds(bounds, { padding: FIT_PADDING_PX, maxZoom: MAX_FIT_ZOOM, animate: false });
  }, [map, cameraMode, position, route, track, points, top, right, bottom, left]);

  return null;
}
