import { ConnectionError } from "@/common/api/api-error";
import type { TokenStorage } from "@/lib/device/storage";

export interface Tokens {
  accountId: string;
  accessToken: string;
  refreshToken: string;
}

export interface TokenCache {
  /** Rejects with a retryable error while the storage is unreadable, which is no sign-out. */
  getTokens(): Promise<Tokens | null>;
  /** Takes effect in memory even when the write rejects. */
  setTokens(tokens: Tokens | null): Promise<void>;
}

export function createTokenCache(storage: TokenStorage): TokenCache {
  let cachedTokens: Tokens | null | undefined;
  return {
    async getTokens() {
      if (cachedTokens !== undefined) return cachedTokens;
      const serializedTokens = await storage.readTokens().catch((cause: unknown) => {
        throw new ConnectionError("token storage is unreadable", { cause });
      });
      const storedTokens: Tokens | null = serializedTokens === null ? null : JSON.parse(serializedTokens);
      if (cachedTokens === undefined) cachedTokens = storedTokens;
      return cachedTokens;
    },
    setTokens(tokens) {
      cachedTokens = tokens;
      return tokens ? storage.writeTokens(JSON.stringify(tokens)) : storage.deleteTokens();
    },
  };
}
