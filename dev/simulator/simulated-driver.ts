import { setTimeout as sleep } from "node:timers/promises";

import NodeWebSocket from "ws";

import type { LoginRequest } from "@/common/api";
import { createFakeDevice, type FakeDevice, type FakeDeviceOptions } from "@/dev/device-fake";
import { joinAndStartDelivery, signInDriver } from "@/dev/driver-actions";
import { SAMPLE_PICTURE } from "@/dev/photos-fake";
import type { AppServices } from "@/lib/create-app-services";
import type { DeviceLocation } from "@/lib/device/location";
import type { Picture } from "@/lib/device/photos";

import { AppProcess } from "./app-process";

interface ReplayOptions {
  /** Waits between locations, this many times faster than the trace. Without it, the replay does not wait. */
  speedFactor?: number;
}

/** A driver with the app's own logic on a fake phone. */
export class SimulatedDriver {
  readonly device: FakeDevice;
  process: AppProcess;
  private readonly disposal = new AbortController();

  constructor(private readonly options: FakeDeviceOptions) {
    // Node 20 has no WebSocket; the `ws` package implements the part of the interface that the app uses.
    const createWebSocket = (url: string): WebSocket => new NodeWebSocket(url) as unknown as WebSocket;
    this.device = createFakeDevice({ createWebSocket, ...options });
    this.process = new AppProcess(this.device, options.serverUrl);
  }

  get services(): AppServices {
    return this.process.services;
  }

  signIn(credentials: LoginRequest): Promise<void> {
    return signInDriver(this.services, credentials);
  }

  /** Joins, completes the checklist with `picture` for each photo, and starts. */
  startDelivery(code: string, picture: Picture = SAMPLE_PICTURE): Promise<void> {
    return joinAndStartDelivery(this.services, code, picture);
  }

  /** Runs a location task for each location, with the clock advanced to its time. It ends early at `dispose`. */
  async replayTrace(locations: DeviceLocation[], { speedFactor }: ReplayOptions = {}): Promise<void> {
    const { clock, location: locationService } = this.device;
    const { signal } = this.disposal;
    for (const location of locations) {
      const getWaitMs = (): number => Math.max(0, location.timestampMs - clock.getTrueTimeMs());
      if (speedFactor) await Promise.allSettled([sleep(getWaitMs() / speedFactor, null, { signal })]);
      if (signal.aborted) return;
      clock.advanceTime(getWaitMs());
      await locationService.emitLocations([
        { ...location, timestampMs: location.timestampMs + clock.skewMs },
      ]);
    }
  }

  /** Kills the app wherever it is, and launches it again on the same phone. */
  async restartApp(): Promise<void> {
    this.process.killProcess();
    this.process = new AppProcess(this.device, this.options.serverUrl);
    await this.services.ready;
  }

  dispose(): Promise<void> {
    this.disposal.abort();
    return this.services.dispose();
  }
}

export function createSimulatedDriver(options: FakeDeviceOptions): SimulatedDriver {
  return new SimulatedDriver(options);
}
