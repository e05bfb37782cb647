import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StopReasonSchema } from "@/common/api/generated/schemas.gen";
import { formatDateTime, formatDuration } from "@/common/format/times";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { MINUTE_MS } from "@/constants/time";
import { useNowMs } from "@/hooks/use-now";
import { useFormatContext } from "@/hooks/use-settings";

import { decreaseStopDuration, increaseStopDuration } from "./stop-duration";
import { createStopValues, type StatusFieldProps } from "./use-status-form";

/** The optional reason and end time of STOPPED. */
export function StopFields({
  values: { stopReason, stopDurationMinutes: minutes },
  onChange,
}: StatusFieldProps): ReactElement {
  const { t } = useTranslation("app");
  const format = useFormatContext();
  const nowMs = useNowMs();
  return (
    <>
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {StopReasonSchema.enum.map((reason) => (
          <Chip
            key={reason}
            label={format.t(`stopReason.${reason}`)}
            isSelected={reason === stopReason}
            onPress={() => onChange(createStopValues(reason === stopReason ? undefined : reason))}
          />
        ))}
      </View>
      <Card className="flex-row items-center gap-2 py-2 pr-2">
        <View accessible className="flex-1">
          <Text variant="label">
            {minutes ? formatDuration(format, minutes) : t("changeStatus.durationQuestion")}
          </Text>
          <Text variant="secondary">
            {minutes
              ? t("changeStatus.until", { time: formatDateTime(format, nowMs + minutes * MINUTE_MS, nowMs) })
              : t("changeStatus.noEndTime")}
          </Text>
        </View>
        {minutes !== undefined && (
          <IconButton
            icon="remove"
            label={t("changeStatus.shorter")}
            variant="secondary"
            onPress={() => onChange({ stopDurationMinutes: decreaseStopDuration(minutes) })}
          />
        )}
        <IconButton
          icon="add"
          label={t("changeStatus.longer")}
          variant="secondary"
          onPress={() => onChange({ stopDurationMinutes: increaseStopDuration(minutes) })}
        />
      </Card>
    </>
  );
}
