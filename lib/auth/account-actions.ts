import * as api from "@/common/api";
import { REQUEST_TIMEOUT_MS } from "@/constants/sync";
import { selectHasActiveDelivery } from "@/lib/delivery/delivery-selectors";
import { clearDeliveryState } from "@/lib/delivery/delivery-state";
import { createLocalError } from "@/lib/runtime/local-error";
import { logFailure } from "@/lib/runtime/log-failure";
import type { Runtime } from "@/lib/runtime/runtime";
import { waitWithTimeout } from "@/lib/runtime/wait-with-timeout";
import { selectAppLanguage } from "@/lib/settings/localization";
import type { AppState, PersistedState } from "@/lib/state/app-state";
import type { SyncScheduler } from "@/lib/sync/sync-scheduler";

import { saveProfile } from "./save-profile";

export interface AccountActions {
  signIn(credentials: api.LoginRequest): Promise<void>;
  registerDriver(details: Omit<api.RegisterRequest, "language">): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  /** Also signs in with the new password. */
  resetPassword(confirmation: api.PasswordResetConfirmation): Promise<void>;
  changePassword(passwords: api.PasswordChange): Promise<void>;
  updateProfile(changes: Omit<api.ProfileUpdate, "language">): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(password: string): Promise<void>;
}

export function createAccountActions(runtime: Runtime, scheduler: SyncScheduler): AccountActions {
  const { store, session } = runtime;
  const { publicClient } = session;

  async function signIn({ email, password }: api.LoginRequest): Promise<void> {
    const { data } = await api.logIn({ client: publicClient, body: { email, password } });
    await startSession(runtime, scheduler, data);
  }

  return {
    signIn,
    async registerDriver(details) {
      const body = {
        ...details,
        phone: details.phone || null,
        language: selectAppLanguage(store.getState()),
      };
      const { data } = await api.registerDriver({ client: publicClient, body });
      await startSession(runtime, scheduler, data);
    },
    async requestPasswordReset(email) {
      await api.requestPasswordReset({ client: publicClient, body: { email } });
    },
    async resetPassword(confirmation) {
      await api.confirmPasswordReset({ client: publicClient, body: confirmation });
      await signIn(confirmation);
    },
    async changePassword(passwords) {
      await api.changePassword({ client: session.getConnection().client, body: passwords });
    },
    updateProfile: (changes) => saveProfile(runtime, changes),
    signOut: () => signOut(runtime, scheduler),
    deleteAccount: (password) => deleteAccount(runtime, scheduler, password),
  };
}

async function startSession(
  { store, session }: Runtime,
  scheduler: SyncScheduler,
  { user, accessToken, refreshToken }: api.Session,
): Promise<void> {
  if (user.role !== "driver") {
    await api.logOut({ client: session.publicClient, body: { refreshToken } });
    throw createLocalError("forbidden", `account ${user.id} has role ${user.role}, expected driver`, 403);
  }
  await session.tokenCache.setTokens({ accountId: user.id, accessToken, refreshToken });
  // The sign-in screen stays until it is known whether the account has a delivery to resume.
  store.setState({ isSigningIn: true });
  try {
    await store.commitChange((state) => replaceUser(state, user));
    await scheduler.forceJobs(["resume"]);
  } finally {
    store.setState({ isSigningIn: false });
  }
  void scheduler.cancelBackoff();
}

async function signOut({ device, store, session }: Runtime, scheduler: SyncScheduler): Promise<void> {
  requireNoActiveDelivery(store.getState());
  await waitWithTimeout(device.clock, scheduler.forceJobs(["outbox", "fixes"]), REQUEST_TIMEOUT_MS);
  const tokens = await session.tokenCache.getTokens();
  await store.commitChange((state) => replaceUser(state, null));
  await session.tokenCache.setTokens(null).catch(logFailure("delete tokens"));
  if (!tokens) return;
  // Signing out works offline; the deleted refresh token then expires on the server.
  await api
    .logOut({ client: session.publicClient, body: { refreshToken: tokens.refreshToken } })
    .catch(logFailure("revoke refresh token"));
}

async function deleteAccount(runtime: Runtime, scheduler: SyncScheduler, password: string): Promise<void> {
  const { store, session, fixQueue } = runtime;
  const { accountId, client } = session.getConnection();
  requireNoActiveDelivery(store.getState());
  await scheduler.forceJobs(["outbox", "fixes"]);
  await api.deleteAccount({ client, body: { password } });
  await store.applyChange((state) => ({
    ...replaceUser(state, null),
    outbox: state.outbox.filter((command) => command.accountId !== accountId),
  }));
  await fixQueue.removeAccountFixes(accountId);
  await session.tokenCache.setTokens(null).catch(logFailure("delete tokens"));
}

/** Queues are not touched: each item names its account, and waits until that account signs in again. */
function replaceUser(state: AppState, user: api.User | null): Partial<PersistedState> {
  const account = { user, isSessionExpired: false };
  return state.user?.id === user?.id ? account : { ...clearDeliveryState(state), rejections: [], ...account };
}

function requireNoActiveDelivery(state: AppState): void {
  if (selectHasActiveDelivery(state)) {
    throw createLocalError("active_delivery_exists", `delivery ${state.snapshot?.id} is active`);
  }
}
