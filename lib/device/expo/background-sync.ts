import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { BackgroundSyncService } from "../background-sync";

const SYNC_TASK_NAME = "kilopost-sync";
/** The shortest interval that Android allows. */
const SYNC_INTERVAL_MINUTES = 15;

export const backgroundSyncService: BackgroundSyncService = {
  setSyncHandler(handler) {
    defineTask(SYNC_TASK_NAME, async () => {
      await handler();
      return BackgroundTaskResult.Success;
    });
  },

  setEnabled: (isEnabled) =>
    isEnabled
      ? registerTaskAsync(SYNC_TASK_NAME, { minimumInterval: SYNC_INTERVAL_MINUTES })
      : unregisterTaskAsync(SYNC_TASK_NAME),
};
