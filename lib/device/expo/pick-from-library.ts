import { launchImageLibraryAsync } from "expo-image-picker";

import type { Picture } from "../photos";

/** The system picker needs no photo library permission. */
export async function pickFromLibrary(): Promise<Picture | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, width: asset.width, height: asset.height } : null;
}
