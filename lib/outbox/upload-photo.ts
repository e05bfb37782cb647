import { uploadPhoto } from "@/common/api";
import type { ApiClient } from "@/common/api/api-client";
import { UPLOAD_TIMEOUT_MS } from "@/constants/sync";
import { createLocalError } from "@/lib/runtime/local-error";
import type { Runtime } from "@/lib/runtime/runtime";

import type { Command, CommandPhoto } from "./command";

/** Returns the photo's URL on the server. */
export async function uploadCommandPhoto(
  { device, store }: Runtime,
  client: ApiClient,
  command: Command & { photo: CommandPhoto },
): Promise<string> {
  const { photo } = command;
  // A missing file fails like a network error, and would block the outbox for ever.
  if (!(await device.photos.listPhotos()).includes(photo.fileName)) {
    throw createLocalError("photo_url_invalid", `photo file ${photo.fileName} is missing`);
  }

  const file = await device.photos.createUploadPart(photo.fileName);
  const { data } = await uploadPhoto({
    client,
    path: { id: command.deliveryId },
    body: { clientId: photo.clientId, file },
    // The generated serializer would turn React Native's file descriptor into JSON.
    bodySerializer: () => createPhotoForm(photo.clientId, file),
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) =>
      store.setState({ upload: { commandClientId: command.clientId, progress } }),
  });
  return data.url;
}

function createPhotoForm(clientId: string, file: Blob): FormData {
  const form = new FormData();
  form.append("clientId", clientId);
  form.append("file", file);
  return form;
}
