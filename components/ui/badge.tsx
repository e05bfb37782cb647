import type { ReactElement } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/common/presentation/merge-classes";
import { type Tone, TONE_CLASSES } from "@/common/presentation/tones";

import { Text } from "./text";

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactElement {
  return (
    <View className={mergeClasses("rounded-lg px-2 py-0.5", TONE_CLASSES[tone].tint)}>
      <Text variant="caption" tone={tone} className="font-bold">
        {label}
      </Text>
    </View>
  );
}

const MAX_SHOWN_COUNT = 99;

export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-brand px-1">
      <Text variant="caption" maxFontSizeMultiplier={1.2} className="font-bold text-onBrand">
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
