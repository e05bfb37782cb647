import type { StopReason } from "@/common/api";

/** The legal break and daily rest. Refuelling and loading have no usual length. */
export const DEFAULT_STOP_MINUTES: Record<StopReason, number | null> = {
  break: 45,
  rest: 11 * 60,
  fuel: null,
  loading: null,
};
