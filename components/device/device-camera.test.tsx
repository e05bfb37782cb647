import { fireEvent, render, screen } from "@testing-library/react-native";
import { CameraView, type PermissionResponse, useCameraPermissions } from "expo-camera";
import { createRef } from "react";

import type { CameraHandle, CameraProps } from "@/lib/device/camera";

import { DeviceCamera } from "./device-camera";

jest.mock("expo-camera", () => ({ ...jest.requireActual("expo-camera"), useCameraPermissions: jest.fn() }));

const onUnavailable = jest.fn();

function renderCamera(granted: boolean | null, props: Partial<CameraProps> = {}): void {
  const permission = granted === null ? null : ({ granted } as PermissionResponse);
  jest.mocked(useCameraPermissions).mockReturnValue([permission, jest.fn(), jest.fn()]);
  render(<DeviceCamera isTorchOn={false} onUnavailable={onUnavailable} {...props} />);
}

it("asks for the permission before it opens the camera", () => {
  renderCamera(null);

  expect(useCameraPermissions).toHaveBeenCalledWith({ request: true });
  expect(screen.toJSON()).toBeNull();
  expect(onUnavailable).not.toHaveBeenCalled();
});

it("reports a denied permission", () => {
  renderCamera(false);

  expect(onUnavailable.mock.calls).toEqual([["permission_denied"]]);
});

it("reports a camera that fails to start", () => {
  renderCamera(true);

  fireEvent(screen.UNSAFE_getByType(CameraView), "mountError", { message: "in use" });

  expect(onUnavailable.mock.calls).toEqual([["failed"]]);
});

it("switches the torch of the back camera", () => {
  renderCamera(true, { isTorchOn: true });

  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({ facing: "back", enableTorch: true });
});

it("reports the text of a scanned QR code", () => {
  const onQrCode = jest.fn();
  renderCamera(true, { onQrCode });

  fireEvent(screen.UNSAFE_getByType(CameraView), "barcodeScanned", { data: "kilopost://join/WAW7K4M9" });

  expect(onQrCode).toHaveBeenCalledWith("kilopost://join/WAW7K4M9");
});

it("returns the picture that the camera takes", async () => {
  const picture = { uri: "file:///photo.jpg", width: 3_000, height: 4_000 };
  CameraView.prototype.takePictureAsync = jest.fn().mockResolvedValue({ ...picture, format: "jpg" });
  const ref = createRef<CameraHandle>();
  renderCamera(true, { ref });

  expect(await ref.current!.takePicture()).toEqual(picture);
});
