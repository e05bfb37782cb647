import type { Picture } from "./photos";

export interface CameraHandle {
  takePicture(): Promise<Picture>;
}

/** A viewfinder without controls that fills its parent. It asks for the camera permission when it mounts. */
export interface CameraProps {
  ref?: { current: CameraHandle | null };
  isTorchOn: boolean;
  /** `takePicture` works from this call on. */
  onReady?: () => void;
  onUnavailable: (reason: "permission_denied" | "failed") => void;
  /** Enables QR scanning. It can fire repeatedly for one code. */
  onQrCode?: (text: string) => void;
}
