import type { ReactElement } from "react";

import type { PagedQuery } from "@/desk/src/api/paging";
import { useLocalization } from "@/desk/src/preferences/localization-provider";

import { LoadMoreButton } from "./load-more-button";
import { QueryContent } from "./query-content";

interface PagedListCardProps<Item> {
  query: PagedQuery<Item>;
  empty: ReactElement;
  renderItem(item: Item): ReactElement;
}

export function PagedListCard<Item>({ query, empty, renderItem }: PagedListCardProps<Item>): ReactElement {
  const { t } = useLocalization();
  return (
    <div className="divide-y rounded-card border bg-surface">
      <QueryContent query={query} empty={empty}>
        {(items) => <ul className="divide-y">{items.map(renderItem)}</ul>}
      </QueryContent>
      <LoadMoreButton queries={[query]} label={t("action.showMore")} />
    </div>
  );
}
