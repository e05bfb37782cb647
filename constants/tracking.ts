import { MINUTE_MS, SECOND_MS } from "./time";

/** Locations are requested this often with no distance filter, so that a parked truck still reports. */
export const LOCATION_INTERVAL_MS = 5 * SECOND_MS;
export const FIX_INTERVAL_MS = 30 * SECOND_MS;
export const FIX_DISTANCE_M = 200;
export const MAX_ACCURACY_M = 100;
export const MAX_PLAUSIBLE_SPEED_KMH = 200;
/** After a longer gap, the previous fix is too old to show whether a location is an outlier. */
export const MAX_PLAUSIBILITY_GAP_MS = 5 * MINUTE_MS;
export const JITTER_RADIUS_M = 100;
export const MAX_FIX_LEAD_MS = 5 * MINUTE_MS;
export const MAX_UNCORRECTED_CLOCK_OFFSET_MS = 2 * MINUTE_MS;

export const FIX_BATCH_SIZE = 50;
export const MAX_QUEUED_FIXES = 5_000;

/** Limits the native calls of location tasks, which run every 5 s, and every second in the foreground on iOS. */
export const DEVICE_CHECK_INTERVAL_MS = 30 * SECOND_MS;
export const WATCHDOG_DELAY_MS = 15 * MINUTE_MS;
export const BREAK_PROMPT_DELAY_MS = 30 * MINUTE_MS;
export const STATIONARY_RADIUS_M = 200;

export const HEALTH_WARNING_AGE_MS = 5 * MINUTE_MS;
export const HEALTH_CRITICAL_AGE_MS = 15 * MINUTE_MS;
export const NO_GPS_AGE_MS = 2 * MINUTE_MS;
