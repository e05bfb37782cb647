import { type ReactElement, useState } from "react";
import { MdAdd, MdFlag } from "react-icons/md";

import type { Delivery, Point } from "@/common/api";
import { isOperatorPoint } from "@/common/delivery/points";
import { hasEnded } from "@/common/delivery/status";
import { useProgress } from "@/desk/src/api/delivery-queries";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { Button } from "@/desk/src/ui/button";
import { EmptyState } from "@/desk/src/ui/empty-state";

import { PointItem } from "./point-item";
import { PointMenu } from "./point-menu";
import { StopDialog } from "./stop-dialog";

export function StopsTab({ delivery }: { delivery: Delivery }): ReactElement {
  const { t } = useLocalization();
  const { data: progress } = useProgress(delivery);
  const [dialog, setDialog] = useState<{ point?: Point }>();
  const arrivals = new Map(progress?.arrivalEstimate.arrivals.map((arrival) => [arrival.pointId, arrival]));
  const stopNumbers = new Map(
    delivery.points.filter(isOperatorPoint).map(({ id }, index) => [id, index + 1]),
  );
  const tasks = delivery.points.filter((point) => point.type === "task");
  const isEditable = !hasEnded(delivery);
  const addButton = isEditable && (
    <Button size="small" icon={MdAdd} onClick={() => setDialog({})}>
      {t("stop.add")}
    </Button>
  );

  return (
    <>
      {delivery.points.length === 0 ? (
        <EmptyState icon={MdFlag} title={t("stop.emptyTitle")} description={t("stop.emptyDescription")}>
          {addButton}
        </EmptyState>
      ) : (
        <div className="px-4 pt-3">
          <div className="mb-3 flex min-h-7 items-center justify-between gap-3">
            <p className="text-[13px] font-semibold text-textSecondary">
              {tasks.length > 0 &&
                t("detail.doneCount", {
                  done: tasks.filter((task) => task.state === "done").length,
                  total: tasks.length,
                })}
            </p>
            {addButton}
          </div>
          <ol>
            {delivery.points.map((point) => (
              <PointItem
                key={point.id}
                point={point}
                number={stopNumbers.get(point.id)}
                arrival={arrivals.get(point.id)}
                menu={
                  isEditable &&
                  !point.generated && (
                    <PointMenu delivery={delivery} point={point} onEdit={() => setDialog({ point })} />
                  )
                }
              />
            ))}
          </ol>
        </div>
      )}
      {dialog && <StopDialog delivery={delivery} point={dialog.point} onClose={() => setDialog(undefined)} />}
    </>
  );
}
