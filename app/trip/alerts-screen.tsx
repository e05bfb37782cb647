import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { AlertType } from "@/common/api";
import { AlertList } from "@/components/alerts/alert-list";
import { NotificationsOffBanner } from "@/components/permissions/notifications-off-banner";
import { Button } from "@/components/ui/button";
import { Chip, ChipRow } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { StateView } from "@/components/ui/state-view";
import { useAppServices } from "@/hooks/app-context";
import { useAction } from "@/hooks/use-action";
import { useAlerts } from "@/hooks/use-alerts";
import { useAppNavigation } from "@/hooks/use-app-navigation";

const FILTERS = ["all", "weather", "route", "status"] as const;
type AlertFilter = (typeof FILTERS)[number];

const FILTER_BY_TYPE: Record<AlertType, AlertFilter> = {
  weather: "weather",
  city: "route",
  border: "route",
  poi: "route",
  task: "route",
  status: "status",
  problem: "status",
};

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation("app");
  const services = useAppServices();
  const navigation = useAppNavigation();
  const alerts = useAlerts();
  const [filter, setFilter] = useState<AlertFilter>("all");
  const unreadClientIds = alerts.filter(({ isRead }) => !isRead).map(({ clientId }) => clientId);
  const markAllRead = useAction(() => services.alerts.markAlertsRead(unreadClientIds), {
    successFeedback: "selection",
  });
  const shownAlerts = alerts.filter(({ type }) => filter === "all" || FILTER_BY_TYPE[type] === filter);
  const hasUnread = unreadClientIds.length > 0;

  return (
    <Screen>
      <ScreenHeader
        title={t("tab.alerts")}
        subtitle={
          hasUnread ? t("general.unread", { count: unreadClientIds.length }) : t("alerts.nothingUnread")
        }
        trailing={
          hasUnread && (
            <IconButton icon="done-all" label={t("alerts.markAllRead")} onPress={markAllRead.mutate} />
          )
        }
      />
      <NotificationsOffBanner className="px-4 pb-3" />
      {alerts.length === 0 ? (
        <StateView
          icon="notifications"
          tone="accent"
          title={t("alerts.emptyTitle")}
          message={t("alerts.emptyMessage")}
        >
          <Button
            label={t("alertSettings.title")}
            icon="tune"
            variant="secondary"
            onPress={() => navigation.navigate("AlertSettings")}
          />
        </StateView>
      ) : (
        <>
          <ChipRow>
            {FILTERS.map((name) => (
              <Chip
                key={name}
                label={t(`alerts.filter.${name}`)}
                isSelected={name === filter}
                onPress={() => setFilter(name)}
              />
            ))}
          </ChipRow>
          {shownAlerts.length > 0 ? (
            <AlertList key={filter} alerts={shownAlerts} />
          ) : (
            <StateView
              icon="filter-list"
              tone="textSecondary"
              title={t("alerts.noMatchTitle")}
              message={t("alerts.noMatchMessage")}
            >
              <Button label={t("alerts.showAll")} variant="secondary" onPress={() => setFilter("all")} />
            </StateView>
          )}
        </>
      )}
    </Screen>
  );
}
