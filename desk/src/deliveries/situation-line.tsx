import type { ReactElement } from "react";

import { mergeClasses } from "@/common/presentation/merge-classes";
import { TONE_CLASSES } from "@/common/presentation/tones";
import { SHARED_ICONS } from "@/desk/src/ui/shared-icons";

import type { Situation } from "./describe-delivery";

export function SituationLine({ icon, tone, text }: Situation): ReactElement {
  const Icon = SHARED_ICONS[icon];
  return (
    <p
      className={mergeClasses(
        "flex gap-1.5 text-[13px]",
        TONE_CLASSES[tone].text,
        tone !== "textSecondary" && "font-semibold",
      )}
    >
      <Icon size={16} className="mt-0.5 shrink-0" aria-hidden />
      <span className="line-clamp-2 min-w-0 break-words">{text}</span>
    </p>
  );
}
