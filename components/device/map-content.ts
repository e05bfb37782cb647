import type { Coordinate } from "@/common/api";
import type { MapPoint, MapProps } from "@/lib/device/map";
import { calculateLonScale, METERS_PER_DEGREE } from "@/lib/geo/geometry";

type MapContent = Pick<MapProps, "position" | "route" | "track" | "points">;

/** The south-west and north-east corners of the square around a point's radius. */
function listRadiusCorners(point: MapPoint): Coordinate[] {
  const latRadius = point.radiusM / METERS_PER_DEGREE;
  const lonRadius = latRadius / calculateLonScale(point);
  return [-1, 1].map((sign) => [point.lon + sign * lonRadius, point.lat + sign * latRadius]);
}

/** Every coordinate that the `fit` camera mode shows. */
export function listContentCoordinates({ position, route, track, points }: MapContent): Coordinate[] {
  const coordinates = [
    ...route.driven,
    ...route.remaining,
    ...track.flatMap((segment) => segment.coordinates),
    ...points.flatMap(listRadiusCorners),
  ];
  return position ? [...coordinates, [position.lon, position.lat]] : coordinates;
}
