import type { PointArrival } from "@/common/api";
import { formatCountryName } from "@/common/format/countries";
import type { FormatContext } from "@/common/format/format-context";
import { formatDuration } from "@/common/format/times";

import type { Tone } from "./tones";

interface NamedPoint {
  name: string;
  fromCountry?: string | null;
  toCountry?: string | null;
}

/** A generated border is named by its countries, in the reader's language. */
export function formatPointName(context: FormatContext, point: NamedPoint): string {
  if (!point.fromCountry || !point.toCountry) return point.name;
  return `${formatCountryName(context, point.fromCountry)} → ${formatCountryName(context, point.toCountry)}`;
}

/** "On time" or "Late by 1 h 20 min"; null for a point without a due time. */
export function describePunctuality(
  context: FormatContext,
  lateByMinutes: PointArrival["lateByMinutes"],
): { text: string; tone: Tone } | null {
  if (lateByMinutes === null) return null;
  if (lateByMinutes === 0) return { text: context.t("arrival.onTime"), tone: "success" };
  return {
    text: context.t("arrival.lateBy", { duration: formatDuration(context, lateByMinutes) }),
    tone: "warning",
  };
}
