import { MINUTE_MS, SECOND_MS } from "./time";

export const FIX_SEND_INTERVAL_MS = 60 * SECOND_MS;
export const POLL_INTERVAL_MS = 30 * SECOND_MS;
export const ARRIVAL_INTERVAL_MS = 2 * MINUTE_MS;
export const ARRIVAL_MAX_AGE_MS = 15 * MINUTE_MS;

export const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;
export const RETRY_DELAYS_MS = [5 * SECOND_MS, 30 * SECOND_MS, 2 * MINUTE_MS, MAX_RETRY_DELAY_MS];

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
/** A delivery with a 20,000-vertex route takes longer than a usual request on a slow link. */
export const SNAPSHOT_TIMEOUT_MS = 45 * SECOND_MS;
export const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;
export const UPLOAD_STALL_TIMEOUT_MS = 30 * SECOND_MS;
/** Android ends a background task after 15 s. */
export const LOCATION_TASK_TIMEOUT_MS = 12 * SECOND_MS;
export const FOREGROUND_CYCLE_INTERVAL_MS = 5 * SECOND_MS;
/** Shorter than the 15 min after which an unsent UNLOADED is reported as a lost signal. */
export const UNSENT_REMINDER_DELAY_MS = 5 * MINUTE_MS;

export const MAX_STORED_MESSAGES = 100;
export const MAX_STORED_ALERTS = 200;
export const MAX_STORED_REJECTIONS = 20;
