import { addBatteryStateListener, BatteryState, getPowerStateAsync } from "expo-battery";

import type { BatteryService } from "../battery";

export const batteryService: BatteryService = {
  async getState() {
    const { batteryLevel, batteryState } = await getPowerStateAsync();
    return {
      batteryPercent: batteryLevel < 0 ? null : Math.round(batteryLevel * 100),
      // FULL and NOT_CHARGING both mean that external power is connected.
      charging: batteryState === BatteryState.UNKNOWN ? null : batteryState !== BatteryState.UNPLUGGED,
    };
  },

  onChange(listener) {
    const subscription = addBatteryStateListener(() => listener());
    return () => subscription.remove();
  },
};
