import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { isOperatorPoint } from "@/common/delivery/points";
import { joinDetails } from "@/common/format/join-details";
import { ChatButton } from "@/components/chat/chat-links";
import { MapCard } from "@/components/map/map-card";
import { InterruptedDraftNotice } from "@/components/notices/interrupted-draft-notice";
import { UnsentDataBanner } from "@/components/notices/unsent-data-banner";
import { CloseDeliveryButton } from "@/components/summary/close-delivery-button";
import { ShareReportButton } from "@/components/summary/share-report-button";
import { StatusHistory } from "@/components/summary/status-history";
import { TripFigures } from "@/components/summary/trip-figures";
import { IconTile } from "@/components/ui/icon-tile";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { useDelivery } from "@/hooks/use-delivery";
import { useTripSummary } from "@/hooks/use-trip-summary";

export function SummaryScreen(): ReactElement | null {
  const { t } = useTranslation("app");
  const delivery = useDelivery();
  const { track, distanceKm } = useTripSummary();
  const stops = useMemo(() => delivery?.points.filter(isOperatorPoint) ?? [], [delivery?.points]);
  if (!delivery) return null;

  return (
    <ScrollScreen
      contentClassName="pb-1 pt-1"
      header={
        <ScreenHeader
          title={t("summary.title")}
          subtitle={joinDetails(delivery.code, t("summary.trackingStopped"))}
          leading={<IconTile icon="check" tone="success" size="medium" />}
        />
      }
      footer={
        <>
          <View className="flex-row gap-3">
            <View className="flex-1">
              <ShareReportButton delivery={delivery} />
            </View>
            <ChatButton />
          </View>
          <CloseDeliveryButton label={t("general.done")} />
        </>
      }
    >
      <InterruptedDraftNotice />
      <UnsentDataBanner />
      {track.length > 0 && <MapCard accessibilityLabel={t("summary.map")} track={track} points={stops} />}
      <TripFigures delivery={delivery} distanceKm={distanceKm} />
      <StatusHistory delivery={delivery} />
    </ScrollScreen>
  );
}
