import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { DeliveryHeader } from "@/common/api";
import { formatDistance } from "@/common/format/measurements";
import { formatDateTime } from "@/common/format/times";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useNowMs } from "@/hooks/use-now";
import { useFormatContext } from "@/hooks/use-settings";

interface TripFiguresProps {
  delivery: DeliveryHeader;
  distanceKm: number;
}

export function TripFigures({
  delivery: { startedAt, endedAt },
  distanceKm,
}: TripFiguresProps): ReactElement {
  const { t } = useTranslation("app");
  const format = useFormatContext();
  const nowMs = useNowMs();
  return (
    <Card className="flex-row flex-wrap gap-2">
      <Figure label={t("summary.distance")} value={formatDistance(format, distanceKm)} />
      {startedAt !== null && (
        <Figure label={t("summary.started")} value={formatDateTime(format, startedAt, nowMs)} />
      )}
      {endedAt !== null && (
        <Figure label={t("summary.ended")} value={formatDateTime(format, endedAt, nowMs)} />
      )}
    </Card>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} className="grow">
      <Text variant="label">{value}</Text>
      <Text variant="secondary">{label}</Text>
    </View>
  );
}
