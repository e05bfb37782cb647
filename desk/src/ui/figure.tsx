import type { PropsWithChildren, ReactElement } from "react";

/** A value above its label, inside a `dl`. An unknown value shows as a dash. */
export function Figure({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <div className="flex flex-col-reverse whitespace-nowrap">
      <dt className="text-[13px] text-textSecondary">{label}</dt>
      <dd className="text-[17px] font-bold leading-6 tracking-tight">{children || "–"}</dd>
    </div>
  );
}
