import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from "react-native";

import { mergeClasses } from "@/common/presentation/merge-classes";
import { type Tone, TONE_CLASSES } from "@/common/presentation/tones";

/** Text that is already large grows less with the system text size. */
const VARIANTS = {
  distance: { classes: "text-[56px] font-extrabold leading-[62px] tracking-[-1.5px]", maxScale: 1.15 },
  title: { classes: "text-[28px] font-extrabold leading-[34px] tracking-[-0.6px]", maxScale: 1.3 },
  heading: { classes: "text-[20px] font-bold leading-[26px] tracking-[-0.3px]", maxScale: 1.5 },
  label: { classes: "text-[17px] font-bold leading-[22px]", maxScale: 2 },
  body: { classes: "text-[17px] leading-[23px]", maxScale: 2 },
  secondary: { classes: "text-[15px] leading-[20px] text-textSecondary", maxScale: 2 },
  secondaryLabel: { classes: "text-[15px] font-semibold leading-[20px]", maxScale: 2 },
  caption: { classes: "text-[13px] leading-[18px] text-textSecondary", maxScale: 2 },
  overline: {
    classes: "text-[13px] font-bold uppercase leading-[18px] tracking-[0.5px] text-textSecondary",
    maxScale: 2,
  },
} as const;

// NativeWind does not translate the `tabular-nums` class.
const TABULAR_DIGITS: TextStyle = { fontVariant: ["tabular-nums"] };

interface TextProps extends Omit<NativeTextProps, "style"> {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** Gives every digit the same width, so that a changing figure does not shift. */
  isNumeric?: boolean;
}

export function Text({ variant = "body", tone, isNumeric, className, ...props }: TextProps): ReactElement {
  const { classes, maxScale } = VARIANTS[variant];
  return (
    <NativeText
      className={mergeClasses("text-text", classes, tone && TONE_CLASSES[tone].text, className)}
      style={isNumeric ? TABULAR_DIGITS : undefined}
      maxFontSizeMultiplier={maxScale}
      {...props}
    />
  );
}
