import type { AlertType, Language, Units } from "@/common/api";

export interface Settings {
  onboardingSeen: boolean;
  /** A disabled type is still listed; only its notification is silenced. */
  alertToggles: Record<AlertType, boolean>;
  units: Units;
  keepAwake: boolean;
  speakAlerts: boolean;
  /** Null follows the device. */
  language: Language | null;
}

export const DEFAULT_SETTINGS: Settings = {
  onboardingSeen: false,
  alertToggles: {
    weather: true,
    city: true,
    border: true,
    poi: true,
    task: true,
    status: true,
    problem: true,
  },
  units: "km",
  keepAwake: true,
  speakAlerts: true,
  language: null,
};
