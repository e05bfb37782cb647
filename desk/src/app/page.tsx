import type { PropsWithChildren, ReactElement, ReactNode } from "react";

import { DocumentTitle } from "./document-title";

interface PageProps extends PropsWithChildren {
  title: string;
  description: string;
  action?: ReactNode;
}

/** The frame of a page that has no map. */
export function Page({ title, description, action, children }: PageProps): ReactElement {
  return (
    <div className="relative flex-1 overflow-y-auto bg-background">
      <DocumentTitle title={title} />
      <div className="mx-auto max-w-5xl space-y-4 px-6 py-8">
        <div className="flex items-center justify-between gap-6 pb-2">
          <div className="min-w-0">
            <h1 className="text-[28px] font-extrabold leading-9 tracking-tight">{title}</h1>
            <p className="break-words text-textSecondary">{description}</p>
          </div>
          {action}
        </div>
        {children}
      </div>
    </div>
  );
}
