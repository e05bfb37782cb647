import { AppState } from "react-native";

import type { AppStateService } from "../app-state";

export const appStateService: AppStateService = {
  isForeground: () => AppState.currentState === "active",

  onForegroundChange(listener) {
    let wasForeground = appStateService.isForeground();
    const subscription = AppState.addEventListener("change", (state) => {
      const isForeground = state === "active";
      // iOS leaves the foreground in two steps: "inactive", then "background".
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
