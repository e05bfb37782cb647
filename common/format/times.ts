import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { isSameYear } from "date-fns/isSameYear";

import type { FormatContext } from "./format-context";

/** An ISO 8601 string, or milliseconds since the epoch. */
type Timestamp = string | number;

const MAX_HOURS_BEFORE_DAYS = 48;
/** Beyond this many days from today, a weekday alone could mean the past or the future one. */
const MAX_WEEKDAY_DISTANCE_DAYS = 3;

/** "45 min", "1 h 20 min", "3 d 4 h". */
export function formatDuration({ t }: FormatContext, durationMinutes: number): string {
  const totalMinutes = Math.max(0, Math.round(durationMinutes));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours >= MAX_HOURS_BEFORE_DAYS)
    return t("duration.daysHours", { days: Math.floor(hours / 24), hours: hours % 24 });
  if (hours === 0) return t("duration.minutes", { minutes });
  return minutes === 0 ? t("duration.hours", { hours }) : t("duration.hoursMinutes", { hours, minutes });
}

export function formatElapsedTime(context: FormatContext, start: Timestamp, end: Timestamp): string {
  return formatDuration(context, differenceInMinutes(end, start));
}

/** "just now", "9 min ago". */
export function formatAge(context: FormatContext, timestamp: Timestamp, nowMs: number): string {
  if (differenceInMinutes(nowMs, timestamp) < 1) return context.t("time.justNow");
  return context.t("time.ago", { duration: formatElapsedTime(context, timestamp, nowMs) });
}

/** "14:30". */
export function formatClockTime({ dateFormats }: FormatContext, timestamp: Timestamp): string {
  return dateFormats.time.format(new Date(timestamp));
}

/** "9 Jan 2027". */
export function formatDate({ dateFormats }: FormatContext, timestamp: Timestamp): string {
  return dateFormats.date.format(new Date(timestamp));
}

/** The shortest unambiguous form: "14:30", "Tue 14:30", "9 Jan 14:30". */
export function formatDateTime(context: FormatContext, timestamp: Timestamp, nowMs: number): string {
  const { weekday, dayAndMonth, date } = context.dateFormats;
  const clockTime = formatClockTime(context, timestamp);
  const distanceDays = Math.abs(differenceInCalendarDays(timestamp, nowMs));
  if (distanceDays === 0) return clockTime;

  const dateFormat = isSameYear(timestamp, nowMs) ? dayAndMonth : date;
  const dayFormat = distanceDays <= MAX_WEEKDAY_DISTANCE_DAYS ? weekday : dateFormat;
  return `${dayFormat.format(new Date(timestamp))} ${clockTime}`;
}

/** "Today", "Yesterday", "Monday 4 January". */
export function formatDayHeading(context: FormatContext, timestamp: Timestamp, nowMs: number): string {
  const ageDays = differenceInCalendarDays(nowMs, timestamp);
  if (ageDays === 0) return context.t("time.today");
  if (ageDays === 1) return context.t("time.yesterday");
  if (!isSameYear(timestamp, nowMs)) return formatDate(context, timestamp);
  return context.dateFormats.longDay.format(new Date(timestamp));
}
