import type { Clock } from "@/lib/device/clock";

interface StallTimer {
  signal: AbortSignal;
  restartTimer(): void;
  stopTimer(): void;
}

/** Aborts `signal` when `timeoutMs` passes without a restart. */
export function startStallTimer(clock: Clock, timeoutMs: number): StallTimer {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let cancelTimeout = clock.startTimeout(abortRequest, timeoutMs);
  return {
    signal: controller.signal,
    restartTimer() {
      cancelTimeout();
      cancelTimeout = clock.startTimeout(abortRequest, timeoutMs);
    },
    stopTimer: () => cancelTimeout(),
  };
}
