import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StepHeader } from "@/components/join/step-header";
import { PermissionList } from "@/components/permissions/permission-list";
import { GuardedButton } from "@/components/ui/guarded-button";
import { ScreenTitle } from "@/components/ui/screen-header";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { useAppServices } from "@/hooks/app-context";
import { useAction } from "@/hooks/use-action";
import { usePermissions } from "@/hooks/use-device-status";

export function PermissionsCheckScreen(): ReactElement {
  const { t } = useTranslation("app");
  const { delivery } = useAppServices();
  const { locationOffReason } = usePermissions();
  const start = useAction(() => delivery.startDelivery(), { successFeedback: "success" });
  return (
    <ScrollScreen
      header={<StepHeader step="permissions" />}
      footer={
        <GuardedButton
          label={t("permissions.start")}
          disabledReason={locationOffReason && t(`permissions.blocked.${locationOffReason}`)}
          isBusy={start.isPending}
          onPress={start.mutate}
        />
      }
    >
      <ScreenTitle
        title={t("permissions.title")}
        subtitle={t(locationOffReason ? "permissions.notReady" : "permissions.ready")}
      />
      <PermissionList />
    </ScrollScreen>
  );
}
