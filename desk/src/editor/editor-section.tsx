import type { PropsWithChildren, ReactElement } from "react";

import { Notice } from "@/desk/src/ui/notice";

interface EditorSectionProps extends PropsWithChildren {
  title: string;
  description: string;
  /** The error of the section's field array as a whole. */
  error?: { root?: { message?: string }; message?: string };
}

export function EditorSection({ title, description, error, children }: EditorSectionProps): ReactElement {
  const errorMessage = error?.root?.message ?? error?.message;
  return (
    <section aria-label={title} className="space-y-3 p-5">
      <div>
        <h2 className="text-base font-bold">{title}</h2>
        <p className="text-[13px] text-textSecondary">{description}</p>
      </div>
      {children}
      {errorMessage && <Notice tone="danger">{errorMessage}</Notice>}
    </section>
  );
}
