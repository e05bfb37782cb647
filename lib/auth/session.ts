import { type AccessTokenSource, type ApiClient, createApiClient } from "@/common/api/api-client";
import { REQUEST_TIMEOUT_MS } from "@/constants/sync";
import type { DeviceServices } from "@/lib/device/device-services";
import { createLocalError } from "@/lib/runtime/local-error";
import type { AppStore } from "@/lib/state/app-store";

import { createTokenCache, type TokenCache } from "./token-cache";
import { createTokenSource } from "./token-source";

/** Access to the server under one account. */
export interface AccountConnection {
  accountId: string;
  client: ApiClient;
  tokenSource: AccessTokenSource;
}

export interface SessionManager {
  publicClient: ApiClient;
  tokenCache: TokenCache;
  /** Throws while signed out. */
  getConnection(): AccountConnection;
}

interface SessionOptions {
  device: DeviceServices;
  serverUrl: string;
  store: AppStore;
  onServerTime(serverTimeMs: number): void;
}

export function createSession({ device, serverUrl, store, onServerTime }: SessionOptions): SessionManager {
  const clientOptions = {
    baseUrl: serverUrl,
    timeoutMs: REQUEST_TIMEOUT_MS,
    adapter: device.network.httpAdapter,
    onServerTime,
  };
  const publicClient = createApiClient(clientOptions);
  const tokenCache = createTokenCache(device.tokenStorage);
  let connection: AccountConnection | undefined;

  function createConnection(accountId: string): AccountConnection {
    const tokenSource = createTokenSource({
      accountId,
      tokenCache,
      publicClient,
      onExpiry: () =>
        store.applyChange(({ user }) => (user?.id === accountId ? { isSessionExpired: true } : {})),
    });
    return { accountId, tokenSource, client: createApiClient({ ...clientOptions, tokenSource }) };
  }

  return {
    publicClient,
    tokenCache,
    getConnection() {
      const { user } = store.getState();
      if (!user) throw createLocalError("unauthorized", "no account is signed in", 401);
      if (connection?.accountId !== user.id) connection = createConnection(user.id);
      return connection;
    },
  };
}
