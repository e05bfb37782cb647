import type { AssignmentEndReason, Delivery } from "@/common/api";
import { selectDelivery } from "@/lib/delivery/delivery-selectors";
import type { Rejection } from "@/lib/outbox/command";
import { selectUnsentClientIds } from "@/lib/outbox/outbox-selectors";

import { useAppState } from "./use-app-state";

/** The current delivery with the driver's pending actions applied. */
export function useDelivery(): Delivery | null {
  return useAppState(selectDelivery);
}

export function useUnsentClientIds(): ReadonlySet<string> {
  return useAppState(selectUnsentClientIds);
}

export function useAssignmentEndReason(): AssignmentEndReason | null {
  return useAppState((state) => state.assignmentEndReason);
}

export function useRejections(): Rejection[] {
  return useAppState((state) => state.rejections);
}
