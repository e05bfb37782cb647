import type { Unsubscribe } from "./unsubscribe";

export interface Clock {
  /** The phone's own time, which can be wrong. */
  getNowMs(): number;
  startInterval(callback: () => void, intervalMs: number): Unsubscribe;
  startTimeout(callback: () => void, delayMs: number): Unsubscribe;
}

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  startInterval(callback, intervalMs) {
    const timer = setInterval(callback, intervalMs);
    return () => clearInterval(timer);
  },
  startTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
