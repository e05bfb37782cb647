import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { useTheme } from "@/hooks/use-theme";

/** A truck on its route, drawn as on Trip's map. */
export function RouteArtwork(): ReactElement {
  const { palette } = useTheme();
  return (
    <View
      aria-hidden
      className="-mt-2 mb-1 h-28 overflow-hidden rounded-card border border-border bg-mapLand"
    >
      <Svg width="100%" height="100%" viewBox="0 0 360 112" preserveAspectRatio="xMidYMid slice">
        <Path
          d="M0 0h132c-10 22-40 14-58 28S28 38 0 54zM360 112H250c14-20 44-10 62-24s28-12 48-14z"
          fill={palette.mapWater}
        />
        <Path
          d="M236 0l-8 22 10 18-12 24 6 20-12 28"
          fill="none"
          stroke={palette.mapBorder}
          strokeDasharray="4 4"
        />
        <G fill="none" strokeWidth={5} strokeLinecap="round">
          <Path d="M32 82c44 10 62-26 96-26s34 4 52 2" stroke={palette.textSecondary} />
          <Path d="M180 58c40-4 52 8 82-6s40-22 62-20" stroke={palette.brand} />
        </G>
        <Circle cx={32} cy={82} r={6} fill={palette.surface} stroke={palette.textSecondary} strokeWidth={4} />
        <Circle cx={324} cy={32} r={8} fill={palette.surface} stroke={palette.brand} strokeWidth={5} />
        <Circle cx={180} cy={58} r={32} fill={palette.brand} opacity={0.2} />
        <Circle cx={180} cy={58} r={18} fill={palette.brand} stroke={palette.onScrim} strokeWidth={3} />
        <Path d="M190 58l-17 8 4-8-4-8z" fill={palette.onBrand} />
      </Svg>
    </View>
  );
}
