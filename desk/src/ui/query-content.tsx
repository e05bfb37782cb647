import type { UseQueryResult } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useState } from "react";
import { MdCloudOff, MdRefresh } from "react-icons/md";

import { describeError } from "@/common/presentation/describe-error";
import { useLocalization } from "@/desk/src/preferences/localization-provider";

import { Button } from "./button";
import { EmptyState } from "./empty-state";

interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data>, "data" | "error" | "errorUpdateCount" | "isFetching" | "refetch">;
  /** Shown when the data is an empty array. */
  empty?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders a query's loading, error, empty or loaded state. Cached data stays visible when a refetch fails. */
export function QueryContent<Data>({ query, empty, children }: QueryContentProps<Data>): ReactNode {
  const { data, errorUpdateCount } = query;
  if (data === undefined) return errorUpdateCount > 0 ? <ErrorState query={query} /> : <SkeletonRows />;
  return empty && Array.isArray(data) && data.length === 0 ? empty : children(data);
}

export function ErrorState({
  query,
}: {
  query: Pick<UseQueryResult, "error" | "isFetching" | "refetch">;
}): ReactElement {
  const { t, format } = useLocalization();
  // A query without data clears its error while it refetches, and the message must not flicker with each poll.
  const [error, setError] = useState(query.error);
  if (query.error && query.error !== error) setError(query.error);
  return (
    <div role="alert" className="m-auto">
      <EmptyState
        icon={MdCloudOff}
        tone="danger"
        title={t("state.errorTitle")}
        description={describeError(format, error)}
      >
        <Button icon={MdRefresh} isPending={query.isFetching} onClick={() => query.refetch()}>
          {t("action.retry")}
        </Button>
      </EmptyState>
    </div>
  );
}

const SKELETON_WIDTH_CLASSES = ["w-3/5", "w-4/5", "w-1/2", "w-2/3", "w-2/5"];

function SkeletonRows(): ReactElement {
  const { t } = useLocalization();
  return (
    <div
      role="status"
      aria-label={t("state.loading")}
      className="w-full space-y-6 p-4 motion-safe:animate-pulse"
    >
      {SKELETON_WIDTH_CLASSES.map((widthClass) => (
        <div key={widthClass} className="flex items-center gap-3">
          <div className="size-10 rounded-xl bg-fill" />
          <div className="flex-1 space-y-2">
            <div className={`h-3.5 rounded-full bg-fill ${widthClass}`} />
            <div className="h-3 w-1/3 rounded-full bg-fill" />
          </div>
        </div>
      ))}
    </div>
  );
}
