import type { ReactElement } from "react";
import type { IconType } from "react-icons";

import { mergeClasses } from "@/common/presentation/merge-classes";
import { type Tone, TONE_CLASSES } from "@/common/presentation/tones";

const SIZE_CLASSES = {
  small: "size-8 rounded-[10px] text-lg",
  medium: "size-10 rounded-xl text-[22px]",
  large: "size-16 rounded-[20px] text-[32px]",
};

interface IconTileProps {
  icon: IconType;
  tone: Tone;
  size?: keyof typeof SIZE_CLASSES;
}

export function IconTile({ icon: Icon, tone, size = "medium" }: IconTileProps): ReactElement {
  const { text, tint } = TONE_CLASSES[tone];
  return (
    <span className={mergeClasses("grid shrink-0 place-items-center", SIZE_CLASSES[size], text, tint)}>
      <Icon aria-hidden />
    </span>
  );
}
