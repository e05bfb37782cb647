import { useEffect } from "react";

import type { FormatContext } from "@/common/format/format-context";
import type { Settings } from "@/lib/settings/settings";

import { useAppServices } from "./app-context";
import { useAppState } from "./use-app-state";

export function useSettings(): Settings {
  return useAppState((state) => state.settings);
}

export function useFormatContext(): FormatContext {
  return useAppState(useAppServices().selectFormatContext);
}

/** Keeps the screen on while `isTripFocused`, if the setting allows it. */
export function useKeepAwake(isTripFocused: boolean): void {
  const { keepAwake } = useAppServices().device;
  const isEnabled = useAppState((state) => state.settings.keepAwake) && isTripFocused;
  useEffect(() => {
    if (!isEnabled) return;
    keepAwake.setKeepAwake(true);
    return () => keepAwake.setKeepAwake(false);
  }, [keepAwake, isEnabled]);
}
