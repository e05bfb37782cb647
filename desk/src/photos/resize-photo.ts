import { PHOTO_JPEG_QUALITY, PHOTO_MAX_EDGE_PX } from "@/common/api/input-limits";

/** Returns an upright JPEG that is never enlarged. Rejects when the browser cannot decode `file`. */
export async function resizePhoto(file: Blob): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, PHOTO_MAX_EDGE_PX / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const context = new OffscreenCanvas(width, height).getContext("2d");
  if (!context) throw new Error(`create a 2D context of ${width} × ${height} px`);

  // JPEG has no alpha channel, and transparent pixels would turn black.
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return context.canvas.convertToBlob({ type: "image/jpeg", quality: PHOTO_JPEG_QUALITY });
}
