import sharp from "sharp";

import { PHOTO_DRAWINGS, type PhotoSubject } from "./photo-drawings";

export async function renderSamplePhoto(subject: PhotoSubject): Promise<Blob> {
  const jpeg = await sharp(Buffer.from(PHOTO_DRAWINGS[subject].svg)).jpeg().toBuffer();
  return new Blob([new Uint8Array(jpeg)], { type: "image/jpeg" });
}
