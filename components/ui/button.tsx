import type { ReactElement } from "react";
import { ActivityIndicator, Pressable } from "react-native";

import { mergeClasses } from "@/common/presentation/merge-classes";
import { useTheme } from "@/hooks/use-theme";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

export const BUTTON_VARIANTS = {
  primary: { classes: "bg-brand", textClass: "text-onBrand", color: "onBrand" },
  secondary: { classes: "bg-fill", textClass: "text-text", color: "text" },
  outlined: { classes: "border border-border bg-surface", textClass: "text-text", color: "text" },
  danger: { classes: "border border-danger/30 bg-danger/12", textClass: "text-danger", color: "danger" },
  link: { classes: "", textClass: "text-brandText", color: "brandText" },
  plain: { classes: "", textClass: "text-text", color: "text" },
  disabled: { classes: "bg-fill", textClass: "text-textSecondary", color: "textSecondary" },
} as const;

export type ButtonVariant = Exclude<keyof typeof BUTTON_VARIANTS, "disabled">;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** 48 dp high, for a button inside a row. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Replaces `label` for screen readers, when several buttons share one label. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel,
  className,
}: ButtonProps): ReactElement {
  const { palette } = useTheme();
  const { classes, textClass, color } = BUTTON_VARIANTS[isDisabled ? "disabled" : variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={mergeClasses(
        "flex-row items-center justify-center gap-2 px-4 py-2 active:opacity-70",
        isCompact ? "min-h-12 rounded-tile" : "min-h-[60px] rounded-button",
        classes,
        className,
      )}
    >
      {isBusy && <ActivityIndicator color={palette[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <Text variant="label" className={mergeClasses("shrink text-center", textClass)}>
        {label}
      </Text>
    </Pressable>
  );
}
