import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CallButton } from "@/components/chat/call-button";
import { InterruptedDraftNotice } from "@/components/notices/interrupted-draft-notice";
import { UnsentDataBanner } from "@/components/notices/unsent-data-banner";
import { CloseDeliveryButton } from "@/components/summary/close-delivery-button";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { StateMessage } from "@/components/ui/state-view";
import { useAssignmentEndReason, useDelivery } from "@/hooks/use-delivery";

const REASON_ICONS = { released: "sync-alt", cancelled: "event-busy", left: "exit-to-app" } as const;

export function AssignmentEndedScreen(): ReactElement | null {
  const { t } = useTranslation("app");
  const delivery = useDelivery();
  const reason = useAssignmentEndReason();
  if (!delivery || !reason) return null;

  const phone = delivery.operator?.phone;
  return (
    <ScrollScreen contentClassName="pb-0 pt-3" footer={<CloseDeliveryButton label={t("general.ok")} />}>
      <InterruptedDraftNotice />
      <StateMessage
        icon={REASON_ICONS[reason]}
        tone="warning"
        title={t(`assignmentEnded.${reason}.title`)}
        message={t(`assignmentEnded.${reason}.message`)}
      />
      <UnsentDataBanner />
      <ListGroup>
        <ListRow
          appearance={{ icon: "local-shipping", tone: "textSecondary" }}
          title={delivery.title}
          detail={delivery.code}
          trailing={phone ? <CallButton phone={phone} /> : null}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
