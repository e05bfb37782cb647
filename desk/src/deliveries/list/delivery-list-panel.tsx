import { type ReactElement, useEffect, useEffectEvent } from "react";
import { MdAdd, MdLocalShipping, MdSearchOff } from "react-icons/md";

import { isEnRoute } from "@/common/delivery/status";
import { mergeClasses } from "@/common/presentation/merge-classes";
import { useDelivery } from "@/desk/src/api/delivery-queries";
import { useDeliveryList, useFleetCounts } from "@/desk/src/api/fleet-queries";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { Button, ButtonLink } from "@/desk/src/ui/button";
import { EmptyState } from "@/desk/src/ui/empty-state";
import { QueryContent } from "@/desk/src/ui/query-content";

import { DeliveryList } from "./delivery-list";
import { ListToolbar } from "./list-toolbar";
import { useDeliveryFilter } from "./use-delivery-filter";

export function DeliveryListPanel({ selectedDeliveryId }: { selectedDeliveryId?: string }): ReactElement {
  const { t } = useLocalization();
  const [filter] = useDeliveryFilter();
  useActiveViewOnStart(selectedDeliveryId);
  const listQuery = useDeliveryList(filter);
  const { data: counts } = useFleetCounts(filter.query);
  const canLoadMore = listQuery.hasNextPage && !listQuery.isFetching && !listQuery.isError;
  return (
    <section
      aria-label={t("navigation.deliveries")}
      // A narrow window has room for the map and one panel, so the detail replaces the list.
      className={mergeClasses(
        "flex w-[360px] max-[1179px]:w-[420px] shrink-0 flex-col border-r min-[1340px]:w-[400px]",
        selectedDeliveryId && "max-[1179px]:invisible",
      )}
    >
      <ListToolbar counts={counts} />
      <QueryContent query={listQuery} empty={<EmptyList />}>
        {(deliveries) => (
          <DeliveryList
            key={JSON.stringify(filter)}
            deliveries={deliveries}
            isGrouped={filter.view === "active"}
            counts={filter.status ? undefined : counts}
            selectedDeliveryId={selectedDeliveryId}
            onEndReached={canLoadMore ? listQuery.fetchNextPage : undefined}
          />
        )}
      </QueryContent>
    </section>
  );
}

/** Leaves the "Not started" view when the open delivery starts, so that its row stays in the list. */
function useActiveViewOnStart(deliveryId: string | undefined): void {
  const [{ view, query }, setFilter] = useDeliveryFilter();
  const status = useDelivery(deliveryId).data?.status;
  const isActive = status !== undefined && isEnRoute(status);
  const showActiveView = useEffectEvent(() => {
    if (view === "not_started") setFilter({ view: "active", query });
  });
  useEffect(() => {
    if (isActive) showActiveView();
  }, [isActive]);
}

function EmptyList(): ReactElement {
  const { t } = useLocalization();
  const [{ view, query, status }, setFilter] = useDeliveryFilter();
  if (query || status) {
    return (
      <EmptyState
        icon={MdSearchOff}
        title={t("list.noMatchTitle")}
        description={t("list.noMatchDescription")}
      >
        <Button onClick={() => setFilter({ view })}>{t("list.clearFilter")}</Button>
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={MdLocalShipping}
      title={t(`list.emptyTitle.${view}`)}
      description={t(`list.emptyDescription.${view}`)}
    >
      <ButtonLink to="/deliveries/new" icon={MdAdd}>
        {t("editor.create")}
      </ButtonLink>
    </EmptyState>
  );
}
