import type { ReactElement } from "react";

import type { Delivery, Problem } from "@/common/api";
import { hasEnded } from "@/common/delivery/status";
import { formatDateTime } from "@/common/format/times";
import { PROBLEM_APPEARANCE } from "@/common/presentation/appearance";
import { TONE_CLASSES } from "@/common/presentation/tones";
import { useAlerts, useMessages } from "@/desk/src/api/delivery-queries";
import { useNow } from "@/desk/src/live/use-now";
import { PhotoThumbnail } from "@/desk/src/photos/photo-thumbnail";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { Acknowledgement, ProblemSummary } from "@/desk/src/problems/problem-summary";
import { sortProblemsByUrgency } from "@/desk/src/problems/sort-problems";
import { CopyButton } from "@/desk/src/ui/copy-button";
import { LoadMoreButton } from "@/desk/src/ui/load-more-button";
import { QueryContent } from "@/desk/src/ui/query-content";
import { StepItem, StepNote } from "@/desk/src/ui/step-item";

import { buildTimeline } from "./build-timeline";

export function TimelineTab({ delivery }: { delivery: Delivery }): ReactElement {
  const { t, format } = useLocalization();
  const nowMs = useNow();
  const alertsQuery = useAlerts(delivery.id);
  const messagesQuery = useMessages(delivery.id);
  const messages = messagesQuery.data ?? [];
  return (
    <>
      {!delivery.driver && !hasEnded(delivery) && <AwaitingDriverCard code={delivery.code} />}
      {sortProblemsByUrgency(delivery.problems.filter((problem) => !problem.resolvedAt)).map((problem) => (
        <OpenProblemCard key={problem.id} problem={problem} />
      ))}
      <QueryContent query={alertsQuery}>
        {(alerts) => (
          <ol className="px-4 pt-4">
            {buildTimeline({ t, format, nowMs }, { delivery, alerts, messages }).map(
              ({ key, at, note, photoUrl, ...entry }) => (
                <StepItem
                  key={key}
                  trailing={<time dateTime={at}>{formatDateTime(format, at, nowMs)}</time>}
                  {...entry}
                >
                  <StepNote note={note} />
                  {photoUrl && (
                    <PhotoThumbnail photoUrl={photoUrl} title={entry.title} className="mt-2 h-16 w-24" />
                  )}
                </StepItem>
              ),
            )}
          </ol>
        )}
      </QueryContent>
      <LoadMoreButton queries={[alertsQuery, messagesQuery]} label={t("timeline.loadEarlier")} />
    </>
  );
}

function AwaitingDriverCard({ code }: { code: string }): ReactElement {
  const { t } = useLocalization();
  return (
    <div className="mx-4 mt-3 rounded-card border border-brand bg-brand/7 p-4">
      <p className="font-semibold">{t("code.awaitingDriver")}</p>
      <p className="text-[13px] text-textSecondary">{t("code.awaitingDriverDescription")}</p>
      <div className="mt-2 flex items-center justify-between gap-3">
        <p className="select-all font-mono text-2xl font-bold tracking-wider">{code}</p>
        <CopyButton size="small" text={code} />
      </div>
    </div>
  );
}

function OpenProblemCard({ problem }: { problem: Problem }): ReactElement {
  const { border } = TONE_CLASSES[PROBLEM_APPEARANCE[problem.kind].tone];
  return (
    <div
      className={`mx-4 mt-3 flex flex-wrap items-center justify-end gap-2 rounded-card border-2 p-2.5 ${border}`}
    >
      <ProblemSummary problem={problem} />
      <Acknowledgement problem={problem} />
    </div>
  );
}
