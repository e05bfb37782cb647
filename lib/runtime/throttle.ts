import type { Clock } from "@/lib/device/clock";

/** Skips the calls within `intervalMs` of the last run. It uses no timer, because Android pauses them between tasks. */
export function throttleOperation(
  clock: Clock,
  intervalMs: number,
  operation: () => Promise<void>,
): () => Promise<void> {
  let lastRunAtMs = -Infinity;
  return async () => {
    // The difference is negative after the clock was set back.
    if (Math.abs(clock.getNowMs() - lastRunAtMs) < intervalMs) return;
    lastRunAtMs = clock.getNowMs();
    await operation();
  };
}
