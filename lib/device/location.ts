export interface DeviceLocation {
  lat: number;
  lon: number;
  speedKmh: number | null;
  heading: number | null;
  accuracyM: number | null;
  /** On the phone's clock. */
  timestampMs: number;
}

/** The text of Android's foreground-service notification. */
export interface TrackingNotice {
  title: string;
  body: string;
}

export type LocationHandler = (locations: DeviceLocation[]) => Promise<void>;

export interface LocationService {
  /** Called once, while the entry point's module loads. The location task awaits `handler`. */
  setLocationHandler(handler: LocationHandler): void;
  /** Starts or restarts background updates. Called only while the app is in the foreground. */
  startUpdates(notice: TrackingNotice): Promise<void>;
  /** Does nothing when updates are not running. */
  stopUpdates(): Promise<void>;
}
