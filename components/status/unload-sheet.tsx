import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Point } from "@/common/api";
import { isOpenTask } from "@/common/delivery/points";
import { POINT_APPEARANCE, STATUS_APPEARANCE } from "@/common/presentation/appearance";
import { Card } from "@/components/ui/card";
import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useAppServices } from "@/hooks/app-context";

interface UnloadSheetProps {
  points: Point[];
  /** `onClose` precedes it. */
  onConfirm: () => void;
  onClose: () => void;
}

export function UnloadSheet({ points, onConfirm, onClose }: UnloadSheetProps): ReactElement {
  const { t } = useTranslation("app");
  const { haptics } = useAppServices().device;
  const openTasks = points.filter(isOpenTask);

  useEffect(() => {
    haptics.playFeedback("warning");
  }, [haptics]);

  return (
    <ConfirmationSheet
      appearance={STATUS_APPEARANCE.UNLOADED}
      title={t("unload.title")}
      message={t("unload.message")}
      cancelLabel={t("unload.cancel")}
      onClose={onClose}
      confirmButton={{
        label: t("unload.confirm"),
        onPress: () => {
          onClose();
          onConfirm();
        },
      }}
    >
      {openTasks.length > 0 && (
        <Card isHighlighted className="gap-2">
          <Text variant="label">{t("unload.openTasks", { count: openTasks.length })}</Text>
          {openTasks.map(({ id, name }) => (
            <View key={id} className="flex-row gap-2">
              <Icon name={POINT_APPEARANCE.task.icon} color={POINT_APPEARANCE.task.tone} size={22} />
              <Text className="flex-1">{name}</Text>
            </View>
          ))}
        </Card>
      )}
    </ConfirmationSheet>
  );
}
