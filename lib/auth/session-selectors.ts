import type { AppState } from "@/lib/state/app-state";

/** The account that requests can be sent under; null while signed out or after the session has expired. */
export function selectAccountId({ user, isSessionExpired }: AppState): string | null {
  return user && !isSessionExpired ? user.id : null;
}
