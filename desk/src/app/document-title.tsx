import type { ReactElement } from "react";

import { useFleetCounts } from "@/desk/src/api/fleet-queries";

/** The tab's title, led by the number of unacknowledged problems and unread messages. */
export function DocumentTitle({ title }: { title: string }): ReactElement {
  const { data: counts } = useFleetCounts();
  const newItemCount = counts ? counts.unacknowledgedProblems + counts.unreadMessages : 0;
  const prefix = newItemCount > 0 ? `(${newItemCount}) ` : "";
  return <title>{`${prefix}${title} · Kilopost`}</title>;
}
