import type { AlertParams } from "@/common/api";
import { calculateDistanceM, roundToDecimals } from "@/lib/geo/geometry";
import type { CommandPayload } from "@/lib/outbox/command";

import type { GeofenceTransition } from "./evaluate-geofences";

export function createTransitionPayloads({ type, point, position }: GeofenceTransition): CommandPayload[] {
  if (type === "exit") return [{ kind: "pointDeparture", pointId: point.id }];
  const params: AlertParams = {
    pointId: point.id,
    pointName: point.name,
    distanceKm: roundToDecimals(calculateDistanceM(position, point) / 1_000, 2),
    note: point.note ?? undefined,
    fromCountry: point.fromCountry ?? undefined,
    toCountry: point.toCountry ?? undefined,
  };
  return [
    { kind: "pointArrival", pointId: point.id },
    { kind: "alert", type: point.type, params },
  ];
}
