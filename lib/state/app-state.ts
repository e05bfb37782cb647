import type {
  AlertEvent,
  ArrivalEstimate,
  AssignmentEndReason,
  ChatMessage,
  Coordinate,
  Delivery,
  LocationOffReason,
  User,
  WeatherSnapshot,
} from "@/common/api";
import type { BorderEntries } from "@/lib/alerts/border-direction";
import type { InterruptedDraft } from "@/lib/chat/interrupted-drafts";
import type { NotificationTarget } from "@/lib/device/notifications";
import type { PermissionGrants } from "@/lib/device/permissions";
import type { Command, Rejection } from "@/lib/outbox/command";
import { DEFAULT_SETTINGS, type Settings } from "@/lib/settings/settings";
import type { SyncAttempt, SyncJobName } from "@/lib/sync/sync-job";
import { EMPTY_RECORDING, type Recording } from "@/lib/tracking/recording";
import type { WarningTimes } from "@/lib/weather/weather-rules";

/** The part of the state that belongs to the current delivery. */
export interface DeliveryState {
  /** The server's state without pending commands. Its route line is in `route`, which changes less often. */
  snapshot: Delivery | null;
  route: { version: number; line: Coordinate[] };
  joinedAtMs: number;
  assignmentEndReason: AssignmentEndReason | null;
  /** Whether the messages and alerts from before joining have been fetched. */
  isHistoryLoaded: boolean;
  /** Oldest first. */
  messages: ChatMessage[];
  hasOlderMessages: boolean;
  draft: string;
  interruptedDrafts: InterruptedDraft[];
  /** Oldest first. */
  alerts: AlertEvent[];
  readAlertClientIds: string[];
  recording: Recording;
  lastFixSentAtMs: number | null;
  /** The points whose geofence has fired and is not yet re-armed. */
  enteredPointIds: string[];
  firstBorderEntries: BorderEntries;
  reportedLocationOffReason: LocationOffReason | null;
  weather: WeatherSnapshot | null;
  /** The recorded distance at the last weather request. */
  weatherCheckedAtKm: number;
  lastWarnedAtMs: WarningTimes;
  arrivalEstimate: ArrivalEstimate | null;
  syncAttempts: Partial<Record<SyncJobName, SyncAttempt>>;
}

export interface PersistedState extends DeliveryState {
  settings: Settings;
  /** Stays set after the session expires, so that recording continues for the same account. */
  user: User | null;
  isSessionExpired: boolean;
  clockOffsetMs: number;
  /** The commands of every account and delivery, oldest first. */
  outbox: Command[];
  rejections: Rejection[];
  /** Consecutive photo uploads that were aborted for lack of progress. */
  stalledUploadCount: number;
}

export interface AppState extends PersistedState {
  loadState: "loading" | "loaded" | "failed";
  /** Server-corrected; advances only in the foreground. */
  nowMs: number;
  deviceLocales: string[];
  deviceTimeZone: string;
  isForeground: boolean;
  isOnline: boolean;
  isUnplugged: boolean;
  isPushConnected: boolean;
  isSigningIn: boolean;
  isFlushingOutbox: boolean;
  grants: PermissionGrants;
  /** By account ID. */
  queuedFixCounts: Record<string, number>;
  upload: { commandClientId: string; progress: number } | null;
  notificationTarget: NotificationTarget | null;
  joinCode: string | null;
}

export const EMPTY_DELIVERY_STATE: DeliveryState = {
  snapshot: null,
  route: { version: 0, line: [] },
  joinedAtMs: 0,
  assignmentEndReason: null,
  isHistoryLoaded: false,
  messages: [],
  hasOlderMessages: false,
  draft: "",
  interruptedDrafts: [],
  alerts: [],
  readAlertClientIds: [],
  recording: EMPTY_RECORDING,
  lastFixSentAtMs: null,
  enteredPointIds: [],
  firstBorderEntries: {},
  reportedLocationOffReason: null,
  weather: null,
  weatherCheckedAtKm: 0,
  lastWarnedAtMs: {},
  arrivalEstimate: null,
  syncAttempts: {},
};

export const INITIAL_STATE: AppState = {
  ...EMPTY_DELIVERY_STATE,
  settings: DEFAULT_SETTINGS,
  user: null,
  isSessionExpired: false,
  clockOffsetMs: 0,
  outbox: [],
  rejections: [],
  stalledUploadCount: 0,
  loadState: "loading",
  nowMs: 0,
  deviceLocales: [],
  deviceTimeZone: "UTC",
  isForeground: false,
  isOnline: true,
  isUnplugged: false,
  isPushConnected: false,
  isSigningIn: false,
  isFlushingOutbox: false,
  grants: {
    foregroundLocation: false,
    backgroundLocation: false,
    preciseLocation: false,
    locationServices: false,
    notifications: false,
    batteryExemption: false,
  },
  queuedFixCounts: {},
  upload: null,
  notificationTarget: null,
  joinCode: null,
};
