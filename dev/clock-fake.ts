import { type Clock, systemClock } from "@/lib/device/clock";
import type { Unsubscribe } from "@/lib/device/unsubscribe";
import { createEmitter } from "@/lib/runtime/emitter";

/** With `startTimeMs` it is frozen until it is advanced; without, it also runs in real time. */
export class FakeClock implements Clock {
  /** How far the phone's clock is ahead of the simulated true time. */
  skewMs = 0;
  private advancedMs = 0;
  private readonly advances = createEmitter();

  constructor(private readonly startTimeMs?: number) {}

  getTrueTimeMs(): number {
    return (this.startTimeMs ?? Date.now()) + this.advancedMs;
  }

  getNowMs(): number {
    return this.getTrueTimeMs() + this.skewMs;
  }

  /** Fires each interval once, however many of its periods have passed. */
  advanceTime(durationMs: number): void {
    this.advancedMs += durationMs;
    this.advances.emit();
  }

  startInterval(callback: () => void, intervalMs: number): Unsubscribe {
    const unsubscribe = this.advances.subscribe(callback);
    if (this.startTimeMs !== undefined) return unsubscribe;
    const stopRealInterval = systemClock.startInterval(callback, intervalMs);
    return () => {
      unsubscribe();
      stopRealInterval();
    };
  }

  startTimeout(callback: () => void, delayMs: number): Unsubscribe {
    if (this.startTimeMs === undefined) return systemClock.startTimeout(callback, delayMs);
    const dueAtMs = this.getTrueTimeMs() + delayMs;
    const unsubscribe = this.advances.subscribe(() => {
      if (this.getTrueTimeMs() < dueAtMs) return;
      unsubscribe();
      callback();
    });
    return unsubscribe;
  }
}
