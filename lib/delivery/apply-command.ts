import type { ChecklistItem, Delivery, Point, StatusChange } from "@/common/api";
import { getAllowedStatuses, isBeforeStart } from "@/common/delivery/status";
import type { CommandOfKind } from "@/lib/outbox/command";

type PointCommand = CommandOfKind<"pointState" | "pointArrival" | "pointDeparture">;

/** Predicts the server's result for a pending command. The delivery may already include that result. */
export function applyCommand(
  delivery: Delivery,
  command: CommandOfKind<"checklist" | "status"> | PointCommand,
): Delivery {
  if (command.kind === "checklist") return applyChecklistCommand(delivery, command);
  if (command.kind === "status") return applyStatusCommand(delivery, command);
  const points = delivery.points.map((point) =>
    point.id === command.pointId ? applyPointCommand(point, command) : point,
  );
  return { ...delivery, points };
}

function applyChecklistCommand(delivery: Delivery, command: CommandOfKind<"checklist">): Delivery {
  if (!isBeforeStart(delivery.status)) return delivery;
  const checklist = delivery.checklist.map((item): ChecklistItem => {
    if (item.id !== command.itemId) return item;
    if (!command.done) return { ...item, done: false, doneAt: null, photoUrl: null };
    return {
      ...item,
      done: true,
      doneAt: command.occurredAt,
      photoUrl: command.photo?.fileName ?? item.photoUrl,
    };
  });
  return {
    ...delivery,
    checklist,
    status: checklist.every((item) => item.done) ? "CHECKLIST_DONE" : "ASSIGNED",
  };
}

function applyStatusCommand(delivery: Delivery, command: CommandOfKind<"status">): Delivery {
  const { to, occurredAt, stopReason, stopUntil } = command;
  if (delivery.statusChanges.some((change) => change.clientId === command.clientId)) return delivery;
  if (to === delivery.status) return { ...delivery, stopReason, stopUntil };

  // The server waives checklist items that were added after a queued Start.
  const isStart = isBeforeStart(delivery.status) && to === "IN_TRANSIT";
  if (!isStart && !getAllowedStatuses(delivery.status).includes(to)) return delivery;
  return {
    ...delivery,
    status: to,
    statusSince: occurredAt,
    stopReason,
    stopUntil,
    startedAt: delivery.startedAt ?? occurredAt,
    endedAt: to === "UNLOADED" ? occurredAt : null,
    statusChanges: [...delivery.statusChanges, predictStatusChange(delivery, command)],
  };
}

function predictStatusChange(delivery: Delivery, command: CommandOfKind<"status">): StatusChange {
  const { clientId, deliveryId, to, note, stopReason, stopUntil, occurredAt } = command;
  return {
    id: clientId,
    clientId,
    deliveryId,
    from: delivery.status,
    to,
    by: "driver",
    actorName: delivery.driver?.displayName ?? null,
    outcome: "applied",
    note,
    photoUrl: command.photo?.fileName ?? null,
    stopReason,
    stopUntil,
    at: occurredAt,
    occurredAt,
  };
}

function applyPointCommand(point: Point, command: PointCommand): Point {
  const { occurredAt } = command;
  if (command.kind === "pointArrival") {
    return point.state === "pending" ? { ...point, state: "arrived", arrivedAt: occurredAt } : point;
  }
  if (command.kind === "pointDeparture")
    return point.arrivedAt ? { ...point, departedAt: occurredAt } : point;
  switch (command.state) {
    case "pending":
      return { ...point, state: "pending", arrivedAt: null, departedAt: null, doneAt: null };
    case "arrived":
      return { ...point, state: "arrived", arrivedAt: point.arrivedAt ?? occurredAt, doneAt: null };
    case "done":
      return { ...point, state: "done", doneAt: point.doneAt ?? occurredAt };
  }
}
