import { createSession, type SessionManager } from "@/lib/auth/session";
import type { DeviceServices } from "@/lib/device/device-services";
import { createLocalization, type Localization } from "@/lib/settings/localization";
import { refreshRegionalSettings } from "@/lib/settings/regional-settings";
import { type AppStore, createAppStore } from "@/lib/state/app-store";
import { FixQueue } from "@/lib/tracking/fix-queue";

import { CorrectedClock } from "./corrected-clock";

/** The state and connections that every feature of one app process shares. */
export interface Runtime extends Localization {
  device: DeviceServices;
  serverUrl: string;
  store: AppStore;
  fixQueue: FixQueue;
  session: SessionManager;
  clock: CorrectedClock;
}

export function createRuntime(device: DeviceServices, serverUrl: string): Runtime {
  const store = createAppStore(device.storage);
  refreshRegionalSettings({ device, store });
  const fixQueue = new FixQueue(device.storage, (queuedFixCounts) => store.setState({ queuedFixCounts }));
  const clock = new CorrectedClock(device.clock, store, fixQueue);
  store.setState({ nowMs: clock.getNowMs() });
  const onServerTime = (serverTimeMs: number): void => clock.applyServerTime(serverTimeMs);
  const session = createSession({ device, serverUrl, store, onServerTime });
  return { ...createLocalization(store.getState()), device, serverUrl, store, fixQueue, session, clock };
}
