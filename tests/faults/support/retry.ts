import { isFinalError } from "@/common/api/api-error";
import { MINUTE_MS } from "@/constants/time";
import { waitUntil } from "@/dev/stack/wait-until";

export const RECOVERY_TIMEOUT_MS = 2 * MINUTE_MS;

/**
 * Repeats a request by the app's rule, without its delays, and resolves with the number of failed attempts. It rejects
 * on a final refusal, at which the app would drop the data.
 */
export async function retryUntilAcknowledged(sendRequest: () => Promise<unknown>): Promise<number> {
  let failureCount = 0;
  async function isAcknowledged(): Promise<boolean> {
    try {
      await sendRequest();
      return true;
    } catch (error) {
      if (isFinalError(error)) throw error;
      failureCount++;
      return false;
    }
  }
  await waitUntil("the server acknowledges the request", isAcknowledged, RECOVERY_TIMEOUT_MS);
  return failureCount;
}
