import { getLiveness } from "@/common/api";
import type { Runtime } from "@/lib/runtime/runtime";

import { hasJobFailed, type SyncJobName } from "./sync-job";

/** The clock can have changed during an outage, so the server's time is read before any timestamp is sent. */
export async function verifyClockAfterFailure(
  { store, session, clock }: Runtime,
  jobName: SyncJobName,
): Promise<void> {
  if (!hasJobFailed(store.getState(), jobName)) return;
  await getLiveness({ client: session.publicClient });
  await clock.waitForCorrection();
}
