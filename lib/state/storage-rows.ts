import { MAX_STORED_MESSAGES } from "@/constants/sync";

import type { PersistedState } from "./app-state";

export interface StorageRow {
  key: string;
  fields: (keyof PersistedState)[];
  /** Returns the fields that are stored in a shorter form than memory holds. */
  truncateFields?(state: PersistedState): Partial<PersistedState>;
}

/**
 * The process can be killed between two writes, so the grouping and the order matter. The fields of one row change
 * atomically. Rows are written top to bottom: an event's content before the cursor that skips it, and the server's
 * state before the command that it replaces leaves the outbox.
 */
export const STORAGE_ROWS: StorageRow[] = [
  { key: "settings", fields: ["settings"] },
  { key: "route", fields: ["route"] },
  {
    key: "chat",
    fields: ["messages", "hasOlderMessages"],
    truncateFields: ({ messages, hasOlderMessages }) => ({
      messages: messages.slice(-MAX_STORED_MESSAGES),
      hasOlderMessages: hasOlderMessages || messages.length > MAX_STORED_MESSAGES,
    }),
  },
  { key: "draft", fields: ["draft", "interruptedDrafts"] },
  { key: "alerts", fields: ["alerts", "readAlertClientIds"] },
  { key: "delivery", fields: ["snapshot", "joinedAtMs", "assignmentEndReason", "isHistoryLoaded"] },
  {
    // An automatic command shares its row with the field that prevents its repetition.
    key: "outbox",
    fields: [
      "outbox",
      "rejections",
      "enteredPointIds",
      "firstBorderEntries",
      "lastWarnedAtMs",
      "reportedLocationOffReason",
    ],
  },
  { key: "recording", fields: ["recording"] },
  { key: "arrival", fields: ["arrivalEstimate"] },
  {
    key: "sync",
    fields: ["syncAttempts", "lastFixSentAtMs", "weather", "weatherCheckedAtKm", "stalledUploadCount"],
  },
  // Last, so that another account never finds the previous one's delivery.
  { key: "account", fields: ["user", "isSessionExpired", "clockOffsetMs"] },
];
