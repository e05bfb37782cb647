import type { Coordinate } from "@/common/api";
import type { MapProps } from "@/lib/device/map";

type MapContent = Pick<MapProps, "position" | "route" | "track" | "points">;

/** Every coordinate that the `fit` camera mode shows. */
export function listContentCoordinates({ position, route, track, points }: MapContent): Coordinate[] {
  const markers = position ? [...points, position] : points;
  return [
    ...route.driven,
    ...route.remaining,
    ...track.flatMap((segment) => segment.coordinates),
    ...markers.map(({ lon, lat }): Coordinate => [lon, lat]),
  ];
}
