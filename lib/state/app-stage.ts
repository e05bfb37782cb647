import { isBeforeStart } from "@/common/delivery/status";
import { selectAccountId } from "@/lib/auth/session-selectors";
import { selectDelivery } from "@/lib/delivery/delivery-selectors";

import type { AppState } from "./app-state";

export type AppStage =
  | "loading"
  | "loadFailed"
  | "guide"
  | "signIn"
  | "codeEntry"
  | "preparation"
  | "trip"
  | "summary"
  | "assignmentEnded";

export function selectAppStage(state: AppState): AppStage {
  if (state.loadState === "loading") return "loading";
  if (state.loadState === "failed") return "loadFailed";
  if (!state.settings.onboardingSeen) return "guide";
  if (selectAccountId(state) === null || state.isSigningIn) return "signIn";

  const delivery = selectDelivery(state);
  if (!delivery) return "codeEntry";
  if (state.assignmentEndReason) return "assignmentEnded";
  if (isBeforeStart(delivery.status)) return "preparation";
  return delivery.status === "UNLOADED" ? "summary" : "trip";
}
