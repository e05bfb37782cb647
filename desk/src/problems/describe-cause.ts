import type { DeviceState, Problem } from "@/common/api";
import type { Localization } from "@/desk/src/preferences/localization";

const LOW_BATTERY_PERCENT = 15;

export function hasLowBattery(device: DeviceState | null): boolean {
  return (device?.batteryPercent ?? Infinity) <= LOW_BATTERY_PERCENT && !device?.charging;
}

/** The probable cause, from the phone's state when the problem opened. */
export function describeCause({ t, format }: Localization, problem: Problem): string | null {
  const percent = problem.device?.batteryPercent ?? null;
  switch (problem.kind) {
    case "signal_lost":
      if (problem.device?.locationEnabled === false) return t("cause.locationWasOff");
      return hasLowBattery(problem.device) ? t("cause.batteryWas", { percent }) : t("cause.noCoverage");
    case "unplanned_stop":
      return t("cause.noReasonGiven");
    case "stop_near_city_or_border":
      return problem.pointName && t("cause.queueNear", { name: problem.pointName });
    case "low_battery":
      return percent === null ? null : t("cause.notCharging", { percent });
    case "location_off":
      return problem.locationOffReason && format.t(`locationOffReason.${problem.locationOffReason}`);
  }
}
