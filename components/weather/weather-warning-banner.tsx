import type { ReactElement } from "react";

import { joinDetails } from "@/common/format/join-details";
import { formatClockTime } from "@/common/format/times";
import { describeAlert } from "@/common/presentation/describe-alert";
import { ActionBanner } from "@/components/ui/banner";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useFormatContext } from "@/hooks/use-settings";
import { useWeather } from "@/hooks/use-trip";

export function WeatherWarningBanner(): ReactElement | null {
  const format = useFormatContext();
  const navigation = useAppNavigation();
  const { lastWarning } = useWeather();
  if (!lastWarning) return null;

  const { icon, tone, title, detail } = describeAlert(format, lastWarning);
  // A distance ahead was true only when the warning was issued.
  const issueTime = lastWarning.params.distanceKm ? formatClockTime(format, lastWarning.occurredAt) : null;
  return (
    <ActionBanner
      icon={icon}
      tone={tone}
      title={`${title}.`}
      message={joinDetails(detail, issueTime)}
      density="dense"
      onPress={() => navigation.navigate("AlertDetail", { clientId: lastWarning.clientId })}
    />
  );
}
