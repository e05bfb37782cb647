import { saveProfile } from "@/lib/auth/save-profile";
import type { Runtime } from "@/lib/runtime/runtime";
import { selectAppLanguage } from "@/lib/settings/localization";
import { getBackoffDelayMs, type SyncJob } from "@/lib/sync/sync-job";

/** Copies the app's language to the account, which decides the language of its e-mails. */
export function createLanguageJob(runtime: Runtime): SyncJob {
  return {
    hasWork: (state) => state.user?.language !== selectAppLanguage(state),
    getDelayMs: (_state, failureCount) => getBackoffDelayMs(failureCount),
    run: () => saveProfile(runtime, { language: selectAppLanguage(runtime.store.getState()) }),
  };
}
