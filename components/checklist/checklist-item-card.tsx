import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { ChecklistItem } from "@/common/api";
import { formatClockTime } from "@/common/format/times";
import { PhotoCapture } from "@/components/camera/photo-capture";
import { PhotoThumbnail } from "@/components/photo/photo-thumbnail";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useAppServices } from "@/hooks/app-context";
import { useAction } from "@/hooks/use-action";
import { useFormatContext } from "@/hooks/use-settings";

import { CheckMark } from "./check-mark";

interface ChecklistItemCardProps {
  item: ChecklistItem;
  isCurrent: boolean;
}

export function ChecklistItemCard({ item, isCurrent }: ChecklistItemCardProps): ReactElement {
  const { t } = useTranslation("app");
  const format = useFormatContext();
  const { delivery } = useAppServices();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const toggle = useAction(() => delivery.setChecklistItem({ itemId: item.id, done: !item.done }), {
    successFeedback: "selection",
  });

  return (
    <Card isHighlighted={isCurrent} className="p-0">
      <View className="flex-row items-center">
        {/* A photo item opens the camera instead of toggling, so that a stray tap cannot discard its photo. */}
        <Pressable
          role="checkbox"
          aria-checked={item.done}
          onPress={() => (item.requiresPhoto ? setIsCameraOpen(true) : toggle.mutate())}
          className="flex-1 flex-row items-center gap-3 p-4 active:opacity-60"
        >
          <CheckMark isChecked={item.done} />
          <View className="flex-1">
            <Text variant="label">{item.label}</Text>
            {item.requiresPhoto && (
              <Text variant="secondary">
                {item.doneAt
                  ? t("checklist.photoAdded", { time: formatClockTime(format, item.doneAt) })
                  : t("checklist.needsPhoto")}
              </Text>
            )}
          </View>
        </Pressable>
        {item.photoUrl !== null && (
          <PhotoThumbnail photoUrl={item.photoUrl} className="my-3 mr-4 h-14 w-14" />
        )}
      </View>
      {item.requiresPhoto && !item.done && (
        <Button
          label={t("checklist.takePhoto")}
          accessibilityLabel={`${t("checklist.takePhoto")}: ${item.label}`}
          icon="photo-camera"
          variant="secondary"

          className="mx-4 mb-4"
          onPress={() => setIsCameraOpen(true)}
        />
      )}
      {isCameraOpen && (
        <PhotoCapture
          title={item.label}
          onAccept={(picture) => delivery.setChecklistItem({ itemId: item.id, done: true, picture })}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </Card>
  );
}
