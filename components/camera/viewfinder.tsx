import { type PropsWithChildren, type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { StateView } from "@/components/ui/state-view";
import { useAppServices, useDeviceComponents } from "@/hooks/app-context";
import { useAction } from "@/hooks/use-action";
import type { CameraProps } from "@/lib/device/camera";

type UnavailableReason = Parameters<CameraProps["onUnavailable"]>[0];

interface ViewfinderProps extends PropsWithChildren, Pick<CameraProps, "ref" | "onQrCode"> {
  onReadyChange?: (isReady: boolean) => void;
}

/** The camera image with its torch button, or the reason why there is none. `children` lie over the image. */
export function Viewfinder({ onReadyChange, children, ...cameraProps }: ViewfinderProps): ReactElement {
  const { t } = useTranslation("app");
  const { Camera } = useDeviceComponents();
  const { appState, links } = useAppServices().device;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [unavailableReason, setUnavailableReason] = useState<UnavailableReason | null>(null);
  const settingsLaunch = useAction(() => links.openSettings());

  // The driver may return from the system settings with the permission granted.
  useEffect(
    () =>
      appState.onForegroundChange((isForeground) => {
        if (isForeground && settingsLaunch.isSuccess) setUnavailableReason(null);
      }),
    [appState, settingsLaunch.isSuccess],
  );

  if (unavailableReason === "permission_denied") {
    return (
      <StateView
        icon="no-photography"
        tone="warning"
        title={t("camera.deniedTitle")}
        message={t("camera.deniedMessage")}
      >
        <Button label={t("camera.openSettings")} onPress={settingsLaunch.mutate} />
      </StateView>
    );
  }
  if (unavailableReason === "failed") {
    return (
      <StateView
        icon="no-photography"
        tone="danger"
        title={t("camera.failedTitle")}
        message={t("camera.failedMessage")}
      >
        <Button label={t("general.retry")} icon="refresh" onPress={() => setUnavailableReason(null)} />
      </StateView>
    );
  }
  return (
    <View className="flex-1 overflow-hidden rounded-card bg-surface">
      <Camera
        {...cameraProps}
        isTorchOn={isTorchOn}
        onReady={() => onReadyChange?.(true)}
        onUnavailable={(reason) => {
          setUnavailableReason(reason);
          onReadyChange?.(false);
        }}
      />
      {children}
      <IconButton
        icon={isTorchOn ? "flashlight-on" : "flashlight-off"}
        label={t(isTorchOn ? "camera.torchOff" : "camera.torchOn")}
        variant={isTorchOn ? "primary" : "outlined"}
        className="absolute right-4 top-4"
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </View>
  );
}
