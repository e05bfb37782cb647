import { type ComponentType, type ReactElement, useEffect } from "react";
import { View } from "react-native";

import type { AlertType } from "@/common/api";
import { joinDetails } from "@/common/format/join-details";
import { formatDateTime } from "@/common/format/times";
import { mergeClasses } from "@/common/presentation/merge-classes";
import { TONE_CLASSES } from "@/common/presentation/tones";
import { LONG_NAME_LENGTH } from "@/components/tasks/point-summary";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { NavigationBar } from "@/components/ui/screen-header";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Text } from "@/components/ui/text";
import { useAppServices } from "@/hooks/app-context";
import { useAction } from "@/hooks/use-action";
import { useNowMs } from "@/hooks/use-now";
import { useFormatContext } from "@/hooks/use-settings";

import { AlertAction } from "./alert-action";
import { type AlertFactsProps, PointFacts, ProblemFacts, StatusFacts, WeatherFacts } from "./alert-facts";
import { useAlertDescription } from "./use-alert-description";

const FACTS_BY_TYPE: Record<AlertType, ComponentType<AlertFactsProps>> = {
  weather: WeatherFacts,
  city: PointFacts,
  border: PointFacts,
  poi: PointFacts,
  task: PointFacts,
  status: StatusFacts,
  problem: ProblemFacts,
};

export function AlertDetail({ alert }: AlertFactsProps): ReactElement {
  const format = useFormatContext();
  const nowMs = useNowMs();
  const { alerts } = useAppServices();
  const { icon, tone, title, detail, advice } = useAlertDescription(alert);
  const { mutate: markRead } = useAction((clientId: string) => alerts.markAlertsRead([clientId]));
  const isTitleLong = title.length > LONG_NAME_LENGTH;
  const Facts = FACTS_BY_TYPE[alert.type];

  useEffect(() => {
    if (!alert.isRead) markRead(alert.clientId);
  }, [alert.clientId, alert.isRead, markRead]);

  return (
    <ScrollScreen
      header={
        <NavigationBar>
          <Text variant="secondary" className="flex-1 text-right">
            {joinDetails(
              format.t(`alertType.${alert.type}`),
              formatDateTime(format, alert.occurredAt, nowMs),
            )}
          </Text>
        </NavigationBar>
      }
      footer={<AlertAction alert={alert} />}
    >
      <View className="flex-row items-center gap-3 pb-1">
        {!isTitleLong && <IconTile icon={icon} tone={tone} size="medium" />}
        <View className="flex-1">
          <Text role="heading" variant={isTitleLong ? "heading" : "title"}>
            {title}
          </Text>
          {/* The facts of a status alert already name its author and note. */}
          {detail && alert.type !== "status" ? <Text variant="secondary">{detail}</Text> : null}
        </View>
      </View>
      {advice ? (
        <Card className={mergeClasses(TONE_CLASSES[tone].tint, TONE_CLASSES[tone].border)}>
          <Text className="font-semibold">{advice}</Text>
        </Card>
      ) : null}
      <Facts alert={alert} />
    </ScrollScreen>
  );
}
