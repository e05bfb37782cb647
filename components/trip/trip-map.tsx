import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Delivery } from "@/common/api";
import { describeStopReason } from "@/common/presentation/describe-stop-reason";
import { StatusChip } from "@/components/status/status-chip";
import { IconButton } from "@/components/ui/icon-button";
import { WeatherChip } from "@/components/weather/weather-chip";
import { useDeviceComponents } from "@/hooks/app-context";
import { useNowMs } from "@/hooks/use-now";
import { useFormatContext } from "@/hooks/use-settings";
import { useTheme } from "@/hooks/use-theme";
import type { MapCameraMode, MapProps } from "@/lib/device/map";
import type { TripProgress } from "@/lib/trip/trip-progress";

import { CollapsedBanners, TripBannerView } from "./trip-banners";
import { useTripBanners } from "./use-trip-banners";

/** The map continues this far under the panel, to fill the panel's rounded corners. */
const PANEL_OVERLAP_DP = 24;
const NO_TRACK: MapProps["track"] = [];

interface TripMapProps {
  delivery: Delivery;
  progress: TripProgress;
}

/** Fills the room that the panel leaves, and is at least as high as the controls that lie over it. */
export function TripMap({ delivery, progress }: TripMapProps): ReactElement {
  const { t } = useTranslation("app");
  const format = useFormatContext();
  const nowMs = useNowMs();
  const { Map } = useDeviceComponents();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const { expandedBanners, collapsedBanners, disclosureSheet } = useTripBanners();
  const [cameraMode, setCameraMode] = useState<MapCameraMode>("follow");
  const [overlayHeight, setOverlayHeight] = useState(0);
  const isFollowing = cameraMode === "follow";

  return (
    <View className="grow justify-between">
      <View className="absolute left-0 right-0 top-0" style={{ bottom: -PANEL_OVERLAP_DP }}>
        <Map
          accessibilityLabel={t("trip.map")}
          position={progress.position}
          route={progress.route}
          track={NO_TRACK}
          points={delivery.points}
          nextPointId={progress.nextStop?.point.id ?? null}
          cameraMode={cameraMode}
          onDrag={() => setCameraMode("free")}
          colorScheme={scheme}
          edgePadding={{ top: overlayHeight, right: 0, bottom: PANEL_OVERLAP_DP, left: 0 }}
        />
      </View>
      <View
        pointerEvents="box-none"
        className="gap-2 px-4"
        style={{ paddingTop: insets.top }}
        onLayout={(event) => setOverlayHeight(event.nativeEvent.layout.height)}
      >
        <View pointerEvents="box-none" className="flex-row items-start justify-between gap-2 pt-2">
          <StatusChip status={delivery.status} detail={describeStopReason(format, delivery, nowMs)} />
          <WeatherChip />
        </View>
        {expandedBanners.map((banner) => (
          <TripBannerView key={banner.icon} banner={{ ...banner, density: "dense" }} />
        ))}
      </View>
      {/* Both controls are at the right, because the map provider's logo is at the left. */}
      <View pointerEvents="box-none" className="flex-row justify-end gap-2 px-4 py-2">
        {collapsedBanners.length > 0 && <CollapsedBanners banners={collapsedBanners} />}
        {(progress.position !== null || !isFollowing) && (
          <IconButton
            icon={isFollowing ? "zoom-out-map" : "my-location"}
            label={t(isFollowing ? "trip.showRoute" : "trip.followTruck")}
            onPress={() => setCameraMode(isFollowing ? "fit" : "follow")}
          />
        )}
      </View>
      {disclosureSheet}
    </View>
  );
}
