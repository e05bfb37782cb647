import { type AppStage, selectAppStage } from "@/lib/state/app-stage";

import { useAppState } from "./use-app-state";

export function useAppStage(): AppStage {
  return useAppState(selectAppStage);
}
