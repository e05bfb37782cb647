import type { FakeDevice } from "@/dev/device-fake";
import { type AppServices, createAppServices } from "@/lib/create-app-services";
import type { DeviceServices } from "@/lib/device/device-services";
import { createEmitter } from "@/lib/runtime/emitter";

/** One run of the app on a fake device. Once killed, none of its storage writes or requests completes. */
export class AppProcess {
  readonly services: AppServices;
  private isKilled = false;
  private remainingWriteCount = Infinity;
  private readonly kills = createEmitter();

  constructor(device: FakeDevice, serverUrl: string) {
    this.services = createAppServices(this.isolateDevice(device), { serverUrl });
  }

  killProcess(): void {
    if (this.isKilled) return;
    this.isKilled = true;
    void this.services.dispose();
    this.kills.emit();
  }

  /** Lets `writeCount` more storage writes succeed, and kills the process at the next. Resolves when it has. */
  killAfterWrites(writeCount: number): Promise<void> {
    this.remainingWriteCount = writeCount;
    return new Promise((resolve) => this.kills.subscribe(resolve));
  }

  private isolateDevice(device: FakeDevice): DeviceServices {
    const { storage, network } = device;
    return {
      ...device,
      storage: {
        getItem: (key) => storage.getItem(key),
        getAllKeys: () => storage.getAllKeys(),
        setItem: (key, value) => this.runWrite(() => storage.setItem(key, value)),
        removeItem: (key) => this.runWrite(() => storage.removeItem(key)),
      },
      network: {
        httpAdapter: (request) => this.runUnlessKilled(() => network.httpAdapter(request)),
        onConnectivityChange: (listener) => network.onConnectivityChange(listener),
      },
    };
  }

  private runWrite(write: () => Promise<void>): Promise<void> {
    if (this.remainingWriteCount-- <= 0) this.killProcess();
    return this.runUnlessKilled(write);
  }

  private async runUnlessKilled<Result>(operation: () => Promise<Result>): Promise<Result> {
    await this.blockIfKilled();
    return operation().finally(() => this.blockIfKilled());
  }

  private blockIfKilled(): Promise<void> {
    return new Promise((resolve) => {
      if (!this.isKilled) resolve();
    });
  }
}
