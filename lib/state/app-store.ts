import { Mutex } from "async-mutex";
import { subscribeWithSelector } from "zustand/middleware";
import { createStore, type Mutate, type StoreApi } from "zustand/vanilla";

import type { KeyValueStorage } from "@/lib/device/storage";
import { logFailure } from "@/lib/runtime/log-failure";

import { type AppState, INITIAL_STATE, type PersistedState } from "./app-state";
import { STORAGE_ROWS, type StorageRow } from "./storage-rows";
import { readRow, writeRow } from "./versioned-storage";

export type StateChange = (state: AppState) => Partial<PersistedState>;

type SelectorStore = Mutate<StoreApi<AppState>, [["zustand/subscribeWithSelector", never]]>;

/**
 * Persisted fields change one StateChange at a time, and only after their rows are written; zustand's persist
 * middleware would show a change before it is durable. `setState` is for the fields that are not persisted.
 */
export type AppStore = SelectorStore & {
  loadRows(): Promise<void>;
  /** For a driver's action: when a write fails, it rejects and the state is unchanged. */
  commitChange(change: StateChange): Promise<void>;
  /** For automatic work, which must continue on a full disk: a failed write is repeated with the next change. */
  applyChange(change: StateChange): Promise<void>;
};

export function createAppStore(storage: KeyValueStorage): AppStore {
  const store = createStore(subscribeWithSelector(() => INITIAL_STATE));
  const mutex = new Mutex();
  const writtenStates = new Map<StorageRow, PersistedState>();

  async function loadRows(): Promise<void> {
    const values = await Promise.all(STORAGE_ROWS.map((row) => readRow(storage, row.key)));
    store.setState(Object.assign({}, ...values));
    for (const row of STORAGE_ROWS) writtenStates.set(row, store.getState());
  }

  async function writeChangedRows(state: PersistedState): Promise<void> {
    for (const [row, writtenState] of writtenStates) {
      if (row.fields.every((field) => state[field] === writtenState[field])) continue;
      const fields = Object.fromEntries(row.fields.map((field) => [field, state[field]]));
      await writeRow(storage, row.key, { ...fields, ...row.truncateFields?.(state) });
      writtenStates.set(row, state);
    }
  }

  function runChange(change: StateChange, onWriteError?: (error: unknown) => void): Promise<void> {
    return mutex.runExclusive(async () => {
      const changedFields = change(store.getState());
      await writeChangedRows({ ...store.getState(), ...changedFields }).catch(onWriteError);
      store.setState(changedFields);
    });
  }

  return {
    ...store,
    loadRows: () => mutex.runExclusive(loadRows),
    commitChange: (change) => runChange(change),
    applyChange: (change) => runChange(change, logFailure("write app state")),
  };
}
