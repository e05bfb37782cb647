import { Fragment, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { ActionBanner, Banner } from "@/components/ui/banner";
import { Icon } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";

import type { TripBanner } from "./use-trip-banners";

interface TripBannerViewProps {
  banner: TripBanner;
  onBeforeAction?: () => void;
}

export function TripBannerView({ banner, onBeforeAction }: TripBannerViewProps): ReactElement {
  const { onPress } = banner;
  if (!onPress) return <Banner {...banner} />;
  return (
    <ActionBanner
      {...banner}
      onPress={() => {
        onBeforeAction?.();
        onPress();
      }}
    />
  );
}

/** One button with the icon of each banner; it opens them in a sheet. */
export function CollapsedBanners({ banners }: { banners: TripBanner[] }): ReactElement {
  const { t } = useTranslation("app");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t("trip.moreNotices")}: ${banners.map(({ title }) => title).join(" ")}`}
        onPress={() => setIsSheetOpen(true)}
        className="active:opacity-70"
      >
        <Pill className="gap-0.5 px-3">
          {banners.map(({ icon, tone, collapsedLabel }) => (
            <Fragment key={icon}>
              <Icon name={icon} color={tone} size={22} />
              {collapsedLabel ? (
                <Text variant="secondaryLabel" tone={tone} maxFontSizeMultiplier={1.3} className="pr-1">
                  {collapsedLabel}
                </Text>
              ) : null}
            </Fragment>
          ))}
        </Pill>
      </Pressable>
      {isSheetOpen && (
        <Sheet
          appearance={{ icon: "info", tone: "warning" }}
          title={t("trip.moreNotices")}
          onClose={closeSheet}
        >
          {banners.map((banner) => (
            <TripBannerView key={banner.icon} banner={banner} onBeforeAction={closeSheet} />
          ))}
        </Sheet>
      )}
    </>
  );
}
