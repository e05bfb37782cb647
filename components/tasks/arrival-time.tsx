import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { PointArrival } from "@/common/api";
import { formatDateTime } from "@/common/format/times";
import { describePunctuality } from "@/common/presentation/describe-point";
import { Text } from "@/components/ui/text";
import { useNowMs } from "@/hooks/use-now";
import { useFormatContext } from "@/hooks/use-settings";
import { useArrivalState, useTrackingHealth } from "@/hooks/use-trip";

/** The estimate beside Trip's distance, or the reason why a stale position gives none. */
export function ArrivalTime({ arrival }: { arrival: PointArrival | null }): ReactElement | null {
  const { t } = useTranslation("app");
  const format = useFormatContext();
  const nowMs = useNowMs();
  if (!arrival) return <StalePositionNote className="grow basis-24 text-right" />;

  const time = formatDateTime(format, arrival.arrivesAt, nowMs);
  return (
    <View accessible className="grow basis-28">
      <Text variant="heading" isNumeric aria-label={t("tasks.arrivesAt", { time })} className="text-right">
        {time}
      </Text>
      <Punctuality arrival={arrival} className="text-right" />
    </View>
  );
}

/** The estimate as a line of a list row. */
export function ArrivalLine({ arrival }: { arrival: PointArrival }): ReactElement {
  const { t } = useTranslation("app");
  const format = useFormatContext();
  const nowMs = useNowMs();
  return (
    <View className="flex-row flex-wrap gap-x-2">
      <Text variant="secondary">
        {t("tasks.arrivesAt", { time: formatDateTime(format, arrival.arrivesAt, nowMs) })}
      </Text>
      <Punctuality arrival={arrival} />
    </View>
  );
}

export function StalePositionNote({ className }: { className?: string }): ReactElement | null {
  const { t } = useTranslation(["app", "common"]);
  const { cause } = useTrackingHealth();
  if (useArrivalState() !== "stale_position") return null;
  return (
    <Text variant="caption" numberOfLines={3} className={className}>
      {t(cause === "no_connection" ? "offline.noArrivalTime" : "common:arrival.unavailable.stale_position")}
    </Text>
  );
}

function Punctuality({
  arrival,
  className,
}: {
  arrival: PointArrival;
  className?: string;
}): ReactElement | null {
  const punctuality = describePunctuality(useFormatContext(), arrival.lateByMinutes);
  if (!punctuality) return null;
  return (
    <Text variant="secondaryLabel" tone={punctuality.tone} className={className}>
      {punctuality.text}
    </Text>
  );
}
