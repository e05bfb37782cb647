import type { ReactElement } from "react";
import {
  MdArrowDownward,
  MdArrowUpward,
  MdCheck,
  MdDelete,
  MdEdit,
  MdMoreHoriz,
  MdUndo,
} from "react-icons/md";

import {
  type Delivery,
  type Point,
  type PointState,
  removePoint,
  reorderPoints,
  setPointState,
} from "@/common/api";
import { isEnRoute } from "@/common/delivery/status";
import { client } from "@/desk/src/api/session";
import { refetchDelivery, useAction } from "@/desk/src/api/use-action";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { IconButton } from "@/desk/src/ui/button";
import { requestConfirmation } from "@/desk/src/ui/confirmation";
import { Menu } from "@/desk/src/ui/menu";

interface PointMenuProps {
  delivery: Delivery;
  point: Point;
  onEdit(): void;
}

export function PointMenu({ delivery, point, onEdit }: PointMenuProps): ReactElement {
  const { t } = useLocalization();
  const { id, name } = point;
  const pointIds = delivery.points.filter(({ generated }) => !generated).map((sibling) => sibling.id);
  const index = pointIds.indexOf(id);

  const reordering = useAction(async (targetIndex: number) => {
    const body = { pointIds: pointIds.toSpliced(index, 1).toSpliced(targetIndex, 0, id) };
    await reorderPoints({ client, path: { id: delivery.id }, body });
    await refetchDelivery(delivery.id);
  });
  const stateChange = useAction(async (state: PointState) => {
    await setPointState({ client, path: { id }, body: { clientId: crypto.randomUUID(), state } });
    await refetchDelivery(delivery.id);
  });
  const removal = useAction(async () => {
    const request = {
      title: t("stop.removeTitle", { name }),
      description: t("stop.removeDescription"),
      confirmLabel: t("action.remove"),
    };
    if (!(await requestConfirmation(request))) return;
    await removePoint({ client, path: { id } });
    await refetchDelivery(delivery.id);
  });

  const stateItem =
    point.state === "done"
      ? {
          label: t("stop.reopen"),
          icon: MdUndo,
          onSelect: () => stateChange.mutate(point.arrivedAt ? "arrived" : "pending"),
        }
      : { label: t("stop.markDone"), icon: MdCheck, onSelect: () => stateChange.mutate("done") };
  return (
    <Menu
      trigger={
        <IconButton
          size="small"
          variant="ghost"
          icon={MdMoreHoriz}
          label={t("action.actionsFor", { name })}
        />
      }
      groups={[
        [
          { label: t("action.edit"), icon: MdEdit, onSelect: onEdit },
          isEnRoute(delivery.status) && stateItem,
        ],
        [
          index > 0 && {
            label: t("action.moveUp"),
            icon: MdArrowUpward,
            onSelect: () => reordering.mutate(index - 1),
          },
          index < pointIds.length - 1 && {
            label: t("action.moveDown"),
            icon: MdArrowDownward,
            onSelect: () => reordering.mutate(index + 1),
          },
        ],
        [{ label: t("action.remove"), icon: MdDelete, isDestructive: true, onSelect: removal.mutate }],
      ]}
    />
  );
}
