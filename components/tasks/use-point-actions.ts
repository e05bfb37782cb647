import { useTranslation } from "react-i18next";

import type { Point } from "@/common/api";
import { formatPointName } from "@/common/presentation/describe-point";
import { useAppServices } from "@/hooks/app-context";
import { useAction } from "@/hooks/use-action";
import { useFormatContext } from "@/hooks/use-settings";
import { useToast } from "@/hooks/use-toast";

type PointAction = (point: Point) => void;

export function useMapAppLaunch(): PointAction {
  const format = useFormatContext();
  const { links } = useAppServices().device;
  return useAction((point: Point) =>
    links.openMapApp({ name: formatPointName(format, point), lat: point.lat, lon: point.lon }),
  ).mutate;
}

export function usePointDoneUpdate(): (update: { point: Point; isDone: boolean }) => void {
  const { delivery } = useAppServices();
  return useAction(
    ({ point, isDone }: { point: Point; isDone: boolean }) => delivery.setPointDone(point.id, isDone),
    { successFeedback: "success" },
  ).mutate;
}

/** For a view that moves on to the following stop, and so has no Undo button of its own. */
export function useMarkDoneWithUndo(): PointAction {
  const { t } = useTranslation("app");
  const { delivery } = useAppServices();
  const showToast = useToast();
  const setPointDone = usePointDoneUpdate();
  return useAction(
    async (point: Point) => {
      await delivery.setPointDone(point.id, true);
      const action = { label: t("tasks.undo"), onPress: () => setPointDone({ point, isDone: false }) };
      showToast({
        icon: "check-circle",
        tone: "success",
        title: t("tasks.markedDone"),
        message: point.name,
        action,
      });
    },
    { successFeedback: "success" },
  ).mutate;
}
