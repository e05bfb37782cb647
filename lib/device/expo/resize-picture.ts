import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { PHOTO_JPEG_QUALITY, PHOTO_MAX_EDGE_PX } from "@/common/api/input-limits";

/** Returns the URI of a temporary, upright JPEG within PHOTO_MAX_EDGE_PX. A smaller picture keeps its size. */
export async function resizePicture(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded 12 MP picture takes 48 MB of native memory, too much to leave to the garbage collector.
  const nativeObjects: { release(): void }[] = [context];
  try {
    // The size that a picker reports can precede the EXIF rotation, so the decoded image decides.
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > PHOTO_MAX_EDGE_PX) {
      const longEdge = image.width >= image.height ? "width" : "height";
      image = await context.resize({ [longEdge]: PHOTO_MAX_EDGE_PX }).renderAsync();
      nativeObjects.push(image);
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY })).uri;
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}
