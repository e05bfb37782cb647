import type { FormatContext } from "@/common/format/format-context";

/** The browser's time zone, in which every time is shown and entered: "Central European Time". */
export function formatTimeZone({ language }: FormatContext): string | undefined {
  const parts = new Intl.DateTimeFormat(language, { timeZoneName: "longGeneric" }).formatToParts();
  return parts.find(({ type }) => type === "timeZoneName")?.value;
}
