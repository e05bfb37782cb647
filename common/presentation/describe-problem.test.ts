import { createTestFormatContext } from "@/tests/support/format-context";

import { formatProblemTitle } from "./describe-problem";

const context = createTestFormatContext();
const NOW_MS = Date.parse("2027-01-09T12:00:00Z");

it("gives a resolved problem its whole duration", () => {
  const problem = {
    kind: "signal_lost",
    startedAt: "2027-01-09T10:00:00Z",
    resolvedAt: "2027-01-09T10:18:00Z",
  } as const;

  expect(formatProblemTitle(context, problem, NOW_MS)).toBe("Signal lost for 18 min");
});

it("omits the duration in a problem's first minute", () => {
  const problem = { kind: "low_battery", startedAt: "2027-01-09T11:59:30Z", resolvedAt: null } as const;

  expect(formatProblemTitle(context, problem, NOW_MS)).toBe("Low battery");
});
