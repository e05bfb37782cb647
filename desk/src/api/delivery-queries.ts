import { type QueryKey, skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import {
  type AlertEvent,
  type ChatMessage,
  type Delivery,
  type DeliveryProgress,
  getDelivery,
  getProgress,
  getTrack,
  listAlerts,
  listMessages,
  type Track,
} from "@/common/api";
import { isBeforeStart } from "@/common/delivery/status";

import { POSITION_POLL_INTERVAL_MS } from "./fleet-queries";
import { mergeTrack } from "./merge-track";
import { type PagedQuery, usePagedQuery } from "./paging";
import { queryClient } from "./query-client";
import { client } from "./session";

type DeliveryResource = "snapshot" | "progress" | "track" | "messages" | "alerts" | "links";

export function getDeliveryKey(id: string | undefined, resource?: DeliveryResource): QueryKey {
  return resource ? ["delivery", id, resource] : ["delivery", id];
}

export function useDelivery(id: string | undefined): UseQueryResult<Delivery> {
  return useQuery({
    queryKey: getDeliveryKey(id, "snapshot"),
    queryFn: id ? () => fetchDelivery(id) : skipToken,
  });
}

/** Returns the cached delivery, or fetches it. */
export function loadDelivery(id: string): Promise<Delivery> {
  return queryClient.ensureQueryData({
    queryKey: getDeliveryKey(id, "snapshot"),
    queryFn: () => fetchDelivery(id),
  });
}

export function useProgress(delivery: Delivery | undefined): UseQueryResult<DeliveryProgress> {
  return useQuery({
    queryKey: getDeliveryKey(delivery?.id, "progress"),
    queryFn: delivery
      ? async () => (await getProgress({ client, path: { id: delivery.id } })).data
      : skipToken,
    refetchInterval: getPollInterval(delivery),
    staleTime: POSITION_POLL_INTERVAL_MS,
  });
}

export function useTrack(id: string | undefined): UseQueryResult<Track> {
  const { data: delivery } = useDelivery(id);
  return useQuery({
    queryKey: getDeliveryKey(id, "track"),
    queryFn: id ? () => extendTrack(id) : skipToken,
    refetchInterval: getPollInterval(delivery),
    staleTime: POSITION_POLL_INTERVAL_MS,
    structuralSharing: false,
  });
}

export function useMessages(id: string): PagedQuery<ChatMessage> {
  return usePagedQuery({
    queryKey: getDeliveryKey(id, "messages"),
    fetchPage: (cursor) => listMessages({ client, path: { id }, query: { cursor } }),
  });
}

export function useAlerts(id: string): PagedQuery<AlertEvent> {
  return usePagedQuery({
    queryKey: getDeliveryKey(id, "alerts"),
    fetchPage: (cursor) => listAlerts({ client, path: { id }, query: { cursor } }),
  });
}

/** Polling continues after UNLOADED, because queued fixes can still arrive, and they cause no event. */
function getPollInterval(delivery: Delivery | undefined): number | false {
  return delivery !== undefined && !isBeforeStart(delivery.status) && POSITION_POLL_INTERVAL_MS;
}

export async function fetchDelivery(id: string): Promise<Delivery> {
  return (await getDelivery({ client, path: { id } })).data;
}

async function extendTrack(id: string): Promise<Track> {
  const previous = queryClient.getQueryData<Track>(getDeliveryKey(id, "track"));
  const { data: update } = await getTrack({
    client,
    path: { id },
    query: { cursor: previous?.cursor || undefined },
  });
  return mergeTrack(previous, update);
}
