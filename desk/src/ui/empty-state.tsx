import type { PropsWithChildren, ReactElement } from "react";
import type { IconType } from "react-icons";

import type { Tone } from "@/common/presentation/tones";

import { IconTile } from "./icon-tile";

interface EmptyStateProps extends PropsWithChildren {
  icon: IconType;
  tone?: Tone;
  title: string;
  description: string;
}

export function EmptyState({
  icon,
  tone = "textSecondary",
  title,
  description,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <div className="m-auto flex max-w-sm flex-col items-center px-6 py-10 text-center">
      <IconTile icon={icon} tone={tone} size="large" />
      <h2 className="mt-4 text-base font-bold">{title}</h2>
      <p className="mt-1 text-balance text-textSecondary">{description}</p>
      {children && <div className="mt-4">{children}</div>}
    </div>
  );
}
