import type { LoginRequest } from "@/common/api";
import type { FakeDevice } from "@/dev/device-fake";
import type { PhotoSubject } from "@/dev/seed/photo-drawings";
import type { SimulatedTruck } from "@/dev/simulated-truck";
import type { WeatherPreset } from "@/dev/weather-conditions";
import type { AppServices } from "@/lib/create-app-services";
import type { PermissionGrants } from "@/lib/device/permissions";
import type { Picture } from "@/lib/device/photos";

import type { CameraState } from "./phone/preview-camera";

/** What the control panel and browser tests use to drive the app's page. */
export interface PreviewHandle {
  /** The fakes that the page does not replace with a browser implementation. */
  device: Omit<FakeDevice, "files" | "photos" | "storage" | "tokenStorage">;
  services: AppServices;
  truck: SimulatedTruck;
  /** Skips the guide and signs in. */
  signIn(credentials: LoginRequest): Promise<void>;
  /** Joins, completes the checklist and starts. */
  startDelivery(code: string): Promise<void>;
  /** Changes permissions as in the system settings, then returns to the app. */
  setGrants(changes: Partial<PermissionGrants>): void;
  /** Overrides the measurements in the server's weather replies, which it caches; null ends the override. */
  setWeather(preset: WeatherPreset | null): Promise<void>;
  setCamera(changes: Partial<CameraState>): void;
  /** Has an effect only while the app's scanner is open. */
  scanQrCode(text: string): void;
  createPicture(subject: PhotoSubject): Picture;
}

declare global {
  interface Window {
    /** Set once the app has loaded its stored state. */
    kilopostPreview?: PreviewHandle;
  }
}
