import type { PropsWithChildren, ReactElement } from "react";
import type { IconType } from "react-icons";

import type { DeliveryStatus } from "@/common/api";
import { STATUS_APPEARANCE } from "@/common/presentation/appearance";
import { mergeClasses } from "@/common/presentation/merge-classes";
import { type Tone, TONE_CLASSES } from "@/common/presentation/tones";
import { useLocalization } from "@/desk/src/preferences/localization-provider";

export function Badge({
  tone,
  icon: Icon,
  children,
}: PropsWithChildren<{ tone: Tone; icon?: IconType }>): ReactElement {
  const { text, tint } = TONE_CLASSES[tone];
  // The opaque base keeps the text's contrast on a tinted row.
  return (
    <span className="inline-flex shrink-0 rounded-full bg-surface">
      <span
        className={mergeClasses(
          "inline-flex items-center gap-1 whitespace-nowrap rounded-full px-2.5 py-[3px] text-xs font-semibold",
          text,
          tint,
        )}
      >
        {Icon && <Icon size={15} aria-hidden />}
        {children}
      </span>
    </span>
  );
}

export function StatusBadge({
  status,
  cancelledAt,
}: {
  status: DeliveryStatus;
  cancelledAt?: string | null;
}): ReactElement {
  const { format } = useLocalization();
  if (cancelledAt) return <Badge tone="textSecondary">{format.t("cancelled")}</Badge>;
  return <Badge tone={STATUS_APPEARANCE[status].tone}>{format.t(`status.${status}`)}</Badge>;
}

/** An unread or open count; nothing for zero. */
export function CountBadge({ count }: { count: number | undefined }): ReactElement | null {
  if (!count) return null;
  return (
    <span className="min-w-[18px] rounded-full bg-brand px-1.5 text-center text-[11px] font-bold leading-[18px] text-onBrand">
      {count}
    </span>
  );
}
