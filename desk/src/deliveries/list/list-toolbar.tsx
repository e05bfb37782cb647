import type { ReactElement } from "react";
import { MdBlock, MdClose, MdDownload, MdFilterList } from "react-icons/md";

import type { DeliveryView, FleetCounts } from "@/common/api";
import { DeliveryStatusSchema, DeliveryViewSchema } from "@/common/api/generated/schemas.gen";
import { isEnRoute } from "@/common/delivery/status";
import { STATUS_APPEARANCE } from "@/common/presentation/appearance";
import { downloadDeliveryList } from "@/desk/src/api/downloads";
import { useAction } from "@/desk/src/api/use-action";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { IconButton } from "@/desk/src/ui/button";
import { FilterChip } from "@/desk/src/ui/chips";
import { Menu } from "@/desk/src/ui/menu";
import { SHARED_ICONS } from "@/desk/src/ui/shared-icons";
import { UrlSearchInput } from "@/desk/src/ui/url-search-input";

import { useDeliveryFilter } from "./use-delivery-filter";

const COUNT_FIELDS: Record<DeliveryView, keyof FleetCounts> = {
  active: "active",
  not_started: "notStarted",
  unloaded: "unloaded",
  cancelled: "cancelled",
};

/** Shows which other list holds unread messages, such as a delivery note that arrives after unloading. */
function countUnreadMessages(counts: FleetCounts): Record<DeliveryView, number> {
  const { unreadMessages, unreadNotStarted, unreadUnloaded, unreadCancelled } = counts;
  return {
    active: unreadMessages - unreadNotStarted - unreadUnloaded - unreadCancelled,
    not_started: unreadNotStarted,
    unloaded: unreadUnloaded,
    cancelled: unreadCancelled,
  };
}

export function ListToolbar({ counts }: { counts?: FleetCounts }): ReactElement {
  const { t, format } = useLocalization();
  const [filter, setFilter] = useDeliveryFilter();
  const { query } = filter;
  const exportList = useAction(() => downloadDeliveryList(filter, format));
  const unreadCounts = counts && countUnreadMessages(counts);
  const chipViews = DeliveryViewSchema.enum.filter(
    (view) => view !== "cancelled" || view === filter.view || unreadCounts?.cancelled,
  );
  const statusItems = DeliveryStatusSchema.enum.filter(isEnRoute).map((status) => ({
    label: format.t(`status.${status}`),
    icon: SHARED_ICONS[STATUS_APPEARANCE[status].icon],
    onSelect: () => setFilter({ view: "active", status, query }),
  }));
  const cancelledItem = {
    label: `${t("list.view.cancelled")} ${counts?.cancelled ?? ""}`,
    icon: MdBlock,
    onSelect: () => setFilter({ view: "cancelled", query }),
  };

  return (
    <div className="space-y-2.5 border-b p-3">
      <div className="flex gap-1.5">
        <UrlSearchInput label={t("list.search")} />
        <Menu
          trigger={
            <IconButton icon={MdFilterList} label={t("list.filterMenu")} isPending={exportList.isPending} />
          }
          groups={[
            statusItems,
            [cancelledItem],
            [{ label: t("list.exportCsv"), icon: MdDownload, onSelect: exportList.mutate }],
          ]}
        />
      </div>
      <div className="flex flex-wrap gap-1.5">
        {chipViews.map((view) => (
          <FilterChip
            key={view}
            isSelected={view === filter.view}
            count={counts?.[COUNT_FIELDS[view]]}
            unreadCount={view === filter.view ? 0 : unreadCounts?.[view]}
            onClick={() => setFilter({ view, query })}
          >
            {t(`list.view.${view}`)}
          </FilterChip>
        ))}
        {filter.status && (
          <FilterChip isSelected icon={MdClose} onClick={() => setFilter({ view: filter.view, query })}>
            {format.t(`status.${filter.status}`)}
          </FilterChip>
        )}
      </div>
    </div>
  );
}
