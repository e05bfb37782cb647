import type { Clock } from "@/lib/device/clock";

/** Waits until `operation` settles or `budgetMs` has passed. The operation is not cancelled. */
export function waitWithinBudget(clock: Clock, operation: Promise<void>, budgetMs: number): Promise<void> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.startTimeout(resolve, budgetMs);
    void operation.then(resolve, reject).finally(cancelTimeout);
  });
}
