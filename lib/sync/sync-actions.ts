import type { Runtime } from "@/lib/runtime/runtime";

import type { PushChannel } from "./push-channel";
import { SYNC_JOB_NAMES } from "./sync-job";
import type { SyncScheduler } from "./sync-scheduler";

export interface SyncActions {
  /** Sends and fetches everything at once. It never rejects; what fails stays queued. */
  sendNow(): Promise<void>;
  dismissRejection(clientId: string): Promise<void>;
}

export function createSyncActions(
  { store }: Runtime,
  scheduler: SyncScheduler,
  pushChannel: PushChannel,
): SyncActions {
  return {
    async sendNow() {
      pushChannel.reconnectNow();
      await scheduler.forceJobs(SYNC_JOB_NAMES);
      await scheduler.waitUntilIdle();
    },
    dismissRejection: (clientId) =>
      store.applyChange(({ rejections }) => ({
        rejections: rejections.filter((rejection) => rejection.clientId !== clientId),
      })),
  };
}
