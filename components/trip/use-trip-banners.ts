import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PROBLEM_APPEARANCE } from "@/common/presentation/appearance";
import { useNotificationsOffBanner } from "@/components/permissions/notifications-off-banner";
import { usePermissionRequest } from "@/components/permissions/use-permission-request";
import type { ActionBannerProps, BannerProps } from "@/components/ui/banner";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useIsUnplugged, usePermissions } from "@/hooks/use-device-status";
import { useIsShortWindow } from "@/hooks/use-is-short-window";
import { useIsBreakSuggested } from "@/hooks/use-trip";

export type TripBanner = BannerProps &
  Partial<ActionBannerProps> & {
    /** Shown beside the icon while the banner is collapsed. */
    collapsedLabel?: string;
  };

interface TripBanners {
  expandedBanners: TripBanner[];
  /** The less urgent banners, for which the map has no room. */
  collapsedBanners: TripBanner[];
  disclosureSheet: ReactNode;
}

export function useTripBanners(): TripBanners {
  const { t } = useTranslation("app");
  const navigation = useAppNavigation();
  const { missingLocationPermission } = usePermissions();
  const { requestPermission, disclosureSheet } = usePermissionRequest();
  const isBreakSuggested = useIsBreakSuggested();
  const isUnplugged = useIsUnplugged();
  const notificationsOffBanner = useNotificationsOffBanner();
  const expandedCount = useIsShortWindow() ? 1 : 2;

  const banners: TripBanner[] = [];
  if (missingLocationPermission) {
    banners.push({
      ...PROBLEM_APPEARANCE.location_off,
      title: t("trip.locationOffTitle"),
      message: t("trip.locationOffMessage"),
      actionLabel: t("permissions.fix"),
      onPress: () => requestPermission(missingLocationPermission),
    });
  }
  if (isBreakSuggested) {
    banners.push({
      icon: "free-breakfast",
      tone: "info",
      title: t("trip.breakTitle"),
      message: t("trip.breakMessage"),
      onPress: () => navigation.navigate("ChangeStatus", { isBreak: true }),
    });
  }
  if (isUnplugged)
    banners.push({
      icon: "power",
      tone: "warning",
      title: t("trip.powerTitle"),
      message: t("trip.powerMessage"),
      collapsedLabel: t("trip.notCharging"),
    });
  if (notificationsOffBanner) banners.push(notificationsOffBanner);

  return {
    expandedBanners: banners.slice(0, expandedCount),
    collapsedBanners: banners.slice(expandedCount),
    disclosureSheet,
  };
}
