import { createStore, del, entries, set, type UseStore } from "idb-keyval";
import { create, type StoreApi, type UseBoundStore } from "zustand";

const STORAGE_VERSION = 1;

interface PersistedRecords<Value> {
  useRecords: UseBoundStore<StoreApi<Record<string, Value>>>;
  /** Replaces the records in memory with those that `userId` stored. */
  loadRecords(userId: string): Promise<void>;
  putRecord(key: string, value: Value): void;
  removeRecord(key: string): void;
}

/** A user's records in IndexedDB. Each has its own entry, so that two tabs do not overwrite each other's. */
export function createPersistedRecords<Value>(name: string): PersistedRecords<Value> {
  const useRecords = create<Record<string, Value>>(() => ({}));
  let database: UseStore | undefined;
  return {
    useRecords,
    async loadRecords(userId) {
      useRecords.setState({}, true);
      database = createStore(`kilopost.${name}.v${STORAGE_VERSION}.${userId}`, name);
      const storedRecords = Object.fromEntries(await entries<string, Value>(database));
      useRecords.setState((records) => ({ ...storedRecords, ...records }));
    },
    putRecord(key, value) {
      useRecords.setState({ [key]: value });
      void set(key, value, database);
    },
    removeRecord(key) {
      useRecords.setState(({ [key]: _removed, ...records }) => records, true);
      void del(key, database);
    },
  };
}
