import type { ComponentProps, ReactElement } from "react";
import type { IconType } from "react-icons";
import { Link, type LinkProps } from "react-router";

import { mergeClasses } from "@/common/presentation/merge-classes";

const VARIANT_CLASSES = {
  primary: "bg-brand text-onBrand hover:brightness-110",
  secondary: "bg-fill text-text hover:bg-textSecondary/25",
  ghost: "text-textSecondary hover:bg-fill hover:text-text",
  danger: "bg-danger text-surface hover:brightness-110",
};

const SIZE_CLASSES = {
  medium: "min-h-10 gap-2 rounded-xl px-4",
  small: "min-h-8 gap-1.5 rounded-[10px] px-3 text-[13px]",
};

interface ButtonStyle {
  variant?: keyof typeof VARIANT_CLASSES;
  size?: keyof typeof SIZE_CLASSES;
  icon?: IconType;
  className?: string;
}

export interface ButtonProps extends ButtonStyle, ComponentProps<"button"> {
  isPending?: boolean;
}

function getButtonClasses({ variant = "secondary", size = "medium", className }: ButtonStyle): string {
  return mergeClasses(
    "inline-flex shrink-0 items-center justify-center font-semibold leading-tight transition active:scale-[0.98] disabled:pointer-events-none disabled:opacity-40",
    VARIANT_CLASSES[variant],
    SIZE_CLASSES[size],
    className,
  );
}

export function Button({
  variant,
  size,
  icon: Icon,
  isPending,
  className,
  children,
  onClick,
  ...props
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      className={getButtonClasses({ variant, size, className })}
      // A pending button ignores clicks without being disabled, which would drop the keyboard focus.
      aria-busy={isPending}
      onClick={isPending ? (event) => event.preventDefault() : onClick}
      {...props}
    >
      {isPending ? (
        <span className="size-4 shrink-0 animate-spin rounded-full border-2 border-current border-t-transparent" />
      ) : (
        Icon && <Icon size={18} className="shrink-0" aria-hidden />
      )}
      {children}
    </button>
  );
}

export function IconButton({
  label,
  className,
  ...props
}: ButtonProps & { icon: IconType; label: string }): ReactElement {
  return (
    <Button
      aria-label={label}
      title={label}
      className={mergeClasses("px-0", props.size === "small" ? "w-8" : "w-10", className)}
      {...props}
    />
  );
}

export function ButtonLink({
  variant,
  size,
  icon: Icon,
  className,
  children,
  ...props
}: ButtonStyle & LinkProps): ReactElement {
  return (
    <Link className={getButtonClasses({ variant, size, className })} {...props}>
      {Icon && <Icon size={18} className="shrink-0" aria-hidden />}
      {children}
    </Link>
  );
}
