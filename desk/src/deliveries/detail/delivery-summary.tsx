import type { ReactElement } from "react";
import { MdPerson, MdPersonOff } from "react-icons/md";

import type { Delivery } from "@/common/api";
import { isBeforeStart, isEnRoute } from "@/common/delivery/status";
import { joinDetails } from "@/common/format/join-details";
import { useProgress } from "@/desk/src/api/delivery-queries";
import { formatLastSeen } from "@/desk/src/deliveries/describe-delivery";
import { useNow } from "@/desk/src/live/use-now";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { StatusBadge } from "@/desk/src/ui/badge";
import { CallLink } from "@/desk/src/ui/call-link";

import { DeliveryActions } from "./delivery-actions";
import { DeliveryFigures } from "./delivery-figures";

export function DeliverySummary({
  delivery,
  isChatOpen,
  onShowCode,
}: {
  delivery: Delivery;
  /** In a low window, the chat gets the height of the figures. */
  isChatOpen: boolean;
  onShowCode(): void;
}): ReactElement {
  const localization = useLocalization();
  const nowMs = useNow();
  const { data: progress } = useProgress(delivery);
  const { driver, status } = delivery;
  const positionAt = (progress ?? delivery).lastPosition?.at ?? null;
  const DriverIcon = driver ? MdPerson : MdPersonOff;
  return (
    <div className="space-y-3 px-4 pb-1.5 pt-4">
      <div className="space-y-0.5">
        <div className="flex flex-wrap items-center justify-between gap-x-3 gap-y-0.5 pr-8">
          <h2
            className="line-clamp-2 min-w-0 break-words text-xl font-bold tracking-tight"
            title={delivery.title}
          >
            {delivery.title}
          </h2>
          <StatusBadge status={status} cancelledAt={delivery.cancelledAt} />
        </div>
        <p className="text-[13px] text-textSecondary">
          {joinDetails(
            delivery.code,
            delivery.vehiclePlate,
            isEnRoute(status) && formatLastSeen(localization, positionAt, nowMs),
          )}
        </p>
        <p className="flex items-center gap-1 text-[13px] text-textSecondary">
          <DriverIcon size={16} className="shrink-0" aria-hidden />
          <span className="mr-2 truncate">{driver?.displayName ?? localization.t("delivery.noDriver")}</span>
          <CallLink contact={driver} />
        </p>
      </div>
      <DeliveryActions delivery={delivery} onShowCode={onShowCode} />
      {!isBeforeStart(status) && (
        <div className={isChatOpen ? "[@media(max-height:820px)]:hidden" : undefined}>
          <DeliveryFigures delivery={delivery} progress={progress} />
        </div>
      )}
    </div>
  );
}
