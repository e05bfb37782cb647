import { type ComponentProps, type ReactElement, type ReactNode, useId } from "react";
import { MdExpandMore } from "react-icons/md";

import { mergeClasses } from "@/common/presentation/merge-classes";

export const INPUT_CLASSES =
  "block min-h-10 w-full min-w-0 rounded-xl border bg-surface px-3 py-2 -outline-offset-1 placeholder:text-textSecondary focus-visible:outline-brand aria-[invalid=true]:outline-danger hover:border-textSecondary/50 disabled:opacity-60 aria-[invalid=true]:border-danger";

interface FieldProps {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  error?: { message?: string };
  className?: string;
}

type ControlProps = Pick<ComponentProps<"input">, "id" | "className" | "aria-invalid" | "aria-describedby">;

function Field({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  children,
}: FieldProps & { children(props: ControlProps): ReactNode }): ReactElement {
  const id = useId();
  const message = error?.message ?? hint;
  const messageId = message && `${id}-message`;
  return (
    <div className={mergeClasses("relative min-w-0", className)}>
      <label htmlFor={id} className={isLabelHidden ? "sr-only" : "mb-1.5 block text-[13px] font-semibold"}>
        {label}
      </label>
      {children({
        id,
        className: INPUT_CLASSES,
        "aria-invalid": Boolean(error),
        "aria-describedby": messageId,
      })}
      {message && (
        <p
          id={messageId}
          role={error && "alert"}
          className={`mt-1 text-[13px] ${error ? "text-danger" : "text-textSecondary"}`}
        >
          {message}
        </p>
      )}
    </div>
  );
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  ...props
}: FieldProps & ComponentProps<"input">): ReactElement {
  return (
    <Field {...{ label, isLabelHidden, hint, error, className }}>
      {(control) => <input autoComplete="off" {...control} {...props} />}
    </Field>
  );
}

export function TextAreaField({
  label,
  error,
  className,
  ...props
}: FieldProps & ComponentProps<"textarea">): ReactElement {
  return (
    <Field {...{ label, error, className }}>
      {(control) => <textarea rows={2} {...control} {...props} />}
    </Field>
  );
}

export function SelectField({
  label,
  className,
  ...props
}: FieldProps & ComponentProps<"select">): ReactElement {
  return (
    <Field label={label} className={className}>
      {(control) => (
        <div className="relative">
          <select
            {...control}
            className={`${control.className} cursor-pointer appearance-none truncate pr-8`}
            {...props}
          />
          <MdExpandMore
            size={20}
            className="pointer-events-none absolute right-2 top-2.5 text-textSecondary"
            aria-hidden
          />
        </div>
      )}
    </Field>
  );
}
