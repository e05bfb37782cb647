import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import type { DeliveryHeader } from "@/common/api";
import { joinDetails } from "@/common/format/join-details";
import { formatDistance } from "@/common/format/measurements";
import { formatDate } from "@/common/format/times";
import { STATUS_APPEARANCE } from "@/common/presentation/appearance";
import { describeError } from "@/common/presentation/describe-error";
import { ShareReportButton } from "@/components/summary/share-report-button";
import { ActionBanner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { ListSkeleton } from "@/components/ui/skeleton";
import { StateView } from "@/components/ui/state-view";
import { usePastDeliveries } from "@/hooks/use-past-deliveries";
import { useFormatContext } from "@/hooks/use-settings";

export function PastDeliveryList(): ReactElement {
  const { t } = useTranslation("app");
  const format = useFormatContext();
  const {
    data: deliveries,
    error,
    isPending,
    isFetching,
    isFetchingNextPage,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = usePastDeliveries();

  if (isPending) {
    return (
      <View className="px-4">
        <ListSkeleton rowCount={4} />
      </View>
    );
  }
  if (!deliveries) {
    return (
      <StateView
        icon="cloud-off"
        tone="warning"
        title={t("pastDeliveries.errorTitle")}
        message={describeError(format, error)}
      >
        <Button label={t("general.retry")} icon="refresh" onPress={() => void refetch()} />
      </StateView>
    );
  }
  if (deliveries.length === 0) {
    return (
      <StateView
        icon="history"
        tone="success"
        title={t("pastDeliveries.emptyTitle")}
        message={t("pastDeliveries.emptyMessage")}
      />
    );
  }
  return (
    <FlatList
      data={deliveries}
      renderItem={({ item }) => <PastDeliveryCard delivery={item} />}
      contentContainerClassName="gap-3 px-4 pb-4"
      onEndReached={() => {
        if (hasNextPage && !isFetching && !error) void fetchNextPage();
      }}
      ListFooterComponent={
        <>
          {isFetchingNextPage && <ListSkeleton rowCount={1} />}
          {error && (
            <ActionBanner
              icon="cloud-off"
              tone="warning"
              title={describeError(format, error)}
              actionLabel={t("general.retry")}
              onPress={() => void refetch()}
            />
          )}
        </>
      }
    />
  );
}

function PastDeliveryCard({ delivery }: { delivery: DeliveryHeader }): ReactElement {
  const format = useFormatContext();
  return (
    <Card className="pt-1">
      <ListRow
        appearance={STATUS_APPEARANCE[delivery.status]}
        title={delivery.title}
        detail={joinDetails(
          formatDate(format, delivery.endedAt ?? delivery.createdAt),
          formatDistance(format, delivery.distanceKm),
          delivery.code,
        )}
      />
      <ShareReportButton delivery={delivery} isCompact />
    </Card>
  );
}
