import { differenceInMinutes } from "date-fns/differenceInMinutes";

import type { Problem } from "@/common/api";
import type { FormatContext } from "@/common/format/format-context";
import { formatDuration } from "@/common/format/times";

/** "Signal lost for 18 min": the time so far, or the whole duration once resolved. */
export function formatProblemTitle(
  context: FormatContext,
  problem: Pick<Problem, "kind" | "startedAt" | "resolvedAt">,
  nowMs: number,
): string {
  const name = context.t(`problem.kind.${problem.kind}`);
  const durationMinutes = differenceInMinutes(problem.resolvedAt ?? nowMs, problem.startedAt);
  if (durationMinutes < 1) return name;
  return context.t("problem.withDuration", {
    problem: name,
    duration: formatDuration(context, durationMinutes),
  });
}
