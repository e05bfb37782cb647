import type { ReactElement } from "react";

import type { Coordinate } from "@/common/api";

import { toCoordinate } from "./geometry";
import { type MapPoint, PointLayers } from "./point-layers";
import { RouteLayers, type RouteLayersProps } from "./route-layers";
import { TruckMarker, type TruckPosition } from "./truck-marker";

export interface DeliveryGeometry extends RouteLayersProps {
  points?: readonly MapPoint[];
  position?: TruckPosition | null;
}

export function DeliveryLayers({
  routeLine,
  trackSegments,
  points,
  position,
}: DeliveryGeometry): ReactElement {
  return (
    <>
      <RouteLayers routeLine={routeLine} trackSegments={trackSegments} />
      <PointLayers points={points} />
      {position && <TruckMarker position={position} />}
    </>
  );
}

export function listCoordinates({
  routeLine = [],
  trackSegments = [],
  points = [],
  position,
}: DeliveryGeometry): Coordinate[] {
  return routeLine.concat(
    trackSegments.flatMap((segment) => segment.coordinates),
    points.map(toCoordinate),
    position ? [toCoordinate(position)] : [],
  );
}
