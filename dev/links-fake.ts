import type { LinkService, MapDestination } from "@/lib/device/links";
import { createEmitter } from "@/lib/runtime/emitter";

export class FakeLinkService implements LinkService {
  readonly openedDestinations: MapDestination[] = [];
  readonly dialedPhones: string[] = [];
  openedSettingsCount = 0;
  private readonly incomingLinks = createEmitter<string>();
  readonly onIncomingLink = this.incomingLinks.subscribe;
  readonly receiveLink = this.incomingLinks.emit;

  async openMapApp(destination: MapDestination): Promise<void> {
    this.openedDestinations.push(destination);
  }

  async openDialer(phone: string): Promise<void> {
    this.dialedPhones.push(phone);
  }

  async openSettings(): Promise<void> {
    this.openedSettingsCount += 1;
  }
}
