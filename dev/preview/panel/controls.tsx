import type { PropsWithChildren, ReactElement } from "react";

import { mergeClasses } from "@/common/presentation/merge-classes";

export function Section({
  title,
  hint,
  children,
}: PropsWithChildren<{ title: string; hint?: string }>): ReactElement {
  return (
    <section aria-label={title} className="mb-3 rounded-card border border-border bg-surface p-4">
      <h2 className="font-bold">{title}</h2>
      {hint && <p className="mt-0.5 text-[13px] text-textSecondary">{hint}</p>}
      <div className="mt-3 flex flex-wrap gap-2">{children}</div>
    </section>
  );
}

interface PanelButtonProps {
  label: string;
  onClick(): void;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function PanelButton({ label, onClick, isSelected, isDisabled }: PanelButtonProps): ReactElement {
  return (
    <button
      type="button"
      aria-pressed={isSelected}
      disabled={isDisabled}
      onClick={onClick}
      className={mergeClasses(
        "h-9 rounded-[10px] bg-fill px-3 font-semibold enabled:hover:opacity-80 disabled:opacity-40",
        isSelected && "bg-brand text-onBrand",
      )}
    >
      {label}
    </button>
  );
}

interface ChoiceButtonsProps<Value> {
  /** Values by label. */
  options: Record<string, Value>;
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceButtons<Value>({ options, value, onChange }: ChoiceButtonsProps<Value>): ReactElement {
  return (
    <div className="flex w-full flex-wrap gap-2">
      {Object.entries(options).map(([label, option]) => (
        <PanelButton
          key={label}
          label={label}
          isSelected={option === value}
          onClick={() => onChange(option)}
        />
      ))}
    </div>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <label className="flex min-w-[45%] flex-1 cursor-pointer items-center gap-2 whitespace-nowrap py-0.5">
      <input
        type="checkbox"
        checked={isChecked}
        onChange={(event) => onChange(event.target.checked)}
        className="h-4 w-4 accent-brand"
      />
      {label}
    </label>
  );
}
