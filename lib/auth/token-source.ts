import { refreshSession } from "@/common/api";
import type { AccessTokenSource, ApiClient } from "@/common/api/api-client";
import { ConnectionError, isUnauthorizedError } from "@/common/api/api-error";
import { createLocalError } from "@/lib/runtime/local-error";
import { logFailure } from "@/lib/runtime/log-failure";

import type { TokenCache, Tokens } from "./token-cache";

interface TokenSourceOptions {
  accountId: string;
  tokenCache: TokenCache;
  publicClient: ApiClient;
  onExpiry(): Promise<void>;
}

/** Yields only the tokens of `accountId`, so that a request in flight cannot continue under another account. */
export function createTokenSource(options: TokenSourceOptions): AccessTokenSource {
  const { accountId, tokenCache, publicClient, onExpiry } = options;
  let pendingRefresh: Promise<string> | undefined;

  async function getAccountTokens(): Promise<Tokens> {
    const tokens = await tokenCache.getTokens();
    if (tokens?.accountId === accountId) return tokens;
    await onExpiry();
    throw createLocalError("unauthorized", `no tokens are stored for account ${accountId}`, 401);
  }

  async function requestAccessToken(): Promise<string> {
    const tokens = await getAccountTokens();
    const isSameSession = async (): Promise<boolean> => (await tokenCache.getTokens()) === tokens;
    try {
      const { data } = await refreshSession({
        client: publicClient,
        body: { refreshToken: tokens.refreshToken },
      });
      const { accessToken, refreshToken } = data;
      if (await isSameSession()) {
        await tokenCache
          .setTokens({ accountId, accessToken, refreshToken })
          .catch(logFailure("store tokens"));
      }
      return accessToken;
    } catch (cause) {
      // Any other refusal concerns the refresh, and must not look like a final response to the original request.
      if (!isUnauthorizedError(cause))
        throw new ConnectionError("refresh access token: no session", { cause });
      if (await isSameSession()) await onExpiry();
      throw cause;
    }
  }

  return {
    getAccessToken: async () => (await getAccountTokens()).accessToken,
    refreshAccessToken() {
      pendingRefresh ??= requestAccessToken().finally(() => {
        pendingRefresh = undefined;
      });
      return pendingRefresh;
    },
  };
}
