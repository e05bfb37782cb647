import type { ReactElement } from "react";
import { View } from "react-native";

import { useDeviceComponents } from "@/hooks/app-context";
import { useTheme } from "@/hooks/use-theme";
import type { MapProps } from "@/lib/device/map";

const EMPTY_MAP = {
  position: null,
  route: { driven: [], remaining: [] },
  track: [],
  points: [],
  nextPointId: null,
  edgePadding: { top: 0, right: 0, bottom: 0, left: 0 },
} satisfies Partial<MapProps>;

type MapCardProps = Pick<MapProps, "accessibilityLabel"> &
  Partial<Pick<MapProps, "position" | "route" | "track" | "points">>;

/** A still map that fits its content. It grows into the room that the screen has left. */
export function MapCard(content: MapCardProps): ReactElement {
  const { Map } = useDeviceComponents();
  const { scheme } = useTheme();
  return (
    <View className="max-h-[420px] min-h-36 grow overflow-hidden rounded-card border border-border bg-mapLand">
      <View pointerEvents="none" className="absolute inset-0">
        <Map {...EMPTY_MAP} {...content} cameraMode="fit" colorScheme={scheme} />
      </View>
    </View>
  );
}
