import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { Text } from "@/components/ui/text";
import { useAppServices } from "@/hooks/app-context";
import { useJoinCode } from "@/hooks/use-navigation-requests";

/** Any app or web page can open a join link, so the driver confirms it first. */
export function JoinLinkSheet({ onConfirm }: { onConfirm: (code: string) => void }): ReactElement | null {
  const { t } = useTranslation("app");
  const { navigation } = useAppServices();
  const joinCode = useJoinCode();
  if (joinCode === null) return null;
  return (
    <ConfirmationSheet
      appearance={{ icon: "link", tone: "brandText" }}
      title={t("joinLink.title")}
      message={t("joinLink.message")}
      onClose={() => navigation.clearJoinCode()}
      confirmButton={{
        label: t("joinLink.confirm"),
        onPress: () => {
          navigation.clearJoinCode();
          onConfirm(joinCode);
        },
      }}
    >
      <Card className="items-center px-2">
        <Text variant="title" className="tracking-[3px]">
          {joinCode}
        </Text>
      </Card>
    </ConfirmationSheet>
  );
}
