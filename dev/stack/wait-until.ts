import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 25;
const DEFAULT_TIMEOUT_MS = 30_000;

/** `description` completes the sentence "waiting until …" in the timeout error. */
export async function waitUntil(
  description: string,
  isConditionMet: () => boolean | Promise<boolean>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<void> {
  const deadlineMs = Date.now() + timeoutMs;
  while (!(await isConditionMet())) {
    if (Date.now() > deadlineMs)
      throw new Error(`timeout after ${timeoutMs} ms waiting until ${description}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
