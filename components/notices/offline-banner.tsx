import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { useIsOnline } from "@/hooks/use-device-status";

interface OfflineBannerProps {
  /** What being offline means on this screen. */
  message: string;
  className?: string;
}

export function OfflineBanner({ message, className }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation("app");
  if (useIsOnline()) return null;
  return (
    <View className={className}>
      <Banner icon="cloud-off" tone="warning" title={t("offline.title")} message={message} density="dense" />
    </View>
  );
}
