import { MINUTE_MS } from "@/constants/time";
import { NOW_MS, ORIGIN } from "@/tests/fixtures/api-fixtures";

import { generateParking } from "./generate-trace";
import { shiftTrace } from "./read-trace";

const TEN_MINUTE_TRACE = generateParking({ position: ORIGIN, startTimeMs: 0, durationMs: 10 * MINUTE_MS });

it("shifts a trace to end now", () => {
  expect(shiftTrace(TEN_MINUTE_TRACE, NOW_MS).at(-1)?.timestampMs).toBe(NOW_MS);
});

it("shifts a live trace to end when its replay does", () => {
  expect(shiftTrace(TEN_MINUTE_TRACE, NOW_MS, 5).at(-1)?.timestampMs).toBe(NOW_MS + 2 * MINUTE_MS);
});
