import type { PropsWithChildren, ReactElement } from "react";
import type { IconType } from "react-icons";
import { MdError } from "react-icons/md";

import { describeError } from "@/common/presentation/describe-error";
import { mergeClasses } from "@/common/presentation/merge-classes";
import { type Tone, TONE_CLASSES } from "@/common/presentation/tones";
import { useLocalization } from "@/desk/src/preferences/localization-provider";

export function Notice({
  tone,
  icon: Icon = MdError,
  children,
}: PropsWithChildren<{ tone: Tone; icon?: IconType }>): ReactElement {
  const { text, tint } = TONE_CLASSES[tone];
  return (
    <p
      role={tone === "danger" ? "alert" : undefined}
      className={mergeClasses("flex gap-2 rounded-xl px-3 py-2.5 text-[13px] font-medium", text, tint)}
    >
      <Icon size={18} className="mt-px shrink-0" aria-hidden />
      <span className="min-w-0 break-words">{children}</span>
    </p>
  );
}

export function ErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  const { format } = useLocalization();
  return error && <Notice tone="danger">{describeError(format, error)}</Notice>;
}
