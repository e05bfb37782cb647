import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/constants/time";

import { selectClockOffset } from "./clock-offset";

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
