import type { ReactElement } from "react";

import { BRAND_MARK } from "@/common/presentation/brand-mark";

export function BrandLogo({ nameClassName }: { nameClassName?: string }): ReactElement {
  const { size, tileRadius, stonePath, arrowPath } = BRAND_MARK;
  return (
    <span className="flex items-center gap-3 text-lg font-bold tracking-tight">
      <svg viewBox={`0 0 ${size} ${size}`} className="size-8 shrink-0" aria-hidden>
        <rect width={size} height={size} rx={tileRadius} className="fill-brand" />
        <path d={stonePath} className="fill-onBrand" />
        <path d={arrowPath} className="fill-brand" />
      </svg>
      <span className={nameClassName}>Kilopost</span>
    </span>
  );
}
