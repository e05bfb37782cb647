import type { Coordinate, Delivery } from "@/common/api";
import { roundToDecimals } from "@/lib/geo/geometry";
import {
  type AppState,
  type DeliveryState,
  EMPTY_DELIVERY_STATE,
  type PersistedState,
} from "@/lib/state/app-state";
import type { StateChange } from "@/lib/state/app-store";
import { EMPTY_RECORDING } from "@/lib/tracking/recording";

/** About one metre. It halves the stored size of a 20,000-vertex route, to 400 KB. */
const ROUTE_DECIMAL_COUNT = 5;

/** Unsent commands stay queued. */
export function clearDeliveryState({ outbox }: AppState): Partial<PersistedState> {
  return { ...EMPTY_DELIVERY_STATE, outbox: outbox.filter((command) => !command.isAcknowledged) };
}

export function openDelivery(delivery: Delivery, nowMs: number): StateChange {
  return (state) => {
    const isOpen = state.snapshot?.id === delivery.id && !state.assignmentEndReason;
    if (isOpen || delivery.driverId !== state.user?.id) return {};
    const visitedPoints = delivery.points.filter((point) => point.arrivedAt && !point.departedAt);
    return {
      ...clearDeliveryState(state),
      snapshot: { ...delivery, routeLine: [] },
      route: extractRoute(delivery),
      joinedAtMs: nowMs,
      recording: { ...EMPTY_RECORDING, distanceKm: delivery.distanceKm },
      // A new phone continues from the reports of the previous one.
      enteredPointIds: visitedPoints.map((point) => point.id),
      reportedLocationOffReason:
        delivery.problems.find((problem) => problem.kind === "location_off" && !problem.resolvedAt)
          ?.locationOffReason ?? null,
    };
  };
}

export function extractRoute({ routeVersion, routeLine }: Delivery): DeliveryState["route"] {
  const line = routeLine.map(([lon, lat]): Coordinate => [
    roundToDecimals(lon, ROUTE_DECIMAL_COUNT),
    roundToDecimals(lat, ROUTE_DECIMAL_COUNT),
  ]);
  return { version: routeVersion, line };
}

/** Skips `change` when another delivery, or none, has become the current one during a request. */
export function restrictToDelivery(deliveryId: string, change: StateChange): StateChange {
  return (state) => (state.snapshot?.id === deliveryId ? change(state) : {});
}
