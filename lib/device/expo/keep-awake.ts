import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { logFailure } from "@/lib/runtime/log-failure";

import type { KeepAwakeService } from "../keep-awake";

const LOCK_TAG = "trip";

export const keepAwakeService: KeepAwakeService = {
  setKeepAwake(isEnabled) {
    const change = isEnabled ? activateKeepAwakeAsync(LOCK_TAG) : deactivateKeepAwake(LOCK_TAG);
    // Android rejects when the activity is destroyed, as after the app is swiped away.
    change.catch(logFailure(`set keep-awake to ${isEnabled}`));
  },
};
