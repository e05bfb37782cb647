import { createStore, entries, type UseStore } from "idb-keyval";
import { create, type StoreApi, type UseBoundStore } from "zustand";

const STORAGE_VERSION = 1;

interface PersistedRecords<Value> {
  useRecords: UseBoundStore<StoreApi<Record<string, Value>>>;
  /** Replaces the records in memory with those that `userId` stored. */
  loadRecords(userId: string): Promise<void>;
  putRecord(key: string, value: Value): void;
  removeRecord(key: string): void;
}

/** An undefined `value` removes the record. */
interface RecordChange<Value> {
  key: string;
  value?: Value;
}

/** A user's records in IndexedDB. Each change also reaches that user's other browser tabs. */
export function createPersistedRecords<Value>(name: string): PersistedRecords<Value> {
  const useRecords = create<Record<string, Value>>(() => ({}));
  let database: UseStore | undefined;
  let channel: BroadcastChannel | undefined;

  function applyChange({ key, value }: RecordChange<Value>): void {
    if (value === undefined) useRecords.setState(({ [key]: _removed, ...records }) => records, true);
    else useRecords.setState({ [key]: value });
  }

  function saveChange(change: RecordChange<Value>): void {
    applyChange(change);
    channel?.postMessage(change);
    void database?.("readwrite", (store) => {
      if (change.value === undefined) store.delete(change.key);
      else store.put(change.value, change.key);
      // An automatic commit waits for the request's event, which a closing page never receives.
      store.transaction.commit();
    });
  }

  return {
    useRecords,
    async loadRecords(userId) {
      const databaseName = `kilopost.${name}.v${STORAGE_VERSION}.${userId}`;
      useRecords.setState({}, true);
      channel?.close();
      channel = new BroadcastChannel(databaseName);
      channel.onmessage = ({ data }) => applyChange(data);
      database = createStore(databaseName, name);
      const storedRecords = Object.fromEntries(await entries<string, Value>(database));
      useRecords.setState((records) => ({ ...storedRecords, ...records }));
    },
    putRecord: (key, value) => saveChange({ key, value }),
    removeRecord: (key) => saveChange({ key }),
  };
}
