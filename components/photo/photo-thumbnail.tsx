import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

import { mergeClasses } from "@/common/presentation/merge-classes";
import { Icon } from "@/components/ui/icon";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { usePhotoUri } from "@/hooks/use-photo-uri";

interface PhotoThumbnailProps {
  photoUrl: string;
  /** Sets the size. */
  className: string;
}

export function PhotoThumbnail({ photoUrl, className }: PhotoThumbnailProps): ReactElement {
  const { t } = useTranslation("app");
  const navigation = useAppNavigation();
  const { data: uri, isError } = usePhotoUri(photoUrl, "thumbnail");
  return (
    <Pressable
      role="button"
      aria-label={t("photo.open")}
      onPress={() => navigation.navigate("PhotoViewer", { photoUrl })}
      className={mergeClasses(
        "items-center justify-center overflow-hidden rounded-tile bg-fill active:opacity-70",
        className,
      )}
    >
      <Icon name={isError ? "image-not-supported" : "image"} color="textSecondary" size={28} />
      {uri !== undefined && <Image source={{ uri }} contentFit="cover" style={StyleSheet.absoluteFill} />}
    </Pressable>
  );
}
