import type { Delivery, DeliveryEvent, Point } from "@/common/api";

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
    problems: event.problem ? upsertById(delivery.problems, [event.problem]) : delivery.problems,
    statusChanges: event.statusChange
      ? upsertById(delivery.statusChanges, [event.statusChange])
      : delivery.statusChanges,
  };
}

function mergePoints(points: Point[], event: DeliveryEvent): Point[] {
  const removedIds = new Set(event.removedPointIds);
  return upsertById(points, event.points ?? [])
    .filter((point) => !removedIds.has(point.id))
    .sort((first, second) => first.sortIndex - second.sortIndex);
}

/** A replaced item keeps its index; a new one is appended. */
function upsertById<Item extends { id: string }>(items: Item[], changedItems: Item[]): Item[] {
  return [...new Map([...items, ...changedItems].map((item) => [item.id, item])).values()];
}
