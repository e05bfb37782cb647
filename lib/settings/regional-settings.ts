import { shallow } from "zustand/vanilla/shallow";

import type { Runtime } from "@/lib/runtime/runtime";

/** One process can run for a whole trip, in which the truck crosses time zones. */
export function refreshRegionalSettings({ device, store }: Pick<Runtime, "device" | "store">): void {
  const deviceLocales = device.localization.getLocales();
  const deviceTimeZone = device.localization.getTimeZone();
  const state = store.getState();
  if (shallow(deviceLocales, state.deviceLocales) && deviceTimeZone === state.deviceTimeZone) return;
  store.setState({ deviceLocales, deviceTimeZone });
}
