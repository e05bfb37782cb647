import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import {
  type DeliveryListItem,
  type DeliveryStatus,
  type DeliveryView,
  type FleetCounts,
  type FleetPosition,
  type FleetProblem,
  getFleetCounts,
  listDeliveries,
  listFleetPositions,
  listProblems,
  type ProblemState,
} from "@/common/api";

import { type PagedQuery, usePagedQuery } from "./paging";
import { client } from "./session";

export interface DeliveryFilter {
  view: DeliveryView;
  query?: string;
  status?: DeliveryStatus;
}

export const POSITION_POLL_INTERVAL_MS = 5_000;
/** Last-seen times, overrun stops and late arrivals change without an event. */
const LIST_POLL_INTERVAL_MS = 15_000;
const PAGE_SIZE = 100;

/** The prefix of every query that spans deliveries and that a delivery event can change. */
export const FLEET_KEY = ["fleet"];

export function useDeliveryList(filter: DeliveryFilter): PagedQuery<DeliveryListItem> {
  return usePagedQuery({
    queryKey: [...FLEET_KEY, "deliveries", filter],
    fetchPage: (cursor) => listDeliveries({ client, query: { ...filter, cursor, limit: PAGE_SIZE } }),
    refetchInterval: LIST_POLL_INTERVAL_MS,
    keepsPreviousData: filter.query !== undefined,
  });
}

export function useFleetCounts(query?: string): UseQueryResult<FleetCounts> {
  return useQuery({
    queryKey: [...FLEET_KEY, "counts", query],
    queryFn: async () => (await getFleetCounts({ client, query: { query } })).data,
    refetchInterval: LIST_POLL_INTERVAL_MS,
    placeholderData: keepPreviousData,
  });
}

export function useProblemList(state: ProblemState): PagedQuery<FleetProblem> {
  return usePagedQuery({
    queryKey: [...FLEET_KEY, "problems", state],
    fetchPage: (cursor) => listProblems({ client, query: { state, cursor } }),
  });
}

export function useFleetPositions(): UseQueryResult<FleetPosition[]> {
  return useQuery({
    queryKey: ["positions"],
    queryFn: async () => (await listFleetPositions({ client })).data.items,
    refetchInterval: POSITION_POLL_INTERVAL_MS,
    staleTime: 0,
    // Most positions change between polls, so a deep comparison would only cost time.
    structuralSharing: false,
  });
}
