import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { formatTemperature } from "@/common/format/measurements";
import { formatClockTime } from "@/common/format/times";
import { Icon } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { Sheet } from "@/components/ui/sheet";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useFormatContext } from "@/hooks/use-settings";
import { useWeather } from "@/hooks/use-trip";

import { WeatherMeasurements } from "./weather-measurements";

export function WeatherChip(): ReactElement {
  const { t } = useTranslation("app");
  const format = useFormatContext();
  const { snapshot, isLoading } = useWeather();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!snapshot) {
    return (
      <View>
        <Pill>
          {isLoading ? (
            <Skeleton>
              <View className="h-4 w-16 rounded-full bg-fill" />
            </Skeleton>
          ) : (
            <Text
              variant="caption"
              maxFontSizeMultiplier={1.15}
              className="max-w-24 text-center font-semibold"
            >
              {format.t("error.weather_unavailable")}
            </Text>
          )}
        </Pill>
      </View>
    );
  }

  const { temperatureC } = snapshot;
  const icon = temperatureC !== null && temperatureC <= 0 ? "ac-unit" : "thermostat";
  const summary = temperatureC === null ? format.t("alertType.weather") : formatTemperature(temperatureC);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t("weather.title")}: ${summary}`}
        onPress={() => setIsSheetOpen(true)}
        className="active:opacity-70"
      >
        <Pill>
          <Icon name={icon} color="info" size={22} />
          <Text variant="label" isNumeric>
            {summary}
          </Text>
        </Pill>
      </Pressable>
      {isSheetOpen && (
        <Sheet
          appearance={{ icon, tone: "info" }}
          title={t("weather.title")}
          message={t("weather.updatedAt", { time: formatClockTime(format, snapshot.fetchedAt) })}
          onClose={() => setIsSheetOpen(false)}
        >
          <WeatherMeasurements measurements={snapshot} />
        </Sheet>
      )}
    </>
  );
}
