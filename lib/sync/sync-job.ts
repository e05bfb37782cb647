import { MAX_RETRY_DELAY_MS, RETRY_DELAYS_MS } from "@/constants/sync";
import type { AccountConnection } from "@/lib/auth/session";
import type { AppState } from "@/lib/state/app-state";

export const SYNC_JOB_NAMES = [
  "outbox",
  "fixes",
  "updates",
  "weather",
  "arrival",
  "route",
  "history",
  "resume",
  "language",
] as const;

export type SyncJobName = (typeof SYNC_JOB_NAMES)[number];

/** Persisted, because a background task can start in a new process and has no timers. */
export interface SyncAttempt {
  /** On the phone's clock: the start of a successful attempt, or the end of a failed one. */
  atMs: number;
  /** Consecutive failures. */
  failureCount: number;
}

export interface SyncContext extends AccountConnection {
  /** Call after each item sent, so that a later failure starts again at the shortest backoff delay. */
  reportProgress(): void;
}

export interface SyncJob {
  hasWork(state: AppState): boolean;
  /** The time from the last attempt until the next one is due. */
  getDelayMs(state: AppState, failureCount: number): number;
  /** Rejects when the work has to be retried. */
  run(context: SyncContext): Promise<void>;
}

/** 0 without a failure. */
export function getBackoffDelayMs(failureCount: number): number {
  return failureCount === 0 ? 0 : (RETRY_DELAYS_MS[failureCount - 1] ?? MAX_RETRY_DELAY_MS);
}

export function hasJobFailed(state: AppState, name: SyncJobName): boolean {
  return (state.syncAttempts[name]?.failureCount ?? 0) > 0;
}
