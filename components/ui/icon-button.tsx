import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { mergeClasses } from "@/common/presentation/merge-classes";

import { BUTTON_VARIANTS, type ButtonVariant } from "./button";
import { Icon, type IconName } from "./icon";

const SIZE_CLASSES = { regular: "h-12 w-12", field: "h-14 w-14", button: "h-[60px] w-[60px]" } as const;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `field` and `button` match the height of the control beside it. */
  size?: keyof typeof SIZE_CLASSES;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "outlined",
  size = "regular",
  isDisabled = false,
  className,
}: IconButtonProps): ReactElement {
  const { classes, color } = BUTTON_VARIANTS[isDisabled ? "disabled" : variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClasses(
        "items-center justify-center rounded-button active:opacity-70",
        SIZE_CLASSES[size],
        classes,
        className,
      )}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}
