import type { ReactElement } from "react";
import type { IconType } from "react-icons";

import { IconTile } from "./icon-tile";

/** Covers its positioned parent while a file is dragged over it. */
export function DropOverlay({ icon, text }: { icon: IconType; text: string }): ReactElement {
  return (
    <div className="pointer-events-none absolute inset-2 z-20 flex flex-col items-center justify-center gap-3 rounded-card border-2 border-dashed border-brand bg-surface/95 text-base font-bold">
      <IconTile icon={icon} tone="brandText" size="large" />
      {text}
    </div>
  );
}
