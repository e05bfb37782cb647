import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { DeliveryStatus } from "@/common/api";
import { STATUS_APPEARANCE } from "@/common/presentation/appearance";
import { mergeClasses } from "@/common/presentation/merge-classes";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useAppServices } from "@/hooks/app-context";

interface SelectionProps {
  selectedStatus: DeliveryStatus | undefined;
  onSelect: (status: DeliveryStatus) => void;
}

export function StatusGrid({
  statuses,
  ...selection
}: SelectionProps & { statuses: DeliveryStatus[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-3">
      {statuses.map((status) => {
        const isSelected = status === selection.selectedStatus;
        return (
          <StatusOption key={status} status={status} className="grow basis-2/5" {...selection}>
            <Card isHighlighted={isSelected} className="grow gap-2.5 p-3.5 pr-2">
              <View className="flex-row justify-between pr-1">
                <IconTile {...STATUS_APPEARANCE[status]} />
                {isSelected && <Icon name="check-circle" color="brandText" />}
              </View>
              <Text variant="label">{t(`status.${status}`)}</Text>
            </Card>
          </StatusOption>
        );
      })}
    </View>
  );
}

export function StatusRow({
  status,
  detail,
  ...selection
}: SelectionProps & { status: DeliveryStatus; detail: string }): ReactElement {
  const { t } = useTranslation();
  const isSelected = status === selection.selectedStatus;
  return (
    <StatusOption status={status} {...selection}>
      <Card isHighlighted={isSelected} className="py-1">
        <ListRow
          appearance={STATUS_APPEARANCE[status]}
          title={t(`status.${status}`)}
          detail={detail}
          trailing={isSelected && <Icon name="check-circle" color="brandText" />}
        />
      </Card>
    </StatusOption>
  );
}

type StatusOptionProps = PropsWithChildren<SelectionProps & { status: DeliveryStatus; className?: string }>;

function StatusOption({
  status,
  selectedStatus,
  onSelect,
  className,
  children,
}: StatusOptionProps): ReactElement {
  const { haptics } = useAppServices().device;
  return (
    <Pressable
      role="radio"
      aria-checked={status === selectedStatus}
      className={mergeClasses("active:opacity-70", className)}
      onPress={() => {
        haptics.playFeedback("selection");
        onSelect(status);
      }}
    >
      {children}
    </Pressable>
  );
}
