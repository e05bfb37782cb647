import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { TopOverlay } from "@/components/ui/top-overlay";
import { useAppServices } from "@/hooks/app-context";
import { useAction } from "@/hooks/use-action";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useRejections } from "@/hooks/use-delivery";

import { QuotedText } from "./quoted-text";

/** Says why the server refused a queued command. It stays until the driver dismisses it. */
export function RejectionNotice(): ReactElement | null {
  const { t } = useTranslation(["app", "common"]);
  const { sync } = useAppServices();
  const [rejection] = useRejections();
  const dismissal = useAction((clientId: string) => sync.dismissRejection(clientId));
  useAnnouncement(rejection && t(`rejection.${rejection.subject}`));

  if (!rejection) return null;
  return (
    <TopOverlay key={rejection.clientId}>
      <Card className="gap-1 border-danger pt-1">
        <ListRow
          appearance={{ icon: "sync-problem", tone: "danger" }}
          title={
            rejection.subject === "status" && rejection.status
              ? t("rejection.namedStatus", { status: t(`common:status.${rejection.status}`) })
              : t(`rejection.${rejection.subject}`)
          }
          detail={t([`common:error.${rejection.errorCode}`, "common:error.internal_error"])}
        />
        {rejection.text ? <QuotedText text={rejection.text} /> : null}
        <Button
          label={t("general.ok")}
          variant="secondary"
          isCompact
          onPress={() => dismissal.mutate(rejection.clientId)}
        />
      </Card>
    </TopOverlay>
  );
}
