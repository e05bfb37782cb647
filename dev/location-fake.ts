import type { DeviceLocation, LocationHandler, LocationService, TrackingNotice } from "@/lib/device/location";

export class FakeLocationService implements LocationService {
  isRunning = false;
  notice: TrackingNotice | null = null;
  private handler: LocationHandler | undefined;

  setLocationHandler(handler: LocationHandler): void {
    this.handler = handler;
  }

  async startUpdates(notice: TrackingNotice): Promise<void> {
    this.isRunning = true;
    this.notice = notice;
  }

  async stopUpdates(): Promise<void> {
    this.isRunning = false;
  }

  /** Runs one location task. Like the system, it can do so shortly before a start or after a stop. */
  async emitLocations(locations: DeviceLocation[]): Promise<void> {
    await this.handler?.(locations);
  }
}
