import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";

import { mergeClasses } from "@/common/presentation/merge-classes";
import { useBottomInset } from "@/hooks/use-bottom-inset";
import { useScrollOverflow } from "@/hooks/use-scroll-overflow";

import { Footer } from "./footer";
import { Screen } from "./screen";

/** Room below the focused field's caret for the rest of the field and its error. */
const FIELD_CLEARANCE_DP = 56;

interface ScrollScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** The screen's actions. They stay at the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
  keyboardClearanceDp?: number;
  contentClassName?: string;
}

export function ScrollScreen({
  header,
  footer,
  keyboardClearanceDp = FIELD_CLEARANCE_DP,
  contentClassName,
  children,
}: ScrollScreenProps): ReactElement {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const { isOverflowing, measurementProps } = useScrollOverflow();
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        {...measurementProps}
        bottomOffset={footerHeight + keyboardClearanceDp}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className={mergeClasses("grow gap-3 px-4 pb-4", contentClassName)}>{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView testID="keyboard-sticky-footer" offset={{ opened: bottomInset }}>
          <Footer
            hasDivider={isOverflowing}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </Footer>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}
