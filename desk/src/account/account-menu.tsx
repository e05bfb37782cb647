import type { ReactElement } from "react";
import { MdLogout, MdNotificationsActive, MdPerson, MdSettings } from "react-icons/md";
import { useNavigate } from "react-router";

import { signOut, useCurrentUser } from "@/desk/src/api/session";
import { useAction } from "@/desk/src/api/use-action";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { IconButton } from "@/desk/src/ui/button";
import { Menu } from "@/desk/src/ui/menu";
import { confirmDiscard, hasUnsavedInput } from "@/desk/src/ui/unsaved-input";

import { useNotificationSetting } from "./use-notification-setting";

export function AccountMenu(): ReactElement {
  const { t } = useLocalization();
  const navigate = useNavigate();
  const user = useCurrentUser();
  const notifications = useNotificationSetting();
  const endSession = useAction(async () => {
    if (!hasUnsavedInput() || (await confirmDiscard(t))) await signOut();
  });
  return (
    <Menu
      trigger={<IconButton icon={MdPerson} label={t("account.menu")} />}
      header={
        <>
          <p className="truncate font-semibold">{user.displayName}</p>
          <p className="truncate text-[13px] text-textSecondary">{user.email}</p>
        </>
      }
      groups={[
        [
          { label: t("account.title"), icon: MdSettings, onSelect: () => navigate("/account") },
          !notifications.isEnabled &&
            !notifications.isBlocked && {
              label: t("account.enableNotifications"),
              icon: MdNotificationsActive,
              onSelect: () => notifications.setEnabled(true),
            },
        ],
        [{ label: t("account.signOut"), icon: MdLogout, onSelect: endSession.mutate }],
      ]}
    />
  );
}
