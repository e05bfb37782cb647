import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

import type { PhotoService } from "../photos";
import { pickFromLibrary } from "./pick-from-library";
import { resizePicture } from "./resize-picture";

function openPhotoDirectory(): Directory {
  const directory = new Directory(Paths.document, "photos");
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

function getPhotoFile(fileName: string): File {
  return new File(openPhotoDirectory(), fileName);
}

export const photoService: PhotoService = {
  pickFromLibrary,

  async storePhoto(picture) {
    const fileName = `${randomUUID()}.jpg`;
    await new File(await resizePicture(picture.uri)).move(getPhotoFile(fileName));
    return fileName;
  },

  getPhotoUri: async (fileName) => getPhotoFile(fileName).uri,

  async createUploadPart(fileName) {
    // React Native's FormData streams a file from this descriptor, where a browser takes a Blob.
    return { uri: getPhotoFile(fileName).uri, name: fileName, type: "image/jpeg" } as unknown as Blob;
  },

  listPhotos: async () =>
    openPhotoDirectory()
      .list()
      .map((entry) => entry.name),

  async deletePhoto(fileName) {
    const file = getPhotoFile(fileName);
    if (file.exists) file.delete();
  },
};
