import type { ReactElement } from "react";
import { MdWrongLocation } from "react-icons/md";

import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { ButtonLink } from "@/desk/src/ui/button";
import { EmptyState } from "@/desk/src/ui/empty-state";

export function NotFoundPage(): ReactElement {
  const { t } = useLocalization();
  return (
    <EmptyState
      icon={MdWrongLocation}
      title={t("state.notFoundTitle")}
      description={t("state.notFoundDescription")}
    >
      <ButtonLink to="/deliveries">{t("state.showDeliveries")}</ButtonLink>
    </EmptyState>
  );
}
