import type { DeliveryStatus, PointType, ProblemKind, WeatherWarning } from "@/common/api";

import type { Tone } from "./tones";

/** The Material Icons that both the app and the desk draw. */
export type SharedIconName =
  | "ac-unit"
  | "air"
  | "assignment"
  | "assignment-turned-in"
  | "battery-alert"
  | "car-crash"
  | "flag"
  | "inventory"
  | "local-shipping"
  | "location-city"
  | "location-off"
  | "outlined-flag"
  | "pause-circle"
  | "place"
  | "report"
  | "schedule"
  | "signal-cellular-off"
  | "swap-horiz"
  | "traffic"
  | "visibility-off"
  | "water-drop"
  | "cloud";

export interface Appearance {
  icon: SharedIconName;
  tone: Tone;
}

export const STATUS_APPEARANCE: Record<DeliveryStatus, Appearance> = {
  ASSIGNED: { icon: "assignment", tone: "textSecondary" },
  CHECKLIST_DONE: { icon: "assignment-turned-in", tone: "textSecondary" },
  IN_TRANSIT: { icon: "local-shipping", tone: "success" },
  STOPPED: { icon: "pause-circle", tone: "info" },
  DELAYED: { icon: "schedule", tone: "warning" },
  PROBLEM: { icon: "report", tone: "danger" },
  BORDER_CROSSING: { icon: "outlined-flag", tone: "accent" },
  UNLOADED: { icon: "inventory", tone: "success" },
};

export const POINT_APPEARANCE: Record<PointType, Appearance> = {
  task: { icon: "flag", tone: "brandText" },
  poi: { icon: "place", tone: "info" },
  city: { icon: "location-city", tone: "info" },
  border: { icon: "outlined-flag", tone: "accent" },
};

export const PROBLEM_APPEARANCE: Record<ProblemKind, Appearance> = {
  signal_lost: { icon: "signal-cellular-off", tone: "danger" },
  unplanned_stop: { icon: "car-crash", tone: "danger" },
  stop_near_city_or_border: { icon: "traffic", tone: "warning" },
  low_battery: { icon: "battery-alert", tone: "warning" },
  location_off: { icon: "location-off", tone: "danger" },
};

export const WEATHER_APPEARANCE: Record<WeatherWarning, Appearance> = {
  ice_risk: { icon: "ac-unit", tone: "info" },
  low_visibility: { icon: "visibility-off", tone: "info" },
  strong_wind: { icon: "air", tone: "info" },
  heavy_rain: { icon: "water-drop", tone: "info" },
};
