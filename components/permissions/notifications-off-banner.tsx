import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ActionBanner, type ActionBannerProps } from "@/components/ui/banner";
import { usePermissions } from "@/hooks/use-device-status";

import { usePermissionRequest } from "./use-permission-request";

/** Returns null while notifications are allowed. */
export function useNotificationsOffBanner(): ActionBannerProps | null {
  const { t } = useTranslation("app");
  const { grants } = usePermissions();
  const { requestPermission } = usePermissionRequest();
  if (grants.notifications) return null;
  return {
    icon: "notifications-off",
    tone: "accent",
    title: t("permissions.notificationsOff"),
    actionLabel: t("permissions.fix"),
    onPress: () => requestPermission("notifications"),
  };
}

export function NotificationsOffBanner({ className }: { className?: string }): ReactElement | null {
  const banner = useNotificationsOffBanner();
  if (!banner) return null;
  return (
    <View className={className}>
      <ActionBanner {...banner} />
    </View>
  );
}
