import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { AppState } from "@/lib/state/app-state";

import { useAppServices } from "./app-context";

/** Re-renders only when the selected value, or one of its top-level fields, changes. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useAppServices().store, useShallow(selector));
}
