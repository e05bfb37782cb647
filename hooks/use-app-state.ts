import { useMemo } from "react";
import { type StoreApi, useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { AppState } from "@/lib/state/app-state";

import { useAppServices } from "./app-context";

/** Re-renders only when the selected value, or one of its top-level fields, changes. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useAppServices().store, useShallow(selector));
}

/** Like `useAppState`, for values that change with each fix: screens stay mounted for hours in the background. */
export function useForegroundState<Value>(selector: (state: AppState) => Value): Value {
  const { store } = useAppServices();
  const foregroundStore = useMemo(() => {
    const subscribe: StoreApi<AppState>["subscribe"] = (listener) =>
      store.subscribe((state, previousState) => {
        if (state.isForeground) listener(state, previousState);
      });
    return { ...store, subscribe };
  }, [store]);
  return useStore(foregroundStore, useShallow(selector));
}
