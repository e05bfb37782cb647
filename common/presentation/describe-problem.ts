import type { Problem } from "@/common/api";
import type { FormatContext } from "@/common/format/format-context";
import { formatElapsedTime } from "@/common/format/times";

/** "Signal lost for 18 min": the time so far, or the whole duration once resolved. */
export function formatProblemTitle(
  context: FormatContext,
  problem: Pick<Problem, "kind" | "startedAt" | "resolvedAt">,
  nowMs: number,
): string {
  return context.t("problem.withDuration", {
    problem: context.t(`problem.kind.${problem.kind}`),
    duration: formatElapsedTime(context, problem.startedAt, problem.resolvedAt ?? nowMs),
  });
}
