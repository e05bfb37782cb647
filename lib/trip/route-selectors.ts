import type { Coordinate, Point } from "@/common/api";
import { isOperatorPoint } from "@/common/delivery/points";
import { selectDelivery } from "@/lib/delivery/delivery-selectors";
import type { MapRoute } from "@/lib/device/map";
import { measureRoute, projectOntoRoute, type RouteSection } from "@/lib/geo/route";
import type { AppState } from "@/lib/state/app-state";
import { createSelector } from "@/lib/state/create-selector";
import { selectPosition } from "@/lib/tracking/tracking-selectors";

const NO_POINTS: Point[] = [];

export function selectPoints(state: AppState): Point[] {
  return selectDelivery(state)?.points ?? NO_POINTS;
}

export const selectMeasuredRoute = createSelector([(state) => state.route.line], measureRoute);

export const selectRouteProjection = createSelector(
  [selectMeasuredRoute, selectPosition, selectPoints],
  (route, position, points) => position && projectOntoRoute(route, position, findCurrentSection(points)),
);

export const selectMapRoute = createSelector(
  [(state) => state.route.line, selectRouteProjection],
  (line, projection): MapRoute => {
    if (!projection) return { driven: [], remaining: line };
    const truck: Coordinate = [projection.position.lon, projection.position.lat];
    const nextIndex = projection.segmentIndex + 1;
    return { driven: [...line.slice(0, nextIndex), truck], remaining: [truck, ...line.slice(nextIndex)] };
  },
);

/** The leg that ends at the first task not yet reached. A round trip starts inside its final stop's radius. */
function findCurrentSection(points: Point[]): RouteSection {
  let fromKm = 0;
  for (const { type, state, routeOffsetKm } of points.filter(isOperatorPoint).slice(0, -1)) {
    if (type !== "task" || routeOffsetKm === null) continue;
    if (state === "pending") return { fromKm, toKm: routeOffsetKm };
    fromKm = routeOffsetKm;
  }
  return { fromKm, toKm: Infinity };
}
