import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/common/presentation/merge-classes";
import { Text } from "@/components/ui/text";

interface BubbleProps extends PropsWithChildren {
  isOwn: boolean;
  className?: string;
}

export function Bubble({ isOwn, className, children }: BubbleProps): ReactElement {
  return (
    <View
      className={mergeClasses(
        "max-w-[85%] rounded-t-card px-3.5 py-2.5",
        isOwn
          ? "self-end rounded-bl-card rounded-br-md bg-brand"
          : "self-start rounded-bl-md rounded-br-card bg-fill",
        className,
      )}
    >
      {children}
    </View>
  );
}

export function BubbleText({ isOwn, text }: { isOwn: boolean; text: string }): ReactElement {
  return (
    <Text selectable className={mergeClasses(isOwn && "text-onBrand")}>
      {text}
    </Text>
  );
}
