import type { ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";

import { BRAND_MARK } from "@/common/presentation/brand-mark";
import { useTheme } from "@/hooks/use-theme";

export function BrandMark({ size = BRAND_MARK.size }: { size?: number }): ReactElement {
  const { palette } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${BRAND_MARK.size} ${BRAND_MARK.size}`} aria-hidden>
      <Rect
        width={BRAND_MARK.size}
        height={BRAND_MARK.size}
        rx={BRAND_MARK.tileRadius}
        fill={palette.brand}
      />
      <Path d={BRAND_MARK.stonePath} fill={palette.onBrand} />
      <Path d={BRAND_MARK.arrowPath} fill={palette.brand} />
    </Svg>
  );
}
