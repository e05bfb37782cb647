import { uploadPhoto } from "@/common/api";
import type { ApiClient } from "@/common/api/api-client";
import { ConnectionError } from "@/common/api/api-error";
import { UPLOAD_STALL_TIMEOUT_MS, UPLOAD_TIMEOUT_MS } from "@/constants/sync";
import { createLocalError } from "@/lib/runtime/local-error";
import type { Runtime } from "@/lib/runtime/runtime";

import type { Command, CommandPhoto } from "./command";
import { startStallTimer } from "./stall-timer";

/** Returns the photo's URL on the server. */
export async function uploadCommandPhoto(
  { device, store }: Runtime,
  client: ApiClient,
  command: Command & { photo: CommandPhoto },
): Promise<string> {
  const { photo } = command;
  // React Native reports a missing file as a network error, which would block the outbox indefinitely.
  if (!(await device.photos.listPhotos()).includes(photo.fileName)) {
    throw createLocalError("photo_url_invalid", `photo file ${photo.fileName} is missing`);
  }

  const file = await device.photos.createUploadPart(photo.fileName);
  // Progress counts the bytes passed to the socket's buffer, which a slow link can take minutes to drain.
  const stallTimeoutMs = Math.min(
    UPLOAD_STALL_TIMEOUT_MS * 2 ** store.getState().stalledUploadCount,
    UPLOAD_TIMEOUT_MS,
  );
  const stallTimer = startStallTimer(device.clock, stallTimeoutMs);
  try {
    const { data } = await uploadPhoto({
      client,
      path: { id: command.deliveryId },
      body: { clientId: photo.clientId, file },
      // The generated serializer would turn React Native's file descriptor into JSON.
      bodySerializer: () => createPhotoForm(photo.clientId, file),
      timeout: UPLOAD_TIMEOUT_MS,
      signal: stallTimer.signal,
      onUploadProgress({ progress = 0 }) {
        stallTimer.restartTimer();
        store.setState({ upload: { commandClientId: command.clientId, progress } });
      },
    });
    await store.applyChange(() => ({ stalledUploadCount: 0 }));
    return data.url;
  } catch (error) {
    if (!stallTimer.signal.aborted) throw error;
    await store.applyChange((state) => ({ stalledUploadCount: state.stalledUploadCount + 1 }));
    throw new ConnectionError(`upload photo ${photo.fileName}: no progress for ${stallTimeoutMs} ms`);
  } finally {
    stallTimer.stopTimer();
  }
}

function createPhotoForm(clientId: string, file: Blob): FormData {
  const form = new FormData();
  form.append("clientId", clientId);
  form.append("file", file);
  return form;
}
