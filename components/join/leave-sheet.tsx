import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/ui/banner";
import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { useAppServices } from "@/hooks/app-context";
import { useAction } from "@/hooks/use-action";

export function LeaveSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation("app");
  const { delivery } = useAppServices();
  const leave = useAction(() => delivery.leaveDelivery(), { hasInlineError: true });
  return (
    <ConfirmationSheet
      appearance={{ icon: "exit-to-app", tone: "warning" }}
      title={t("leave.title")}
      message={t("leave.message")}
      confirmButton={{
        label: t("leave.confirm"),
        variant: "danger",
        isBusy: leave.isPending,
        onPress: leave.mutate,
      }}
      cancelLabel={t("leave.cancel")}
      onClose={onClose}
    >
      {leave.errorText !== null && <ErrorBanner title={leave.errorText} />}
    </ConfirmationSheet>
  );
}
