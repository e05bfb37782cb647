import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { fitContainer, ResumableZoom } from "react-native-zoom-toolkit";

const MAX_ZOOM_SCALE = 6;

/** It has its own gesture root, because on Android the app's root does not reach into a modal. */
export function ZoomablePhoto({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation("app");
  const [containerSize, setContainerSize] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  return (
    <GestureHandlerRootView
      style={{ flex: 1, overflow: "hidden" }}
      onLayout={({ nativeEvent: { layout } }) =>
        setContainerSize({ width: layout.width, height: layout.height })
      }
    >
      <ResumableZoom maxScale={MAX_ZOOM_SCALE} extendGestures>
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel={t("photo.title")}
          contentFit="contain"
          allowDownscaling={false}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={aspectRatio ? fitContainer(aspectRatio, containerSize) : containerSize}
        />
      </ResumableZoom>
    </GestureHandlerRootView>
  );
}
