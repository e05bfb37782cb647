import type { DeliveryHeader, DeliveryStatus } from "@/common/api";

/** What a driver or operator can set. Only the server sets CHECKLIST_DONE. */
const ALLOWED_TRANSITIONS: Record<DeliveryStatus, readonly DeliveryStatus[]> = {
  ASSIGNED: [],
  CHECKLIST_DONE: ["IN_TRANSIT"],
  IN_TRANSIT: ["STOPPED", "DELAYED", "PROBLEM", "BORDER_CROSSING", "UNLOADED"],
  STOPPED: ["IN_TRANSIT", "UNLOADED"],
  DELAYED: ["IN_TRANSIT", "UNLOADED"],
  PROBLEM: ["IN_TRANSIT", "UNLOADED"],
  BORDER_CROSSING: ["IN_TRANSIT", "UNLOADED"],
  UNLOADED: [],
};

export function getAllowedStatuses(current: DeliveryStatus): readonly DeliveryStatus[] {
  return ALLOWED_TRANSITIONS[current];
}

export function isBeforeStart(status: DeliveryStatus): boolean {
  return status === "ASSIGNED" || status === "CHECKLIST_DONE";
}

/** True from Start until UNLOADED, the period in which the phone is tracked. */
export function isEnRoute(status: DeliveryStatus): boolean {
  return !isBeforeStart(status) && status !== "UNLOADED";
}

export function hasEnded(delivery: Pick<DeliveryHeader, "status" | "cancelledAt">): boolean {
  return delivery.status === "UNLOADED" || delivery.cancelledAt !== null;
}
