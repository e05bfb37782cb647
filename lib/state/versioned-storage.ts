import type { KeyValueStorage } from "@/lib/device/storage";
import { logFailure } from "@/lib/runtime/log-failure";

/** Stored with each row. A release that changes a row's shape increments it and migrates in `readRow`. */
const STORAGE_VERSION = 1;

export class StorageWriteError extends Error {}

/** Returns null for a missing or corrupt row, and rejects when the storage is unreadable. */
export async function readRow<Value>(storage: KeyValueStorage, key: string): Promise<Value | null> {
  const serializedRow = await storage.getItem(key);
  if (serializedRow === null) return null;
  try {
    return JSON.parse(serializedRow).value;
  } catch (error) {
    logFailure(`parse storage row ${key}`)(error);
    return null;
  }
}

export async function writeRow(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  try {
    await storage.setItem(key, JSON.stringify({ version: STORAGE_VERSION, value }));
  } catch (error) {
    throw new StorageWriteError(`write storage row ${key}: ${String(error)}`);
  }
}
