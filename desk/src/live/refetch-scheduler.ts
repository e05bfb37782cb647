import type { Query, QueryClient, QueryKey } from "@tanstack/react-query";

const BURST_WINDOW_MS = 100;
const MIN_REFETCH_INTERVAL_MS = 2_000;

/**
 * Returns a function that marks the queries under a key prefix as changed.
 * However often it is called, a query refetches at most once in MIN_REFETCH_INTERVAL_MS.
 */
export function createRefetchScheduler(queryClient: QueryClient): (keyPrefix: QueryKey) => void {
  const changedQueries = new Set<Query>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refetchChangedQueries(): void {
    timer = changedQueries.size > 0 ? setTimeout(refetchChangedQueries, MIN_REFETCH_INTERVAL_MS) : undefined;
    for (const query of changedQueries) {
      // A response in flight can predate the change, so its query stays marked for the next round.
      if (query.state.fetchStatus === "fetching") continue;
      changedQueries.delete(query);
      void queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
    }
  }

  return (keyPrefix) => {
    for (const query of queryClient.getQueryCache().findAll({ queryKey: keyPrefix }))
      changedQueries.add(query);
    if (changedQueries.size > 0) timer ??= setTimeout(refetchChangedQueries, BURST_WINDOW_MS);
  };
}
