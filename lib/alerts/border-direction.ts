import { calculateDistanceM, type LatLon } from "@/lib/geo/geometry";

import type { GeofenceTransition } from "./evaluate-geofences";

/** Where the truck first entered each border's radius, by point ID. */
export type BorderEntries = Record<string, LatLon>;

/**
 * A round trip has one border point for both crossings, with the outbound countries. They are swapped for an entry
 * from the side opposite to the first one.
 */
export function orientBorderTransitions(
  transitions: GeofenceTransition[],
  previousEntries: BorderEntries,
): { transitions: GeofenceTransition[]; firstBorderEntries: BorderEntries } {
  const firstBorderEntries = { ...previousEntries };
  const orientedTransitions = transitions.map((transition) => {
    const { type, point, position } = transition;
    if (type !== "entry" || point.type !== "border") return transition;
    const firstEntry = (firstBorderEntries[point.id] ??= { lat: position.lat, lon: position.lon });
    if (!areOnOppositeSides(point, firstEntry, position)) return transition;
    return { ...transition, point: { ...point, fromCountry: point.toCountry, toCountry: point.fromCountry } };
  });
  return { transitions: orientedTransitions, firstBorderEntries };
}

/** By the law of cosines, true when the angle at `center` exceeds 90°. */
function areOnOppositeSides(center: LatLon, first: LatLon, second: LatLon): boolean {
  const rightAngleDistanceM = Math.hypot(
    calculateDistanceM(center, first),
    calculateDistanceM(center, second),
  );
  return calculateDistanceM(first, second) > rightAngleDistanceM;
}
