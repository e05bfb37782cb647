import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { WeatherSnapshot } from "@/common/api";
import {
  formatDistance,
  formatPrecipitation,
  formatSpeed,
  formatTemperature,
} from "@/common/format/measurements";
import { ListGroup } from "@/components/ui/list-group";
import { ValueRow } from "@/components/ui/list-row";
import { useFormatContext } from "@/hooks/use-settings";

export function WeatherMeasurements({
  measurements,
}: {
  measurements: Partial<WeatherSnapshot>;
}): ReactElement {
  const { t } = useTranslation("app");
  const format = useFormatContext();
  const rows = [
    { name: "temperatureC", formatValue: formatTemperature },
    { name: "precipitationMmH", formatValue: (value: number) => formatPrecipitation(format, value) },
    { name: "windKmh", formatValue: (value: number) => formatSpeed(format, value) },
    { name: "visibilityKm", formatValue: (value: number) => formatDistance(format, value) },
  ] as const;

  return (
    <ListGroup footnote={t("weather.credit")}>
      {rows.map(({ name, formatValue }) => {
        const value = measurements[name] ?? null;
        return (
          <ValueRow
            key={name}
            label={t(`weather.${name}`)}
            value={value === null ? t("weather.unknown") : formatValue(value)}
          />
        );
      })}
    </ListGroup>
  );
}
