import { useTranslation } from "react-i18next";

import type { Problem } from "@/common/api";
import { type AlertDescription, describeAlert } from "@/common/presentation/describe-alert";
import { formatProblemTitle } from "@/common/presentation/describe-problem";
import { useDelivery } from "@/hooks/use-delivery";
import { useFormatContext } from "@/hooks/use-settings";
import type { DriverAlert } from "@/lib/alerts/alert-selectors";

export function useAlertProblem({ params }: DriverAlert): Problem | undefined {
  return useDelivery()?.problems.find(({ id }) => id === params.problemId);
}

/** Once a problem is resolved, its alert gives the duration instead of advice that no longer applies. */
export function useAlertDescription(alert: DriverAlert): AlertDescription {
  const { t } = useTranslation("app");
  const format = useFormatContext();
  const problem = useAlertProblem(alert);
  const description = describeAlert(format, alert);
  if (!problem?.resolvedAt) return description;
  return {
    ...description,
    tone: "textSecondary",
    title: formatProblemTitle(format, problem, Date.parse(problem.resolvedAt)),
    detail: t("alerts.resolved"),
    advice: null,
  };
}
