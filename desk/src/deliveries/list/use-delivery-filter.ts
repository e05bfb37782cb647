import { useSearchParams } from "react-router";

import { DeliveryStatusSchema, DeliveryViewSchema } from "@/common/api/generated/schemas.gen";
import type { DeliveryFilter } from "@/desk/src/api/fleet-queries";
import { useSearchQuery } from "@/desk/src/ui/url-search-input";

/** The list's filter, which is stored in the URL. An unknown parameter value is ignored. */
export function useDeliveryFilter(): [DeliveryFilter, (filter: DeliveryFilter) => void] {
  const [searchParams, setSearchParams] = useSearchParams();
  const filter = {
    query: useSearchQuery(),
    view: DeliveryViewSchema.enum.find((view) => view === searchParams.get("view")) ?? "active",
    status: DeliveryStatusSchema.enum.find((status) => status === searchParams.get("status")),
  };
  return [filter, (nextFilter) => setSearchParams(Object.entries(nextFilter).filter(([, value]) => value))];
}
