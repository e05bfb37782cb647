import type { PropsWithChildren, ReactElement } from "react";
import { Pressable, ScrollView, View } from "react-native";

import { mergeClasses } from "@/common/presentation/merge-classes";

import { Text } from "./text";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Given for one of a set of choices; omitted for a chip that acts at once. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, isSelected }: ChipProps): ReactElement {
  return (
    <Pressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={mergeClasses(
        "min-h-12 min-w-12 items-center justify-center rounded-tile px-4 active:opacity-70",
        isSelected ? "bg-brand" : "bg-fill",
      )}
    >
      <Text variant="secondaryLabel" className={mergeClasses(isSelected && "text-onBrand")}>
        {label}
      </Text>
    </Pressable>
  );
}

/** One line of chips that scrolls from screen edge to screen edge. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
