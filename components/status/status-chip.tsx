import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { DeliveryStatus } from "@/common/api";
import { joinDetails } from "@/common/format/join-details";
import { STATUS_APPEARANCE } from "@/common/presentation/appearance";
import { Icon } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";

interface StatusChipProps {
  status: DeliveryStatus;
  detail?: string | null;
}

export function StatusChip({ status, detail }: StatusChipProps): ReactElement {
  const { t } = useTranslation(["app", "common"]);
  const { icon, tone } = STATUS_APPEARANCE[status];
  const statusName = t(`common:status.${status}`);
  return (
    <Pill>
      <Icon name={icon} color={tone} />
      <View
        accessible
        aria-label={`${t("general.status")}: ${joinDetails(statusName, detail)}`}
        className="shrink"
      >
        <Text variant="label" tone={tone} numberOfLines={1}>
          {statusName}
        </Text>
        {detail ? (
          <Text variant="caption" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Pill>
  );
}
