import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { mergeClasses } from "@/common/presentation/merge-classes";
import { MediaScreen } from "@/components/photo/media-screen";
import { ZoomablePhoto } from "@/components/photo/zoomable-photo";
import { ErrorBanner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Modal } from "@/components/ui/modal";
import { useAppServices } from "@/hooks/app-context";
import { useAction } from "@/hooks/use-action";
import { useDraftRecovery } from "@/hooks/use-interrupted-draft";
import type { CameraHandle } from "@/lib/device/camera";
import type { Picture } from "@/lib/device/photos";

import { Viewfinder } from "./viewfinder";

interface PhotoCaptureProps {
  title: string;
  acceptLabel?: string;
  /** `onClose` follows its success. If it rejects, the picture stays on screen with the error. */
  onAccept: (picture: Picture) => Promise<void> | void;
  onClose: () => void;
}

/** Takes a photo or picks one from the library, then shows it for review. */
export function PhotoCapture({ title, acceptLabel, onAccept, onClose }: PhotoCaptureProps): ReactElement {
  const { t } = useTranslation("app");
  const [picture, setPicture] = useState<Picture>();
  const submitDraft = useDraftRecovery({ picture });
  const save = useAction((accepted: Picture) => submitDraft(() => onAccept(accepted)), {
    successFeedback: "success",
    hasInlineError: true,
  });

  function discardPicture(): void {
    if (save.isPending) return;
    save.reset();
    setPicture(undefined);
  }

  return (
    <Modal onClose={picture ? discardPicture : onClose}>
      <MediaScreen title={picture ? t("camera.reviewTitle") : title} onClose={onClose}>
        {picture ? (
          <>
            <ZoomablePhoto uri={picture.uri} />
            <View className="gap-3 p-4">
              {save.errorText !== null && <ErrorBanner title={save.errorText} />}
              <View className="flex-row gap-3">
                <Button
                  label={t("camera.retake")}
                  variant="secondary"
                  className="flex-1 px-2"
                  onPress={discardPicture}
                />
                <Button
                  label={acceptLabel ?? t("camera.accept")}
                  isBusy={save.isPending}
                  className="flex-1 px-2"
                  onPress={() => save.mutate(picture, { onSuccess: onClose })}
                />
              </View>
            </View>
          </>
        ) : (
          <PictureSource onPicture={setPicture} />
        )}
      </MediaScreen>
    </Modal>
  );
}

function PictureSource({ onPicture }: { onPicture: (picture: Picture) => void }): ReactElement {
  const { t } = useTranslation("app");
  const { photos } = useAppServices().device;
  const cameraRef = useRef<CameraHandle>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const capture = useAction(
    async (source: "camera" | "library") => {
      const picture = await (source === "camera"
        ? cameraRef.current?.takePicture()
        : photos.pickFromLibrary());
      if (picture) onPicture(picture);
    },
    { successFeedback: "selection", hasInlineError: true },
  );
  const isShutterDisabled = !isCameraReady || capture.isPending;

  return (
    <>
      <Viewfinder ref={cameraRef} onReadyChange={setIsCameraReady} />
      <View className="gap-4 p-4">
        {capture.isError && <ErrorBanner title={t("camera.captureFailed")} />}
        <View className="flex-row items-center justify-between">
          <IconButton
            icon="photo-library"
            label={t("camera.library")}
            size="button"
            onPress={() => capture.mutate("library")}
          />
          <Pressable
            role="button"
            aria-label={t("camera.shutter")}
            disabled={isShutterDisabled}
            onPress={() => capture.mutate("camera")}
            className={mergeClasses(
              "h-20 w-20 rounded-full border-4 border-onScrim p-1 active:opacity-60",
              isShutterDisabled && "opacity-30",
            )}
          >
            <View className="flex-1 rounded-full bg-brand" />
          </Pressable>
          <View className="w-[60px]" />
        </View>
      </View>
    </>
  );
}
