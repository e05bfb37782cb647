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
    if (!map) return;
    const container = map.getContainer();
    const insetRightPx = parseFloat(getComputedStyle(container).getPropertyValue("--map-inset-right")) || 0;
    map.setPadding({ top: 0, bottom: 0, left: 0, right: insetRightPx });

    const bounds = calculateBounds(coordinates);
    if (!bounds) return;
    const shortEdgePx = Math.min(container.clientWidth - insetRightPx, container.clientHeight);
    const padding = Math.min(MAX_PADDING_PX, shortEdgePx * PADDING_FRACTION);
    map.fitBounds(bounds, { padding, maxZoom, animate: false });
  });

  useEffect(() => fitCoordinates(), [subjectKey, hasCoordinates]);
  return null;
}
