import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { GuardedButton } from "@/components/ui/guarded-button";
import { useAppServices } from "@/hooks/app-context";
import { useAction } from "@/hooks/use-action";
import { useInterruptedDraft } from "@/hooks/use-interrupted-draft";

/** Closing a delivery deletes its drafts, so the driver decides on each of them first. */
export function CloseDeliveryButton({ label }: { label: string }): ReactElement {
  const { t } = useTranslation("app");
  const { delivery } = useAppServices();
  const draft = useInterruptedDraft();
  const close = useAction(() => delivery.closeDelivery());
  return (
    <GuardedButton
      label={label}
      disabledReason={draft && t("draft.blocked")}
      isBusy={close.isPending}
      onPress={close.mutate}
    />
  );
}
