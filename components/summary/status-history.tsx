import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Delivery, StatusChange } from "@/common/api";
import { isBeforeStart } from "@/common/delivery/status";
import { joinDetails } from "@/common/format/join-details";
import { formatDateTime } from "@/common/format/times";
import { STATUS_APPEARANCE } from "@/common/presentation/appearance";
import { PhotoThumbnail } from "@/components/photo/photo-thumbnail";
import { Badge } from "@/components/ui/badge";
import { Card, type SegmentPosition } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { TimelineRow } from "@/components/ui/timeline-row";
import { useUnsentClientIds } from "@/hooks/use-delivery";
import { useNowMs } from "@/hooks/use-now";
import { useSession } from "@/hooks/use-session";
import { useFormatContext } from "@/hooks/use-settings";

export function StatusHistory({ delivery }: { delivery: Delivery }): ReactElement {
  const changes = delivery.statusChanges.filter(({ to }) => !isBeforeStart(to));
  return (
    <Card className="py-1">
      {changes.map((change, index) => (
        <StatusChangeRow
          key={change.clientId}
          change={change}
          isFirst={index === 0}
          isLast={index === changes.length - 1}
        />
      ))}
    </Card>
  );
}

function StatusChangeRow({ change, ...position }: SegmentPosition & { change: StatusChange }): ReactElement {
  const { t } = useTranslation(["app", "common"]);
  const format = useFormatContext();
  const nowMs = useNowMs();
  const authorText = useAuthorText(change);
  const isUnsent = useUnsentClientIds().has(change.clientId);
  return (
    <TimelineRow
      {...position}
      appearance={STATUS_APPEARANCE[change.to]}
      title={t(`common:status.${change.to}`)}
      detail={joinDetails(authorText, change.stopReason && t(`common:stopReason.${change.stopReason}`))}
      titleTrailing={
        <Text variant="secondary" isNumeric>
          {formatDateTime(format, change.occurredAt, nowMs)}
        </Text>
      }
      detailTrailing={
        <>
          {isUnsent && <Badge label={t("summary.unsent")} tone="warning" />}
          {change.outcome === "rejected" && <Badge label={t("summary.notApplied")} tone="textSecondary" />}
        </>
      }
    >
      {change.note ? <Text className="pt-1">{change.note}</Text> : null}
      {change.photoUrl !== null && <PhotoThumbnail photoUrl={change.photoUrl} className="mt-2 h-16 w-16" />}
    </TimelineRow>
  );
}

function useAuthorText({ by, actorName }: StatusChange): string {
  const { t } = useTranslation(["app", "common"]);
  const { user } = useSession();
  if (by !== "driver") return t(`common:changedBy.${by}`);
  // A relief driver sees the former driver's changes too.
  return actorName === null || actorName === user?.displayName ? t("summary.byYou") : actorName;
}
