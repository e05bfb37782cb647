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

export function usePointCompletion(): Record<"markDone" | "undoDone", PointAction> {
  const { t } = useTranslation("app");
  const { delivery } = useAppServices();
  const showToast = useToast();
  const undo = useAction((point: Point) => delivery.setPointDone(point.id, false), {
    successFeedback: "selection",
  });
  const completion = useAction(
    async (point: Point) => {
      await delivery.setPointDone(point.id, true);
      showToast({
        icon: "check-circle",
        tone: "success",
        title: t("tasks.markedDone"),
        message: point.name,
        action: { label: t("tasks.undo"), onPress: () => undo.mutate(point) },
      });
    },
    { successFeedback: "success" },
  );
  return { markDone: completion.mutate, undoDone: undo.mutate };
}
