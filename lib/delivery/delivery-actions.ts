import * as api from "@/common/api";
import { ConnectionError, hasErrorCode } from "@/common/api/api-error";
import { isValidDeliveryCode, normalizeDeliveryCode } from "@/common/delivery/delivery-code";
import { getAllowedStatuses } from "@/common/delivery/status";
import { SNAPSHOT_TIMEOUT_MS } from "@/constants/sync";
import { MINUTE_MS } from "@/constants/time";
import type { Picture } from "@/lib/device/photos";
import { selectHasUnsentEnding } from "@/lib/outbox/outbox-selectors";
import type { SubmitCommand } from "@/lib/outbox/submit-command";
import { createLocalError } from "@/lib/runtime/local-error";
import type { Runtime } from "@/lib/runtime/runtime";
import type { SyncScheduler } from "@/lib/sync/sync-scheduler";

import { requireActiveDelivery, selectHasActiveDelivery, selectIsTracking } from "./delivery-selectors";
import { clearDeliveryState, openDelivery } from "./delivery-state";

interface ChecklistItemChange {
  itemId: string;
  done: boolean;
  picture?: Picture | null;
}

export interface StatusChangeRequest {
  to: api.DeliveryStatus;
  note?: string | null;
  picture?: Picture | null;
  /** Only for STOPPED, like `stopDurationMinutes`. */
  stopReason?: api.StopReason | null;
  stopDurationMinutes?: number | null;
}

export interface DeliveryActions {
  /** The only action that needs a connection. */
  joinDelivery(code: string): Promise<void>;
  leaveDelivery(): Promise<void>;
  setChecklistItem(change: ChecklistItemChange): Promise<void>;
  startDelivery(): Promise<void>;
  changeStatus(request: StatusChangeRequest): Promise<void>;
  setPointDone(pointId: string, isDone: boolean): Promise<void>;
  /** Clears an ended delivery. Its unsent data stays queued. */
  closeDelivery(): Promise<void>;
}

export function createDeliveryActions(
  runtime: Runtime,
  scheduler: SyncScheduler,
  submitCommand: SubmitCommand,
): DeliveryActions {
  const { store } = runtime;
  return {
    joinDelivery: (code) => joinDelivery(runtime, scheduler, code),
    async leaveDelivery() {
      const state = store.getState();
      if (selectIsTracking(state)) {
        throw createLocalError("delivery_started", `delivery ${state.snapshot?.id} has started`);
      }
      await submitCommand({ kind: "leave" });
      await store.applyChange(clearDeliveryState);
    },
    async setChecklistItem({ itemId, done, picture }) {
      const item = requireActiveDelivery(store.getState()).checklist.find(({ id }) => id === itemId);
      if (done && item?.requiresPhoto && !picture) {
        throw createLocalError("photo_required", `checklist item ${itemId} requires a photo`);
      }
      await submitCommand({ kind: "checklist", itemId, done }, picture);
    },
    startDelivery: () => changeStatus(runtime, submitCommand, { to: "IN_TRANSIT" }),
    changeStatus: (request) => changeStatus(runtime, submitCommand, request),
    async setPointDone(pointId, isDone) {
      const point = requireActiveDelivery(store.getState()).points.find(({ id }) => id === pointId);
      // A geofence entry leaves a done point unchanged, so `arrivedAt` can be missing.
      const hasArrived = Boolean(point?.arrivedAt) || store.getState().enteredPointIds.includes(pointId);
      const openState = hasArrived ? "arrived" : "pending";
      await submitCommand({ kind: "pointState", pointId, state: isDone ? "done" : openState });
    },
    closeDelivery: () =>
      store.commitChange((state) => (selectHasActiveDelivery(state) ? {} : clearDeliveryState(state))),
  };
}

async function joinDelivery(runtime: Runtime, scheduler: SyncScheduler, code: string): Promise<void> {
  const { store, session } = runtime;
  if (!isValidDeliveryCode(code)) throw createLocalError("code_invalid", `code "${code}" is malformed`, 400);
  // The server allows one active delivery, so the previous one's ending has to arrive first.
  if (selectHasUnsentEnding(store.getState())) await scheduler.forceJobs(["outbox"]);
  if (selectHasUnsentEnding(store.getState())) {
    throw new ConnectionError("join delivery: the previous delivery's ending is still queued");
  }
  try {
    const { client } = session.getConnection();
    const body = { code: normalizeDeliveryCode(code) };
    const { data } = await api.joinDelivery({ client, body, timeout: SNAPSHOT_TIMEOUT_MS });
    await store.commitChange(openDelivery(data, runtime.clock.getNowMs()));
  } catch (error) {
    if (hasErrorCode(error, "active_delivery_exists")) void scheduler.forceJobs(["resume"]);
    throw error;
  }
  void scheduler.runDueJobs();
}

async function changeStatus(
  runtime: Runtime,
  submitCommand: SubmitCommand,
  { to, note, picture, stopReason, stopDurationMinutes }: StatusChangeRequest,
): Promise<void> {
  const { status } = requireActiveDelivery(runtime.store.getState());
  if (to !== status && !getAllowedStatuses(status).includes(to)) {
    const code = status === "ASSIGNED" ? "checklist_incomplete" : "status_conflict";
    throw createLocalError(code, `status ${status} cannot change to ${to}`);
  }
  const isStop = to === "STOPPED";
  const stopUntil =
    isStop && stopDurationMinutes
      ? new Date(runtime.clock.getNowMs() + stopDurationMinutes * MINUTE_MS).toISOString()
      : null;
  await submitCommand(
    { kind: "status", to, note: note?.trim() || null, stopReason: (isStop && stopReason) || null, stopUntil },
    picture,
  );
}
