import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { useMapAppLaunch } from "@/components/tasks/use-point-actions";
import { HealthLine } from "@/components/trip/health-line";
import { NextStopSummary } from "@/components/trip/next-stop-summary";
import { TripMap } from "@/components/trip/trip-map";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { WeatherWarningBanner } from "@/components/weather/weather-warning-banner";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useDelivery } from "@/hooks/use-delivery";
import { useKeepAwake } from "@/hooks/use-settings";
import { useTripProgress } from "@/hooks/use-trip";

export function TripScreen(): ReactElement | null {
  const { t } = useTranslation("app");
  const navigation = useAppNavigation();
  const delivery = useDelivery();
  const progress = useTripProgress();
  const openMapApp = useMapAppLaunch();
  useKeepAwake(useIsFocused());
  if (!delivery) return null;

  const nextPoint = progress.nextStop?.point;
  return (
    <View className="flex-1 bg-mapLand">
      <TripMap delivery={delivery} progress={progress} />
      <View className="-mx-px shrink rounded-t-3xl border-x border-t border-border bg-surface">
        {/* It scrolls only when large text leaves too little room beside the map's minimum height. */}
        <ScrollView
          testID="trip-details"
          className="grow-0"
          alwaysBounceVertical={false}
          contentContainerClassName="gap-2.5 px-4 pt-3.5"
        >
          <NextStopSummary deliveryTitle={delivery.title} progress={progress} />
          <WeatherWarningBanner />
        </ScrollView>
        <HealthLine />
        <View className="flex-row gap-3 px-4 pb-3">
          <Button
            label={t("changeStatus.title")}
            icon="swap-horiz"
            className="flex-1"
            onPress={() => navigation.navigate("ChangeStatus")}
          />
          {nextPoint && (
            <IconButton
              icon="navigation"
              label={`${t("tasks.navigate")}: ${nextPoint.name}`}
              variant="secondary"
              size="button"
              onPress={() => openMapApp(nextPoint)}
            />
          )}
        </View>
      </View>
    </View>
  );
}
