import type { InfiniteData, QueryKey } from "@tanstack/react-query";

import type { ChatMessage, Delivery, DeliveryEvent } from "@/common/api";
import { applyDeliveryEvent } from "@/common/delivery/apply-delivery-event";
import { upsertItems } from "@/common/delivery/upsert-items";
import { getDeliveryKey } from "@/desk/src/api/delivery-queries";
import { FLEET_KEY } from "@/desk/src/api/fleet-queries";
import type { Page } from "@/desk/src/api/paging";
import { queryClient } from "@/desk/src/api/query-client";

import { createRefetchScheduler } from "./refetch-scheduler";

export const scheduleRefetch = createRefetchScheduler(queryClient);

export function applyEventToCache(event: DeliveryEvent): void {
  updateSnapshot(event);
  if (event.message) addMessageToCache(event.message);
  if (event.alert) prependItem(getDeliveryKey(event.deliveryId, "alerts"), event.alert);
  else scheduleRefetch(FLEET_KEY);
  if (event.statusChange) scheduleRefetch(getDeliveryKey(event.deliveryId, "progress"));
}

export function addMessageToCache(message: ChatMessage): void {
  prependItem(getDeliveryKey(message.deliveryId, "messages"), message);
}

function updateSnapshot(event: DeliveryEvent): void {
  const queryKey = getDeliveryKey(event.deliveryId, "snapshot");
  updateCachedData<Delivery>(queryKey, (delivery) => {
    const updated = applyDeliveryEvent(delivery, event);
    const hasMissedEvents = event.sequence > delivery.eventCursor + 1;
    if (hasMissedEvents || updated.routeVersion !== delivery.routeVersion) scheduleRefetch(queryKey);
    return updated;
  });
}

function prependItem<Item extends { id: string }>(queryKey: QueryKey, item: Item): void {
  updateCachedData<InfiniteData<Page<Item>>>(queryKey, (data) => ({
    ...data,
    pages: data.pages.map((page, index) =>
      index === 0 ? { ...page, items: upsertItems([item], page.items, "id") } : page,
    ),
  }));
}

function updateCachedData<Data>(queryKey: QueryKey, updateData: (data: Data) => Data): void {
  const state = queryClient.getQueryState<Data>(queryKey);
  // A response in flight would overwrite the update, and setQueryData clears an earlier invalidation.
  if (state?.fetchStatus === "fetching" || state?.isInvalidated) scheduleRefetch(queryKey);
  if (state?.data) queryClient.setQueryData<Data>(queryKey, updateData(state.data));
}
