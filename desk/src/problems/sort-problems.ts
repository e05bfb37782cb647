import type { Problem } from "@/common/api";
import { PROBLEM_APPEARANCE } from "@/common/presentation/appearance";

/** A danger precedes a warning; within a tone, an unacknowledged problem comes first. */
export function sortProblemsByUrgency(problems: Problem[]): Problem[] {
  return problems.toSorted((first, second) => rankProblem(second) - rankProblem(first));
}

function rankProblem({ kind, acknowledgedAt }: Problem): number {
  return (PROBLEM_APPEARANCE[kind].tone === "danger" ? 2 : 0) + (acknowledgedAt ? 0 : 1);
}
