import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Point } from "@/common/api";
import { Button } from "@/components/ui/button";

import { useMapAppLaunch, usePointDoneUpdate } from "./use-point-actions";

interface PointButtonsProps {
  point: Point;
  onMarkedDone?: () => void;
}

/** The buttons share a line, and wrap when long or large text does not fit on it. */
export function PointButtons({ point, onMarkedDone }: PointButtonsProps): ReactElement {
  const { t } = useTranslation("app");
  const openMapApp = useMapAppLaunch();
  const setPointDone = usePointDoneUpdate();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t("tasks.navigate")}
        icon="navigation"
        variant="secondary"
        className="grow px-2"
        onPress={() => openMapApp(point)}
      />
      {point.state === "done" ? (
        <Button
          label={t("tasks.undo")}
          icon="undo"
          variant="secondary"
          className="grow px-2"
          onPress={() => setPointDone({ point, isDone: false })}
        />
      ) : (
        <Button
          label={t("tasks.markDone")}
          icon="check"
          className="grow px-2"
          onPress={() => {
            setPointDone({ point, isDone: true });
            onMarkedDone?.();
          }}
        />
      )}
    </View>
  );
}
