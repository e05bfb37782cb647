import { pickFromLibrary } from "@/lib/device/expo/pick-from-library";
import { resizePicture } from "@/lib/device/expo/resize-picture";
import type { PhotoService } from "@/lib/device/photos";

/** Cache Storage survives a reload, as the phone's document directory survives a restart. */
function openPhotoCache(): Promise<Cache> {
  return caches.open("photos");
}

async function readPhoto(fileName: string): Promise<Blob> {
  const response = await (await openPhotoCache()).match(`/${fileName}`);
  if (!response) throw new Error(`photo file ${fileName} does not exist`);
  return response.blob();
}

/** Picking and resizing are the phone's own implementations; only the storage differs. */
export const browserPhotoService: PhotoService = {
  pickFromLibrary,

  async storePhoto(picture) {
    const fileName = `${crypto.randomUUID()}.jpg`;
    const resizedResponse = await fetch(await resizePicture(picture.uri));
    await (await openPhotoCache()).put(`/${fileName}`, new Response(await resizedResponse.blob()));
    return fileName;
  },

  getPhotoUri: async (fileName) => URL.createObjectURL(await readPhoto(fileName)),

  createUploadPart: readPhoto,

  async listPhotos() {
    const requests = await (await openPhotoCache()).keys();
    return requests.map((request) => new URL(request.url).pathname.slice(1));
  },

  async deletePhoto(fileName) {
    await (await openPhotoCache()).delete(`/${fileName}`);
  },
};
