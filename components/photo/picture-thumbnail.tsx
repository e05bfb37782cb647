import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Picture } from "@/lib/device/photos";

export function PictureThumbnail({ picture }: { picture: Picture }): ReactElement {
  const { t } = useTranslation("app");
  return (
    <View
      accessible
      role="img"
      aria-label={t("photo.title")}
      className="h-14 w-14 overflow-hidden rounded-tile bg-fill"
    >
      <Image source={{ uri: picture.uri }} contentFit="cover" style={StyleSheet.absoluteFill} />
    </View>
  );
}
