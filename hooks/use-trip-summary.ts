import { skipToken, useQuery } from "@tanstack/react-query";

import { selectAssignedDeliveryId } from "@/lib/delivery/delivery-selectors";
import { selectQueueCounts } from "@/lib/tracking/tracking-health";
import { selectLocalTripSummary, type TripSummary } from "@/lib/trip/trip-summary";

import { useAppServices } from "./app-context";
import { useAppState } from "./use-app-state";

/** The server's track and distance once it has every fix, and the phone's own until then. */
export function useTripSummary(): TripSummary {
  const { reports } = useAppServices();
  const localSummary = useAppState(selectLocalTripSummary);
  const deliveryId = useAppState(selectAssignedDeliveryId);
  const canFetch = useAppState((state) => state.isOnline && selectQueueCounts(state).queuedFixCount === 0);
  const { data: serverSummary } = useQuery({
    queryKey: ["trip-summary", deliveryId],
    queryFn: deliveryId && canFetch ? () => reports.fetchTripSummary(deliveryId) : skipToken,
  });
  return serverSummary ?? localSummary;
}
