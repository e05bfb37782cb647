import { MINUTE_MS } from "@/constants/time";

import { useAppState } from "./use-app-state";

/** The server-corrected time, rounded down to the minute. */
export function useNowMs(): number {
  return useAppState(({ nowMs }) => nowMs - (nowMs % MINUTE_MS));
}
