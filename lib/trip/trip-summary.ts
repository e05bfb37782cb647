import type { Coordinate, TrackSegment } from "@/common/api";
import { selectDelivery } from "@/lib/delivery/delivery-selectors";
import { createSelector } from "@/lib/state/create-selector";

export interface TripSummary {
  track: TrackSegment[];
  distanceKm: number;
}

/** What the phone itself recorded, shown until the server has all of the trip. */
export const selectLocalTripSummary = createSelector(
  [selectDelivery, (state) => state.recording],
  (delivery, { outline, lastFix, distanceKm }): TripSummary => {
    if (!delivery?.startedAt || !lastFix) return { track: [], distanceKm: delivery?.distanceKm ?? 0 };
    const coordinates: Coordinate[] = [...outline.coordinates, [lastFix.lon, lastFix.lat]];
    return {
      track: [{ coordinates, isGap: false, startedAt: delivery.startedAt, endedAt: lastFix.at }],
      distanceKm: Math.max(distanceKm, delivery.distanceKm),
    };
  },
);
