import { getThumbnailUrl } from "@/common/delivery/photo";
import type { Runtime } from "@/lib/runtime/runtime";

import { downloadAuthorizedFile } from "./download-file";

export type PhotoSize = "thumbnail" | "full";

/** Returns a displayable URI. `photoUrl` is a path on the server, or the file name of a queued photo. */
export async function loadPhotoUri(runtime: Runtime, photoUrl: string, size: PhotoSize): Promise<string> {
  const { photos, files } = runtime.device;
  if (!photoUrl.startsWith("/")) return photos.getPhotoUri(photoUrl);

  const fileName = `photo-${photoUrl.split("/").at(-1)}-${size}.jpg`;
  const path = size === "thumbnail" ? getThumbnailUrl(photoUrl) : photoUrl;
  return (await files.findFile(fileName)) ?? downloadAuthorizedFile(runtime, path, fileName);
}
