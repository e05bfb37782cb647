import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { DeliveryHeader } from "@/common/api";
import { Button } from "@/components/ui/button";
import { useAppServices } from "@/hooks/app-context";
import { useAction } from "@/hooks/use-action";

interface ShareReportButtonProps {
  delivery: DeliveryHeader;
  isCompact?: boolean;
}

export function ShareReportButton({ delivery, isCompact }: ShareReportButtonProps): ReactElement {
  const { t } = useTranslation("app");
  const { reports } = useAppServices();
  const sharing = useAction(() => reports.shareReport(delivery));
  return (
    <Button
      label={t("summary.shareReport")}
      icon="ios-share"
      variant="secondary"
      isCompact={isCompact}
      isBusy={sharing.isPending}
      onPress={sharing.mutate}
    />
  );
}
