import type { Unsubscribe } from "./unsubscribe";

/** Null is unknown. */
export interface BatteryState {
  batteryPercent: number | null;
  /** True on external power, also when the battery is full. */
  charging: boolean | null;
}

export interface BatteryService {
  getState(): Promise<BatteryState>;
  /** Fires when the charger is connected or removed. */
  onChange(listener: () => void): Unsubscribe;
}
