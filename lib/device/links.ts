import type { Unsubscribe } from "./unsubscribe";

export interface MapDestination {
  name: string;
  lat: number;
  lon: number;
}

export interface LinkService {
  openMapApp(destination: MapDestination): Promise<void>;
  openDialer(phone: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Also reports the link that launched the app. */
  onIncomingLink(listener: (url: string) => void): Unsubscribe;
}
