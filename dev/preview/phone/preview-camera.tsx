import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle } from "react";
import { createStore, useStore } from "zustand";

import { PHOTO_DRAWINGS, type PhotoSubject } from "@/dev/seed/photo-drawings";
import type { CameraProps } from "@/lib/device/camera";
import type { Picture } from "@/lib/device/photos";
import { createEmitter } from "@/lib/runtime/emitter";

export interface CameraState {
  subject: PhotoSubject;
  failure: Parameters<CameraProps["onUnavailable"]>[0] | null;
}

export const cameraStore = createStore<CameraState>(() => ({ subject: "document", failure: null }));

/** Emits the text of a QR code that is held in front of the open camera. */
export const qrCodes = createEmitter<string>();

export function createDrawnPicture(subject: PhotoSubject): Picture {
  const { svg, width, height } = PHOTO_DRAWINGS[subject];
  return { uri: `data:image/svg+xml;base64,${btoa(svg)}`, width, height };
}

export function PreviewCamera({
  ref,
  isTorchOn,
  onReady,
  onUnavailable,
  onQrCode,
}: CameraProps): ReactElement | null {
  const { subject, failure } = useStore(cameraStore);

  const reportAvailability = useEffectEvent(() => (failure ? onUnavailable(failure) : onReady?.()));
  useEffect(() => reportAvailability(), [failure]);
  useEffect(() => onQrCode && qrCodes.subscribe(onQrCode), [onQrCode]);
  useImperativeHandle(ref, () => ({ takePicture: async () => createDrawnPicture(subject) }));

  if (failure) return null;
  return (
    <img
      src={createDrawnPicture(subject).uri}
      alt=""
      className="absolute inset-0 h-full w-full object-cover"
      style={{ filter: isTorchOn ? "none" : "brightness(0.85)" }}
    />
  );
}
