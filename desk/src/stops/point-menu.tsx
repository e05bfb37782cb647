import type { ReactElement } from "react";
import { MdCheck, MdDelete, MdEdit, MdUndo } from "react-icons/md";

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
import { requestConfirmation } from "@/desk/src/ui/confirmation";
import { createMoveItems, ItemMenu } from "@/desk/src/ui/menu";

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
    <ItemMenu
      name={name}
      groups={[
        [
          { label: t("action.edit"), icon: MdEdit, onSelect: onEdit },
          isEnRoute(delivery.status) && stateItem,
        ],
        createMoveItems(t, index, pointIds.length, reordering.mutate),
        [{ label: t("action.remove"), icon: MdDelete, isDestructive: true, onSelect: removal.mutate }],
      ]}
    />
  );
}
