import { MAX_UNCORRECTED_CLOCK_OFFSET_MS } from "@/constants/tracking";

/** Keeps `currentOffsetMs` while the measurement is near it, because each change resets the fix filter. */
export function selectClockOffset(currentOffsetMs: number, measuredOffsetMs: number): number {
  const hasChanged = Math.abs(measuredOffsetMs - currentOffsetMs) > MAX_UNCORRECTED_CLOCK_OFFSET_MS;
  if (!hasChanged) return currentOffsetMs;
  return Math.abs(measuredOffsetMs) > MAX_UNCORRECTED_CLOCK_OFFSET_MS ? measuredOffsetMs : 0;
}
