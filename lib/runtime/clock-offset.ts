import { MINUTE_MS } from "@/constants/time";
import { MAX_UNCORRECTED_CLOCK_OFFSET_MS } from "@/constants/tracking";

/** Timestamps later than `afterMs` are `shiftMs` ahead of the true time. */
export interface ClockJump {
  afterMs: number;
  shiftMs: number;
}

/** A measured offset includes the latency of its response. */
const OFFSET_TOLERANCE_MS = MINUTE_MS;

/** Keeps `currentOffsetMs` while the measurement is near it, because each change resets the fix filter. */
export function selectClockOffset(currentOffsetMs: number, measuredOffsetMs: number): number {
  const hasChanged = Math.abs(measuredOffsetMs - currentOffsetMs) > MAX_UNCORRECTED_CLOCK_OFFSET_MS;
  if (!hasChanged) return currentOffsetMs;
  return Math.abs(measuredOffsetMs) > MAX_UNCORRECTED_CLOCK_OFFSET_MS ? measuredOffsetMs : 0;
}

/** Android can date a location by satellite time instead of the phone's clock; that timestamp needs no offset. */
export function selectLocationOffset(timestampMs: number, phoneNowMs: number, clockOffsetMs: number): number {
  const ageMs = phoneNowMs - timestampMs;
  const isSatelliteTime = Math.abs(ageMs + clockOffsetMs) < Math.abs(ageMs);
  return isSatelliteTime ? 0 : clockOffsetMs;
}

/**
 * Setting the clock forward by `leadMs` leaves a gap of that length in `timesMs`; the latest such gap is taken as
 * the jump. The shift is shorter than the gap, so correcting it keeps the order of the timestamps.
 */
export function findForwardJump(timesMs: number[], leadMs: number): ClockJump | null {
  if (leadMs <= OFFSET_TOLERANCE_MS) return null;
  let laterMs = -Infinity;
  for (const timeMs of [...timesMs].sort((first, second) => second - first)) {
    const gapMs = laterMs - timeMs;
    if (gapMs >= leadMs - OFFSET_TOLERANCE_MS)
      return { afterMs: timeMs, shiftMs: Math.min(leadMs, gapMs - 1) };
    laterMs = timeMs;
  }
  return null;
}
