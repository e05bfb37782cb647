import type { Delivery, DeliveryEvent } from "@/common/api";

import { applyDeliveryEvent } from "./apply-delivery-event";

const DELIVERY = {
  status: "IN_TRANSIT",
  eventCursor: 5,
  statusChanges: [{ id: "start" }],
  problems: [{ id: "problem", resolvedAt: null }],
  points: [
    { id: "depot", sortIndex: 0 },
    { id: "city", sortIndex: 1 },
    { id: "port", sortIndex: 2 },
  ],
} as Delivery;

function applyEvent(event: object) {
  return applyDeliveryEvent(DELIVERY, { sequence: 6, ...event } as DeliveryEvent);
}

it("ignores an event that the snapshot already includes", () => {
  expect(applyEvent({ sequence: 5, event: "status:changed", delivery: { status: "DELAYED" } })).toBe(
    DELIVERY,
  );
});

it("applies a status change and appends it to the history", () => {
  const delivery = applyEvent({
    event: "status:changed",
    delivery: { status: "DELAYED" },
    statusChange: { id: "delay" },
  });

  expect(delivery).toMatchObject({
    status: "DELAYED",
    eventCursor: 6,
    statusChanges: [{ id: "start" }, { id: "delay" }],
  });
});

it("removes and reorders points", () => {
  const delivery = applyEvent({
    event: "point:changed",
    points: [{ id: "depot", sortIndex: 3 }],
    removedPointIds: ["city"],
  });

  expect(delivery.points.map((point) => point.id)).toEqual(["port", "depot"]);
});

it("replaces a known problem", () => {
  const problem = { id: "problem", resolvedAt: "2027-01-09T12:00:00Z" };

  expect(applyEvent({ event: "problem:changed", problem }).problems).toEqual([problem]);
});
