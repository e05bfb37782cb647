import type { Clock } from "@/lib/device/clock";

/** Waits until `operation` settles or `timeoutMs` has passed. The operation is not cancelled. */
export function waitWithTimeout(clock: Clock, operation: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.startTimeout(resolve, timeoutMs);
    void operation.then(resolve, reject).finally(cancelTimeout);
  });
}
