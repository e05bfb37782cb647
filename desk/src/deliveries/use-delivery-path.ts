import { useLocation } from "react-router";

/** Returns a function that builds a path under /deliveries and keeps the list's filter. */
export function useDeliveryPath(): (deliveryId?: string, section?: string) => string {
  const { search } = useLocation();
  return (deliveryId, section) => ["/deliveries", deliveryId, section].filter(Boolean).join("/") + search;
}
