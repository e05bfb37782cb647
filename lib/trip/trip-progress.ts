import type { Point, PointArrival, Position } from "@/common/api";
import { isOpenTask, isOperatorPoint } from "@/common/delivery/points";
import type { MapPosition, MapRoute } from "@/lib/device/map";
import { calculateDistanceM, type LatLon } from "@/lib/geo/geometry";
import type { RouteProjection } from "@/lib/geo/route";
import { createSelector } from "@/lib/state/create-selector";
import { selectPosition } from "@/lib/tracking/tracking-selectors";

import { selectArrivals } from "./arrival-selectors";
import { selectMapRoute, selectMeasuredRoute, selectPoints, selectRouteProjection } from "./route-selectors";

export interface PointProgress {
  point: Point;
  /** Null without a position. */
  distanceKm: number | null;
  /** False when `distanceKm` is a straight line. */
  isAlongRoute: boolean;
  /** The truck has left the point behind. A task that was never reached is not passed. */
  isPassed: boolean;
  arrival: PointArrival | null;
}

export interface TripProgress {
  position: MapPosition | null;
  route: MapRoute;
  /** In route order. */
  points: PointProgress[];
  nextStop: PointProgress | null;
  /** Starts at 1; 0 without a next stop. */
  nextStopNumber: number;
  stopCount: number;
  doneStopCount: number;
  nextBorder: PointProgress | null;
  drivenKm: number;
  remainingKm: number | null;
  completedFraction: number | null;
}

const selectPointProgress = createSelector(
  [selectPoints, selectPosition, selectRouteProjection, selectArrivals],
  (points, position, projection, arrivals): PointProgress[] => {
    const arrivalsByPointId = new Map(arrivals?.map((arrival) => [arrival.pointId, arrival]));
    return points.map((point) => ({
      ...measurePoint(point, position, projection),
      arrival: point.state === "pending" ? (arrivalsByPointId.get(point.id) ?? null) : null,
    }));
  },
);

export const selectTripProgress = createSelector(
  [
    selectPointProgress,
    selectPosition,
    selectMapRoute,
    selectMeasuredRoute,
    selectRouteProjection,
    (state) => state.recording.distanceKm,
  ],
  (points, position, route, { lengthKm }, projection, drivenKm): TripProgress => {
    const stops = points.filter(({ point }) => isOperatorPoint(point));
    const remainingStops = findRemainingStops(stops);
    const nextStop = remainingStops[0] ?? null;
    const remainingKm = projection
      ? lengthKm - projection.offsetKm
      : sumStraightLegsKm(position, remainingStops);
    const completedKm = projection?.offsetKm ?? drivenKm;
    return {
      position,
      route,
      points,
      nextStop,
      nextStopNumber: nextStop ? stops.indexOf(nextStop) + 1 : 0,
      stopCount: stops.length,
      doneStopCount: stops.filter(({ point }) => point.state === "done").length,
      nextBorder: points.find(({ point, isPassed }) => point.type === "border" && !isPassed) ?? null,
      drivenKm,
      remainingKm,
      completedFraction: remainingKm === null ? null : completedKm / (completedKm + remainingKm || 1),
    };
  },
);

function measurePoint(
  point: Point,
  position: Position | null,
  projection: RouteProjection | null,
): Omit<PointProgress, "arrival"> {
  const hasDeparted = point.departedAt !== null;
  if (!position) return { point, distanceKm: null, isAlongRoute: false, isPassed: hasDeparted };

  const straightKm = calculateDistanceM(position, point) / 1_000;
  const aheadKm =
    projection && point.routeOffsetKm !== null ? point.routeOffsetKm - projection.offsetKm : null;
  const isAlongRoute = aheadKm !== null && aheadKm >= 0;
  const isBehind = aheadKm !== null && aheadKm < 0 && point.type !== "task";
  const isAtStop = isOperatorPoint(point) && straightKm * 1_000 <= point.radiusM;
  return {
    point,
    // A stop beside the route can have the truck's offset while it is still kilometres away.
    distanceKm: isAlongRoute ? Math.max(aheadKm, straightKm) : straightKm,
    isAlongRoute,
    isPassed: (hasDeparted || isBehind) && !isAtStop,
  };
}

function findRemainingStops(stops: PointProgress[]): PointProgress[] {
  // A round trip starts inside its final stop's radius, so that stop says nothing about progress until it is done.
  const finalIndex = stops.length - 1;
  const lastReachedIndex = stops.findLastIndex(({ point }, index) =>
    index === finalIndex ? point.state === "done" : point.state !== "pending",
  );
  return stops.filter(({ point, isPassed }, index) => {
    if (index === finalIndex && isOpenTask(point)) return true;
    const isSkipped = point.type === "poi" && index < lastReachedIndex;
    return point.state !== "done" && !isPassed && !isSkipped;
  });
}

function sumStraightLegsKm(position: LatLon | null, stops: PointProgress[]): number | null {
  if (!position || stops.length === 0) return null;
  return stops.reduce(
    (totalKm, { point }, index) =>
      totalKm + calculateDistanceM(stops[index - 1]?.point ?? position, point) / 1_000,
    0,
  );
}
