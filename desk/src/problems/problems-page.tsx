import type { ReactElement } from "react";
import { MdCheckCircle } from "react-icons/md";
import { Link, useSearchParams } from "react-router";

import type { FleetProblem } from "@/common/api";
import { joinDetails } from "@/common/format/join-details";
import { formatDateTime } from "@/common/format/times";
import { useFleetCounts, useProblemList } from "@/desk/src/api/fleet-queries";
import { Page } from "@/desk/src/app/page";
import { useNow } from "@/desk/src/live/use-now";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { CallLink } from "@/desk/src/ui/call-link";
import { FilterChip } from "@/desk/src/ui/chips";
import { EmptyState } from "@/desk/src/ui/empty-state";
import { PagedListCard } from "@/desk/src/ui/paged-list-card";

import { Acknowledgement, ProblemSummary } from "./problem-summary";

export function ProblemsPage(): ReactElement {
  const { t } = useLocalization();
  const [searchParams, setSearchParams] = useSearchParams();
  const state = searchParams.get("state") === "resolved" ? "resolved" : "open";
  const problemsQuery = useProblemList(state);
  const { data: counts } = useFleetCounts();
  return (
    <Page title={t("navigation.problems")} description={t("problems.description")}>
      <div className="flex gap-1.5">
        <FilterChip
          isSelected={state === "open"}
          count={counts?.openProblems}
          onClick={() => setSearchParams({})}
        >
          {t("problems.open")}
        </FilterChip>
        <FilterChip isSelected={state === "resolved"} onClick={() => setSearchParams({ state: "resolved" })}>
          {t("problems.resolved")}
        </FilterChip>
      </div>
      <PagedListCard
        query={problemsQuery}
        empty={
          <EmptyState
            icon={MdCheckCircle}
            tone="success"
            title={t(`problems.emptyTitle.${state}`)}
            description={t(`problems.emptyDescription.${state}`)}
          />
        }
        renderItem={(item) => <ProblemRow key={item.problem.id} {...item} />}
      />
    </Page>
  );
}

function ProblemRow({
  problem,
  deliveryTitle,
  deliveryCode,
  vehiclePlate,
  driver,
}: FleetProblem): ReactElement {
  const { t, format } = useLocalization();
  const time = formatDateTime(format, problem.resolvedAt ?? problem.startedAt, useNow());
  return (
    <li className="grid grid-cols-[5fr_4fr_3fr] items-center gap-4 px-4 py-3">
      <ProblemSummary problem={problem} />
      <div className="flex min-w-0 flex-col items-start">
        <Link
          to={`/deliveries/${problem.deliveryId}`}
          className="max-w-full truncate rounded font-semibold underline decoration-mapBorder underline-offset-4 hover:text-brandText"
        >
          {deliveryTitle}
        </Link>
        <p className="max-w-full truncate text-[13px] text-textSecondary">
          {joinDetails(vehiclePlate ?? deliveryCode, driver?.displayName)}
        </p>
        {!problem.resolvedAt && <CallLink contact={driver} />}
      </div>
      <div className="flex min-w-0 flex-wrap items-center justify-end gap-x-4 gap-y-1">
        <p className="text-[13px] text-textSecondary">
          {problem.resolvedAt ? t("problems.resolvedAt", { time }) : t("problems.since", { time })}
        </p>
        <Acknowledgement problem={problem} />
      </div>
    </li>
  );
}
