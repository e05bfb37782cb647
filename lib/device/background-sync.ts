/** A periodic task that the system runs when it has a connection, also while the app is closed. */
export interface BackgroundSyncService {
  /** Called once, while the entry point's module loads. The task awaits `handler`. */
  setSyncHandler(handler: () => Promise<void>): void;
  setEnabled(isEnabled: boolean): Promise<void>;
}
