import { Mutex } from "async-mutex";
import { create } from "zustand";

import { type PhraseKey, sendMessage, uploadPhoto } from "@/common/api";
import { isFinalError } from "@/common/api/api-error";
import { FILE_TRANSFER_TIMEOUT_MS } from "@/desk/src/api/public-client";
import { client } from "@/desk/src/api/session";
import { addMessageToCache } from "@/desk/src/live/update-cache";

import { createPersistedRecords } from "./persisted-records";

export interface MessageContent {
  text?: string;
  phraseKey?: PhraseKey;
  photo?: Blob;
}

export interface OutgoingMessage extends MessageContent {
  clientId: string;
  deliveryId: string;
  /** Unique within the outbox, whose order it defines. */
  createdAtMs: number;
}

interface SendAttempt {
  uploadFraction?: number;
  error?: unknown;
}

const RETRY_DELAY_MS = 15_000;

/** The messages that the server has not confirmed, by `clientId`. */
export const outbox = createPersistedRecords<OutgoingMessage>("outbox");
const { useRecords } = outbox;

/** The latest attempt to send each outgoing message, by `clientId`. */
export const useSendAttempts = create<Record<string, SendAttempt>>(() => ({}));

const flushMutex = new Mutex();
let retryTimer: ReturnType<typeof setTimeout> | undefined;

// A message from another browser tab needs a sender too, in case that tab closes.
useRecords.subscribe(scheduleRetry);

export function useOutgoingMessages(deliveryId: string): OutgoingMessage[] {
  return sortMessages(useRecords()).filter((message) => message.deliveryId === deliveryId);
}

export function useHasFailedMessage(deliveryId: string): boolean {
  const messages = useOutgoingMessages(deliveryId);
  return useSendAttempts((attempts) => messages.some(({ clientId }) => attempts[clientId]?.error));
}

export function enqueueMessage(deliveryId: string, content: MessageContent): void {
  const clientId = crypto.randomUUID();
  const lastCreatedAtMs = sortMessages(useRecords.getState()).at(-1)?.createdAtMs ?? 0;
  outbox.putRecord(clientId, {
    ...content,
    clientId,
    deliveryId,
    createdAtMs: Math.max(Date.now(), lastCreatedAtMs + 1),
  });
  void flushOutbox();
}

/** Sends in order. A refused message stays visible and is skipped; any other failure delays its delivery's later ones. */
export function flushOutbox(): Promise<void> {
  return flushMutex.runExclusive(async () => {
    clearTimeout(retryTimer);
    const errorsByDeliveryId = new Map<string, unknown>();
    for (const message of sortMessages(useRecords.getState())) {
      const { clientId, deliveryId } = message;
      const isDiscarded = !(clientId in useRecords.getState());
      if (isDiscarded || isFinalError(useSendAttempts.getState()[clientId]?.error)) continue;
      const error =
        errorsByDeliveryId.get(deliveryId) ??
        (await transmitMessage(message).catch((cause: unknown) => cause));
      useSendAttempts.setState({ [clientId]: { error } });
      if (error && !isFinalError(error)) errorsByDeliveryId.set(deliveryId, error);
    }
    if (errorsByDeliveryId.size > 0) scheduleRetry();
  });
}

function scheduleRetry(): void {
  clearTimeout(retryTimer);
  retryTimer = setTimeout(flushOutbox, RETRY_DELAY_MS);
}

async function transmitMessage(message: OutgoingMessage): Promise<void> {
  const { clientId, deliveryId, text, phraseKey, photo } = message;
  useSendAttempts.setState({ [clientId]: {} });
  const imageUrl = photo && (await uploadMessagePhoto(message, photo));
  const response = await sendMessage({
    client,
    path: { id: deliveryId },
    body: { clientId, text, phraseKey, imageUrl },
  });
  addMessageToCache(response.data);
  outbox.removeRecord(clientId);
}

async function uploadMessagePhoto({ clientId, deliveryId }: OutgoingMessage, file: Blob): Promise<string> {
  const response = await uploadPhoto({
    client,
    path: { id: deliveryId },
    body: { clientId, file },
    timeout: FILE_TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress }) =>
      useSendAttempts.setState({ [clientId]: { uploadFraction: progress } }),
  });
  return response.data.url;
}

function sortMessages(records: Record<string, OutgoingMessage>): OutgoingMessage[] {
  return Object.values(records).sort((first, second) => first.createdAtMs - second.createdAtMs);
}
