import { createSelectorCreator, lruMemoize } from "reselect";

import type { AppState } from "./app-state";

/** Caches only the last result. Reselect's default cache would grow with every new timestamp. */
export const createSelector = createSelectorCreator(lruMemoize).withTypes<AppState>();
