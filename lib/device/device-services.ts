import type { AppStateService } from "./app-state";
import type { BackgroundSyncService } from "./background-sync";
import type { BatteryService } from "./battery";
import type { Clock } from "./clock";
import type { FileService } from "./files";
import type { HapticsService } from "./haptics";
import type { KeepAwakeService } from "./keep-awake";
import type { LinkService } from "./links";
import type { LocalizationService } from "./localization";
import type { LocationService } from "./location";
import type { NetworkService } from "./network";
import type { NotificationService } from "./notifications";
import type { PermissionService } from "./permissions";
import type { PhotoService } from "./photos";
import type { PushGateway } from "./push-gateway";
import type { SpeechService } from "./speech";
import type { KeyValueStorage, TokenStorage } from "./storage";

/** Everything that the app needs from the platform. An entry point builds it. */
export interface DeviceServices {
  appState: AppStateService;
  backgroundSync: BackgroundSyncService;
  battery: BatteryService;
  clock: Clock;
  files: FileService;
  haptics: HapticsService;
  keepAwake: KeepAwakeService;
  links: LinkService;
  localization: LocalizationService;
  location: LocationService;
  network: NetworkService;
  notifications: NotificationService;
  permissions: PermissionService;
  photos: PhotoService;
  push: PushGateway;
  speech: SpeechService;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  /** Returns a random UUID. */
  generateId(): string;
}
