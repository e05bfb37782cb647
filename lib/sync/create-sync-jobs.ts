import type { Runtime } from "@/lib/runtime/runtime";

import { createArrivalJob } from "./jobs/arrival-job";
import { createFixesJob } from "./jobs/fixes-job";
import { createHistoryJob } from "./jobs/history-job";
import { createLanguageJob } from "./jobs/language-job";
import { createOutboxJob } from "./jobs/outbox-job";
import { createResumeJob } from "./jobs/resume-job";
import { createRouteJob } from "./jobs/route-job";
import { createUpdatesJob } from "./jobs/updates-job";
import { createWeatherJob } from "./jobs/weather-job";
import type { PushChannel } from "./push-channel";
import type { SyncJob, SyncJobName } from "./sync-job";

export function createSyncJobs(runtime: Runtime, pushChannel: PushChannel): Record<SyncJobName, SyncJob> {
  return {
    outbox: createOutboxJob(runtime, pushChannel),
    fixes: createFixesJob(runtime),
    updates: createUpdatesJob(runtime),
    weather: createWeatherJob(runtime),
    arrival: createArrivalJob(runtime),
    route: createRouteJob(runtime),
    history: createHistoryJob(runtime),
    resume: createResumeJob(runtime),
    language: createLanguageJob(runtime),
  };
}
