import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { NOTE_MAX_LENGTH } from "@/common/api/input-limits";
import { PhotoCapture } from "@/components/camera/photo-capture";
import { PictureThumbnail } from "@/components/photo/picture-thumbnail";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { TextInput } from "@/components/ui/text-input";

import type { StatusFieldProps } from "./use-status-form";

export function NoteAndPhotoFields({ values: { note, picture }, onChange }: StatusFieldProps): ReactElement {
  const { t } = useTranslation("app");
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  return (
    <>
      <View className="flex-row gap-3">
        <View className="flex-1">
          <TextInput
            aria-label={t("changeStatus.note")}
            placeholder={t("changeStatus.note")}
            value={note}
            onChangeText={(text) => onChange({ note: text })}
            maxLength={NOTE_MAX_LENGTH}
            multiline
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
            className="max-h-32"
          />
        </View>
        <IconButton
          icon="photo-camera"
          label={t("photo.add")}
          variant="secondary"
          size="field"
          onPress={() => setIsCameraOpen(true)}
        />
      </View>
      {picture && (
        <Card className="flex-row items-center gap-3 p-2">
          <PictureThumbnail picture={picture} />
          <Text variant="label" className="flex-1">
            {t("photo.attached")}
          </Text>
          <IconButton
            icon="delete-outline"
            label={t("photo.remove")}
            variant="plain"
            onPress={() => onChange({ picture: undefined })}
          />
        </Card>
      )}
      {isCameraOpen && (
        <PhotoCapture
          title={t("photo.add")}
          onAccept={(newPicture) => onChange({ picture: newPicture })}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </>
  );
}
