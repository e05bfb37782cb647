import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  View,
} from "react-native";

import { mergeClasses } from "@/common/presentation/merge-classes";
import { useTheme } from "@/hooks/use-theme";

export interface TextInputProps extends NativeTextInputProps {
  "aria-label": string;
  isInvalid?: boolean;
  trailing?: ReactNode;
  ref?: Ref<NativeTextInput>;
}

export function TextInput({
  isInvalid,
  trailing,
  className,
  onBlur,
  ...props
}: TextInputProps): ReactElement {
  const { scheme, palette } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={mergeClasses(
        "flex-row items-center rounded-button border border-border bg-surface",
        isFocused && "border-brand",
        isInvalid && "border-danger",
      )}
    >
      <NativeTextInput
        placeholderTextColor={palette.textSecondary}
        cursorColor={palette.brand}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={mergeClasses("min-h-[54px] min-w-0 flex-1 px-4 py-4 text-[17px] text-text", className)}
      />
      {trailing}
    </View>
  );
}
