import { ApiError, ConnectionError } from "@/common/api/api-error";
import { selectAccountId } from "@/lib/auth/session-selectors";
import { logFailure } from "@/lib/runtime/log-failure";
import type { Runtime } from "@/lib/runtime/runtime";

import { hasJobFailed, SYNC_JOB_NAMES, type SyncAttempt, type SyncJob, type SyncJobName } from "./sync-job";

/**
 * Runs each job when it is due, one attempt at a time. Different jobs run concurrently, so a slow photo upload
 * delays neither fixes nor updates. No method rejects.
 */
export class SyncScheduler {
  private readonly runningAttempts = new Map<SyncJobName, Promise<void>>();
  private readonly forcedJobNames = new Set<SyncJobName>();
  private isStopped = false;

  constructor(
    private readonly runtime: Runtime,
    private readonly jobs: Record<SyncJobName, SyncJob>,
  ) {}

  /** Starts the due jobs. Resolves when they, and those that they make due, have finished. */
  async runDueJobs(): Promise<void> {
    await Promise.all(SYNC_JOB_NAMES.filter((name) => this.isDue(name)).map((name) => this.runJob(name)));
  }

  /** Runs the jobs regardless of their due time, after any attempt in flight. Resolves when they have finished. */
  async forceJobs(names: readonly SyncJobName[]): Promise<void> {
    await Promise.all(
      names.map(async (name) => {
        this.forcedJobNames.add(name);
        await this.runningAttempts.get(name);
        if (this.isDue(name)) void this.runJob(name);
        this.forcedJobNames.delete(name);
        await this.runningAttempts.get(name);
      }),
    );
  }

  /** Retries at once every job that has failed, or whose attempt in flight may be about to. */
  async cancelBackoff(): Promise<void> {
    await Promise.all(
      SYNC_JOB_NAMES.map(async (name) => {
        await this.runningAttempts.get(name);
        if (hasJobFailed(this.runtime.store.getState(), name)) await this.forceJobs([name]);
      }),
    );
  }

  async waitUntilIdle(): Promise<void> {
    while (this.runningAttempts.size > 0) await Promise.all(this.runningAttempts.values());
  }

  stopJobs(): Promise<void> {
    this.isStopped = true;
    return this.waitUntilIdle();
  }

  private isDue(name: SyncJobName): boolean {
    const state = this.runtime.store.getState();
    if (this.isStopped || this.runningAttempts.has(name) || selectAccountId(state) === null) return false;
    if (!this.jobs[name].hasWork(state)) return false;

    const lastAttempt = state.syncAttempts[name];
    if (!lastAttempt || this.forcedJobNames.has(name)) return true;
    // A negative time means that the clock was set back.
    const elapsedMs = this.runtime.device.clock.getNowMs() - lastAttempt.atMs;
    return elapsedMs < 0 || elapsedMs >= this.jobs[name].getDelayMs(state, lastAttempt.failureCount);
  }

  private async runJob(name: SyncJobName): Promise<void> {
    const { store } = this.runtime;
    const hadFailed = hasJobFailed(store.getState(), name);
    const running = this.attemptJob(name)
      .then((attempt) =>
        store.applyChange((state) => ({ syncAttempts: { ...state.syncAttempts, [name]: attempt } })),
      )
      .finally(() => this.runningAttempts.delete(name));
    this.runningAttempts.set(name, running);
    await running;
    if (hasJobFailed(store.getState(), name)) return;

    // The system reports no connectivity change after a coverage gap or a server outage; the poll detects it.
    const hasRegainedConnection = name === "updates" && hadFailed;
    await Promise.all([this.runDueJobs(), hasRegainedConnection && this.cancelBackoff()]);
  }

  private async attemptJob(name: SyncJobName): Promise<SyncAttempt> {
    const { store, session, device } = this.runtime;
    const isForced = this.forcedJobNames.delete(name);
    let failureCount = isForced ? 0 : (store.getState().syncAttempts[name]?.failureCount ?? 0);
    const startedAtMs = device.clock.getNowMs();
    try {
      await this.jobs[name].run({ ...session.getConnection(), reportProgress: () => (failureCount = 0) });
      return { atMs: startedAtMs, failureCount: 0 };
    } catch (error) {
      if (!(error instanceof ConnectionError || error instanceof ApiError))
        logFailure(`sync job ${name}`)(error);
      return { atMs: device.clock.getNowMs(), failureCount: failureCount + 1 };
    }
  }
}
