import type { ReactElement } from "react";
import { MdCheck } from "react-icons/md";

import { acknowledgeProblem, type Problem } from "@/common/api";
import { PROBLEM_APPEARANCE } from "@/common/presentation/appearance";
import { formatProblemTitle } from "@/common/presentation/describe-problem";
import { client } from "@/desk/src/api/session";
import { refetchDelivery, useAction } from "@/desk/src/api/use-action";
import { useNow } from "@/desk/src/live/use-now";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { Button } from "@/desk/src/ui/button";
import { IconTile } from "@/desk/src/ui/icon-tile";
import { SHARED_ICONS } from "@/desk/src/ui/shared-icons";

import { describeCause } from "./describe-cause";

export function ProblemSummary({ problem }: { problem: Problem }): ReactElement {
  const localization = useLocalization();
  const nowMs = useNow();
  const { icon, tone } = PROBLEM_APPEARANCE[problem.kind];
  return (
    <div className="flex min-w-0 grow items-center gap-3">
      <IconTile icon={SHARED_ICONS[icon]} tone={problem.resolvedAt ? "textSecondary" : tone} />
      <div className="min-w-0 break-words">
        <p className="font-semibold">{formatProblemTitle(localization.format, problem, nowMs)}</p>
        <p className="text-[13px] text-textSecondary">{describeCause(localization, problem)}</p>
      </div>
    </div>
  );
}

/** The Acknowledge button of an open problem, or who acknowledged it. */
export function Acknowledgement({ problem }: { problem: Problem }): ReactElement | null {
  const { t, format } = useLocalization();
  const acknowledgement = useAction(async () => {
    await acknowledgeProblem({ client, path: { id: problem.id } });
    await refetchDelivery(problem.deliveryId);
  });
  if (problem.acknowledgedAt) {
    return (
      <p className="min-w-0 max-w-full text-balance break-words text-right text-[13px] text-textSecondary">
        <MdCheck size={16} className="mr-1 inline text-success" aria-hidden />

        {t("problems.acknowledgedBy", { name: problem.acknowledgedByName ?? format.t("role.operator") })}
      </p>
    );
  }
  if (problem.resolvedAt) return null;
  return (
    <Button size="small" isPending={acknowledgement.isPending} onClick={() => acknowledgement.mutate()}>
      {t("problems.acknowledge")}
    </Button>
  );
}
