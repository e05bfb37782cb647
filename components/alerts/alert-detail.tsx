import { type ComponentType, type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { AlertType } from "@/common/api";
import { joinDetails } from "@/common/format/join-details";
import { formatDateTime } from "@/common/format/times";
import { mergeClasses } from "@/common/presentation/merge-classes";
import { TONE_CLASSES } from "@/common/presentation/tones";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { NavigationBar } from "@/components/ui/screen-header";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Text } from "@/components/ui/text";
import { useAppServices } from "@/hooks/app-context";
import { useAction } from "@/hooks/use-action";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useNowMs } from "@/hooks/use-now";
import { useFormatContext } from "@/hooks/use-settings";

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
  const { t } = useTranslation("app");
  const format = useFormatContext();
  const nowMs = useNowMs();
  const navigation = useAppNavigation();
  const { alerts } = useAppServices();
  const { icon, tone, title, detail, advice } = useAlertDescription(alert);
  const { mutate: markRead } = useAction((clientId: string) => alerts.markAlertsRead([clientId]));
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
      footer={<Button label={t("general.close")} variant="secondary" onPress={navigation.goBack} />}
    >
      <View className="gap-1 pb-1">
        <IconTile icon={icon} tone={tone} size="large" />
        <Text role="heading" variant="title" className="mt-2">
          {title}
        </Text>
        {/* The facts of a status alert already name its author and note. */}
        {detail && alert.type !== "status" ? <Text tone="textSecondary">{detail}</Text> : null}
      </View>
      {advice ? (
        <Card className={mergeClasses(TONE_CLASSES[tone].tint, TONE_CLASSES[tone].border)}>
          <Text variant="label">{advice}</Text>
        </Card>
      ) : null}
      <Facts alert={alert} />
    </ScrollScreen>
  );
}
