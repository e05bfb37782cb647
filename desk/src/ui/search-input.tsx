import type { ComponentProps, ReactElement } from "react";
import { MdSearch } from "react-icons/md";

import { mergeClasses } from "@/common/presentation/merge-classes";

import { INPUT_CLASSES } from "./fields";

export function SearchInput({
  label,
  className,
  ...props
}: { label: string } & ComponentProps<"input">): ReactElement {
  return (
    <div className={mergeClasses("relative min-w-0 flex-1", className)}>
      <MdSearch
        size={19}
        className="pointer-events-none absolute left-3 top-[11px] text-textSecondary"
        aria-hidden
      />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        className={`${INPUT_CLASSES} text-ellipsis pl-9`}
        {...props}
      />
    </div>
  );
}
