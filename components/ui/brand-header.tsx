import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { BrandMark } from "./brand-mark";
import { Text } from "./text";

/** The header of a flow's first screen; `children` are its buttons. */
export function BrandHeader({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-4 py-2">
      <BrandMark />
      <Text
        variant="heading"
        numberOfLines={1}
        allowFontScaling={false}
        className="flex-1 text-[21px] font-extrabold"
      >
        Kilopost
      </Text>
      {children}
    </View>
  );
}
