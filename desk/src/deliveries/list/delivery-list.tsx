import { useVirtualizer } from "@tanstack/react-virtual";
import { type KeyboardEvent, type ReactElement, useEffect, useMemo, useRef } from "react";

import type { DeliveryListItem, FleetCounts } from "@/common/api";
import { upsertItems } from "@/common/delivery/upsert-items";
import { joinDetails } from "@/common/format/join-details";
import { useLocalization } from "@/desk/src/preferences/localization-provider";

import { DeliveryRow } from "./delivery-row";

interface DeliveryListProps {
  deliveries: DeliveryListItem[];
  /** Puts a heading above those that need attention, and one above the others. */
  isGrouped: boolean;
  counts?: FleetCounts;
  selectedDeliveryId?: string;
  onEndReached?(): unknown;
}

const ESTIMATED_ROW_HEIGHT_PX = 64;
const FOCUS_STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

export function DeliveryList({
  deliveries,
  isGrouped,
  counts,
  selectedDeliveryId,
  onEndReached,
}: DeliveryListProps): ReactElement {
  const scrollRef = useRef<HTMLDivElement>(null);
  // A delivery that moves between two page requests appears on both pages.
  const rows = useMemo(() => upsertItems([], deliveries, "id"), [deliveries]);
  const virtualizer = useVirtualizer({
    count: rows.length,
    getScrollElement: () => scrollRef.current,
    getItemKey: (index) => rows[index]?.id ?? index,
    estimateSize: () => ESTIMATED_ROW_HEIGHT_PX,
    overscan: 6,
  });
  const virtualItems = virtualizer.getVirtualItems();
  // One row is a tab stop, so that Tab leaves a long list; the arrow keys move within it.
  const selectedItem = virtualItems.find(({ key }) => key === selectedDeliveryId);
  const tabStopIndex = selectedItem?.index ?? virtualizer.range?.startIndex;
  const isEndRendered = virtualItems.at(-1)?.index === rows.length - 1;

  useEffect(() => {
    if (isEndRendered) onEndReached?.();
  }, [isEndRendered, onEndReached]);

  return (
    <div ref={scrollRef} className="min-h-0 flex-1 overflow-y-auto" onKeyDown={moveFocus}>
      <ul className="relative" style={{ height: virtualizer.getTotalSize() }}>
        {virtualItems.map(({ key, index, start }) => {
          const delivery = rows[index];
          if (!delivery) return null;
          const startsGroup = isGrouped && delivery.needsAttention !== rows[index - 1]?.needsAttention;
          return (
            <li
              key={key}
              ref={virtualizer.measureElement}
              data-index={index}
              className="absolute inset-x-0"
              style={{ top: start }}
            >
              {startsGroup && <GroupHeading needsAttention={delivery.needsAttention} counts={counts} />}
              <DeliveryRow
                delivery={delivery}
                isSelected={delivery.id === selectedDeliveryId}
                isTabStop={index === tabStopIndex}
              />
            </li>
          );
        })}
      </ul>
    </div>
  );
}

function GroupHeading({
  needsAttention,
  counts,
}: {
  needsAttention: boolean;
  counts?: FleetCounts;
}): ReactElement {
  const { t, format } = useLocalization();
  const groupSize =
    counts &&
    format.numberFormats.integer.format(
      needsAttention ? counts.needsAttention : counts.active - counts.needsAttention,
    );
  return (
    <h2 className="border-b bg-background px-4 py-1.5 text-[11px] font-bold uppercase tracking-wider text-textSecondary">
      {joinDetails(needsAttention ? t("list.needsAttention") : t("list.onTheRoad"), groupSize)}
    </h2>
  );
}

function moveFocus(event: KeyboardEvent<HTMLElement>): void {
  const step = FOCUS_STEPS[event.key];
  if (!step) return;
  event.preventDefault();
  const links = [...event.currentTarget.querySelectorAll("a")];
  links[links.findIndex((link) => link === event.target) + step]?.focus();
}
