import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { Button } from "@/components/ui/button";
import { useIsShortWindow } from "@/hooks/use-is-short-window";
import type { PointProgress } from "@/lib/trip/trip-progress";

import { PointCard, PointRow } from "./point-views";

/** Earlier points are collapsed, so that the next stop is among the rows that the list renders first. */
const SHOWN_FINISHED_COUNT = 5;
/** The part of the preceding rows that stays visible above the next stop. */
const NEXT_STOP_OFFSET_DP = { short: 76, regular: 212 };

interface PointListProps {
  points: PointProgress[];
  nextPointId: string | null;
}

/** One point is expanded: the one that the driver tapped, or else the next stop. */
export function PointList({ points, nextPointId }: PointListProps): ReactElement {
  const { t } = useTranslation("app");
  const listRef = useRef<FlatList<PointProgress>>(null);
  const revealedPointId = useRef<string | null>(null);
  const viewOffset = useIsShortWindow() ? NEXT_STOP_OFFSET_DP.short : NEXT_STOP_OFFSET_DP.regular;
  const [selectedPointId, setSelectedPointId] = useState<string | null>(null);
  const [isHistoryShown, setIsHistoryShown] = useState(false);
  const expandedPointId = points.some(({ point }) => point.id === selectedPointId)
    ? selectedPointId
    : nextPointId;
  const hiddenCount = isHistoryShown ? 0 : Math.max(0, points.findIndex(isUnfinished) - SHOWN_FINISHED_COUNT);
  const shownPoints = points.slice(hiddenCount);

  // Each visit to the tab starts at the next stop.
  useFocusEffect(useCallback(() => setSelectedPointId(null), []));

  function isCardBoundary(index: number): boolean {
    const neighbour = shownPoints[index];
    return !neighbour || neighbour.point.id === expandedPointId;
  }

  /** Scrolls once for each next stop, a frame after its layout, when the list has measured its row. */
  function revealNextStop(index: number): void {
    if (expandedPointId !== nextPointId || revealedPointId.current === nextPointId) return;
    revealedPointId.current = nextPointId;
    requestAnimationFrame(() => listRef.current?.scrollToIndex({ index, viewOffset, animated: false }));
  }

  return (
    <FlatList
      ref={listRef}
      data={shownPoints}
      keyExtractor={({ point }) => point.id}
      contentContainerClassName="px-4 pb-1 pt-3"
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listRef.current?.scrollToOffset({ offset: index * averageItemLength - viewOffset, animated: false })
      }
      ListHeaderComponent={
        hiddenCount > 0 ? (
          <Button
            label={t("tasks.showEarlier", { amount: hiddenCount })}
            icon="expand-less"
            variant="outlined"
            isCompact
            className="mb-3"
            onPress={() => setIsHistoryShown(true)}
          />
        ) : null
      }
      renderItem={({ item, index }) =>
        item.point.id === expandedPointId ? (
          <View onLayout={() => revealNextStop(index)}>
            {/* A stop stays expanded once it is done, so that a double tap cannot complete the following one. */}
            <PointCard progress={item} onMarkedDone={() => setSelectedPointId(item.point.id)} />
          </View>
        ) : (
          <PointRow
            progress={item}
            isFirst={isCardBoundary(index - 1)}
            isLast={isCardBoundary(index + 1)}
            onPress={() => setSelectedPointId(item.point.id)}
          />
        )
      }
    />
  );
}

function isUnfinished({ point, isPassed }: PointProgress): boolean {
  return point.state !== "done" && (!isPassed || point.type === "task");
}
