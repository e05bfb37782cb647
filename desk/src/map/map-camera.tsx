import { useMap } from "@vis.gl/react-maplibre";
import { useEffect, useEffectEvent } from "react";

import type { Coordinate } from "@/common/api";

import { calculateBounds } from "./geometry";

interface MapCameraProps {
  coordinates: readonly Coordinate[];
  /** The camera moves only when this value changes, so that a data update keeps the user's view. */
  subjectKey: string;
  maxZoom?: number;
}

const MAX_PADDING_PX = 64;
const PADDING_FRACTION = 0.15;

/** Fits the map to `coordinates` once they are known. */
export function MapCamera({ coordinates, subjectKey, maxZoom = 8 }: MapCameraProps): null {
  const map = useMap().current;
  const hasCoordinates = coordinates.length > 0;

  const fitCoordinates = useEffectEvent(() => {
    const bounds = calculateBounds(coordinates);
    // A panel can open in the same commit, before MapLibre's resize observer has run.
    map?.resize();
    if (!map || !bounds) return;
    const { clientWidth, clientHeight } = map.getContainer();
    const padding = Math.min(MAX_PADDING_PX, Math.min(clientWidth, clientHeight) * PADDING_FRACTION);
    map.fitBounds(bounds, { padding, maxZoom, animate: false });
  });

  useEffect(() => fitCoordinates(), [subjectKey, hasCoordinates]);
  return null;
}
