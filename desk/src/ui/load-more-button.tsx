import type { ReactElement } from "react";

import type { PagedQuery } from "@/desk/src/api/paging";
import { useAction } from "@/desk/src/api/use-action";

import { Button } from "./button";

/** Loads the next page of each query that has one. */
export function LoadMoreButton({
  queries,
  label,
}: {
  queries: PagedQuery<unknown>[];
  label: string;
}): ReactElement | null {
  const incompleteQueries = queries.filter((query) => query.hasNextPage);
  const loadPages = useAction(() =>
    Promise.all(incompleteQueries.map((query) => query.fetchNextPage({ throwOnError: true }))),
  );
  if (incompleteQueries.length === 0) return null;
  return (
    <div className="flex justify-center p-3">
      <Button size="small" isPending={loadPages.isPending} onClick={() => loadPages.mutate()}>
        {label}
      </Button>
    </div>
  );
}
