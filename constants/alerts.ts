import { HOUR_MS, MINUTE_MS } from "./time";

export const GEOFENCE_REARM_FACTOR = 2;
/** Across a longer gap, the straight line between two fixes says nothing about the road taken. */
export const GEOFENCE_MAX_SEGMENT_MS = 2 * MINUTE_MS;
/** The speed above which the server returns a stopped delivery to IN_TRANSIT. */
export const MAX_RESTING_SPEED_KMH = 40;

export const WEATHER_INTERVAL_MS = 30 * MINUTE_MS;
export const WEATHER_INTERVAL_KM = 50;
export const WEATHER_MAX_AGE_MS = 2 * HOUR_MS;
export const WARNING_SUPPRESSION_MS = 3 * HOUR_MS;
/** Weather ahead is checked at an hour's drive, within these speeds. */
export const WEATHER_AHEAD_MIN_SPEED_KMH = 60;
export const WEATHER_AHEAD_MAX_SPEED_KMH = 90;
export const WEATHER_AHEAD_MIN_DISTANCE_KM = 15;

export const ICE_MAX_TEMPERATURE_C = 1;
export const ICE_PRECIPITATION_THRESHOLD_MM_H = 0.1;
export const LOW_VISIBILITY_THRESHOLD_KM = 1;
export const STRONG_WIND_MIN_KMH = 60;
export const HEAVY_RAIN_MIN_MM_H = 7.6;
