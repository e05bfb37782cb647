import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { joinDetails } from "@/common/format/join-details";
import { formatDistance } from "@/common/format/measurements";
import { OfflineBanner } from "@/components/notices/offline-banner";
import { PointList } from "@/components/tasks/point-list";
import { Button } from "@/components/ui/button";
import { Divider } from "@/components/ui/list-group";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { StateView } from "@/components/ui/state-view";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useFormatContext } from "@/hooks/use-settings";
import { useTripProgress } from "@/hooks/use-trip";

export function TasksScreen(): ReactElement {
  const { t } = useTranslation("app");
  const format = useFormatContext();
  const navigation = useAppNavigation();
  const { points, nextStop, stopCount, doneStopCount, remainingKm } = useTripProgress();
  const subtitle = joinDetails(
    stopCount > 0 && t("tasks.progress", { done: doneStopCount, count: stopCount }),
    remainingKm ? t("tasks.remaining", { distance: formatDistance(format, remainingKm) }) : null,
  );
  return (
    <Screen>
      <ScreenHeader title={t("tab.tasks")} subtitle={subtitle} />
      <Divider />
      <OfflineBanner message={t("offline.changesSaved")} className="px-4 py-2" />
      {points.length > 0 ? (
        <PointList points={points} nextPointId={nextStop?.point.id ?? null} />
      ) : (
        <StateView
          icon="flag"
          tone="brandText"
          title={t("tasks.emptyTitle")}
          message={t("tasks.emptyMessage")}
        >
          <Button
            label={t("checklist.askDispatcher")}
            icon="chat"
            variant="secondary"
            onPress={() => navigation.navigate("Tabs", { screen: "Chat" })}
          />
        </StateView>
      )}
    </Screen>
  );
}
