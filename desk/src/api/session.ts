import { create } from "zustand";

import {
  type DeskSession,
  logInToDesk,
  type LoginRequest,
  logOutOfDesk,
  refreshDeskSession,
  type User,
} from "@/common/api";
import { type AccessTokenSource, createApiClient } from "@/common/api/api-client";
import { isUnauthorizedError } from "@/common/api/api-error";
import { hasUnsavedInput } from "@/desk/src/ui/unsaved-input";

import { CLIENT_OPTIONS, publicClient } from "./public-client";
import { queryClient } from "./query-client";

interface SessionState {
  /**
   * `expired` keeps the current view mounted, so that signing in again saves its unsaved input.
   * `replaced` means that the cookie now belongs to another operator than `user`.
   */
  status: "unknown" | "signedOut" | "signedIn" | "expired" | "replaced";
  /** Stays set after a sign-out, so that the screens can render until they unmount. */
  user?: User;
  /** Held only in memory; the refresh token is in an HttpOnly cookie. */
  accessToken?: string;
}

export const useSession = create<SessionState>(() => ({ status: "unknown" }));

let pendingRefresh: Promise<string> | undefined;

export const tokenSource: AccessTokenSource = {
  getAccessToken: async () => useSession.getState().accessToken ?? tokenSource.refreshAccessToken(),
  refreshAccessToken() {
    pendingRefresh ??= requestAccessToken().finally(() => (pendingRefresh = undefined));
    return pendingRefresh;
  },
};

export const client = createApiClient({ ...CLIENT_OPTIONS, tokenSource });

export function useCurrentUser(): User {
  const user = useSession((session) => session.user);
  if (!user) throw new Error("useCurrentUser requires a signed-in session");
  return user;
}

export async function signIn(credentials: LoginRequest): Promise<void> {
  const { data: session } = await logInToDesk({ client: publicClient, body: credentials });
  storeSession(session);
  void queryClient.invalidateQueries();
}

export async function signOut(): Promise<void> {
  await logOutOfDesk({ client: publicClient });
  clearSession("signedOut");
}

async function requestAccessToken(): Promise<string> {
  try {
    const { data: session } = await refreshDeskSession({ client: publicClient });
    storeSession(session);
    return session.accessToken;
  } catch (error) {
    if (isUnauthorizedError(error)) clearSession(hasUnsavedInput() ? "expired" : "signedOut");
    throw error;
  }
}

/** Refuses another operator's session, so that no pending request or unsent message is sent under their name. */
function storeSession(session: DeskSession): void {
  const { user } = useSession.getState();
  if (user && user.id !== session.user.id) {
    clearSession("replaced");
    throw new Error(`store session of user ${session.user.id}: the page holds data of user ${user.id}`);
  }
  useSession.setState({ status: "signedIn", ...session });
}

export function clearSession(status: "signedOut" | "expired" | "replaced"): void {
  useSession.setState({ status, accessToken: undefined });
}
