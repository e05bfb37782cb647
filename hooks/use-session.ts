import type { User } from "@/common/api";
import { selectHasActiveDelivery } from "@/lib/delivery/delivery-selectors";

import { useAppState } from "./use-app-state";

interface SessionState {
  /** Stays set while `isSessionExpired`. */
  user: User | null;
  isSessionExpired: boolean;
  /** Blocks sign-out and account deletion. */
  hasActiveDelivery: boolean;
}

export function useSession(): SessionState {
  return useAppState((state) => ({
    user: state.user,
    isSessionExpired: state.isSessionExpired,
    hasActiveDelivery: selectHasActiveDelivery(state),
  }));
}
