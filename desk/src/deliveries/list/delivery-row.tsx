import type { ReactElement } from "react";
import { MdChat } from "react-icons/md";
import { Link } from "react-router";

import type { DeliveryListItem } from "@/common/api";
import { joinDetails } from "@/common/format/join-details";
import { mergeClasses } from "@/common/presentation/merge-classes";
import { useHasFailedMessage } from "@/desk/src/chat/outbox";
import { describeActivity, describeSituations } from "@/desk/src/deliveries/describe-delivery";
import { SituationLine } from "@/desk/src/deliveries/situation-line";
import { useDeliveryPath } from "@/desk/src/deliveries/use-delivery-path";
import { useNow } from "@/desk/src/live/use-now";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { StatusBadge } from "@/desk/src/ui/badge";

interface DeliveryRowProps {
  delivery: DeliveryListItem;
  isSelected: boolean;
  isTabStop: boolean;
}

export function DeliveryRow({ delivery, isSelected, isTabStop }: DeliveryRowProps): ReactElement {
  const localization = useLocalization();
  const nowMs = useNow();
  const getDeliveryPath = useDeliveryPath();
  const hasFailedMessage = useHasFailedMessage(delivery.id);
  const hasUnreadMessages = delivery.unreadMessageCount > 0;
  const opensChat = hasFailedMessage || (hasUnreadMessages && delivery.openProblems.length === 0);
  return (
    <Link
      to={getDeliveryPath(delivery.id, opensChat ? "chat" : undefined)}
      aria-current={isSelected}
      tabIndex={isTabStop ? 0 : -1}
      className={mergeClasses(
        "block space-y-0.5 border-b px-4 py-2.5 -outline-offset-2 transition-colors",
        isSelected ? "bg-brand/7 shadow-[inset_3px_0_0] shadow-brand" : "hover:bg-fill/40",
      )}
    >
      <div className="flex items-center justify-between gap-3">
        <p className="truncate font-semibold">{delivery.title}</p>
        <StatusBadge status={delivery.status} cancelledAt={delivery.cancelledAt} />
      </div>
      <div className="flex justify-between gap-3 text-[13px] text-textSecondary">
        <p className="truncate">
          {joinDetails(delivery.vehiclePlate ?? delivery.code, delivery.driver?.displayName)}
        </p>
        <p className="shrink-0">{describeActivity(localization, delivery, nowMs)}</p>
      </div>
      {describeSituations(localization, delivery, nowMs).map((situation) => (
        <SituationLine key={situation.icon} {...situation} />
      ))}
      {hasFailedMessage && (
        <SituationLine icon="report" tone="danger" text={localization.t("list.messageNotSent")} />
      )}
      {hasUnreadMessages && (
        <p className="flex items-center gap-1.5 text-[13px] font-semibold text-brandText">
          <MdChat size={16} aria-hidden />
          {localization.t("list.unreadMessages", { count: delivery.unreadMessageCount })}
        </p>
      )}
    </Link>
  );
}
