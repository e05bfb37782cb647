import sharp from "sharp";

/** A new JPEG of blurred noise, with the dimensions, quality and file size of a photo from the app. */
export async function generatePhoto(): Promise<Blob> {
  const noise = { type: "gaussian", mean: 128, sigma: 60 } as const;
  const jpeg = await sharp({ create: { width: 400, height: 300, channels: 3, background: "black", noise } })
    .resize(1_600, 1_200)
    .jpeg({ quality: 70 })
    .toBuffer();
  return new Blob([new Uint8Array(jpeg)], { type: "image/jpeg" });
}
