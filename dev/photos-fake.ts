import type { PhotoService, Picture } from "@/lib/device/photos";

export const SAMPLE_PICTURE: Picture = {
  uri: "data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAgAAAAGCAIAAABxZ0isAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAD0lEQVQI12OYiQMwDKQEADi9VhEhAIIgAAAAAElFTkSuQmCC",
  width: 8,
  height: 6,
};

/** Keeps pictures in memory without resizing them. A picture's URI is a base64 data URI. */
export class FakePhotoService implements PhotoService {
  /** What the user picks; null cancels. */
  libraryPicture: Picture | null = SAMPLE_PICTURE;
  readonly urisByFileName = new Map<string, string>();
  private storedCount = 0;

  async pickFromLibrary(): Promise<Picture | null> {
    return this.libraryPicture;
  }

  async storePhoto(picture: Picture): Promise<string> {
    const fileName = `photo-${++this.storedCount}.jpg`;
    this.urisByFileName.set(fileName, picture.uri);
    return fileName;
  }

  async getPhotoUri(fileName: string): Promise<string> {
    const uri = this.urisByFileName.get(fileName);
    if (!uri) throw new Error(`photo ${fileName} is not stored`);
    return uri;
  }

  async createUploadPart(fileName: string): Promise<Blob> {
    const [, base64 = ""] = (await this.getPhotoUri(fileName)).split(",");
    return new Blob([Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))]);
  }

  async listPhotos(): Promise<string[]> {
    return [...this.urisByFileName.keys()];
  }

  async deletePhoto(fileName: string): Promise<void> {
    this.urisByFileName.delete(fileName);
  }
}
