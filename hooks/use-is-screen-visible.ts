import { useIsFocused } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";

import { useAppServices } from "./app-context";

/** True while the screen is the focused one and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const { appState } = useAppServices().device;
  const subscribeToAppState = useCallback(
    (onChange: () => void) => appState.onForegroundChange(onChange),
    [appState],
  );
  const isForeground = useSyncExternalStore(subscribeToAppState, () => appState.isForeground());
  return useIsFocused() && isForeground;
}
