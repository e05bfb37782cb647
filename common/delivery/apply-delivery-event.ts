import type { Delivery, DeliveryEvent, Point } from "@/common/api";

import { upsertItems } from "./upsert-items";

/**
 * Returns the delivery after `event`, or the same object when its snapshot already includes the event.
 * Messages and alerts are not part of a Delivery, so their events only move the cursor.
 */
export function applyDeliveryEvent(delivery: Delivery, event: DeliveryEvent): Delivery {
  if (event.sequence <= delivery.eventCursor) return delivery;
  return {
    ...delivery,
    ...event.delivery,
    eventCursor: event.sequence,
    checklist: event.checklist ?? delivery.checklist,
    points: event.event === "point:changed" ? mergePoints(delivery.points, event) : delivery.points,
    problems: event.problem ? upsertItems(delivery.problems, [event.problem], "id") : delivery.problems,
    statusChanges: event.statusChange
      ? upsertItems(delivery.statusChanges, [event.statusChange], "id")
      : delivery.statusChanges,
  };
}

function mergePoints(points: Point[], event: DeliveryEvent): Point[] {
  const removedIds = new Set(event.removedPointIds);
  return upsertItems(points, event.points ?? [], "id")
    .filter((point) => !removedIds.has(point.id))
    .sort((first, second) => first.sortIndex - second.sortIndex);
}
