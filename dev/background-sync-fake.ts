import type { BackgroundSyncService } from "@/lib/device/background-sync";

export class FakeBackgroundSyncService implements BackgroundSyncService {
  isEnabled = false;
  private handler: (() => Promise<void>) | undefined;

  setSyncHandler(handler: () => Promise<void>): void {
    this.handler = handler;
  }

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
  }

  async runTaskIfEnabled(): Promise<void> {
    if (this.isEnabled) await this.handler?.();
  }
}
