import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { KeepAwakeService } from "../keep-awake";

const LOCK_TAG = "trip";

export const keepAwakeService: KeepAwakeService = {
  setKeepAwake(isEnabled) {
    const change = isEnabled ? activateKeepAwakeAsync(LOCK_TAG) : deactivateKeepAwake(LOCK_TAG);
    // Android rejects when the activity is gone, as after the app is swiped away.
    change.catch((error) => console.warn(`set keep-awake to ${isEnabled}`, error));
  },
};
