/** A temporary image from the camera or the library, at its original size. */
export interface Picture {
  uri: string;
  width: number;
  height: number;
}

/** Holds photos until they are uploaded. File names are relative, because the app's directory can move. */
export interface PhotoService {
  /** Resolves to null when the user cancels. */
  pickFromLibrary(): Promise<Picture | null>;
  /** Saves an upright JPEG within PHOTO_MAX_EDGE_PX where the system never evicts it; returns its file name. */
  storePhoto(picture: Picture): Promise<string>;
  /** Returns a URI that an image component can display. */
  getPhotoUri(fileName: string): Promise<string>;
  /** Returns the value that this platform's FormData uploads as a file. */
  createUploadPart(fileName: string): Promise<Blob>;
  listPhotos(): Promise<string[]>;
  deletePhoto(fileName: string): Promise<void>;
}
