import type { KeyValueStorage, TokenStorage } from "@/lib/device/storage";

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly rows = new Map<string, string>();
  isFull = false;
  isUnreadable = false;
  writtenCharacterCount = 0;

  async getItem(key: string): Promise<string | null> {
    if (this.isUnreadable) throw new Error(`read ${key}: the fake storage is unreadable`);
    return this.rows.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFull) throw new Error(`write ${key}: the fake storage is full`);
    this.rows.set(key, value);
    this.writtenCharacterCount += value.length;
  }

  async removeItem(key: string): Promise<void> {
    this.rows.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.rows.keys()];
  }
}

export class FakeTokenStorage implements TokenStorage {
  /** Makes every call reject, like the keychain of a locked iPhone. */
  isLocked = false;
  private serializedTokens: string | null = null;

  async readTokens(): Promise<string | null> {
    this.requireUnlocked();
    return this.serializedTokens;
  }

  async writeTokens(serializedTokens: string): Promise<void> {
    this.requireUnlocked();
    this.serializedTokens = serializedTokens;
  }

  async deleteTokens(): Promise<void> {
    this.requireUnlocked();
    this.serializedTokens = null;
  }

  private requireUnlocked(): void {
    if (this.isLocked) throw new Error("the fake token storage is locked");
  }
}
