import type {
  AlertParams,
  AlertType,
  DeliveryStatus,
  ErrorCode,
  LocationOffReason,
  PhraseKey,
  PointState,
  StopReason,
} from "@/common/api";

export type CommandPayload =
  | { kind: "checklist"; itemId: string; done: boolean }
  | {
      kind: "status";
      to: DeliveryStatus;
      note: string | null;
      stopReason: StopReason | null;
      stopUntil: string | null;
    }
  | { kind: "pointState"; pointId: string; state: PointState }
  | { kind: "message"; text: string | null; phraseKey: PhraseKey | null }
  | { kind: "leave" }
  | { kind: "readMark"; sequence: number }
  | { kind: "pointArrival"; pointId: string }
  | { kind: "pointDeparture"; pointId: string }
  | { kind: "alert"; type: AlertType; params: AlertParams }
  | { kind: "locationReport"; offReason: LocationOffReason | null };

export interface CommandPhoto {
  clientId: string;
  fileName: string;
  /** Set once the upload has succeeded. */
  url: string | null;
}

export type Command = CommandPayload & {
  clientId: string;
  accountId: string;
  deliveryId: string;
  occurredAt: string;
  photo: CommandPhoto | null;
  /**
   * The server has accepted the command. It stays applied on top of the snapshot until the next updates have been
   * fetched; removing it earlier would briefly revert its effect.
   */
  isAcknowledged: boolean;
};

export type CommandOfKind<Kind extends Command["kind"]> = Extract<Command, { kind: Kind }>;

/** A driver's action that the server rejected permanently. */
export interface Rejection {
  clientId: string;
  subject: "checklist" | "status" | "pointState" | "message" | "leave" | "photo";
  errorCode: ErrorCode;
  /** The status that the driver tried to set. */
  status: DeliveryStatus | null;
  /** The driver's note or message. */
  text: string | null;
}
