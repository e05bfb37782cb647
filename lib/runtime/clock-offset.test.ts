import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/constants/time";

import { findForwardJump, selectClockOffset } from "./clock-offset";

it("ignores an offset of up to 2 minutes", () => {
  expect(selectClockOffset(0, 2 * MINUTE_MS)).toBe(0);
});

it.each([3 * HOUR_MS, -121 * SECOND_MS])("adopts an offset of %d ms", (measuredOffsetMs) => {
  expect(selectClockOffset(0, measuredOffsetMs)).toBe(measuredOffsetMs);
});

it("keeps the offset while measurements vary around the limit", () => {
  expect(selectClockOffset(121 * SECOND_MS, 119 * SECOND_MS)).toBe(121 * SECOND_MS);
});

it("drops the offset once the phone's clock is right", () => {
  expect(selectClockOffset(3 * HOUR_MS, SECOND_MS)).toBe(0);
});

it("takes the latest gap of the clock's lead as its jump", () => {
  const timesMs = [0, 2 * HOUR_MS, 4 * HOUR_MS, 4 * HOUR_MS + MINUTE_MS];

  expect(findForwardJump(timesMs, HOUR_MS)).toEqual({ afterMs: 2 * HOUR_MS, shiftMs: HOUR_MS });
});

it("keeps the shift shorter than the gap when latency has inflated the lead", () => {
  expect(findForwardJump([0, HOUR_MS], HOUR_MS + 20 * SECOND_MS)?.shiftMs).toBeLessThan(HOUR_MS);
});

it("finds no jump in the timestamps of a clock that has drifted", () => {
  expect(findForwardJump([0, 30 * SECOND_MS, MINUTE_MS], 121 * SECOND_MS)).toBeNull();
});
