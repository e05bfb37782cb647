import type { AlertType } from "@/common/api";
import type { Runtime } from "@/lib/runtime/runtime";

import type { Settings } from "./settings";

export interface SettingsActions {
  updateSettings(changes: Partial<Settings>): Promise<void>;
  setAlertToggle(type: AlertType, isEnabled: boolean): Promise<void>;
}

export function createSettingsActions({ store }: Runtime): SettingsActions {
  return {
    updateSettings: (changes) =>
      store.commitChange(({ settings }) => ({ settings: { ...settings, ...changes } })),
    setAlertToggle: (type, isEnabled) =>
      store.commitChange(({ settings }) => ({
        settings: { ...settings, alertToggles: { ...settings.alertToggles, [type]: isEnabled } },
      })),
  };
}
