import type { ReactElement } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/common/presentation/merge-classes";
import { type Tone, TONE_CLASSES } from "@/common/presentation/tones";

import { Icon, type IconName } from "./icon";

const SIZES = {
  regular: { classes: "h-11 w-11 rounded-tile", iconSize: 24 },
  medium: { classes: "h-14 w-14 rounded-button", iconSize: 30 },
  large: { classes: "h-[72px] w-[72px] rounded-[22px]", iconSize: 38 },
} as const;

export interface IconAppearance {
  icon: IconName;
  tone: Tone;
}

interface IconTileProps extends IconAppearance {
  size?: keyof typeof SIZES;
}

export function IconTile({ icon, tone, size = "regular" }: IconTileProps): ReactElement {
  const { classes, iconSize } = SIZES[size];
  return (
    <View className={mergeClasses("items-center justify-center", classes, TONE_CLASSES[tone].tint)}>
      <Icon name={icon} color={tone} size={iconSize} />
    </View>
  );
}
