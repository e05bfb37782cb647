import * as SecureStore from "expo-secure-store";

import type { TokenStorage } from "../storage";

const TOKEN_KEY = "kilopost.tokens";

/** The default accessibility is unreadable on a locked iPhone, and a later write cannot change it. */
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  readTokens: () => SecureStore.getItemAsync(TOKEN_KEY, STORE_OPTIONS),
  writeTokens: (serializedTokens) => SecureStore.setItemAsync(TOKEN_KEY, serializedTokens, STORE_OPTIONS),
  deleteTokens: () => SecureStore.deleteItemAsync(TOKEN_KEY, STORE_OPTIONS),
};
