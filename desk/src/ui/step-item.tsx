import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import type { IconType } from "react-icons";

import type { Tone } from "@/common/presentation/tones";

import { IconTile } from "./icon-tile";

interface StepItemProps extends PropsWithChildren {
  icon: IconType;
  tone: Tone;
  title: string;
  detail?: string | null;
  trailing?: ReactNode;
}

/** A list item whose icon is joined to the next item's by a line. */
export function StepItem({ icon, tone, title, detail, trailing, children }: StepItemProps): ReactElement {
  return (
    <li className="group flex gap-3">
      <div className="flex flex-col items-center">
        <IconTile icon={icon} tone={tone} />
        <span className="my-1 min-h-2.5 w-0.5 flex-1 rounded-full bg-border group-last:invisible" />
      </div>
      <div className="min-w-0 flex-1 break-words pb-4">
        <div className="flex items-start justify-between gap-3">
          <p className="min-w-0 font-semibold">{title}</p>
          {trailing && (
            <div className="flex h-5 shrink-0 items-center gap-1 text-[13px] text-textSecondary">
              {trailing}
            </div>
          )}
        </div>
        {detail && <p className="text-[13px] text-textSecondary">{detail}</p>}
        {children}
      </div>
    </li>
  );
}

/** A user's own words below a step's detail line. */
export function StepNote({ note }: { note?: string | null }): ReactElement | null {
  if (!note) return null;
  return (
    <p className="mt-1.5 w-fit max-w-full whitespace-pre-wrap rounded-[10px] bg-fill/60 px-2.5 py-1.5 text-[13px]">
      {note}
    </p>
  );
}
