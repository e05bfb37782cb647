import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { Button } from "@/components/ui/button";
import type { PointProgress } from "@/lib/trip/trip-progress";

import { StalePositionNote } from "./arrival-time";
import { PointCard, PointRow } from "./point-views";

/** Earlier points are collapsed, so that the next stop is on screen without scrolling. */
const SHOWN_PASSED_COUNT = 2;

interface PointListProps {
  points: PointProgress[];
  nextPointId: string | null;
}

/** One point is expanded: the one that the driver tapped, or else the next stop. */
export function PointList({ points, nextPointId }: PointListProps): ReactElement {
  const { t } = useTranslation("app");
  const [selectedPointId, setSelectedPointId] = useState<string | null>(null);
  const [isHistoryShown, setIsHistoryShown] = useState(false);
  const expandedPointId = selectedPointId ?? nextPointId;
  const firstOpenIndex = points.findIndex(
    (progress) => progress.point.id === nextPointId || !isFinished(progress),
  );
  const hiddenCount = isHistoryShown ? 0 : Math.max(0, firstOpenIndex - SHOWN_PASSED_COUNT);
  const shownPoints = points.slice(hiddenCount);

  function isCardBoundary(index: number): boolean {
    const neighbour = shownPoints[index];
    return !neighbour || neighbour.point.id === expandedPointId;
  }

  return (
    <FlatList
      data={shownPoints}
      keyExtractor={({ point }) => point.id}
      contentContainerClassName="px-4 pb-1 pt-1"
      ListHeaderComponent={
        <>
          <StalePositionNote className="pb-3" />
          {hiddenCount > 0 && (
            <Button
              label={t("tasks.showEarlier", { amount: hiddenCount })}
              icon="expand-less"
              variant="outlined"
              isCompact
              className="mb-3"
              onPress={() => setIsHistoryShown(true)}
            />
          )}
        </>
      }
      renderItem={({ item, index }) =>
        item.point.id === expandedPointId ? (
          <PointCard progress={item} onMarkedDone={() => setSelectedPointId(null)} />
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

function isFinished({ point, isPassed }: PointProgress): boolean {
  return point.state === "done" || (isPassed && point.type !== "task");
}
