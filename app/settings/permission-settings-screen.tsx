import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PermissionList } from "@/components/permissions/permission-list";
import { NavigationBar, ScreenTitle } from "@/components/ui/screen-header";
import { ScrollScreen } from "@/components/ui/scroll-screen";

export function PermissionSettingsScreen(): ReactElement {
  const { t } = useTranslation("app");
  return (
    <ScrollScreen header={<NavigationBar />}>
      <ScreenTitle title={t("settings.permissions")} subtitle={t("codeEntry.privacyDetail")} />
      <PermissionList />
    </ScrollScreen>
  );
}
