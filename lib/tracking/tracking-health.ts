import { HEALTH_CRITICAL_AGE_MS, HEALTH_WARNING_AGE_MS, NO_GPS_AGE_MS } from "@/constants/tracking";
import { selectDelivery } from "@/lib/delivery/delivery-selectors";
import { selectUnsentCommands } from "@/lib/outbox/outbox-selectors";
import type { AppState } from "@/lib/state/app-state";
import { createSelector } from "@/lib/state/create-selector";
import { hasJobFailed } from "@/lib/sync/sync-job";

import { findLocationOffReason } from "./location-access";

interface QueueCounts {
  /** Fixes and commands. */
  queuedCount: number;
  queuedFixCount: number;
  queuedCommandCount: number;
  /** Each belongs to one of the queued commands. */
  queuedPhotoCount: number;
}

export interface TrackingHealth extends QueueCounts {
  level: "ok" | "warning" | "critical";
  /** Why positions are not reaching the dispatcher. */
  cause: "location_off" | "no_gps" | "no_connection" | null;
  /** When a position last reached the server. A batch with only the battery state does not count. */
  lastSentAtMs: number | null;
  nowMs: number;
}

export const selectQueueCounts = createSelector(
  [selectUnsentCommands, ({ queuedFixCounts, user }) => (user && queuedFixCounts[user.id]) ?? 0],
  (unsentCommands, queuedFixCount): QueueCounts => {
    const commands = unsentCommands.filter((command) => command.kind !== "readMark");
    return {
      queuedCount: queuedFixCount + commands.length,
      queuedFixCount,
      queuedCommandCount: commands.length,
      queuedPhotoCount: commands.filter((command) => command.photo).length,
    };
  },
);

export function selectTrackingHealth(state: AppState): TrackingHealth {
  const { nowMs, lastFixSentAtMs } = state;
  return {
    ...selectQueueCounts(state),
    level: classifyAge(nowMs - (lastFixSentAtMs ?? selectTrackingStartMs(state))),
    cause: selectCause(state),
    lastSentAtMs: lastFixSentAtMs,
    nowMs,
  };
}

function classifyAge(ageMs: number): TrackingHealth["level"] {
  if (ageMs >= HEALTH_CRITICAL_AGE_MS) return "critical";
  return ageMs >= HEALTH_WARNING_AGE_MS ? "warning" : "ok";
}

function selectCause(state: AppState): TrackingHealth["cause"] {
  if (findLocationOffReason(state.grants)) return "location_off";
  const { lastFix } = state.recording;
  const lastFixAtMs = lastFix ? Date.parse(lastFix.at) : selectTrackingStartMs(state);
  if (state.nowMs - lastFixAtMs >= NO_GPS_AGE_MS) return "no_gps";
  return !state.isOnline || hasJobFailed(state, "fixes") ? "no_connection" : null;
}

/** A relief driver joins long after Start. */
function selectTrackingStartMs(state: AppState): number {
  const startedAt = selectDelivery(state)?.startedAt;
  return startedAt ? Math.max(Date.parse(startedAt), state.joinedAtMs) : state.nowMs;
}
