/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** One secret value. Each method can reject, as on a locked iPhone. */
export interface TokenStorage {
  readTokens(): Promise<string | null>;
  writeTokens(serializedTokens: string): Promise<void>;
  deleteTokens(): Promise<void>;
}
