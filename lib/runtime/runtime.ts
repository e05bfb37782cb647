import { createSession, type SessionManager } from "@/lib/auth/session";
import type { DeviceServices } from "@/lib/device/device-services";
import { createLocalization, type Localization } from "@/lib/settings/localization";
import { type AppStore, createAppStore } from "@/lib/state/app-store";
import { FixQueue } from "@/lib/tracking/fix-queue";

import { selectClockOffset } from "./clock-offset";

/** The state and connections that every feature of one app process shares. */
export interface Runtime extends Localization {
  device: DeviceServices;
  serverUrl: string;
  store: AppStore;
  fixQueue: FixQueue;
  session: SessionManager;
  /** The phone's time, corrected by its offset from the server's. */
  getNowMs(): number;
}

export function createRuntime(device: DeviceServices, serverUrl: string): Runtime {
  const store = createAppStore(device.storage);
  store.setState({ deviceLocales: device.localization.getLocales(), nowMs: device.clock.getNowMs() });

  function updateClockOffset(serverTimeMs: number): void {
    const measuredOffsetMs = serverTimeMs - device.clock.getNowMs();
    const currentOffsetMs = store.getState().clockOffsetMs;
    const clockOffsetMs = selectClockOffset(currentOffsetMs, measuredOffsetMs);
    if (clockOffsetMs !== currentOffsetMs) void store.applyChange(() => ({ clockOffsetMs }));
  }

  return {
    ...createLocalization(store.getState()),
    device,
    serverUrl,
    store,
    fixQueue: new FixQueue(device.storage, (queuedFixCounts) => store.setState({ queuedFixCounts })),
    session: createSession({ device, serverUrl, store, onServerTime: updateClockOffset }),
    getNowMs: () => device.clock.getNowMs() + store.getState().clockOffsetMs,
  };
}
