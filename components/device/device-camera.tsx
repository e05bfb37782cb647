import { type BarcodeSettings, CameraView, useCameraPermissions } from "expo-camera";
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

import type { CameraProps } from "@/lib/device/camera";

const QR_CODE_SETTINGS: BarcodeSettings = { barcodeTypes: ["qr"] };

export function DeviceCamera({
  ref,
  isTorchOn,
  onReady,
  onUnavailable,
  onQrCode,
}: CameraProps): ReactElement | null {
  const cameraRef = useRef<CameraView>(null);
  const [permission] = useCameraPermissions({ request: true });
  const isDenied = permission?.granted === false;

  const reportDenial = useEffectEvent(() => onUnavailable("permission_denied"));
  useEffect(() => {
    if (isDenied) reportDenial();
  }, [isDenied]);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (!cameraRef.current) throw new Error("take picture: the camera view is not mounted");
      const { uri, width, height } = await cameraRef.current.takePictureAsync();
      return { uri, width, height };
    },
  }));

  if (!permission?.granted) return null;
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      // The app is locked to portrait, yet a photo taken sideways must come out upright.
      responsiveOrientationWhenOrientationLocked
      barcodeScannerSettings={QR_CODE_SETTINGS}
      onBarcodeScanned={onQrCode && (({ data }) => onQrCode(data))}
      onCameraReady={onReady}
      onMountError={() => onUnavailable("failed")}
    />
  );
}
