import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";

import type { DeliveryHeader } from "@/common/api";

import { useAppServices } from "./app-context";

/** Newest first. */
export function usePastDeliveries(): UseInfiniteQueryResult<DeliveryHeader[]> {
  const { reports } = useAppServices();
  return useInfiniteQuery({
    queryKey: ["past-deliveries"],
    queryFn: ({ pageParam }) => reports.fetchPastDeliveries(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
