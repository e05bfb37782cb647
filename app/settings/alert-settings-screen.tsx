import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AlertType } from "@/common/api";
import { AlertTypeSchema } from "@/common/api/generated/schemas.gen";
import { describeAlert } from "@/common/presentation/describe-alert";
import { NotificationsOffBanner } from "@/components/permissions/notifications-off-banner";
import { ListGroup } from "@/components/ui/list-group";
import { NavigationBar, ScreenTitle } from "@/components/ui/screen-header";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { SwitchRow } from "@/components/ui/switch-row";
import { useAppServices } from "@/hooks/app-context";
import { useAction } from "@/hooks/use-action";
import { useFormatContext, useSettings } from "@/hooks/use-settings";

export function AlertSettingsScreen(): ReactElement {
  const { t } = useTranslation("app");
  const format = useFormatContext();
  const { settings } = useAppServices();
  const { alertToggles } = useSettings();
  const toggle = useAction((type: AlertType) => settings.setAlertToggle(type, !alertToggles[type]), {
    successFeedback: "selection",
  });
  return (
    <ScrollScreen header={<NavigationBar />}>
      <ScreenTitle title={t("alertSettings.title")} subtitle={t("alertSettings.subtitle")} />
      <NotificationsOffBanner />
      <ListGroup>
        {AlertTypeSchema.enum.map((type) => (
          <SwitchRow
            key={type}
            appearance={describeAlert(format, { type, params: {} })}
            title={format.t(`alertType.${type}`)}
            isOn={alertToggles[type]}
            onChange={() => toggle.mutate(type)}
          />
        ))}
      </ListGroup>
    </ScrollScreen>
  );
}
