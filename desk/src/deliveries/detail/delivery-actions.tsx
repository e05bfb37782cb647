import { type ReactElement, useState } from "react";
import {
  MdBlock,
  MdContentCopy,
  MdEdit,
  MdLink,
  MdMoreHoriz,
  MdPersonRemove,
  MdPictureAsPdf,
  MdQrCode2,
  MdRoute,
} from "react-icons/md";
import { useNavigate } from "react-router";

import { cancelDelivery, type Delivery, releaseDelivery } from "@/common/api";
import { getAllowedStatuses, hasEnded, isBeforeStart } from "@/common/delivery/status";
import { downloadTrack, downloadTripReport } from "@/desk/src/api/downloads";
import { client } from "@/desk/src/api/session";
import { refetchDelivery, useAction } from "@/desk/src/api/use-action";
import { useDeliveryPath } from "@/desk/src/deliveries/use-delivery-path";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { Button, type ButtonProps, IconButton } from "@/desk/src/ui/button";
import { requestConfirmation } from "@/desk/src/ui/confirmation";
import { Menu } from "@/desk/src/ui/menu";

import { ShareDialog } from "./share-dialog";
import { StatusDialog } from "./status-dialog";

interface DeliveryActionsProps {
  delivery: Delivery;
  onShowCode(): void;
}

export function DeliveryActions({ delivery, onShowCode }: DeliveryActionsProps): ReactElement {
  const { t, format } = useLocalization();
  const navigate = useNavigate();
  const getDeliveryPath = useDeliveryPath();
  const [openDialog, setOpenDialog] = useState<"status" | "share">();
  const saveReport = useAction(() => downloadTripReport(delivery, format));

  function getPrimaryAction(): ButtonProps {
    if (delivery.cancelledAt) {
      return {
        children: t("detail.duplicate"),
        icon: MdContentCopy,
        onClick: () => navigate(getDeliveryPath(delivery.id, "duplicate")),
      };
    }
    if (delivery.status === "UNLOADED") {
      return {
        children: t("detail.report"),
        icon: MdPictureAsPdf,
        isPending: saveReport.isPending,
        onClick: () => saveReport.mutate(),
      };
    }
    if (getAllowedStatuses(delivery.status).length > 0) {
      return { children: t("status.title"), onClick: () => setOpenDialog("status") };
    }
    if (!delivery.driver) return { children: t("detail.showCode"), icon: MdQrCode2, onClick: onShowCode };
    return {
      children: t("action.edit"),
      icon: MdEdit,
      onClick: () => navigate(getDeliveryPath(delivery.id, "edit")),
    };
  }

  return (
    <div className="flex gap-2">
      <Button variant="primary" className="min-w-0 flex-1 px-3" {...getPrimaryAction()} />
      {!delivery.cancelledAt && (
        <Button icon={MdLink} onClick={() => setOpenDialog("share")}>
          {t("detail.share")}
        </Button>
      )}
      <MoreActionsMenu delivery={delivery} onShowCode={onShowCode} />
      {openDialog === "status" && (
        <StatusDialog delivery={delivery} onClose={() => setOpenDialog(undefined)} />
      )}
      {openDialog === "share" && (
        <ShareDialog deliveryId={delivery.id} onClose={() => setOpenDialog(undefined)} />
      )}
    </div>
  );
}

function MoreActionsMenu({ delivery, onShowCode }: DeliveryActionsProps): ReactElement {
  const { t, format } = useLocalization();
  const navigate = useNavigate();
  const getDeliveryPath = useDeliveryPath();
  const { mutate: runAction, isPending } = useAction((action: () => Promise<void>) => action());
  const { id, driver } = delivery;
  const isOpen = !hasEnded(delivery);
  const hasStarted = !isBeforeStart(delivery.status);

  async function confirmRelease(): Promise<void> {
    const description = t("release.description", { name: driver?.displayName });
    if (
      !(await requestConfirmation({
        title: t("release.title"),
        description,
        confirmLabel: t("release.confirm"),
      }))
    )
      return;
    await releaseDelivery({ client, path: { id } });
    await refetchDelivery(id);
    onShowCode();
  }

  async function confirmCancellation(): Promise<void> {
    const description = t("cancellation.description", { title: delivery.title });
    if (
      !(await requestConfirmation({
        title: t("cancellation.title"),
        description,
        confirmLabel: t("cancellation.confirm"),
      }))
    )
      return;
    await cancelDelivery({ client, path: { id } });
    await refetchDelivery(id);
  }

  return (
    <Menu
      trigger={<IconButton icon={MdMoreHoriz} label={t("detail.moreActions")} isPending={isPending} />}
      groups={[
        [
          isOpen && {
            label: t("action.edit"),
            icon: MdEdit,
            onSelect: () => navigate(getDeliveryPath(id, "edit")),
          },
          {
            label: t("detail.duplicate"),
            icon: MdContentCopy,
            onSelect: () => navigate(getDeliveryPath(id, "duplicate")),
          },
          isOpen && { label: t("detail.showCode"), icon: MdQrCode2, onSelect: onShowCode },
        ],
        [
          hasStarted && {
            label: t("detail.report"),
            icon: MdPictureAsPdf,
            onSelect: () => runAction(() => downloadTripReport(delivery, format)),
          },
          hasStarted && {
            label: t("detail.track"),
            icon: MdRoute,
            onSelect: () => runAction(() => downloadTrack(delivery)),
          },
        ],
        [
          isOpen &&
            driver !== null && {
              label: t("release.action"),
              icon: MdPersonRemove,
              isDestructive: true,
              onSelect: () => runAction(confirmRelease),
            },
          isOpen &&
            !hasStarted && {
              label: t("cancellation.confirm"),
              icon: MdBlock,
              isDestructive: true,
              onSelect: () => runAction(confirmCancellation),
            },
        ],
      ]}
    />
  );
}
