import { useAppServices } from "@/hooks/app-context";
import { useAction } from "@/hooks/use-action";
import type { Settings } from "@/lib/settings/settings";

/** Returns a function that saves settings and reports a failed save. */
export function useSettingsUpdate(): (changes: Partial<Settings>) => void {
  const { settings } = useAppServices();
  return useAction((changes: Partial<Settings>) => settings.updateSettings(changes), {
    successFeedback: "selection",
  }).mutate;
}
